"""Delivers the fake carrier's events: before the command returns, unless a fault is set."""

import uuid
from typing import Any
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from deskbell.core.jobs import enqueue_on_commit
from deskbell.telephony.events import EVENT_ADAPTER, Event
from deskbell.telephony.ingestion import ingest_event
from dev.carrier.faults import ALL_EVENTS, find_fault
from dev.models import DeferredEvent

DELAY_SECONDS = 2


def emit_event(event_class: type[Event], *, leg_id: UUID, **fields: Any) -> None:
    event = event_class(
        event_id=str(uuid.uuid4()), occurred_at=timezone.now(), leg_id=leg_id, **fields
    )
    match find_fault([event.type, ALL_EVENTS], leg_id=leg_id):
        case None:
            ingest_event(event)
        case "duplicate":
            ingest_event(event)
            ingest_event(event)
        case "delay":
            payload = event.model_dump(mode="json")
            enqueue_on_commit(ingest_delayed_event, payload, countdown=DELAY_SECONDS)
        case "reorder":
            _reorder_event(event)
        case "drop":
            pass


def _reorder_event(event: Event) -> None:
    """Swap each pair of a leg's events. One with no successor arrives after DELAY_SECONDS."""
    if DeferredEvent.objects.filter(leg_id=event.leg_id).exists():
        ingest_event(event)
        release_deferred_events(event.leg_id)
    else:
        DeferredEvent.objects.create(leg_id=event.leg_id, payload=event.model_dump(mode="json"))
        enqueue_on_commit(release_deferred_events, event.leg_id, countdown=DELAY_SECONDS)


@shared_task
def ingest_delayed_event(payload: dict[str, Any]) -> None:
    ingest_event(EVENT_ADAPTER.validate_python(payload))


@shared_task
def release_deferred_events(leg_id: UUID) -> None:
    for deferred_event in DeferredEvent.objects.filter(leg_id=leg_id):
        ingest_delayed_event(deferred_event.payload)
        deferred_event.delete()

"""Delivers the fake carrier's events: before the command returns, unless a fault is set."""

import uuid
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from deskbell.core.jobs import enqueue_on_commit
from deskbell.telephony.events import EVENT_ADAPTER, Event
from deskbell.telephony.ingestion import ingest_event
from dev.carrier.faults import ALL_EVENTS, trigger_fault
from dev.models import DeferredEvent

DELAY_SECONDS = 2


def emit_event(event_class: type[Event], phone_numbers: Sequence[str] = (), **fields: Any) -> None:
    """Emit an event. Faults are matched by `phone_numbers`, or else by its leg's numbers."""
    event = event_class(event_id=str(uuid.uuid4()), occurred_at=timezone.now(), **fields)
    leg_id = fields.get("leg_id")
    match trigger_fault([event.type, ALL_EVENTS], phone_numbers=phone_numbers, leg_id=leg_id):
        case None:
            ingest_event(event)
        case "duplicate":
            ingest_event(event)
            ingest_event(event)
        case "delay":
            payload = event.model_dump(mode="json")
            enqueue_on_commit(ingest_delayed_event, payload, countdown=DELAY_SECONDS)
        case "reorder":
            _reorder_event(
                event, stream_id=leg_id or uuid.uuid5(uuid.NAMESPACE_OID, str(phone_numbers))
            )
        case "drop":
            pass


def _reorder_event(event: Event, *, stream_id: UUID) -> None:
    """Swap each pair of a stream's events. One with no successor arrives after DELAY_SECONDS."""
    if DeferredEvent.objects.filter(stream_id=stream_id).exists():
        ingest_event(event)
        release_deferred_events(stream_id)
    else:
        DeferredEvent.objects.create(stream_id=stream_id, payload=event.model_dump(mode="json"))
        enqueue_on_commit(release_deferred_events, stream_id, countdown=DELAY_SECONDS)


@shared_task
def ingest_delayed_event(payload: dict[str, Any]) -> None:
    ingest_event(EVENT_ADAPTER.validate_python(payload))


@shared_task
def release_deferred_events(stream_id: UUID) -> None:
    for deferred_event in DeferredEvent.objects.filter(stream_id=stream_id):
        ingest_delayed_event(deferred_event.payload)
        deferred_event.delete()

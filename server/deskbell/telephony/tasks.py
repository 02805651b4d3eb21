from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from deskbell.calls.tasks import apply_leg_events
from deskbell.core.jobs import enqueue_on_commit
from deskbell.core.pruning import delete_in_batches
from deskbell.messaging.tasks import apply_sms_event
from deskbell.phone_numbers.port_tasks import apply_port_event
from deskbell.telephony.models import ProviderEvent
from deskbell.telephony.retries import list_due_events

RETRY_DELAY = timedelta(seconds=1)
# Under a backlog, the events still have their task. Enqueuing them all again would multiply it.
SWEEP_BATCH_SIZE = 50
# An applied event's row is what makes its redelivery a no-op.
DEDUPLICATION_WINDOW = timedelta(days=30)


def enqueue_event(stored_event: ProviderEvent) -> None:
    if stored_event.payload["type"] == "port.status":
        enqueue_on_commit(apply_port_event, stored_event.event_id)
    elif stored_event.leg_id is None:
        enqueue_on_commit(apply_sms_event, stored_event.event_id)
    else:
        enqueue_on_commit(apply_leg_events, stored_event.leg_id)


@shared_task
def sweep_provider_events() -> None:
    """Retry the events that arrived early, failed, or lost their task with a worker or Redis."""
    received_before = timezone.now() - RETRY_DELAY
    # In random order, so that events that have to wait longer cannot fill every batch.
    stored_events = list_due_events().filter(received_at__lt=received_before).order_by("?")
    for queued_events in [stored_events.exclude(leg_id=None), stored_events.filter(leg_id=None)]:
        for stored_event in queued_events[:SWEEP_BATCH_SIZE]:
            enqueue_event(stored_event)


@shared_task
def prune_provider_events() -> None:
    applied_before = timezone.now() - DEDUPLICATION_WINDOW
    delete_in_batches(ProviderEvent.objects.filter(applied_at__lt=applied_before))

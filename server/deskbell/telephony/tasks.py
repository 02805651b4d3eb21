from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from deskbell.calls.tasks import apply_leg_events
from deskbell.core.jobs import enqueue_on_commit
from deskbell.messaging.tasks import apply_sms_event
from deskbell.phone_numbers.port_tasks import apply_port_event
from deskbell.telephony.models import ProviderEvent

RETRY_DELAY = timedelta(seconds=1)


def enqueue_event(stored_event: ProviderEvent) -> None:
    if stored_event.payload["type"] == "port.status":
        enqueue_on_commit(apply_port_event, stored_event.event_id)
    elif stored_event.leg_id is None:
        enqueue_on_commit(apply_sms_event, stored_event.event_id)
    else:
        enqueue_on_commit(apply_leg_events, stored_event.leg_id)


@shared_task
def sweep_provider_events() -> None:
    """Retry the events that arrived early, or whose task was lost with a worker or Redis."""
    received_before = timezone.now() - RETRY_DELAY
    for stored_event in ProviderEvent.objects.filter(
        applied_at=None, received_at__lt=received_before
    ):
        enqueue_event(stored_event)

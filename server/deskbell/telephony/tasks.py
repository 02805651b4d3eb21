import logging
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from deskbell.calls.tasks import apply_leg_events
from deskbell.core.jobs import CALLS_QUEUE, enqueue_on_commit
from deskbell.telephony.models import ProviderEvent

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(seconds=1)
# A leg event that is still pending after this long belongs to a leg that was never announced.
LEG_EVENT_LIFETIME = timedelta(minutes=10)


def enqueue_event(stored_event: ProviderEvent) -> None:
    enqueue_on_commit(apply_leg_events, stored_event.leg_id)


@shared_task(queue=CALLS_QUEUE)
def sweep_provider_events() -> None:
    """Retry the events that arrived early, or whose task was lost with a worker or Redis."""
    now = timezone.now()
    pending_events = ProviderEvent.objects.filter(applied_at=None)
    expired_count = pending_events.filter(
        leg_id__isnull=False, received_at__lt=now - LEG_EVENT_LIFETIME
    ).update(applied_at=now)
    if expired_count:
        logger.warning("Discarded expired_count=%d leg events", expired_count)
    for stored_event in pending_events.filter(received_at__lt=now - RETRY_DELAY):
        enqueue_event(stored_event)

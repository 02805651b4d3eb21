"""Backs off an event whose handler raises. It stays stored and pending until it is applied."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.db.models import Q, QuerySet
from django.utils import timezone

from deskbell.telephony.models import ProviderEvent

logger = logging.getLogger(__name__)

MAX_RETRY_SECONDS = 15 * 60


def list_due_events() -> QuerySet[ProviderEvent]:
    """Return the pending events that are not waiting for `retry_at`."""
    is_due = Q(retry_at=None) | Q(retry_at__lte=timezone.now())
    return ProviderEvent.objects.filter(is_due, applied_at=None)


@contextmanager
def back_off_on_failure(event_id: str) -> Iterator[None]:
    """Log an exception and double the retry delay. Enter it outside the handler's transaction."""
    try:
        yield
    except Exception:
        logger.exception("Applying event_id=%s failed", event_id)
        if stored_event := list_due_events().filter(pk=event_id).first():
            delay = timedelta(seconds=min(2**stored_event.failure_count, MAX_RETRY_SECONDS))
            stored_event.failure_count += 1
            stored_event.retry_at = timezone.now() + delay
            stored_event.save(update_fields=["failure_count", "retry_at"])

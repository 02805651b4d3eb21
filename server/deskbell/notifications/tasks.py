import logging
import math
import time
from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from deskbell.accounts.models import DeviceToken
from deskbell.accounts.tokens import list_valid_devices
from deskbell.core.jobs import enqueue_on_commit
from deskbell.core.pruning import delete_in_batches
from deskbell.messaging.selectors import count_unread_conversations
from deskbell.notifications.messages import PushChannel, PushMessage
from deskbell.notifications.models import PushTicket
from deskbell.notifications.sender import get_push_sender

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 7
# Expo advises reading a receipt 15 minutes after the send.
RECEIPT_DELAY = timedelta(minutes=15)
# Expo keeps a receipt for about a day.
RECEIPT_LIFETIME = timedelta(days=1)


@shared_task
def deliver_push(
    member_ids: list[UUID],
    message_fields: dict[str, Any],
    created_at: float,
    retry_tokens: list[str] | None = None,
    attempt_count: int = 1,
) -> None:
    """Send a push whose ttl runs from the Unix time `created_at`, with exponential backoff."""
    message = PushMessage.model_validate(message_fields)
    if message.ttl_seconds is not None:
        remaining_seconds = math.floor(message.ttl_seconds - (time.time() - created_at))
        if remaining_seconds <= 0:
            return
        message = message.model_copy(update={"ttl_seconds": remaining_seconds})

    retryable_tokens = []
    for badge_count, push_tokens in _group_tokens_by_badge(member_ids, retry_tokens, message):
        result = get_push_sender().send_message(
            push_tokens=push_tokens, message=message.model_copy(update={"badge_count": badge_count})
        )
        _drop_push_tokens(result.unregistered_tokens)
        PushTicket.objects.bulk_create(
            PushTicket(id=ticket_id, push_token=push_token)
            for ticket_id, push_token in result.tokens_by_ticket_id.items()
        )
        retryable_tokens += result.retryable_tokens

    if not retryable_tokens:
        return
    if attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("Discarded a push after attempt_count=%d", attempt_count)
        return
    enqueue_on_commit(
        deliver_push,
        member_ids,
        message_fields,
        created_at,
        retryable_tokens,
        attempt_count + 1,
        countdown=2 ** (attempt_count - 1),
    )


@shared_task
def check_push_receipts() -> None:
    """Drop the push tokens that a receipt reports as unregistered."""
    expired_before = timezone.now() - RECEIPT_LIFETIME
    delete_in_batches(PushTicket.objects.filter(created_at__lt=expired_before))
    due_tickets = PushTicket.objects.filter(created_at__lte=timezone.now() - RECEIPT_DELAY)
    tokens_by_ticket_id = dict(due_tickets.values_list("id", "push_token"))
    ticket_ids = get_push_sender().find_unregistered_tickets(ticket_ids=list(tokens_by_ticket_id))
    _drop_push_tokens(tokens_by_ticket_id[ticket_id] for ticket_id in ticket_ids)
    due_tickets.delete()


def _group_tokens_by_badge(
    member_ids: list[UUID], retry_tokens: list[str] | None, message: PushMessage
) -> Iterable[tuple[int | None, list[str]]]:
    """A push about a conversation carries its recipient's unread count, as of this attempt."""
    # A retry reads the devices again, since one may have signed out in the meantime.
    devices = list_valid_devices().filter(user__member__in=member_ids)
    if retry_tokens is not None:
        devices = devices.filter(push_token__in=retry_tokens)
    has_badge = message.channel == PushChannel.MESSAGES
    tokens_by_badge: dict[int | None, list[str]] = defaultdict(list)
    for device in devices.select_related("user__member"):
        if device.push_token:
            badge_count = count_unread_conversations(device.user.member) if has_badge else None
            tokens_by_badge[badge_count].append(device.push_token)
    return tokens_by_badge.items()


def _drop_push_tokens(push_tokens: Iterable[str]) -> None:
    DeviceToken.objects.filter(push_token__in=list(push_tokens)).update(push_token=None)

"""Adds texts to a conversation and moves their state forward."""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from celery import signature
from django.db.models import Max
from django.utils import timezone

from deskbell.businesses.models import Member
from deskbell.core.errors import ConflictError
from deskbell.core.jobs import enqueue_on_commit
from deskbell.core.search import normalize_search_text
from deskbell.messaging.models import (
    Attachment,
    Conversation,
    Message,
    ScheduledText,
    TimelineEntry,
)
from deskbell.messaging.transactions import LockedConversation
from deskbell.phone_numbers.models import PhoneNumber

# A delivery receipt outranks a failure: whatever else was reported, the customer has the text.
STATE_ORDER = [
    Message.State.QUEUED,
    Message.State.SENT,
    Message.State.FAILED,
    Message.State.DELIVERED,
]
TIME_RESOLUTION = timedelta(microseconds=1)


class IdInUseError(ConflictError):
    """A client-generated id belongs to another conversation's or member's row."""

    default_code = "id_in_use"
    default_detail = "This couldn’t be saved. Try again."


def check_not_released(number: PhoneNumber) -> None:
    if number.state == PhoneNumber.State.RELEASED:
        message = f"{number.label} was released, so it can’t send texts."
        raise ConflictError(message, code="number_released")


def check_can_reply(conversation: Conversation) -> None:
    check_not_released(conversation.number)
    if not conversation.can_reply:
        raise ConflictError("This sender can’t receive texts.", code="cannot_reply")


def find_repeated_entry(
    locked: LockedConversation, *, entry_id: UUID, member: Member
) -> TimelineEntry | None:
    """Return the entry that an earlier request of `member` created under `entry_id`."""
    entry = TimelineEntry.objects.filter(pk=entry_id).first()
    if entry:
        is_id_in_use = entry.conversation != locked.conversation or entry.actor_id != member.id
    else:
        # A scheduled text needs its id for the entry that replaces it.
        is_id_in_use = ScheduledText.objects.filter(pk=entry_id).exists()
    if is_id_in_use:
        raise IdInUseError
    return entry


def add_message(
    locked: LockedConversation,
    message: Message,
    *,
    author: Member | None = None,
    attachments: Sequence[Attachment] = (),
) -> TimelineEntry:
    message.conversation = locked.conversation
    message.number = locked.conversation.number
    message.search_text = normalize_search_text(message.body)
    message.attachment_count = len(attachments)
    message.save(force_insert=True)
    for position, attachment in enumerate(attachments):
        attachment.message, attachment.position = message, position
        attachment.save()
    entry = TimelineEntry(
        id=message.id,
        kind=TimelineEntry.Kind.MESSAGE,
        occurred_at=message.created_at,
        actor=author,
        message=message,
    )
    locked.save_entry(entry)
    return entry


def queue_message(
    locked: LockedConversation,
    message: Message,
    *,
    author: Member | None = None,
    attachments: Sequence[Attachment] = (),
) -> TimelineEntry:
    """Add an outbound `message` at the end of the timeline, and have a worker send it."""
    message.state = Message.State.QUEUED
    message.created_at = get_next_entry_time(locked)
    message.next_attempt_at = timezone.now()
    enqueue_sender(locked.conversation.number_id)
    return add_message(locked, message, author=author, attachments=attachments)


def get_next_entry_time(locked: LockedConversation) -> datetime:
    """Return now, or just after the newest entry if the provider's clock is ahead of ours."""
    newest_at = locked.conversation.entries.aggregate(newest_at=Max("occurred_at"))["newest_at"]
    now = timezone.now()
    return now if newest_at is None else max(now, newest_at + TIME_RESOLUTION)


def enqueue_sender(number_id: UUID, *, countdown: float | None = None) -> None:
    # By name, since the task's module imports this one.
    task = signature("deskbell.messaging.tasks.send_next_message")
    enqueue_on_commit(task, number_id, countdown=countdown)


def advance_state(
    locked: LockedConversation,
    *,
    send_key: UUID,
    state: Message.State,
    failure_reason: Message.FailureReason | None = None,
) -> None:
    """Move a text to `state`, unless it is already further on or has been deleted."""
    message = locked.conversation.messages.select_related("entry").filter(send_key=send_key).first()
    if message is None:
        return
    is_forward = STATE_ORDER.index(state) > STATE_ORDER.index(Message.State(message.state))
    explains_failure = (
        message.failure_reason == Message.FailureReason.UNCONFIRMED and failure_reason is not None
    )
    if is_forward or explains_failure:
        message.state, message.failure_reason = state, failure_reason
        message.save(update_fields=["state", "failure_reason"])
        locked.save_entry(message.entry)


def fail_messages(
    locked: LockedConversation, messages: Iterable[Message], reason: Message.FailureReason
) -> None:
    for message in messages:
        advance_state(
            locked, send_key=message.send_key, state=Message.State.FAILED, failure_reason=reason
        )

"""Records opt-outs and opt-ins, and sends the replies that carriers require."""

from collections.abc import Callable
from datetime import datetime
from functools import partial

from deskbell.businesses.models import Member
from deskbell.core.phone_numbers import format_remote_party
from deskbell.messaging.consent import list_consent_records
from deskbell.messaging.messages import fail_messages, get_next_entry_time, queue_message
from deskbell.messaging.models import (
    ConsentRecord,
    Conversation,
    Message,
    ScheduledText,
    TimelineEntry,
)
from deskbell.messaging.scheduling import hold_scheduled_texts
from deskbell.messaging.transactions import LockedConversation, change_conversation

OPT_OUT_CONFIRMATION = "{name}: You won't get any more texts from us. Reply START to resubscribe."
HELP_REPLY = "{name}: For help, call {number}. Reply STOP to stop texts."


def record_consent(
    locked: LockedConversation,
    *,
    is_opted_out: bool,
    occurred_at: datetime,
    member: Member | None = None,
) -> None:
    """Store the request even if it changes nothing now, since an earlier one may still arrive."""
    conversation = locked.conversation
    was_opted_out = conversation.is_opted_out
    ConsentRecord.objects.create(
        conversation=conversation, is_opted_out=is_opted_out, member=member, created_at=occurred_at
    )
    records = list(list_consent_records(conversation))
    _change_customer_conversations(locked, partial(_apply_records, records=records))
    if conversation.is_opted_out and not was_opted_out:
        send_consent_reply(locked, OPT_OUT_CONFIRMATION)


def opt_out_customer(*, conversation: Conversation, member: Member) -> None:
    with change_conversation(conversation.number, conversation.remote) as locked:
        if not locked.conversation.is_opted_out:
            occurred_at = get_next_entry_time(locked)
            record_consent(locked, is_opted_out=True, occurred_at=occurred_at, member=member)


def send_consent_reply(locked: LockedConversation, template: str) -> None:
    number = locked.conversation.number
    if locked.conversation.can_reply:
        body = template.format(name=number.business.name, number=format_remote_party(number.e164))
        queue_message(locked, Message(origin=Message.Origin.CONSENT_REPLY, body=body))


def _change_customer_conversations(
    locked: LockedConversation, apply_change: Callable[[LockedConversation], None]
) -> None:
    apply_change(locked)
    conversation = locked.conversation
    conversations = Conversation.objects.filter(
        business_id=conversation.business_id, remote=conversation.remote
    )
    for other_conversation in conversations.exclude(pk=conversation.pk).select_related("number"):
        with change_conversation(other_conversation.number, conversation.remote) as other_locked:
            apply_change(other_locked)


def _apply_records(locked: LockedConversation, records: list[ConsentRecord]) -> None:
    locked.conversation.is_opted_out = records[-1].is_opted_out
    _sync_timeline_entries(locked, records)
    if locked.conversation.is_opted_out:
        hold_scheduled_texts(locked, ScheduledText.ReviewReason.OPTED_OUT)
        queued_messages = locked.conversation.messages.filter(state=Message.State.QUEUED)
        blocked_messages = queued_messages.exclude(origin=Message.Origin.CONSENT_REPLY)
        fail_messages(locked, blocked_messages, Message.FailureReason.OPTED_OUT)


def _sync_timeline_entries(locked: LockedConversation, records: list[ConsentRecord]) -> None:
    """Keep an entry for each of this conversation's `records` that changes the consent."""
    entries = locked.conversation.entries.in_bulk([record.id for record in records])
    was_opted_out = False
    for record in records:
        is_change = record.is_opted_out != was_opted_out
        was_opted_out = record.is_opted_out
        if record.conversation_id != locked.conversation.id:
            continue
        if is_change and record.id not in entries:
            kinds = TimelineEntry.Kind
            kind = kinds.OPTED_OUT if record.is_opted_out else kinds.OPTED_IN
            locked.save_entry(
                TimelineEntry(
                    id=record.id, kind=kind, occurred_at=record.created_at, actor=record.member
                )
            )
        elif not is_change and record.id in entries:
            locked.remove_entry(entries[record.id])

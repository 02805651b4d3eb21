"""Decides whether a missed call or a text gets an automatic reply, and queues it."""

from datetime import datetime, timedelta

from django.db.models import Q
from django.utils import timezone

from deskbell.businesses.models import Member
from deskbell.calls.models import Call
from deskbell.messaging.messages import queue_message
from deskbell.messaging.models import AutoReply, Conversation, Message
from deskbell.messaging.transactions import LockedConversation
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.phone_numbers.selectors import list_held_numbers

MIN_REPLY_INTERVAL = timedelta(hours=24)
TEAM_CONTACT_WINDOW = timedelta(minutes=5)
MAX_EVENT_AGE = timedelta(hours=1)


def queue_auto_reply(
    locked: LockedConversation, kind: AutoReply.Kind, *, occurred_at: datetime
) -> None:
    """Answer the event of `occurred_at` with the number's `kind` of reply, if every rule allows."""
    conversation = locked.conversation
    auto_reply = conversation.number.auto_replies.filter(kind=kind, is_enabled=True).first()
    if auto_reply is None or occurred_at < timezone.now() - MAX_EVENT_AGE:
        return
    if kind == AutoReply.Kind.AWAY and not _is_team_away(locked):
        return
    if (
        not _can_receive_auto_reply(conversation)
        or _has_recent_auto_reply(conversation)
        or _has_team_contact(conversation, since=occurred_at - TEAM_CONTACT_WINDOW)
    ):
        return
    conversation.auto_replied_at = timezone.now()
    queue_message(locked, Message(origin=Message.Origin.AUTO_REPLY, body=auto_reply.body))


def _is_team_away(locked: LockedConversation) -> bool:
    return not Member.objects.filter(pk__in=locked.member_ids, status=Member.Status.ONLINE).exists()


def _can_receive_auto_reply(conversation: Conversation) -> bool:
    possible_opt_outs = conversation.entries.filter(
        occurred_at__gt=timezone.now() - MIN_REPLY_INTERVAL, message__is_possible_opt_out=True
    )
    return (
        conversation.can_reply
        and not conversation.is_opted_out
        and not conversation.is_spam
        and conversation.number.state == PhoneNumber.State.ACTIVE
        and not list_held_numbers().filter(e164=conversation.remote).exists()
        and not possible_opt_outs.exists()
    )


def _has_recent_auto_reply(conversation: Conversation) -> bool:
    replied_at = conversation.auto_replied_at
    return replied_at is not None and replied_at > timezone.now() - MIN_REPLY_INTERVAL


def _has_team_contact(conversation: Conversation, *, since: datetime) -> bool:
    """Return whether a member has texted the customer, or talked to them, after `since`."""
    texts = conversation.entries.filter(
        occurred_at__gt=since, message__origin=Message.Origin.MEMBER
    )
    answered_calls = Call.objects.filter(
        Q(ended_at=None) | Q(ended_at__gt=since),
        business_id=conversation.business_id,
        remote=conversation.remote,
        number_id=conversation.number_id,
        answered_at__isnull=False,
    )
    return texts.exists() or answered_calls.exists()

"""Applies a stored `sms.received` or `sms.status` event."""

import logging
from uuid import NAMESPACE_OID, UUID, uuid5

from django.db import transaction
from django.utils import timezone

from deskbell.core.phone_numbers import normalize_remote_party
from deskbell.messaging.attachments import prepare_inbound_attachment
from deskbell.messaging.auto_replies import queue_auto_reply
from deskbell.messaging.consent import ConsentIntent, classify_consent
from deskbell.messaging.consent_changes import HELP_REPLY, record_consent, send_consent_reply
from deskbell.messaging.messages import TIME_RESOLUTION, add_message, advance_state
from deskbell.messaging.models import AutoReply, Message, ScheduledText
from deskbell.messaging.pushes import send_message_push
from deskbell.messaging.scheduling import hold_scheduled_texts
from deskbell.messaging.teamwork import count_customer_activity
from deskbell.messaging.transactions import change_conversation
from deskbell.messaging.unread import count_inbound_item
from deskbell.phone_numbers.selectors import find_number_held_at, is_being_bought
from deskbell.telephony.events import SmsReceived, SmsStatus
from deskbell.telephony.retries import list_due_events

logger = logging.getLogger(__name__)

UNKNOWN_SENDER = "Unknown sender"


@transaction.atomic
def apply_pending_event(event_id: str) -> None:
    row = list_due_events().filter(pk=event_id).select_for_update(skip_locked=True).first()
    if row is None:
        return
    match event := row.parse_event():
        case SmsReceived() if Message.objects.filter(pk=_derive_message_id(event)).exists():
            pass  # A redelivery after the first event's row was pruned.
        case SmsReceived() if is_being_bought(normalize_remote_party(event.to_number)):
            return  # The sweep retries the event until the purchase has completed or expired.
        case SmsReceived():
            _receive_message(event)
        case SmsStatus():
            _apply_status(event)
    row.applied_at = timezone.now()
    row.save(update_fields=["applied_at"])


def _derive_message_id(event: SmsReceived) -> UUID:
    """A derived id also makes texts with one timestamp always sort the same way."""
    return uuid5(NAMESPACE_OID, event.event_id)


def _receive_message(event: SmsReceived) -> None:
    number = find_number_held_at(normalize_remote_party(event.to_number), event.occurred_at)
    if number is None:
        logger.warning("Discarded event_id=%s: no business held its to_number", event.event_id)
        return
    remote = normalize_remote_party(event.from_number) or UNKNOWN_SENDER
    with change_conversation(number, remote) as locked:
        locked.refresh_spam_state()
        can_reply = locked.conversation.can_reply
        intent = classify_consent(event.body) if can_reply else ConsentIntent.NONE
        message = Message(
            id=_derive_message_id(event),
            origin=Message.Origin.CUSTOMER,
            state=Message.State.RECEIVED,
            body=event.body,
            is_possible_opt_out=intent == ConsentIntent.POSSIBLE_OPT_OUT,
            created_at=event.occurred_at,
        )
        attachments = [prepare_inbound_attachment(media) for media in event.media]
        add_message(locked, message, attachments=attachments)
        count_inbound_item(locked, occurred_at=event.occurred_at)
        count_customer_activity(locked)

        if intent in (ConsentIntent.OPT_OUT, ConsentIntent.OPT_IN):
            record_consent(
                locked,
                is_opted_out=intent == ConsentIntent.OPT_OUT,
                occurred_at=event.occurred_at + TIME_RESOLUTION,
            )
        elif intent == ConsentIntent.HELP:
            send_consent_reply(locked, HELP_REPLY)
        elif intent == ConsentIntent.NONE:
            queue_auto_reply(locked, AutoReply.Kind.AWAY, occurred_at=event.occurred_at)
        hold_scheduled_texts(locked, ScheduledText.ReviewReason.CUSTOMER_WROTE)
    if not locked.conversation.is_spam:
        send_message_push(locked, message)


def _apply_status(event: SmsStatus) -> None:
    messages = Message.objects.select_related("number", "conversation")
    message = messages.filter(send_key=event.message_id).first()
    if message is None:
        return
    state = Message.State(event.state)
    is_failed = state == Message.State.FAILED
    with change_conversation(message.number, message.conversation.remote) as locked:
        advance_state(
            locked,
            send_key=event.message_id,
            state=state,
            failure_reason=Message.FailureReason(event.failure_reason) if is_failed else None,
        )

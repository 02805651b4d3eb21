"""Cancels the texts that a released number can no longer send."""

from deskbell.messaging.messages import fail_messages
from deskbell.messaging.models import Conversation, Message, ScheduledText
from deskbell.messaging.transactions import change_conversation
from deskbell.phone_numbers.models import PhoneNumber


def cancel_pending_texts(number: PhoneNumber) -> None:
    """Delete the scheduled texts of `number`, and fail its queued ones."""
    queued_messages = Message.objects.filter(number=number, state=Message.State.QUEUED)
    scheduled_texts = ScheduledText.objects.filter(conversation__number=number)
    conversation_ids = {
        *queued_messages.values_list("conversation_id", flat=True),
        *scheduled_texts.values_list("conversation_id", flat=True),
    }
    for conversation in Conversation.objects.filter(pk__in=conversation_ids):
        with change_conversation(number, conversation.remote) as locked:
            deleted_count, _ = conversation.scheduled_texts.all().delete()
            locked.has_schedule_change = deleted_count > 0
            messages = queued_messages.filter(conversation=conversation)
            fail_messages(locked, messages, Message.FailureReason.NUMBER_INACTIVE)

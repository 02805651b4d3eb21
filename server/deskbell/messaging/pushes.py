from django.utils.text import Truncator

from deskbell.messaging.models import Message
from deskbell.messaging.transactions import LockedConversation
from deskbell.notifications.messages import PushChannel, PushMessage
from deskbell.notifications.services import send_push

# A push's whole payload is limited to 4 KB.
MAX_BODY_LENGTH = 240


def send_message_push(locked: LockedConversation, message: Message) -> None:
    conversation = locked.conversation
    text = message.body.strip() or ("Attachment" if message.attachment_count else "Empty message")
    push_message = PushMessage(
        title=f"{conversation.get_remote_name()} · {conversation.number.label}",
        body=Truncator(text[: MAX_BODY_LENGTH + 1]).chars(MAX_BODY_LENGTH),
        data={"type": "message.received", "conversationId": str(conversation.id)},
        channel=PushChannel.MESSAGES,
    )
    send_push(member_ids=locked.member_ids, message=push_message)

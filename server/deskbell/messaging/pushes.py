from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from django.utils.text import Truncator

from deskbell.businesses.models import Member
from deskbell.messaging.models import Message
from deskbell.messaging.transactions import LockedConversation
from deskbell.notifications.messages import PushChannel, PushMessage
from deskbell.notifications.services import send_push

# A push's whole payload is limited to 4 KB.
MAX_BODY_LENGTH = 240


class PushType(StrEnum):
    RECEIVED = "message.received"
    ASSIGNED = "conversation.assigned"
    MENTIONED = "note.mentioned"
    NEEDS_REVIEW = "scheduled-text.needs-review"


def send_message_push(locked: LockedConversation, message: Message) -> None:
    """Notify the assignee alone while they are online, and otherwise everyone with access."""
    assignee = locked.conversation.assignee
    member_ids = locked.member_ids
    if assignee and assignee.id in member_ids and assignee.status == Member.Status.ONLINE:
        member_ids = {assignee.id}
    text = message.body.strip() or ("Attachment" if message.attachment_count else "Empty message")
    send_conversation_push(locked, PushType.RECEIVED, body=text, member_ids=member_ids)


def send_conversation_push(
    locked: LockedConversation, push_type: PushType, *, body: str, member_ids: Iterable[UUID]
) -> None:
    conversation = locked.conversation
    message = PushMessage(
        title=f"{conversation.get_remote_name()} · {conversation.number.label}",
        body=Truncator(body[: MAX_BODY_LENGTH + 1]).chars(MAX_BODY_LENGTH),
        data={"type": push_type, "conversationId": str(conversation.id)},
        channel=PushChannel.MESSAGES,
    )
    send_push(member_ids=member_ids, message=message)

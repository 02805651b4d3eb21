from uuid import uuid5

from deskbell.calls.models import Call
from deskbell.core.phone_numbers import PRIVATE_CALLER
from deskbell.messaging.messages import queue_message
from deskbell.messaging.models import Message
from deskbell.messaging.transactions import change_conversation


def queue_receptionist_text(call: Call, *, body: str) -> bool:
    """Text the caller of the locked `call`. Return False if they cannot be texted."""
    if call.remote == PRIVATE_CALLER:
        return False
    with change_conversation(call.number, call.remote) as locked:
        if not locked.conversation.can_reply or locked.conversation.is_opted_out:
            return False
        origin = Message.Origin.RECEPTIONIST
        queue_message(locked, Message(id=uuid5(call.id, origin), origin=origin, body=body))
    return True

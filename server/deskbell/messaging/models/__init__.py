from deskbell.messaging.models.auto_replies import AutoReply
from deskbell.messaging.models.conversations import (
    IS_NOT_E164,
    IS_OPEN,
    NEEDS_REPLY,
    ConsentRecord,
    Conversation,
    UnreadState,
)
from deskbell.messaging.models.messages import (
    Attachment,
    Message,
    RemovedMessage,
    ScheduledText,
    SendWindow,
)
from deskbell.messaging.models.timeline import TeamNote, TimelineEntry

__all__ = [
    "IS_NOT_E164",
    "IS_OPEN",
    "NEEDS_REPLY",
    "Attachment",
    "AutoReply",
    "ConsentRecord",
    "Conversation",
    "Message",
    "RemovedMessage",
    "ScheduledText",
    "SendWindow",
    "TeamNote",
    "TimelineEntry",
    "UnreadState",
]

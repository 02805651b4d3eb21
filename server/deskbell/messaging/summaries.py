from typing import Any

from django.db import models
from django.db.models import Q

from deskbell.calls.models import Call
from deskbell.messaging.models import Conversation, Message, TimelineEntry

PREVIEW_LENGTH = 120


class PreviewKind(models.TextChoices):
    TEXT = "text"
    MISSED_CALL = "missed_call"
    VOICEMAIL = "voicemail"


def refresh_summary(conversation: Conversation) -> None:
    """Derive the inbox row from the timeline, so that the order of changes does not matter."""
    entry = (
        conversation.entries.filter(
            Q(message__origin__in=[Message.Origin.CUSTOMER, Message.Origin.MEMBER])
            | Q(call__state__in=Call.UNANSWERED_STATES)
        )
        .select_related("message")
        .order_by("-occurred_at", "-id")
        .first()
    )
    conversation.last_activity_at = entry.occurred_at if entry else None
    conversation.preview = _build_preview(entry) if entry else None


def _build_preview(entry: TimelineEntry) -> dict[str, Any]:
    message = entry.message
    voicemail = getattr(entry.call, "voicemail", None)
    call_kind = PreviewKind.VOICEMAIL if voicemail else PreviewKind.MISSED_CALL
    return {
        "kind": PreviewKind.TEXT if message else call_kind,
        "text": " ".join(message.body.split())[:PREVIEW_LENGTH] if message else "",
        "attachment_count": message.attachment_count if message else 0,
        "is_failed": message is not None and message.state == Message.State.FAILED,
        "author_id": str(entry.actor_id) if entry.actor_id else None,
        "duration_sec": voicemail.duration_sec if voicemail else 0,
    }

"""Derives the inbox row from stored rows, so that the order of changes does not matter."""

from datetime import datetime
from typing import Any

from django.db import models
from django.db.models import Count, Min, Q, QuerySet

from deskbell.calls.models import Call
from deskbell.messaging.models import Conversation, Message, ScheduledText, TimelineEntry

PREVIEW_LENGTH = 120

IS_FROM_CUSTOMER = Q(message__origin=Message.Origin.CUSTOMER) | Q(
    call__state__in=Call.UNANSWERED_STATES
)
IS_HUMAN_RESPONSE = Q(call__answered_at__isnull=False, call__state=Call.State.ENDED) | Q(
    message__origin=Message.Origin.MEMBER, message__failure_reason=None
)
IS_PREVIEWED = (
    IS_FROM_CUSTOMER
    | Q(message__origin__in=[Message.Origin.MEMBER, Message.Origin.RECEPTIONIST])
    | Q(kind=TimelineEntry.Kind.NOTE)
)


class PreviewKind(models.TextChoices):
    TEXT = "text"
    NOTE = "note"
    MISSED_CALL = "missed_call"
    VOICEMAIL = "voicemail"


def refresh_summary(conversation: Conversation) -> None:
    entries = conversation.entries.order_by("-occurred_at", "-id")
    entry = entries.filter(IS_PREVIEWED).select_related("message").first()
    conversation.preview = _build_preview(entry) if entry else None
    conversation.waiting_since = _find_wait_start(entries) if conversation.can_reply else None
    if entry is None and conversation.assignee_id:
        # With nothing to preview, the assignment alone puts the conversation in the inbox.
        entry = entries.filter(kind=TimelineEntry.Kind.ASSIGNED).first()
    if entry:
        conversation.last_activity_at = entry.occurred_at
    else:
        scheduled_times = conversation.scheduled_texts.values_list("created_at", flat=True)
        conversation.last_activity_at = scheduled_times.first()


def refresh_schedule_summary(conversation: Conversation) -> None:
    summary = conversation.scheduled_texts.aggregate(
        send_at=Min("send_at", filter=Q(state=ScheduledText.State.SCHEDULED)),
        review_count=Count("id", filter=Q(state=ScheduledText.State.NEEDS_REVIEW)),
    )
    conversation.next_scheduled_at = summary["send_at"]
    conversation.has_text_to_review = summary["review_count"] > 0


def _find_wait_start(entries: QuerySet[TimelineEntry]) -> datetime | None:
    """Return the time of the customer's first unanswered item, counted from the last "done"."""
    times = entries.values_list("occurred_at", flat=True)
    unanswered_times = times.filter(IS_FROM_CUSTOMER)
    if responded_at := times.filter(IS_HUMAN_RESPONSE).first():
        unanswered_times = unanswered_times.filter(occurred_at__gt=responded_at)
    first_unanswered_at = unanswered_times.last()
    if first_unanswered_at is None:
        return None
    done_at = times.filter(
        kind=TimelineEntry.Kind.MARKED_DONE, occurred_at__gte=first_unanswered_at
    ).first()
    wait_start = done_at and unanswered_times.filter(occurred_at__gt=done_at).last()
    return wait_start or first_unanswered_at


def _build_preview(entry: TimelineEntry) -> dict[str, Any]:
    message = entry.message
    written_item = message or entry.note
    voicemail = getattr(entry.call, "voicemail", None)
    if written_item:
        kind = PreviewKind.TEXT if message else PreviewKind.NOTE
    else:
        kind = PreviewKind.VOICEMAIL if voicemail else PreviewKind.MISSED_CALL
    return {
        "kind": kind,
        "text": " ".join(written_item.body.split())[:PREVIEW_LENGTH] if written_item else "",
        "attachment_count": message.attachment_count if message else 0,
        "is_failed": message is not None and message.state == Message.State.FAILED,
        "author_id": str(entry.actor_id) if entry.actor_id else None,
        "duration_sec": voicemail.duration_sec if voicemail else 0,
    }

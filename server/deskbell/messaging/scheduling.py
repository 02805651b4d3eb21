"""Scheduled texts. One that is due is replaced by a Message with its id, in one transaction."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from rest_framework.exceptions import NotFound

from deskbell.businesses.models import Member
from deskbell.core.errors import ConflictError
from deskbell.messaging.messages import IdInUseError, check_can_reply, queue_message
from deskbell.messaging.models import Conversation, Message, ScheduledText, TimelineEntry
from deskbell.messaging.pushes import PushType, send_conversation_push
from deskbell.messaging.teamwork import reopen_if_done
from deskbell.messaging.transactions import LockedConversation, change_conversation
from deskbell.phone_numbers.models import PhoneNumber

MAX_DELAY = timedelta(hours=1)
MAX_SCHEDULED_COUNT = 20

ReviewReason = ScheduledText.ReviewReason


def create_scheduled_text(
    *,
    conversation: Conversation,
    text_id: UUID,
    member: Member,
    body: str,
    send_at: datetime,
    sends_regardless: bool,
) -> None:
    """Schedule a text once per `text_id`, even if a repeated request comes after it was sent."""
    check_can_reply(conversation)
    with change_conversation(conversation.number, conversation.remote) as locked:
        existing_row = (
            ScheduledText.objects.filter(pk=text_id).first()
            or TimelineEntry.objects.filter(pk=text_id).first()
        )
        if existing_row is not None:
            if existing_row.conversation_id != conversation.id:
                raise IdInUseError
            return
        if conversation.scheduled_texts.count() >= MAX_SCHEDULED_COUNT:
            message = f"A conversation can have up to {MAX_SCHEDULED_COUNT} scheduled texts."
            raise ConflictError(message, code="scheduled_limit")
        ScheduledText.objects.create(
            id=text_id,
            conversation=conversation,
            author=member,
            body=body,
            send_at=send_at,
            sends_regardless=sends_regardless,
        )
        locked.has_schedule_change = True


def update_scheduled_text(
    *,
    conversation: Conversation,
    text_id: UUID,
    member: Member,
    body: str,
    send_at: datetime,
    sends_regardless: bool,
) -> None:
    """Schedule the text anew. Whoever edits it becomes its author."""
    with change_conversation(conversation.number, conversation.remote) as locked:
        text = _get_text(locked, text_id)
        text.body, text.send_at, text.sends_regardless = body, send_at, sends_regardless
        text.author, text.state, text.review_reason = member, ScheduledText.State.SCHEDULED, None
        text.save()
        locked.has_schedule_change = True


def cancel_scheduled_text(*, conversation: Conversation, text_id: UUID) -> None:
    with change_conversation(conversation.number, conversation.remote) as locked:
        _get_text(locked, text_id).delete()
        locked.has_schedule_change = True


def send_scheduled_text_now(*, conversation: Conversation, text_id: UUID, member: Member) -> None:
    with change_conversation(conversation.number, conversation.remote) as locked:
        if not conversation.entries.filter(pk=text_id).exists():
            _queue_text(locked, _get_text(locked, text_id), author=member)


def list_due_texts() -> QuerySet[ScheduledText]:
    return ScheduledText.objects.filter(
        state=ScheduledText.State.SCHEDULED, send_at__lte=timezone.now()
    ).order_by("send_at", "created_at")


def release_due_texts(conversation: Conversation) -> None:
    with change_conversation(conversation.number, conversation.remote) as locked:
        for text in list_due_texts().filter(conversation=conversation):
            if reason := _find_review_reason(locked, text):
                _request_review(locked, [text], reason)
            else:
                _queue_text(locked, text, author=text.author)


def hold_scheduled_texts(locked: LockedConversation, reason: ReviewReason) -> None:
    """Stop the conversation's scheduled texts because the customer wrote or opted out."""
    if locked.conversation.next_scheduled_at is None:
        return
    texts = locked.conversation.scheduled_texts.filter(state=ScheduledText.State.SCHEDULED)
    if reason == ReviewReason.CUSTOMER_WROTE:
        texts = texts.filter(sends_regardless=False)
    _request_review(locked, texts, reason)


def hold_removed_member_texts() -> None:
    """Hand the scheduled texts of removed members to the team for review."""
    texts = ScheduledText.objects.filter(
        state=ScheduledText.State.SCHEDULED, author__removed_at__isnull=False
    )
    conversations = Conversation.objects.filter(pk__in=texts.values("conversation"))
    for conversation in conversations.select_related("number"):
        with change_conversation(conversation.number, conversation.remote) as locked:
            _request_review(locked, texts.filter(conversation=conversation), ReviewReason.NO_ACCESS)


def _get_text(locked: LockedConversation, text_id: UUID) -> ScheduledText:
    if text := locked.conversation.scheduled_texts.filter(pk=text_id).first():
        return text
    if locked.conversation.entries.filter(pk=text_id).exists():
        raise ConflictError("This text has already been sent.", code="already_sent")
    raise NotFound("This text is no longer scheduled.")


def _find_review_reason(locked: LockedConversation, text: ScheduledText) -> ReviewReason | None:
    if locked.conversation.is_opted_out:
        return ReviewReason.OPTED_OUT
    if locked.conversation.number.state != PhoneNumber.State.ACTIVE:
        return ReviewReason.NUMBER_INACTIVE
    if text.author_id not in locked.member_ids:
        return ReviewReason.NO_ACCESS
    if timezone.now() > text.send_at + MAX_DELAY:
        return ReviewReason.LATE
    return None


def _queue_text(locked: LockedConversation, text: ScheduledText, *, author: Member | None) -> None:
    reopen_if_done(locked, actor=author)
    message = Message(id=text.id, origin=Message.Origin.MEMBER, body=text.body)
    queue_message(locked, message, author=author)
    text.delete()
    locked.has_schedule_change = True


def _request_review(
    locked: LockedConversation, texts: Iterable[ScheduledText], reason: ReviewReason
) -> None:
    for text in texts:
        text.state, text.review_reason = ScheduledText.State.NEEDS_REVIEW, reason
        text.save(update_fields=["state", "review_reason"])
        locked.has_schedule_change = True
        reopen_if_done(locked, actor=None)
        # An author who has lost access must not learn about the conversation, so the team does.
        recipient_ids = locked.member_ids.intersection([text.author_id]) or locked.member_ids
        body = f"A scheduled text wasn’t sent: {reason.label}"
        send_conversation_push(locked, PushType.NEEDS_REVIEW, body=body, member_ids=recipient_ids)

from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from deskbell.messaging.attachments import fetch_pending_attachment
from deskbell.messaging.models import Attachment, Conversation, Message
from deskbell.messaging.provider_events import apply_pending_event
from deskbell.messaging.scheduling import (
    hold_removed_member_texts,
    list_due_texts,
    release_due_texts,
)
from deskbell.messaging.sending import send_next_due_message
from deskbell.messaging.teamwork import (
    unassign_inaccessible_conversations,
    unassign_removed_members,
)
from deskbell.telephony.retries import back_off_on_failure

UNSENT_UPLOAD_LIFETIME = timedelta(days=1)


@shared_task
def apply_sms_event(event_id: str) -> None:
    with back_off_on_failure(event_id):
        apply_pending_event(event_id)


@shared_task
def send_next_message(number_id: UUID) -> None:
    send_next_due_message(number_id)


@shared_task
def fetch_attachment(attachment_id: UUID) -> None:
    fetch_pending_attachment(attachment_id)


@shared_task
def sweep_messages() -> None:
    """Pick up the texts and attachments whose task was lost or has to be repeated."""
    now = timezone.now()
    due_messages = Message.objects.filter(state=Message.State.QUEUED, next_attempt_at__lte=now)
    for number_id in due_messages.values_list("number_id", flat=True).distinct():
        send_next_message.delay(number_id)
    for attachment in Attachment.objects.filter(next_attempt_at__lte=now).only("id"):
        fetch_attachment.delay(attachment.id)


@shared_task
def release_scheduled_texts() -> None:
    conversations = Conversation.objects.filter(pk__in=list_due_texts().values("conversation"))
    for conversation in conversations.select_related("number"):
        release_due_texts(conversation)


@shared_task
def release_assignments(member_id: UUID) -> None:
    unassign_inaccessible_conversations(member_id)


@shared_task
def release_removed_member_conversations() -> None:
    """Runs after a removal, and as a sweep."""
    unassign_removed_members()
    hold_removed_member_texts()


@shared_task
def delete_unsent_uploads() -> None:
    uploaded_before = timezone.now() - UNSENT_UPLOAD_LIFETIME
    Attachment.objects.filter(message=None, created_at__lt=uploaded_before).delete()

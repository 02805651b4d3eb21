"""Hands queued texts to the provider: in order within a conversation, at each number's rate."""

from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import OuterRef, Subquery
from django.utils import timezone

from deskbell.core.media import sign_media_url
from deskbell.messaging.consent import is_opted_out
from deskbell.messaging.messages import advance_state, enqueue_sender
from deskbell.messaging.models import Message, SendWindow
from deskbell.messaging.transactions import change_conversation
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.telephony.provider import (
    ProviderRefusedError,
    ProviderTimeoutError,
    get_telephony_provider,
)

# The waits between attempts double from 2 s, so the last is about 4 minutes after the first.
MAX_ATTEMPT_COUNT = 8
# If its worker dies, a claimed text is due again this long after the provider's timeout.
LEASE_MARGIN_SECONDS = 10


def send_next_due_message(number_id: UUID) -> None:
    message = _claim_message(number_id)
    if message is None:
        return
    try:
        if (failure_reason := _find_blocking_reason(message)) is None:
            _send_message(message)
    except (ProviderRefusedError, ProviderTimeoutError) as error:
        is_timeout = isinstance(error, ProviderTimeoutError)
        is_temporary = isinstance(error, ProviderRefusedError) and error.is_temporary
        if (is_timeout or is_temporary) and message.attempt_count < MAX_ATTEMPT_COUNT:
            _schedule_retry(message)
            return
        # Any attempt but a refused first one may have reached the customer.
        is_unknown = is_timeout or message.attempt_count > 1
        reasons = Message.FailureReason
        failure_reason = reasons.UNCONFIRMED if is_unknown else reasons.REFUSED

    with change_conversation(message.number, message.conversation.remote) as locked:
        is_queued = Message.objects.filter(pk=message.pk, state=Message.State.QUEUED).exists()
        if is_queued:
            state = Message.State.FAILED if failure_reason else Message.State.SENT
            advance_state(
                locked, send_key=message.send_key, state=state, failure_reason=failure_reason
            )
        enqueue_sender(number_id)


@transaction.atomic
def _claim_message(number_id: UUID) -> Message | None:
    """Lease the oldest due text that heads its conversation's queue, if the rate allows one."""
    now = timezone.now()
    window, _ = SendWindow.objects.select_for_update().get_or_create(
        number_id=number_id, defaults={"opens_at": now}
    )
    if window.opens_at > timezone.now():
        return None  # The claim that closed the window enqueued a sender for when it opens.
    queued_messages = Message.objects.filter(state=Message.State.QUEUED)
    # NOT EXISTS is planned as a quadratic join when the statistics predate a burst of texts.
    siblings = queued_messages.filter(conversation=OuterRef("conversation")).order_by("created_at")
    head_created_at = Subquery(siblings.values("created_at")[:1])
    message = (
        queued_messages.filter(
            created_at=head_created_at, number=number_id, next_attempt_at__lte=now
        )
        .select_related("conversation", "number")
        .order_by("created_at")
        .first()
    )
    if message is None:
        return None

    lease_seconds = settings.TELEPHONY_TIMEOUT_SECONDS + LEASE_MARGIN_SECONDS
    message.attempt_count += 1
    Message.objects.filter(pk=message.pk).update(
        attempt_count=message.attempt_count, next_attempt_at=now + timedelta(seconds=lease_seconds)
    )
    interval_seconds = 1 / settings.TEXTS_PER_SECOND_PER_NUMBER
    window.opens_at = now + timedelta(seconds=interval_seconds)
    window.save()
    enqueue_sender(number_id, countdown=interval_seconds)
    return message


def _find_blocking_reason(message: Message) -> Message.FailureReason | None:
    """The one check of consent and of the number's state. Every outbound text passes it."""
    if message.number.state != PhoneNumber.State.ACTIVE:
        return Message.FailureReason.NUMBER_INACTIVE
    if message.origin != Message.Origin.CONSENT_REPLY and is_opted_out(message.conversation):
        return Message.FailureReason.OPTED_OUT
    return None


def _send_message(message: Message) -> None:
    get_telephony_provider().send_sms(
        message_id=message.send_key,
        from_number=message.number.e164,
        to_number=message.conversation.remote,
        body=message.body,
        media_urls=[sign_media_url(attachment.file) for attachment in message.attachment_list],
    )


def _schedule_retry(message: Message) -> None:
    delay_seconds = 2**message.attempt_count
    Message.objects.filter(pk=message.pk).update(
        next_attempt_at=timezone.now() + timedelta(seconds=delay_seconds)
    )
    enqueue_sender(message.number_id, countdown=delay_seconds)

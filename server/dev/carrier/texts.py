"""The fake carrier's texts, in both directions."""

from collections.abc import Sequence
from dataclasses import dataclass

from django.db import IntegrityError, transaction

from deskbell.telephony.events import Media, SmsReceived, SmsStatus
from dev.carrier.events import emit_event
from dev.models import CarrierMedia, CarrierRecipient, CarrierText

Outcome = CarrierRecipient.Outcome


@dataclass(frozen=True)
class TextFile:
    file_name: str
    content_type: str
    content: bytes


def set_outcome(phone_number: str, outcome: Outcome) -> None:
    CarrierRecipient.objects.update_or_create(
        phone_number=phone_number, defaults={"outcome": outcome}
    )


def get_outcome(phone_number: str) -> Outcome:
    recipient = CarrierRecipient.objects.filter(phone_number=phone_number).first()
    return Outcome(recipient.outcome) if recipient else Outcome.DELIVERED


def deliver_text(text: CarrierText) -> None:
    """Take a business's `text` once per id, and report its outcome."""
    outcome = get_outcome(text.to_number)
    text.outcome = outcome
    try:
        with transaction.atomic():
            text.save(force_insert=True)
    except IntegrityError:
        return
    phone_numbers = [text.from_number, text.to_number]
    if outcome == Outcome.DELIVERED:
        emit_event(SmsStatus, phone_numbers, message_id=text.id, state="delivered")
    elif outcome != Outcome.NO_RECEIPT:
        emit_event(
            SmsStatus, phone_numbers, message_id=text.id, state="failed", failure_reason=outcome
        )


def list_received_texts(*, from_number: str, to_number: str) -> list[CarrierText]:
    """Return the business's texts that reached the customer `to_number`, oldest first."""
    texts = CarrierText.objects.filter(from_number=from_number, to_number=to_number)
    arrived_texts = texts.filter(outcome__in=[Outcome.DELIVERED, Outcome.NO_RECEIPT])
    return list(arrived_texts.order_by("created_at"))


def send_customer_text(
    *, from_number: str, to_number: str, body: str, files: Sequence[TextFile] = ()
) -> None:
    media = [
        Media(
            media_id=str(CarrierMedia.objects.create(content=file.content).id),
            content_type=file.content_type,
            file_name=file.file_name,
        )
        for file in files
    ]
    emit_event(
        SmsReceived,
        [from_number, to_number],
        from_number=from_number,
        to_number=to_number,
        body=body,
        media=media,
    )

"""The fake carrier's texts, in both directions."""

from collections.abc import Sequence
from dataclasses import dataclass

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


def deliver_text(text: CarrierText) -> None:
    """Take a business's `text` once per id, and report its outcome."""
    if CarrierText.objects.filter(id=text.id).exists():
        return
    text.save()
    recipient = CarrierRecipient.objects.filter(phone_number=text.to_number).first()
    outcome = recipient.outcome if recipient else Outcome.DELIVERED
    phone_numbers = [text.from_number, text.to_number]
    if outcome == Outcome.DELIVERED:
        emit_event(SmsStatus, phone_numbers, message_id=text.id, state="delivered")
    elif outcome != Outcome.NO_RECEIPT:
        emit_event(
            SmsStatus, phone_numbers, message_id=text.id, state="failed", failure_reason=outcome
        )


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

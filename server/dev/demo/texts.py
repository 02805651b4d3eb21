"""Writes past texts as the messaging code would have, with nothing to send, fetch or push."""

import io
from datetime import datetime, timedelta
from pathlib import Path

from django.utils import timezone

from deskbell.businesses.models import Business, Member
from deskbell.messaging.consent import ConsentIntent, classify_consent
from deskbell.messaging.consent_changes import OPT_OUT_CONFIRMATION, record_consent
from deskbell.messaging.messages import TIME_RESOLUTION, add_message
from deskbell.messaging.models import Attachment, Message
from deskbell.messaging.photos import transcode_photo
from deskbell.messaging.transactions import LockedConversation, change_conversation
from deskbell.messaging.unread import count_inbound_item
from deskbell.phone_numbers.models import PhoneNumber
from dev.carrier.texts import Outcome, TextFile, set_outcome
from dev.demo.text_scripts import TextScript
from dev.models import CarrierText, CustomerText
from dev.simulator.threads import save_customer_text

PHOTO_DIRECTORY = Path(__file__).parent / "photos"


def create_text(business: Business, script: TextScript, sent_at: datetime) -> None:
    number = business.phone_numbers.get(e164=script.line)
    with change_conversation(number, script.remote) as locked:
        if script.extension:
            message = Message(origin=Message.Origin.MEMBER, body=script.body, created_at=sent_at)
            author = business.members.get(extension=script.extension)
            _add_outbound_text(locked, message, author=author, outcome=script.outcome)
        else:
            photos = [_load_photo(script.photo_name)] if script.photo_name else []
            _add_inbound_text(locked, script.body, sent_at, photos)
            if classify_consent(script.body) == ConsentIntent.OPT_OUT:
                _add_opt_out(locked, sent_at + TIME_RESOLUTION)
        if not script.is_unread:
            locked.conversation.unread_states.all().delete()


def fill_conversation(number: PhoneNumber, remote: str, *, count: int) -> None:
    """Add the unread texts "Text 1" to "Text <count>", a minute apart and up to a minute ago."""
    now = timezone.now()
    with change_conversation(number, remote) as locked:
        for index in range(count):
            sent_at = now - timedelta(minutes=count - index)
            _add_inbound_text(locked, f"Text {index + 1}", sent_at, [])
        # Only the newest entry is published, so that a long history does not flood the sockets.
        locked.changed_entries = dict([locked.changed_entries.popitem()])


def _add_inbound_text(
    locked: LockedConversation, body: str, sent_at: datetime, photos: list[TextFile]
) -> None:
    message = Message(
        origin=Message.Origin.CUSTOMER, state=Message.State.RECEIVED, body=body, created_at=sent_at
    )
    add_message(locked, message, attachments=[_build_attachment(photo) for photo in photos])
    count_inbound_item(locked, occurred_at=sent_at)
    text = CustomerText(
        from_number=locked.conversation.remote,
        to_number=message.number.e164,
        body=body,
        created_at=sent_at,
    )
    save_customer_text(text, photos)


def _add_outbound_text(
    locked: LockedConversation,
    message: Message,
    *,
    author: Member | None = None,
    outcome: Outcome = Outcome.DELIVERED,
) -> None:
    remote = locked.conversation.remote
    if outcome == Outcome.DELIVERED:
        message.state = Message.State.DELIVERED
    else:
        message.state, message.failure_reason = Message.State.FAILED, outcome
        set_outcome(remote, outcome)
    add_message(locked, message, author=author)
    CarrierText.objects.create(
        id=message.send_key,
        from_number=message.number.e164,
        to_number=remote,
        body=message.body,
        outcome=outcome,
        created_at=message.created_at,
    )


def _add_opt_out(locked: LockedConversation, occurred_at: datetime) -> None:
    # Set beforehand, so that `record_consent` queues no confirmation of its own.
    locked.conversation.is_opted_out = True
    record_consent(locked, is_opted_out=True, occurred_at=occurred_at)
    confirmation = Message(
        origin=Message.Origin.CONSENT_REPLY,
        body=OPT_OUT_CONFIRMATION.format(name=locked.conversation.number.business.name),
        created_at=occurred_at + TIME_RESOLUTION,
    )
    _add_outbound_text(locked, confirmation)


def _load_photo(name: str) -> TextFile:
    path = PHOTO_DIRECTORY / f"{name}.jpg"
    return TextFile(path.name, "image/jpeg", path.read_bytes())


def _build_attachment(file: TextFile) -> Attachment:
    photo = transcode_photo(io.BytesIO(file.content))
    return Attachment(
        state=Attachment.State.PHOTO,
        file_name=file.file_name,
        file=photo.file,
        thumbnail=photo.thumbnail,
        width=photo.width,
        height=photo.height,
        size_bytes=photo.file.size,
    )

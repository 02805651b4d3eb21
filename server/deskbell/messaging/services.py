"""What a member can do with texts."""

from collections.abc import Sequence
from uuid import UUID, uuid4, uuid5

from rest_framework.exceptions import NotFound, ValidationError

from deskbell.businesses.models import Member
from deskbell.core.errors import ConflictError
from deskbell.core.phone_numbers import is_allowed_destination
from deskbell.messaging.messages import (
    check_can_reply,
    check_not_released,
    find_repeated_entry,
    queue_message,
)
from deskbell.messaging.models import (
    Attachment,
    Conversation,
    Message,
    RemovedMessage,
    TimelineEntry,
)
from deskbell.messaging.teamwork import reopen_if_done
from deskbell.messaging.transactions import LockedConversation, change_conversation
from deskbell.phone_numbers.models import PhoneNumber

# An earlier attempt at a text that failed for one of these may have reached the customer.
UNKNOWN_OUTCOME_REASONS = {
    Message.FailureReason.UNCONFIRMED,
    Message.FailureReason.OPTED_OUT,
    Message.FailureReason.NUMBER_INACTIVE,
}


def open_conversation(*, number: PhoneNumber, remote: str) -> UUID:
    """Return the id of the conversation with `remote`. A new one is not in the inbox yet."""
    if conversation := Conversation.objects.filter(number=number, remote=remote).first():
        return conversation.id
    check_not_released(number)
    if not is_allowed_destination(remote):
        message = "Deskbell can’t text premium-rate numbers or numbers in this region."
        raise ValidationError({"to": message}, code="destination_not_allowed")
    with change_conversation(number, remote) as locked:
        return locked.conversation.id


def send_message(
    *,
    message_id: UUID,
    conversation: Conversation,
    member: Member,
    body: str,
    attachment_ids: Sequence[UUID],
) -> TimelineEntry:
    """Queue a text, or return the one that `message_id` already queued or its replacement."""
    check_can_reply(conversation)
    with change_conversation(conversation.number, conversation.remote) as locked:
        if entry := find_repeated_entry(locked, entry_id=message_id, member=member):
            return entry
        if replacement := _find_replacement(locked, message_id):
            return replacement
        if _is_removed(locked, message_id):
            raise ConflictError(
                "A teammate deleted this text after it failed.", code="text_deleted"
            )
        reopen_if_done(locked, actor=member)
        return queue_message(
            locked,
            Message(id=message_id, origin=Message.Origin.MEMBER, body=body),
            author=member,
            attachments=_get_uploads(member, attachment_ids),
        )


def retry_message(*, conversation: Conversation, message_id: UUID, member: Member) -> TimelineEntry:
    """Replace a failed text with one new text, however many members tap Retry."""
    check_not_released(conversation.number)
    with change_conversation(conversation.number, conversation.remote) as locked:
        if replacement := _find_replacement(locked, message_id):
            return replacement
        failed_message = _get_failed_message(locked, message_id)
        attachments = failed_message.attachment_list
        failed_message.attachments.update(message=None)
        is_outcome_unknown = failed_message.failure_reason in UNKNOWN_OUTCOME_REASONS
        message = Message(
            id=_derive_replacement_id(message_id),
            origin=failed_message.origin,
            body=failed_message.body,
            send_key=failed_message.send_key if is_outcome_unknown else uuid4(),
        )
        _remove_message(locked, failed_message)
        author = member if message.origin == Message.Origin.MEMBER else None
        return queue_message(locked, message, author=author, attachments=attachments)


def delete_failed_message(*, conversation: Conversation, message_id: UUID) -> None:
    with change_conversation(conversation.number, conversation.remote) as locked:
        _remove_message(locked, _get_failed_message(locked, message_id))


def _remove_message(locked: LockedConversation, message: Message) -> None:
    RemovedMessage.objects.get_or_create(
        id=message.id, defaults={"conversation": locked.conversation}
    )
    locked.remove_entry(message.entry)


def _is_removed(locked: LockedConversation, message_id: UUID) -> bool:
    return locked.conversation.removed_messages.filter(pk=message_id).exists()


def _derive_replacement_id(message_id: UUID) -> UUID:
    return uuid5(message_id, "retry")


def _find_replacement(locked: LockedConversation, message_id: UUID) -> TimelineEntry | None:
    """Return the text that has taken the place of `message_id`, after any number of retries."""
    replacement_id = _derive_replacement_id(message_id)
    while _is_removed(locked, replacement_id):
        replacement_id = _derive_replacement_id(replacement_id)
    return locked.conversation.entries.filter(pk=replacement_id).first()


def _get_failed_message(locked: LockedConversation, message_id: UUID) -> Message:
    message = locked.conversation.messages.filter(pk=message_id).first()
    if message is None:
        raise NotFound("This text is no longer here.")
    if message.state != Message.State.FAILED:
        raise ConflictError("This text went through after all.", code="not_failed")
    return message


def _get_uploads(member: Member, attachment_ids: Sequence[UUID]) -> list[Attachment]:
    unsent_uploads = Attachment.objects.filter(uploader=member, message=None)
    uploads = unsent_uploads.select_for_update().in_bulk(attachment_ids)
    if len(uploads) != len(attachment_ids):
        message = "A photo is no longer available. Add it again."
        raise ValidationError({"attachment_ids": message}, code="attachment_missing")
    return [uploads[attachment_id] for attachment_id in attachment_ids]

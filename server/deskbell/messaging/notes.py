"""Team notes. They are not Message rows, so no code that sends a text can reach one."""

from collections.abc import Sequence
from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.exceptions import PermissionDenied

from deskbell.businesses.models import Member
from deskbell.messaging.messages import find_repeated_entry, get_next_entry_time
from deskbell.messaging.models import Conversation, TeamNote, TimelineEntry
from deskbell.messaging.pushes import PushType, send_conversation_push
from deskbell.messaging.transactions import change_conversation
from deskbell.messaging.unread import make_unread


def add_note(
    *,
    note_id: UUID,
    conversation: Conversation,
    member: Member,
    body: str,
    mentioned_ids: Sequence[UUID],
) -> TimelineEntry:
    """Add a note once per `note_id`. A mention of someone without access is ignored."""
    with change_conversation(conversation.number, conversation.remote) as locked:
        if entry := find_repeated_entry(locked, entry_id=note_id, member=member):
            return entry
        note = TeamNote.objects.create(
            id=note_id,
            conversation=conversation,
            body=body,
            mentioned_ids=sorted(locked.member_ids.intersection(mentioned_ids)),
        )
        entry = TimelineEntry(
            id=note.id,
            kind=TimelineEntry.Kind.NOTE,
            occurred_at=get_next_entry_time(locked),
            actor=member,
            note=note,
        )
        locked.save_entry(entry)
        recipient_ids = set(note.mentioned_ids) - {member.id}
        for recipient_id in recipient_ids:
            make_unread(locked, member_id=recipient_id)
        push_body = f"{member.display_name} mentioned you: {body}"
        send_conversation_push(locked, PushType.MENTIONED, body=push_body, member_ids=recipient_ids)
        return entry


def delete_note(*, conversation: Conversation, note_id: UUID, member: Member) -> None:
    with change_conversation(conversation.number, conversation.remote) as locked:
        entry = get_object_or_404(conversation.entries, note=note_id)
        if entry.actor_id != member.id and not member.is_owner:
            raise PermissionDenied("Only its author or the owner can delete a note.")
        locked.remove_entry(entry)

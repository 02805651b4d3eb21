"""Unread state, which is per member."""

from datetime import datetime
from uuid import UUID

from deskbell.businesses.models import Member
from deskbell.messaging.models import Conversation, UnreadState
from deskbell.messaging.transactions import LockedConversation, change_conversation


def count_inbound_item(locked: LockedConversation, *, occurred_at: datetime) -> None:
    """Make a new text or voicemail unread for everyone with access."""
    conversation = locked.conversation
    states = {state.member_id: state for state in conversation.unread_states.all()}
    for member_id in locked.member_ids - states.keys():
        states[member_id] = UnreadState(
            conversation=conversation, member_id=member_id, read_count=conversation.inbound_count
        )
    changed_states = [
        state
        for state in states.values()
        if state.first_unread_at is None or occurred_at < state.first_unread_at
    ]
    for state in changed_states:
        state.first_unread_at = occurred_at
    UnreadState.objects.bulk_create(
        changed_states,
        update_conflicts=True,
        unique_fields=["member", "conversation"],
        update_fields=["first_unread_at"],
    )
    conversation.inbound_count += 1


def mark_read(*, conversation: Conversation, member: Member, inbound_count: int) -> None:
    """Mark the first `inbound_count` items read. One that arrived since then stays unread."""
    with change_conversation(conversation.number, conversation.remote) as locked:
        state = conversation.unread_states.filter(member=member)
        if inbound_count >= locked.conversation.inbound_count:
            state.delete()
        else:
            state.filter(read_count__lt=inbound_count).update(read_count=inbound_count)


def mark_unread(*, conversation: Conversation, member: Member) -> None:
    with change_conversation(conversation.number, conversation.remote) as locked:
        make_unread(locked, member_id=member.id)


def make_unread(locked: LockedConversation, *, member_id: UUID) -> None:
    locked.conversation.unread_states.get_or_create(
        member_id=member_id, defaults={"read_count": locked.conversation.inbound_count - 1}
    )

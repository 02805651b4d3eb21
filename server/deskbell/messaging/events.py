"""Builds the socket events that report a change to a conversation."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from datetime import datetime
from uuid import UUID

from deskbell.core.serialization import serialize_instance
from deskbell.messaging.models import Conversation, TimelineEntry
from deskbell.messaging.serializers import (
    ConversationScheduleSerializer,
    ConversationSerializer,
    TimelineEntrySerializer,
)
from deskbell.realtime.publishing import SocketEvent, get_member_room


def build_entry_events(
    conversation: Conversation,
    *,
    changed_entries: Iterable[TimelineEntry],
    removed_ids: Iterable[UUID],
    member_ids: Iterable[UUID],
) -> Iterator[SocketEvent]:
    rooms = [get_member_room(member_id) for member_id in member_ids]
    for entry_id in removed_ids:
        removal = {"id": entry_id, "conversation_id": conversation.id}
        yield SocketEvent("timeline.removed", removal, rooms)
    for entry in changed_entries:
        payload = serialize_instance(TimelineEntrySerializer, entry)
        yield SocketEvent("timeline.updated", payload, rooms)


def build_inbox_events(
    conversation: Conversation, *, member_ids: Iterable[UUID]
) -> Iterator[SocketEvent]:
    """Yield the inbox row for each member, with their own unread state."""
    unread_states = {
        state.member_id: (state.read_count, state.first_unread_at)
        for state in conversation.unread_states.all()
    }
    rooms_by_state: dict[tuple[int | None, datetime | None], list[str]] = defaultdict(list)
    for member_id in member_ids:
        state = unread_states.get(member_id, (None, None))
        rooms_by_state[state].append(get_member_room(member_id))
    for (read_count, first_unread_at), rooms in rooms_by_state.items():
        conversation.read_count, conversation.first_unread_at = read_count, first_unread_at
        payload = serialize_instance(ConversationSerializer, conversation)
        yield SocketEvent("conversation.updated", payload, rooms)


def build_schedule_event(conversation: Conversation, *, member_ids: Iterable[UUID]) -> SocketEvent:
    payload = serialize_instance(ConversationScheduleSerializer, conversation)
    rooms = [get_member_room(member_id) for member_id in member_ids]
    return SocketEvent("scheduled-texts.updated", payload, rooms)

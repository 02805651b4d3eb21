from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from deskbell.core.serialization import serialize_instance
from deskbell.messaging.models import Conversation, TimelineEntry
from deskbell.messaging.serializers import (
    ConversationScheduleSerializer,
    ConversationSerializer,
    TimelineEntrySerializer,
)
from deskbell.realtime.publishing import get_member_room, publish_event


def publish_entries(
    conversation: Conversation,
    *,
    changed_entries: Iterable[TimelineEntry],
    removed_ids: Iterable[UUID],
    member_ids: Iterable[UUID],
) -> None:
    rooms = [get_member_room(member_id) for member_id in member_ids]
    for entry_id in removed_ids:
        payload = {"id": entry_id, "conversation_id": conversation.id}
        publish_event("timeline.removed", payload, rooms=rooms)
    for entry in changed_entries:
        publish_event(
            "timeline.updated", serialize_instance(TimelineEntrySerializer, entry), rooms=rooms
        )


def publish_conversation(conversation: Conversation, *, member_ids: Iterable[UUID]) -> None:
    """Send the inbox row to each member, with their own unread state."""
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
        publish_event(
            "conversation.updated",
            serialize_instance(ConversationSerializer, conversation),
            rooms=rooms,
        )


def publish_schedule(conversation: Conversation, *, member_ids: Iterable[UUID]) -> None:
    payload = serialize_instance(ConversationScheduleSerializer, conversation)
    publish_event("scheduled-texts.updated", payload, rooms=map(get_member_room, member_ids))

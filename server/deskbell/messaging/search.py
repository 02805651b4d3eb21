"""Finds conversations by their remote party, and texts by their words."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from deskbell.businesses.models import Member
from deskbell.core.pagination import Cursor
from deskbell.messaging.models import Conversation, Message

MAX_CONVERSATION_COUNT = 20
# A shorter query has no trigram, so no index could serve it.
MIN_TEXT_QUERY_LENGTH = 3


@dataclass(frozen=True)
class SearchPage:
    conversations: Sequence[Conversation]
    results: Sequence[Message]
    next_cursor: Cursor | None


def get_search_page(
    member: Member, *, query: str, number_id: UUID | None = None, cursor: Cursor | None = None
) -> SearchPage:
    return SearchPage([], [], None)

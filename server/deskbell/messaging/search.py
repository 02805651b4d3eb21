"""Finds conversations by their remote party, and texts by their words."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q

from deskbell.businesses.models import Member
from deskbell.contacts.models import prefetch_contacts
from deskbell.contacts.selectors import list_matching_remotes
from deskbell.core.pagination import Cursor, Page
from deskbell.core.search import TRIGRAM_LENGTH, extract_search_digits, normalize_search_text
from deskbell.messaging.message_search import get_match_page
from deskbell.messaging.models import IS_NOT_E164, Conversation, Message
from deskbell.messaging.selectors import annotate_unread_state
from deskbell.phone_numbers.selectors import list_accessible_numbers

MAX_CONVERSATION_COUNT = 20


@dataclass(frozen=True)
class SearchPage:
    conversations: Sequence[Conversation]
    results: Sequence[Message]
    next_cursor: Cursor | None


def get_search_page(
    member: Member, *, query: str, number_id: UUID | None = None, cursor: Cursor | None = None
) -> SearchPage:
    query = normalize_search_text(query)
    numbers = list_accessible_numbers(member)
    if number_id is not None:
        numbers = numbers.filter(pk=number_id)
    number_ids = list(numbers.values_list("id", flat=True))

    conversation_ids = []
    if query and cursor is None:
        conversation_ids = _find_conversation_ids(member.business_id, number_ids, query)
    page: Page[Message] = Page([], None)
    # A shorter query has no trigram, so no index could serve it.
    if len(query) >= TRIGRAM_LENGTH:
        page = get_match_page(number_ids=number_ids, query=query, cursor=cursor)

    conversations = _load_conversations(
        member, {*conversation_ids, *(message.conversation_id for message in page.results)}
    )
    for message in page.results:
        message.conversation = conversations[message.conversation_id]
    matches = [conversations[conversation_id] for conversation_id in conversation_ids]
    return SearchPage(matches, page.results, page.next_cursor)


def _find_conversation_ids(business_id: UUID, number_ids: list[UUID], query: str) -> list[UUID]:
    """Return the inbox's newest conversations whose contact or remote party matches `query`."""
    has_contact = Q(remote__in=list_matching_remotes(business_id, query))
    digits = extract_search_digits(query)
    has_remote = Q(remote__icontains=digits) if digits else IS_NOT_E164 & Q(remote__icontains=query)
    sort_keys = (
        Conversation.objects.filter(
            business_id=business_id, number_id__in=number_ids, last_activity_at__isnull=False
        )
        .order_by("-last_activity_at", "-id")
        .values_list("last_activity_at", "id")
    )
    # Separate queries let each use its own index, which an OR across tables would not.
    matches = {
        sort_key
        for condition in [has_contact, has_remote]
        for sort_key in sort_keys.filter(condition)[:MAX_CONVERSATION_COUNT]
    }
    newest_matches = sorted(matches, reverse=True)[:MAX_CONVERSATION_COUNT]
    return [conversation_id for _, conversation_id in newest_matches]


def _load_conversations(member: Member, conversation_ids: set[UUID]) -> dict[UUID, Conversation]:
    conversations = annotate_unread_state(Conversation.objects.all(), member).in_bulk(
        conversation_ids
    )
    prefetch_contacts(list(conversations.values()))
    return conversations

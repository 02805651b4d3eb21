"""Finds conversations by their remote party, and texts by their words."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet, Subquery

from deskbell.businesses.models import Member
from deskbell.contacts.models import Contact, prefetch_contacts
from deskbell.core.pagination import Cursor, Page, get_page
from deskbell.core.search import build_word_condition, extract_search_digits, normalize_search_text
from deskbell.messaging.models import IS_NOT_E164, Conversation, Message, TimelineEntry
from deskbell.messaging.selectors import list_conversations_with_unread_state, list_inbox
from deskbell.phone_numbers.selectors import list_accessible_numbers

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
    query = normalize_search_text(query)
    inbox = list_inbox(member)
    numbers = list_accessible_numbers(member)
    if number_id is not None:
        inbox, numbers = inbox.filter(number_id=number_id), numbers.filter(pk=number_id)

    conversations = _find_conversations(member, inbox, query) if query and cursor is None else []
    page: Page[Message] = Page([], None)
    if len(query) >= MIN_TEXT_QUERY_LENGTH:
        page = _find_messages(list(numbers.values_list("id", flat=True)), query, cursor)

    # A conversation whose only texts are automatic is not in `inbox`.
    message_conversations = list_conversations_with_unread_state(member).in_bulk(
        {message.conversation_id for message in page.results}
    )
    for message in page.results:
        message.conversation = message_conversations[message.conversation_id]
    prefetch_contacts([*conversations, *message_conversations.values()])
    return SearchPage(conversations, page.results, page.next_cursor)


def _find_conversations(
    member: Member, inbox: QuerySet[Conversation], query: str
) -> list[Conversation]:
    contacts = Contact.objects.filter(
        build_word_condition(query),
        business_id=member.business_id,
        phones__business_id=member.business_id,
    )
    digits = extract_search_digits(query)
    has_remote = Q(remote__icontains=digits) if digits else IS_NOT_E164 & Q(remote__icontains=query)
    newest_first = inbox.order_by("-last_activity_at", "-id")
    # Separate queries let each use its own index, which an OR across tables would not.
    matches = {
        conversation
        for conversations in [
            newest_first.filter(remote__in=contacts.values("phones__e164")),
            newest_first.filter(has_remote),
        ]
        for conversation in conversations[:MAX_CONVERSATION_COUNT]
    }
    ordered_matches = sorted(matches, key=lambda row: (row.last_activity_at, row.id), reverse=True)
    return ordered_matches[:MAX_CONVERSATION_COUNT]


def _find_messages(number_ids: list[UUID], query: str, cursor: Cursor | None) -> Page[Message]:
    # Unlike a join, a subquery runs after the sort, for one page of the matches only.
    actor_id = Subquery(TimelineEntry.objects.filter(pk=OuterRef("pk")).values("actor_id"))
    messages = (
        Message.objects.filter(build_word_condition(query), number_id__in=number_ids)
        .only("conversation_id", "created_at", "body")
        .annotate(actor_id=actor_id)
    )
    return get_page(messages, key_field="created_at", cursor=cursor)

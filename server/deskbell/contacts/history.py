from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from deskbell.businesses.models import Member
from deskbell.calls.models import Call
from deskbell.calls.selectors import list_visible_calls, prefetch_names
from deskbell.contacts.models import Contact
from deskbell.core.pagination import PAGE_SIZE, Cursor, get_page
from deskbell.messaging.models import TimelineEntry
from deskbell.messaging.selectors import list_visible_conversations


@dataclass(frozen=True)
class HistoryItem:
    id: UUID
    occurred_at: datetime
    call: Call | None = None
    text: TimelineEntry | None = None


@dataclass(frozen=True)
class HistoryPage:
    results: list[HistoryItem]
    next_cursor: Cursor | None


def get_history_page(member: Member, contact: Contact, cursor: Cursor | None) -> HistoryPage:
    """Return the calls and texts with `contact` that `member` may see, newest first."""
    phones = list(contact.phones.values_list("e164", flat=True))
    # Timelines hold calls too, but an employee may see a call without seeing its conversation.
    calls = list_visible_calls(member).filter(remote__in=phones)
    call_page = get_page(calls, key_field="created_at", cursor=cursor)
    prefetch_names(call_page.results)

    conversations = list_visible_conversations(member).filter(remote__in=phones)
    texts = TimelineEntry.objects.filter(kind=TimelineEntry.Kind.MESSAGE).select_related(
        "actor", "message__number"
    )
    # One query per conversation reads its index in order. One for all would sort every text.
    text_pages = [
        get_page(texts.filter(conversation=conversation_id), key_field="occurred_at", cursor=cursor)
        for conversation_id in conversations.values_list("id", flat=True)
    ]

    items = [HistoryItem(call.id, call.created_at, call=call) for call in call_page.results]
    for page in text_pages:
        items += [HistoryItem(text.id, text.occurred_at, text=text) for text in page.results]
    items.sort(key=lambda item: (item.occurred_at, item.id), reverse=True)
    has_more = call_page.next_cursor or any(page.next_cursor for page in text_pages)
    if len(items) <= PAGE_SIZE and not has_more:
        return HistoryPage(items, None)
    last_item = items[PAGE_SIZE - 1]
    return HistoryPage(items[:PAGE_SIZE], Cursor(last_item.occurred_at, last_item.id))

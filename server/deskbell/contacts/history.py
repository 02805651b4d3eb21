from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import F, Value

from deskbell.businesses.models import Member
from deskbell.calls.models import Call
from deskbell.calls.selectors import get_call_page, list_visible_calls
from deskbell.contacts.models import Contact
from deskbell.core.pagination import PAGE_SIZE, Cursor, Page, get_page
from deskbell.messaging.models import TimelineEntry
from deskbell.messaging.selectors import list_visible_conversations

MESSAGE_FIELDS = ["message__origin", "message__state", "message__body", "message__attachment_count"]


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
    """Return the calls and texts with `contact` that `member` may see, newest first.

    `contact` is a row of `list_contacts`.
    """
    conversations = list_visible_conversations(member).filter(remote__in=contact.e164_numbers)
    # One query per conversation reads its index in order. One for all would sort every text.
    text_pages = [
        _get_text_page(conversation_id, number_label, cursor)
        for conversation_id, number_label in conversations.values_list("id", "number__label")
    ]

    # Timelines hold calls too, but an employee may see a call without seeing its conversation.
    calls = list_visible_calls(member).filter(remote__in=contact.e164_numbers)
    # A call that is older than a full page of texts belongs to a later page.
    if end_times := [page.results[-1].occurred_at for page in text_pages if page.next_cursor]:
        calls = calls.filter(created_at__gte=max(end_times))
    call_page = get_call_page(calls, cursor=cursor)
    for call in call_page.results:
        call.contact = {"id": contact.id, "name": contact.name, "company": contact.company}

    items = [HistoryItem(call.id, call.created_at, call=call) for call in call_page.results]
    for page in text_pages:
        items += [HistoryItem(text.id, text.occurred_at, text=text) for text in page.results]
    items.sort(key=lambda item: (item.occurred_at, item.id), reverse=True)
    has_more = call_page.next_cursor or any(page.next_cursor for page in text_pages)
    if len(items) <= PAGE_SIZE and not has_more:
        return HistoryPage(items, None)
    last_item = items[PAGE_SIZE - 1]
    return HistoryPage(items[:PAGE_SIZE], Cursor(last_item.occurred_at, last_item.id))


def _get_text_page(
    conversation_id: UUID, number_label: str, cursor: Cursor | None
) -> Page[TimelineEntry]:
    """Return entries with the annotations that HistoryTextSerializer reads."""
    texts = (
        TimelineEntry.objects.filter(conversation=conversation_id, message__isnull=False)
        .select_related("message")
        .only("conversation_id", "occurred_at", *MESSAGE_FIELDS)
        .annotate(number_label=Value(number_label), member_name=F("actor__display_name"))
    )
    return get_page(texts, key_field="occurred_at", cursor=cursor)

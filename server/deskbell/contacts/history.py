from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from deskbell.businesses.models import Member
from deskbell.calls.models import Call
from deskbell.calls.selectors import get_call_page, list_visible_calls
from deskbell.contacts.models import Contact
from deskbell.core.pagination import PAGE_SIZE, Cursor
from deskbell.messaging.models import Message
from deskbell.messaging.selectors import list_visible_conversations

# Through the ORM, these joins take longer to compile and to instantiate than to run.
TEXTS_SQL = """
    SELECT message.id, message.conversation_id, message.origin, message.state, message.body,
        message.attachment_count, entry.occurred_at,
        (SELECT label FROM phone_numbers_phonenumber WHERE id = message.number_id) AS number_label,
        (SELECT display_name FROM businesses_member WHERE id = entry.actor_id) AS member_name
    FROM messaging_timelineentry AS entry
    JOIN messaging_message AS message ON message.id = entry.message_id
    WHERE entry.conversation_id = %(conversation_id)s
        AND (%(id)s::uuid IS NULL OR (entry.occurred_at, entry.id) < (%(occurred_at)s, %(id)s))
    ORDER BY entry.occurred_at DESC, entry.id DESC
    LIMIT %(limit)s
"""


@dataclass(frozen=True)
class HistoryItem:
    id: UUID
    occurred_at: datetime
    call: Call | None = None
    text: Message | None = None


@dataclass(frozen=True)
class HistoryPage:
    results: list[HistoryItem]
    next_cursor: Cursor | None


def get_history_page(member: Member, contact: Contact, cursor: Cursor | None) -> HistoryPage:
    """Return the calls and texts with `contact` that `member` may see, newest first.

    `contact` is a row of `list_contacts`.
    """
    # Timelines hold calls too, but an employee may see a call without seeing its conversation.
    calls = list_visible_calls(member).filter(remote__in=contact.e164_numbers)
    call_page = get_call_page(calls, cursor=cursor)
    for call in call_page.results:
        call.contact = {"id": contact.id, "name": contact.name, "company": contact.company}

    items = [HistoryItem(call.id, call.created_at, call=call) for call in call_page.results]
    conversations = list_visible_conversations(member).filter(remote__in=contact.e164_numbers)
    # One query per conversation reads its index in order. One for all would sort every text.
    for conversation_id in conversations.values_list("id", flat=True):
        items += _list_text_items(conversation_id, cursor)
    items.sort(key=lambda item: (item.occurred_at, item.id), reverse=True)
    if len(items) <= PAGE_SIZE and call_page.next_cursor is None:
        return HistoryPage(items, None)
    last_item = items[PAGE_SIZE - 1]
    return HistoryPage(items[:PAGE_SIZE], Cursor(last_item.occurred_at, last_item.id))


def _list_text_items(conversation_id: UUID, cursor: Cursor | None) -> list[HistoryItem]:
    """Return the texts after `cursor`: a page of them, and one more if there is a next page."""
    parameters = {
        "conversation_id": conversation_id,
        "occurred_at": cursor and cursor.key,
        "id": cursor and cursor.id,
        "limit": PAGE_SIZE + 1,
    }
    texts = Message.objects.raw(TEXTS_SQL, parameters)
    return [HistoryItem(text.id, text.occurred_at, text=text) for text in texts]  # type: ignore[attr-defined]

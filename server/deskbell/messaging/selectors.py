from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import F, FilteredRelation, Prefetch, Q, QuerySet, prefetch_related_objects
from django.shortcuts import get_object_or_404

from deskbell.businesses.models import Member
from deskbell.calls.models import Call
from deskbell.contacts.models import prefetch_contacts
from deskbell.core.pagination import PAGE_SIZE, Cursor, Page, get_page
from deskbell.messaging.models import IS_OPEN, NEEDS_REPLY, Conversation, TimelineEntry
from deskbell.phone_numbers.selectors import list_assigned_number_ids

MAX_BADGE_COUNT = 100
# The columns that TimelineEntrySerializer reads.
ENTRY_FIELDS = [
    *("conversation", "version", "kind", "occurred_at", "call", "note", "assignee"),
    *("message__origin", "message__body", "message__attachment_count", "message__state"),
    *("message__failure_reason", "message__is_possible_opt_out", "actor__display_name"),
]
ENTRY_CALL_FIELDS = [
    *("direction", "state", "answered_at", "ended_at"),
    *("voicemail__audio", "voicemail__duration_sec", "voicemail__heard_at"),
]
# Most entries have none of these. Joining them all takes PostgreSQL longer to plan than to run.
PREFETCH_LOOKUPS: dict[str, Any] = {
    "assignee": "assignee",
    "note": "note",
    "call": Prefetch("call", Call.objects.select_related("voicemail").only(*ENTRY_CALL_FIELDS)),
}


class InboxFilter(models.TextChoices):
    OPEN = "open"
    UNREAD = "unread"
    NEEDS_REPLY = "needs_reply"
    MINE = "mine"
    DONE = "done"
    SPAM = "spam"


def list_visible_conversations(member: Member) -> QuerySet[Conversation]:
    conversations = Conversation.objects.filter(business_id=member.business_id)
    if member.is_owner:
        return conversations
    return conversations.filter(number_id__in=list_assigned_number_ids(member))


def annotate_unread_state(
    conversations: QuerySet[Conversation], member: Member
) -> QuerySet[Conversation]:
    """Add the unread state of `member`, which ConversationSerializer reads."""
    own_state = FilteredRelation("unread_states", condition=Q(unread_states__member=member))
    return conversations.alias(unread_state=own_state).annotate(  # type: ignore[no-redef]
        read_count=F("unread_state__read_count"), first_unread_at=F("unread_state__first_unread_at")
    )


def list_conversations_with_unread_state(member: Member) -> QuerySet[Conversation]:
    return annotate_unread_state(list_visible_conversations(member), member)


def list_inbox(member: Member) -> QuerySet[Conversation]:
    return list_conversations_with_unread_state(member).filter(last_activity_at__isnull=False)


def get_filter_condition(member: Member, inbox_filter: InboxFilter) -> Q:
    return {
        InboxFilter.OPEN: IS_OPEN,
        InboxFilter.UNREAD: Q(unread_state__isnull=False, is_spam=False),
        InboxFilter.NEEDS_REPLY: NEEDS_REPLY,
        InboxFilter.MINE: IS_OPEN & Q(assignee=member),
        InboxFilter.DONE: Q(is_done=True, is_spam=False),
        InboxFilter.SPAM: Q(is_spam=True),
    }[inbox_filter]


def get_inbox_page(
    member: Member, *, inbox_filter: InboxFilter, number_id: UUID | None, cursor: Cursor | None
) -> Page[Conversation]:
    """Return the longest wait first for NEEDS_REPLY, and otherwise the newest activity first."""
    conversations = list_inbox(member).filter(get_filter_condition(member, inbox_filter))
    if number_id is not None:
        conversations = conversations.filter(number_id=number_id)
    if inbox_filter == InboxFilter.NEEDS_REPLY:
        page = get_page(conversations, key_field="waiting_since", cursor=cursor, is_ascending=True)
    else:
        page = get_page(conversations, key_field="last_activity_at", cursor=cursor)
    prefetch_contacts(page.results)
    return page


def count_unread_conversations(member: Member) -> int:
    conversations = list_inbox(member).filter(get_filter_condition(member, InboxFilter.UNREAD))
    return conversations.values("id")[:MAX_BADGE_COUNT].count()


@dataclass(frozen=True)
class TimelinePage:
    results: list[TimelineEntry]
    next_cursor: Cursor | None
    previous_cursor: Cursor | None


def get_timeline_page(
    conversation_id: UUID,
    *,
    cursor: Cursor | None = None,
    after: Cursor | None = None,
    around: UUID | None = None,
) -> TimelinePage:
    """Return entries newest first: those before `cursor`, after `after`, or `around` one entry."""
    all_entries = TimelineEntry.objects.filter(conversation=conversation_id)
    entries = all_entries.select_related("actor", "message").only(*ENTRY_FIELDS)
    results: list[TimelineEntry] = []
    next_cursor = previous_cursor = None
    page_size = PAGE_SIZE
    if around is not None:
        anchor = get_object_or_404(all_entries.only("occurred_at"), pk=around)
        cursor = after = Cursor(anchor.occurred_at, around)
        page_size //= 2

    if after is not None:
        newer_page = get_page(
            entries, key_field="occurred_at", cursor=after, size=page_size, is_ascending=True
        )
        results = [*reversed(newer_page.results)]
        previous_cursor = newer_page.next_cursor
        # A client refetches from its newest page backwards, so this page links to older ones too.
        next_cursor = Cursor(results[-1].occurred_at, results[-1].id) if results else after
    if after is None or around is not None:
        has_anchor = around is not None
        older_page = get_page(
            entries,
            key_field="occurred_at",
            cursor=cursor,
            size=page_size + has_anchor,
            includes_cursor=has_anchor,
        )
        results += older_page.results
        next_cursor = older_page.next_cursor

    messages = [entry.message for entry in results if entry.message]
    prefetch_related_objects([m for m in messages if m.attachment_count], "attachments")
    for relation, lookup in PREFETCH_LOOKUPS.items():
        prefetch_related_objects([e for e in results if getattr(e, f"{relation}_id")], lookup)
    return TimelinePage(results, next_cursor, previous_cursor)

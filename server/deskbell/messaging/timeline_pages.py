"""Pages through a conversation's timeline in both directions."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Prefetch, prefetch_related_objects
from django.shortcuts import get_object_or_404

from deskbell.calls.models import Call
from deskbell.core.pagination import PAGE_SIZE, Cursor, get_page
from deskbell.messaging.models import TimelineEntry

MAX_ID = UUID(int=2**128 - 1)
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
        if results:
            next_cursor = Cursor(results[-1].occurred_at, results[-1].id)
        else:
            # A cursor excludes its own entry, so `after` itself would skip one.
            next_cursor = Cursor(after.key, MAX_ID)
    if after is None or around is not None:
        has_anchor = around is not None
        older_page = get_page(
            entries,
            key_field="occurred_at",
            cursor=cursor,
            size=page_size + 1 if has_anchor else page_size,
            includes_cursor=has_anchor,
        )
        results += older_page.results
        next_cursor = older_page.next_cursor

    _prefetch_relations(results)
    return TimelinePage(results, next_cursor, previous_cursor)


def _prefetch_relations(entries: list[TimelineEntry]) -> None:
    messages = [entry.message for entry in entries if entry.message]
    prefetch_related_objects(
        [message for message in messages if message.attachment_count], "attachments"
    )
    for relation, lookup in PREFETCH_LOOKUPS.items():
        related_entries = [entry for entry in entries if getattr(entry, f"{relation}_id")]
        prefetch_related_objects(related_entries, lookup)

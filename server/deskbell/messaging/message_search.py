"""Finds texts by their words.

PostgreSQL cannot estimate how many texts contain a word, and a trigram index returns its matches
in no order. One scan over all texts would therefore read every match of a common word. So recent
months are searched first. A query that fills no page there has few matches in all.
"""

from datetime import datetime, timedelta
from typing import cast
from uuid import UUID

from django.db.models import F, Max, OuterRef, QuerySet, Subquery, Value
from django.db.models.functions import TruncMonth
from django.utils import timezone

from deskbell.core.pagination import Cursor, Page, get_page
from deskbell.core.search import build_word_condition, is_indexable
from deskbell.messaging.models import Message, TimelineEntry

# No longer than a month, so the span touches at most two months.
RECENT_SPAN = timedelta(days=28)


def get_match_page(*, number_ids: list[UUID], query: str, cursor: Cursor | None) -> Page[Message]:
    """Return the texts that contain every word of `query`, newest first, with an `actor_id`."""
    # Unlike a join, a subquery runs after the sort, for one page of the matches only.
    actor_id = Subquery(TimelineEntry.objects.filter(pk=OuterRef("pk")).values("actor_id"))
    matches = (
        Message.objects.filter(build_word_condition(query), number_id__in=number_ids)
        .only("conversation_id", "created_at", "body")
        .annotate(actor_id=actor_id)
    )
    end = cast(datetime, cursor.key) if cursor else _get_newest_time()
    if is_indexable(query):
        recent_matches = _filter_recent_months(matches, end)
    else:
        recent_matches = matches.filter(created_at__gte=end - RECENT_SPAN)
    page = get_page(recent_matches, key_field="created_at", cursor=cursor)
    if page.next_cursor:
        return page
    # No index has this key, which rules out a long scan in time order for few matches.
    sortable_matches = matches.annotate(sort_key=F("created_at") + timedelta(0))
    return get_page(sortable_matches, key_field="sort_key", cursor=cursor)


def _get_newest_time() -> datetime:
    """A provider whose clock is ahead can date a text in the future."""
    return Message.objects.aggregate(newest=Max("created_at"))["newest"] or timezone.now()


def _filter_recent_months(messages: QuerySet[Message], end: datetime) -> QuerySet[Message]:
    """Return the `messages` of the months that the RECENT_SPAN before `end` touches."""
    months = [TruncMonth(Value(instant)) for instant in [end - RECENT_SPAN, end]]
    return messages.alias(month=TruncMonth("created_at")).filter(month__in=months)

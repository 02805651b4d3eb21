"""Finds texts by their words, one month at a time.

PostgreSQL cannot estimate how many texts contain a word, and a trigram index returns its matches
in no order. One scan over all texts would therefore read every match of a common word. A scan per
month, newest first, stops at the month that fills the page.
"""

import re
from uuid import UUID

from deskbell.core.pagination import PAGE_SIZE, Cursor, Page, build_page
from deskbell.core.search import NonAsciiCharacters, list_non_ascii_characters
from deskbell.messaging.models import Message

TRIGRAM_LENGTH = 3

# LATERAL runs its subquery for the months in order. The month is given twice: as a key of the index
# `message_search_by_month`, and as a range for a scan in time order. The range compares rows, since
# the planner takes a range of plain values to be so narrow that it would always choose that scan.
MATCHES_SQL = """
    SELECT message.*,
        (SELECT actor_id FROM messaging_timelineentry WHERE id = message.id) AS actor_id
    FROM (SELECT min(created_at), max(created_at) FROM messaging_message) AS span (oldest, newest)
    CROSS JOIN generate_series(
        date_trunc('month', least(span.newest, %(created_at)s) AT TIME ZONE 'UTC'),
        date_trunc('month', span.oldest AT TIME ZONE 'UTC'),
        interval '-1 month'
    ) AS month
    CROSS JOIN LATERAL (
        SELECT id, conversation_id, created_at, body
        FROM messaging_message
        WHERE date_trunc('month', created_at AT TIME ZONE 'UTC') = month
            AND (created_at, id) >= (month AT TIME ZONE 'UTC', %(min_id)s)
            AND (created_at, id) < ((month + interval '1 month') AT TIME ZONE 'UTC', %(min_id)s)
            AND (%(id)s::uuid IS NULL OR (created_at, id) < (%(created_at)s, %(id)s))
            AND number_id = ANY(%(number_ids)s::uuid[])
            AND {word_conditions}
        ORDER BY created_at DESC, id DESC
        LIMIT %(limit)s
    ) AS message
    LIMIT %(limit)s
"""
CHARACTERS_SQL = NonAsciiCharacters.template % {"expressions": "search_text"}


def get_match_page(*, number_ids: list[UUID], query: str, cursor: Cursor | None) -> Page[Message]:
    """Return the texts that contain every word of the normalized `query`, with an `actor_id`."""
    word_conditions, word_parameters = _build_word_conditions(query)
    parameters = {
        **word_parameters,
        "number_ids": number_ids,
        "created_at": cursor and cursor.key,
        "id": cursor and cursor.id,
        "min_id": UUID(int=0),
        "limit": PAGE_SIZE + 1,
    }
    messages = Message.objects.raw(MATCHES_SQL.format(word_conditions=word_conditions), parameters)
    return build_page(list(messages), key_field="created_at")


def _build_word_conditions(query: str) -> tuple[str, dict[str, object]]:
    """Return the SQL that matches every word of `query`, and its parameters."""
    conditions = []
    parameters: dict[str, object] = {}
    characters: list[str] = []
    for index, word in enumerate(query.split()):
        name = f"word_{index}"
        if len(word) >= TRIGRAM_LENGTH and any(character.isalnum() for character in word):
            conditions.append(f"search_text LIKE %({name})s")
            parameters[name] = f"%{_escape_pattern(word)}%"
        else:
            # A LIKE pattern without a trigram would make the planner avoid the index.
            conditions.append(f"strpos(search_text, %({name})s) > 0")
            parameters[name] = word
            characters += list_non_ascii_characters(word)
    if characters:
        conditions.append(f"{CHARACTERS_SQL} @> %(characters)s::text[]")
        parameters["characters"] = characters
    return " AND ".join(conditions), parameters


def _escape_pattern(word: str) -> str:
    return re.sub(r"[\\%_]", r"\\\g<0>", word)

"""Finds texts by their words.

PostgreSQL cannot estimate how many texts contain a word, and a trigram index returns its matches
in no order. One scan over all texts would therefore read every match of a common word. So recent
months are searched first, one at a time. A query that fills no page there has few matches in all.
"""

import re
from typing import Any
from uuid import UUID

from deskbell.core.pagination import PAGE_SIZE, Cursor, Page, build_page
from deskbell.core.search import NonAsciiCharacters, list_non_ascii_characters
from deskbell.messaging.models import Message

TRIGRAM_LENGTH = 3

MATCHES_SQL = """
    SELECT id, conversation_id, created_at, body
    FROM messaging_message
    WHERE number_id = ANY(%(number_ids)s::uuid[])
        AND (%(id)s::uuid IS NULL OR (created_at, id) < (%(created_at)s, %(id)s))
        AND {conditions}
"""
# The month is given twice: as a key of the index `message_search_by_month`, and as a range for a
# scan in time order. The range compares rows, since the planner takes a range of plain values to be
# so narrow that it would always choose that scan.
IS_IN_MONTH_SQL = """
    date_trunc('month', created_at AT TIME ZONE 'UTC') = month
    AND (created_at, id) >= (month AT TIME ZONE 'UTC', %(min_id)s)
    AND (created_at, id) < ((month + interval '1 month') AT TIME ZONE 'UTC', %(min_id)s)
"""
# LATERAL runs `matches` for three months, newest first, and stops at the one that fills the page.
RECENT_MATCHES_SQL = """
    SELECT match.*
    FROM date_trunc(
        'month',
        least((SELECT max(created_at) FROM messaging_message), %(created_at)s) AT TIME ZONE 'UTC'
    ) AS newest
    CROSS JOIN generate_series(newest, newest - interval '2 months', '-1 month') AS month
    CROSS JOIN LATERAL ({matches} ORDER BY created_at DESC, id DESC LIMIT %(limit)s) AS match
    LIMIT %(limit)s
"""
# OFFSET 0 rules out a scan in time order, which would read far to fill a page with few matches.
ALL_MATCHES_SQL = """
    SELECT * FROM ({matches} OFFSET 0) AS match ORDER BY created_at DESC, id DESC LIMIT %(limit)s
"""
WITH_ACTOR_SQL = """
    SELECT *, (SELECT actor_id FROM messaging_timelineentry WHERE id = message.id) AS actor_id
    FROM ({matches}) AS message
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
    month_matches = MATCHES_SQL.format(conditions=f"{IS_IN_MONTH_SQL} AND {word_conditions}")
    page = _fetch_page(RECENT_MATCHES_SQL.format(matches=month_matches), parameters)
    if page.next_cursor is None:
        all_matches = MATCHES_SQL.format(conditions=word_conditions)
        page = _fetch_page(ALL_MATCHES_SQL.format(matches=all_matches), parameters)
    return page


def _fetch_page(matches_sql: str, parameters: dict[str, Any]) -> Page[Message]:
    messages = Message.objects.raw(WITH_ACTOR_SQL.format(matches=matches_sql), parameters)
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

"""The search of texts tries recent months first. These tests cross the months' boundaries."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from hypothesis import given
from hypothesis import strategies as st

from deskbell.core.pagination import Cursor
from deskbell.core.search import normalize_search_text
from deskbell.messaging.message_search import get_match_page
from deskbell.messaging.models import Conversation, Message
from tests.support.properties import roll_back_example

MONTH_STARTS = [datetime(2025, month, 1, tzinfo=UTC) for month in [1, 2, 3, 7]]
OFFSETS = [timedelta(microseconds=-1), timedelta(0), timedelta(days=9)]
TIMES = [start + offset for start in MONTH_STARTS for offset in OFFSETS]
WORDS = ["cake", "cakes", "ok", "🎂", "🎂🎂🎂", "你好", "привет", "5%", "a_b", "a\\b", "???"]


@pytest.fixture
def conversation(number):
    return Conversation.objects.create(
        business=number.business, number=number, remote="+13125550147", can_reply=True
    )


def create_messages(conversation, texts):
    return Message.objects.bulk_create(
        Message(
            id=UUID(int=index),
            conversation=conversation,
            number=conversation.number,
            body=body,
            search_text=normalize_search_text(body),
            created_at=created_at,
        )
        for index, (body, created_at) in enumerate(texts)
    )


def list_matches(conversation, query):
    matches, cursor = [], None
    while True:
        page = get_match_page(number_ids=[conversation.number_id], query=query, cursor=cursor)
        matches += page.results
        if (cursor := page.next_cursor) is None:
            return matches


def create_phrases(max_word_count):
    return st.lists(st.sampled_from(WORDS), min_size=1, max_size=max_word_count).map(" ".join)


@given(
    texts=st.lists(st.tuples(create_phrases(6), st.sampled_from(TIMES)), max_size=40),
    query=create_phrases(2),
)
def test_search_equals_a_scan_of_every_text(worker, conversation, texts, query):
    with roll_back_example(worker):
        messages = create_messages(conversation, texts * 3)

        matches = list_matches(conversation, query)

    expected_matches = [
        message for message in messages if all(word in message.body for word in query.split())
    ]
    assert matches == sorted(
        expected_matches, key=lambda message: (message.created_at, message.id), reverse=True
    )


def test_pages_cross_months_newest_first(conversation):
    messages = create_messages(conversation, [("cake", time) for time in sorted(TIMES * 9)])

    assert list_matches(conversation, "cake") == messages[::-1]


@pytest.mark.parametrize(("query", "key"), [("cake", "~~"), ("🎂🎂🎂", "@>")])
def test_recent_search_can_use_the_index_by_month(conversation, query, key):
    # The planner uses the month only when it excludes many matches.
    create_messages(conversation, [(query, TIMES[0])] * 2_000)
    cursor = Cursor(TIMES[-1], UUID(int=0))
    with CaptureQueriesContext(connection) as queries:
        get_match_page(number_ids=[conversation.number_id], query=query, cursor=cursor)

    with connection.cursor() as database_cursor:
        # The test's transaction restores these.
        database_cursor.execute("ANALYZE messaging_message")
        database_cursor.execute("DROP INDEX message_by_time, message_by_number")
        database_cursor.execute("SET LOCAL enable_seqscan = off")
        database_cursor.execute(f"EXPLAIN {queries[0]['sql']}")
        lines = [line for (line,) in database_cursor.fetchall()]
    assert any("Index Cond" in line and "date_trunc" in line and key in line for line in lines)

from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.calls.phones import CUSTOMER, Caller, MemberPhone
from tests.factories import PhoneNumberFactory
from tests.messaging.phones import Customer

CONVERSATION_REQUESTS = [
    ("get", ""),
    ("get", "/timeline"),
    ("post", "/read"),
    ("post", "/unread"),
    ("post", "/opt-out"),
    ("post", "/messages"),
    ("post", f"/messages/{uuid4()}/retry"),
    ("post", "/done"),
    ("post", "/reopen"),
    ("put", "/assignee"),
    ("post", "/typing"),
    ("post", "/notes"),
    ("delete", f"/notes/{uuid4()}"),
    ("get", "/scheduled-texts"),
    ("post", "/scheduled-texts"),
    ("put", f"/scheduled-texts/{uuid4()}"),
    ("delete", f"/scheduled-texts/{uuid4()}"),
    ("post", f"/scheduled-texts/{uuid4()}/send"),
    ("delete", f"/messages/{uuid4()}"),
]


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        client.get(path)
    return len(queries)


def test_opened_conversation_is_not_listed_before_its_first_text(owner_messenger):
    assert owner_messenger.list_inbox() == []


def test_newest_activity_is_first(worker, number, customer, owner_messenger):
    customer.send_text("Older")
    Customer(worker, number, "+12025550199").send_text("Newer")

    assert [row["preview"]["text"] for row in owner_messenger.list_inbox()] == ["Newer", "Older"]


def test_number_filter_selects_one_line(worker, number, customer, owner_messenger):
    customer.send_text("Main")
    Customer(worker, PhoneNumberFactory(business=number.business)).send_text("Other")

    inbox = owner_messenger.list_inbox(numberId=number.id)

    assert [row["preview"]["text"] for row in inbox] == ["Main"]


def test_unread_is_per_member(customer, owner_messenger, employee_messenger):
    customer.send_text("Hello")

    owner_messenger.post_request("/read", {"inboundCount": 1})

    assert owner_messenger.list_inbox(filter="unread") == []
    assert employee_messenger.list_inbox(filter="unread")[0]["unreadCount"] == 1


def test_text_that_arrives_while_reading_stays_unread(customer, owner_messenger):
    customer.send_text("Seen")
    customer.send_text("Not seen yet")

    conversation = owner_messenger.post_request("/read", {"inboundCount": 1}).json()

    assert conversation["unreadCount"] == 1


def test_reading_reaches_the_members_other_devices(
    customer, owner, owner_messenger, get_socket_payloads
):
    customer.send_text("Hello")

    owner_messenger.post_request("/read", {"inboundCount": 1})

    assert get_socket_payloads(owner, "conversation.updated")[-1]["unreadCount"] == 0


def test_mark_unread_raises_the_badge(owner_messenger):
    owner_messenger.send_text("Hello")

    owner_messenger.post_request("/unread")

    assert owner_messenger.client.get("/conversations/summary").json() == {"unreadCount": 1}


def test_missed_call_is_listed(worker, number, owner_messenger):
    Caller(worker, number).hang_up()

    assert owner_messenger.list_inbox()[0]["preview"]["kind"] == "missed_call"


def test_answered_call_is_in_the_timeline_only(worker, number, owner, owner_messenger):
    caller = Caller(worker, number)
    MemberPhone(worker, owner).answer_call(caller.get_call())

    caller.hang_up()

    assert owner_messenger.list_entries()[0]["call"]["isAnswered"] is True
    assert owner_messenger.list_inbox() == []


def test_voicemail_counts_as_unread_once(worker, number, owner_messenger):
    caller = Caller(worker, number)
    caller.wait_for_beep()
    worker.advance_clock(5)
    caller.hang_up()

    owner_messenger.client.post(f"/calls/{caller.get_call().id}/voicemail/heard")

    (row,) = owner_messenger.list_inbox()
    assert (row["preview"]["kind"], row["unreadCount"]) == ("voicemail", 1)


def test_private_caller_has_no_conversation(worker, number, owner_messenger):
    Caller(worker, number, caller_id="Anonymous").hang_up()

    assert owner_messenger.list_inbox() == []


def test_inbox_query_count_does_not_depend_on_the_rows(worker, number, customer, owner_client):
    customer.send_text("Hello")
    expected_count = count_queries(owner_client, "/conversations")

    for index in range(5):
        Customer(worker, number, f"+1202555010{index}").send_text("Hello")

    assert count_queries(owner_client, "/conversations") == expected_count


def test_timeline_query_count_does_not_depend_on_the_rows(
    worker, number, customer, owner_messenger
):
    def add_entries():
        customer.send_text("Hello")
        owner_messenger.send_text("Hi")
        Caller(worker, number).hang_up()

    path = f"{owner_messenger.path}/timeline"
    add_entries()
    expected_count = count_queries(owner_messenger.client, path)

    add_entries()

    assert count_queries(owner_messenger.client, path) == expected_count


@pytest.fixture(params=["employee", "other_business_owner"])
def outsider(request):
    """Someone with no access to the main line."""
    return request.getfixturevalue(request.param)


@pytest.fixture
def outsider_client(worker, outsider):
    return MemberPhone(worker, outsider).client


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/conversations", {"results": [], "nextCursor": None}),
        ("/conversations/summary", {"unreadCount": 0}),
    ],
)
def test_outsider_inbox_is_empty(outsider_client, customer, path, expected):
    customer.send_text("Hello")

    assert outsider_client.get(path).json() == expected


@pytest.mark.parametrize(("method", "path"), CONVERSATION_REQUESTS)
def test_outsider_cannot_reach_a_conversation(outsider_client, owner_messenger, method, path):
    assert getattr(outsider_client, method)(owner_messenger.path + path).status_code == 404


def test_outsider_cannot_text_from_the_number(outsider_client, number):
    response = outsider_client.post("/conversations", {"numberId": number.id, "to": CUSTOMER})

    assert response.status_code == 404


@pytest.mark.parametrize("event_name", ["conversation.updated", "timeline.updated"])
def test_outsider_gets_no_socket_event(outsider, customer, get_socket_payloads, event_name):
    customer.send_text("Hello")

    assert get_socket_payloads(outsider, event_name) == []

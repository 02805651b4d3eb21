from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.calls.phones import Caller, MemberPhone
from tests.factories import PhoneNumberFactory
from tests.messaging.phones import Customer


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
    caller.leave_voicemail()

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

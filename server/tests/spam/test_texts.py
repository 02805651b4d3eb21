import pytest

from deskbell.businesses.models import Member
from deskbell.messaging.models import AutoReply
from deskbell.messaging.selectors import InboxFilter
from tests.calls.phones import CUSTOMER
from tests.messaging.phones import Customer


def list_matching_filters(messenger):
    return {name for name in InboxFilter.values if messenger.list_inbox(filter=name)}


def test_text_from_a_blocked_number_is_only_under_spam(mark_spam, customer, owner_messenger, owner):
    owner_messenger.client.put(f"{owner_messenger.path}/assignee", {"assigneeId": owner.id})
    mark_spam(CUSTOMER)

    customer.send_text("You won")

    assert list_matching_filters(owner_messenger) == {"spam"}
    assert owner_messenger.client.get("/conversations/summary").json()["unreadCount"] == 0


def test_text_from_a_blocked_number_causes_no_push_or_auto_reply(
    report_number, customer, owner_messenger, number
):
    Member.objects.update(status=Member.Status.OFFLINE)
    number.auto_replies.create(kind=AutoReply.Kind.AWAY, is_enabled=True, body="We are closed")
    report_number(5)

    customer.send_text("You won")

    assert customer.list_received_bodies() == []
    assert owner_messenger.list_pushes("message.received") == []


def test_blocked_number_can_opt_out(mark_spam, customer, owner_messenger):
    mark_spam(CUSTOMER)

    customer.send_text("STOP")

    assert owner_messenger.get_conversation()["isOptedOut"]


def test_mark_moves_a_done_conversation_to_spam(mark_spam, customer, owner_messenger):
    customer.send_text("You won")
    owner_messenger.post_request("/done", {"activityCount": 1})

    mark_spam(CUSTOMER)

    assert list_matching_filters(owner_messenger) == {"spam"}


def test_mark_is_published(mark_spam, customer, owner, get_socket_payloads):
    customer.send_text("You won")

    mark_spam(CUSTOMER)

    assert get_socket_payloads(owner, "conversation.updated")[-1]["isSpam"]


def test_unblocking_moves_the_conversation_back(
    mark_spam, unblock_number, customer, owner_messenger
):
    mark_spam(CUSTOMER)
    customer.send_text("It really is me")

    unblock_number(CUSTOMER)

    assert list_matching_filters(owner_messenger) == {"open", "unread", "needs_reply"}


def test_conversation_follows_the_blocking_switch(mark_spam, set_spam_blocking, owner_messenger):
    mark_spam(CUSTOMER)

    set_spam_blocking(False)
    assert not owner_messenger.get_conversation()["isSpam"]
    set_spam_blocking(True)
    assert owner_messenger.get_conversation()["isSpam"]


def test_conversation_follows_the_synced_reports(report_number, owner_messenger):
    report_number(3)
    assert owner_messenger.get_conversation()["isSpam"]
    report_number(2)
    assert not owner_messenger.get_conversation()["isSpam"]


@pytest.mark.parametrize("sender", ["72975", "PRIZES"])
def test_short_code_or_named_sender_can_be_marked(
    worker, number, mark_spam, owner_messenger, sender
):
    Customer(worker, number, sender).send_text("You won")

    mark_spam(sender)

    assert [row["remote"] for row in owner_messenger.list_inbox(filter="spam")] == [sender]


def test_mark_leaves_the_conversation_of_another_business(
    worker, mark_spam, report_number, other_business_number, other_business_client
):
    Customer(worker, other_business_number).send_text("Hello")

    mark_spam(CUSTOMER)
    report_number(0)

    assert len(other_business_client.get("/conversations").json()["results"]) == 1

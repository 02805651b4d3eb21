import pytest

from deskbell.messaging.models import ConsentRecord
from tests.factories import PhoneNumberFactory
from tests.messaging.phones import Customer, Messenger

CONFIRMATION = "Harbor Plumbing: You won't get any more texts from us. Reply START to resubscribe."


def test_repeated_stop_gets_one_confirmation(customer):
    customer.send_text("STOP")
    customer.send_text("stop")

    assert customer.list_received_bodies() == [CONFIRMATION]


def test_text_to_an_opted_out_customer_fails_with_that_reason(customer, owner_messenger):
    customer.send_text("STOP")

    owner_messenger.send_text("Hello")

    assert owner_messenger.list_messages()[-1]["failureReason"] == "opted_out"
    assert customer.list_received_bodies() == [CONFIRMATION]


def test_stop_cancels_pending_texts(worker, customer, owner_messenger):
    owner_messenger.queue_text("Pending")
    worker.drop_tasks()

    customer.send_text("STOP")

    assert customer.list_received_bodies() == [CONFIRMATION]


def test_opt_out_leaves_the_conversation_unread(customer, owner_messenger):
    customer.send_text("Cancel")

    conversation = owner_messenger.get_conversation()
    assert (conversation["isOptedOut"], conversation["unreadCount"]) == (True, 1)


@pytest.mark.parametrize("exists_before", [True, False])
def test_opt_out_applies_to_the_businesss_other_numbers(worker, customer, owner, exists_before):
    other_number = PhoneNumberFactory(business=owner.business)
    if exists_before:
        Messenger(worker, owner, other_number)

    customer.send_text("STOP")

    assert Messenger(worker, owner, other_number).get_conversation()["isOptedOut"] is True


def test_opt_out_does_not_affect_another_business(worker, customer, other_business_owner):
    other_number = PhoneNumberFactory(business=other_business_owner.business)
    customer.send_text("STOP")

    Messenger(worker, other_business_owner, other_number).send_text("Hello")

    assert Customer(worker, other_number).list_received_bodies() == ["Hello"]


@pytest.mark.parametrize(("body", "is_opted_out"), [("START", False), ("Yes", True)])
def test_only_a_keyword_opts_back_in(customer, owner_messenger, body, is_opted_out):
    customer.send_text("STOP")

    customer.send_text(body)

    assert owner_messenger.get_conversation()["isOptedOut"] is is_opted_out


def test_each_consent_change_has_a_line_in_the_timeline(customer, owner_messenger):
    for body in ["START", "STOP", "STOP", "START"]:
        customer.send_text(body)

    kinds = [entry["kind"] for entry in owner_messenger.list_entries() if not entry["message"]]
    assert kinds == ["opted_out", "opted_in"]


def test_help_reaches_an_opted_out_customer(customer):
    customer.send_text("STOP")

    customer.send_text("help?")

    assert customer.list_received_bodies()[-1] == (
        "Harbor Plumbing: For help, call (415) 555-0132. Reply STOP to stop texts."
    )


def test_longer_request_is_flagged_and_does_not_opt_out(customer, owner_messenger):
    customer.send_text("Please stop texting me")

    assert owner_messenger.list_messages()[0]["isPossibleOptOut"] is True
    assert owner_messenger.get_conversation()["isOptedOut"] is False


def test_one_tap_opt_out_records_the_member(employee, employee_messenger):
    employee_messenger.post_request("/opt-out")

    record = ConsentRecord.objects.get()
    assert (record.is_opted_out, record.member) == (True, employee)


def test_keyword_from_a_short_code_gets_no_reply(worker, number):
    short_code = Customer(worker, number, "55501")

    short_code.send_text("HELP")

    assert short_code.list_received_bodies() == []

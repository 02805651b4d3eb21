import pytest

from dev.carrier.faults import set_fault
from dev.carrier.texts import set_outcome
from dev.models import CarrierText
from tests.calls.phones import CUSTOMER
from tests.messaging.outcomes import ALL_ATTEMPTS_SECONDS, get_outcome
from tests.support.api import get_error


@pytest.fixture
def failed_path(owner_messenger):
    """The path of a text that failed because the customer had a landline."""
    set_outcome(CUSTOMER, "landline")
    message_id = owner_messenger.send_text("Hello").json()["id"]
    set_outcome(CUSTOMER, "delivered")
    return f"/messages/{message_id}"


def test_failed_text_has_its_reason(failed_path, owner_messenger):
    assert get_outcome(owner_messenger) == ("failed", "landline")


def test_failed_text_is_marked_in_the_inbox(failed_path, owner_messenger):
    assert owner_messenger.list_inbox()[0]["preview"]["isFailed"] is True


def test_two_retries_replace_a_failed_text_with_one(
    failed_path, owner_messenger, employee_messenger
):
    owner_messenger.post_request(f"{failed_path}/retry")
    employee_messenger.post_request(f"{failed_path}/retry")

    assert get_outcome(owner_messenger) == ("delivered", None)


def test_retry_of_an_unconfirmed_text_cannot_reach_the_customer_twice(
    worker, customer, owner_messenger
):
    set_outcome(CUSTOMER, "no_receipt")
    set_fault("send_sms", "stall_after")
    message_id = owner_messenger.send_text("Once").json()["id"]
    worker.advance_clock(ALL_ATTEMPTS_SECONDS)
    set_fault("send_sms", None)

    response = owner_messenger.post_request(f"/messages/{message_id}/retry")

    assert (response.status_code, customer.list_received_bodies()) == (200, ["Once"])


def test_deleting_the_only_text_empties_the_inbox(failed_path, owner_messenger):
    owner_messenger.client.delete(owner_messenger.path + failed_path)

    assert owner_messenger.list_inbox() == []


def test_delivered_text_cannot_be_retried(owner_messenger):
    message_id = owner_messenger.send_text("Hello").json()["id"]

    response = owner_messenger.post_request(f"/messages/{message_id}/retry")

    assert get_error(response)["code"] == "not_failed"


def test_retry_of_a_text_cancelled_after_a_timeout_sends_it_once(customer, owner_messenger):
    set_outcome(CUSTOMER, "no_receipt")
    set_fault("send_sms", "stall_after")
    message_id = owner_messenger.send_text("Once").json()["id"]
    customer.send_text("STOP")
    set_fault("send_sms", None)
    customer.send_text("START")

    response = owner_messenger.post_request(f"/messages/{message_id}/retry")

    assert (response.status_code, customer.list_received_bodies().count("Once")) == (200, 1)


def test_repeated_request_after_a_teammates_retry_yields_one_text(
    failed_path, owner_messenger, employee_messenger
):
    employee_messenger.post_request(f"{failed_path}/retry")

    owner_messenger.send_text("Hello", id=failed_path.removeprefix("/messages/"))

    assert get_outcome(owner_messenger) == ("delivered", None)


def test_repeated_request_after_two_retries_yields_one_text(
    failed_path, owner_messenger, employee_messenger
):
    set_outcome(CUSTOMER, "landline")
    replacement_id = employee_messenger.post_request(f"{failed_path}/retry").json()["id"]
    employee_messenger.worker.advance_clock(1)
    set_outcome(CUSTOMER, "delivered")
    latest_id = employee_messenger.post_request(f"/messages/{replacement_id}/retry").json()["id"]

    owner_messenger.send_text("Hello", id=failed_path.removeprefix("/messages/"))

    assert [entry["id"] for entry in owner_messenger.list_entries()] == [latest_id]


def test_repeated_request_does_not_resend_a_deleted_text(
    failed_path, owner_messenger, employee_messenger
):
    employee_messenger.client.delete(employee_messenger.path + failed_path)

    response = owner_messenger.send_text("Hello", id=failed_path.removeprefix("/messages/"))

    assert (get_error(response)["code"], CarrierText.objects.count()) == ("text_deleted", 1)

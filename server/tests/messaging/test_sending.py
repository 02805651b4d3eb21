from uuid import uuid4

import pytest

from deskbell.messaging.models import Message
from deskbell.messaging.tasks import sweep_messages
from deskbell.telephony.events import SmsStatus
from dev.carrier.events import emit_event
from dev.carrier.faults import set_fault
from dev.carrier.texts import set_outcome
from dev.models import CarrierText
from tests.calls.phones import CUSTOMER
from tests.messaging.outcomes import ALL_ATTEMPTS_SECONDS, get_outcome
from tests.messaging.phones import Customer, Messenger
from tests.support.api import get_error


def test_text_reaches_the_customer(customer, owner_messenger):
    owner_messenger.send_text("On our way")

    assert customer.list_received_bodies() == ["On our way"]


def test_teammate_sees_each_state_live(
    owner_messenger, employee, employee_messenger, get_socket_payloads
):
    owner_messenger.send_text("On our way")

    entries = get_socket_payloads(employee, "timeline.updated")
    assert [entry["message"]["state"] for entry in entries] == ["queued", "sent", "delivered"]


def test_repeated_request_yields_one_text(customer, owner_messenger):
    message_id = uuid4()

    owner_messenger.send_text("Once", id=message_id)
    owner_messenger.send_text("Once", id=message_id)

    assert customer.list_received_bodies() == ["Once"]


def test_id_of_a_teammates_text_is_refused(owner_messenger, employee_messenger):
    message_id = owner_messenger.send_text("Mine").json()["id"]

    assert get_error(employee_messenger.send_text("Yours", id=message_id))["code"] == "id_in_use"


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [("a" * 1600, 201), ("a" * 1601, 400), ("🔧" * 800, 201), ("🔧" * 801, 400), (" \n", 400)],
    ids=["1600", "1601", "800 emoji", "801 emoji", "blank"],
)
def test_body_has_1_to_1600_utf16_units(owner_messenger, body, expected_status):
    assert owner_messenger.queue_text(body).status_code == expected_status


@pytest.mark.parametrize("to", ["+44 20 7946 0958", "876-555-0143", "1-900-555-0143"])
def test_foreign_caribbean_and_premium_numbers_are_refused(owner_client, number, to):
    response = owner_client.post("/conversations", {"numberId": number.id, "to": to})

    assert get_error(response)["code"] == "destination_not_allowed"


def test_suspended_number_sends_nothing(owner_messenger, number):
    number.state = "suspended"
    number.save()

    owner_messenger.send_text("Hello")

    assert get_outcome(owner_messenger) == ("failed", "number_inactive")


def test_receipts_never_move_the_state_back(worker, owner_messenger):
    set_outcome(CUSTOMER, "no_receipt")
    owner_messenger.send_text("Hello")
    states = []

    for state in ["delivered", "sent", "delivered"]:
        emit_event(SmsStatus, message_id=CarrierText.objects.get().id, state=state)
        worker.run_jobs()
        states.append(get_outcome(owner_messenger)[0])

    assert states == ["delivered"] * 3


def test_rate_limit_spaces_the_texts_of_a_number(worker, owner_messenger):
    for index in range(4):
        owner_messenger.queue_text(str(index))

    worker.advance_clock(1.5)

    assert CarrierText.objects.count() == 2


def test_rate_limit_drops_nothing_and_keeps_the_order(customer, owner_messenger):
    for index in range(4):
        owner_messenger.queue_text(str(index))

    assert customer.list_received_bodies() == ["0", "1", "2", "3"]


def test_text_waits_behind_one_that_is_being_retried(worker, customer, owner_messenger):
    set_fault("send_sms", "stall")
    owner_messenger.queue_text("First")
    owner_messenger.queue_text("Second")
    worker.run_jobs()
    set_fault("send_sms", None)

    assert customer.list_received_bodies() == ["First", "Second"]


def test_retried_text_does_not_delay_another_conversation(worker, owner, number, owner_messenger):
    set_fault("send_sms", "stall", phone_number=CUSTOMER)
    owner_messenger.queue_text("Stuck")

    Messenger(worker, owner, number, "+12025550199").queue_text("Free")

    assert Customer(worker, number, "+12025550199").list_received_bodies() == ["Free"]


def test_timeout_after_the_provider_took_the_text_sends_it_once(worker, customer, owner_messenger):
    set_outcome(CUSTOMER, "no_receipt")
    set_fault("send_sms", "stall_after")
    owner_messenger.send_text("Once")
    set_fault("send_sms", None)

    worker.advance_clock(ALL_ATTEMPTS_SECONDS)

    assert customer.list_received_bodies() == ["Once"]
    assert get_outcome(owner_messenger) == ("sent", None)


def test_attempts_are_bounded(worker, owner_messenger):
    set_fault("send_sms", "stall")
    owner_messenger.send_text("Hello")

    worker.advance_clock(ALL_ATTEMPTS_SECONDS)

    assert get_outcome(owner_messenger) == ("failed", "unconfirmed")


def test_permanent_refusal_is_not_attempted_again(owner_messenger):
    set_fault("send_sms", "refuse")

    owner_messenger.send_text("Hello")

    assert get_outcome(owner_messenger) == ("failed", "refused")
    assert Message.objects.get().attempt_count == 1


def test_queued_text_survives_a_lost_task(worker, customer, owner_messenger):
    owner_messenger.queue_text("Hello")
    worker.drop_tasks()

    sweep_messages()

    assert customer.list_received_bodies() == ["Hello"]

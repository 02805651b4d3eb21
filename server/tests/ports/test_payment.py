import pytest

from deskbell.billing.models import Subscription
from deskbell.calls.models import Call
from deskbell.messaging.models import Message
from deskbell.phone_numbers.port_tasks import activate_paid_ports
from dev.carrier import outside
from dev.carrier.texts import send_customer_text
from dev.models import CarrierNumber
from tests.billing.actions import simulate_action
from tests.calls.phones import CUSTOMER
from tests.phone_numbers.actions import buy_number, get_offer, pay_for_slot, submit_port
from tests.ports.actions import (
    PORTED_E164,
    attach_payment,
    complete_port,
    get_port,
    list_number_states,
    reject_port,
    resubmit_port,
)
from tests.support.api import get_error


def pay_for_port(client, port_id):
    pay_for_slot(client)
    assert attach_payment(client, port_id).status_code == 200


def test_paid_number_is_porting_until_the_port_completes(worker, owner, owner_client, port_id):
    pay_for_port(owner_client, port_id)
    assert list_number_states(owner_client) == ["porting"]

    complete_port(worker, port_id)

    (number,) = owner_client.get("/numbers").json()
    assert (number["state"], number["route"]["id"]) == ("active", str(owner.id))


def test_completed_number_is_porting_until_it_is_paid(worker, owner_client, port_id):
    complete_port(worker, port_id)
    assert list_number_states(owner_client) == ["porting"]

    pay_for_port(owner_client, port_id)

    assert list_number_states(owner_client) == ["active"]


def test_payment_without_a_paid_slot_is_a_402(owner_client, port_id):
    assert get_error(attach_payment(owner_client, port_id))["code"] == "payment_required"


def test_repeated_payment_takes_one_slot(owner_client, port_id):
    pay_for_port(owner_client, port_id)
    pay_for_port(owner_client, port_id)

    assert get_offer(owner_client)["isPaid"]


def test_submission_takes_a_free_paid_slot(owner_client):
    pay_for_slot(owner_client)

    assert not submit_port(owner_client).json()["needsPayment"]
    assert not get_offer(owner_client)["isPaid"]


def test_rejection_frees_the_slot(worker, owner_client, port_id):
    pay_for_port(owner_client, port_id)

    reject_port(worker, port_id)

    assert get_offer(owner_client)["isPaid"]


def test_resubmission_takes_the_freed_slot(worker, owner_client, port_id):
    pay_for_port(owner_client, port_id)
    reject_port(worker, port_id)

    assert not resubmit_port(owner_client, port_id).json()["needsPayment"]


def test_rejected_port_asks_for_no_payment(owner_client, rejected_port_id):
    assert get_error(attach_payment(owner_client, rejected_port_id))["code"] == "port_rejected"


def test_completion_takes_a_slot_that_a_crash_left_unattached(worker, owner_client, port_id):
    pay_for_slot(owner_client)

    complete_port(worker, port_id)

    assert list_number_states(owner_client) == ["active"]


def test_sweep_takes_a_slot_that_a_crash_left_unattached(worker, owner_client, port_id):
    complete_port(worker, port_id)
    pay_for_slot(owner_client)

    activate_paid_ports()

    assert list_number_states(owner_client) == ["active"]


def test_open_port_leaves_a_new_slot_to_the_temporary_number(owner_client, port_id):
    pay_for_slot(owner_client)
    activate_paid_ports()

    assert buy_number(owner_client).json()["state"] == "active"


def test_refunded_slot_does_not_activate_the_number(worker, owner_client, port_id):
    pay_for_port(owner_client, port_id)
    simulate_action(worker, owner_client, Subscription.objects.get().id, "refund")

    complete_port(worker, port_id)

    assert list_number_states(owner_client) == ["porting"]
    assert get_port(owner_client, port_id)["needsPayment"]


@pytest.mark.usefixtures("port_id")
def test_porting_number_rejects_calls(worker):
    leg_id = outside.place_call(from_number=CUSTOMER, to_number=PORTED_E164)
    worker.run_jobs()

    assert outside.get_leg(leg_id).state == "ended"
    assert not Call.objects.exists()


@pytest.mark.usefixtures("port_id")
def test_porting_number_stores_texts(worker):
    send_customer_text(from_number=CUSTOMER, to_number=PORTED_E164, body="Are you open?")
    worker.run_jobs()

    assert Message.objects.get().body == "Are you open?"


def test_rejection_keeps_stored_texts(worker, owner_client, port_id):
    send_customer_text(from_number=CUSTOMER, to_number=PORTED_E164, body="Are you open?")
    worker.run_jobs()

    reject_port(worker, port_id)

    assert Message.objects.get().number.state == "released"


def test_completed_number_can_be_released_without_paying(worker, owner_client, port_id):
    complete_port(worker, port_id)

    response = owner_client.delete(f"/numbers/{get_port(owner_client, port_id)['numberId']}")
    worker.run_jobs()

    assert response.status_code == 204
    assert not CarrierNumber.objects.filter(e164=PORTED_E164).exists()


def test_refund_tells_the_app_that_the_port_changed(
    worker, owner, owner_client, port_id, get_socket_payloads
):
    pay_for_port(owner_client, port_id)
    earlier_count = len(get_socket_payloads(owner, "resource.changed"))

    simulate_action(worker, owner_client, Subscription.objects.get().id, "refund")

    assert {"resource": "ports"} in get_socket_payloads(owner, "resource.changed")[earlier_count:]


def test_paying_a_lapsed_slot_in_the_store_activates_the_number(worker, owner_client, port_id):
    pay_for_port(owner_client, port_id)
    subscription_id = Subscription.objects.get().id
    simulate_action(worker, owner_client, subscription_id, "refund")
    complete_port(worker, port_id)

    simulate_action(worker, owner_client, subscription_id, "pay")
    activate_paid_ports()

    assert list_number_states(owner_client) == ["active"]

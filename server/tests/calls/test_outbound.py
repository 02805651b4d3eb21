from uuid import uuid4

import pytest

from deskbell.calls.models import Call
from dev.carrier import outside
from dev.carrier.faults import set_fault
from dev.models import CarrierLeg
from tests.calls.phones import CUSTOMER
from tests.factories import PhoneNumberFactory
from tests.support.api import get_error


@pytest.fixture
def place_call(number, employee, employee_phone):
    number.assigned_members.add(employee)

    def post_call(**fields):
        body = {"id": uuid4(), "numberId": number.id, "to": "(202) 555-0143", **fields}
        return employee_phone.post_request("/calls", body)

    return post_call


@pytest.fixture
def customer_leg(place_call, employee_phone):
    """The customer's ringing phone."""
    employee_phone.connect_media(place_call().json())
    return CarrierLeg.objects.get(to_number=CUSTOMER)


@pytest.fixture
def active_call(worker, customer_leg):
    outside.answer_leg(customer_leg.id)
    worker.run_jobs()
    return Call.objects.get()


def test_customer_is_not_dialed_before_the_member_has_connected(place_call):
    place_call()

    assert not CarrierLeg.objects.filter(to_number=CUSTOMER).exists()


def test_customer_sees_the_business_number(customer_leg, number):
    assert customer_leg.from_number == number.e164


def test_customer_answer_bridges_the_call(active_call, customer_leg, employee):
    assert outside.get_leg(customer_leg.id).peer_id == active_call.legs.get(member=employee).id


def test_unanswered_call_ends_after_60_seconds_and_is_not_missed(worker, customer_leg):
    worker.advance_clock(60)

    assert (outside.get_leg(customer_leg.id).state, Call.objects.get().state) == ("ended", "ended")


def test_rejected_call_is_logged_as_unanswered(worker, customer_leg):
    outside.hang_up(customer_leg.id)
    worker.run_jobs()

    assert Call.objects.get().steps.last().kind == "no_answer"


def test_hanging_up_stops_the_customers_phone(customer_leg, employee_phone):
    employee_phone.hang_up_call(Call.objects.get())

    assert outside.get_leg(customer_leg.id).state == "ended"


def test_keypad_digit_reaches_the_customer(active_call, customer_leg, employee_phone):
    employee_phone.post_request(f"/calls/{active_call.id}/dtmf", {"digit": "#"})

    assert outside.get_leg(customer_leg.id).received_digits == "#"


def test_owner_cannot_send_digits_into_an_employees_call(active_call, owner_client):
    response = owner_client.post(f"/calls/{active_call.id}/dtmf", {"digit": "1"})

    assert get_error(response)["code"] == "call_ended"


def test_owner_cannot_hang_up_an_employees_call(worker, active_call, owner_client):
    owner_client.post(f"/calls/{active_call.id}/hang-up")
    worker.run_jobs()

    assert Call.objects.get().state == "active"


def test_refused_dial_fails_the_members_leg(place_call, employee, employee_phone):
    leg = place_call().json()
    set_fault("dial_leg", "refuse")

    employee_phone.connect_media(leg)

    assert employee.legs.get().end_reason == "failed"


def test_second_call_is_refused_during_the_first(active_call, place_call):
    assert get_error(place_call())["code"] == "already_on_call"


@pytest.mark.parametrize("to", ["+44 20 7946 0958", "876-555-0143", "1-900-555-0143"])
def test_foreign_caribbean_and_premium_numbers_are_refused(place_call, to):
    assert get_error(place_call(to=to))["code"] == "destination_not_allowed"


@pytest.mark.parametrize("to", ["555-0143", "911", ""])
def test_invalid_number_is_refused(place_call, to):
    assert get_error(place_call(to=to))["detail"] == "Enter a valid phone number"


def test_suspended_number_cannot_call(place_call, number):
    number.state = "suspended"
    number.save()

    assert get_error(place_call())["code"] == "number_inactive"


def test_employee_cannot_call_from_an_unassigned_number(place_call, business):
    assert place_call(numberId=PhoneNumberFactory(business=business).id).status_code == 404


def test_number_of_another_business_cannot_be_used(other_business_client, number):
    body = {"id": uuid4(), "numberId": number.id, "to": CUSTOMER}

    assert other_business_client.post("/calls", body).status_code == 404


def test_id_of_someone_elses_call_returns_nothing(place_call, call_target, owner):
    assert place_call(id=call_target(owner).get_call().id).status_code == 404


def test_transfer_bridges_the_customer_to_the_target(
    active_call, customer_leg, employee_phone, teammate, teammate_phone
):
    employee_phone.transfer_call(active_call, teammate, is_announced=False)

    teammate_phone.answer_call(active_call)

    assert outside.get_leg(customer_leg.id).peer_id == teammate.legs.get().id

from uuid import uuid4

import pytest

from deskbell.calls.models import Call
from deskbell.calls.tasks import apply_leg_events
from dev.carrier import outside
from tests.calls.phones import CUSTOMER
from tests.support.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def raced_legs(worker, call_target, group, employee_phone, teammate_phone):
    """The responses of two members who answered at the same moment, the winner's first."""
    path = f"/calls/{call_target(group).get_call().id}/answer"
    legs = run_concurrently(
        lambda: employee_phone.client.post(path).json(),
        lambda: teammate_phone.client.post(path).json(),
    )
    return sorted(legs, key=lambda leg: leg["state"])


def test_simultaneous_answers_have_one_winner(raced_legs):
    assert [leg["state"] for leg in raced_legs] == ["connecting", "ended"]


def test_loser_of_simultaneous_answers_sees_who_won(raced_legs):
    winning_leg, losing_leg = raced_legs

    assert losing_leg["endReason"] == "answered_elsewhere"
    assert losing_leg["call"]["memberId"] == winning_leg["call"]["memberId"]


def test_simultaneous_answers_leave_one_call_that_is_not_missed(raced_legs, employee_phone):
    employee_phone.connect_media(raced_legs[0])

    assert [call.state for call in Call.objects.all()] == ["active"]


def test_two_workers_applying_one_incoming_event_create_one_call(number):
    leg_id = outside.place_call(from_number=CUSTOMER, to_number=number.e164)

    run_concurrently(lambda: apply_leg_events(leg_id), lambda: apply_leg_events(leg_id))

    assert Call.objects.count() == 1


def test_double_tap_places_one_call(number, employee, employee_phone):
    number.assigned_members.add(employee)
    body = {"id": uuid4(), "numberId": number.id, "to": CUSTOMER}

    def place_call():
        return employee_phone.client.post("/calls", body).status_code

    assert run_concurrently(place_call, place_call) == [201, 201]
    assert Call.objects.count() == 1

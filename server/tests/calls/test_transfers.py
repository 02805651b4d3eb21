import pytest

from dev.carrier import outside
from tests.support.api import get_error


@pytest.fixture
def blind_call(caller, employee_phone, teammate):
    employee_phone.transfer_call(caller.get_call(), teammate, is_announced=False)
    return caller.get_call()


@pytest.fixture
def announced_call(caller, employee_phone, teammate):
    employee_phone.transfer_call(caller.get_call(), teammate, is_announced=True)
    return caller.get_call()


@pytest.fixture
def consulting_call(announced_call, teammate_phone):
    teammate_phone.answer_call(announced_call)
    return announced_call


def test_caller_is_on_hold_while_the_target_rings(caller, announced_call):
    leg = caller.get_carrier_leg()

    assert (leg.peer_id, leg.playback_source) == (None, "hold")


def test_target_sees_who_is_transferring_whom(blind_call, teammate, get_socket_payloads):
    call = get_socket_payloads(teammate, "leg.updated")[-1]["call"]

    assert (call["memberName"], call["remote"]) == ("Theo Brandt", "+12025550143")
    assert call["transfer"]["state"] == "ringing"


def test_blind_transfer_bridges_the_caller_to_the_target(
    caller, blind_call, teammate, teammate_phone
):
    teammate_phone.answer_call(blind_call)

    assert (caller.get_peer(), caller.get_carrier_leg().playback_source) == (teammate, "")


def test_log_shows_who_transferred_to_whom(blind_call, teammate_phone):
    teammate_phone.answer_call(blind_call)

    (call,) = teammate_phone.client.get("/calls").json()["results"]
    assert (call["transferredFromName"], call["memberName"]) == ("Theo Brandt", "June Okafor")


def test_members_consult_without_the_caller(caller, consulting_call, employee, teammate):
    transferrer_leg = outside.get_leg(consulting_call.legs.get(member=employee).id)

    assert transferrer_leg.peer_id == consulting_call.legs.get(member=teammate).id
    assert caller.get_peer() is None


def test_declined_announced_transfer_gives_the_caller_back(
    caller, announced_call, employee, teammate_phone
):
    teammate_phone.decline_call(announced_call)

    assert (caller.get_peer(), caller.get_call().transferred_from) == (employee, None)


def test_declined_blind_transfer_rings_the_transferrer(
    caller, blind_call, employee, teammate_phone
):
    teammate_phone.decline_call(blind_call)

    assert caller.list_ringing_members() == [employee]


def test_unanswered_transfer_returns_after_30_seconds(
    worker, caller, blind_call, employee, employee_phone
):
    worker.advance_clock(30)

    employee_phone.answer_call(blind_call)

    assert (caller.get_peer(), caller.get_call().transferred_from) == (employee, None)


def test_return_that_is_not_answered_takes_a_voicemail(worker, caller, blind_call):
    worker.advance_clock(60)
    caller.leave_voicemail()

    assert caller.get_call().voicemail.duration_sec == 5


def test_return_to_a_transferrer_on_another_call_goes_to_voicemail(
    caller, blind_call, call_target, employee, employee_phone, teammate_phone
):
    employee_phone.answer_call(call_target(employee).get_call())

    teammate_phone.decline_call(blind_call)

    assert caller.is_sent_to_voicemail()


def test_hanging_up_while_the_target_rings_makes_the_transfer_blind(
    caller, announced_call, employee_phone, teammate, teammate_phone
):
    employee_phone.hang_up_call(announced_call)

    teammate_phone.answer_call(announced_call)

    assert caller.get_peer() == teammate


def test_hanging_up_while_consulting_completes_the_transfer(
    caller, consulting_call, employee, employee_phone, teammate
):
    employee_phone.hang_up_call(consulting_call)

    assert (caller.get_peer(), caller.get_call().transferred_from) == (teammate, employee)


@pytest.mark.parametrize("call_name", ["announced_call", "consulting_call"])
def test_cancel_gives_the_caller_back(request, caller, employee, employee_phone, call_name):
    employee_phone.cancel_transfer(request.getfixturevalue(call_name))

    assert (caller.get_peer(), caller.list_ringing_members()) == (employee, [])


def test_complete_hands_the_caller_over(caller, consulting_call, employee_phone, teammate):
    employee_phone.post_request(f"/calls/{consulting_call.id}/transfer/complete")

    assert caller.get_peer() == teammate


def test_complete_just_after_the_target_hung_up_keeps_the_caller(
    caller, consulting_call, employee, employee_phone, teammate_phone
):
    teammate_phone.hang_up_call(consulting_call)

    employee_phone.post_request(f"/calls/{consulting_call.id}/transfer/complete")

    assert caller.get_peer() == employee


def test_target_cannot_cancel(caller, consulting_call, teammate_phone):
    teammate_phone.cancel_transfer(consulting_call)

    assert caller.get_call().transfer["state"] == "consulting"


def test_target_hanging_up_while_consulting_gives_the_caller_back(
    caller, consulting_call, employee, teammate_phone
):
    teammate_phone.hang_up_call(consulting_call)

    assert caller.get_peer() == employee


@pytest.mark.parametrize("call_name", ["blind_call", "announced_call", "consulting_call"])
def test_caller_hanging_up_ends_every_leg(request, caller, call_name):
    call = request.getfixturevalue(call_name)

    caller.hang_up()

    assert {leg.state for leg in call.legs.all()} == {"ended"}


def test_double_tap_starts_one_transfer(blind_call, employee_phone, teammate):
    response = employee_phone.transfer_call(blind_call, teammate, is_announced=False)

    assert (response.status_code, teammate.legs.count()) == (200, 1)


def test_offline_target_is_refused_with_the_reason(
    caller, employee_phone, teammate, teammate_phone
):
    teammate_phone.client.put("/session/status", {"status": "offline"})

    response = employee_phone.transfer_call(caller.get_call(), teammate, is_announced=False)

    assert get_error(response)["detail"] == "June Okafor is offline."


def test_busy_target_is_refused_with_the_reason(
    caller, call_target, employee_phone, teammate, teammate_phone
):
    teammate_phone.answer_call(call_target(teammate).get_call())

    response = employee_phone.transfer_call(caller.get_call(), teammate, is_announced=False)

    assert get_error(response)["detail"] == "June Okafor is on another call."


def test_member_of_another_business_is_refused(caller, employee_phone, other_business_owner):
    response = employee_phone.transfer_call(
        caller.get_call(), other_business_owner, is_announced=False
    )

    assert get_error(response)["code"] == "does_not_exist"


def test_cancel_from_another_call_leaves_the_target_ringing(
    caller, blind_call, call_target, employee, employee_phone, teammate
):
    employee_phone.answer_call(call_target(employee).get_call())

    response = employee_phone.cancel_transfer(blind_call)

    assert caller.list_ringing_members() == [teammate]
    assert get_error(response)["code"] == "already_on_call"


def test_return_that_leaves_no_voicemail_is_a_missed_call(worker, caller, blind_call):
    worker.advance_clock(60)

    caller.hang_up()

    assert caller.get_call().state == "missed"


def test_keypad_sends_no_tone_to_a_caller_on_hold(caller, consulting_call, teammate_phone):
    teammate_phone.post_request(f"/calls/{consulting_call.id}/dtmf", {"digit": "1"})

    assert caller.get_carrier_leg().received_digits == ""

import pytest

from deskbell.businesses.models import Member
from deskbell.calls.models import Call
from tests.calls.phones import MemberPhone
from tests.factories import MemberFactory
from tests.support.api import get_error


def set_offline(*members):
    Member.objects.filter(pk__in=[member.pk for member in members]).update(status="offline")


def test_member_rings_for_30_seconds(worker, call_target, employee):
    caller = call_target(employee)

    worker.advance_clock(29.9)

    assert caller.list_ringing_members() == [employee]


def test_unanswered_member_goes_to_voicemail(worker, call_target, employee):
    caller = call_target(employee)

    worker.advance_clock(30)

    assert caller.get_carrier_leg().playback_source == "voicemail"


def test_offline_member_goes_straight_to_voicemail(call_target, employee):
    set_offline(employee)

    assert call_target(employee).list_step_kinds() == ["called", "unavailable", "sent_to_voicemail"]


def test_invited_member_goes_straight_to_voicemail(call_target, business):
    invitation = MemberFactory(business=business, user=None, email="rosa@harbor.example")

    assert call_target(invitation).is_sent_to_voicemail()


def test_member_on_a_call_goes_straight_to_voicemail(call_target, employee, employee_phone):
    employee_phone.answer_call(call_target(employee).get_call())

    assert call_target(employee).is_sent_to_voicemail()


def test_group_rings_its_online_members(call_target, group, employee, teammate):
    group.members.add(MemberFactory(business=group.business, status="offline"))

    assert set(call_target(group).list_ringing_members()) == {employee, teammate}


def test_group_skips_a_member_who_is_on_a_call(call_target, group, teammate, employee_phone):
    employee_phone.answer_call(call_target(group).get_call())

    assert call_target(group).list_ringing_members() == [teammate]


def test_group_with_nobody_online_applies_its_no_answer_target(call_target, group, owner):
    group.target = owner
    group.save()
    set_offline(*group.members.all())

    assert call_target(group).list_ringing_members() == [owner]


def test_unanswered_group_applies_its_no_answer_target_after_ring_sec(
    worker, call_target, group, owner
):
    group.target = owner
    group.save()
    caller = call_target(group)

    worker.advance_clock(20)

    assert caller.list_ringing_members() == [owner]


def test_answer_bridges_the_caller_to_the_member(call_target, group, employee_phone):
    caller = call_target(group)

    leg = employee_phone.answer_call(caller.get_call())

    assert str(caller.get_carrier_leg().peer_id) == leg["id"]


def test_answer_stops_the_other_phones_and_names_the_winner(
    call_target, group, teammate, employee_phone, get_socket_payloads
):
    employee_phone.claim_call(call_target(group).get_call())

    leg = get_socket_payloads(teammate, "leg.updated")[-1]
    assert (leg["endReason"], leg["call"]["memberName"]) == ("answered_elsewhere", "Theo Brandt")


def test_second_device_of_the_winner_cannot_take_the_call(
    worker, call_target, employee, employee_phone
):
    call = call_target(employee).get_call()
    first_leg = employee_phone.claim_call(call).json()

    second_leg = MemberPhone(worker, employee).claim_call(call).json()

    assert second_leg["deviceId"] == first_leg["deviceId"]


def test_decline_from_a_second_device_leaves_an_answered_call_up(
    worker, call_target, employee, employee_phone
):
    caller = call_target(employee)
    employee_phone.answer_call(caller.get_call())

    MemberPhone(worker, employee).decline_call(caller.get_call())

    assert caller.get_call().state == "active"


def test_decline_stops_only_that_member(call_target, group, teammate, employee_phone):
    caller = call_target(group)

    employee_phone.decline_call(caller.get_call())

    assert caller.list_ringing_members() == [teammate]


def test_no_answer_target_applies_when_all_have_declined(
    call_target, group, employee_phone, teammate_phone
):
    caller = call_target(group)

    employee_phone.decline_call(caller.get_call())
    teammate_phone.decline_call(caller.get_call())

    assert caller.is_sent_to_voicemail()


def test_member_who_declined_is_not_rung_again(
    worker, call_target, group, employee, employee_phone
):
    group.target = employee
    group.save()
    caller = call_target(group)
    employee_phone.decline_call(caller.get_call())

    worker.advance_clock(20)

    assert caller.is_sent_to_voicemail()


def test_answering_one_call_stops_the_other_ringing(call_target, group, teammate, employee_phone):
    first_caller, second_caller = call_target(group), call_target(group)

    employee_phone.answer_call(first_caller.get_call())

    assert second_caller.list_ringing_members() == [teammate]


def test_member_on_a_call_cannot_answer_another(call_target, employee, employee_phone):
    first_call, second_call = call_target(employee).get_call(), call_target(employee).get_call()
    first_call.legs.filter(member=employee).update(state="connected")

    assert get_error(employee_phone.claim_call(second_call))["code"] == "already_on_call"


def test_winner_whose_media_never_connects_leads_to_voicemail(
    worker, call_target, group, employee_phone
):
    caller = call_target(group)
    employee_phone.claim_call(caller.get_call())

    worker.advance_clock(10)

    assert caller.is_sent_to_voicemail()


def test_answer_after_the_caller_hung_up_returns_an_ended_leg(
    call_target, employee, employee_phone
):
    caller = call_target(employee)
    caller.hang_up()

    assert employee_phone.claim_call(caller.get_call()).json()["endReason"] == "call_ended"


def test_member_hang_up_ends_the_callers_leg(call_target, employee, employee_phone):
    caller = call_target(employee)
    employee_phone.answer_call(caller.get_call())

    employee_phone.hang_up_call(caller.get_call())

    assert caller.get_carrier_leg().state == "ended"


def test_duration_counts_from_the_answer(worker, call_target, employee, employee_phone):
    caller = call_target(employee)
    worker.advance_clock(7)
    employee_phone.answer_call(caller.get_call())
    worker.advance_clock(65)

    caller.hang_up()

    assert (caller.get_call().state, caller.get_call().duration_sec) == ("ended", 65)


def test_team_sees_a_member_join_and_leave_a_call(
    call_target, owner, employee, employee_phone, get_socket_payloads
):
    caller = call_target(employee)
    employee_phone.answer_call(caller.get_call())
    caller.hang_up()

    members = get_socket_payloads(owner, "member.updated")
    assert [member["isOnCall"] for member in members] == [True, False]


def test_live_calls_restore_a_ringing_call(call_target, employee, employee_phone):
    call = call_target(employee).get_call()

    (leg,) = employee_phone.client.get("/calls/live").json()

    assert (leg["state"], leg["call"]["id"]) == ("ringing", str(call.id))


@pytest.mark.parametrize("caller_id", ["Anonymous", "", "+266696687"])
def test_withheld_caller_id_rings_as_a_private_caller(call_target, employee, caller_id):
    caller = call_target(employee, caller_id=caller_id)

    assert (caller.get_call().remote, caller.list_ringing_members()) == ("", [employee])


@pytest.mark.parametrize("state", ["pending", "porting", "released", "suspended"])
def test_inactive_number_rejects_the_call(call_target, number, employee, state):
    number.state = state

    caller = call_target(employee)

    assert (caller.get_carrier_leg().state, Call.objects.count()) == ("ended", 0)

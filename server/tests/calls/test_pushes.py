import pytest

from deskbell.accounts.models import DeviceToken
from deskbell.telephony.events import RecordingReady
from dev.carrier.events import emit_event
from dev.models import SentPush


@pytest.fixture(autouse=True)
def register_push_tokens(employee_phone, teammate_phone, owner_client):
    for device in DeviceToken.objects.all():
        device.push_token = device.user.email
        device.save()


def list_push_types(member):
    pushes = SentPush.objects.filter(push_token=member.email)
    return [push.data["type"] for push in pushes]


def test_incoming_push_names_the_caller_and_lasts_the_ring_time(call_target, group, employee):
    call_target(group)

    push = SentPush.objects.get(push_token=employee.email)
    assert (push.title, push.body) == ("(202) 555-0143", "Business call · Main line")
    assert push.ttl_seconds == 20


def test_member_who_was_not_rung_gets_no_push(call_target, group, owner):
    call_target(group).hang_up()

    assert list_push_types(owner) == []


def test_missed_call_is_pushed_to_those_it_rang(worker, call_target, group, employee):
    caller = call_target(group)
    worker.advance_clock(1)

    caller.hang_up()

    assert list_push_types(employee) == ["call.incoming", "call.missed"]


def test_call_that_reached_nobody_is_pushed_to_the_numbers_members(call_target, menu, owner):
    call_target(menu).hang_up()

    assert list_push_types(owner) == ["call.missed"]


def test_member_who_lost_the_race_gets_no_missed_push(call_target, group, teammate, employee_phone):
    caller = call_target(group)
    employee_phone.answer_call(caller.get_call())

    caller.hang_up()

    assert list_push_types(teammate) == ["call.incoming"]


def test_voicemail_is_pushed_in_place_of_the_missed_call(worker, call_target, owner):
    caller = call_target(None)
    caller.leave_voicemail()
    worker.advance_clock(60)

    assert list_push_types(owner) == ["call.voicemail"]


def test_late_recording_event_repeats_no_missed_push(worker, call_target, owner):
    caller = call_target(None)
    caller.wait_for_beep()
    recording_id = caller.get_call().voicemail_recording_id
    caller.hang_up()

    emit_event(RecordingReady, leg_id=caller.leg_id, recording_id=recording_id)
    worker.advance_clock(60)

    assert list_push_types(owner) == ["call.missed"]

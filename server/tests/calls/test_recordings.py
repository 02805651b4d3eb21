from unittest.mock import Mock

import pytest
from django.core.files.storage import default_storage

from deskbell.calls.models import Recording
from deskbell.calls.tasks import send_commands, sweep_calls
from dev.carrier import outside
from dev.carrier.faults import set_fault
from tests.support.api import get_error


@pytest.fixture
def record_seconds(worker, caller, employee_phone):
    def record_call(seconds):
        employee_phone.start_recording(caller.get_call())
        worker.advance_clock(seconds)
        employee_phone.stop_recording(caller.get_call())

    return record_call


def list_durations(phone, caller):
    call = phone.client.get(f"/calls/{caller.get_call().id}").json()
    return [recording["durationSec"] for recording in call["recordings"]]


def list_playback_sources(caller):
    return [outside.get_leg(leg.id).playback_source for leg in caller.get_call().legs.all()]


def test_each_recording_has_its_true_length(record_seconds, caller, employee_phone):
    record_seconds(10)
    record_seconds(3)

    assert list_durations(employee_phone, caller) == [10, 3]


def test_recording_under_one_second_is_discarded(record_seconds, caller, employee_phone):
    record_seconds(0.5)

    assert list_durations(employee_phone, caller) == []


def test_hanging_up_saves_the_recording(worker, caller, employee_phone):
    employee_phone.start_recording(caller.get_call())
    worker.advance_clock(4)

    caller.hang_up()

    assert list_durations(employee_phone, caller) == [4]


def test_double_tap_starts_one_recording(caller, employee_phone):
    employee_phone.start_recording(caller.get_call())
    employee_phone.start_recording(caller.get_call())

    assert Recording.objects.count() == 1


@pytest.mark.parametrize(("is_announced", "expected"), [(True, "recording"), (False, "")])
def test_both_parties_hear_the_announcement_if_it_is_on(
    business, caller, employee_phone, is_announced, expected
):
    business.announce_recording = is_announced
    business.save()

    employee_phone.start_recording(caller.get_call())

    assert list_playback_sources(caller) == [expected, expected]


def test_new_member_sees_the_indicator_after_a_transfer(
    caller, employee_phone, teammate, teammate_phone
):
    employee_phone.start_recording(caller.get_call())
    employee_phone.transfer_call(caller.get_call(), teammate, is_announced=False)

    teammate_phone.answer_call(caller.get_call())

    (leg,) = teammate_phone.client.get("/calls/live").json()
    assert leg["call"]["recordingStartedAt"] is not None


def test_recording_continues_through_a_transfer_that_returns(
    worker, caller, employee_phone, teammate
):
    employee_phone.start_recording(caller.get_call())
    employee_phone.transfer_call(caller.get_call(), teammate, is_announced=True)
    worker.advance_clock(35)

    caller.hang_up()

    assert list_durations(employee_phone, caller) == [35]


def test_refused_recording_clears_the_indicator_and_the_call_goes_on(caller, employee_phone):
    set_fault("start_recording", "refuse")

    employee_phone.start_recording(caller.get_call())

    call = caller.get_call()
    assert (call.state, call.recording_started_at) == ("active", None)


def test_start_that_keeps_timing_out_leaves_no_recording_running(worker, caller, employee_phone):
    set_fault("start_recording", "stall_after")
    employee_phone.start_recording(caller.get_call())

    for _ in range(2):
        worker.advance_clock(15)
        sweep_calls()
        worker.run_jobs()

    call = caller.get_call()
    assert (call.state, call.recording_started_at) == ("active", None)
    assert not caller.get_carrier_leg().is_recording


def test_failed_start_keeps_the_announcement_of_a_later_recording(
    worker, caller, employee_phone, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr("deskbell.calls.routing.transactions.send_queued_commands", Mock())
        employee_phone.start_recording(caller.get_call())
        employee_phone.stop_recording(caller.get_call())
        employee_phone.start_recording(caller.get_call())
    set_fault("start_recording", "refuse")
    send_commands(caller.get_call().id)
    set_fault("start_recording", None)

    send_commands(caller.get_call().id)

    assert list_playback_sources(caller) == ["recording", "recording"]


@pytest.mark.parametrize("fault", ["refuse", "stall"])
def test_hang_up_does_not_wait_for_the_recording_to_stop(caller, employee_phone, fault):
    employee_phone.start_recording(caller.get_call())
    set_fault("stop_recording", fault)

    employee_phone.hang_up_call(caller.get_call())

    assert caller.get_carrier_leg().state == "ended"


def test_recording_is_saved_without_a_ready_event(worker, record_seconds, caller, employee_phone):
    set_fault("recording.ready", "drop")
    record_seconds(5)
    worker.advance_clock(10)

    sweep_calls()
    worker.run_jobs()

    assert list_durations(employee_phone, caller) == [5]


def test_recorded_filter_lists_the_call(record_seconds, call_target, owner_client):
    record_seconds(5)
    call_target(None).hang_up()

    calls = owner_client.get("/calls", {"filter": "recorded"}).json()["results"]

    assert [call["recordingCount"] for call in calls] == [1]


def test_member_who_is_not_on_the_call_cannot_record_it(caller, owner_client):
    response = owner_client.put(f"/calls/{caller.get_call().id}/recording")

    assert get_error(response)["code"] == "call_ended"


@pytest.fixture
def recording(record_seconds):
    record_seconds(5)
    return Recording.objects.get()


def delete_recording(client, recording):
    return client.delete(f"/calls/{recording.call_id}/recordings/{recording.id}")


@pytest.mark.parametrize("client_name", ["owner_client", "employee_client"])
def test_owner_or_creator_deletes_the_recording_and_its_file(
    request, worker, recording, client_name
):
    delete_recording(request.getfixturevalue(client_name), recording)
    worker.run_jobs()

    assert not default_storage.exists(recording.audio.name)


def test_other_employee_cannot_delete_the_recording(recording, number, teammate, teammate_phone):
    number.assigned_members.add(teammate)

    assert delete_recording(teammate_phone.client, recording).status_code == 403

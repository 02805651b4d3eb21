"""The recording announcement and the hold music of a transfer share the caller's leg."""

import pytest

from dev.carrier.faults import set_fault


@pytest.fixture
def call(business, caller, employee_phone):
    business.announce_recording = True
    business.save()
    employee_phone.start_recording(caller.get_call())
    return caller.get_call()


def test_transfer_does_not_cut_the_announcement_short(call, caller, employee_phone, teammate):
    employee_phone.transfer_call(call, teammate, is_announced=True)

    assert caller.get_carrier_leg().playback_source == "recording"


def test_hold_music_follows_the_announcement(worker, call, caller, employee_phone, teammate):
    employee_phone.transfer_call(call, teammate, is_announced=True)

    worker.advance_clock(5)

    assert caller.get_carrier_leg().playback_source == "hold"


def test_no_hold_music_follows_a_cancelled_transfer(worker, call, caller, employee_phone, teammate):
    employee_phone.transfer_call(call, teammate, is_announced=True)
    employee_phone.cancel_transfer(call)

    worker.advance_clock(5)

    assert caller.get_carrier_leg().playback_source == ""


def test_later_transfer_has_hold_music_without_a_playback_ended_event(
    worker, call, caller, employee_phone, teammate
):
    set_fault("playback.ended", "drop")
    worker.advance_clock(10)

    employee_phone.transfer_call(call, teammate, is_announced=True)

    assert caller.get_carrier_leg().playback_source == "hold"

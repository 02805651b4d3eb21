"""Calls survive killed workers, lost events and a provider that stalls."""

import pytest

from deskbell.calls.tasks import reconcile_legs, sweep_calls
from deskbell.telephony.models import ProviderEvent
from deskbell.telephony.tasks import sweep_provider_events
from dev.carrier import outside
from dev.carrier.faults import set_fault


def run_sweeps(worker):
    sweep_provider_events()
    sweep_calls()
    worker.run_jobs()


def lose_pending_events(worker):
    ProviderEvent.objects.filter(applied_at=None).delete()
    worker.run_jobs()


def test_ring_timer_survives_a_killed_worker(worker, call_target, group):
    caller = call_target(group)
    worker.drop_tasks()
    worker.advance_clock(20)

    run_sweeps(worker)

    assert caller.is_sent_to_voicemail()


def test_key_press_survives_a_killed_worker(worker, call_target, menu, employee):
    caller = call_target(menu)
    outside.press_key(caller.leg_id, "2")
    worker.drop_tasks()
    worker.advance_clock(2)

    run_sweeps(worker)

    assert caller.list_ringing_members() == [employee]


def test_menu_times_out_without_a_playback_ended_event(worker, call_target, menu, owner):
    caller = call_target(menu)
    worker.drop_tasks()
    worker.advance_clock(12)

    run_sweeps(worker)

    assert caller.list_ringing_members() == [owner]


def test_key_press_after_a_lost_one_is_applied(worker, call_target, menu, employee):
    caller = call_target(menu)
    outside.press_key(caller.leg_id, "5")
    lose_pending_events(worker)
    caller.press_keys("2")
    worker.advance_clock(2)

    run_sweeps(worker)

    assert caller.list_ringing_members() == [employee]


def test_call_ends_when_the_provider_no_longer_has_its_leg(
    worker, call_target, employee, employee_phone
):
    caller = call_target(employee)
    employee_phone.answer_call(caller.get_call())
    outside.hang_up(caller.leg_id)
    lose_pending_events(worker)

    reconcile_legs()

    assert caller.get_call().state == "ended"


def test_reconciling_leaves_a_ringing_call_alone(call_target, employee):
    caller = call_target(employee)

    reconcile_legs()

    assert caller.list_ringing_members() == [employee]


def test_leg_that_the_provider_refused_to_end_is_ended_later(call_target, employee, employee_phone):
    caller = call_target(employee)
    employee_phone.answer_call(caller.get_call())
    set_fault("hang_up_leg", "refuse")
    employee_phone.hang_up_call(caller.get_call())
    set_fault("hang_up_leg", None)

    reconcile_legs()

    assert caller.get_carrier_leg().state == "ended"


def test_command_that_timed_out_is_sent_again(worker, call_target, menu):
    set_fault("answer_leg", "stall")
    caller = call_target(menu)
    set_fault("answer_leg", None)
    worker.advance_clock(2)

    run_sweeps(worker)

    assert caller.get_carrier_leg().playback_source.endswith(".wav")


@pytest.mark.parametrize("fault", ["refuse", "stall"])
def test_call_that_the_provider_cannot_answer_is_logged_as_missed(worker, call_target, menu, fault):
    set_fault("answer_leg", fault)
    caller = call_target(menu)

    for _ in range(2):
        worker.advance_clock(2)
        run_sweeps(worker)

    assert (caller.get_call().state, caller.list_step_kinds()[-1]) == ("missed", "failed")

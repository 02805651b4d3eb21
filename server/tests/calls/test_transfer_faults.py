"""A provider fault during a transfer does not drop the caller."""

from dev.carrier import outside
from dev.carrier.faults import set_fault
from tests.calls.phones import MemberPhone


def test_refused_hold_leaves_the_caller_with_the_transferrer(
    caller, employee, employee_phone, teammate
):
    set_fault("unbridge_leg", "refuse")

    employee_phone.transfer_call(caller.get_call(), teammate, is_announced=True)

    assert (caller.get_peer(), caller.list_ringing_members()) == (employee, [])
    assert caller.get_call().state == "active"


def test_refused_hold_of_a_blind_transfer_rings_the_transferrer(
    caller, employee, employee_phone, teammate
):
    set_fault("unbridge_leg", "refuse")

    employee_phone.transfer_call(caller.get_call(), teammate, is_announced=False)

    assert caller.list_ringing_members() == [employee]


def test_refused_bridge_to_the_target_takes_a_voicemail(
    caller, employee_phone, teammate, teammate_phone
):
    employee_phone.transfer_call(caller.get_call(), teammate, is_announced=False)
    set_fault("transfer_call", "refuse")

    teammate_phone.answer_call(caller.get_call())

    assert caller.get_carrier_leg().playback_source == "voicemail"


def test_refused_bridge_is_not_logged_as_a_transfer(
    caller, employee, employee_phone, teammate, teammate_phone
):
    employee_phone.transfer_call(caller.get_call(), teammate, is_announced=False)
    set_fault("transfer_call", "refuse")

    teammate_phone.answer_call(caller.get_call())

    call = caller.get_call()
    assert (call.member, call.transferred_from) == (employee, None)


def test_target_whose_media_never_connects_gives_the_caller_back(
    worker, caller, employee, employee_phone, teammate, teammate_phone
):
    employee_phone.transfer_call(caller.get_call(), teammate, is_announced=True)
    teammate_phone.claim_call(caller.get_call())

    worker.advance_clock(10)

    assert caller.get_peer() == employee


def test_dropped_transferrer_leg_completes_the_transfer(
    worker, caller, employee, employee_phone, teammate, teammate_phone
):
    employee_phone.transfer_call(caller.get_call(), teammate, is_announced=True)
    teammate_phone.answer_call(caller.get_call())

    outside.hang_up(employee.legs.get().id)
    worker.run_jobs()

    assert caller.get_peer() == teammate


def test_refused_bridge_of_a_second_transfer_keeps_the_first(
    worker, caller, owner, employee, employee_phone, teammate, teammate_phone
):
    employee_phone.transfer_call(caller.get_call(), teammate, is_announced=False)
    teammate_phone.answer_call(caller.get_call())
    teammate_phone.transfer_call(caller.get_call(), owner, is_announced=False)
    set_fault("transfer_call", "refuse")

    MemberPhone(worker, owner).answer_call(caller.get_call())

    call = caller.get_call()
    assert (call.member, call.transferred_from) == (teammate, employee)

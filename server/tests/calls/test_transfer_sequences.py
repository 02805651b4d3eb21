"""Transfers that involve more than one call, transfer or device."""

import pytest

from tests.calls.phones import MemberPhone


@pytest.fixture
def owner_phone(worker, owner):
    return MemberPhone(worker, owner)


def test_target_can_transfer_the_caller_back(
    caller, employee, employee_phone, teammate, teammate_phone
):
    employee_phone.transfer_call(caller.get_call(), teammate, is_announced=False)
    teammate_phone.answer_call(caller.get_call())

    teammate_phone.transfer_call(caller.get_call(), employee, is_announced=False)
    employee_phone.answer_call(caller.get_call())

    assert (caller.get_peer(), caller.get_call().transferred_from) == (employee, teammate)


def test_second_transfer_to_one_member_returns_when_they_answer_the_first(
    caller, call_target, owner, owner_phone, employee_phone, teammate, teammate_phone
):
    second_caller = call_target(owner)
    owner_phone.answer_call(second_caller.get_call())
    employee_phone.transfer_call(caller.get_call(), teammate, is_announced=True)
    owner_phone.transfer_call(second_caller.get_call(), teammate, is_announced=True)

    teammate_phone.answer_call(caller.get_call())

    assert second_caller.get_peer() == owner


def test_targets_other_device_cannot_decline_an_answered_transfer(
    worker, caller, employee_phone, teammate, teammate_phone
):
    employee_phone.transfer_call(caller.get_call(), teammate, is_announced=False)
    teammate_phone.answer_call(caller.get_call())

    MemberPhone(worker, teammate).decline_call(caller.get_call())

    assert caller.get_peer() == teammate

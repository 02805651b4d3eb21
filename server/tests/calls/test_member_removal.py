import pytest
from django.http import Http404
from hypothesis import given, settings
from hypothesis import strategies as st

from deskbell.accounts.devices import set_push_token
from deskbell.businesses.models import Member
from deskbell.businesses.removal import remove_member
from deskbell.calls.models import Leg
from deskbell.calls.services import answer_call
from deskbell.calls.tasks import end_removed_member_legs
from dev.models import SentPush
from tests.support.concurrency import run_concurrently
from tests.support.properties import roll_back_example


@pytest.fixture
def complete_removal(worker):
    def remove_and_run_jobs(member):
        remove_member(member=member)
        worker.run_jobs()

    return remove_and_run_jobs


def test_ringing_call_goes_to_voicemail(call_target, employee, complete_removal):
    caller = call_target(employee)

    complete_removal(employee)

    assert caller.is_sent_to_voicemail()


@pytest.mark.usefixtures("owner_client")
def test_owner_hears_of_the_missed_call(call_target, owner, employee, complete_removal):
    set_push_token(device=owner.user.device_tokens.get(), push_token="maya-phone")
    caller = call_target(employee)
    complete_removal(employee)

    caller.hang_up()

    assert SentPush.objects.get(push_token="maya-phone").data["type"] == "call.missed"


def test_group_keeps_ringing_the_others(call_target, group, employee, teammate, complete_removal):
    caller = call_target(group)

    complete_removal(employee)

    assert caller.list_ringing_members() == [teammate]


def test_claimed_call_goes_to_voicemail(call_target, employee, employee_phone, complete_removal):
    caller = call_target(employee)
    employee_phone.claim_call(caller.get_call())

    complete_removal(employee)

    assert caller.is_sent_to_voicemail()


def test_active_call_ends_and_keeps_its_member(caller, employee, complete_removal):
    complete_removal(employee)

    call = caller.get_call()
    assert (call.state, call.member, caller.get_carrier_leg().state) == ("ended", employee, "ended")


def test_running_recording_is_saved_with_the_name(
    worker, caller, employee, employee_phone, owner_client, complete_removal
):
    employee_phone.start_recording(caller.get_call())
    worker.advance_clock(5)

    complete_removal(employee)

    (recording,) = owner_client.get(f"/calls/{caller.get_call().id}").json()["recordings"]
    assert recording["createdByName"] == "Theo Brandt"


def test_call_returns_from_a_removed_target(
    caller, employee, employee_phone, teammate, complete_removal
):
    employee_phone.transfer_call(caller.get_call(), teammate, is_announced=True)

    complete_removal(teammate)

    assert caller.get_peer() == employee


def test_consulted_target_gets_the_call_of_a_removed_transferrer(
    caller, employee, employee_phone, teammate, teammate_phone, complete_removal
):
    employee_phone.transfer_call(caller.get_call(), teammate, is_announced=True)
    teammate_phone.answer_call(caller.get_call())

    complete_removal(employee)

    assert (caller.get_peer(), caller.get_call().transferred_from) == (teammate, employee)


@pytest.mark.parametrize("is_announced", [False, True])
def test_declined_transfer_does_not_ring_a_removed_transferrer(
    caller, employee, employee_phone, teammate, teammate_phone, complete_removal, is_announced
):
    employee_phone.transfer_call(caller.get_call(), teammate, is_announced=is_announced)
    complete_removal(employee)

    teammate_phone.decline_call(caller.get_call())

    assert (caller.list_ringing_members(), caller.is_sent_to_voicemail()) == ([], True)


def test_extension_of_a_removed_member_is_unknown(call_target, menu, employee, complete_removal):
    complete_removal(employee)
    caller = call_target(menu)

    caller.press_keys(employee.extension)

    assert caller.list_step_kinds()[-1] == "unknown_entry"


def test_sweep_ends_the_leg_when_the_task_is_lost(worker, caller, employee):
    remove_member(member=employee)
    worker.drop_tasks()

    end_removed_member_legs()

    assert caller.get_call().state == "ended"


def test_answer_authenticated_before_the_removal_is_refused(call_target, employee):
    call = call_target(employee).get_call()
    remove_member(member=employee)

    with pytest.raises(Http404):
        answer_call(call_id=call.id, member=employee, device_id=employee.id)


@pytest.mark.django_db(transaction=True)
def test_answer_during_a_removal_ends_in_voicemail(
    worker, call_target, employee, employee_phone, owner_client
):
    caller = call_target(employee)
    path = f"/calls/{caller.get_call().id}/answer"

    answer_status, removal_status = run_concurrently(
        lambda: employee_phone.client.post(path).status_code,
        lambda: owner_client.delete(f"/members/{employee.id}").status_code,
    )
    worker.run_jobs()

    assert (answer_status in {200, 401, 404}, removal_status) == (True, 204)
    assert caller.is_sent_to_voicemail()


ACTIONS = ["answer", "decline", "transfer", "announce", "cancel", "remove"]


@pytest.fixture
def group_caller(call_target, group, employee_phone):
    """A caller of `group` who is talking to `employee`."""
    caller = call_target(group)
    employee_phone.answer_call(caller.get_call())
    return caller


@settings(max_examples=30)
@given(steps=st.lists(st.tuples(st.sampled_from(ACTIONS), st.booleans()), max_size=6))
def test_no_order_of_removals_leaves_the_caller_waiting(
    worker, group_caller, employee_phone, teammate_phone, complete_removal, steps
):
    phones = [employee_phone, teammate_phone]
    call = group_caller.get_call()
    with roll_back_example(worker):
        for action, is_teammate in [*steps, ("remove", False), ("remove", True)]:
            phone, other_member = phones[is_teammate], phones[not is_teammate].member
            if not Member.objects.filter(pk=phone.member.pk).exists():
                continue
            if action == "remove":
                complete_removal(phone.member)
                assert not phone.member.legs.exclude(state=Leg.State.ENDED).exists()
            elif action == "answer" and phone.member in group_caller.list_ringing_members():
                phone.answer_call(call)
            elif action == "decline":
                phone.decline_call(call)
            elif action == "cancel":
                phone.cancel_transfer(call)
            elif action in {"transfer", "announce"}:
                phone.transfer_call(call, other_member, is_announced=action == "announce")

        assert group_caller.get_call().ended_at or group_caller.is_sent_to_voicemail()

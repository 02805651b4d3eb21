from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from deskbell.calls.models import Call, Leg, QueuedCommand, RoutingState
from deskbell.telephony.events import CallDtmf, CallEnded, CallIncoming
from dev.models import CarrierLeg
from tests.calls.phones import CUSTOMER
from tests.support.properties import create_delivery_orders, deliver_events, roll_back_example

MEMBER_ACTIONS = ["claim", "answer", "answer", "decline", "hang_up", "cancel", "record"]
ACTIONS = st.one_of(
    st.tuples(st.just("press"), st.sampled_from(["1", "1", "2", "803", "7"])),
    st.tuples(st.sampled_from(MEMBER_ACTIONS), st.integers(0, 1)),
    st.tuples(st.sampled_from(["answer", "blind", "announced"]), st.integers(0, 1)),
    st.tuples(st.just("wait"), st.sampled_from([1, 9, 31])),
)
# The prefixes lead to the deeper states, which random actions alone seldom reach.
ACTION_PREFIXES = {
    "menu": [],
    "ringing": [("press", "1")],
    "recording": [("press", "1"), ("answer", 0), ("record", 0)],
    "blind_transfer": [("press", "1"), ("answer", 0), ("blind", 0)],
    "announced_transfer": [("press", "1"), ("answer", 0), ("announced", 0)],
    "consulting": [("press", "1"), ("answer", 0), ("announced", 0), ("answer", 1)],
}


def create_leg_events(number, digits):
    leg_id = uuid4()

    def get_fields(index):
        occurred_at = timezone.now() + timedelta(milliseconds=index)
        return {"event_id": str(index), "leg_id": leg_id, "occurred_at": occurred_at}

    return [
        CallIncoming(**get_fields(0), from_number=CUSTOMER, to_number=number.e164),
        *(
            CallDtmf(**get_fields(index), digit=digit, sequence=index)
            for index, digit in enumerate(digits, 1)
        ),
        CallEnded(**get_fields(len(digits) + 1)),
    ]


@settings(max_examples=25)
@given(order=create_delivery_orders(4))
def test_extension_rings_under_any_event_order(worker, number, menu, teammate, order):
    number.target = menu
    number.save()
    with roll_back_example(worker):
        deliver_events(worker, create_leg_events(number, "803"), order)

        assert Leg.objects.get(member__isnull=False, state="ringing").member == teammate


@settings(max_examples=25)
@given(order=create_delivery_orders(3))
def test_hang_up_leaves_one_missed_call_under_any_event_order(worker, number, menu, order):
    number.target = menu
    number.save()
    with roll_back_example(worker):
        deliver_events(worker, create_leg_events(number, "1"), order)

        assert Call.objects.get().state == "missed"


def run_action(worker, caller, phones, action):
    match action:
        case ("press", digits) if caller.get_carrier_leg().state == "answered":
            caller.press_keys(digits)
        case ("wait", seconds):
            worker.advance_clock(seconds)
        case ("claim", index):
            phones[index].claim_call(caller.get_call())
        case ("answer", index):
            leg = phones[index].claim_call(caller.get_call()).json()
            if leg.get("state") == "connecting":
                phones[index].connect_media(leg)
        case ("decline", index):
            phones[index].decline_call(caller.get_call())
        case ("hang_up", index):
            phones[index].hang_up_call(caller.get_call())
        case ("blind" | "announced" as mode, index):
            target = phones[1 - index].member
            phones[index].transfer_call(caller.get_call(), target, is_announced=mode == "announced")
        case ("cancel", index):
            phones[index].cancel_transfer(caller.get_call())
        case ("record", index):
            phones[index].start_recording(caller.get_call())


def assert_bridged_only_to_connected_member(caller):
    call = caller.get_call()
    is_connected = hasattr(call, "routing") and call.routing.phase == "connected"
    peers = CarrierLeg.objects.exclude(state="ended").filter(peer_id=caller.leg_id)
    peer_members = [Leg.objects.get(pk=peer.id).member for peer in peers]
    assert peer_members == ([call.member] if is_connected else [])


def assert_hang_up_ends_every_leg(caller):
    if caller.get_carrier_leg().state != "ended":
        caller.hang_up()

    assert not CarrierLeg.objects.exclude(state="ended").exists()
    assert not Leg.objects.exclude(state="ended").exists()
    assert not RoutingState.objects.exists()
    assert not QueuedCommand.objects.exists()


@pytest.mark.parametrize("prefix_name", ACTION_PREFIXES)
def test_caller_is_bridged_to_at_most_one_member_and_every_leg_ends(
    worker, call_target, menu, employee_phone, teammate_phone, prefix_name
):
    caller = call_target(menu)

    def run_and_check_actions(actions):
        for action in actions:
            run_action(worker, caller, [employee_phone, teammate_phone], action)
            assert_bridged_only_to_connected_member(caller)

    # With one seed, every prefix would get the same examples.
    @seed(prefix_name)
    @settings(max_examples=14)
    @given(actions=st.lists(ACTIONS, min_size=2, max_size=7))
    def check_example(actions):
        with roll_back_example(worker):
            run_and_check_actions(actions)
            assert_hang_up_ends_every_leg(caller)

    run_and_check_actions(ACTION_PREFIXES[prefix_name])
    check_example()

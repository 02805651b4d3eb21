"""What it means for a call when one of its legs is claimed, answered or ended."""

from uuid import UUID

from deskbell.calls.models import Call, CallStep, Leg, RoutingState
from deskbell.calls.routing.commands import BridgeLegs, DialLeg
from deskbell.calls.routing.ending import end_call
from deskbell.calls.routing.locked_call import LockedCall
from deskbell.calls.routing.targets import route_to_no_answer_target
from deskbell.calls.routing.transfers import handle_transfer_answer, handle_transfer_leg_end
from deskbell.telephony.provider import Prompt

CONNECT_SECONDS = 10
OUTBOUND_RING_SECONDS = 60


def claim_call(locked: LockedCall, leg: Leg, *, device_id: UUID) -> None:
    """Give the call to the member of `leg`, and wait for their device to connect its media."""
    if not locked.call.transfer:
        locked.call.member = leg.member
    leg.device_id = device_id
    locked.set_leg_state(leg, Leg.State.CONNECTING)
    for other_leg in locked.list_member_legs(Leg.State.RINGING):
        locked.end_leg(other_leg, Leg.EndReason.ANSWERED_ELSEWHERE)
    locked.queue_command(
        DialLeg(leg_id=leg.id, from_number=locked.call.number.e164, to_number=None)
    )
    locked.set_phase(RoutingState.Phase.CONNECTING, timeout_seconds=CONNECT_SECONDS)


def handle_leg_answer(locked: LockedCall, leg: Leg) -> None:
    is_outbound = locked.call.direction == Call.Direction.OUT
    if leg.state == Leg.State.CONNECTING:
        locked.set_leg_state(leg, Leg.State.CONNECTED)
        if locked.call.transfer:
            handle_transfer_answer(locked, leg)
        elif is_outbound:
            _dial_remote_party(locked)
        else:
            locked.answer_caller()
            _bridge_call(locked, answering_leg=leg)
    elif is_outbound and leg.member is None and leg.state == Leg.State.RINGING:
        locked.set_leg_state(leg, Leg.State.CONNECTED)
        _bridge_call(locked, answering_leg=leg)


def handle_leg_end(locked: LockedCall, leg: Leg, reason: Leg.EndReason) -> None:
    if leg.state == Leg.State.ENDED:
        return
    if locked.call.transfer and leg.member is not None:
        handle_transfer_leg_end(locked, leg, reason)
        return
    is_inbound = locked.call.direction == Call.Direction.IN
    is_outbound_ringing = not is_inbound and leg.state == Leg.State.RINGING
    if is_outbound_ringing and reason == Leg.EndReason.HUNG_UP:
        reason = Leg.EndReason.NO_ANSWER
    locked.add_end_step(leg, reason)
    locked.end_leg(leg, reason)

    if leg.member is None or not is_inbound or locked.call.state == Call.State.ACTIVE:
        end_call(locked, Leg.EndReason.FAILED if reason == Leg.EndReason.FAILED else None)
    elif not locked.list_member_legs(Leg.State.RINGING):
        locked.call.member = None
        route_to_no_answer_target(locked)


def _dial_remote_party(locked: LockedCall) -> None:
    leg = Leg(member=None, state=Leg.State.RINGING)
    locked.add_leg(leg)
    locked.play_audio(Prompt.RINGBACK)
    locked.queue_command(
        DialLeg(leg_id=leg.id, from_number=locked.call.number.e164, to_number=locked.call.remote)
    )
    locked.set_phase(RoutingState.Phase.DIALING, timeout_seconds=OUTBOUND_RING_SECONDS)


def _bridge_call(locked: LockedCall, *, answering_leg: Leg) -> None:
    (member_leg,) = locked.list_member_legs(Leg.State.CONNECTED)
    locked.stop_playback()
    locked.queue_command(BridgeLegs(leg_id=member_leg.id, peer_leg_id=locked.get_remote_leg().id))
    locked.call.state = Call.State.ACTIVE
    locked.call.answered_at = locked.occurred_at
    locked.add_step(CallStep.Kind.ANSWERED, *answering_leg.list_names())
    locked.set_phase(RoutingState.Phase.CONNECTED)

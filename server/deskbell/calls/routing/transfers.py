"""Transfers. While `call.transfer` is set, the caller is on hold and `call.member` is transferring.

A transfer is announced while the transferrer's leg is connected, and blind once it has ended.
"""

from uuid import UUID

from deskbell.businesses.models import Member
from deskbell.calls.models import Call, CallStep, Leg, RoutingState
from deskbell.calls.routing.commands import BridgeLegs, TransferCall, UnbridgeLeg
from deskbell.calls.routing.locked_call import LockedCall
from deskbell.calls.routing.recording import is_announcing, stop_recording
from deskbell.calls.routing.targets import MEMBER_RING_SECONDS, route_to_target
from deskbell.telephony.provider import Prompt

State = Call.TransferState


def start_transfer(locked: LockedCall, leg: Leg, *, target: Member, is_announced: bool) -> None:
    locked.queue_command(UnbridgeLeg(leg_id=locked.get_remote_leg().id))
    if not is_announcing(locked):
        locked.play_audio(Prompt.HOLD)
    locked.call.transfer = {"target_id": str(target.id), "target_name": target.display_name}
    locked.add_participants([target])
    locked.add_step(CallStep.Kind.STARTED_TRANSFER, *leg.list_names(), target.display_name)
    _ring_member(locked, target, State.RINGING)
    if not is_announced:
        locked.end_leg(leg, Leg.EndReason.TRANSFERRED)


def handle_announcement_end(locked: LockedCall) -> None:
    """Start the hold music that would have cut the recording announcement short."""
    locked.routing.announcement_id = None
    if locked.call.transfer and locked.routing.playback_id is None:
        locked.play_audio(Prompt.HOLD)


def handle_transfer_answer(locked: LockedCall, leg: Leg) -> None:
    """Act on the media of the target's `leg`, or of the transferrer's new one, having connected."""
    transferrer_leg = _find_transferrer_leg(locked)
    if leg == transferrer_leg:
        _resume_call(locked, leg)
    elif transferrer_leg is None:
        _complete_transfer(locked, leg)
    else:
        locked.queue_command(BridgeLegs(leg_id=leg.id, peer_leg_id=transferrer_leg.id))
        _set_state(locked, State.CONSULTING)
        locked.set_phase(RoutingState.Phase.CONSULTING)


def handle_transfer_leg_end(locked: LockedCall, leg: Leg, reason: Leg.EndReason) -> None:
    """End a member's `leg`, and decide who has the caller now."""
    if leg != _find_transferrer_leg(locked):
        locked.add_end_step(leg, reason)
        locked.end_leg(leg, reason)
        if _get_state(locked) == State.RETURNING:
            _send_to_voicemail(locked)
        else:
            _return_call(locked)
        return

    locked.end_leg(leg, Leg.EndReason.TRANSFERRED)
    if _get_state(locked) == State.CONSULTING:
        (target_leg,) = locked.list_member_legs(Leg.State.CONNECTED)
        _complete_transfer(locked, target_leg)


def handle_hold_failure(locked: LockedCall) -> None:
    """Abort the transfer, since the provider did not put the caller on hold."""
    for leg in locked.list_member_legs(Leg.State.RINGING, *Leg.BUSY_STATES):
        if leg.member != locked.call.member:
            handle_transfer_leg_end(locked, leg, Leg.EndReason.FAILED)


def handle_bridge_failure(
    locked: LockedCall, leg: Leg, *, previous_transferrer_id: UUID | None
) -> None:
    """Take a voicemail, since the provider did not bridge the held caller to `leg`."""
    last_step = locked.call.steps.last()
    if last_step and last_step.kind == CallStep.Kind.TRANSFERRED:
        members_by_id = {other_leg.member_id: other_leg.member for other_leg in locked.legs}
        locked.call.member = locked.call.transferred_from
        locked.call.transferred_from = members_by_id.get(previous_transferrer_id)
        last_step.delete()
    locked.add_end_step(leg, Leg.EndReason.FAILED)
    locked.end_leg(leg, Leg.EndReason.FAILED)
    _send_to_voicemail(locked)


def cancel_transfer(locked: LockedCall) -> None:
    if _get_state(locked) == State.RETURNING:
        return
    for leg in locked.legs:
        if leg.member not in (None, locked.call.member):
            locked.end_leg(leg, Leg.EndReason.CALL_ENDED)
    locked.add_step(CallStep.Kind.CANCELLED_TRANSFER)
    _return_call(locked)


def _return_call(locked: LockedCall) -> None:
    transferrer = locked.call.member
    if transferrer_leg := _find_transferrer_leg(locked):
        _resume_call(locked, transferrer_leg)
    elif transferrer is None or transferrer.is_removed or _is_on_another_call(locked, transferrer):
        _send_to_voicemail(locked)
    else:
        locked.add_step(CallStep.Kind.RANG, transferrer.display_name)
        _ring_member(locked, transferrer, State.RETURNING)


def _resume_call(locked: LockedCall, transferrer_leg: Leg) -> None:
    locked.add_step(CallStep.Kind.RETURNED, *transferrer_leg.list_names())
    _bridge_caller(locked, transferrer_leg)


def _complete_transfer(locked: LockedCall, target_leg: Leg) -> None:
    _bridge_caller(locked, target_leg)
    locked.call.transferred_from, locked.call.member = locked.call.member, target_leg.member
    locked.add_step(CallStep.Kind.TRANSFERRED, *target_leg.list_names())


def _bridge_caller(locked: LockedCall, leg: Leg) -> None:
    locked.stop_playback()
    locked.queue_command(
        TransferCall(
            leg_id=leg.id,
            remote_leg_id=locked.get_remote_leg().id,
            previous_transferrer_id=locked.call.transferred_from_id,
        )
    )
    locked.call.transfer = None
    locked.set_phase(RoutingState.Phase.CONNECTED)


def _send_to_voicemail(locked: LockedCall) -> None:
    locked.call.transfer = None
    stop_recording(locked)
    route_to_target(locked, None)


def _ring_member(locked: LockedCall, member: Member, state: State) -> None:
    _set_state(locked, state)
    locked.add_leg(Leg(member=member, state=Leg.State.RINGING))
    locked.set_phase(RoutingState.Phase.RINGING, timeout_seconds=MEMBER_RING_SECONDS)


def _find_transferrer_leg(locked: LockedCall) -> Leg | None:
    return locked.find_member_leg(locked.call.member, Leg.State.CONNECTED)


def _is_on_another_call(locked: LockedCall, member: Member) -> bool:
    return member.legs.filter(state__in=Leg.BUSY_STATES).exclude(call=locked.call).exists()


def _get_state(locked: LockedCall) -> State:
    return State((locked.call.transfer or {})["state"])


def _set_state(locked: LockedCall, state: State) -> None:
    locked.call.transfer = {**(locked.call.transfer or {}), "state": state}

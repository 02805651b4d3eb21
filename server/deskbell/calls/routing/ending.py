from deskbell.calls.models import Call, Leg, RoutingState
from deskbell.calls.routing.locked_call import LockedCall
from deskbell.calls.routing.recording import RECORDING_READY_SECONDS, stop_recording


def end_call(locked: LockedCall, reason: Leg.EndReason | None = None) -> None:
    """End every leg that is still up, with `reason` or else CALL_ENDED."""
    call = locked.call
    if call.ended_at is not None:
        return
    stop_recording(locked)
    for leg in locked.legs:
        locked.end_leg(leg, reason or Leg.EndReason.CALL_ENDED)
    call.ended_at = locked.occurred_at
    call.transfer = None
    if locked.routing.phase == RoutingState.Phase.TEXT_SENT_PROMPT:
        call.state = Call.State.TEXTED
    elif call.direction == Call.Direction.IN and call.answered_at is None:
        call.state = Call.State.MISSED
        call.member = None
    else:
        call.state = Call.State.ENDED

    if locked.routing.phase == RoutingState.Phase.VOICEMAIL_RECORDING:
        locked.set_phase(
            RoutingState.Phase.VOICEMAIL_SAVING, timeout_seconds=RECORDING_READY_SECONDS
        )
    else:
        locked.set_phase(RoutingState.Phase.FINISHED)

from deskbell.calls.models import Call, Leg, RoutingState
from deskbell.calls.routing.locked_call import LockedCall
from deskbell.calls.routing.recording import (
    RECORDING_READY_SECONDS,
    find_running_recording_id,
    mark_recording_stopped,
)

VOICEMAIL_PHASES = (
    RoutingState.Phase.VOICEMAIL_GREETING,
    RoutingState.Phase.VOICEMAIL_PROMPT,
    RoutingState.Phase.VOICEMAIL_RECORDING,
)


def end_call(locked: LockedCall, reason: Leg.EndReason | None = None) -> None:
    """End every leg that is still up, with `reason` or else CALL_ENDED."""
    call = locked.call
    if call.ended_at is not None:
        return
    if recording_id := find_running_recording_id(locked):
        # It stops with the remote leg. A StopRecording that failed would delay the hang-ups.
        mark_recording_stopped(locked, recording_id)
    for leg in locked.legs:
        locked.end_leg(leg, reason or Leg.EndReason.CALL_ENDED)
    call.ended_at = locked.occurred_at
    call.transfer = None
    # A failed transfer sends an answered call to voicemail.
    is_unanswered = call.answered_at is None or locked.routing.phase in VOICEMAIL_PHASES
    if locked.routing.phase == RoutingState.Phase.TEXT_SENT_PROMPT:
        call.state = Call.State.TEXTED
    elif call.direction == Call.Direction.IN and is_unanswered:
        call.state = Call.State.MISSED
        if call.answered_at is None:
            call.member = None
    else:
        call.state = Call.State.ENDED

    if locked.routing.phase == RoutingState.Phase.VOICEMAIL_RECORDING:
        locked.set_phase(
            RoutingState.Phase.VOICEMAIL_SAVING, timeout_seconds=RECORDING_READY_SECONDS
        )
    else:
        locked.set_phase(RoutingState.Phase.FINISHED)

"""What happens to a call when the provider does not carry out one of its commands."""

from deskbell.calls.models import Leg, RoutingState
from deskbell.calls.routing.commands import (
    Command,
    StartCallRecording,
    StopRecording,
    TransferCall,
    UnbridgeLeg,
)
from deskbell.calls.routing.legs import handle_leg_end
from deskbell.calls.routing.locked_call import LockedCall
from deskbell.calls.routing.recording import mark_recording_stopped
from deskbell.calls.routing.transfers import (
    handle_announcement_end,
    handle_bridge_failure,
    handle_hold_failure,
)
from deskbell.telephony.provider import Prompt


def handle_command_failure(locked: LockedCall, command: Command, *, has_timed_out: bool) -> None:
    """`has_timed_out` means that an attempt may have taken effect at the provider."""
    leg = locked.get_leg(command.leg_id)
    is_bridged = (
        leg.state == Leg.State.CONNECTED and locked.routing.phase == RoutingState.Phase.CONNECTED
    )
    match command:
        case StartCallRecording():
            _abort_recording(locked, command, has_timed_out=has_timed_out)
        case UnbridgeLeg():
            handle_hold_failure(locked)
        case TransferCall() if is_bridged:
            handle_bridge_failure(
                locked, leg, previous_transferrer_id=command.previous_transferrer_id
            )
        case _:
            handle_leg_end(locked, leg, Leg.EndReason.FAILED)


def _abort_recording(
    locked: LockedCall, command: StartCallRecording, *, has_timed_out: bool
) -> None:
    mark_recording_stopped(locked, command.recording_id)
    if has_timed_out:
        locked.queue_command(
            StopRecording(leg_id=command.leg_id, recording_id=command.recording_id)
        )
    if locked.call.recording_started_at is None:
        # The queued announcement would tell both parties of a recording that does not exist.
        locked.call.queued_commands.filter(payload__source=Prompt.RECORDING).delete()
        handle_announcement_end(locked)

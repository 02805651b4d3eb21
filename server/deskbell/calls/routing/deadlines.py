"""What happens when the deadline of a call's current phase passes."""

from deskbell.calls.models import CallStep, Leg, RoutingState
from deskbell.calls.routing.ending import end_call
from deskbell.calls.routing.legs import handle_leg_end
from deskbell.calls.routing.locked_call import LockedCall
from deskbell.calls.routing.menus import handle_menu_timeout
from deskbell.calls.routing.targets import play_beep, record_voicemail, route_to_no_answer_target

VOICEMAIL_RETRY_SECONDS = 15


def handle_deadline(locked: LockedCall) -> None:
    match locked.routing.phase:
        case RoutingState.Phase.MENU:
            handle_menu_timeout(locked)
        case RoutingState.Phase.RINGING if locked.call.transfer:
            (leg,) = locked.list_member_legs(Leg.State.RINGING)
            handle_leg_end(locked, leg, Leg.EndReason.NO_ANSWER)
        case RoutingState.Phase.RINGING:
            for leg in locked.list_member_legs(Leg.State.RINGING):
                locked.end_leg(leg, Leg.EndReason.NO_ANSWER)
            locked.add_step(CallStep.Kind.NO_ANSWER)
            route_to_no_answer_target(locked)
        case RoutingState.Phase.CONNECTING:
            (leg,) = locked.list_member_legs(Leg.State.CONNECTING)
            handle_leg_end(locked, leg, Leg.EndReason.FAILED)
        case RoutingState.Phase.DIALING:
            handle_leg_end(locked, locked.get_remote_leg(), Leg.EndReason.NO_ANSWER)
        case RoutingState.Phase.VOICEMAIL_GREETING:
            play_beep(locked)
        case RoutingState.Phase.VOICEMAIL_PROMPT:
            record_voicemail(locked)
        case RoutingState.Phase.VOICEMAIL_RECORDING | RoutingState.Phase.TEXT_SENT_PROMPT:
            end_call(locked)
        case RoutingState.Phase.VOICEMAIL_SAVING:
            locked.set_phase(
                RoutingState.Phase.VOICEMAIL_SAVING, timeout_seconds=VOICEMAIL_RETRY_SECONDS
            )

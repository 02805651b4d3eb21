"""Collects a caller's digits while the call is in a menu."""

from deskbell.businesses.models import Member
from deskbell.calls.models import CallStep, RoutingState
from deskbell.calls.routing.locked_call import LockedCall
from deskbell.calls.routing.targets import play_greeting, play_prompt, route_to_target
from deskbell.messaging.receptionist_texts import queue_receptionist_text
from deskbell.receptionist.models import Menu, Target, get_target_name
from deskbell.telephony.provider import Prompt

INTER_DIGIT_SECONDS = 3


def handle_digit(locked: LockedCall, digit: str) -> None:
    menu = locked.routing.menu
    if menu is None:
        handle_menu_timeout(locked)
        return

    locked.stop_playback()
    digits = locked.routing.digits = locked.routing.digits + digit
    if option := menu.options.filter(key=digits).first():
        if option.text_body:
            _text_caller(locked, menu, body=option.text_body)
        else:
            _accept_entry(locked, CallStep.Kind.PRESSED_KEY, option.target)
        return
    if not (menu.allow_extension_dial and digits.isdigit()):
        _reject_entry(locked, menu)
        return

    # No extension is a prefix of another, so a match needs no further digit.
    members = {
        member.extension: member for member in Member.objects.filter(business_id=menu.business_id)
    }
    if digits in members:
        _accept_entry(locked, CallStep.Kind.DIALED_EXTENSION, members[digits])
    elif len(digits) >= max(map(len, members)):
        _reject_entry(locked, menu)
    else:
        locked.set_phase(RoutingState.Phase.MENU, timeout_seconds=INTER_DIGIT_SECONDS)


def handle_greeting_end(locked: LockedCall) -> None:
    if menu := locked.routing.menu:
        locked.set_phase(RoutingState.Phase.MENU, timeout_seconds=menu.timeout_sec)


def handle_menu_timeout(locked: LockedCall) -> None:
    """Apply the timeout action, or voicemail if the menu was deleted during the call."""
    menu = locked.routing.menu
    if menu and locked.routing.digits:
        _reject_entry(locked, menu)
    else:
        locked.add_step(CallStep.Kind.NO_ENTRY)
        route_to_target(locked, menu.target if menu else None)


def _accept_entry(locked: LockedCall, kind: CallStep.Kind, target: Target) -> None:
    locked.call.pressed_digits = locked.routing.digits
    locked.call.route_name = get_target_name(target)
    locked.add_step(kind, locked.call.route_name, digits=locked.routing.digits)
    route_to_target(locked, target)


def _text_caller(locked: LockedCall, menu: Menu, *, body: str) -> None:
    digits = locked.routing.digits
    if queue_receptionist_text(locked.call, body=body):
        locked.call.pressed_digits, locked.call.route_name = digits, ""
        locked.add_step(CallStep.Kind.SENT_TEXT, digits=digits)
        play_prompt(locked, Prompt.TEXT_SENT, phase=RoutingState.Phase.TEXT_SENT_PROMPT)
    else:
        locked.add_step(CallStep.Kind.CANNOT_TEXT, digits=digits)
        route_to_target(locked, menu.target)


def _reject_entry(locked: LockedCall, menu: Menu) -> None:
    locked.add_step(CallStep.Kind.UNKNOWN_ENTRY, digits=locked.routing.digits)
    if locked.routing.has_replayed_greeting:
        route_to_target(locked, menu.target)
    else:
        locked.routing.has_replayed_greeting = True
        play_greeting(locked, menu)

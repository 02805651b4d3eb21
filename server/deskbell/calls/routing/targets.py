"""Sends an incoming call to a menu, a member, a ring group or voicemail."""

from collections.abc import Sequence
from uuid import uuid4

from deskbell.businesses.models import Member
from deskbell.calls.models import CallStep, Leg, RoutingState
from deskbell.calls.routing.commands import StartRecording
from deskbell.calls.routing.locked_call import LockedCall
from deskbell.core.media import sign_media_url
from deskbell.receptionist.models import Greeting, Menu, RingGroup, Target, get_target_name
from deskbell.telephony.provider import Prompt

MAX_HOP_COUNT = 10
MEMBER_RING_SECONDS = 30
MAX_VOICEMAIL_SECONDS = 120
# These two set the deadline that takes over when a `playback.ended` event is lost.
MAX_PROMPT_SECONDS = 10
PLAYBACK_GRACE_SECONDS = 3


def route_to_target(locked: LockedCall, target: Target) -> None:
    locked.routing.hop_count += 1
    if target is None or locked.routing.hop_count > MAX_HOP_COUNT:
        _send_to_voicemail(locked)
    elif isinstance(target, Menu):
        _enter_menu(locked, target)
    elif isinstance(target, RingGroup):
        locked.routing.group = target
        members = list(target.members.order_by("created_at"))
        _ring_members(locked, members, name=target.name, ring_seconds=target.ring_sec)
    else:
        locked.routing.group = None
        name = get_target_name(target)
        _ring_members(locked, [target], name=name, ring_seconds=MEMBER_RING_SECONDS)


def route_to_no_answer_target(locked: LockedCall) -> None:
    group = locked.routing.group
    route_to_target(locked, group.target if group else None)


def play_greeting(locked: LockedCall, menu: Menu) -> None:
    greeting = menu.greeting
    locked.routing.digits = ""
    locked.play_audio(sign_media_url(greeting.audio) if greeting else Prompt.MENU)
    playback_seconds = greeting.duration_sec if greeting else MAX_PROMPT_SECONDS
    locked.set_phase(
        RoutingState.Phase.MENU,
        timeout_seconds=playback_seconds + PLAYBACK_GRACE_SECONDS + menu.timeout_sec,
    )


def play_prompt(locked: LockedCall, prompt: Prompt, *, phase: RoutingState.Phase) -> None:
    locked.play_audio(prompt)
    locked.set_phase(phase, timeout_seconds=MAX_PROMPT_SECONDS + PLAYBACK_GRACE_SECONDS)


def play_beep(locked: LockedCall) -> None:
    play_prompt(locked, Prompt.BEEP, phase=RoutingState.Phase.VOICEMAIL_PROMPT)


def record_voicemail(locked: LockedCall) -> None:
    locked.stop_playback()
    recording_id = locked.call.voicemail_recording_id = uuid4()
    locked.queue_command(
        StartRecording(leg_id=locked.get_remote_leg().id, recording_id=recording_id)
    )
    locked.set_phase(RoutingState.Phase.VOICEMAIL_RECORDING, timeout_seconds=MAX_VOICEMAIL_SECONDS)


def _enter_menu(locked: LockedCall, menu: Menu) -> None:
    locked.routing.menu = menu
    locked.routing.has_replayed_greeting = False
    locked.add_step(CallStep.Kind.HEARD_MENU, menu.name)
    locked.answer_caller()
    play_greeting(locked, menu)


def _ring_members(
    locked: LockedCall, members: Sequence[Member], *, name: str, ring_seconds: int
) -> None:
    joined_members = [member for member in members if member.user_id is not None]
    locked.add_participants(joined_members)
    locked.call.route_name = locked.call.route_name or name
    available_members = _select_available_members(locked, joined_members)
    if not available_members:
        locked.add_step(CallStep.Kind.UNAVAILABLE, name)
        route_to_no_answer_target(locked)
        return

    for member in available_members:
        locked.add_leg(Leg(member=member, state=Leg.State.RINGING))
    locked.add_step(CallStep.Kind.RANG, *(member.display_name for member in available_members))
    # A caller who has not been answered yet hears their own carrier's ringback.
    if locked.get_remote_leg().state == Leg.State.CONNECTED:
        locked.play_audio(Prompt.RINGBACK)
    locked.set_phase(RoutingState.Phase.RINGING, timeout_seconds=ring_seconds)


def _select_available_members(locked: LockedCall, members: Sequence[Member]) -> list[Member]:
    """Return the online `members` who are on no other call and have not declined this one."""
    busy_legs = Leg.objects.filter(member__in=members, state__in=Leg.BUSY_STATES)
    excluded_ids = {
        *busy_legs.exclude(call=locked.call).values_list("member_id", flat=True),
        *(leg.member_id for leg in locked.legs if leg.end_reason == Leg.EndReason.DECLINED),
    }
    return [
        member
        for member in members
        if member.status == Member.Status.ONLINE and member.id not in excluded_ids
    ]


def _send_to_voicemail(locked: LockedCall) -> None:
    locked.add_step(CallStep.Kind.SENT_TO_VOICEMAIL)
    locked.answer_caller()
    if greeting := Greeting.objects.filter(voicemail_business=locked.call.business_id).first():
        locked.play_audio(sign_media_url(greeting.audio))
        locked.set_phase(
            RoutingState.Phase.VOICEMAIL_GREETING,
            timeout_seconds=greeting.duration_sec + PLAYBACK_GRACE_SECONDS,
        )
    else:
        play_prompt(locked, Prompt.VOICEMAIL, phase=RoutingState.Phase.VOICEMAIL_PROMPT)

from collections.abc import Iterable
from math import ceil
from uuid import UUID

from django.utils import timezone

from deskbell.calls.models import Call, Leg, RoutingState
from deskbell.calls.routing.locked_call import LockedCall
from deskbell.calls.selectors import list_viewer_ids
from deskbell.notifications.messages import PushChannel, PushMessage
from deskbell.notifications.services import send_push

PUSH_KINDS = {
    Call.State.RINGING: ("call.incoming", "Business call", PushChannel.INCOMING_CALLS),
    Call.State.ACTIVE: ("call.incoming", "Business call", PushChannel.INCOMING_CALLS),
    Call.State.MISSED: ("call.missed", "Missed business call", PushChannel.MISSED_CALLS),
    Call.State.VOICEMAIL: ("call.voicemail", "New voicemail", PushChannel.MISSED_CALLS),
}


def send_call_pushes(locked: LockedCall) -> None:
    """Notify the members whose phones have started to ring, or who have just missed the call."""
    call = locked.call
    ringing_ids = [
        leg.member_id
        for leg in locked.changed_legs.values()
        if leg.member_id is not None and leg.state == Leg.State.RINGING
    ]
    if ringing_ids and locked.routing.deadline_at:
        ring_seconds = ceil((locked.routing.deadline_at - timezone.now()).total_seconds())
        _send_call_push(call, ringing_ids, ttl_seconds=ring_seconds)
    elif _has_just_finished(locked) and call.state in Call.UNANSWERED_STATES:
        _send_call_push(call, call.participant_ids or list_viewer_ids(call))


def _has_just_finished(locked: LockedCall) -> bool:
    # A call whose start and end are applied together has steps, but never had a stored phase.
    was_unfinished = locked.previous_phase != RoutingState.Phase.FINISHED or bool(locked.new_steps)
    return was_unfinished and locked.routing.phase == RoutingState.Phase.FINISHED


def _send_call_push(
    call: Call, member_ids: Iterable[UUID], *, ttl_seconds: int | None = None
) -> None:
    push_type, description, channel = PUSH_KINDS[Call.State(call.state)]
    if call.transfer and call.member:
        is_returning = call.transfer["state"] == Call.TransferState.RETURNING
        sender_name = call.member.display_name
        description = "Transfer not answered" if is_returning else f"Transfer from {sender_name}"
    message = PushMessage(
        title=call.get_remote_name(),
        body=f"{description} · {call.number.label}",
        data={"type": push_type, "callId": str(call.id)},
        channel=channel,
        ttl_seconds=ttl_seconds,
    )
    send_push(member_ids=member_ids, message=message)

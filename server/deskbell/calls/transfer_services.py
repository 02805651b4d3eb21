"""What a member can do with a transfer."""

from uuid import UUID

from deskbell.businesses.models import Member
from deskbell.calls.models import Leg
from deskbell.calls.routing.legs import handle_leg_end
from deskbell.calls.routing.transactions import change_call
from deskbell.calls.routing.transfers import cancel_transfer, start_transfer
from deskbell.calls.services import check_not_busy, get_bridged_leg, get_latest_leg
from deskbell.core.errors import ConflictError


def transfer_call(*, call_id: UUID, member: Member, target: Member, is_announced: bool) -> Leg:
    with change_call(call_id) as locked:
        transfer = locked.call.transfer or {}
        is_repeated = locked.call.member == member and transfer.get("target_id") == str(target.id)
        if not is_repeated:
            leg = get_bridged_leg(locked, member)
            _check_target(target, member)
            start_transfer(locked, leg, target=target, is_announced=is_announced)
    return get_latest_leg(call_id, member)


def cancel_call_transfer(*, call_id: UUID, member: Member) -> Leg:
    """Take the caller back. After a blind transfer, the call rings for `member` again."""
    with change_call(call_id) as locked:
        if locked.call.transfer and locked.call.member == member:
            if not locked.find_member_leg(member, *Leg.BUSY_STATES):
                check_not_busy(member)
            cancel_transfer(locked)
    return get_latest_leg(call_id, member)


def complete_call_transfer(*, call_id: UUID, member: Member) -> Leg:
    """Leave the call to the target. Unlike a hang-up, it never ends a call that has come back."""
    with change_call(call_id) as locked:
        leg = locked.find_member_leg(member, Leg.State.CONNECTED)
        if leg and locked.call.transfer and locked.call.member == member:
            handle_leg_end(locked, leg, Leg.EndReason.HUNG_UP)
    return get_latest_leg(call_id, member)


def _check_target(target: Member, member: Member) -> None:
    name = target.display_name
    if target == member:
        raise ConflictError("That’s your own extension.", code="target_is_self")
    if target.user_id is None:
        raise ConflictError(f"{name} hasn’t joined Deskbell yet.", code="target_not_joined")
    if target.status != Member.Status.ONLINE:
        raise ConflictError(f"{name} is offline.", code="target_offline")
    if target.legs.filter(state__in=Leg.BUSY_STATES).exists():
        raise ConflictError(f"{name} is on another call.", code="target_busy")

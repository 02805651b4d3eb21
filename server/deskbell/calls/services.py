"""What a member can do with a call."""

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import NotFound, ValidationError

from deskbell.businesses.models import Member
from deskbell.calls.models import Call, CallStep, Leg, RoutingState
from deskbell.calls.routing.legs import claim_call, handle_leg_end
from deskbell.calls.routing.locked_call import LockedCall
from deskbell.calls.routing.transactions import (
    change_call,
    enqueue_command_sender,
    flush_queued_commands,
)
from deskbell.calls.selectors import list_legs
from deskbell.core.errors import ConflictError
from deskbell.core.phone_numbers import is_allowed_destination
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.realtime.publishing import (
    Resource,
    publish_member_resource_change,
)
from deskbell.telephony.api_errors import use_provider_in_request
from deskbell.telephony.provider import LegEndedError


def place_call(
    *, call_id: UUID, member: Member, device_id: UUID, number: PhoneNumber, remote: str
) -> Leg:
    """Start an outbound call, or return the leg of the one that `call_id` already started."""
    if number.state != PhoneNumber.State.ACTIVE:
        raise ConflictError(f"{number.label} can’t make calls right now.", code="number_inactive")
    if not is_allowed_destination(remote):
        message = "Deskbell can’t call premium-rate numbers or numbers in this region."
        raise ValidationError({"to": message}, code="destination_not_allowed")

    with transaction.atomic():
        _lock_member(member)
        if Call.objects.filter(pk=call_id).exists():
            return get_latest_leg(call_id, member)
        check_not_busy(member)
        Call.objects.create(
            id=call_id,
            business_id=member.business_id,
            number=number,
            direction=Call.Direction.OUT,
            remote=remote,
        )
        with change_call(call_id, send_commands=flush_queued_commands) as locked:
            leg = Leg(member=member)
            locked.add_leg(leg)
            locked.add_participants([member])
            locked.add_step(CallStep.Kind.PLACED, member.display_name)
            claim_call(locked, leg, device_id=device_id)
    _stop_ringing(member)
    return get_latest_leg(call_id, member)


def answer_call(*, call_id: UUID, member: Member, device_id: UUID) -> Leg:
    """Claim the call if it still rings for `member`. The call's row lock picks the one winner."""
    with transaction.atomic():
        _lock_member(member)
        # The app connects its media on the response, so the provider must have the leg by then.
        with change_call(call_id, send_commands=flush_queued_commands) as locked:
            if leg := locked.find_member_leg(member, Leg.State.RINGING):
                check_not_busy(member)
                claim_call(locked, leg, device_id=device_id)
    if leg:
        _stop_ringing(member)
    return get_latest_leg(call_id, member)


def decline_call(*, call_id: UUID, member: Member) -> Leg:
    with change_call(call_id, send_commands=enqueue_command_sender) as locked:
        if leg := locked.find_member_leg(member, Leg.State.RINGING):
            handle_leg_end(locked, leg, Leg.EndReason.DECLINED)
    return get_latest_leg(call_id, member)


def hang_up_call(*, call_id: UUID, member: Member) -> Leg:
    with change_call(call_id, send_commands=enqueue_command_sender) as locked:
        if leg := locked.find_member_leg(member, *Leg.BUSY_STATES):
            handle_leg_end(locked, leg, Leg.EndReason.HUNG_UP)
    return get_latest_leg(call_id, member)


def send_dtmf(*, call: Call, member: Member, digit: str) -> None:
    if call.transfer:
        raise ConflictError("The keypad is off while they’re on hold.", code="not_connected")
    connected_legs = {leg.member_id: leg for leg in call.legs.filter(state=Leg.State.CONNECTED)}
    with use_provider_in_request() as provider:
        if member.id not in connected_legs or None not in connected_legs:
            raise LegEndedError(f"member_id={member.id} is not connected to call_id={call.id}")
        provider.send_dtmf(leg_id=connected_legs[None].id, digit=digit)


def mark_calls_seen(*, member: Member) -> None:
    Member.objects.filter(pk=member.pk).update(calls_seen_at=timezone.now())
    publish_member_resource_change(member.id, Resource.CALL_SUMMARY)


def _lock_member(member: Member) -> None:
    """Serialize the member's attempts to join a call. Always taken before a call's lock."""
    get_object_or_404(Member.objects.select_for_update(no_key=True).only("id"), pk=member.pk)


def check_not_busy(member: Member) -> None:
    if member.legs.filter(state__in=Leg.BUSY_STATES).exists():
        raise ConflictError("Finish your current call first.", code="already_on_call")


def _stop_ringing(member: Member) -> None:
    """Let the other calls that ring for `member`, who is now busy, move on."""
    for call_id in member.legs.filter(state=Leg.State.RINGING).values_list("call_id", flat=True):
        with change_call(call_id, send_commands=enqueue_command_sender) as locked:
            if leg := locked.find_member_leg(member, Leg.State.RINGING):
                handle_leg_end(locked, leg, Leg.EndReason.NO_ANSWER)


def get_connected_leg(locked: LockedCall, member: Member) -> Leg:
    leg = locked.find_member_leg(member, Leg.State.CONNECTED)
    if leg is None:
        raise ConflictError("You’re no longer on this call.", code="call_ended")
    return leg


def get_bridged_leg(locked: LockedCall, member: Member) -> Leg:
    """Return the leg of `member` if it is bridged to the remote party."""
    leg = get_connected_leg(locked, member)
    if locked.routing.phase != RoutingState.Phase.CONNECTED:
        raise ConflictError("You can do this once you’re talking to them.", code="not_connected")
    return leg


def get_latest_leg(call_id: UUID, member: Member) -> Leg:
    leg = list_legs(member).filter(call_id=call_id).last()
    if leg is None:
        raise NotFound("You aren’t part of this call.")
    return leg

from deskbell.businesses.events import publish_member
from deskbell.calls.models import Leg
from deskbell.calls.routing.locked_call import LockedCall
from deskbell.calls.selectors import list_viewer_ids
from deskbell.calls.serializers import CallLegSerializer, CallSerializer
from deskbell.core.serialization import serialize_instance
from deskbell.realtime.publishing import SocketEvent, get_member_room, publish_events


def publish_call_change(locked: LockedCall) -> None:
    """Send each member their own leg, and the log row to those who may see it."""
    events = []
    latest_legs = {leg.member: leg for leg in locked.legs if leg.member is not None}
    for member, leg in latest_legs.items():
        # After a blind transfer, the transferrer follows its progress through their ended leg.
        is_transferred = leg.end_reason == Leg.EndReason.TRANSFERRED
        if leg.id in locked.changed_legs or leg.state != Leg.State.ENDED or is_transferred:
            payload = serialize_instance(CallLegSerializer, leg)
            events.append(SocketEvent("leg.updated", payload, [get_member_room(member.id)]))

    viewer_rooms = [get_member_room(member_id) for member_id in list_viewer_ids(locked.call)]
    payload = serialize_instance(CallSerializer, locked.call)
    publish_events([*events, SocketEvent("call.updated", payload, viewer_rooms)])

    for leg in locked.changed_legs.values():
        # A device takes a leg when its member's `is_on_call` changes.
        if leg.member is not None and leg.device_id and leg.state != Leg.State.CONNECTED:
            publish_member(leg.member)

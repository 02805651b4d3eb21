"""What the simulator shows. static/types.d.ts declares the same shapes for the page."""

from typing import Any

from deskbell.accounts.models import DeviceToken
from deskbell.calls.models import Leg, RoutingState
from deskbell.core.phone_numbers import format_remote_party, normalize_remote_party
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.receptionist.models import get_target_name
from deskbell.telephony.provider import Prompt
from dev.models import CarrierLeg, SentPush

MAX_LISTED_PUSHES = 6

Payload = dict[str, Any]


def describe_call(leg: CarrierLeg) -> Payload:
    """Describe an outside party's `leg`, with who is ringing or connected at the business."""
    is_inbound = leg.kind == CarrierLeg.Kind.INBOUND
    caller_id, dialed_number = leg.from_number, leg.to_number or ""
    business_number = dialed_number if is_inbound else caller_id
    outside_number = caller_id if is_inbound else dialed_number
    number = _find_active_number(business_number)
    member_legs = Leg.objects.filter(call__legs=leg.id, member__isnull=False)
    names = member_legs.values_list("member__display_name", flat=True)
    # A phone plays its own ringback until the far end answers.
    is_unanswered = is_inbound and leg.state == CarrierLeg.State.RINGING
    source = Prompt.RINGBACK if is_unanswered else leg.playback_source
    return {
        "id": leg.id,
        "kind": leg.kind,
        "state": leg.state,
        "from_number": leg.from_number,
        "to_number": leg.to_number,
        "business_name": number.business.name if number else None,
        "business_number_label": format_remote_party(business_number),
        "outside_number_label": format_remote_party(normalize_remote_party(outside_number)),
        "playback": _describe_playback(source, playback_id=str(leg.playback_id or leg.id)),
        "is_recording": leg.is_recording,
        "pressed_digits": leg.pressed_digits,
        "received_digits": leg.received_digits,
        "menu_options": _list_menu_options(leg),
        "ringing_names": list(names.filter(state=Leg.State.RINGING)),
        "connected_name": names.filter(state__in=Leg.BUSY_STATES).first(),
        "is_bridged": leg.peer_id is not None and leg.state != CarrierLeg.State.ENDED,
    }


def list_numbers() -> list[Payload]:
    numbers = PhoneNumber.objects.filter(state=PhoneNumber.State.ACTIVE).select_related("business")
    return [
        {"e164": number.e164, "label": number.label, "business_name": number.business.name}
        | {"number_label": format_remote_party(number.e164)}
        for number in numbers.order_by("created_at")
    ]


def list_pushes() -> list[Payload]:
    pushes = list(SentPush.objects.order_by("-created_at")[:MAX_LISTED_PUSHES])
    devices = DeviceToken.objects.filter(push_token__in=[push.push_token for push in pushes])
    names = dict(devices.values_list("push_token", "user__member__display_name"))
    return [
        {
            "title": push.title,
            "body": push.body,
            "recipient_name": names.get(push.push_token),
            "sent_at": push.created_at,
        }
        for push in pushes
    ]


def _find_active_number(e164: str) -> PhoneNumber | None:
    numbers = PhoneNumber.objects.filter(e164=e164, state=PhoneNumber.State.ACTIVE)
    return numbers.select_related("business").first()


def _describe_playback(source: str, *, playback_id: str) -> Payload | None:
    if not source:
        return None
    if source in tuple(Prompt):
        return {"id": playback_id, "kind": source, "url": f"/simulator/audio/{source}.mp3"}
    return {"id": playback_id, "kind": "greeting", "url": source}


def _list_menu_options(leg: CarrierLeg) -> list[Payload]:
    routing = RoutingState.objects.filter(call__legs=leg.id, phase=RoutingState.Phase.MENU).first()
    if routing is None or routing.menu is None:
        return []
    return [
        {
            "key": option.key,
            "name": "Get a text" if option.text_body else get_target_name(option.target),
        }
        for option in routing.menu.options.all()
    ]

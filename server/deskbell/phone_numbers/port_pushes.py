from django.utils.text import Truncator

from deskbell.businesses.models import Member
from deskbell.core.phone_numbers import format_remote_party
from deskbell.notifications.messages import PushChannel, PushMessage
from deskbell.notifications.services import send_push
from deskbell.phone_numbers.models import PortRequest

PUSH_TYPE = "port.status"
MAX_BODY_LENGTH = 200


def send_port_push(port: PortRequest, *, owner: Member) -> None:
    outcome, body = _describe_state(port)
    message = PushMessage(
        title=f"{format_remote_party(port.e164)} {outcome}",
        body=Truncator(body).chars(MAX_BODY_LENGTH),
        data={"type": PUSH_TYPE, "portId": str(port.id)},
        channel=PushChannel.ACCOUNT,
    )
    send_push(member_ids=[owner.id], message=message)


def _describe_state(port: PortRequest) -> tuple[str, str]:
    match port.state:
        case PortRequest.State.IN_REVIEW:
            return "is in review", f"{port.carrier} is checking your account details."
        case PortRequest.State.APPROVED if port.needs_payment:
            return "is approved to move", "Subscribe now, so that it takes calls when it arrives."
        case PortRequest.State.APPROVED:
            return "is approved to move", f"Keep your {port.carrier} service until it arrives."
        case PortRequest.State.COMPLETED if port.needs_payment:
            return "has moved to Deskbell", "It can’t take calls until you subscribe."
        case PortRequest.State.COMPLETED:
            return "has moved to Deskbell", "It’s ready for calls and texts."
        case _:
            return "couldn’t be moved", port.reject_reason

"""The state changes of a port. Each function requires the lock of the port's business."""

from datetime import datetime

from django.utils import timezone

from deskbell.phone_numbers.models import PortRequest
from deskbell.phone_numbers.port_numbers import create_port_number, release_port_number
from deskbell.phone_numbers.port_payments import update_ported_number
from deskbell.phone_numbers.port_pushes import send_port_push
from deskbell.realtime.publishing import Resource, publish_resource_change

State = PortRequest.State

RANKS_BY_STATE: dict[str, int] = {
    State.SUBMITTED: 0,
    State.IN_REVIEW: 1,
    State.APPROVED: 2,
    State.COMPLETED: 3,
    State.REJECTED: 3,
}
DEFAULT_REJECT_REASON = "Your carrier gave no reason. Check your details against a recent bill."


def start_port(port: PortRequest) -> None:
    """List `port` as submitted, with a new timeline and a number in the state `porting`."""
    port.state = State.SUBMITTED
    port.reject_reason = ""
    port.submitted_at = timezone.now()
    create_port_number(port, owner=port.business.get_owner())
    port.save()
    port.timeline.all().delete()
    port.timeline.create(state=State.SUBMITTED, occurred_at=port.submitted_at)
    update_ported_number(port)
    publish_resource_change(port.business_id, Resource.PORTS)


def confirm_port(port: PortRequest) -> None:
    """Record that the provider has responded to the current submission."""
    port.is_confirmed = True
    port.save(update_fields=["is_confirmed"])
    if port.submitted_at is None:
        start_port(port)


def advance_port(
    port: PortRequest, *, state: str, occurred_at: datetime, reject_reason: str = ""
) -> None:
    """Move `port` forward to `state`. A report of an earlier state only adds its date."""
    confirm_port(port)
    rank, current_rank = RANKS_BY_STATE[state], RANKS_BY_STATE[port.state]
    if rank == current_rank:
        return
    port.timeline.get_or_create(state=state, defaults={"occurred_at": occurred_at})
    publish_resource_change(port.business_id, Resource.PORTS)
    if rank < current_rank:
        return

    port.state = state
    if state == State.REJECTED:
        port.reject_reason = reject_reason.strip() or DEFAULT_REJECT_REASON
        release_port_number(port)
    elif state == State.COMPLETED:
        port.pin_encrypted = ""
        update_ported_number(port)
    port.save()
    send_port_push(port, owner=port.business.get_owner())

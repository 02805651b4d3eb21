"""Plays the carrier that a number is leaving."""

from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from deskbell.telephony.events import PortStatus
from dev.carrier.events import emit_event
from dev.models import CarrierNumber, CarrierPort

NEXT_STATES = {"submitted": "in_review", "in_review": "approved", "approved": "completed"}


def list_open_ports() -> QuerySet[CarrierPort]:
    return CarrierPort.objects.filter(state__in=NEXT_STATES).order_by("-created_at")


@transaction.atomic
def advance_port(port_id: UUID) -> None:
    """Move the port to its next state, if it is open."""
    if port := list_open_ports().select_for_update().filter(id=port_id).first():
        _report_state(port, NEXT_STATES[port.state])
        if port.state == "completed":
            CarrierNumber.objects.get_or_create(e164=port.e164)


@transaction.atomic
def reject_port(port_id: UUID, *, reason: str) -> None:
    """Reject the port, if it is open."""
    if port := list_open_ports().select_for_update().filter(id=port_id).first():
        _report_state(port, "rejected", reject_reason=reason)


def _report_state(port: CarrierPort, state: str, *, reject_reason: str = "") -> None:
    port.state = state
    port.save(update_fields=["state"])
    emit_event(
        PortStatus,
        [port.e164],
        port_id=port.id,
        e164=port.e164,
        state=state,
        reject_reason=reject_reason,
    )

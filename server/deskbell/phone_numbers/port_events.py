import logging

from django.db import transaction
from django.utils import timezone

from deskbell.phone_numbers.models import NumberOrder
from deskbell.phone_numbers.port_locks import find_locked_port
from deskbell.phone_numbers.port_states import advance_port
from deskbell.phone_numbers.selectors import list_held_numbers, list_open_ports
from deskbell.telephony.events import PortStatus
from deskbell.telephony.retries import list_due_events

logger = logging.getLogger(__name__)


@transaction.atomic
def apply_pending_port_event(event_id: str) -> None:
    pending_rows = list_due_events().filter(pk=event_id)
    row = pending_rows.select_for_update(skip_locked=True).first()
    if row is None:
        return
    event = PortStatus.model_validate(row.payload)
    if port := find_locked_port(event.port_id):
        advance_port(
            port,
            state=event.state,
            occurred_at=event.occurred_at,
            reject_reason=event.reject_reason,
        )
    elif event.state == "completed":
        _release_unclaimed_number(event)
    pending_rows.update(applied_at=timezone.now())


def _release_unclaimed_number(event: PortStatus) -> None:
    """Have the order sweep release a number that arrived after its business was deleted."""
    if any(
        rows.filter(e164=event.e164).exists() for rows in (list_open_ports(), list_held_numbers())
    ):
        return
    logger.warning("Releasing the number of port_id=%s: the port does not exist", event.port_id)
    NumberOrder.objects.get_or_create(e164=event.e164, defaults={"expires_at": timezone.now()})

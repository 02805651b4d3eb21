"""Failures on demand. Each lasts until it is cleared, for every number or for one."""

import time
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from typing import Literal, get_args
from uuid import UUID

from django.conf import settings
from django.db.models import F

from deskbell.core.database import release_connection
from deskbell.telephony.events import Event
from deskbell.telephony.provider import (
    ProviderRefusedError,
    ProviderTimeoutError,
    TelephonyProvider,
)
from dev.models import CarrierFault, CarrierLeg

# "stall" times out with no effect; "stall_after" carries the command out and then times out.
CommandFault = Literal["refuse", "refuse_temporarily", "stall", "stall_after"]
EventFault = Literal["duplicate", "reorder", "drop", "delay"]

ALL_EVENTS = "events"
COMMAND_NAMES = sorted(TelephonyProvider.__abstractmethods__)
EVENT_TYPES = [event_class.model_fields["type"].default for event_class in get_args(Event)]
FAULTS_BY_METHOD: dict[str, tuple[str, ...]] = {
    **dict.fromkeys(COMMAND_NAMES, get_args(CommandFault)),
    **dict.fromkeys([ALL_EVENTS, *EVENT_TYPES], get_args(EventFault)),
}
REFUSAL_REASON = "The phone network turned this request down."


def set_fault(
    method: str, fault: CommandFault | EventFault | None, *, phone_number: str | None = None
) -> None:
    """Set or clear the fault of `method`: a provider method, an event type or ALL_EVENTS.

    `phone_number` limits it to what involves that number. For `search_numbers` it is the query.
    """
    if method not in FAULTS_BY_METHOD or fault not in (None, *FAULTS_BY_METHOD[method]):
        raise ValueError(f"fault={fault!r} does not apply to method={method!r}")
    phone_number = phone_number or ""
    if fault is None:
        CarrierFault.objects.filter(method=method, phone_number=phone_number).delete()
    else:
        CarrierFault.objects.update_or_create(
            method=method, phone_number=phone_number, defaults={"fault": fault}
        )


def trigger_fault(
    methods: Collection[str],
    *,
    phone_numbers: Collection[str | None] = (),
    leg_id: UUID | None = None,
) -> str | None:
    """Return the fault of `methods` in force, and count the hit. One for a number comes first."""
    faults = CarrierFault.objects.filter(method__in=methods).order_by("-phone_number", "method")
    if faults and leg_id is not None:
        leg_numbers = CarrierLeg.objects.filter(id=leg_id).values_list("from_number", "to_number")
        phone_numbers = leg_numbers.first() or ()
    row = next((row for row in faults if row.phone_number in ("", *phone_numbers)), None)
    if row is None:
        return None
    faults.filter(pk=row.pk).update(hit_count=F("hit_count") + 1)
    return row.fault


@contextmanager
def inject_fault(
    method: str, *, phone_numbers: Collection[str | None] = (), leg_id: UUID | None = None
) -> Iterator[None]:
    """Run the body of the provider's `method`, or fail as its fault prescribes."""
    fault = trigger_fault([method], phone_numbers=phone_numbers, leg_id=leg_id)
    if fault in ("refuse", "refuse_temporarily"):
        raise ProviderRefusedError(REFUSAL_REASON, is_temporary=fault == "refuse_temporarily")
    if fault != "stall":
        yield
    if fault is not None:
        release_connection()
        time.sleep(settings.TELEPHONY_TIMEOUT_SECONDS)
        raise ProviderTimeoutError(f"method={method} timed out")

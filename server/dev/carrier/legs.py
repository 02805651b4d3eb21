"""Leg changes that both the provider and the outside party make."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from deskbell.telephony.events import CallEnded, RecordingReady
from deskbell.telephony.provider import LegEndedError
from dev.carrier.events import emit_event
from dev.models import CarrierLeg


def filter_live_legs(**conditions: Any) -> QuerySet[CarrierLeg]:
    return CarrierLeg.objects.exclude(state=CarrierLeg.State.ENDED).filter(**conditions)


def require_live_leg(leg_id: UUID) -> None:
    if not filter_live_legs(id=leg_id).exists():
        raise LegEndedError(f"leg_id={leg_id} has ended or never existed")


def end_leg(leg_id: UUID) -> None:
    """End the leg if it is live. Its peer stays up."""
    updated_count = filter_live_legs(id=leg_id).update(
        state=CarrierLeg.State.ENDED,
        ended_at=timezone.now(),
        playback_id=None,
        playback_source="",
    )
    if not updated_count:
        return
    leg = CarrierLeg.objects.get(id=leg_id)
    if leg.peer_id is not None:
        filter_live_legs(id=leg.peer_id, peer_id=leg_id).update(peer_id=None)
    emit_event(CallEnded, leg_id=leg_id)
    if leg.recording_id is not None:
        emit_event(RecordingReady, leg_id=leg_id, recording_id=leg.recording_id)

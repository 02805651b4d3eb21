"""Leg changes that both the provider and the outside party make."""

from typing import Any
from uuid import UUID

from django.db.models import Case, QuerySet, When
from django.utils import timezone

from deskbell.telephony.events import CallEnded, RecordingReady
from deskbell.telephony.provider import LegEndedError, ProviderRefusedError
from dev.carrier.events import emit_event
from dev.models import CarrierLeg, CarrierRecording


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
    filter_live_legs(peer_id=leg_id).update(peer_id=None)
    emit_event(CallEnded, leg_id=leg_id)
    stop_recordings(leg_id=leg_id)


def stop_recordings(**conditions: Any) -> None:
    running_recordings = CarrierRecording.objects.filter(stopped_at=None, **conditions)
    for recording in running_recordings:
        if running_recordings.filter(id=recording.id).update(stopped_at=timezone.now()):
            emit_event(RecordingReady, leg_id=recording.leg_id, recording_id=recording.id)


def connect_legs(leg_id: UUID, peer_leg_id: UUID) -> None:
    """Make two answered legs each other's only peer."""
    leg_ids = [leg_id, peer_leg_id]
    legs = CarrierLeg.objects.filter(id__in=leg_ids, state=CarrierLeg.State.ANSWERED)
    if legs.count() < len(leg_ids):
        require_live_leg(leg_id)
        require_live_leg(peer_leg_id)
        raise ProviderRefusedError("The call has not been answered yet.")
    filter_live_legs(peer_id__in=leg_ids).update(peer_id=None)
    legs.update(peer_id=Case(When(id=leg_id, then=peer_leg_id), default=leg_id))

from uuid import UUID

from celery import shared_task
from django.db.models import F, Func, Value

from deskbell.core.jobs import enqueue_on_commit
from deskbell.telephony.events import PlaybackEnded
from deskbell.telephony.provider import Prompt
from dev.carrier.audio import get_duration_seconds
from dev.carrier.events import emit_event
from dev.carrier.legs import filter_live_legs, require_live_leg


def start_playback(*, leg_id: UUID, playback_id: UUID, source: Prompt | str) -> None:
    """Replace what the leg hears, unless `playback_id` has been started before."""
    duration_seconds = get_duration_seconds(source)
    updated_count = (
        filter_live_legs(id=leg_id)
        .exclude(started_playback_ids__contains=[playback_id])
        .update(
            playback_id=playback_id,
            playback_source=source,
            started_playback_ids=Func(
                F("started_playback_ids"), Value(playback_id), function="array_append"
            ),
        )
    )
    if not updated_count:
        require_live_leg(leg_id)
    elif source not in (Prompt.RINGBACK, Prompt.HOLD):
        enqueue_on_commit(finish_playback, leg_id, playback_id, countdown=duration_seconds)


def clear_playback(*, leg_id: UUID, playback_id: UUID) -> bool:
    """Silence the leg if `playback_id` is running, and return whether it was."""
    legs = filter_live_legs(id=leg_id, playback_id=playback_id)
    return legs.update(playback_id=None, playback_source="") > 0


@shared_task
def finish_playback(leg_id: UUID, playback_id: UUID) -> None:
    if clear_playback(leg_id=leg_id, playback_id=playback_id):
        emit_event(PlaybackEnded, leg_id=leg_id, playback_id=playback_id)

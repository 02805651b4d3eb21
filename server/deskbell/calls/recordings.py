"""What a member can do with a call's recordings, and how a finished one is stored."""

from datetime import timedelta
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import PermissionDenied

from deskbell.businesses.models import Member
from deskbell.calls.models import Leg, Recording
from deskbell.calls.provider_audio import AudioNotReadyError, fetch_audio
from deskbell.calls.routing.recording import start_recording, stop_recording
from deskbell.calls.routing.transactions import change_call
from deskbell.calls.services import get_bridged_leg, get_connected_leg, get_latest_leg
from deskbell.core.errors import ConflictError

MAX_RECORDING_SECONDS = 8 * 60 * 60
FETCH_RETRY_DELAY = timedelta(seconds=30)


def start_call_recording(*, call_id: UUID, member: Member) -> Leg:
    with change_call(call_id) as locked:
        get_bridged_leg(locked, member)
        start_recording(locked, member)
    leg = get_latest_leg(call_id, member)
    if leg.call.recording_started_at is None:
        raise ConflictError("The recording didn’t start. Try again.", code="recording_failed")
    return leg


def stop_call_recording(*, call_id: UUID, member: Member) -> Leg:
    with change_call(call_id) as locked:
        get_connected_leg(locked, member)
        stop_recording(locked)
    return get_latest_leg(call_id, member)


def delete_recording(*, call_id: UUID, recording_id: UUID, member: Member) -> None:
    with change_call(call_id) as locked:
        recording = get_object_or_404(locked.call.recordings.exclude(audio=""), pk=recording_id)
        if recording.created_by_id != member.id and not member.is_owner:
            raise PermissionDenied("Only the owner or whoever recorded this can delete it.")
        recording.delete()
        locked.call.recording_count -= 1


def store_recording(recording_id: UUID) -> None:
    """Fetch a due recording. Returning early leaves the retry to the sweep."""
    now = timezone.now()
    recordings = Recording.objects.filter(pk=recording_id, audio="")
    recording = recordings.first()
    is_claimed = recordings.filter(fetch_at__lte=now).update(fetch_at=now + FETCH_RETRY_DELAY)
    if not (is_claimed and recording and recording.stopped_at):
        return
    try:
        audio = fetch_audio(
            recording_id, ended_at=recording.stopped_at, max_seconds=MAX_RECORDING_SECONDS
        )
    except AudioNotReadyError:
        return
    with change_call(recording.call_id) as locked:
        if audio is None:
            recordings.delete()
        elif recordings.exists():
            recording.audio, recording.fetch_at = audio.file, None
            recording.duration_sec = round(audio.duration_seconds)
            recording.save()
            locked.call.recording_count += 1

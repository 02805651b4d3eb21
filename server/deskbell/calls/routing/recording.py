"""Starts and stops a call's recording. It runs on the remote leg, so it outlasts a transfer."""

from datetime import timedelta
from uuid import UUID, uuid4

from django.utils import timezone

from deskbell.businesses.models import Member
from deskbell.calls.models import Leg, Recording
from deskbell.calls.routing.commands import PlayAudio, StartCallRecording, StopRecording
from deskbell.calls.routing.locked_call import LockedCall
from deskbell.telephony.provider import Prompt

# How long a finished recording waits for `recording.ready` before it is fetched anyway.
RECORDING_READY_SECONDS = 10
# After this long, the announcement counts as heard without its `playback.ended`.
ANNOUNCEMENT_TIMEOUT = timedelta(seconds=10)


def start_recording(locked: LockedCall, member: Member) -> None:
    call = locked.call
    if call.recording_started_at is not None:
        return
    recording = Recording.objects.create(call=call, created_by=member)
    call.recording_started_at = recording.created_at
    remote_leg = locked.get_remote_leg()
    locked.queue_command(StartCallRecording(leg_id=remote_leg.id, recording_id=recording.id))
    if call.business.announce_recording:
        locked.routing.announcement_id = _play_announcement(locked, remote_leg)
        for leg in locked.list_member_legs(Leg.State.CONNECTED):
            _play_announcement(locked, leg)


def _play_announcement(locked: LockedCall, leg: Leg) -> UUID:
    command = PlayAudio(leg_id=leg.id, playback_id=uuid4(), source=Prompt.RECORDING)
    locked.queue_command(command)
    return command.playback_id


def is_announcing(locked: LockedCall) -> bool:
    started_at = locked.call.recording_started_at
    if locked.routing.announcement_id is None or started_at is None:
        return False
    return timezone.now() < started_at + ANNOUNCEMENT_TIMEOUT


def stop_recording(locked: LockedCall) -> None:
    if recording_id := find_running_recording_id(locked):
        mark_recording_stopped(locked, recording_id)
        locked.queue_command(
            StopRecording(leg_id=locked.get_remote_leg().id, recording_id=recording_id)
        )


def find_running_recording_id(locked: LockedCall) -> UUID | None:
    if locked.call.recording_started_at is None:
        return None
    return locked.call.recordings.get(stopped_at=None).id


def mark_recording_stopped(locked: LockedCall, recording_id: UUID) -> None:
    now = timezone.now()
    if locked.call.recordings.filter(pk=recording_id, stopped_at=None).update(
        stopped_at=now, fetch_at=now + timedelta(seconds=RECORDING_READY_SECONDS)
    ):
        locked.call.recording_started_at = None

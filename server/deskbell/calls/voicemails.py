from uuid import UUID

from django.utils import timezone

from deskbell.calls.models import Call, CallStep, RoutingState, Voicemail
from deskbell.calls.provider_audio import AudioNotReadyError, fetch_audio
from deskbell.calls.routing.locked_call import LockedCall
from deskbell.calls.routing.targets import MAX_VOICEMAIL_SECONDS
from deskbell.calls.routing.transactions import change_call
from deskbell.core.audio import Audio


def store_voicemail(call_id: UUID) -> None:
    """Fetch the call's recording. Returning early leaves the retry to the call's deadline."""
    call = Call.objects.get(pk=call_id)
    if call.state == Call.State.VOICEMAIL or not call.voicemail_recording_id or not call.ended_at:
        return
    try:
        audio = fetch_audio(
            call.voicemail_recording_id, ended_at=call.ended_at, max_seconds=MAX_VOICEMAIL_SECONDS
        )
    except AudioNotReadyError:
        return

    with change_call(call_id) as locked:
        locked.set_phase(RoutingState.Phase.FINISHED)
        if audio is None:
            # Otherwise a late `recording.ready` would finish the call, and push it, a second time.
            locked.call.voicemail_recording_id = None
        elif locked.call.state != Call.State.VOICEMAIL:
            locked.occurred_at = call.ended_at
            _add_voicemail(locked, audio)


def mark_voicemail_heard(*, call_id: UUID) -> None:
    with change_call(call_id) as locked:
        if hasattr(locked.call, "voicemail") and not locked.call.voicemail.is_heard:
            locked.call.voicemail.heard_at = timezone.now()
            locked.call.voicemail.save(update_fields=["heard_at"])


def _add_voicemail(locked: LockedCall, audio: Audio) -> None:
    Voicemail.objects.create(
        call=locked.call, audio=audio.file, duration_sec=round(audio.duration_seconds)
    )
    locked.call.state = Call.State.VOICEMAIL
    # LEFT_VOICEMAIL replaces the caller's HUNG_UP step, which is the one without names.
    locked.call.steps.filter(kind=CallStep.Kind.HUNG_UP, names=[]).delete()
    locked.add_step(CallStep.Kind.LEFT_VOICEMAIL)

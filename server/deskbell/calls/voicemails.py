import io
import logging
from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from deskbell.calls.models import Call, CallStep, RoutingState, Voicemail
from deskbell.calls.routing.locked_call import LockedCall
from deskbell.calls.routing.targets import MAX_VOICEMAIL_SECONDS
from deskbell.calls.routing.transactions import change_call
from deskbell.core.audio import Audio, UnreadableAudioError, transcode_audio
from deskbell.telephony.provider import (
    ProviderRefusedError,
    ProviderTimeoutError,
    get_telephony_provider,
)

logger = logging.getLogger(__name__)

MIN_VOICEMAIL_SECONDS = 1
# A provider that still refuses a recording this long after the call does not have it.
RECORDING_TIMEOUT = timedelta(minutes=1)


def store_voicemail(call_id: UUID) -> None:
    """Fetch the call's recording. Returning early leaves the retry to the call's deadline."""
    call = Call.objects.get(pk=call_id)
    if call.state != Call.State.MISSED or not call.voicemail_recording_id or not call.ended_at:
        return
    audio: Audio | None = None
    try:
        content = get_telephony_provider().fetch_recording(recording_id=call.voicemail_recording_id)
        audio = transcode_audio(io.BytesIO(content), max_seconds=MAX_VOICEMAIL_SECONDS)
    except ProviderTimeoutError:
        return
    except (ProviderRefusedError, UnreadableAudioError) as error:
        if isinstance(error, ProviderRefusedError) and (
            timezone.now() < call.ended_at + RECORDING_TIMEOUT
        ):
            return
        logger.warning("No voicemail for call_id=%s: %s", call_id, error)

    with change_call(call_id) as locked:
        locked.set_phase(RoutingState.Phase.FINISHED)
        if audio is None or locked.call.state == Call.State.VOICEMAIL:
            return
        if audio.duration_seconds < MIN_VOICEMAIL_SECONDS:
            # Otherwise a late `recording.ready` would finish the call, and push it, a second time.
            locked.call.voicemail_recording_id = None
        else:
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

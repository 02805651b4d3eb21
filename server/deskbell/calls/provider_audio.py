import io
import logging
from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from deskbell.core.audio import Audio, UnreadableAudioError, transcode_audio
from deskbell.telephony.provider import (
    ProviderRefusedError,
    ProviderTimeoutError,
    get_telephony_provider,
)

logger = logging.getLogger(__name__)

MIN_AUDIO_SECONDS = 1
# A provider that still refuses a recording this long after its end does not have it.
RECORDING_TIMEOUT = timedelta(minutes=1)


class AudioNotReadyError(Exception):
    """The provider may still yield the recording, so the caller tries again later."""


def fetch_audio(recording_id: UUID, *, ended_at: datetime, max_seconds: float) -> Audio | None:
    """Return a finished recording, or None if it is missing, unreadable or too short to keep."""
    try:
        content = get_telephony_provider().fetch_recording(recording_id=recording_id)
        audio = transcode_audio(io.BytesIO(content), max_seconds=max_seconds)
    except ProviderTimeoutError as error:
        raise AudioNotReadyError from error
    except (ProviderRefusedError, UnreadableAudioError) as error:
        is_recent = timezone.now() < ended_at + RECORDING_TIMEOUT
        if isinstance(error, ProviderRefusedError) and is_recent:
            raise AudioNotReadyError from error
        logger.warning("No audio for recording_id=%s: %s", recording_id, error)
        return None
    return audio if audio.duration_seconds >= MIN_AUDIO_SECONDS else None

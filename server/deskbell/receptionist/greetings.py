from typing import IO
from uuid import UUID

from django.core.files.uploadedfile import UploadedFile
from rest_framework.exceptions import ValidationError

from deskbell.core.audio import Audio, UnreadableAudioError, transcode_audio
from deskbell.core.database import release_connection
from deskbell.realtime.publishing import Resource, publish_resource_change
from deskbell.receptionist.models import Greeting

MIN_DURATION_SECONDS = 0.5
MAX_DURATION_SECONDS = 120
# A recorder that is stopped at the limit still flushes its buffer and pads its last frame.
DURATION_TOLERANCE_SECONDS = 1
# Fits MAX_DURATION_SECONDS of 16-bit stereo WAV at 48 kHz.
MAX_UPLOAD_MEGABYTES = 25


def create_greeting(*, business_id: UUID, name: str, audio: "UploadedFile[bytes]") -> Greeting:
    if (audio.size or 0) > MAX_UPLOAD_MEGABYTES * 2**20:
        message = f"This recording is too large. The limit is {MAX_UPLOAD_MEGABYTES} MB."
        raise ValidationError({"audio": message}, code="too_large")
    release_connection()
    transcoded_audio = _transcode_greeting(audio)
    greeting = Greeting.objects.create(
        business_id=business_id,
        name=name,
        audio=transcoded_audio.file,
        duration_sec=min(max(round(transcoded_audio.duration_seconds), 1), MAX_DURATION_SECONDS),
    )
    publish_resource_change(business_id, Resource.GREETINGS)
    return greeting


def _transcode_greeting(source: IO[bytes]) -> Audio:
    try:
        audio = transcode_audio(
            source, max_seconds=MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS
        )
    except UnreadableAudioError as error:
        message = "We couldn’t read this recording. Record it again."
        raise ValidationError({"audio": message}, code="unreadable") from error
    if audio.is_truncated:
        message = "This recording is too long. A greeting can last up to 2 minutes."
        raise ValidationError({"audio": message}, code="too_long")
    if audio.duration_seconds < MIN_DURATION_SECONDS:
        message = "This recording is too short. Record it again."
        raise ValidationError({"audio": message}, code="too_short")
    return audio

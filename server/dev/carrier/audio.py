import io
import wave
from functools import lru_cache
from pathlib import Path
from typing import IO
from urllib.parse import urlsplit

import av
from django.core import signing
from django.core.files.storage import default_storage
from django.urls import Resolver404, resolve

from deskbell.core.media import read_media_token
from deskbell.telephony.provider import Prompt, ProviderRefusedError

AUDIO_DIRECTORY = Path(__file__).parent / "audio_files"
RECORDING_SAMPLE_RATE = 8000
RECORDING_SAMPLE_WIDTH = 2


def get_duration_seconds(source: Prompt | str) -> float:
    """Return the length of a prompt, or of a signed media URL, which is read from storage."""
    if source in tuple(Prompt):
        return _get_prompt_duration(source)
    try:
        token = resolve(urlsplit(source).path).kwargs["token"]
        with default_storage.open(read_media_token(token)) as file:
            return _read_duration(io.BytesIO(file.read()))
    except (Resolver404, KeyError, signing.BadSignature, OSError, av.FFmpegError) as error:
        raise ProviderRefusedError("The phone network could not play this audio.") from error


def create_silent_wav(seconds: float) -> bytes:
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, RECORDING_SAMPLE_WIDTH, RECORDING_SAMPLE_RATE, 0, "NONE", ""))
        writer.writeframes(bytes(RECORDING_SAMPLE_WIDTH * round(seconds * RECORDING_SAMPLE_RATE)))
    return output.getvalue()


@lru_cache
def _get_prompt_duration(prompt: str) -> float:
    with (AUDIO_DIRECTORY / f"{prompt}.mp3").open("rb") as file:
        return _read_duration(file)


def _read_duration(file: IO[bytes]) -> float:
    # Prompts and stored greetings declare their duration, so decoding is unnecessary.
    with av.open(file, "r") as container:
        return (container.duration or 0) / av.time_base

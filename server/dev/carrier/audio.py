import io
import math
import wave
from array import array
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


def create_tone_wav(seconds: float) -> bytes:
    """Return audio with a soft chime each second, so that its length can be heard."""
    times = (index / RECORDING_SAMPLE_RATE for index in range(RECORDING_SAMPLE_RATE))
    chime = array("h", (int(4000 * math.exp(-6 * t) * math.sin(math.tau * 440 * t)) for t in times))
    samples = (chime * math.ceil(seconds))[: round(seconds * RECORDING_SAMPLE_RATE)]
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, RECORDING_SAMPLE_WIDTH, RECORDING_SAMPLE_RATE, 0, "NONE", ""))
        writer.writeframes(samples.tobytes())
    return output.getvalue()


@lru_cache
def _get_prompt_duration(prompt: str) -> float:
    with (AUDIO_DIRECTORY / f"{prompt}.mp3").open("rb") as file:
        return _read_duration(file)


def _read_duration(file: IO[bytes]) -> float:
    # Prompts and stored greetings declare their duration, so decoding is unnecessary.
    with av.open(file, "r") as container:
        return (container.duration or 0) / av.time_base

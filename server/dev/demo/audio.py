from pathlib import Path

from deskbell.calls.routing.targets import MAX_VOICEMAIL_SECONDS
from deskbell.core.audio import Audio, transcode_audio

AUDIO_DIRECTORY = Path(__file__).parent / "audio_files"


def load_audio(name: str) -> Audio:
    with (AUDIO_DIRECTORY / f"{name}.mp3").open("rb") as file:
        return transcode_audio(file, max_seconds=MAX_VOICEMAIL_SECONDS)

import io
import uuid
from dataclasses import dataclass
from fractions import Fraction
from typing import IO

import av
from django.core.files.base import ContentFile

SAMPLE_RATE = 24_000
BIT_RATE = 48_000
INPUT_SAMPLE_RATES = range(4_000, 192_001)
MAX_CHANNEL_COUNT = 8
# Playlist formats would make FFmpeg open the files and URLs that an upload names.
INPUT_OPTIONS = {"format_whitelist": "mov,matroska,wav,ogg,mp3,aac"}


class UnreadableAudioError(ValueError):
    pass


@dataclass(frozen=True)
class Audio:
    file: ContentFile[bytes]
    duration_seconds: float
    is_truncated: bool


def transcode_audio(source: IO[bytes], *, max_seconds: float) -> Audio:
    """Re-encode the first `max_seconds` of `source` as mono AAC, which every client plays.

    The duration is counted in decoded samples, since browser recordings declare none.
    """
    output = io.BytesIO()
    duration_seconds = 0.0
    is_truncated = False
    try:
        with (
            av.open(source, "r", container_options=INPUT_OPTIONS) as input_container,
            av.open(output, "w", format="ipod") as output_container,
        ):
            if not input_container.streams.audio:
                raise ValueError("it has no audio stream")
            stream = output_container.add_stream("aac", rate=SAMPLE_RATE, layout="mono")
            stream.cctx.bit_rate = BIT_RATE
            for frame in input_container.decode(audio=0):
                _check_frame(frame)
                if duration_seconds >= max_seconds:
                    is_truncated = True
                    break
                # Without timestamps, the muxer guesses them and rejects some final packets.
                frame.time_base = Fraction(1, frame.sample_rate)
                frame.pts = round(duration_seconds * frame.sample_rate)
                duration_seconds += frame.samples / frame.sample_rate
                output_container.mux(stream.encode(frame))
            output_container.mux(stream.encode(None))
    # PyAV raises ValueError when the sample rate or layout changes within the stream.
    except (av.FFmpegError, ValueError) as error:
        raise UnreadableAudioError(f"source cannot be decoded: {error}") from error
    file = ContentFile(output.getvalue(), name=f"{uuid.uuid4()}.m4a")
    return Audio(file, min(duration_seconds, max_seconds), is_truncated)


def _check_frame(frame: av.AudioFrame) -> None:
    """Bound the work per second of audio, which a small file of silence could make enormous."""
    channel_count = frame.layout.nb_channels
    if frame.sample_rate not in INPUT_SAMPLE_RATES or channel_count > MAX_CHANNEL_COUNT:
        raise ValueError(f"sample_rate={frame.sample_rate}, channel_count={channel_count}")

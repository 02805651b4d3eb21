import array
import io

import av
import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from deskbell.core.audio import SAMPLE_RATE, UnreadableAudioError, transcode_audio
from tests.support.audio import create_wav, encode_tone

RECORDINGS = {
    "m4a": encode_tone(3, container_format="ipod", codec="aac", sample_rate=44_100),
    "webm": encode_tone(3, container_format="webm", codec="libopus", layout="mono", live="1"),
    "wav": encode_tone(3, container_format="wav", codec="pcm_s16le"),
    "mp3": encode_tone(3, container_format="mp3", codec="libmp3lame"),
}


def transcode_bytes(content, max_seconds=120):
    return transcode_audio(io.BytesIO(content), max_seconds=max_seconds)


def decode_samples(file):
    with av.open(file) as container:
        frames = list(container.decode(audio=0))
    return [
        sample
        for frame in frames
        for sample in array.array("f", bytes(frame.planes[0]))[: frame.samples]
    ]


@pytest.mark.parametrize("format_name", RECORDINGS)
def test_output_has_the_duration_and_sound_of_the_input(format_name):
    audio = transcode_bytes(RECORDINGS[format_name])

    samples = decode_samples(audio.file)
    assert audio.duration_seconds == pytest.approx(3, abs=0.1)
    assert len(samples) / SAMPLE_RATE == pytest.approx(3, abs=0.1)
    assert max(samples) > 0.05
    assert not audio.is_truncated


@given(sample_count=st.integers(8_000, 12_000))
@example(sample_count=18_104)
def test_audio_of_any_length_is_readable(sample_count):
    seconds = sample_count / 8_000

    assert transcode_bytes(create_wav(seconds)).duration_seconds == pytest.approx(seconds)


def test_output_is_mono_aac():
    with av.open(transcode_bytes(RECORDINGS["wav"]).file) as container:
        (stream,) = container.streams
        assert (stream.cctx.name, stream.cctx.layout.name) == ("aac", "mono")


def test_m4a_with_its_index_at_the_end_is_read():
    content = encode_tone(20, container_format="ipod", codec="aac")
    assert content.index(b"moov") > content.index(b"mdat")

    assert transcode_bytes(content).duration_seconds == pytest.approx(20, abs=0.1)


def test_input_is_truncated_at_max_seconds():
    audio = transcode_bytes(RECORDINGS["m4a"], max_seconds=2)

    assert (audio.duration_seconds, audio.is_truncated) == (2, True)
    assert len(decode_samples(audio.file)) / SAMPLE_RATE == pytest.approx(2, abs=0.1)


def test_input_without_samples_has_zero_duration():
    assert transcode_bytes(create_wav(0)).duration_seconds == 0


@pytest.mark.parametrize(
    "content",
    [b"", b"Thanks for calling", b"\x89PNG\r\n\x1a\n" + bytes(64), RECORDINGS["m4a"][:5000]],
    ids=["empty", "text", "image", "m4a without its index"],
)
def test_unreadable_input_raises(content):
    with pytest.raises(UnreadableAudioError):
        transcode_bytes(content)


@given(
    format_name=st.sampled_from(list(RECORDINGS)),
    offset=st.integers(-900, 400),
    replacement=st.binary(min_size=1, max_size=8),
)
def test_corrupt_input_is_transcoded_or_raises_unreadable(format_name, offset, replacement):
    content = bytearray(RECORDINGS[format_name])
    content[offset : offset + len(replacement)] = replacement

    try:
        audio = transcode_bytes(bytes(content), max_seconds=0.5)
    except UnreadableAudioError:
        return
    assert 0 <= audio.duration_seconds <= 0.5


def test_sample_rate_that_changes_within_the_stream_raises_unreadable():
    content = b"".join(
        encode_tone(1, container_format="adts", codec="aac", sample_rate=sample_rate)
        for sample_rate in (48_000, 8_000)
    )

    with pytest.raises(UnreadableAudioError):
        transcode_bytes(content)

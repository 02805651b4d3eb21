import contextlib
import io
import wave

import av

SAMPLE_RATE = 8000


def create_wav(seconds):
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, 2, SAMPLE_RATE, 0, "NONE", ""))
        writer.writeframes(bytes(2 * round(seconds * SAMPLE_RATE)))
    return output.getvalue()


def encode_tone(
    seconds, *, container_format, codec, sample_rate=48_000, layout="stereo", **options
):
    """Return a 440 Hz tone. `options` go to the muxer."""
    graph = av.filter.Graph()
    graph.link_nodes(
        graph.add("sine", f"frequency=440:sample_rate={sample_rate}:duration={seconds}"),
        graph.add("abuffersink"),
    ).configure()
    output = io.BytesIO()
    with av.open(output, "w", format=container_format, container_options=options) as container:
        stream = container.add_stream(codec, rate=sample_rate, layout=layout)
        with contextlib.suppress(av.EOFError):
            while True:
                container.mux(stream.encode(graph.pull()))
        container.mux(stream.encode(None))
    return output.getvalue()

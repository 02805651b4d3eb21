import io
import wave

SAMPLE_RATE = 8000


def create_wav(seconds):
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, 2, SAMPLE_RATE, 0, "NONE", ""))
        writer.writeframes(bytes(2 * round(seconds * SAMPLE_RATE)))
    return output.getvalue()

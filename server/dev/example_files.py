"""Generates valid PDF, JPEG and audio files for the seed, tests and benchmarks."""

import io
import math
from array import array
from collections.abc import Callable, Sequence

import av

_SAMPLE_RATE = 8_000
_CODEC_BY_CONTAINER = {"adts": "aac", "mp4": "aac", "webm": "libopus"}
_NOTE_FREQUENCIES_HZ = (262, 330, 392, 330)


def build_pdf(heading: str, lines: Sequence[str] = ()) -> bytes:
    """Return one A4 page. The text must be ASCII, without parentheses or backslashes."""
    body = "".join(f"({line}) ' " for line in lines)
    content = f"BT /F1 22 Tf 72 760 Td ({heading}) Tj /F1 13 Tf 24 TL T* {body}ET"
    objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R"
        " /Resources << /Font << /F1 5 0 R >> >> >>",
        f"<< /Length {len(content)} >>\nstream\n{content}\nendstream",
        "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
    ]
    document = "%PDF-1.4\n"
    cross_references = f"xref\n0 {len(objects) + 1}\n0000000000 65535 f \n"
    for number, definition in enumerate(objects, start=1):
        cross_references += f"{len(document):010} 00000 n \n"
        document += f"{number} 0 obj\n{definition}\nendobj\n"
    trailer = f"trailer\n<< /Size {len(objects) + 1} /Root 1 0 R >>\nstartxref\n{len(document)}\n"
    return f"{document}{cross_references}{trailer}%%EOF\n".encode("ascii")


def build_jpeg(width: int, height: int, get_brightness: Callable[[float, float], int]) -> bytes:
    """get_brightness maps x and y, each from 0 to 1, to a grey level from 0 to 255."""
    frame = av.VideoFrame(width, height, "gray")
    [plane] = frame.planes
    rows = (
        bytes(get_brightness(x / width, y / height) for x in range(width)) for y in range(height)
    )
    plane.update(b"".join(row.ljust(plane.line_size) for row in rows))
    output = io.BytesIO()
    with av.open(output, "w", format="mjpeg") as container:
        stream = container.add_stream(
            "mjpeg", options={"qmax": "3"}, width=width, height=height, pix_fmt="yuvj420p"
        )
        container.mux([*stream.encode(frame), *stream.encode()])
    return output.getvalue()


def build_audio(duration_sec: int, container_format: str = "mp4") -> bytes:
    """Return one soft note a second, as AAC in "adts" or "mp4", or as Opus in "webm"."""
    notes = [_synthesise_note(frequency_hz) for frequency_hz in _NOTE_FREQUENCIES_HZ]
    output = io.BytesIO()
    with av.open(output, "w", format=container_format) as container:
        codec = _CODEC_BY_CONTAINER[container_format]
        stream = container.add_stream(codec, _SAMPLE_RATE, layout="mono", bit_rate=16_000)
        assert isinstance(stream, av.AudioStream)
        for second in range(duration_sec):
            frame = av.AudioFrame("s16", "mono", _SAMPLE_RATE)
            frame.planes[0].update(notes[second % len(notes)])
            frame.sample_rate, frame.pts = _SAMPLE_RATE, second * _SAMPLE_RATE
            container.mux(stream.encode(frame))
        container.mux(stream.encode())
    return output.getvalue()


def _synthesise_note(frequency_hz: int) -> bytes:
    times_sec = (index / _SAMPLE_RATE for index in range(_SAMPLE_RATE))
    samples = (4_000 * (1 - time) * math.sin(math.tau * frequency_hz * time) for time in times_sec)
    return array("h", map(round, samples)).tobytes()

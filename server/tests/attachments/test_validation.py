import asyncio

import httpx
import pytest

from dev.example_files import build_audio
from linnet.schemas import MEGABYTE
from tests.attachments.pushed_attachment import (
    IMAGE_FIELDS,
    JPEG,
    PDF,
    VOICE_FIELDS,
    PushedAttachment,
    get_error,
)

CHUNK_BYTES = 65_536
FILES_AT_THE_LIMIT = [
    pytest.param(JPEG, 2 * MEGABYTE, IMAGE_FIELDS, id="image"),
    pytest.param(PDF, 20 * MEGABYTE, {}, id="pdf"),
]


async def upload_endless_file(attachment, caller):
    """Return the response, and how many bytes of the file the server read before sending it."""
    byte_count = 0

    async def generate_body():
        nonlocal byte_count
        yield b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        while True:
            byte_count += CHUNK_BYTES
            yield bytes(CHUNK_BYTES)

    headers = {
        "Authorization": f"Bearer {caller.token}",
        "Content-Type": "multipart/form-data; boundary=boundary",
    }
    transport = httpx.ASGITransport(caller.client.app)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        response = await client.put(attachment.url, content=generate_body(), headers=headers)
    return response, byte_count


@pytest.mark.parametrize(("data", "max_bytes", "fields"), FILES_AT_THE_LIMIT)
def test_file_at_the_size_limit_is_accepted(patient, data, max_bytes, fields):
    attachment = PushedAttachment(patient, data.ljust(max_bytes), **fields)

    assert attachment.upload_file().status_code == 200


@pytest.mark.parametrize(("data", "max_bytes", "fields"), FILES_AT_THE_LIMIT)
@pytest.mark.parametrize("excess_bytes", [1, MEGABYTE])
def test_file_over_the_size_limit_is_refused(patient, data, max_bytes, fields, excess_bytes):
    attachment = PushedAttachment(patient, data, **fields)

    response = attachment.upload_file(data.ljust(max_bytes + excess_bytes))

    assert get_error(response) == (413, "file_too_large")


@pytest.mark.parametrize(("data", "max_bytes", "fields"), FILES_AT_THE_LIMIT)
def test_server_stops_reading_at_the_size_limit(patient, data, max_bytes, fields):
    attachment = PushedAttachment(patient, data, **fields)

    response, byte_count = asyncio.run(upload_endless_file(attachment, patient))

    assert get_error(response) == (413, "file_too_large")
    assert byte_count == max_bytes + CHUNK_BYTES


def test_server_reads_nothing_from_an_unauthorised_caller(patient, other_user):
    response, byte_count = asyncio.run(upload_endless_file(PushedAttachment(patient), other_user))

    assert (response.status_code, byte_count) == (403, 0)


def test_oversized_image_is_refused_before_it_is_sent(patient):
    attachment = PushedAttachment(patient, JPEG, **IMAGE_FIELDS, sizeBytes=2 * MEGABYTE + 1)

    assert get_error(attachment.start_upload()) == (413, "file_too_large")


def test_unsupported_mime_type_is_refused_before_it_is_sent(patient):
    attachment = PushedAttachment(patient, mimeType="text/html")

    assert get_error(attachment.start_upload()) == (415, "file_type_mismatch")


def test_empty_file_is_refused(patient):
    assert get_error(PushedAttachment(patient).upload_file(b"")) == (422, "file_empty")


def test_upload_of_2048_of_500000_bytes_stores_nothing(patient, list_stored_files):
    attachment = PushedAttachment(patient, PDF.ljust(500_000))

    response = attachment.upload_file(attachment.data[:2_048])

    assert get_error(response) == (422, "file_incomplete")
    assert (attachment.pull_upload_state(), list_stored_files()) == ("pending", [])


def test_retry_after_an_incomplete_upload_stores_the_whole_file(patient):
    attachment = PushedAttachment(patient, PDF.ljust(500_000))
    attachment.upload_file(attachment.data[:2_048])

    attachment.upload_file()

    assert attachment.download_file().content == attachment.data


def test_file_with_one_changed_byte_is_refused(patient):
    response = PushedAttachment(patient).upload_file(PDF[:-1] + b"?")

    assert get_error(response) == (422, "checksum_mismatch")


@pytest.mark.parametrize(
    ("data", "fields"),
    [
        pytest.param(b"<html>Sign in to see your letter</html>", {}, id="html-as-pdf"),
        pytest.param(JPEG, {}, id="jpeg-as-pdf"),
        pytest.param(PDF, IMAGE_FIELDS, id="pdf-as-jpeg"),
        pytest.param(PDF, VOICE_FIELDS, id="pdf-as-mp4"),
        pytest.param(build_audio(1, "webm"), VOICE_FIELDS, id="webm-as-mp4"),
        pytest.param(build_audio(1)[:500], VOICE_FIELDS, id="mp4-without-index"),
    ],
)
def test_mislabelled_file_is_refused(patient, data, fields):
    response = PushedAttachment(patient, data, **fields).upload_file()

    assert get_error(response) == (415, "file_type_mismatch")


def test_pdf_with_a_byte_order_mark_is_accepted(patient):
    assert PushedAttachment(patient, b"\xef\xbb\xbf" + PDF).upload_file().status_code == 200


def test_ten_minutes_of_audio_is_accepted(patient):
    attachment = PushedAttachment(patient, build_audio(600), **VOICE_FIELDS)

    assert attachment.upload_file().status_code == 200


def test_longer_audio_is_refused_whatever_duration_its_row_declares(patient):
    attachment = PushedAttachment(patient, build_audio(605), **VOICE_FIELDS)

    assert get_error(attachment.upload_file()) == (422, "audio_too_long")


@pytest.mark.parametrize(
    "body",
    [
        pytest.param({"content": PDF}, id="not-a-form"),
        pytest.param({"files": {"document": PDF}}, id="wrong-field-name"),
        pytest.param({"files": [("file", PDF), ("file", PDF)]}, id="two-files"),
    ],
)
def test_body_must_be_a_form_with_one_file(patient, body):
    response = patient.put(PushedAttachment(patient).url, **body)

    assert get_error(response) == (422, "invalid_request")

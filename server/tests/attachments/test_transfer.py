from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from dev.example_files import build_audio
from tests.attachments.pushed_attachment import JPEG, PDF, PushedAttachment, get_error
from tests.factories import delete_row, edit_row


@pytest.fixture
def attachment(patient):
    return PushedAttachment(patient)


@pytest.mark.parametrize(
    ("kind", "mime_type", "data"),
    [
        pytest.param("pdf", "application/pdf", PDF, id="pdf"),
        pytest.param("image", "image/jpeg", JPEG, id="jpeg"),
        pytest.param("voice", "audio/mp4", build_audio(1, "mp4"), id="mp4"),
        pytest.param("voice", "audio/webm", build_audio(1, "webm"), id="webm"),
    ],
)
def test_uploaded_file_downloads_unchanged(patient, kind, mime_type, data):
    attachment = PushedAttachment(patient, data, kind=kind, mimeType=mime_type)
    attachment.upload_file().raise_for_status()

    response = attachment.download_file()

    assert (response.headers["Content-Type"], response.content) == (mime_type, data)


def test_start_requests_a_file_that_the_server_lacks(attachment):
    assert attachment.start_upload().json() == {"uploadState": "pending"}


def test_start_after_a_lost_response_does_not_request_the_file_again(attachment):
    attachment.upload_file()

    assert attachment.start_upload().json() == {"uploadState": "uploaded"}


def test_start_needs_a_pushed_row(patient):
    body = {"patientId": patient.id, "attachmentId": str(uuid4())}

    assert get_error(patient.post("/attachments", json=body)) == (404, "not_found")


def test_upload_reaches_other_phones_in_their_next_pull(patient, attachment):
    cursor = patient.pull_page()["cursor"]

    attachment.upload_file()

    [row] = patient.pull_rows("attachments", since=cursor)
    assert row["content"]["uploadState"] == "uploaded"


def test_repeated_upload_changes_nothing(patient, attachment, list_stored_files):
    attachment.upload_file()
    cursor = patient.pull_page()["cursor"]

    response = attachment.upload_file()

    assert response.json() == {"uploadState": "uploaded"}
    assert patient.pull_rows("attachments", since=cursor) == []
    assert len(list_stored_files()) == 1


def test_concurrent_uploads_of_one_file_store_it_once(attachment, list_stored_files):
    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(attachment.upload_file) for _ in range(4)]

    assert [future.result().status_code for future in futures] == [200] * 4
    assert [path.read_bytes() for path in list_stored_files()] == [PDF]


def test_damaged_retry_does_not_replace_the_stored_file(attachment):
    attachment.upload_file()

    attachment.upload_file(PDF[::-1])

    assert attachment.download_file().content == PDF


def test_rename_during_an_upload_causes_no_conflict(patient, attachment):
    attachment.upload_file()

    result = patient.push_rows(edit_row(attachment.row, title="Renamed"))

    content = attachment.pull_row()["content"]
    assert result["conflictCopies"] == []
    assert (content["title"], content["uploadState"]) == ("Renamed", "uploaded")


def test_download_before_the_upload_is_refused(attachment):
    assert get_error(attachment.download_file()) == (409, "file_not_uploaded")


def test_deleted_attachment_cannot_be_downloaded(patient, attachment):
    attachment.upload_file()

    patient.push_rows(delete_row(attachment.row))

    assert get_error(attachment.download_file()) == (404, "not_found")


def test_file_name_stays_text_in_the_header(patient):
    attachment = PushedAttachment(patient, fileName='../Zoë "scan"\r\nX: 1.pdf')
    attachment.upload_file()

    header = attachment.download_file().headers["Content-Disposition"]

    assert header == "attachment; filename*=UTF-8''..%2FZo%C3%AB%20%22scan%22%0D%0AX%3A%201.pdf"


def test_download_is_not_cached_by_proxies(attachment):
    attachment.upload_file()

    assert attachment.download_file().headers["Cache-Control"] == "no-store"

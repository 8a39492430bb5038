import errno
from tempfile import SpooledTemporaryFile
from unittest.mock import patch
from uuid import UUID, uuid4

import fsspec
import pytest

from linnet.attachments import service
from linnet.attachments.storage import delete_owner_files
from linnet.attachments.tasks import purge_deleted_files
from linnet.settings import get_settings
from tests.attachments.pushed_attachment import PDF, PushedAttachment, get_error
from tests.factories import delete_row


@pytest.fixture
def attachment(patient):
    return PushedAttachment(patient)


def fail_writes(error_number):
    """Make each write to the store fail after its first 100 bytes."""

    def copy_partially(source, destination):
        destination.write(source.read(100))
        raise OSError(error_number, "Simulated write failure")

    return patch("shutil.copyfileobj", copy_partially)


@pytest.mark.parametrize(
    ("error_number", "expected"),
    [
        (errno.ENOSPC, (507, "storage_full")),
        (errno.EDQUOT, (507, "storage_full")),
        (errno.EIO, (503, "service_unavailable")),
    ],
)
def test_failed_write_names_its_cause(attachment, error_number, expected):
    with fail_writes(error_number):
        assert get_error(attachment.upload_file()) == expected


def test_failed_write_leaves_no_partial_file(attachment, list_stored_files):
    with fail_writes(errno.ENOSPC):
        attachment.upload_file()

    assert (attachment.pull_upload_state(), list_stored_files()) == ("pending", [])


def test_upload_succeeds_once_there_is_space(attachment):
    with fail_writes(errno.ENOSPC):
        attachment.upload_file()

    attachment.upload_file()

    assert attachment.download_file().content == PDF


def test_full_temporary_directory_is_reported_as_full_storage(attachment):
    error = OSError(errno.ENOSPC, "Simulated write failure")

    with patch.object(SpooledTemporaryFile, "write", side_effect=error):
        assert get_error(attachment.upload_file()) == (507, "storage_full")


def test_storage_url_selects_the_filesystem(monkeypatch, attachment):
    storage_url = f"memory://{uuid4()}"
    monkeypatch.setattr(get_settings(), "attachment_storage_url", storage_url)

    attachment.upload_file()

    assert len(fsspec.filesystem("memory").find(storage_url)) == 1
    assert attachment.download_file().content == PDF


def test_deletion_during_an_upload_leaves_no_file(patient, attachment, list_stored_files):
    def delete_attachment(*_):
        patient.push_rows(delete_row(attachment.row))

    with patch.object(service, "validate_file", delete_attachment):
        response = attachment.upload_file()

    assert (response.status_code, list_stored_files()) == (404, [])


def test_purge_deletes_only_the_files_of_deleted_rows(patient, attachment, list_stored_files):
    kept_attachment = PushedAttachment(patient, PDF + b"kept")
    kept_attachment.upload_file()
    attachment.upload_file()
    patient.push_rows(delete_row(attachment.row))

    purge_deleted_files()

    assert [path.read_bytes() for path in list_stored_files()] == [kept_attachment.data]


def test_purge_handles_each_deletion_once(patient, attachment):
    patient.push_rows(delete_row(attachment.row))
    purge_deleted_files()

    with patch("linnet.attachments.tasks.delete_file") as delete_file:
        purge_deleted_files()

    delete_file.assert_not_called()


def test_deleting_an_owners_files_keeps_those_of_others(attachment, other_user, list_stored_files):
    other_attachment = PushedAttachment(other_user, PDF + b"other")
    other_attachment.upload_file()
    attachment.upload_file()

    delete_owner_files(UUID(attachment.patient.id))

    assert [path.read_bytes() for path in list_stored_files()] == [other_attachment.data]


def test_only_a_missing_file_is_requested_again(patient, attachment, list_stored_files):
    attachment.upload_file()
    list_stored_files()[0].unlink()
    stored_attachment = PushedAttachment(patient)
    stored_attachment.upload_file()

    service.mark_missing_files_pending()

    assert attachment.pull_upload_state() == "pending"
    assert stored_attachment.pull_upload_state() == "uploaded"

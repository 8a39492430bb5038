from uuid import UUID

import pytest
from sqlalchemy import update

from linnet.database import open_session
from linnet.grants.models import CarerGrant, GrantStatus
from tests.attachments.pushed_attachment import PDF, PushedAttachment, get_error
from tests.factories import build_row, create_grant


@pytest.fixture
def treatment_attachment(patient):
    attachment = PushedAttachment(patient)
    attachment.upload_file().raise_for_status()
    return attachment


def attach_to_mood_entry(patient, author):
    tracker = build_row(patient, "trackers")
    entry = build_row(author, "entries", trackerId=tracker["id"])
    patient.push_rows(tracker)
    author.push_rows(entry, patient=patient)
    return PushedAttachment(patient, author=author, parentType="entry", parentId=entry["id"])


@pytest.mark.parametrize("method", ["GET", "PUT"])
def test_content_needs_a_session(client, treatment_attachment, method):
    assert get_error(client.request(method, treatment_attachment.url)) == (401, "unauthenticated")


@pytest.mark.parametrize("operation", ["start_upload", "upload_file", "download_file"])
def test_account_without_a_grant_is_refused(other_user, treatment_attachment, operation):
    response = getattr(treatment_attachment, operation)(caller=other_user)

    assert get_error(response) == (403, "forbidden")


def test_row_with_another_accounts_attachment_id_gets_no_file(other_user, treatment_attachment):
    own_row = PushedAttachment(other_user).row | {"id": treatment_attachment.row["id"]}
    other_user.push_rows(own_row)
    body = {"patientId": other_user.id, "attachmentId": own_row["id"]}

    assert other_user.post("/attachments", json=body).json() == {"uploadState": "pending"}


def test_carer_downloads_from_a_shared_area(patient, other_user, treatment_attachment):
    create_grant(patient, other_user, ["treatments"])

    assert treatment_attachment.download_file(other_user).content == PDF


def test_carer_cannot_see_a_file_in_another_area(patient, other_user, treatment_attachment):
    create_grant(patient, other_user, ["mood"])

    assert get_error(treatment_attachment.download_file(other_user)) == (404, "not_found")


def test_revoked_carer_cannot_download(patient, other_user, treatment_attachment):
    create_grant(patient, other_user, ["treatments"])
    with open_session() as session:
        matches_patient = CarerGrant.patient_id == UUID(patient.id)
        session.execute(
            update(CarerGrant).where(matches_patient).values(status=GrantStatus.REVOKED)
        )

    assert get_error(treatment_attachment.download_file(other_user)) == (403, "forbidden")


def test_carer_uploads_to_their_own_entry(patient, other_user):
    create_grant(patient, other_user, ["mood"], "add")
    attachment = attach_to_mood_entry(patient, author=other_user)

    attachment.upload_file(caller=other_user)

    assert attachment.download_file(patient).content == PDF


def test_carer_cannot_upload_to_the_patients_entry(patient, other_user):
    create_grant(patient, other_user, ["mood"], "add")
    attachment = attach_to_mood_entry(patient, author=patient)

    assert get_error(attachment.upload_file(caller=other_user)) == (403, "forbidden")

from unittest.mock import patch
from uuid import UUID

import pytest
from sqlalchemy import Text, cast, exists, or_, select
from starlette.websockets import WebSocketDisconnect

from linnet.accounts.tasks import purge_account, purge_closed_accounts
from linnet.attachments.tasks import purge_deleted_files
from linnet.database import Base, open_session
from linnet.fitbit.models import FitbitConnection, FitbitImportState
from linnet.hashing import compute_hmac
from linnet.settings import get_settings
from tests.api_user import ApiUser
from tests.attachments.pushed_attachment import PushedAttachment, get_error
from tests.factories import build_row, delete_row, generate_email
from tests.grants.actions import invite_carer
from tests.share_links.actions import create_link
from tests.sync.authorisation_cases import ROW_CASES


@pytest.fixture(autouse=True)
def storage_directory(monkeypatch, tmp_path):
    monkeypatch.setattr(get_settings(), "attachment_storage_url", str(tmp_path))
    return tmp_path


@pytest.fixture
def fitbit_revocation_task(patient):
    """Connect patient to Fitbit, and return a mock of the task that revokes the token."""
    with open_session() as session:
        session.add(
            FitbitConnection(
                account_id=UUID(patient.id),
                encrypted_refresh_token="ciphertext",
                metrics=[],
                import_state=FitbitImportState.SUCCEEDED,
            )
        )
    with patch("linnet.fitbit.service.revoke_fitbit_token") as task:
        yield task
        patient.delete("/account")


@pytest.fixture
def populated_patient(client, patient, other_user, fitbit_revocation_task):
    """An account with a row in every table that can refer to one."""
    for case in ROW_CASES:
        case.store_row(patient)
    patient.push_rows(delete_row(build_row(patient, "treatments")))
    PushedAttachment(patient).upload_file().raise_for_status()
    purge_deleted_files()
    invite_carer(patient, other_user.email)
    invite_carer(patient, generate_email())
    invite_carer(other_user, patient.email)
    create_link(patient)
    client.post("/auth/request-code", json={"email": patient.email}).raise_for_status()
    return patient


def delete_account(user):
    user.delete("/account").raise_for_status()


def delete_account_without_purge(user):
    with patch("linnet.accounts.service.purge_account"):
        delete_account(user)


def find_tables_mentioning(user):
    """Search every column of every table for the user's id, address or hashed address."""
    values = [user.id, user.email, compute_hmac(user.email)]
    table_names = set()
    with open_session() as session:
        for table in Base.metadata.tables.values():
            row_text = cast(table.table_valued(), Text)
            is_match = or_(*(row_text.contains(value) for value in values))
            if session.scalar(select(exists().select_from(table).where(is_match))):
                table_names.add(table.name)
    return table_names


def test_populated_patient_covers_every_table_that_refers_to_an_account(populated_patient):
    accounts = Base.metadata.tables["accounts"]
    expected = {"accounts", "sign_in_codes"} | {
        table.name
        for table in Base.metadata.tables.values()
        if any(key.references(accounts) for key in table.foreign_keys)
    }

    assert find_tables_mentioning(populated_patient) == expected


def test_deletion_leaves_no_row_in_any_table(populated_patient):
    delete_account(populated_patient)

    assert find_tables_mentioning(populated_patient) == set()


def test_deletion_leaves_no_stored_file(patient, storage_directory):
    PushedAttachment(patient).upload_file().raise_for_status()

    delete_account(patient)

    assert list(storage_directory.iterdir()) == []


def test_deletion_revokes_the_fitbit_token(patient, fitbit_revocation_task):
    delete_account(patient)

    fitbit_revocation_task.delay.assert_called_once_with("ciphertext")


def test_deletion_keeps_the_files_of_other_accounts(patient, other_user):
    attachment = PushedAttachment(other_user)
    attachment.upload_file()

    delete_account(patient)

    assert attachment.download_file().content == attachment.data


def test_signing_in_again_starts_an_empty_account(client, populated_patient):
    delete_account_without_purge(populated_patient)

    [row] = ApiUser(client, populated_patient.email).pull_page()["rows"]

    assert row["content"]["displayName"] is None


def test_other_sessions_learn_of_the_deletion(client, patient):
    second_phone = ApiUser(client, patient.email)

    delete_account(patient)

    assert get_error(second_phone.get("/sync/pull")) == (401, "account_deleted")


def test_deletion_closes_the_live_socket(client, patient):
    with client.websocket_connect("/sync/live") as socket:
        socket.send_json({"token": patient.token})
        socket.receive_json()

        delete_account(patient)

        with pytest.raises(WebSocketDisconnect) as disconnection:
            socket.receive_json()
    assert disconnection.value.code == 1008


def test_carer_loses_access_before_the_purge(patient, other_user):
    invite_carer(patient, other_user.email)

    delete_account_without_purge(patient)

    assert other_user.get("/sync/pull", params={"patientId": patient.id}).status_code == 403


def test_link_stops_working_before_the_purge(client, patient):
    link = create_link(patient)

    delete_account_without_purge(patient)

    assert client.get(link["url"]).status_code == 410


def test_deletion_removes_an_invitation_that_was_revoked_before_sign_in(client, patient):
    email = generate_email()
    patient.delete(f"/grants/{invite_carer(patient, email)['id']}").raise_for_status()
    carer = ApiUser(client, email)

    delete_account(carer)

    assert find_tables_mentioning(carer) == set()


def test_entries_of_a_deleted_carer_stay_with_the_patient(patient, other_user):
    tracker = build_row(patient, "trackers")
    patient.push_rows(tracker)
    invite_carer(patient, other_user.email, ["mood"], "add")
    entry = build_row(other_user, "entries", trackerId=tracker["id"])
    other_user.push_rows(entry, patient=patient)

    delete_account(other_user)

    assert [row["id"] for row in patient.pull_rows("entries")] == [entry["id"]]


def test_sweep_purges_an_account_whose_job_was_lost(patient):
    delete_account_without_purge(patient)

    purge_closed_accounts()

    assert find_tables_mentioning(patient) == set()


def test_sweep_deletes_files_after_a_storage_failure(patient, storage_directory):
    PushedAttachment(patient).upload_file().raise_for_status()
    delete_account_without_purge(patient)
    with (
        patch("linnet.accounts.tasks.delete_owner_files", side_effect=PermissionError),
        pytest.raises(PermissionError),
    ):
        purge_account(UUID(patient.id))

    purge_closed_accounts()

    assert list(storage_directory.iterdir()) == []


def test_purge_ignores_an_account_that_is_not_closed(patient):
    purge_account(UUID(patient.id))

    assert len(patient.pull_rows("profiles")) == 1

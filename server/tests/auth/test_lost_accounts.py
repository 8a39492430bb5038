"""A database restore loses each account that was created after the backup."""

from uuid import UUID

import pytest
from sqlalchemy import delete

from dev.app import TEST_LOGIN_CODE
from linnet.auth.models import Account
from linnet.database import open_session
from tests.factories import generate_email


@pytest.fixture
def lost_user(patient):
    with open_session() as session:
        session.execute(delete(Account).where(Account.id == UUID(patient.id)))
    return patient


def sign_in(client, email, previous_token):
    """Return the account's id."""
    client.post("/auth/request-code", json={"email": email}).raise_for_status()
    body = {"email": email, "code": TEST_LOGIN_CODE, "previousToken": previous_token}
    return client.post("/auth/verify", json=body).raise_for_status().json()["profile"]["id"]


def test_missing_account_is_not_reported_as_deleted(lost_user):
    assert lost_user.get("/sync/pull").json()["code"] == "unauthenticated"


def test_previous_token_recreates_the_account_id(client, lost_user):
    assert sign_in(client, lost_user.email, lost_user.token) == lost_user.id


def test_previous_token_stays_revoked(client, lost_user):
    sign_in(client, lost_user.email, lost_user.token)

    assert lost_user.get("/sync/pull").status_code == 401


def test_token_of_another_address_is_ignored(client, lost_user):
    assert sign_in(client, generate_email(), lost_user.token) != lost_user.id


def test_token_with_a_wrong_signature_is_ignored(client, lost_user, other_user):
    token = f"{lost_user.token.rpartition('.')[0]}.{other_user.token.rpartition('.')[2]}"

    assert sign_in(client, lost_user.email, token) != lost_user.id


def test_token_of_a_deleted_account_is_ignored(client, patient):
    patient.delete("/account").raise_for_status()

    assert sign_in(client, patient.email, patient.token) != patient.id

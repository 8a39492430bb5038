from datetime import timedelta

import jwt
import time_machine

from linnet.clock import get_current_time
from tests.api_user import ApiUser


def test_first_sign_in_creates_only_a_profile(patient):
    rows = patient.pull_page()["rows"]

    assert [(row["table"], row["id"]) for row in rows] == [("profiles", patient.id)]


def test_address_ignores_case_and_surrounding_spaces(client):
    assert ApiUser(client, " Sam@Example.com ").id == ApiUser(client, "sam@example.com").id


def test_request_without_a_token_returns_401(client):
    assert client.get("/auth/session").status_code == 401


def test_token_signed_with_another_key_returns_401(patient):
    claims = jwt.decode(patient.token, options={"verify_signature": False})
    patient.token = jwt.encode(claims, jwt.Key.load("another-key" * 4, "HS256"), "HS256")

    assert patient.get("/auth/session").status_code == 401


def test_sign_out_revokes_the_token(patient):
    patient.post("/auth/signout")

    assert patient.get("/auth/session").status_code == 401


def test_sign_out_leaves_other_sessions_valid(client, patient):
    second_session = ApiUser(client, patient.email)

    patient.post("/auth/signout")

    assert second_session.get("/auth/session").status_code == 200


def test_idle_session_expires(patient):
    with time_machine.travel(get_current_time() + timedelta(days=181)):
        assert patient.get("/auth/session").status_code == 401


def test_use_extends_the_session(patient):
    with time_machine.travel(get_current_time() + timedelta(days=100)) as clock:
        patient.get("/auth/session")
        clock.shift(timedelta(days=100))

        assert patient.get("/auth/session").status_code == 200

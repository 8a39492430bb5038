import re
from datetime import timedelta

import pytest
import time_machine
from fastapi.testclient import TestClient

from dev.app import TEST_LOGIN_CODE
from linnet.auth.models import SignInCode
from linnet.auth.tasks import delete_expired_credentials
from linnet.clock import get_current_time
from linnet.database import open_session
from linnet.hashing import compute_hmac
from linnet.main import create_app
from linnet.settings import get_settings
from tests.factories import generate_email


@pytest.fixture
def email(client):
    """An address that has been sent TEST_LOGIN_CODE."""
    address = generate_email()
    request_code(client, address)
    return address


def request_code(client, email):
    return client.post("/auth/request-code", json={"email": email})


def verify_code(client, email, code=TEST_LOGIN_CODE):
    return client.post("/auth/verify", json={"email": email, "code": code})


def fail_attempts(client, email, attempt_count):
    for _ in range(attempt_count):
        verify_code(client, email, "999999")


def advance_clock(**duration):
    return time_machine.travel(get_current_time() + timedelta(**duration))


def test_production_app_accepts_the_mailed_code(sent_mail):
    client, email = TestClient(create_app()), generate_email()
    request_code(client, email)
    code = re.search(r"\d{6}", sent_mail[0].get_content()).group()

    assert verify_code(client, email, code).status_code == 200


def test_production_app_has_no_test_login(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 123456)
    client, email = TestClient(create_app()), generate_email()
    request_code(client, email)

    assert verify_code(client, email).status_code == 401


def test_wrong_code_returns_401(client, email):
    response = verify_code(client, email, "999999")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


def test_code_pasted_with_spaces_is_accepted(client, email):
    assert verify_code(client, email, " 000 000 ").status_code == 200


def test_code_is_single_use(client, email):
    verify_code(client, email)

    assert verify_code(client, email).status_code == 401


def test_code_expires_after_10_minutes(client, email):
    with advance_clock(minutes=10, seconds=1):
        assert verify_code(client, email).status_code == 401


def test_four_failures_do_not_lock_the_address(client, email):
    fail_attempts(client, email, 4)

    assert verify_code(client, email).status_code == 200


def test_five_failures_lock_the_address(client, email):
    fail_attempts(client, email, 5)

    assert verify_code(client, email).json()["code"] == "address_locked"


def test_new_code_keeps_the_failure_count(client, email):
    fail_attempts(client, email, 4)
    request_code(client, email)
    fail_attempts(client, email, 1)

    assert verify_code(client, email).json()["code"] == "address_locked"


def test_lock_ends_after_15_minutes(client, email):
    fail_attempts(client, email, 5)

    with advance_clock(minutes=15, seconds=1):
        request_code(client, email)
        assert verify_code(client, email).status_code == 200


def test_response_does_not_reveal_whether_an_account_exists(client, patient):
    known, unknown = request_code(client, patient.email), request_code(client, generate_email())

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


def test_requests_are_rate_limited_per_address(client):
    email = generate_email()

    status_codes = [request_code(client, email).status_code for _ in range(6)]

    assert status_codes == [200] * 5 + [429]


def test_requests_are_rate_limited_per_client(client, monkeypatch):
    monkeypatch.setattr(get_settings(), "code_request_limit_per_client", "2 per hour")

    status_codes = [request_code(client, generate_email()).status_code for _ in range(3)]

    assert status_codes == [200, 200, 429]


def test_malformed_address_is_refused_with_the_field_name(client):
    response = request_code(client, "sam@")

    assert response.status_code == 422
    assert "body.email" in response.json()["message"]


def test_cleanup_job_deletes_expired_codes(email):
    with advance_clock(hours=1):
        delete_expired_credentials()

    with open_session() as session:
        assert session.get(SignInCode, compute_hmac(email)) is None

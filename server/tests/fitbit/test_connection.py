import logging

import pytest

from linnet.database import open_session
from linnet.fitbit.authorisation import AUTHORISATION_TIMEOUT, build_verifier_key
from linnet.fitbit.encryption import decrypt_token, encrypt_token
from linnet.fitbit.models import FitbitConnection
from linnet.fitbit.service import disconnect_account
from linnet.fitbit.tasks import revoke_fitbit_token
from linnet.redis_client import get_redis
from linnet.settings import get_settings
from tests.fitbit.actions import (
    connect_fitbit,
    get_connection,
    give_consent,
    queue_error,
    start_authorisation,
)


def test_status_is_unavailable_without_credentials(patient, monkeypatch):
    monkeypatch.setattr(get_settings(), "fitbit_client_id", None)

    assert patient.get("/fitbit/connection").json() == {"isAvailable": False, "connection": None}


def test_authorisation_is_refused_without_credentials(patient, monkeypatch):
    monkeypatch.setattr(get_settings(), "fitbit_client_secret", None)

    assert patient.post("/fitbit/authorisations").json()["code"] == "fitbit_unavailable"


def test_requests_only_read_scopes(patient):
    scopes = start_authorisation(patient).params["scope"].split()

    assert [scope.rpartition(".")[2] for scope in scopes] == ["readonly"] * 3


def test_connection_lists_only_the_consented_metrics(patient):
    connect_fitbit(patient, scope_filter="sleep")

    assert get_connection(patient)["metrics"] == ["sleepMinutes"]


def test_consent_to_a_forwarded_url_does_not_connect_its_creator(other_user):
    give_consent(other_user)

    assert get_connection(other_user) is None


def test_state_of_another_account_is_refused(patient, other_user):
    response = patient.post("/fitbit/connection", json=give_consent(other_user))

    assert response.json()["code"] == "fitbit_not_authorised"


def test_code_from_another_authorisation_fails_pkce(patient, other_user):
    consent = give_consent(patient) | {"state": start_authorisation(other_user).params["state"]}

    response = other_user.post("/fitbit/connection", json=consent)

    assert response.json()["code"] == "fitbit_not_authorised"


def test_state_is_single_use(patient):
    consent = give_consent(patient)
    patient.post("/fitbit/connection", json=consent | {"code": "wrong"})

    response = patient.post("/fitbit/connection", json=consent)

    assert response.json()["code"] == "fitbit_not_authorised"


def test_state_expires(patient):
    state = start_authorisation(patient).params["state"]

    ttl_seconds = get_redis().ttl(build_verifier_key(patient.id, state))

    assert 0 < ttl_seconds <= AUTHORISATION_TIMEOUT.total_seconds()


@pytest.mark.parametrize(
    ("parameters", "expected_query"),
    [
        ({"error": "access_denied", "state": "a"}, "code=&state=a"),
        ({"code": "a&b=c\r\n", "state": "\x00"}, "code=a%26b%3Dc%0D%0A&state=%00"),
    ],
)
def test_callback_redirects_only_to_the_app(client, parameters, expected_query):
    response = client.get("/fitbit/callback", params=parameters, follow_redirects=False)

    assert response.headers["location"] == f"linnet://connections?{expected_query}"


def test_access_log_omits_the_code(client):
    record = logging.makeLogRecord({"msg": "%s", "args": ("/fitbit/callback?code=secret",)})

    logging.getLogger("uvicorn.access").filter(record)

    assert record.getMessage() == "/fitbit/callback?[redacted]"


def test_account_without_a_health_profile_is_refused_and_revoked(patient, google):
    google.has_profile = False

    response = patient.post("/fitbit/connection", json=give_consent(patient))

    assert response.json()["code"] == "fitbit_profile_missing"
    assert google.scope_by_refresh_token == {}


def test_outage_during_the_exchange_is_reported(patient, google):
    queue_error(google, "/token", 503, "UNAVAILABLE")

    response = patient.post("/fitbit/connection", json=give_consent(patient))

    assert response.json()["code"] == "fitbit_request_failed"


def test_disabled_api_is_reported_as_unavailable(patient, google):
    queue_error(google, "/v4/users/me/identity", 403, "PERMISSION_DENIED", "SERVICE_DISABLED")

    response = patient.post("/fitbit/connection", json=give_consent(patient))

    assert response.json()["code"] == "fitbit_unavailable"


def test_refresh_token_is_encrypted_at_rest(patient, google):
    connect_fitbit(patient)

    [refresh_token] = google.scope_by_refresh_token
    with open_session() as session:
        stored_token = session.get_one(FitbitConnection, patient.id).encrypted_refresh_token
    assert refresh_token not in stored_token
    assert decrypt_token(stored_token) == refresh_token


def test_reconnecting_replaces_an_expired_connection(patient, google):
    connect_fitbit(patient)
    google.scope_by_refresh_token.clear()
    patient.post("/fitbit/imports")

    connect_fitbit(patient)

    assert get_connection(patient)["importState"] == "succeeded"


def test_disconnecting_removes_only_the_callers_connection(patient, other_user):
    connect_fitbit(patient)
    connect_fitbit(other_user)

    other_user.delete("/fitbit/connection")

    assert get_connection(other_user) is None
    assert get_connection(patient) is not None


def test_token_is_revoked_only_after_the_commit(patient, google):
    connect_fitbit(patient)

    with open_session() as session:
        disconnect_account(session, patient.id)
        assert len(google.scope_by_refresh_token) == 1

    assert google.scope_by_refresh_token == {}


def test_disconnecting_without_a_connection_succeeds(patient):
    assert patient.delete("/fitbit/connection").status_code == 204


def test_disconnecting_succeeds_when_the_token_is_already_invalid(patient, google):
    connect_fitbit(patient)
    google.scope_by_refresh_token.clear()

    assert patient.delete("/fitbit/connection").status_code == 204


def test_revocation_is_retried_after_an_outage(patient, google):
    connect_fitbit(patient)
    [refresh_token] = google.scope_by_refresh_token
    queue_error(google, "/revoke", 503, "UNAVAILABLE")

    revoke_fitbit_token.apply([encrypt_token(refresh_token)], throw=False)

    assert google.scope_by_refresh_token == {}


def test_account_deletion_revokes_the_token(patient, google):
    connect_fitbit(patient)

    patient.delete("/account").raise_for_status()

    assert google.scope_by_refresh_token == {}

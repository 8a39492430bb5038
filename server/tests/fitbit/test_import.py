from datetime import timedelta
from uuid import UUID

import pytest
from celery.exceptions import Retry
from fastapi.responses import JSONResponse
from pydantic import SecretStr

from linnet.clock import get_current_time
from linnet.database import open_session
from linnet.fitbit.errors import FitbitRequestError, FitbitTransientError
from linnet.fitbit.google.health_api import MAX_PAGE_COUNT
from linnet.fitbit.importer import import_samples
from linnet.fitbit.models import FitbitConnection
from linnet.fitbit.tasks import MAX_RETRY_COUNT, import_fitbit_account, import_fitbit_accounts
from linnet.settings import get_settings
from linnet.sync.rows import derive_id
from linnet.worker import celery_app
from tests.fitbit.actions import (
    SLEEP_PATH,
    STEPS_PATH,
    connect_fitbit,
    get_connection,
    pull_values,
    queue_error,
)

TODAY = get_current_time().date()
YESTERDAY = TODAY - timedelta(days=1)


@pytest.fixture(autouse=True)
def connection(patient, google):
    connect_fitbit(patient)
    with open_session() as session:
        return session.get_one(FitbitConnection, patient.id)


def run_import(user, **options):
    import_fitbit_account.apply([UUID(user.id)], **options)


def test_imports_each_metric(patient, google):
    google.steps = {TODAY: 6421}
    google.sleep_sessions = [(TODAY, 421)]
    google.resting_heart_rates = {TODAY: 62}

    patient.post("/fitbit/imports")

    assert pull_values(patient, "steps") == {str(TODAY): 6421}
    assert pull_values(patient, "sleepMinutes") == {str(TODAY): 421}
    assert pull_values(patient, "restingHr") == {str(TODAY): 62}


def test_changed_day_replaces_its_row(patient, google):
    google.steps = {TODAY: 4000}
    run_import(patient)
    google.steps = {TODAY: 4100}

    run_import(patient)

    [row] = patient.pull_rows("wearableSamples")
    assert row["id"] == str(derive_id(UUID(patient.id), "wearable", "fitbit", "steps", TODAY))
    assert row["content"]["value"] == 4100


def test_unchanged_day_is_not_written(patient, google):
    google.steps = {TODAY: 4100}
    run_import(patient)
    expected = patient.pull_page()

    run_import(patient)

    assert patient.pull_page() == expected


def test_zero_steps_is_a_value(patient, google):
    google.steps = {TODAY: 0}

    run_import(patient)

    assert pull_values(patient, "steps") == {str(TODAY): 0}


def test_value_out_of_range_does_not_block_other_days(patient, google):
    google.steps = {YESTERDAY: 2_000_000, TODAY: 10}

    run_import(patient)

    assert pull_values(patient, "steps") == {str(TODAY): 10}


def test_sums_nights_and_naps_across_pages(patient, google):
    days = [TODAY - timedelta(days=offset) for offset in range(40)]
    google.sleep_sessions = [(day, minutes) for day in days for minutes in (400, 30)]

    run_import(patient)

    assert pull_values(patient, "sleepMinutes") == {str(day): 430 for day in days}


def test_sleep_without_civil_time_uses_its_utc_offset(patient, google):
    interval = {"endTime": f"{YESTERDAY}T20:00:00Z", "endUtcOffset": "39600s"}
    point = {"sleep": {"interval": interval, "summary": {"minutesAsleep": "421"}}}
    google.queued_responses[SLEEP_PATH] = [JSONResponse({"dataPoints": [point]})]

    run_import(patient)

    assert pull_values(patient, "sleepMinutes") == {str(TODAY): 421}


def test_endless_paging_fails(patient, google):
    google.queued_responses[SLEEP_PATH] = [JSONResponse({"nextPageToken": "1"})] * MAX_PAGE_COUNT

    with pytest.raises(FitbitRequestError, match="pages"):
        run_import(patient)


def test_expired_access_token_is_refreshed(patient, google):
    google.steps = {TODAY: 10}
    queue_error(google, STEPS_PATH, 401, "UNAUTHENTICATED")

    run_import(patient)

    assert pull_values(patient, "steps") == {str(TODAY): 10}


def test_second_401_expires_the_connection(patient, google):
    queue_error(google, STEPS_PATH, 401, "UNAUTHENTICATED")
    queue_error(google, STEPS_PATH, 401, "UNAUTHENTICATED")

    run_import(patient)

    assert get_connection(patient)["importState"] == "expired"


def test_invalid_refresh_token_expires_the_connection(patient, google):
    google.scope_by_refresh_token.clear()

    run_import(patient)

    assert get_connection(patient)["importState"] == "expired"


def test_changed_secret_key_expires_the_connection(patient):
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(get_settings(), "secret_key", SecretStr("x" * 32))
        run_import(patient)

    assert get_connection(patient)["importState"] == "expired"


def test_metric_without_scope_is_skipped(patient, google):
    queue_error(google, STEPS_PATH, 403, "PERMISSION_DENIED", "MISSING_OAUTH_SCOPE")

    run_import(patient)

    assert get_connection(patient)["metrics"] == ["sleepMinutes", "restingHr"]


def test_import_succeeds_on_retry_after_a_server_error(patient, google):
    google.steps = {TODAY: 10}
    queue_error(google, SLEEP_PATH, 500, "INTERNAL")

    run_import(patient, throw=False)

    assert pull_values(patient, "steps") == {str(TODAY): 10}


@pytest.mark.parametrize(
    ("retry_count", "retry_after", "expected_seconds"),
    [(0, "", 30), (3, "", 240), (0, "90", 90), (0, "86400", 3000)],
)
def test_rate_limit_backs_off(patient, google, retry_count, retry_after, expected_seconds):
    queue_error(google, STEPS_PATH, 429, "RESOURCE_EXHAUSTED").headers["Retry-After"] = retry_after

    with pytest.raises(Retry) as retry:
        run_import(patient, retries=retry_count)

    assert retry.value.when == expected_seconds


def test_import_fails_after_the_last_retry(patient, google):
    queue_error(google, STEPS_PATH, 503, "UNAVAILABLE")

    with pytest.raises(FitbitTransientError):
        run_import(patient, retries=MAX_RETRY_COUNT)

    assert get_connection(patient)["importState"] == "failed"


def test_error_for_a_malformed_response_omits_its_content(patient, google):
    google.queued_responses[STEPS_PATH] = [JSONResponse({"rollupDataPoints": "6421"})]

    with pytest.raises(FitbitRequestError) as error:
        run_import(patient)

    assert "6421" not in str(error.value)


def test_import_that_ends_after_a_reconnection_is_discarded(patient, google, connection):
    connect_fitbit(patient)
    google.steps = {TODAY: 10}

    import_samples(connection)

    assert pull_values(patient, "steps") == {}


def test_samples_remain_after_disconnecting(patient, google):
    google.steps = {TODAY: 10}
    run_import(patient)

    patient.delete("/fitbit/connection")

    assert pull_values(patient, "steps") == {str(TODAY): 10}


def test_daily_job_imports_every_connection(patient, other_user, google):
    connect_fitbit(other_user)
    google.steps = {TODAY: 10}

    import_fitbit_accounts()

    assert pull_values(patient, "steps") == pull_values(other_user, "steps") == {str(TODAY): 10}


def test_daily_job_is_scheduled():
    task_names = [entry["task"] for entry in celery_app.conf.beat_schedule.values()]

    assert import_fitbit_accounts.name in task_names


def test_import_request_without_a_connection_returns_404(other_user):
    assert other_user.post("/fitbit/imports").status_code == 404


def test_import_requests_are_rate_limited(patient):
    status_codes = [patient.post("/fitbit/imports").status_code for _ in range(21)]

    assert status_codes == [204] * 20 + [429]

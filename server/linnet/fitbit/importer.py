from contextlib import suppress
from datetime import timedelta, timezone
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from linnet.clock import get_current_time
from linnet.database import open_session
from linnet.fitbit.encryption import decrypt_token
from linnet.fitbit.errors import FitbitScopeError
from linnet.fitbit.google import health_api
from linnet.fitbit.google.oauth import RefreshingAuth
from linnet.fitbit.models import FitbitConnection, FitbitImportState
from linnet.records.wearable_samples import WearableMetric, WearableSampleContent, WearableSource
from linnet.sync.rows import derive_id
from linnet.sync.server_writes import save_records

# No user's local date is later than the date in this zone.
_EASTERNMOST_ZONE = timezone(timedelta(hours=14))

_FETCH_FUNCTION_BY_METRIC = {
    WearableMetric.STEPS: health_api.fetch_steps,
    WearableMetric.SLEEP_MINUTES: health_api.fetch_sleep_minutes,
    WearableMetric.RESTING_HEART_RATE: health_api.fetch_resting_heart_rates,
}


def import_samples(connection: FitbitConnection) -> None:
    """Store the last 90 days. No database connection is held while Google responds."""
    auth = RefreshingAuth(decrypt_token(connection.encrypted_refresh_token))
    samples: dict[UUID, WearableSampleContent] = {}
    permitted_metrics = []
    for metric in connection.metrics:
        with suppress(FitbitScopeError):
            samples |= _fetch_samples(auth, connection.account_id, WearableMetric(metric))
            permitted_metrics.append(metric)
    if not permitted_metrics:
        raise FitbitScopeError("Token has no Google Health scope")

    with open_session() as session:
        if current := _lock_connection(session, connection):
            save_records(session, current.account_id, samples)
            current.metrics = permitted_metrics
            current.import_state = FitbitImportState.SUCCEEDED
            current.last_imported_at = get_current_time()


def save_import_state(connection: FitbitConnection, import_state: FitbitImportState) -> None:
    with open_session() as session:
        if current := _lock_connection(session, connection):
            current.import_state = import_state


def _fetch_samples(
    auth: RefreshingAuth, account_id: UUID, metric: WearableMetric
) -> dict[UUID, WearableSampleContent]:
    end_date = get_current_time().astimezone(_EASTERNMOST_ZONE).date() + timedelta(days=1)
    start_date = end_date - timedelta(days=health_api.MAX_ROLLUP_DAY_COUNT)
    samples = {}
    for date, value in _FETCH_FUNCTION_BY_METRIC[metric](auth, start_date, end_date).items():
        sample_id = derive_id(account_id, "wearable", WearableSource.FITBIT, metric, date)
        # A value outside the schema's range must not block the other days.
        with suppress(ValidationError):
            samples[sample_id] = WearableSampleContent(
                source=WearableSource.FITBIT, metric=metric, date=date, value=value
            )
    return samples


def _lock_connection(session: Session, connection: FitbitConnection) -> FitbitConnection | None:
    """Return None if connection was revoked or replaced since it was read."""
    statement = select(FitbitConnection).filter_by(
        account_id=connection.account_id,
        encrypted_refresh_token=connection.encrypted_refresh_token,
    )
    return session.scalar(statement.with_for_update())

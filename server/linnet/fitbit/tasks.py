import logging
from contextlib import suppress
from uuid import UUID

from celery import Task
from sqlalchemy import select

from linnet.database import open_session
from linnet.fitbit.encryption import decrypt_token
from linnet.fitbit.errors import FitbitAuthorisationError, FitbitTransientError
from linnet.fitbit.google.oauth import has_credentials, revoke_token
from linnet.fitbit.importer import import_samples, save_import_state
from linnet.fitbit.models import FitbitConnection, FitbitImportState
from linnet.jobs import celery_app

logger = logging.getLogger(__name__)

MAX_RETRY_COUNT = 6
FIRST_RETRY_DELAY_SECONDS = 30
# Redis redelivers a job that has waited for an hour.
MAX_RETRY_DELAY_SECONDS = 3_000


@celery_app.task
def import_fitbit_accounts() -> None:
    """Queue one import for each connection, so that a failing account delays no other."""
    if not has_credentials():
        return
    is_authorised = FitbitConnection.import_state != FitbitImportState.EXPIRED
    with open_session() as session:
        statement = select(FitbitConnection.account_id).where(is_authorised)
        account_ids = session.scalars(statement).all()
    for account_id in account_ids:
        import_fitbit_account.delay(account_id)


@celery_app.task(bind=True, max_retries=MAX_RETRY_COUNT)
def import_fitbit_account(task: "Task[[UUID], None]", account_id: UUID) -> None:
    with open_session() as session:
        connection = session.get(FitbitConnection, account_id)
    if connection is None:
        return
    try:
        import_samples(connection)
    except FitbitAuthorisationError as error:
        logger.info("Fitbit connection expired: account_id=%s: %s", account_id, error)
        save_import_state(connection, FitbitImportState.EXPIRED)
    except FitbitTransientError as error:
        save_import_state(connection, FitbitImportState.FAILED)
        delay = max(FIRST_RETRY_DELAY_SECONDS * 2**task.request.retries, error.retry_after_seconds)
        raise task.retry(exc=error, countdown=min(delay, MAX_RETRY_DELAY_SECONDS)) from error
    except Exception:
        save_import_state(connection, FitbitImportState.FAILED)
        raise


@celery_app.task(
    autoretry_for=(FitbitTransientError,),
    max_retries=MAX_RETRY_COUNT,
    retry_backoff=FIRST_RETRY_DELAY_SECONDS,
    retry_backoff_max=MAX_RETRY_DELAY_SECONDS,
)
def revoke_fitbit_token(encrypted_refresh_token: str) -> None:
    # A token that is already invalid needs no revocation.
    with suppress(FitbitAuthorisationError):
        revoke_token(decrypt_token(encrypted_refresh_token))

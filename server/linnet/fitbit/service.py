from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from linnet.database import run_after_commit
from linnet.errors import ApiError, NotFoundError
from linnet.fitbit.authorisation import redeem_authorisation
from linnet.fitbit.encryption import encrypt_token
from linnet.fitbit.google.health_api import check_profile
from linnet.fitbit.google.oauth import RefreshingAuth, has_credentials
from linnet.fitbit.models import FitbitConnection, FitbitImportState
from linnet.fitbit.schemas import FitbitConsent, FitbitStatus
from linnet.fitbit.tasks import import_fitbit_account, revoke_fitbit_token


def get_status(session: Session, account_id: UUID) -> FitbitStatus:
    connection = session.get(FitbitConnection, account_id)
    return FitbitStatus.model_validate(
        {"is_available": has_credentials(), "connection": connection}
    )


def connect_account(session: Session, account_id: UUID, consent: FitbitConsent) -> None:
    """Create or replace the connection, and import once session has committed."""
    grant = redeem_authorisation(account_id, consent)
    encrypted_token = encrypt_token(grant.refresh_token)
    try:
        check_profile(RefreshingAuth(grant.refresh_token, grant.access_token))
    except ApiError:
        revoke_fitbit_token.delay(encrypted_token)
        raise
    # A replaced token is not revoked, because Google would revoke the new one with it.
    session.merge(
        FitbitConnection(
            account_id=account_id,
            encrypted_refresh_token=encrypted_token,
            metrics=[metric.value for metric in grant.list_metrics()],
            import_state=FitbitImportState.IMPORTING,
        )
    )
    request_import(session, account_id)


def request_import(session: Session, account_id: UUID) -> None:
    connection = session.get(FitbitConnection, account_id, with_for_update=True)
    if connection is None:
        raise NotFoundError(f"Fitbit is not connected: account_id={account_id}")
    connection.import_state = FitbitImportState.IMPORTING
    run_after_commit(session, lambda: import_fitbit_account.delay(account_id))


def disconnect_account(session: Session, account_id: UUID) -> None:
    """Delete the connection, if any, and revoke its token once session has committed."""
    encrypted_token = session.scalar(
        delete(FitbitConnection)
        .filter_by(account_id=account_id)
        .returning(FitbitConnection.encrypted_refresh_token)
    )
    if encrypted_token is not None:
        run_after_commit(session, lambda: revoke_fitbit_token.delay(encrypted_token))

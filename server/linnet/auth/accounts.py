from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from linnet.auth.deleted_accounts import is_account_deleted
from linnet.auth.models import Account
from linnet.auth.tokens import decode_token
from linnet.clock import get_current_time, to_epoch_milliseconds
from linnet.records.profiles import NEW_PROFILE
from linnet.records.table_names import TableName
from linnet.sync.models import SyncCounter
from linnet.sync.rows import SERVER_DEVICE_ID, Row
from linnet.sync.storage import store_rows


def get_or_create_account(
    session: Session, email: str, previous_token: str | None = None
) -> Account:
    """If previous_token names an account that a database restore lost, reuse its id."""
    account = session.scalar(select(Account).where(Account.email == email))
    if account is not None:
        return account

    lost_account_id = _find_lost_account_id(session, email, previous_token)
    account = Account(id=lost_account_id or uuid4(), email=email)
    session.add(account)
    session.flush()
    counter = SyncCounter(owner_id=account.id)
    session.add(counter)
    session.flush()
    store_rows(session, counter, [_build_blank_profile(account.id)])
    return account


def _find_lost_account_id(session: Session, email: str, token: str | None) -> UUID | None:
    claims = decode_token(token) if token else None
    if claims is None or claims.email != email:
        return None
    if session.get(Account, claims.account_id) or is_account_deleted(session, claims.account_id):
        return None
    return claims.account_id


def _build_blank_profile(account_id: UUID) -> Row:
    """updated_at is 0, so a phone's profile replaces this one without a conflict copy."""
    return Row(
        table=TableName.PROFILES,
        id=account_id,
        author_id=account_id,
        created_at=to_epoch_milliseconds(get_current_time()),
        updated_at=0,
        device_id=SERVER_DEVICE_ID,
        versions={SERVER_DEVICE_ID: 0},
        content=NEW_PROFILE.model_dump(mode="json"),
    )

from sqlalchemy import select
from sqlalchemy.orm import Session

from linnet.auth.models import Account
from linnet.records.profiles import NEW_PROFILE
from linnet.sync.models import SyncCounter
from linnet.sync.server_writes import save_records


def get_or_create_account(session: Session, email: str) -> Account:
    account = session.scalar(select(Account).where(Account.email == email))
    if account is not None:
        return account

    account = Account(email=email)
    session.add(account)
    session.flush()
    session.add(SyncCounter(owner_id=account.id))
    save_records(session, account.id, {account.id: NEW_PROFILE})
    return account

from uuid import UUID

from sqlalchemy import select

from linnet.attachments.storage import delete_owner_files
from linnet.auth.models import Account
from linnet.database import open_session
from linnet.jobs import celery_app


@celery_app.task(autoretry_for=(Exception,), retry_backoff=True, max_retries=5)
def purge_account(account_id: UUID) -> None:
    """Delete the rows and files of account_id, if it is closed."""
    with open_session() as session:
        account = session.get(Account, account_id, with_for_update=True)
        if account is None or account.email is not None:
            return
        session.delete(account)
        # The cascade locks the sync counter, so an upload that ends later removes its own file.
        session.flush()
        # Before the commit: if the store fails, the account row stays for the next attempt.
        delete_owner_files(account_id)


@celery_app.task
def purge_closed_accounts() -> None:
    """Retry each purge that failed or was never queued."""
    with open_session() as session:
        account_ids = session.scalars(select(Account.id).where(Account.email.is_(None))).all()
    for account_id in account_ids:
        purge_account.delay(account_id)

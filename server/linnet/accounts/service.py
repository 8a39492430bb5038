from uuid import UUID

from sqlalchemy import delete, or_
from sqlalchemy.orm import Session

from linnet.accounts.tasks import purge_account
from linnet.auth.codes import delete_code
from linnet.auth.deleted_accounts import mark_account_deleted
from linnet.auth.models import Account, AuthSession
from linnet.database import run_after_commit
from linnet.fitbit.service import disconnect_account
from linnet.grants.models import CarerGrant
from linnet.share_links.models import ShareLink
from linnet.sync.notifications import notify_accounts


def close_account(session: Session, account_id: UUID) -> None:
    """Remove every way to reach account_id, and purge its data once session has committed."""
    # First, or this could deadlock with an import, which locks the connection before the account.
    disconnect_account(session, account_id)
    account = session.get(Account, account_id, with_for_update=True)
    if account is None or account.email is None:
        # A concurrent request has closed it.
        return

    mark_account_deleted(session, account_id)
    session.execute(delete(AuthSession).where(AuthSession.account_id == account_id))
    session.execute(delete(ShareLink).where(ShareLink.patient_id == account_id))
    _delete_grants(session, account)
    delete_code(session, account.email)
    account.email = None

    notify_accounts(session, account_id, [account_id])
    run_after_commit(session, purge_account.s(account_id).apply_async)


def _delete_grants(session: Session, account: Account) -> None:
    """Delete the grants that account gave, holds or was invited to, and notify the other party."""
    deleted_grants = session.execute(
        delete(CarerGrant)
        .where(or_(CarerGrant.patient_id == account.id, CarerGrant.carer_email == account.email))
        .returning(CarerGrant.patient_id, CarerGrant.carer_id)
    )
    for patient_id, carer_id in deleted_grants:
        other_account_id = carer_id if patient_id == account.id else patient_id
        if other_account_id is not None:
            notify_accounts(session, patient_id, [other_account_id])

"""Proof of deletion. A missing account row is none: the database may be restored or wrong."""

from uuid import UUID

from sqlalchemy.orm import Session

from linnet.auth.models import DeletedAccount
from linnet.errors import UnauthenticatedError
from linnet.hashing import compute_hmac


class AccountDeletedError(UnauthenticatedError):
    """A phone that receives this erases its copy of the account."""

    code = "account_deleted"


def mark_account_deleted(session: Session, account_id: UUID) -> None:
    session.add(DeletedAccount(id_hmac=_hash_account_id(account_id)))


def is_account_deleted(session: Session, account_id: UUID) -> bool:
    return session.get(DeletedAccount, _hash_account_id(account_id)) is not None


def _hash_account_id(account_id: UUID) -> str:
    return compute_hmac(f"deleted_account:{account_id}")

from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from linnet.clock import get_current_time
from linnet.database import Base

# A column of this type is deleted with its account.
AccountId = Annotated[UUID, mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))]


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # None from the deletion request until the purge job removes the row.
    email: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class DeletedAccount(Base):
    """All that remains of a deleted account. It tells the account's phones to erase their copy."""

    __tablename__ = "deleted_accounts"

    id_hmac: Mapped[str] = mapped_column(primary_key=True)


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email_hmac: Mapped[str] = mapped_column(primary_key=True)
    code_hmac: Mapped[str]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[AccountId] = mapped_column(index=True)
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)

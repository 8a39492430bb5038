from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from linnet.auth.models import AccountId
from linnet.database import Base
from linnet.records.areas import Area


class ParentType(StrEnum):
    """The kinds of record that take attachments and linked questions."""

    TREATMENT = "treatment"
    APPOINTMENT = "appointment"
    MEDICATION = "medication"
    QUESTION = "question"
    ENTRY = "entry"


class SyncedModel(Base):
    """The sync columns. Instants are epoch milliseconds, as on the phone."""

    __abstract__ = True

    owner_id: Mapped[AccountId] = mapped_column(primary_key=True, sort_order=-2)
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    author_id: Mapped[UUID]
    created_at: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[int] = mapped_column(BigInteger)
    device_id: Mapped[str]
    versions: Mapped[dict[str, int]] = mapped_column(JSONB)
    revision: Mapped[int] = mapped_column(BigInteger)
    area: Mapped[Area | None]


def create_owner_index(*column_names: str) -> Index:
    """Index column_names within one owner's rows. Pull needs one on revision in every table."""
    return Index(None, "owner_id", *column_names)

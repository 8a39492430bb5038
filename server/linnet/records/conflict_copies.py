from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from linnet.records.base import SyncedModel, create_owner_index
from linnet.records.table_names import TableName
from linnet.schemas import ApiModel, EpochMilliseconds


class ConflictCopyContent(ApiModel):
    """The version of a record that lost a merge."""

    record_table: TableName
    record_id: UUID
    record_updated_at: EpochMilliseconds
    # The content schema of record_table, or None if the losing version was a deletion.
    record_content: dict[str, Any] | None


class ConflictCopy(SyncedModel):
    __tablename__ = "conflict_copies"
    __table_args__ = (create_owner_index("revision"),)

    record_table: Mapped[TableName]
    record_id: Mapped[UUID]
    record_updated_at: Mapped[int] = mapped_column(BigInteger)
    record_content: Mapped[dict[str, Any] | None] = mapped_column(JSONB)

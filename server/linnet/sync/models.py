from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from linnet.auth.models import AccountId
from linnet.database import Base
from linnet.records.base import SyncedModel, create_owner_index
from linnet.records.table_names import TableName


class SyncCounter(Base):
    """The latest revision of one owner's rows.

    Writers hold its row lock until they commit, so revisions become visible in order. With a
    timestamp or a sequence, a pull could move its cursor past a row that is not yet committed.
    """

    __tablename__ = "sync_counters"

    owner_id: Mapped[AccountId] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # Replaced when the database is restored from a backup.
    epoch: Mapped[UUID] = mapped_column(default=uuid4)


class Tombstone(SyncedModel):
    """What remains of a deleted row: its sync columns and area, without content."""

    __tablename__ = "tombstones"
    __table_args__ = (create_owner_index("revision"),)

    table_name: Mapped[TableName] = mapped_column(primary_key=True)

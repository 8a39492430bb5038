from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from linnet.auth.models import AccountId
from linnet.clock import get_current_time
from linnet.database import Base


class Permission(StrEnum):
    READ = "read"
    ADD = "add"


class GrantStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REVOKED = "revoked"


class CarerGrant(Base):
    __tablename__ = "carer_grants"
    __table_args__ = (UniqueConstraint("patient_id", "carer_email"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    patient_id: Mapped[AccountId]
    carer_email: Mapped[str] = mapped_column(index=True)
    carer_id: Mapped[AccountId | None] = mapped_column(index=True)
    areas: Mapped[list[str]] = mapped_column(ARRAY(Text))
    permission: Mapped[Permission]
    status: Mapped[GrantStatus]
    # Incremented on every change, which makes the carer's phone pull from revision 0.
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

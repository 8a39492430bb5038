from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from linnet.auth.models import AccountId
from linnet.clock import get_current_time
from linnet.database import Base


class ShareLink(Base):
    __tablename__ = "share_links"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    patient_id: Mapped[AccountId] = mapped_column(index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    # The patient's reminder of whom the link is for. The page does not show it.
    label: Mapped[str | None]
    areas: Mapped[list[str]] = mapped_column(ARRAY(Text))
    range_from: Mapped[date]
    range_to: Mapped[date]
    expires_at: Mapped[datetime]
    revoked: Mapped[bool] = mapped_column(default=False)
    opened_count: Mapped[int] = mapped_column(default=0)
    # A preview is a short-lived link of its own, which is never listed.
    is_preview: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

from datetime import datetime
from enum import StrEnum

from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from linnet.auth.models import AccountId
from linnet.database import Base


class FitbitImportState(StrEnum):
    IMPORTING = "importing"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    # Nothing is imported until the user connects again.
    EXPIRED = "expired"


class FitbitConnection(Base):
    __tablename__ = "fitbit_connections"

    account_id: Mapped[AccountId] = mapped_column(primary_key=True)
    encrypted_refresh_token: Mapped[str]
    # The WearableMetric values that the user consented to.
    metrics: Mapped[list[str]] = mapped_column(ARRAY(Text))
    import_state: Mapped[FitbitImportState]
    last_imported_at: Mapped[datetime | None]

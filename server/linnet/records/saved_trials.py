from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from linnet.records.base import SyncedModel, create_owner_index
from linnet.schemas import ApiModel, EpochMilliseconds, MediumText, ShortText


class SavedTrialContent(ApiModel):
    trial_id: ShortText
    title: MediumText
    saved_at: EpochMilliseconds


class SavedTrial(SyncedModel):
    __tablename__ = "saved_trials"
    __table_args__ = (create_owner_index("revision"),)

    trial_id: Mapped[str]
    title: Mapped[str]
    saved_at: Mapped[int] = mapped_column(BigInteger)

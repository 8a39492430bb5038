import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field
from sqlalchemy.orm import Mapped

from linnet.records.base import SyncedModel, create_owner_index
from linnet.schemas import ApiModel


class WearableSource(StrEnum):
    HEALTH_STORE = "healthstore"
    FITBIT = "fitbit"


class WearableMetric(StrEnum):
    STEPS = "steps"
    SLEEP_MINUTES = "sleepMinutes"
    RESTING_HEART_RATE = "restingHr"


class WearableSampleContent(ApiModel):
    source: WearableSource
    metric: WearableMetric
    date: datetime.date
    value: Annotated[float, Field(ge=0, le=1_000_000)]


class WearableSample(SyncedModel):
    __tablename__ = "wearable_samples"
    __table_args__ = (create_owner_index("revision"), create_owner_index("date"))

    source: Mapped[WearableSource]
    metric: Mapped[WearableMetric]
    date: Mapped[datetime.date]
    value: Mapped[float]

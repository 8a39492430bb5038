from datetime import date

from sqlalchemy.orm import Mapped

from linnet.records.base import SyncedModel, create_owner_index
from linnet.schemas import ApiModel, LongText, MediumText, ShortText


class ConditionContent(ApiModel):
    label: MediumText
    code: ShortText | None
    since: date | None
    notes: LongText | None


class Condition(SyncedModel):
    __tablename__ = "conditions"
    __table_args__ = (create_owner_index("revision"),)

    label: Mapped[str]
    code: Mapped[str | None]
    since: Mapped[date | None]
    notes: Mapped[str | None]

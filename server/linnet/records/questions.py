from uuid import UUID

from sqlalchemy.orm import Mapped

from linnet.records.base import ParentType, SyncedModel, create_owner_index
from linnet.schemas import ApiModel, LongText, MediumText, ShortText


class QuestionContent(ApiModel):
    text: MediumText
    answered: bool
    answer: LongText | None
    # The appointment at which the question will be asked.
    appointment_id: UUID | None
    # The record, or the trial, from which the question arose.
    parent_type: ParentType | None
    parent_id: UUID | None
    trial_id: ShortText | None
    sort_order: float


class Question(SyncedModel):
    __tablename__ = "questions"
    __table_args__ = (create_owner_index("revision"),)

    text: Mapped[str]
    answered: Mapped[bool]
    answer: Mapped[str | None]
    appointment_id: Mapped[UUID | None]
    parent_type: Mapped[ParentType | None]
    parent_id: Mapped[UUID | None]
    trial_id: Mapped[str | None]
    sort_order: Mapped[float]

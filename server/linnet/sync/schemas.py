from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, SkipValidation, StringConstraints, WithJsonSchema, model_validator
from typing_extensions import TypeAliasType

from linnet.grants.models import Permission
from linnet.records.appointments import AppointmentContent
from linnet.records.areas import Area
from linnet.records.attachments import AttachmentContent
from linnet.records.benefit_answers import BenefitAnswersContent
from linnet.records.conditions import ConditionContent
from linnet.records.conflict_copies import ConflictCopyContent
from linnet.records.dose_logs import DoseLogContent
from linnet.records.entries import EntryContent
from linnet.records.medications import MedicationContent
from linnet.records.profiles import ProfileContent
from linnet.records.questions import QuestionContent
from linnet.records.saved_trials import SavedTrialContent
from linnet.records.table_names import TableName
from linnet.records.trackers import TrackerContent
from linnet.records.treatments import TreatmentContent
from linnet.records.wearable_samples import WearableSampleContent
from linnet.schemas import ApiModel, EpochMilliseconds

MAX_PUSH_ROWS = 500

DeviceId = Annotated[
    str,
    StringConstraints(pattern=r"^[a-z0-9-]{1,36}$"),
    # As a dictionary key the pattern would become patternProperties, which the generator ignores.
    WithJsonSchema({"type": "string"}),
]
RejectionCode = TypeAliasType(
    "RejectionCode", Literal["invalid_row", "forbidden", "parent_missing", "area_changed"]
)


class RowMetadata(ApiModel):
    id: UUID
    author_id: UUID
    created_at: EpochMilliseconds
    updated_at: EpochMilliseconds
    # The last writer.
    device_id: DeviceId
    # Version vector: the latest updated_at of each device that wrote this row.
    versions: Annotated[dict[DeviceId, EpochMilliseconds], Field(max_length=500)]

    @model_validator(mode="after")
    def check_versions(self) -> Self:
        if self.versions.get(self.device_id, -1) < self.updated_at:
            raise ValueError("versions[deviceId] must be at least updatedAt")
        return self


class ProfileRow(RowMetadata):
    table: Literal[TableName.PROFILES]
    content: ProfileContent | None


class ConditionRow(RowMetadata):
    table: Literal[TableName.CONDITIONS]
    content: ConditionContent | None


class TreatmentRow(RowMetadata):
    table: Literal[TableName.TREATMENTS]
    content: TreatmentContent | None


class AppointmentRow(RowMetadata):
    table: Literal[TableName.APPOINTMENTS]
    content: AppointmentContent | None


class MedicationRow(RowMetadata):
    table: Literal[TableName.MEDICATIONS]
    content: MedicationContent | None


class DoseLogRow(RowMetadata):
    table: Literal[TableName.DOSE_LOGS]
    content: DoseLogContent | None


class TrackerRow(RowMetadata):
    table: Literal[TableName.TRACKERS]
    content: TrackerContent | None


class EntryRow(RowMetadata):
    table: Literal[TableName.ENTRIES]
    content: EntryContent | None


class WearableSampleRow(RowMetadata):
    table: Literal[TableName.WEARABLE_SAMPLES]
    content: WearableSampleContent | None


class SavedTrialRow(RowMetadata):
    table: Literal[TableName.SAVED_TRIALS]
    content: SavedTrialContent | None


class BenefitAnswersRow(RowMetadata):
    table: Literal[TableName.BENEFIT_ANSWERS]
    content: BenefitAnswersContent | None


class QuestionRow(RowMetadata):
    table: Literal[TableName.QUESTIONS]
    content: QuestionContent | None


class AttachmentRow(RowMetadata):
    table: Literal[TableName.ATTACHMENTS]
    content: AttachmentContent | None


class ConflictCopyRow(RowMetadata):
    table: Literal[TableName.CONFLICT_COPIES]
    content: ConflictCopyContent | None


# A row whose content is None is a tombstone.
SyncRow = TypeAliasType(
    "SyncRow",
    Annotated[
        ProfileRow
        | ConditionRow
        | TreatmentRow
        | AppointmentRow
        | MedicationRow
        | DoseLogRow
        | TrackerRow
        | EntryRow
        | WearableSampleRow
        | SavedTrialRow
        | BenefitAnswersRow
        | QuestionRow
        | AttachmentRow
        | ConflictCopyRow,
        Field(discriminator="table"),
    ],
)


class PushRequest(ApiModel):
    # Defaults to the caller.
    patient_id: UUID | None = None
    # Validated one at a time, so that an invalid row does not fail its batch.
    rows: Annotated[list[SkipValidation[SyncRow]], Field(max_length=MAX_PUSH_ROWS)]


class Rejection(ApiModel):
    row_index: int
    code: RejectionCode
    message: str


class PushResponse(ApiModel):
    rejections: list[Rejection]
    conflict_copies: list[ConflictCopyRow]


class PullPosition(ApiModel):
    # The value of since for the next pull. More pages follow while it is below latest_revision.
    cursor: int
    latest_revision: int
    epoch: UUID
    grant_version: int


class PullResponse(PullPosition):
    rows: list[SyncRow]


class Person(ApiModel):
    id: UUID
    display_name: str | None


class SharedPatient(Person):
    areas: list[Area]
    permission: Permission


class People(ApiModel):
    patients: list[SharedPatient]
    carers: list[Person]

from dataclasses import dataclass

from linnet.records.appointments import Appointment, AppointmentContent
from linnet.records.areas import Area
from linnet.records.attachments import Attachment, AttachmentContent
from linnet.records.base import ParentType, SyncedModel
from linnet.records.benefit_answers import BenefitAnswers, BenefitAnswersContent
from linnet.records.conditions import Condition, ConditionContent
from linnet.records.conflict_copies import ConflictCopy, ConflictCopyContent
from linnet.records.dose_logs import DoseLog, DoseLogContent
from linnet.records.entries import Entry, EntryContent
from linnet.records.medications import Medication, MedicationContent
from linnet.records.profiles import Profile, ProfileContent
from linnet.records.questions import Question, QuestionContent
from linnet.records.saved_trials import SavedTrial, SavedTrialContent
from linnet.records.table_names import TableName
from linnet.records.trackers import Tracker, TrackerContent
from linnet.records.treatments import Treatment, TreatmentContent
from linnet.records.wearable_samples import WearableSample, WearableSampleContent
from linnet.schemas import ApiModel


@dataclass(frozen=True)
class SyncedTable:
    model: type[SyncedModel]
    content_schema: type[ApiModel]
    # None if the table is owner-only, or if each row has its own area (see resolve_area).
    area: Area | None = None


SYNCED_TABLES = {
    TableName.PROFILES: SyncedTable(Profile, ProfileContent),
    TableName.CONDITIONS: SyncedTable(Condition, ConditionContent, Area.CONDITIONS),
    TableName.TREATMENTS: SyncedTable(Treatment, TreatmentContent, Area.TREATMENTS),
    TableName.APPOINTMENTS: SyncedTable(Appointment, AppointmentContent, Area.APPOINTMENTS),
    TableName.MEDICATIONS: SyncedTable(Medication, MedicationContent, Area.MEDICATIONS),
    TableName.DOSE_LOGS: SyncedTable(DoseLog, DoseLogContent, Area.MEDICATIONS),
    TableName.TRACKERS: SyncedTable(Tracker, TrackerContent),
    TableName.ENTRIES: SyncedTable(Entry, EntryContent),
    TableName.WEARABLE_SAMPLES: SyncedTable(WearableSample, WearableSampleContent, Area.WEARABLES),
    TableName.SAVED_TRIALS: SyncedTable(SavedTrial, SavedTrialContent),
    TableName.BENEFIT_ANSWERS: SyncedTable(BenefitAnswers, BenefitAnswersContent),
    TableName.QUESTIONS: SyncedTable(Question, QuestionContent, Area.QUESTIONS),
    TableName.ATTACHMENTS: SyncedTable(Attachment, AttachmentContent),
    TableName.CONFLICT_COPIES: SyncedTable(ConflictCopy, ConflictCopyContent),
}

TABLE_BY_PARENT_TYPE = {
    ParentType.TREATMENT: TableName.TREATMENTS,
    ParentType.APPOINTMENT: TableName.APPOINTMENTS,
    ParentType.MEDICATION: TableName.MEDICATIONS,
    ParentType.QUESTION: TableName.QUESTIONS,
    ParentType.ENTRY: TableName.ENTRIES,
}

from collections.abc import Iterable
from dataclasses import dataclass, field

from pydantic import AliasPath, BaseModel, Field, ValidationError
from sqlalchemy import Text, all_, bindparam, delete, func, insert, literal, select, text, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from linnet.clock import get_current_time
from linnet.errors import describe_validation_errors
from linnet.trials.importing.conversion import TrialRows, convert_study
from linnet.trials.importing.registry import Study
from linnet.trials.models import (
    TEXT_SEARCH_CONFIGURATION,
    Trial,
    TrialDocument,
    TrialLocation,
    TrialSource,
    TrialWords,
)
from linnet.trials.schemas import TRIAL_ID_PATTERN, TrialStatus

REGISTRY_NAME = "ClinicalTrials.gov"
BATCH_SIZE = 250


class TrialImportError(Exception):
    """The input as a whole is unusable. The caller's transaction must roll back."""


@dataclass
class ImportReport:
    imported_ids: set[str] = field(default_factory=set)
    # Keyed by trial id, or by position for a record without a readable id.
    skip_reasons: dict[str, str] = field(default_factory=dict)


class _StudyId(BaseModel):
    value: str = Field(
        pattern=TRIAL_ID_PATTERN,
        validation_alias=AliasPath("protocolSection", "identificationModule", "nctId"),
    )


def import_studies(
    session: Session,
    studies: Iterable[object],
    *,
    unlist_missing: bool = False,
    source_name: str = REGISTRY_NAME,
) -> ImportReport:
    """Insert or replace each valid study. unlist_missing treats studies as the complete list."""
    # Imports run one at a time. This lock mode does not block searches.
    session.execute(text(f"LOCK TABLE {TrialSource.__tablename__} IN EXCLUSIVE MODE"))
    report = ImportReport()
    batch: dict[str, TrialRows] = {}
    for position, study in enumerate(studies, start=1):
        try:
            protocol = Study.model_validate(study).protocol_section
        except ValidationError as error:
            key = _read_id(study) or f"record {position}"
            report.skip_reasons[key] = describe_validation_errors(error.errors())
            continue
        trial_id = protocol.identification_module.nct_id
        batch[trial_id] = convert_study(protocol, source_name)
        report.imported_ids.add(trial_id)
        if len(batch) == BATCH_SIZE:
            _replace_trials(session, batch)
            batch = {}
    if batch:
        _replace_trials(session, batch)

    if not report.imported_ids:
        raise TrialImportError(f"No valid study found; {len(report.skip_reasons)} were invalid")
    if unlist_missing:
        _unlist_trials_except(session, [*report.imported_ids, *report.skip_reasons])
    _record_source(session, source_name)
    # Until autovacuum runs, searches would be planned for the tables' previous size.
    for model in (Trial, TrialWords, TrialLocation):
        session.execute(text(f"ANALYZE {model.__tablename__}"))
    return report


def _read_id(study: object) -> str | None:
    try:
        return _StudyId.model_validate(study).value
    except ValidationError:
        return None


def _replace_trials(session: Session, batch: dict[str, TrialRows]) -> None:
    connection = session.connection()
    connection.execute(delete(Trial).where(Trial.id.in_(batch)))
    connection.execute(insert(Trial), [rows.trial for rows in batch.values()])
    connection.execute(insert(TrialDocument), [rows.document for rows in batch.values()])
    topic_vector = func.to_tsvector(TEXT_SEARCH_CONFIGURATION, bindparam("topic_text"))
    text_vector = func.to_tsvector(TEXT_SEARCH_CONFIGURATION, bindparam("full_text"))
    connection.execute(
        insert(TrialWords).values(
            topic_vector=func.strip(topic_vector), text_vector=func.strip(text_vector)
        ),
        [rows.words for rows in batch.values()],
    )
    if locations := [location for rows in batch.values() for location in rows.locations]:
        connection.execute(insert(TrialLocation), locations)


def _unlist_trials_except(session: Session, trial_ids: list[str]) -> None:
    """The rows stay, so that a saved trial still opens and can say that it is unlisted."""
    is_missing = Trial.id != all_(literal(trial_ids, ARRAY(Text)))
    session.connection().execute(
        update(Trial)
        .where(is_missing, Trial.status != TrialStatus.UNLISTED)
        .values(status=TrialStatus.UNLISTED)
    )


def _record_source(session: Session, source_name: str) -> None:
    """Date the list by its newest record, because a file imported today can be months old."""
    today = get_current_time().date()
    is_listed = Trial.status != TrialStatus.UNLISTED
    newest_update = session.scalar(select(func.max(Trial.updated_on)).where(is_listed)) or today
    session.execute(delete(TrialSource))
    session.add(TrialSource(name=source_name, updated_on=min(newest_update, today)))

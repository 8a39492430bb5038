from collections.abc import Mapping, Sequence

from pydantic import TypeAdapter, ValidationError
from sqlalchemy.orm import Session

from linnet.errors import describe_validation_errors
from linnet.grants.access import Access
from linnet.records.conflict_copies import ConflictCopyContent
from linnet.records.table_names import TableName
from linnet.sync.merge import build_conflict_copy, merge_versions
from linnet.sync.rows import Row, RowKey, RowRejectedError, get_parent_key, resolve_area
from linnet.sync.schemas import ConflictCopyRow, PushResponse, Rejection, SyncRow
from linnet.sync.storage import load_rows, lock_counter, store_rows
from linnet.sync.tables import SYNCED_TABLES

_ROW_ADAPTER: TypeAdapter[SyncRow] = TypeAdapter(SyncRow)
_CARER_WRITABLE_TABLES = {TableName.ENTRIES, TableName.ATTACHMENTS, TableName.CONFLICT_COPIES}


def apply_push(session: Session, access: Access, payloads: Sequence[object]) -> PushResponse:
    """Merge payloads in order. A rejected row leaves the others unaffected."""
    errors: dict[int, RowRejectedError] = {}
    incoming_rows: dict[int, Row] = {}
    for row_index, payload in enumerate(payloads):
        try:
            incoming_rows[row_index] = _parse_row(payload)
        except RowRejectedError as error:
            errors[row_index] = error

    counter = lock_counter(session, access.patient_id)
    keys = [key for row in incoming_rows.values() for key in (row.key, get_parent_key(row)) if key]
    stored_rows = load_rows(session, access.patient_id, keys)

    changed_rows: dict[RowKey, Row] = {}
    copies: list[Row] = []
    for row_index, incoming in incoming_rows.items():
        try:
            _authorise_row(access, incoming, stored_rows)
        except RowRejectedError as error:
            errors[row_index] = error
            continue
        stored = stored_rows.get(incoming.key)
        merged, loser = merge_versions(stored, incoming)
        if merged != stored:
            stored_rows[merged.key] = changed_rows[merged.key] = merged
        if loser is not None:
            copy = build_conflict_copy(access.patient_id, merged, loser)
            changed_rows[copy.key] = copy
            copies.append(copy)

    store_rows(session, counter, changed_rows.values())
    return PushResponse(
        rejections=[
            Rejection(row_index=row_index, code=error.code, message=str(error))
            for row_index, error in errors.items()
        ],
        conflict_copies=[ConflictCopyRow.model_validate(copy) for copy in copies],
    )


def _parse_row(payload: object) -> Row:
    try:
        row = _ROW_ADAPTER.validate_python(payload)
        if isinstance(row.content, ConflictCopyContent):
            _validate_copied_content(row.content)
    except ValidationError as error:
        raise RowRejectedError("invalid_row", describe_validation_errors(error.errors())) from error
    return Row(
        table=row.table,
        id=row.id,
        author_id=row.author_id,
        created_at=row.created_at,
        updated_at=row.updated_at,
        device_id=row.device_id,
        versions=row.versions,
        content=row.content.model_dump(mode="json") if row.content else None,
    )


def _validate_copied_content(copy: ConflictCopyContent) -> None:
    if copy.record_table is TableName.CONFLICT_COPIES:
        raise RowRejectedError("invalid_row", "recordTable must not be conflictCopies")
    if copy.record_content is not None:
        schema = SYNCED_TABLES[copy.record_table].content_schema
        copy.record_content = schema.model_validate(copy.record_content).model_dump(mode="json")


def _authorise_row(access: Access, incoming: Row, stored_rows: Mapping[RowKey, Row]) -> None:
    """Set the area and author of incoming, and raise RowRejectedError if access forbids it."""
    stored = stored_rows.get(incoming.key)
    incoming.area = resolve_area(incoming, stored_rows)
    if stored is not None:
        incoming.author_id = stored.author_id
    elif not access.is_owner:
        # The owner's phone names the author itself: after a restore it re-sends carers' entries.
        incoming.author_id = access.caller_id

    if not access.is_owner and not _can_carer_write(access, incoming, stored_rows):
        raise RowRejectedError("forbidden", f"Grant does not allow this write to {incoming.table}")
    if stored is not None and stored.area not in (None, incoming.area):
        # A carer of the old area would otherwise keep a copy that no pull removes.
        raise RowRejectedError("area_changed", f"Row cannot move to area={incoming.area}")


def _can_carer_write(access: Access, row: Row, stored_rows: Mapping[RowKey, Row]) -> bool:
    """A carer writes their own entries, and the attachments and conflict copies of those."""
    if row.table not in _CARER_WRITABLE_TABLES:
        return False
    if row.content is None and row.area is None:
        # The row was created and deleted offline, so the server never learnt its area.
        return bool(access.writable_areas) and row.author_id == access.caller_id
    parent_key = get_parent_key(row)
    is_under_foreign_row = (
        row.table is not TableName.ENTRIES
        and parent_key is not None
        and stored_rows[parent_key].author_id != access.caller_id
    )
    return access.can_write(row.area, row.author_id) and not is_under_foreign_row

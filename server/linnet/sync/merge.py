"""Pure rules for merging an incoming version of a row with the stored one."""

from dataclasses import replace
from uuid import UUID

from linnet.records.attachments import UploadState
from linnet.records.conflict_copies import ConflictCopyContent
from linnet.records.table_names import TableName
from linnet.sync.rows import SERVER_DEVICE_ID, Row, derive_id

_TABLES_WITHOUT_COPIES = {
    TableName.WEARABLE_SAMPLES,
    TableName.SAVED_TRIALS,
    TableName.CONFLICT_COPIES,
}
_EDITABLE_ATTACHMENT_FIELDS = ("title", "parentType", "parentId")


def merge_versions(stored: Row | None, incoming: Row) -> tuple[Row, Row | None]:
    """Return the row to store, and the losing version if it must be kept as a conflict copy."""
    is_attachment = incoming.table is TableName.ATTACHMENTS
    if is_attachment:
        incoming = _protect_file_fields(stored, incoming)
    if stored is None:
        return incoming, None

    is_incoming_later = _get_precedence(incoming) > _get_precedence(stored)
    winner, loser = (incoming, stored) if is_incoming_later else (stored, incoming)
    versions = {
        device_id: max(stored.versions.get(device_id, 0), incoming.versions.get(device_id, 0))
        for device_id in stored.versions | incoming.versions
    }
    merged = replace(winner, versions=versions, area=stored.area or incoming.area)

    needs_copy = (
        not winner.includes(loser)
        and winner.content != loser.content
        and winner.table not in _TABLES_WITHOUT_COPIES
        and not (is_attachment and winner.content is None)
    )
    return merged, loser if needs_copy else None


def build_conflict_copy(owner_id: UUID, merged: Row, loser: Row) -> Row:
    content = ConflictCopyContent(
        record_table=loser.table,
        record_id=loser.id,
        record_updated_at=loser.updated_at,
        record_content=loser.content,
    )
    return Row(
        table=TableName.CONFLICT_COPIES,
        id=derive_id(owner_id, "conflictCopy", loser.id, loser.device_id, loser.updated_at),
        author_id=merged.author_id,
        created_at=loser.updated_at,
        updated_at=loser.updated_at,
        device_id=SERVER_DEVICE_ID,
        versions={SERVER_DEVICE_ID: loser.updated_at},
        content=content.model_dump(mode="json"),
        area=merged.area,
    )


def _get_precedence(row: Row) -> tuple[bool, int, str]:
    """The later version wins, except that a deleted attachment has no file to come back to."""
    is_deleted_attachment = row.table is TableName.ATTACHMENTS and row.content is None
    return (is_deleted_attachment, row.updated_at, row.device_id)


def _protect_file_fields(stored: Row | None, incoming: Row) -> Row:
    """An attachment's file never changes, and only the server marks it as uploaded."""
    if incoming.content is None:
        return incoming
    if stored is None or stored.content is None:
        return replace(incoming, content=incoming.content | {"uploadState": UploadState.PENDING})
    edits = {field: incoming.content[field] for field in _EDITABLE_ATTACHMENT_FIELDS}
    return replace(incoming, content=stored.content | edits)

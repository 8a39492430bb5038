"""A row of any synced table, and the rules that relate rows to each other."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid5

from linnet.records.areas import Area
from linnet.records.table_names import TableName
from linnet.records.trackers import AREA_BY_BUILT_IN_KIND
from linnet.sync.schemas import RejectionCode
from linnet.sync.tables import SYNCED_TABLES, TABLE_BY_PARENT_TYPE

SERVER_DEVICE_ID = "server"

RowKey = tuple[TableName, UUID]
# A content schema dumped as JSON, with camelCase keys.
JsonContent = dict[str, Any]


@dataclass(slots=True)
class Row:
    table: TableName
    id: UUID
    author_id: UUID
    created_at: int
    updated_at: int
    device_id: str
    versions: dict[str, int]
    # None for a tombstone.
    content: JsonContent | None
    area: Area | None = None

    @property
    def key(self) -> RowKey:
        return (self.table, self.id)

    def includes(self, other: "Row") -> bool:
        """Return whether this version was written with knowledge of other."""
        return self.versions.get(other.device_id, -1) >= other.updated_at


class RowRejectedError(Exception):
    def __init__(self, code: RejectionCode, message: str) -> None:
        super().__init__(message)
        self.code = code


def derive_id(owner_id: UUID, *parts: object) -> UUID:
    """Return the id that every device computes for parts. Matches deriveId in the app."""
    return uuid5(owner_id, "/".join(map(str, parts)))


def get_parent_key(row: Row) -> RowKey | None:
    """Return the key of the row whose area this row inherits, if it inherits one."""
    if row.content is None:
        return None
    match row.table:
        case TableName.ENTRIES:
            return (TableName.TRACKERS, UUID(row.content["trackerId"]))
        case TableName.ATTACHMENTS:
            return (TABLE_BY_PARENT_TYPE[row.content["parentType"]], UUID(row.content["parentId"]))
        case TableName.CONFLICT_COPIES:
            return (TableName(row.content["recordTable"]), UUID(row.content["recordId"]))
        case _:
            return None


def resolve_area(row: Row, stored_rows: Mapping[RowKey, Row]) -> Area | None:
    """Return the area of row. stored_rows holds its stored version and its parent, if any."""
    parent_key = get_parent_key(row)
    if parent_key is not None:
        parent = stored_rows.get(parent_key)
        if parent is None:
            table, parent_id = parent_key
            raise RowRejectedError("parent_missing", f"No row in {table} with id={parent_id}")
        return parent.area
    if row.content is None:
        stored = stored_rows.get(row.key)
        return stored.area if stored else SYNCED_TABLES[row.table].area
    if row.table is TableName.TRACKERS:
        return AREA_BY_BUILT_IN_KIND[row.content["builtIn"]]
    return SYNCED_TABLES[row.table].area

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy.orm import Session

from linnet.clock import get_current_time, to_epoch_milliseconds
from linnet.schemas import ApiModel
from linnet.sync.rows import SERVER_DEVICE_ID, Row, get_parent_key, resolve_area
from linnet.sync.storage import load_rows, lock_counter, store_rows
from linnet.sync.tables import SYNCED_TABLES

_TABLE_BY_CONTENT_SCHEMA = {table.content_schema: name for name, table in SYNCED_TABLES.items()}


def save_records(
    session: Session,
    owner_id: UUID,
    contents: Mapping[UUID, ApiModel],
    author_id: UUID | None = None,
) -> None:
    """Create or replace rows as a device would, skipping those whose content is unchanged.

    contents maps row ids to content schemas, parents first. author_id defaults to owner_id.
    """
    now = to_epoch_milliseconds(get_current_time())
    rows = [
        Row(
            table=_TABLE_BY_CONTENT_SCHEMA[type(content)],
            id=row_id,
            author_id=author_id or owner_id,
            created_at=now,
            updated_at=now,
            device_id=SERVER_DEVICE_ID,
            versions={SERVER_DEVICE_ID: now},
            content=content.model_dump(mode="json"),
        )
        for row_id, content in contents.items()
    ]
    counter = lock_counter(session, owner_id)
    keys = [key for row in rows for key in (row.key, get_parent_key(row)) if key]
    stored_rows = load_rows(session, owner_id, keys)

    changed_rows = []
    for row in rows:
        row.area = resolve_area(row, stored_rows)
        stored = stored_rows.get(row.key)
        if stored is not None:
            if stored.content == row.content:
                continue
            row.author_id = stored.author_id
            row.created_at = stored.created_at
            row.updated_at = max(now, max(stored.versions.values()) + 1)
            row.versions = stored.versions | {SERVER_DEVICE_ID: row.updated_at}
        stored_rows[row.key] = row
        changed_rows.append(row)
    store_rows(session, counter, changed_rows)

"""Reads and writes rows of any synced table, with a fixed number of statements for each table."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    Insert,
    Text,
    Uuid,
    bindparam,
    cast,
    delete,
    func,
    literal,
    literal_column,
    null,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from linnet.records.base import SyncedModel
from linnet.records.table_names import TableName
from linnet.sync.models import SyncCounter, Tombstone
from linnet.sync.notifications import notify_readers
from linnet.sync.rows import Row, RowKey
from linnet.sync.tables import SYNCED_TABLES

METADATA_COLUMNS = ("id", "author_id", "created_at", "updated_at", "device_id", "versions")


def lock_counter(session: Session, owner_id: UUID) -> SyncCounter:
    """Serialise writes to the rows of owner_id until the transaction ends."""
    return session.get_one(SyncCounter, owner_id, with_for_update=True, populate_existing=True)


def load_rows(session: Session, owner_id: UUID, keys: Iterable[RowKey]) -> dict[RowKey, Row]:
    """Return the stored version, live or deleted, of each key that has one."""
    rows = {}
    for table, ids in _group_ids(keys).items():
        model = SYNCED_TABLES[table].model
        live_rows = select(
            *(getattr(model, name) for name in METADATA_COLUMNS),
            select_content(table).label("content"),
            model.area,
        ).where(_match_ids(model, owner_id, ids))
        tombstones = select(
            *(getattr(Tombstone, name) for name in METADATA_COLUMNS), null(), Tombstone.area
        ).where(_match_ids(Tombstone, owner_id, ids), Tombstone.table_name == table)
        for values in session.execute(live_rows.union_all(tombstones)).mappings():
            row = Row(table, **values)
            rows[row.key] = row
    return rows


def store_rows(session: Session, counter: SyncCounter, rows: Collection[Row]) -> None:
    """Give each row the next revision of the locked counter, store it and notify its readers."""
    if not rows:
        return
    owner_id = counter.owner_id
    values_by_model: dict[type[SyncedModel], list[dict[str, object]]] = defaultdict(list)
    for revision, row in enumerate(rows, start=counter.revision + 1):
        model = Tombstone if row.content is None else SYNCED_TABLES[row.table].model
        values_by_model[model].append(_to_column_values(row, owner_id, revision))
    counter.revision += len(rows)

    connection = session.connection()
    for model, values in values_by_model.items():
        connection.execute(_build_upsert(model), {"rows": to_json(values).decode()})

    # A row is either in its table or in tombstones, never in both.
    for table, ids in _group_ids(row.key for row in rows if row.content is None).items():
        model = SYNCED_TABLES[table].model
        connection.execute(delete(model).where(_match_ids(model, owner_id, ids)))
    for table, ids in _group_ids(row.key for row in rows if row.content is not None).items():
        is_replaced = _match_ids(Tombstone, owner_id, ids) & (Tombstone.table_name == table)
        connection.execute(delete(Tombstone).where(is_replaced))

    notify_readers(session, owner_id, {row.area for row in rows})


@cache
def select_content(table: TableName) -> ColumnElement[Any]:
    """Return a SQL expression for the content of a row of table, as a camelCase JSON object."""
    model = SYNCED_TABLES[table].model
    columns = [getattr(model, name).label(key) for name, key in _get_content_keys(table).items()]
    content = select(*columns).correlate(model).subquery("content")
    return select(func.to_json(content.table_valued(), type_=JSON)).scalar_subquery()


@cache
def _get_content_keys(table: TableName) -> dict[str, str]:
    """Map each content column of table to its JSON key."""
    return {name: to_camel(name) for name in SYNCED_TABLES[table].content_schema.model_fields}


def _to_column_values(row: Row, owner_id: UUID, revision: int) -> dict[str, object]:
    values = {name: getattr(row, name) for name in METADATA_COLUMNS}
    values |= {"owner_id": owner_id, "revision": revision, "area": row.area}
    if row.content is None:
        return values | {"table_name": row.table}
    return values | {name: row.content[key] for name, key in _get_content_keys(row.table).items()}


@cache
def _build_upsert(model: type[SyncedModel]) -> Insert:
    """Upsert the JSON array in the rows parameter. One parameter is faster than one a value."""
    table = model.metadata.tables[model.__tablename__]
    records = func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), cast(bindparam("rows", type_=Text), JSON)
    ).table_valued(*table.columns.keys())
    statement = insert(table).from_select(table.columns.keys(), select(records))
    return statement.on_conflict_do_update(
        constraint=table.primary_key, set_=dict(statement.excluded.items())
    )


def _group_ids(keys: Iterable[RowKey]) -> dict[TableName, set[UUID]]:
    ids_by_table: dict[TableName, set[UUID]] = defaultdict(set)
    for table, row_id in keys:
        ids_by_table[table].add(row_id)
    return ids_by_table


def _match_ids(model: type[SyncedModel], owner_id: UUID, ids: set[UUID]) -> ColumnElement[bool]:
    # psycopg binds one JSON string several times faster than an array of UUIDs.
    id_texts = func.json_array_elements_text(cast(literal(to_json(ids).decode()), JSON))
    return (model.owner_id == owner_id) & model.id.in_(select(cast(id_texts, Uuid)))

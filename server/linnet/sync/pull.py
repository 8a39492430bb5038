from functools import cache

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    bindparam,
    cast,
    func,
    literal,
    null,
    select,
    union_all,
)
from sqlalchemy.orm import Session

from linnet.grants.access import Access
from linnet.records.base import SyncedModel
from linnet.sync.models import SyncCounter, Tombstone
from linnet.sync.schemas import PullPosition
from linnet.sync.storage import METADATA_COLUMNS, select_content
from linnet.sync.tables import SYNCED_TABLES

# Each row has its own revision, so this also bounds the rows in a page.
REVISIONS_PER_PAGE = 2_000


def render_pull_page(session: Session, access: Access, since: int) -> str:
    """Return a PullResponse as JSON. PostgreSQL serialises the rows; Python never parses them."""
    counter = session.get_one(SyncCounter, access.patient_id)
    position = PullPosition(
        cursor=min(counter.revision, since + REVISIONS_PER_PAGE),
        latest_revision=counter.revision,
        epoch=counter.epoch,
        grant_version=access.grant_version,
    )
    rows_json = None
    if position.cursor > since:
        parameters = {
            "owner_id": access.patient_id,
            "since": since,
            "cursor": position.cursor,
            "caller_id": access.caller_id,
            "areas": list(access.readable_areas),
        }
        rows_json = session.scalar(_build_page_query(access.is_owner), parameters)
    position_members = position.model_dump_json().removeprefix("{")
    return f'{{"rows":{rows_json or "[]"},{position_members}'


@cache
def _build_page_query(is_owner: bool) -> Select[str]:
    """One statement reads every table, so a page comes from one snapshot."""
    selects = [
        _select_rows(table.model, literal(name.value), select_content(name), is_owner)
        for name, table in SYNCED_TABLES.items()
    ]
    selects.append(_select_rows(Tombstone, Tombstone.table_name, null(), is_owner))
    page = union_all(*selects).subquery("page")
    return select(cast(func.json_agg(page.table_valued()), Text))


def _select_rows(
    model: type[SyncedModel],
    table_name: SQLColumnExpression[str],
    content: ColumnElement[None],
    is_owner: bool,
) -> Select[*tuple[object, ...]]:
    statement: Select[*tuple[object, ...]] = select(
        table_name.label("table"),
        *(getattr(model, name).label(to_camel(name)) for name in METADATA_COLUMNS),
        content.label("content"),
    ).where(
        model.owner_id == bindparam("owner_id"),
        model.revision > bindparam("since"),
        model.revision <= bindparam("cursor"),
    )
    if is_owner:
        return statement
    is_readable: ColumnElement[bool] = model.area.in_(bindparam("areas", expanding=True))
    if model is Tombstone:
        # Acknowledges the deletion of a row whose area the server never learnt.
        is_readable |= model.author_id == bindparam("caller_id")
    return statement.where(is_readable)

import gc
import hashlib
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from importlib.metadata import version
from pathlib import Path

from psycopg import sql
from sqlalchemy import delete, select, text
from sqlalchemy.orm import Session

from linnet.conditions import indexing, sources
from linnet.conditions.models import CatalogueVersion, ConditionCode, ConditionTerm, ConditionWord
from linnet.conditions.terms import list_substituted_terms, list_terms
from linnet.database import Base, open_session
from linnet.tumours import list_tumour_types


def load_conditions() -> None:
    """Load ICD-10-CM and its synonyms for the condition search, unless they are up to date."""
    checksum = _compute_source_checksum()
    with open_session() as session:
        # A concurrent load waits here, and then finds its work done.
        session.execute(text(f"LOCK {CatalogueVersion.__tablename__} IN EXCLUSIVE MODE"))
        if session.scalar(select(CatalogueVersion.source_checksum)) == checksum:
            return
        with _pause_garbage_collection():
            _rebuild_catalogue(session)
        session.execute(delete(CatalogueVersion))
        session.add(CatalogueVersion(source_checksum=checksum))


def _compute_source_checksum() -> str:
    """Cover the data and this package's code, which decides how the data is indexed."""
    checksum = hashlib.sha256(f"{version('simple-icd-10-cm')} {list_tumour_types()}".encode())
    for path in sorted([*Path(__file__).parent.glob("*.py"), *sources.DATA_DIRECTORY.iterdir()]):
        checksum.update(path.read_bytes())
    return checksum.hexdigest()


@contextmanager
def _pause_garbage_collection() -> Iterator[None]:
    """Rescanning the classification's objects as they are created would double the load time."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


def _rebuild_catalogue(session: Session) -> None:
    everyday_entries = sources.read_everyday_entries()
    official_entries = sources.read_official_entries()
    terms = list_terms(list_tumour_types(), everyday_entries, official_entries)
    terms += list_substituted_terms(terms, sources.read_substitutions())
    word_rows = indexing.build_word_rows(
        terms, sources.read_canonical_words(), sources.read_minor_words()
    )
    term_rows = indexing.build_term_rows(terms, word_rows)
    code_rows = indexing.build_code_rows(everyday_entries, official_entries)

    # In the order in which a search locks them, so that the two cannot deadlock.
    _replace_rows(session, ConditionWord, indexing.WordRow._fields, word_rows)
    _replace_rows(session, ConditionTerm, indexing.TermRow._fields, term_rows)
    _replace_rows(session, ConditionCode, indexing.CodeRow._fields, code_rows)


def _replace_rows(
    session: Session,
    model: type[Base],
    column_names: Sequence[str],
    rows: Iterable[Sequence[object]],
) -> None:
    table = Base.metadata.tables[model.__tablename__]
    connection = session.connection()
    connection.execute(text(f"TRUNCATE {table.name}"))
    # Building an index afterwards is several times faster than updating it for each row.
    for index in table.indexes:
        index.drop(connection)
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table.name), sql.SQL(", ").join(map(sql.Identifier, column_names))
    )
    with connection.connection.cursor().copy(statement) as copy:
        for row in rows:
            copy.write_row(row)
    for index in table.indexes:
        index.create(connection)
    connection.execute(text(f"ANALYZE {table.name}"))

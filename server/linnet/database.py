from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from enum import StrEnum
from functools import cache
from typing import Annotated

from fastapi import Depends
from sqlalchemy import DateTime, Engine, Enum, MetaData, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, Session

from linnet.settings import DatabaseSettings

POOL_SIZE = 10
MAX_POOL_OVERFLOW = 10
_AFTER_COMMIT_KEY = "after_commit_callbacks"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


@cache
def get_engine() -> Engine:
    url = make_url(DatabaseSettings().database_url).set(drivername="postgresql+psycopg")
    # hide_parameters keeps health text out of logged exceptions.
    return create_engine(
        url,
        pool_size=POOL_SIZE,
        max_overflow=MAX_POOL_OVERFLOW,
        pool_pre_ping=True,
        hide_parameters=True,
    )


@contextmanager
def open_session() -> Iterator[Session]:
    """Run one transaction, then the callbacks that run_after_commit registered."""
    with Session(get_engine(), expire_on_commit=False) as session, session.begin():
        yield session
    for callback in session.info.get(_AFTER_COMMIT_KEY, []):
        callback()


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Defer callback until session has committed. A rollback discards it."""
    session.info.setdefault(_AFTER_COMMIT_KEY, []).append(callback)


def provide_session() -> Iterator[Session]:
    with open_session() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit is never a 200.
# A route holds its connection while it waits for a thread to serialise its response. Without
# max_concurrency, routes could hold every connection while every thread waits for one.
SessionDep = Annotated[
    Session, Depends(provide_session, scope="function", max_concurrency=POOL_SIZE)
]

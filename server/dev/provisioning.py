"""Prepares PostgreSQL and Redis for a development or test server."""

import shutil
import sys

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from redis import RedisError
from sqlalchemy import make_url

from linnet.preparation import ALEMBIC_CONFIG_PATH
from linnet.redis_client import get_redis
from linnet.settings import get_settings


def check_services() -> None:
    """Exit with one line that names the unreachable service and its setting."""
    try:
        _connect_to_cluster().close()
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot reach PostgreSQL. Start it, or set DATABASE_URL. ({cause})")
    try:
        get_redis().ping()
    except RedisError as error:
        sys.exit(f"Cannot reach Redis. Start it, or set REDIS_URL. ({error})")


def migrate_database() -> None:
    """Create the database if it is missing, and apply all migrations."""
    name = _get_database_name()
    with _connect_to_cluster() as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    command.upgrade(load_alembic_config(), "head")


def load_alembic_config() -> Config:
    return Config(ALEMBIC_CONFIG_PATH)


def delete_namespace() -> None:
    """Delete the database, Redis keys and attachments of the namespace given to apply_defaults."""
    with _connect_to_cluster() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(_get_database_name())))
    delete_redis_keys()
    shutil.rmtree(get_settings().attachment_storage_url, ignore_errors=True)


def delete_redis_keys() -> None:
    redis = get_redis()
    for key in redis.scan_iter(f"{get_settings().redis_key_prefix}:*", count=10_000):
        redis.delete(key)


def _get_database_name() -> str:
    return str(make_url(get_settings().database_url).database)


def _connect_to_cluster() -> psycopg.Connection:
    url = make_url(get_settings().database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
    )

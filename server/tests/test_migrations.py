from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from linnet.database import Base, get_engine


def test_migrations_match_the_models():
    with get_engine().connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []

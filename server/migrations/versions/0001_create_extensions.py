"""Create the extensions for text and distance search"""

from alembic import op

revision = "0001"
down_revision = None

EXTENSIONS = ("pg_trgm", "fuzzystrmatch", "cube", "earthdistance")


def upgrade() -> None:
    for extension in EXTENSIONS:
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")


def downgrade() -> None:
    for extension in reversed(EXTENSIONS):
        op.execute(f"DROP EXTENSION {extension}")

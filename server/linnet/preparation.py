from pathlib import Path

from alembic import command
from alembic.config import Config

from linnet.conditions.loading import load_conditions
from linnet.towns.loading import load_towns

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def prepare_database() -> None:
    """Apply the migrations and load the bundled data. Run it after each install or upgrade."""
    command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")
    load_conditions()
    load_towns()

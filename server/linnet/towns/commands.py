from linnet.database import open_session
from linnet.towns.loading import replace_towns


def load_towns() -> None:
    """Load the bundled list of towns, from which trial search measures distances."""
    with open_session() as session:
        replace_towns(session, minimum_population=1000)

import pytest
from sqlalchemy import delete

from linnet.database import open_session
from linnet.trials.importing.importer import import_studies
from linnet.trials.models import Trial, TrialSource


@pytest.fixture(autouse=True)
def empty_trial_tables():
    """Trials belong to no account, so each test starts without any."""
    with open_session() as session:
        session.execute(delete(Trial))
        session.execute(delete(TrialSource))


@pytest.fixture
def load_studies():
    def import_in_transaction(*studies, **options):
        with open_session() as session:
            return import_studies(session, studies, **options)

    return import_in_transaction


@pytest.fixture
def search_trials(patient):
    return lambda **body: patient.post("/trials/search", json=body).raise_for_status().json()


@pytest.fixture
def search_ids(search_trials):
    return lambda **body: [item["trialId"] for item in search_trials(**body)["items"]]

import pytest
from pydantic import SecretStr

from dev.fitbit.server import create_stand_in_app, run_stand_in
from dev.fitbit.state import CLIENT_ID, CLIENT_SECRET, StandInState
from linnet.fitbit.google.endpoints import get_endpoints
from linnet.settings import get_settings


@pytest.fixture(scope="module")
def stand_in_app():
    app = create_stand_in_app()
    with run_stand_in(app) as environment, pytest.MonkeyPatch.context() as monkeypatch:
        for name in ("consent_url", "oauth_url", "api_url"):
            monkeypatch.setattr(get_endpoints(), name, environment[f"FITBIT_{name.upper()}"])
        yield app


@pytest.fixture(autouse=True)
def google(stand_in_app, monkeypatch):
    """A Google user without data."""
    monkeypatch.setattr(get_settings(), "fitbit_client_id", CLIENT_ID)
    monkeypatch.setattr(get_settings(), "fitbit_client_secret", SecretStr(CLIENT_SECRET))
    stand_in_app.state.stand_in = StandInState(steps={}, sleep_sessions=[], resting_heart_rates={})
    return stand_in_app.state.stand_in

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date, timedelta
from random import Random
from typing import Annotated

from fastapi import Depends, Request, Response
from fastapi.responses import JSONResponse

from linnet.clock import get_current_time

CLIENT_ID = "stand-in-client"
CLIENT_SECRET = "stand-in-secret"
SCOPE_PREFIX = "https://www.googleapis.com/auth/googlehealth"
EXAMPLE_DAY_COUNT = 120


def _generate_values(minimum: int, maximum: int) -> dict[date, int]:
    today = get_current_time().date()
    days = (today - timedelta(days=offset) for offset in range(EXAMPLE_DAY_COUNT))
    return {day: Random(day.toordinal()).randint(minimum, maximum) for day in days}


@dataclass
class Consent:
    scope: str
    code_challenge: str
    redirect_uri: str


@dataclass
class StandInState:
    """One Google user. Tests change these fields directly."""

    steps: dict[date, int] = field(default_factory=lambda: _generate_values(1_500, 8_000))
    sleep_sessions: list[tuple[date, int]] = field(
        default_factory=lambda: list(_generate_values(340, 500).items())
    )
    resting_heart_rates: dict[date, int] = field(default_factory=lambda: _generate_values(60, 70))
    has_profile: bool = True
    consent_by_code: dict[str, Consent] = field(default_factory=dict)
    scope_by_refresh_token: dict[str, str] = field(default_factory=dict)
    refresh_token_by_access_token: dict[str, str] = field(default_factory=dict)
    # Each response is sent once, in place of the normal one for its path.
    queued_responses: dict[str, list[Response]] = field(default_factory=lambda: defaultdict(list))


def _get_state(request: Request) -> StandInState:
    state: StandInState = request.app.state.stand_in
    return state


StateDep = Annotated[StandInState, Depends(_get_state)]


class HealthApiError(Exception):
    def __init__(self, code: int, status: str, reason: str | None = None) -> None:
        error: dict[str, object] = {"code": code, "message": reason or status, "status": status}
        if reason:
            error["details"] = [{"reason": reason}]
        self.response = JSONResponse({"error": error}, code)

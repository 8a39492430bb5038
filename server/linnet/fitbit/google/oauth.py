"""Google's OAuth 2.0 authorisation code flow, with PKCE."""

from base64 import urlsafe_b64encode
from collections.abc import Generator
from hashlib import sha256

import httpx

from linnet.fitbit.errors import FitbitUnavailableError
from linnet.fitbit.google.endpoints import get_endpoints
from linnet.fitbit.google.transport import parse_body, send_request
from linnet.records.wearable_samples import WearableMetric
from linnet.schemas import ApiModel
from linnet.settings import get_settings

CALLBACK_PATH = "/fitbit/callback"
_SCOPE_PREFIX = "https://www.googleapis.com/auth/googlehealth"
SCOPE_BY_METRIC = {
    WearableMetric.STEPS: f"{_SCOPE_PREFIX}.activity_and_fitness.readonly",
    WearableMetric.SLEEP_MINUTES: f"{_SCOPE_PREFIX}.sleep.readonly",
    WearableMetric.RESTING_HEART_RATE: f"{_SCOPE_PREFIX}.health_metrics_and_measurements.readonly",
}


class AccessToken(ApiModel):
    access_token: str


class TokenGrant(AccessToken):
    refresh_token: str
    scope: str

    def list_metrics(self) -> list[WearableMetric]:
        return [metric for metric, scope in SCOPE_BY_METRIC.items() if scope in self.scope.split()]


class RefreshingAuth(httpx.Auth):
    """Holds an access token in memory, and refreshes it once when a request returns 401."""

    def __init__(self, refresh_token: str, access_token: str | None = None) -> None:
        self._refresh_token = refresh_token
        self._access_token = access_token

    def auth_flow(self, request: httpx.Request) -> Generator[httpx.Request, httpx.Response, None]:
        if self._access_token is None:
            self._refresh_access_token()
        response = yield self._add_token(request)
        if response.status_code == httpx.codes.UNAUTHORIZED:
            self._refresh_access_token()
            yield self._add_token(request)

    def _refresh_access_token(self) -> None:
        response = _request_token(grant_type="refresh_token", refresh_token=self._refresh_token)
        self._access_token = parse_body(response, AccessToken).access_token

    def _add_token(self, request: httpx.Request) -> httpx.Request:
        request.headers["Authorization"] = f"Bearer {self._access_token}"
        return request


def has_credentials() -> bool:
    settings = get_settings()
    return settings.fitbit_client_id is not None and settings.fitbit_client_secret is not None


def build_consent_url(state: str, code_verifier: str) -> str:
    code_challenge = urlsafe_b64encode(sha256(code_verifier.encode()).digest()).rstrip(b"=")
    parameters = {
        "client_id": _get_credentials()["client_id"],
        "redirect_uri": _get_redirect_uri(),
        "response_type": "code",
        "scope": " ".join(SCOPE_BY_METRIC.values()),
        # Together these make Google issue a refresh token on every consent.
        "access_type": "offline",
        "prompt": "consent",
        "state": state,
        "code_challenge": code_challenge.decode(),
        "code_challenge_method": "S256",
    }
    return str(httpx.URL(get_endpoints().consent_url, params=parameters))


def exchange_code(code: str, code_verifier: str) -> TokenGrant:
    response = _request_token(
        grant_type="authorization_code",
        code=code,
        code_verifier=code_verifier,
        redirect_uri=_get_redirect_uri(),
    )
    return parse_body(response, TokenGrant)


def revoke_token(token: str) -> None:
    send_request("POST", f"{get_endpoints().oauth_url}/revoke", data={"token": token})


def _request_token(**fields: str) -> httpx.Response:
    url = f"{get_endpoints().oauth_url}/token"
    return send_request("POST", url, data=fields | _get_credentials())


def _get_credentials() -> dict[str, str]:
    settings = get_settings()
    if settings.fitbit_client_id is None or settings.fitbit_client_secret is None:
        raise FitbitUnavailableError("FITBIT_CLIENT_ID or FITBIT_CLIENT_SECRET is not set")
    return {
        "client_id": settings.fitbit_client_id,
        "client_secret": settings.fitbit_client_secret.get_secret_value(),
    }


def _get_redirect_uri() -> str:
    return get_settings().public_url.rstrip("/") + CALLBACK_PATH

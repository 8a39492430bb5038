from urllib.parse import urlencode

from fastapi import APIRouter
from fastapi.responses import RedirectResponse

from linnet.access_log import redact_access_log
from linnet.auth.dependencies import CallerId
from linnet.database import SessionDep
from linnet.fitbit import service
from linnet.fitbit.authorisation import start_authorisation
from linnet.fitbit.google.oauth import CALLBACK_PATH
from linnet.fitbit.schemas import FitbitAuthorisation, FitbitConsent, FitbitStatus
from linnet.rate_limits import enforce_rate_limit

APP_RETURN_URL = "linnet://connections"
REQUEST_LIMIT = "20 per hour"

router = APIRouter(tags=["fitbit"], lifespan=redact_access_log)


@router.get("/fitbit/connection")
def get_fitbit_status(caller_id: CallerId, session: SessionDep) -> FitbitStatus:
    return service.get_status(session, caller_id)


@router.post("/fitbit/authorisations", status_code=201)
def start_fitbit_authorisation(caller_id: CallerId) -> FitbitAuthorisation:
    enforce_rate_limit(REQUEST_LIMIT, "fitbit-authorisation", str(caller_id))
    return FitbitAuthorisation(url=start_authorisation(caller_id))


@router.get(CALLBACK_PATH, status_code=303, response_class=RedirectResponse)
def forward_fitbit_consent(code: str = "", state: str = "") -> RedirectResponse:
    """Pass Google's response to the app on the same phone. code is empty after a refusal.

    Connecting here would attach the Fitbit of whoever opens a consent URL to the account that
    created the URL. The app redeems code with its own session instead.
    """
    query = urlencode({"code": code, "state": state})
    return RedirectResponse(f"{APP_RETURN_URL}?{query}", 303)


@router.post("/fitbit/connection", status_code=204)
def connect_fitbit(body: FitbitConsent, caller_id: CallerId, session: SessionDep) -> None:
    service.connect_account(session, caller_id, body)


@router.delete("/fitbit/connection", status_code=204)
def disconnect_fitbit(caller_id: CallerId, session: SessionDep) -> None:
    service.disconnect_account(session, caller_id)


@router.post("/fitbit/imports", status_code=204)
def request_fitbit_import(caller_id: CallerId, session: SessionDep) -> None:
    enforce_rate_limit(REQUEST_LIMIT, "fitbit-import", str(caller_id))
    service.request_import(session, caller_id)

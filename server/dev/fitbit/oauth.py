from base64 import urlsafe_b64encode
from hashlib import sha256
from pathlib import Path
from secrets import token_urlsafe
from typing import Annotated, Literal
from urllib.parse import urlencode, urljoin

from fastapi import APIRouter, Form, Header, Query
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from jinja2 import Template
from pydantic import BaseModel

from dev.fitbit.state import CLIENT_ID, CLIENT_SECRET, Consent, StandInState, StateDep

_CONSENT_PAGE = Template(
    Path(__file__).with_name("consent.html").read_text(encoding="utf-8"), autoescape=True
)

router = APIRouter()


class ConsentRequest(BaseModel):
    client_id: str
    redirect_uri: str
    response_type: Literal["code"]
    access_type: Literal["offline"]
    scope: str
    state: str
    code_challenge: str
    code_challenge_method: Literal["S256"]


class ConsentForm(BaseModel):
    decision: Literal["allow", "cancel"]
    return_url: str
    scopes: list[str] = []


class TokenRequest(BaseModel):
    grant_type: Literal["authorization_code", "refresh_token"]
    client_id: str
    client_secret: str
    code: str = ""
    code_verifier: str = ""
    redirect_uri: str = ""
    refresh_token: str = ""


@router.get("/consent")
def render_consent_page(
    request: Annotated[ConsentRequest, Query()], referer: Annotated[str, Header()] = ""
) -> HTMLResponse:
    # A desktop browser cannot follow the API's redirect to linnet://, so the preview skips it.
    is_preview = referer.startswith("http")
    return_url = urljoin(referer, "/connections") if is_preview else request.redirect_uri
    return HTMLResponse(_CONSENT_PAGE.render(scopes=request.scope.split(), return_url=return_url))


@router.post("/consent")
def submit_consent(
    request: Annotated[ConsentRequest, Query()],
    form: Annotated[ConsentForm, Form()],
    stand_in: StateDep,
) -> RedirectResponse:
    result = {"error": "access_denied"}
    if form.decision == "allow" and form.scopes:
        result = {"code": f"4/{token_urlsafe()}"}
        stand_in.consent_by_code[result["code"]] = Consent(
            " ".join(form.scopes), request.code_challenge, request.redirect_uri
        )
    query = urlencode(result | {"state": request.state})
    return RedirectResponse(f"{form.return_url}?{query}", 303)


@router.post("/token")
def issue_token(request: Annotated[TokenRequest, Form()], stand_in: StateDep) -> JSONResponse:
    if (request.client_id, request.client_secret) != (CLIENT_ID, CLIENT_SECRET):
        return JSONResponse({"error": "invalid_client"}, 401)
    is_exchange = request.grant_type == "authorization_code"
    refresh_token = _redeem_code(stand_in, request) if is_exchange else request.refresh_token
    if refresh_token not in stand_in.scope_by_refresh_token:
        return JSONResponse({"error": "invalid_grant"}, 400)

    access_token = token_urlsafe()
    stand_in.refresh_token_by_access_token[access_token] = refresh_token
    body = {
        "access_token": access_token,
        "expires_in": 3599,
        "scope": stand_in.scope_by_refresh_token[refresh_token],
        "token_type": "Bearer",
    }
    return JSONResponse(body | {"refresh_token": refresh_token} if is_exchange else body)


@router.post("/revoke")
def revoke_token(token: Annotated[str, Form()], stand_in: StateDep) -> JSONResponse:
    if stand_in.scope_by_refresh_token.pop(token, None) is None:
        return JSONResponse({"error": "invalid_token"}, 400)
    return JSONResponse({})


def _redeem_code(stand_in: StandInState, request: TokenRequest) -> str | None:
    consent = stand_in.consent_by_code.pop(request.code, None)
    if consent is None or consent.redirect_uri != request.redirect_uri:
        return None
    digest = sha256(request.code_verifier.encode()).digest()
    if urlsafe_b64encode(digest).decode().rstrip("=") != consent.code_challenge:
        return None
    refresh_token = f"1//{token_urlsafe()}"
    stand_in.scope_by_refresh_token[refresh_token] = consent.scope
    return refresh_token

from fastapi import APIRouter, Request, Response
from sqlalchemy import delete

from linnet.auth.accounts import get_or_create_account
from linnet.auth.codes import CODE_LIFETIME, InvalidCodeError, issue_code, redeem_code
from linnet.auth.dependencies import AuthSessionDep, CallerId, CodeGeneratorDep
from linnet.auth.models import AuthSession
from linnet.auth.schemas import (
    AccountProfile,
    CodeRequest,
    CodeResponse,
    SessionStatus,
    VerificationRequest,
    VerificationResponse,
)
from linnet.auth.tokens import issue_token
from linnet.database import SessionDep
from linnet.grants.activation import activate_invitations
from linnet.rate_limits import enforce_rate_limit, reset_rate_limit
from linnet.records.profiles import Profile
from linnet.settings import get_settings

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request-code")
def request_code(
    body: CodeRequest, request: Request, session: SessionDep, generate_code: CodeGeneratorDep
) -> CodeResponse:
    """E-mail a sign-in code. The response is the same for known and unknown addresses."""
    settings = get_settings()
    client_host = request.client.host if request.client else ""
    enforce_rate_limit(settings.code_request_limit_per_client, "code_client", client_host)
    enforce_rate_limit(settings.code_request_limit_per_address, "code_address", body.email)
    issue_code(session, body.email, generate_code(body.email))
    return CodeResponse(expires_in_seconds=CODE_LIFETIME.seconds)


@router.post("/verify", response_model=VerificationResponse)
def verify_code(body: VerificationRequest, session: SessionDep) -> VerificationResponse | Response:
    """Exchange a code for a session token. The first sign-in creates the account."""
    if not redeem_code(session, body.email, body.code):
        # Returned, not raised: an exception would roll back the failed-attempt count.
        return InvalidCodeError("code is wrong, used or expired").to_response()

    reset_rate_limit(get_settings().code_request_limit_per_address, "code_address", body.email)
    account = get_or_create_account(session, body.email, body.previous_token)
    activate_invitations(session, account)
    profile = session.get_one(Profile, (account.id, account.id))
    return VerificationResponse(
        token=issue_token(session, account.id), profile=AccountProfile.model_validate(profile)
    )


@router.get("/session")
def get_session_status(caller_id: CallerId) -> SessionStatus:
    """Check a token without side effects."""
    return SessionStatus(account_id=caller_id)


@router.post("/signout", status_code=204)
def revoke_session(auth_session: AuthSessionDep, session: SessionDep) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == auth_session.id))

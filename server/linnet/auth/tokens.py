"""Session tokens. A JWT names a session row, so deleting the row revokes it at once."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy.orm import Session

from linnet.auth.deleted_accounts import AccountDeletedError, is_account_deleted
from linnet.auth.models import Account, AuthSession
from linnet.clock import get_current_time
from linnet.errors import UnauthenticatedError
from linnet.settings import get_settings

IDLE_TIMEOUT = timedelta(days=180)
_LAST_USED_RESOLUTION = timedelta(days=1)
_ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    account_id: UUID
    session_id: UUID
    email: str


def issue_token(session: Session, account_id: UUID) -> str:
    email = session.get_one(Account, account_id).email
    auth_session = AuthSession(id=uuid4(), account_id=account_id)
    session.add(auth_session)
    claims = {"sub": str(account_id), "sid": str(auth_session.id), "email": email}
    return jwt.encode(claims, _load_signing_key(), _ALGORITHM)


def decode_token(token: str) -> TokenClaims | None:
    """Return None unless this server signed token. Its session may have ended."""
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(),
            algorithms=[_ALGORITHM],
            options={"require": ["sub", "sid", "email"]},
        )
    except jwt.InvalidTokenError:
        return None
    return TokenClaims(UUID(claims["sub"]), UUID(claims["sid"]), claims["email"])


def authenticate_token(session: Session, token: str) -> AuthSession:
    """Raise UnauthenticatedError unless token names a session used within IDLE_TIMEOUT."""
    claims = decode_token(token)
    if claims is None:
        raise UnauthenticatedError("Bearer token is not a valid session token")

    now = get_current_time()
    auth_session = session.get(AuthSession, claims.session_id)
    if auth_session is None and is_account_deleted(session, claims.account_id):
        raise AccountDeletedError("Account was deleted")
    if auth_session is None or now - auth_session.last_used_at > IDLE_TIMEOUT:
        raise UnauthenticatedError("Session has expired or was revoked")
    if now - auth_session.last_used_at > _LAST_USED_RESOLUTION:
        auth_session.last_used_at = now
    return auth_session


def _load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), _ALGORITHM)

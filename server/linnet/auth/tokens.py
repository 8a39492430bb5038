"""Session tokens. A JWT names a session row, so deleting the row revokes it at once."""

from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy.orm import Session

from linnet.auth.models import AuthSession
from linnet.clock import get_current_time
from linnet.errors import UnauthenticatedError
from linnet.settings import get_settings

IDLE_TIMEOUT = timedelta(days=180)
_LAST_USED_RESOLUTION = timedelta(days=1)
_ALGORITHM = "HS256"


def issue_token(session: Session, account_id: UUID) -> str:
    auth_session = AuthSession(id=uuid4(), account_id=account_id)
    session.add(auth_session)
    claims = {"sub": str(account_id), "sid": str(auth_session.id)}
    return jwt.encode(claims, _load_signing_key(), _ALGORITHM)


def authenticate_token(session: Session, token: str) -> AuthSession:
    """Raise UnauthenticatedError unless token names a session used within IDLE_TIMEOUT."""
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(),
            algorithms=[_ALGORITHM],
            options={"require": ["sub", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("Bearer token is not a valid session token") from error

    now = get_current_time()
    auth_session = session.get(AuthSession, UUID(claims["sid"]))
    if auth_session is None or now - auth_session.last_used_at > IDLE_TIMEOUT:
        raise UnauthenticatedError("Session has expired or was revoked")
    if now - auth_session.last_used_at > _LAST_USED_RESOLUTION:
        auth_session.last_used_at = now
    return auth_session


def _load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), _ALGORITHM)

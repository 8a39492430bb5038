"""Pending authorisations. Only the account that started one can redeem it, and only once."""

import secrets
from datetime import timedelta
from typing import cast
from uuid import UUID

from linnet.fitbit.errors import FitbitAuthorisationError
from linnet.fitbit.google.oauth import TokenGrant, build_consent_url, exchange_code
from linnet.fitbit.schemas import FitbitConsent
from linnet.hashing import compute_hmac
from linnet.redis_client import get_redis
from linnet.settings import get_settings

AUTHORISATION_TIMEOUT = timedelta(minutes=30)


def start_authorisation(account_id: UUID) -> str:
    """Return the URL of Google's consent page."""
    state = secrets.token_urlsafe(32)
    code_verifier = secrets.token_urlsafe(64)
    url = build_consent_url(state, code_verifier)
    get_redis().set(build_verifier_key(account_id, state), code_verifier, ex=AUTHORISATION_TIMEOUT)
    return url


def redeem_authorisation(account_id: UUID, consent: FitbitConsent) -> TokenGrant:
    key = build_verifier_key(account_id, consent.state)
    code_verifier = cast(bytes | None, get_redis().getdel(key))
    if code_verifier is None:
        raise FitbitAuthorisationError("state is expired, used, or was issued to another account")
    return exchange_code(consent.code, code_verifier.decode())


def build_verifier_key(account_id: UUID, state: str) -> str:
    return f"{get_settings().redis_key_prefix}:fitbit:{account_id}:{compute_hmac(state)}"

"""Single-use sign-in codes."""

import hmac
import re
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from linnet.auth.models import SignInCode
from linnet.clock import get_current_time
from linnet.errors import RateLimitedError, UnauthenticatedError
from linnet.hashing import compute_hmac
from linnet.mail import enqueue_mail

CODE_LIFETIME = timedelta(minutes=10)
LOCK_DURATION = timedelta(minutes=15)
MAX_FAILED_ATTEMPTS = 5

_MAIL_BODY = """\
Your Linnet sign-in code is {code}

It works once, for the next 10 minutes. Please do not share it with anyone.

If you did not ask for a code, you can ignore this e-mail.
"""


class InvalidCodeError(UnauthenticatedError):
    code = "invalid_code"


class AddressLockedError(RateLimitedError):
    code = "address_locked"


def generate_code(_email: str) -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def issue_code(session: Session, email: str, code: str) -> None:
    """Replace the code for email and send it. The failed-attempt count carries over."""
    values = {
        "code_hmac": _hash_code(email, code),
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    stored_code = session.scalars(
        insert(SignInCode)
        .values(email_hmac=compute_hmac(email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hmac], set_=values)
        .returning(SignInCode)
    ).one()
    _check_not_locked(stored_code)
    enqueue_mail(session, email, "Your Linnet code", _MAIL_BODY.format(code=code), CODE_LIFETIME)


def redeem_code(session: Session, email: str, code: str) -> bool:
    """Consume code if it is valid for email. Otherwise count the failure and return False."""
    stored_code = session.get(SignInCode, compute_hmac(email), with_for_update=True)
    if stored_code is None:
        return False
    _check_not_locked(stored_code)

    now = get_current_time()
    is_match = hmac.compare_digest(stored_code.code_hmac, _hash_code(email, code))
    if is_match and now < stored_code.expires_at:
        session.delete(stored_code)
        return True

    stored_code.failed_attempt_count += 1
    if stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        stored_code.failed_attempt_count = 0
        stored_code.locked_until = now + LOCK_DURATION
    return False


def delete_code(session: Session, email: str) -> None:
    session.execute(delete(SignInCode).where(SignInCode.email_hmac == compute_hmac(email)))


def _hash_code(email: str, code: str) -> str:
    digits = re.sub(r"[\s-]", "", code)
    return compute_hmac(f"{email}:{digits}")


def _check_not_locked(stored_code: SignInCode) -> None:
    if stored_code.locked_until is not None and get_current_time() < stored_code.locked_until:
        raise AddressLockedError(f"Address is locked until {stored_code.locked_until.isoformat()}")

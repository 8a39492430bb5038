from sqlalchemy import delete, func

from linnet.auth.codes import LOCK_DURATION
from linnet.auth.models import AuthSession, SignInCode
from linnet.auth.tokens import IDLE_TIMEOUT
from linnet.clock import get_current_time
from linnet.database import open_session
from linnet.jobs import celery_app


@celery_app.task
def delete_expired_credentials() -> None:
    now = get_current_time()
    # A code's row outlives the code, because it also holds the failed attempts and the lock.
    retained_until = func.greatest(SignInCode.expires_at + LOCK_DURATION, SignInCode.locked_until)
    with open_session() as session:
        session.execute(delete(SignInCode).where(retained_until < now))
        session.execute(delete(AuthSession).where(AuthSession.last_used_at < now - IDLE_TIMEOUT))

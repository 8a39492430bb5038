from uuid import uuid4

from sqlalchemy import delete, update

from linnet.attachments.service import mark_missing_files_pending
from linnet.auth.models import AuthSession, SignInCode
from linnet.database import open_session
from linnet.grants.models import CarerGrant, GrantStatus
from linnet.share_links.models import ShareLink
from linnet.sync.models import SyncCounter


def finish_restore() -> None:
    """Run after restoring a database backup, before starting the API.

    Phones then send back what the backup lacks. All access is revoked, because the backup may
    predate a revocation.
    """
    with open_session() as session:
        session.execute(update(SyncCounter).values(epoch=uuid4()))
        session.execute(delete(AuthSession))
        session.execute(delete(SignInCode))
        session.execute(update(ShareLink).values(revoked=True))
        session.execute(
            update(CarerGrant).values(status=GrantStatus.REVOKED, version=CarerGrant.version + 1)
        )
    mark_missing_files_pending()

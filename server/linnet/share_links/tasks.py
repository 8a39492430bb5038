from sqlalchemy import delete

from linnet.database import open_session
from linnet.jobs import celery_app
from linnet.share_links.models import ShareLink
from linnet.share_links.service import match_available_links


@celery_app.task
def delete_unavailable_links() -> None:
    with open_session() as session:
        session.execute(delete(ShareLink).where(~match_available_links()))

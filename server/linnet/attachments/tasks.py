from uuid import UUID

from sqlalchemy import func, select

from linnet.attachments.storage import delete_file
from linnet.database import open_session
from linnet.jobs import celery_app
from linnet.records.attachments import FileCleanupCursor
from linnet.records.table_names import TableName
from linnet.sync.models import SyncCounter, Tombstone


@celery_app.task
def purge_deleted_files() -> None:
    """Delete the file of each attachment that has been deleted since the last run.

    A file without a row or a tombstone stays: after a restore, a phone will push its row again.
    """
    cursor = func.coalesce(FileCleanupCursor.revision, 0)
    with open_session() as session:
        revision_ranges = session.execute(
            select(SyncCounter.owner_id, cursor + 1, SyncCounter.revision)
            .outerjoin(FileCleanupCursor, FileCleanupCursor.owner_id == SyncCounter.owner_id)
            .where(SyncCounter.revision > cursor)
        ).all()
    for owner_id, first_revision, last_revision in revision_ranges:
        _purge_revisions(owner_id, first_revision, last_revision)


def _purge_revisions(owner_id: UUID, first_revision: int, last_revision: int) -> None:
    with open_session() as session:
        attachment_ids = session.scalars(
            select(Tombstone.id).where(
                Tombstone.owner_id == owner_id,
                Tombstone.revision.between(first_revision, last_revision),
                Tombstone.table_name == TableName.ATTACHMENTS,
            )
        ).all()
    for attachment_id in attachment_ids:
        delete_file(owner_id, attachment_id)
    with open_session() as session:
        session.merge(FileCleanupCursor(owner_id=owner_id, revision=last_revision))

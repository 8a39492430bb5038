"""Each function opens its own short transactions: none is open while a file is read or written."""

from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from linnet.attachments.errors import FileNotUploadedError
from linnet.attachments.storage import delete_file, has_file, write_file
from linnet.attachments.validation import validate_file, validate_metadata
from linnet.database import open_session
from linnet.errors import ForbiddenError, NotFoundError
from linnet.grants.access import Access, get_access
from linnet.records.attachments import Attachment, UploadState
from linnet.records.table_names import TableName
from linnet.sync.models import SyncCounter
from linnet.sync.storage import load_rows, store_rows


def authorise_download(caller_id: UUID, patient_id: UUID, attachment_id: UUID) -> Attachment:
    with open_session() as session:
        access = get_access(session, caller_id, patient_id)
        attachment = _get_readable_attachment(session, access, attachment_id)
    if attachment.upload_state is not UploadState.UPLOADED:
        raise FileNotUploadedError(f"File has not been uploaded: attachment_id={attachment_id}")
    return attachment


def authorise_upload(caller_id: UUID, patient_id: UUID, attachment_id: UUID) -> Attachment:
    with open_session() as session:
        access = get_access(session, caller_id, patient_id)
        attachment = _get_readable_attachment(session, access, attachment_id)
    if not access.can_write(attachment.area, attachment.author_id):
        raise ForbiddenError(f"Grant does not allow this upload: attachment_id={attachment_id}")
    validate_metadata(attachment)
    return attachment


def prepare_upload(attachment: Attachment) -> UploadState:
    """Return UPLOADED if the store already has the file, as it can after a database restore."""
    if not has_file(attachment.owner_id, attachment.id):
        return UploadState.PENDING
    _set_upload_state(attachment.owner_id, attachment.id, UploadState.UPLOADED)
    return UploadState.UPLOADED


def complete_upload(attachment: Attachment, file: BinaryIO) -> None:
    validate_file(attachment, file)
    write_file(attachment.owner_id, attachment.id, file)
    try:
        _set_upload_state(attachment.owner_id, attachment.id, UploadState.UPLOADED)
    except NotFoundError:
        # The row or its account was deleted meanwhile, and its clean-up may already have run.
        delete_file(attachment.owner_id, attachment.id)
        raise


def mark_missing_files_pending() -> None:
    """After a restore, make phones upload again each file that the store lacks."""
    with open_session() as session:
        keys = session.execute(
            select(Attachment.owner_id, Attachment.id).where(
                Attachment.upload_state == UploadState.UPLOADED
            )
        ).all()
    for owner_id, attachment_id in keys:
        if not has_file(owner_id, attachment_id):
            _set_upload_state(owner_id, attachment_id, UploadState.PENDING)


def _get_readable_attachment(session: Session, access: Access, attachment_id: UUID) -> Attachment:
    attachment = session.get(Attachment, (access.patient_id, attachment_id))
    if attachment is None or not access.can_read(attachment.area):
        raise NotFoundError(f"Attachment not found: attachment_id={attachment_id}")
    return attachment


def _set_upload_state(owner_id: UUID, attachment_id: UUID, upload_state: UploadState) -> None:
    """Keep the row's version, so that this write never conflicts with a rename on a phone."""
    key = (TableName.ATTACHMENTS, attachment_id)
    with open_session() as session:
        counter = session.get(SyncCounter, owner_id, with_for_update=True)
        row = load_rows(session, owner_id, [key]).get(key)
        if counter is None or row is None or row.content is None:
            raise NotFoundError(f"Attachment was deleted: attachment_id={attachment_id}")
        if row.content["uploadState"] != upload_state:
            row.content["uploadState"] = upload_state
            store_rows(session, counter, [row])

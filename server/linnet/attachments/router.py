import sys
from typing import Annotated
from urllib.parse import quote
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Query, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import StreamingResponse

from linnet.attachments import service
from linnet.attachments.multipart import receive_file
from linnet.attachments.schemas import UploadRequest, UploadResponse
from linnet.attachments.storage import stream_file, translate_storage_errors
from linnet.attachments.validation import MAX_BYTES_BY_KIND
from linnet.auth.dependencies import CallerId
from linnet.errors import ErrorBody
from linnet.records.attachments import UploadState

router = APIRouter(prefix="/attachments", tags=["attachments"])

# Writing a file to S3 holds about 15 MB. Received files wait for their turn on disk.
_write_limiter = CapacityLimiter(2)

PatientId = Annotated[UUID, Query(alias="patientId")]

_FILE_SCHEMA = {"type": "string", "format": "binary"}
_FORM_SCHEMA = {"type": "object", "properties": {"file": _FILE_SCHEMA}, "required": ["file"]}
_FORM_BODY = {"required": True, "content": {"multipart/form-data": {"schema": _FORM_SCHEMA}}}


@router.post("")
def start_upload(body: UploadRequest, caller_id: CallerId) -> UploadResponse:
    """Check a pushed attachment row. Send its file only if the answer is "pending"."""
    attachment = service.authorise_upload(caller_id, body.patient_id, body.attachment_id)
    with translate_storage_errors():
        return UploadResponse(upload_state=service.prepare_upload(attachment))


@router.put(
    "/{attachment_id}/content",
    openapi_extra={"requestBody": _FORM_BODY},
    responses={507: {"model": ErrorBody}},
    # receive_file applies the limit of the attachment's kind instead.
    max_body_size=sys.maxsize,
)
async def upload_content(
    attachment_id: UUID, patient_id: PatientId, caller_id: CallerId, request: Request
) -> UploadResponse:
    attachment = await run_in_threadpool(
        service.authorise_upload, caller_id, patient_id, attachment_id
    )
    with translate_storage_errors():
        async with receive_file(request, MAX_BYTES_BY_KIND[attachment.kind]) as file:
            await to_thread.run_sync(
                service.complete_upload, attachment, file, limiter=_write_limiter
            )
    return UploadResponse(upload_state=UploadState.UPLOADED)


@router.get(
    "/{attachment_id}/content",
    response_class=StreamingResponse,
    responses={200: {"content": {"*/*": {"schema": _FILE_SCHEMA}}}},
)
def download_content(
    attachment_id: UUID, patient_id: PatientId, caller_id: CallerId
) -> StreamingResponse:
    attachment = service.authorise_download(caller_id, patient_id, attachment_id)
    with translate_storage_errors():
        chunks = stream_file(attachment.owner_id, attachment.id)
    encoded_name = quote(attachment.file_name, safe="")
    headers = {
        "Content-Disposition": f"attachment; filename*=UTF-8''{encoded_name}",
        "Content-Length": str(attachment.size_bytes),
        "X-Content-Type-Options": "nosniff",
    }
    return StreamingResponse(chunks, media_type=attachment.mime_type, headers=headers)

from uuid import UUID

from linnet.records.attachments import UploadState
from linnet.schemas import ApiModel


class UploadRequest(ApiModel):
    patient_id: UUID
    attachment_id: UUID


class UploadResponse(ApiModel):
    upload_state: UploadState

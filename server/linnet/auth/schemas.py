from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from linnet.records.profiles import ProfileContent
from linnet.schemas import ApiModel, EmailAddress


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeResponse(ApiModel):
    expires_in_seconds: int


class VerificationRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(max_length=20)]


class AccountProfile(ProfileContent):
    id: UUID


class VerificationResponse(ApiModel):
    token: str
    profile: AccountProfile


class SessionStatus(ApiModel):
    account_id: UUID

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
    # The token that the phone last held, with which a lost account keeps its id.
    previous_token: Annotated[str, StringConstraints(max_length=4_096)] | None = None


class AccountProfile(ProfileContent):
    id: UUID


class VerificationResponse(ApiModel):
    token: str
    profile: AccountProfile


class SessionStatus(ApiModel):
    account_id: UUID

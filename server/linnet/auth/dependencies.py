from collections.abc import Callable
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from linnet.auth.codes import generate_code
from linnet.auth.models import AuthSession
from linnet.auth.tokens import authenticate_token
from linnet.database import open_session
from linnet.errors import UnauthenticatedError

CodeGenerator = Callable[[str], str]

_bearer_scheme = HTTPBearer(auto_error=False)


def get_auth_session(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> AuthSession:
    if credentials is None:
        raise UnauthenticatedError("Authorization header with a bearer token is required")
    # Not SessionDep, which would hold a connection for the whole of an upload.
    with open_session() as session:
        return authenticate_token(session, credentials.credentials)


AuthSessionDep = Annotated[AuthSession, Depends(get_auth_session)]


async def get_caller_id(auth_session: AuthSessionDep) -> UUID:
    return auth_session.account_id


CallerId = Annotated[UUID, Depends(get_caller_id)]


def get_code_generator() -> CodeGenerator:
    return generate_code


CodeGeneratorDep = Annotated[CodeGenerator, Depends(get_code_generator)]

import logging
from collections.abc import Iterable
from typing import ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from kombu.exceptions import OperationalError as BrokerError
from pydantic_core import ErrorDetails
from redis import RedisError
from sqlalchemy.exc import OperationalError as DatabaseError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from linnet.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorBody(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    """An error response. The app maps the stable code to its users' words."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def to_response(self) -> JSONResponse:
        body = ErrorBody(code=self.code, message=str(self))
        return JSONResponse(body.model_dump(), self.status_code)


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


def describe_validation_errors(errors: Iterable[ErrorDetails]) -> str:
    """Name each invalid field and the rule it breaks, without the submitted value."""
    return "; ".join(f"{'.'.join(map(str, error['loc']))}: {error['msg']}" for error in errors)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return error.to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return InvalidRequestError(describe_validation_errors(error.errors())).to_response()

    @app.exception_handler(BrokerError)
    @app.exception_handler(DatabaseError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(RedisError)
    async def handle_dependency_error(_: Request, error: Exception) -> JSONResponse:
        # The lines after the first hold the whole SQL statement.
        logger.error("PostgreSQL or Redis is unavailable: %s", str(error).partition("\n")[0])
        return ServiceUnavailableError("A backing service is unavailable").to_response()

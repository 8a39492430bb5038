"""Sends requests to Google, and raises each failure as an error from linnet.fitbit.errors."""

from functools import cache
from typing import Any, TypeVar

import httpx
from pydantic import ValidationError

from linnet.errors import ApiError, describe_validation_errors
from linnet.fitbit.errors import (
    FitbitAuthorisationError,
    FitbitProfileError,
    FitbitRequestError,
    FitbitScopeError,
    FitbitTransientError,
    FitbitUnavailableError,
)
from linnet.schemas import ApiModel

TIMEOUT_SECONDS = 12

_ERROR_TYPE_BY_REASON: dict[str, type[ApiError]] = {
    "ACCESS_TOKEN_SCOPE_INSUFFICIENT": FitbitScopeError,
    "ACCOUNT_NOT_LINKED": FitbitProfileError,
    "API_PRIVATE_PREVIEW_ACCESS_DENIED": FitbitUnavailableError,
    "FAILED_PRECONDITION": FitbitProfileError,
    "MISSING_OAUTH_SCOPE": FitbitScopeError,
    "RESOURCE_PERMISSION_DENIED": FitbitAuthorisationError,
    "SERVICE_DISABLED": FitbitUnavailableError,
    "UNAUTHENTICATED": FitbitAuthorisationError,
    "invalid_client": FitbitUnavailableError,
    "invalid_grant": FitbitAuthorisationError,
    "invalid_token": FitbitAuthorisationError,
}

Body = TypeVar("Body", bound=ApiModel)


class _ErrorDetail(ApiModel):
    reason: str = ""


class _ErrorStatus(ApiModel):
    status: str = ""
    details: tuple[_ErrorDetail, ...] = ()


class _ErrorBody(ApiModel):
    # The OAuth endpoints send a string.
    error: _ErrorStatus | str


@cache
def _get_http_client() -> httpx.Client:
    return httpx.Client(timeout=TIMEOUT_SECONDS)


def send_request(method: str, url: str, **options: Any) -> httpx.Response:
    try:
        response = _get_http_client().request(method, url, **options)
    except httpx.RequestError as error:
        raise FitbitTransientError(f"Google did not respond: {type(error).__name__}") from error
    if not response.is_success:
        raise _build_error(response)
    return response


def parse_body(response: httpx.Response, schema: type[Body]) -> Body:
    try:
        return schema.model_validate_json(response.content)
    except ValidationError as error:
        # The ValidationError quotes its input, which can hold a token or health data.
        description = describe_validation_errors(error.errors())
        raise FitbitRequestError(f"Invalid {schema.__name__}: {description}") from None


def _build_error(response: httpx.Response) -> ApiError:
    reasons = _list_reasons(response)
    message = f"Google refused the request: status={response.status_code}, reasons={reasons}"
    if response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        retry_after = response.headers.get("Retry-After", "")
        return FitbitTransientError(message, int(retry_after) if retry_after.isdecimal() else 0)
    for reason in reasons:
        if reason in _ERROR_TYPE_BY_REASON:
            return _ERROR_TYPE_BY_REASON[reason](message)
    return FitbitRequestError(message)


def _list_reasons(response: httpx.Response) -> list[str]:
    """Return the error identifiers in response, the most specific first."""
    try:
        error = _ErrorBody.model_validate_json(response.content).error
    except ValidationError:
        return []
    if isinstance(error, str):
        return [error]
    return [*(detail.reason for detail in error.details), error.status]

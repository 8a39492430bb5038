from linnet.errors import ApiError


class FitbitUnavailableError(ApiError):
    """This server has no Google credentials, or Google refuses them."""

    status_code = 409
    code = "fitbit_unavailable"


class FitbitAuthorisationError(ApiError):
    """The user must give consent again."""

    status_code = 409
    code = "fitbit_not_authorised"


class FitbitScopeError(FitbitAuthorisationError):
    code = "fitbit_scope_missing"


class FitbitProfileError(FitbitAuthorisationError):
    """The Google account has no Google Health profile."""

    code = "fitbit_profile_missing"


class FitbitRequestError(ApiError):
    """Google refused a request or sent an unexpected response. A retry would fail too."""

    status_code = 503
    code = "fitbit_request_failed"


class FitbitTransientError(ApiError):
    status_code = 503
    code = "fitbit_request_failed"

    def __init__(self, message: str, retry_after_seconds: int = 0) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds

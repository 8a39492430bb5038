"""Keeps the token in /s/{token} and Fitbit's authorisation code out of uvicorn's access log."""

import logging
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

_TOKEN_PATH_PATTERN = re.compile(r"(/s/|/fitbit/callback\?).+", re.IGNORECASE)


@asynccontextmanager
async def redact_access_log(_: FastAPI) -> AsyncIterator[None]:
    logging.getLogger("uvicorn.access").addFilter(_redact_token)
    yield


def _redact_token(record: logging.LogRecord) -> bool:
    record.args = tuple(
        _TOKEN_PATH_PATTERN.sub(r"\1[redacted]", value) if isinstance(value, str) else value
        for value in record.args or ()
    )
    return True

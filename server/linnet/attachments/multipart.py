from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import asynccontextmanager
from typing import BinaryIO

from fastapi import Request
from python_multipart.exceptions import FormParserError
from starlette.datastructures import UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from linnet.attachments.errors import FileTooLargeError, IncompleteFileError
from linnet.errors import InvalidRequestError

# Allows for the boundaries and part headers around the file.
_FORM_OVERHEAD_BYTES = 4_096


@asynccontextmanager
async def receive_file(request: Request, max_bytes: int) -> AsyncIterator[BinaryIO]:
    """Spool the form field "file" to a temporary file, and stop reading past max_bytes.

    An UploadFile parameter would make FastAPI read the whole body before authenticating.
    """
    if not request.headers.get("content-type", "").lower().startswith("multipart/form-data"):
        raise InvalidRequestError("Content-Type must be multipart/form-data")
    chunks = _limit_stream(request, max_bytes)
    try:
        form = await MultiPartParser(request.headers, chunks, max_files=1, max_fields=0).parse()
    except (MultiPartException, FormParserError) as error:
        raise InvalidRequestError("Body must be a form with one file part") from error
    except ClientDisconnect as error:
        raise IncompleteFileError("Connection closed before the end of the body") from error
    try:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            raise InvalidRequestError('Form has no file part named "file"')
        yield upload.file
    finally:
        await form.close()


async def _limit_stream(request: Request, max_bytes: int) -> AsyncGenerator[bytes, None]:
    byte_count = 0
    async for chunk in request.stream():
        byte_count += len(chunk)
        if byte_count > max_bytes + _FORM_OVERHEAD_BYTES:
            raise FileTooLargeError(f"file exceeds the limit of {max_bytes} bytes")
        yield chunk

"""Each function causes one fault, and returns after its cause has been removed."""

import asyncio
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

import httpx

from dev.smtp_sink import SmtpSink
from faults.deployment import API_PORTS, SMTP_PORT, Process
from linnet.schemas import MEGABYTE

OUTAGE_SECONDS = 8
MAIL_TIMEOUT_SECONDS = 180


async def restart_process(process: Process) -> None:
    process.kill()
    await asyncio.sleep(OUTAGE_SECONDS)
    process.start()


async def fill_storage(directory: Path) -> None:
    filler_path = directory / "filler"
    with suppress(OSError), filler_path.open("wb", buffering=0) as filler:
        while True:
            filler.write(bytes(MEGABYTE))
    await asyncio.sleep(OUTAGE_SECONDS)
    filler_path.unlink()


async def request_code_without_smtp(client: httpx.AsyncClient) -> None:
    """Raise TimeoutError unless the mail arrives once the SMTP server has started."""
    body = {"email": f"{uuid4().hex}@example.com"}
    response = await client.post(f"http://127.0.0.1:{API_PORTS[0]}/auth/request-code", json=body)
    response.raise_for_status()
    await asyncio.sleep(OUTAGE_SECONDS)
    with SmtpSink(SMTP_PORT) as sink:
        async with asyncio.timeout(MAIL_TIMEOUT_SECONDS):
            while not sink.messages:
                await asyncio.sleep(0.5)

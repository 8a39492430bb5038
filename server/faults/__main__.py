"""Breaks each part of a deployment under load, and exits with 1 if anything was lost.

Needs Linux and root, because it mounts a small filesystem in order to fill it.
"""

import asyncio
import random
import sys
from collections import Counter
from collections.abc import Awaitable, Callable
from uuid import uuid4

import httpx

from faults.deployment import Deployment, run_deployment
from faults.phone import Phone
from faults.scenarios import fill_storage, request_code_without_smtp, restart_process
from linnet.auth.accounts import get_or_create_account
from linnet.auth.tokens import issue_token
from linnet.database import open_session

ACCOUNT_COUNT = 100
MAX_WRITE_INTERVAL_SECONDS = 8
RECOVERY_SECONDS = 15
FINAL_SYNC_TIMEOUT_SECONDS = 120


def create_phone_pair(client: httpx.AsyncClient) -> list[Phone]:
    with open_session() as session:
        account_id = get_or_create_account(session, f"{uuid4().hex}@example.com").id
        return [Phone(client, account_id, issue_token(session, account_id)) for _ in range(2)]


async def write_until_stopped(phone: Phone, stop_event: asyncio.Event) -> None:
    while not stop_event.is_set():
        await asyncio.sleep(random.uniform(0, MAX_WRITE_INTERVAL_SECONDS))
        phone.add_record()
        await phone.sync_once()


async def sync_until_success(phone: Phone) -> None:
    async with asyncio.timeout(FINAL_SYNC_TIMEOUT_SECONDS):
        while not await phone.sync_once():
            await asyncio.sleep(1)


async def inject_faults(deployment: Deployment, client: httpx.AsyncClient) -> None:
    scenarios: dict[str, Callable[[], Awaitable[None]]] = {
        "Kill the first API process": lambda: restart_process(deployment.apis[0]),
        "Kill the second API process": lambda: restart_process(deployment.apis[1]),
        "Kill a worker": lambda: restart_process(deployment.workers[0]),
        "Kill Redis": lambda: restart_process(deployment.redis),
        "Kill PostgreSQL": lambda: restart_process(deployment.postgres),
        "Fill the attachment store": lambda: fill_storage(deployment.storage_directory),
        "Stop SMTP": lambda: request_code_without_smtp(client),
    }
    for name, run_scenario in scenarios.items():
        await asyncio.sleep(RECOVERY_SECONDS)
        print(name, flush=True)
        await run_scenario()


async def run_load(deployment: Deployment, client: httpx.AsyncClient, phones: list[Phone]) -> None:
    stop_event = asyncio.Event()
    async with asyncio.TaskGroup() as tasks:
        listeners = [tasks.create_task(phone.receive_notifications()) for phone in phones]
        for phone in phones:
            tasks.create_task(write_until_stopped(phone, stop_event))
        await inject_faults(deployment, client)
        for phone in phones:
            phone.notification_count = 0
        await asyncio.sleep(RECOVERY_SECONDS)
        stop_event.set()
        for listener in listeners:
            listener.cancel()
    # The first round pushes each phone's last rows, and the second delivers them to the other.
    for _ in range(2):
        await asyncio.gather(*map(sync_until_success, phones))


async def count_failures(deployment: Deployment) -> dict[str, int]:
    async with httpx.AsyncClient(timeout=30, trust_env=False) as client:
        pairs = [create_phone_pair(client) for _ in range(ACCOUNT_COUNT)]
        phones = [phone for pair in pairs for phone in pair]
        await run_load(deployment, client, phones)
        damaged_counts = [await phone.count_damaged_files() for phone in phones]

    outcome_counts = sum((phone.outcome_counts for phone in phones), Counter[str]())
    print(f"Request outcomes: {dict(outcome_counts.most_common())}")
    print(f"Acknowledged rows: {sum(len(phone.acknowledged_row_ids) for phone in phones)}")
    print(f"Acknowledged files: {sum(len(phone.acknowledged_checksums) for phone in phones)}")
    return {
        "Rows missing from the account's other phone": sum(
            len(writer.acknowledged_row_ids - reader.pulled_row_ids)
            for pair in pairs
            for writer, reader in (pair, reversed(pair))
        ),
        "Damaged files": sum(damaged_counts),
        "Phones without live updates": sum(phone.notification_count == 0 for phone in phones),
        "Responses with status 500": outcome_counts["500"],
    }


with run_deployment() as running_deployment:
    failure_counts = asyncio.run(count_failures(running_deployment))
for description, failure_count in failure_counts.items():
    print(f"{description}: {failure_count}")
sys.exit(any(failure_counts.values()))

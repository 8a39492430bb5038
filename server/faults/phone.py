"""A client that writes, syncs and uploads as the app does, and retries whatever fails."""

import asyncio
import hashlib
import json
import random
from collections import Counter
from contextlib import suppress
from typing import Any
from uuid import UUID, uuid4

import httpx
from pydantic import BaseModel
from websockets import WebSocketException, connect

from benchmarks.history import build_content, build_pdf_attachment
from faults.deployment import API_PORTS
from linnet.clock import get_current_time, to_epoch_milliseconds
from linnet.records.table_names import TableName

ATTACHMENT_PROBABILITY = 0.1
FILE_BYTE_COUNT = 300_000
MAX_RETRY_DELAY_SECONDS = 5


class Phone:
    def __init__(self, client: httpx.AsyncClient, account_id: UUID, token: str) -> None:
        self.account_id = str(account_id)
        self.acknowledged_row_ids: set[str] = set()
        self.acknowledged_checksums: dict[str, str] = {}
        self.pulled_row_ids: set[str] = set()
        self.outcome_counts: Counter[str] = Counter()
        self.notification_count = 0
        self._client = client
        self._token = token
        self._device_id = str(uuid4())
        self._cursor = 0
        self._pending_rows: list[dict[str, Any]] = []
        self._pending_files: dict[str, bytes] = {}

    def add_record(self) -> None:
        treatment = build_content(
            TableName.TREATMENTS, kind="other", title="Physiotherapy", start_date="2027-01-08"
        )
        parent_id = self._add_row(TableName.TREATMENTS, treatment)
        if random.random() < ATTACHMENT_PROBABILITY:
            self._add_attachment(parent_id)

    async def sync_once(self) -> bool:
        """Return whether every step succeeded."""
        try:
            await self._push_rows()
            await self._pull_rows()
            await self._upload_files()
        except httpx.HTTPError:
            return False
        return True

    async def receive_notifications(self) -> None:
        """Keep a WebSocket open until cancelled."""
        while True:
            with suppress(OSError, WebSocketException):
                url = f"ws://127.0.0.1:{random.choice(API_PORTS)}/sync/live"
                async with connect(url, proxy=None) as websocket:
                    await websocket.send(json.dumps({"token": self._token}))
                    async for message in websocket:
                        self.notification_count += json.loads(message)["type"] == "changed"
            await asyncio.sleep(random.uniform(1, MAX_RETRY_DELAY_SECONDS))

    async def count_damaged_files(self) -> int:
        damaged_count = 0
        for attachment_id, checksum in self.acknowledged_checksums.items():
            response = await self._send_request("GET", f"/attachments/{attachment_id}/content")
            damaged_count += hashlib.sha256(response.content).hexdigest() != checksum
        return damaged_count

    def _add_attachment(self, parent_id: str) -> None:
        content = b"%PDF-" + random.randbytes(FILE_BYTE_COUNT)
        attachment = build_pdf_attachment(parent_id, content)
        attachment_id = self._add_row(TableName.ATTACHMENTS, attachment)
        self._pending_files[attachment_id] = content

    def _add_row(self, table: TableName, content: BaseModel) -> str:
        row_id = str(uuid4())
        instant = to_epoch_milliseconds(get_current_time())
        self._pending_rows.append(
            {
                "table": table,
                "id": row_id,
                "authorId": self.account_id,
                "createdAt": instant,
                "updatedAt": instant,
                "deviceId": self._device_id,
                "versions": {self._device_id: instant},
                "content": content.model_dump(mode="json"),
            }
        )
        return row_id

    async def _push_rows(self) -> None:
        if self._pending_rows:
            await self._send_request("POST", "/sync/push", json={"rows": self._pending_rows})
            self.acknowledged_row_ids.update(row["id"] for row in self._pending_rows)
            self._pending_rows.clear()

    async def _pull_rows(self) -> None:
        response = await self._send_request("GET", "/sync/pull", params={"since": self._cursor})
        page = response.json()
        self.pulled_row_ids.update(row["id"] for row in page["rows"])
        self._cursor = page["cursor"]

    async def _upload_files(self) -> None:
        for attachment_id, content in list(self._pending_files.items()):
            body = {"patientId": self.account_id, "attachmentId": attachment_id}
            response = await self._send_request("POST", "/attachments", json=body)
            if response.json()["uploadState"] == "pending":
                path = f"/attachments/{attachment_id}/content"
                await self._send_request("PUT", path, files={"file": content})
            self.acknowledged_checksums[attachment_id] = hashlib.sha256(content).hexdigest()
            del self._pending_files[attachment_id]

    async def _send_request(self, method: str, path: str, **options: Any) -> httpx.Response:
        url = f"http://127.0.0.1:{random.choice(API_PORTS)}{path}"
        options.setdefault("params", {"patientId": self.account_id})
        headers = {"Authorization": f"Bearer {self._token}"}
        try:
            response = await self._client.request(method, url, headers=headers, **options)
        except httpx.TransportError as error:
            self.outcome_counts[f"{method} {type(error).__name__}"] += 1
            raise
        self.outcome_counts[str(response.status_code)] += 1
        return response.raise_for_status()

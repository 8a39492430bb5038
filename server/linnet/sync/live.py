"""The WebSocket that tells a device when to pull. It carries no record content."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy.exc import OperationalError

from linnet.auth.tokens import authenticate_token
from linnet.database import open_session
from linnet.errors import UnauthenticatedError
from linnet.schemas import ApiModel
from linnet.settings import get_settings
from linnet.sync.notifications import get_channel_name

AUTHENTICATION_TIMEOUT_SECONDS = 10


class AuthenticationMessage(ApiModel):
    """The client's first message. A token in the URL would reach access logs."""

    token: str


async def serve_live_updates(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            text = await asyncio.wait_for(websocket.receive_text(), AUTHENTICATION_TIMEOUT_SECONDS)
            token = AuthenticationMessage.model_validate_json(text).token
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
            return

        forwarding = asyncio.create_task(_forward_until_failure(websocket, token))
        try:
            # The client sends nothing more, so this returns when either side closes.
            await websocket.receive()
        finally:
            forwarding.cancel()


async def _forward_until_failure(websocket: WebSocket, token: str) -> None:
    with suppress(WebSocketDisconnect):
        try:
            await _forward_notifications(websocket, token)
        except UnauthenticatedError:
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except (RedisError, OperationalError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _forward_notifications(websocket: WebSocket, token: str) -> None:
    account_id = await run_in_threadpool(_get_account_id, token)
    redis = Redis.from_url(get_settings().redis_url, decode_responses=True, socket_timeout=None)
    async with redis, redis.pubsub() as subscription:
        await subscription.subscribe(get_channel_name(account_id))
        async for message in subscription.listen():
            if message["type"] == "subscribe":
                await websocket.send_json({"type": "ready"})
            else:
                # Checked for each message, so that a revoked session receives none.
                await run_in_threadpool(_get_account_id, token)
                await websocket.send_text(message["data"])


def _get_account_id(token: str) -> UUID:
    with open_session() as session:
        return authenticate_token(session, token).account_id

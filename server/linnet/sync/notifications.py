"""Publishes "this patient changed" to the API processes that hold an account's WebSockets."""

import json
import logging
from collections.abc import Collection
from uuid import UUID

from redis import RedisError
from sqlalchemy.orm import Session

from linnet.database import run_after_commit
from linnet.grants.access import list_accesses
from linnet.records.areas import Area
from linnet.redis_client import get_redis
from linnet.settings import get_settings

logger = logging.getLogger(__name__)


def get_channel_name(account_id: UUID) -> str:
    return f"{get_settings().redis_key_prefix}:changes:{account_id}"


def notify_readers(session: Session, patient_id: UUID, areas: Collection[Area | None]) -> None:
    """Notify every account that can read one of the changed areas."""
    account_ids = [
        access.caller_id
        for access in list_accesses(session, patient_id)
        if any(access.can_read(area) for area in areas)
    ]
    notify_accounts(session, patient_id, account_ids)


def notify_accounts(session: Session, patient_id: UUID, account_ids: Collection[UUID]) -> None:
    """Tell the devices of account_ids to sync, once session has committed."""
    run_after_commit(session, lambda: _publish_change(patient_id, account_ids))


def _publish_change(patient_id: UUID, account_ids: Collection[UUID]) -> None:
    message = json.dumps({"type": "changed", "patientId": str(patient_id)})
    try:
        for account_id in account_ids:
            get_redis().publish(get_channel_name(account_id), message)
    except RedisError as error:
        # The write is committed, and the periodic pull delivers it.
        logger.warning("Change notification was not published: %s", error)

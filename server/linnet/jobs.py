from celery import Celery

from linnet.settings import get_settings


def _load_configuration() -> dict[str, object]:
    settings = get_settings()
    return {
        "broker_url": settings.redis_url,
        "broker_transport_options": {"global_keyprefix": f"{settings.redis_key_prefix}:jobs:"},
        "broker_connection_max_retries": None,
        # A job whose worker dies is delivered again, so every task must be idempotent.
        "task_acks_late": True,
        "task_reject_on_worker_lost": True,
        "task_ignore_result": True,
        "worker_enable_remote_control": False,
    }


celery_app = Celery("linnet")
celery_app.add_defaults(_load_configuration)

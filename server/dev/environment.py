import os
from pathlib import Path

from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent
# The SMTP sink listens this far above the API port, so that several servers can run at once.
SMTP_PORT_OFFSET = 25


def apply_defaults(api_port: int, namespace: str | None = None) -> None:
    """Give each unset setting a localhost default.

    A namespace such as "test" gets its own database, Redis keys and attachment directory.
    """
    os.environ.setdefault("DATABASE_URL", "postgresql://localhost/linnet")
    url = make_url(os.environ["DATABASE_URL"])
    name = f"{url.database}_{namespace}" if namespace else str(url.database)
    storage_settings = {
        "DATABASE_URL": url.set(database=name).render_as_string(hide_password=False),
        "REDIS_KEY_PREFIX": name,
        "ATTACHMENT_STORAGE_URL": str(SERVER_DIRECTORY / ".data" / name),
    }
    if namespace:
        os.environ.update(storage_settings)
        # Tests never contact Google with a developer's own credentials.
        os.environ.pop("FITBIT_CLIENT_ID", None)

    defaults = storage_settings | {
        "REDIS_URL": "redis://localhost:6379/0",
        "SECRET_KEY": "development-only-secret-key-0123456789",
        "SMTP_URL": f"smtp+insecure://127.0.0.1:{api_port + SMTP_PORT_OFFSET}",
        "MAIL_FROM": "Linnet <linnet@example.com>",
        "PUBLIC_URL": f"http://localhost:{api_port}",
        "CODE_REQUEST_LIMIT_PER_CLIENT": "100000 per hour",
    }
    for setting, value in defaults.items():
        os.environ.setdefault(setting, value)

"""Development commands: `python -m dev --help`."""

import os
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from tempfile import TemporaryDirectory
from typing import Annotated
from urllib.parse import urlsplit

import typer
import uvicorn
from alembic import command

from dev.environment import SERVER_DIRECTORY, SMTP_PORT_OFFSET, apply_defaults
from dev.fitbit.server import create_stand_in_app, run_stand_in
from dev.provisioning import check_services, delete_namespace, load_alembic_config, migrate_database
from dev.seed import seed_database
from dev.smtp_sink import SmtpSink
from linnet.conditions.loading import load_conditions
from linnet.settings import get_settings

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("check")
def check_connections() -> None:
    """Check that PostgreSQL and Redis are reachable."""
    apply_defaults(api_port=8000)
    check_services()


@cli.command("serve")
def run_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    reload: bool = False,
    namespace: Annotated[
        str | None, typer.Option(help="Recreate and use a separate database with this suffix.")
    ] = None,
) -> None:
    """Migrate and seed, then run the API, the Celery worker with its schedule, and stand-ins."""
    apply_defaults(port, namespace)
    check_services()
    if namespace:
        delete_namespace()
    migrate_database()
    load_conditions()
    seed_database()
    # Exiting by exception lets the context managers stop the worker.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with SmtpSink(port + SMTP_PORT_OFFSET), _run_fitbit_stand_in(host), _run_worker():
        print(f"Linnet API: http://localhost:{port}", flush=True)
        uvicorn.run(
            "dev.app:create_dev_app",
            factory=True,
            host=host,
            port=port,
            reload=reload,
            reload_dirs=["linnet", "dev"] if reload else None,
            log_level="warning",
        )


@cli.command()
def create_migration(revision_id: str, message: str) -> None:
    """Generate a migration from the difference between the models and the last migration."""
    apply_defaults(api_port=8000, namespace="migration")
    check_services()
    delete_namespace()
    migrate_database()
    command.revision(load_alembic_config(), message, autogenerate=True, rev_id=revision_id)
    delete_namespace()


@contextmanager
def _run_fitbit_stand_in(host: str) -> Iterator[None]:
    """Point this process and its children at the stand-in, unless FITBIT_CLIENT_ID is set."""
    settings = get_settings()
    if settings.fitbit_client_id is not None:
        yield
        return
    public_host = str(urlsplit(settings.public_url).hostname)
    with run_stand_in(create_stand_in_app(), host, public_host) as environment:
        os.environ.update(environment)
        get_settings.cache_clear()
        yield


@contextmanager
def _run_worker() -> Iterator[None]:
    with TemporaryDirectory() as schedule_directory:
        worker = subprocess.Popen(
            [
                *(sys.executable, "-m", "celery", "--quiet", "--app", "linnet.worker", "worker"),
                *("--pool", "threads", "--concurrency", "2", "--loglevel", "warning"),
                *("--beat", "--schedule", f"{schedule_directory}/schedule"),
            ],
            cwd=SERVER_DIRECTORY,
        )
        try:
            yield
        finally:
            worker.terminate()
            worker.wait()


if __name__ == "__main__":
    cli()

"""A private deployment on loopback, whose parts can be killed and started one at a time."""

import os
import shutil
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from tenacity import retry, stop_after_delay, wait_fixed

from dev.environment import SMTP_PORT_OFFSET, apply_defaults
from dev.provisioning import migrate_database

_FIRST_PORT = int(os.environ.get("TEST_PORT", "8100")) + 10
API_PORTS = [_FIRST_PORT, _FIRST_PORT + 1]
SMTP_PORT = _FIRST_PORT + SMTP_PORT_OFFSET
_POSTGRES_PORT = _FIRST_PORT + 2
_REDIS_PORT = _FIRST_PORT + 3
# PostgreSQL refuses to run as root.
_POSTGRES_USER = "postgres"


class Process:
    def __init__(
        self, command: str, user: str | None = None, kill_signal: int = signal.SIGKILL
    ) -> None:
        self._command = command
        self._user = user
        self._kill_signal = kill_signal

    def __enter__(self) -> "Process":
        self.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.kill()

    def start(self) -> None:
        self._process = subprocess.Popen(
            self._command.split(), user=self._user, cwd="/", stdout=subprocess.DEVNULL
        )

    def kill(self) -> None:
        self._process.send_signal(self._kill_signal)
        self._process.wait()


@dataclass(frozen=True)
class Deployment:
    postgres: Process
    redis: Process
    apis: list[Process]
    workers: list[Process]
    storage_directory: Path


@contextmanager
def run_deployment() -> Iterator[Deployment]:
    with ExitStack() as stack:
        storage_directory = stack.enter_context(_mount_small_filesystem())
        os.environ.update(
            DATABASE_URL=f"postgresql://{_POSTGRES_USER}@127.0.0.1:{_POSTGRES_PORT}/linnet",
            REDIS_URL=f"redis://127.0.0.1:{_REDIS_PORT}/0",
            SMTP_URL=f"smtp+insecure://127.0.0.1:{SMTP_PORT}",
            ATTACHMENT_STORAGE_URL=str(storage_directory),
        )
        apply_defaults(API_PORTS[0])
        postgres = stack.enter_context(_run_postgres())
        redis = stack.enter_context(_run_redis())
        retry(wait=wait_fixed(1), stop=stop_after_delay(60), reraise=True)(migrate_database)()
        apis = [stack.enter_context(_create_api(port)) for port in API_PORTS]
        workers = [stack.enter_context(_create_worker()) for _ in API_PORTS]
        yield Deployment(postgres, redis, apis, workers, storage_directory)


@contextmanager
def _mount_small_filesystem() -> Iterator[Path]:
    with TemporaryDirectory() as directory:
        subprocess.run(["mount", "-t", "tmpfs", "-o", "size=1g", "tmpfs", directory], check=True)
        try:
            yield Path(directory)
        finally:
            subprocess.run(["umount", directory], check=True)


@contextmanager
def _run_postgres() -> Iterator[Process]:
    bin_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    with TemporaryDirectory() as directory:
        shutil.chown(directory, _POSTGRES_USER)
        initdb = [f"{bin_directory}/initdb", "--auth=trust", "--encoding=UTF8", directory]
        subprocess.run(initdb, user=_POSTGRES_USER, cwd="/", check=True, capture_output=True)
        command = f"{bin_directory}/postgres -D {directory} -k {directory} -p {_POSTGRES_PORT}"
        # SIGQUIT stops every backend without a checkpoint, so the next start is a crash recovery.
        with Process(command, _POSTGRES_USER, signal.SIGQUIT) as process:
            yield process


@contextmanager
def _run_redis() -> Iterator[Process]:
    with TemporaryDirectory() as directory:
        command = f"redis-server --bind 127.0.0.1 --port {_REDIS_PORT} --dir {directory}"
        with Process(command) as process:
            yield process


def _create_api(port: int) -> Process:
    options = f"--factory linnet.main:create_app --port {port} --log-level warning"
    return Process(f"{sys.executable} -m uvicorn {options}")


def _create_worker() -> Process:
    options = "--pool threads --concurrency 2 --loglevel warning"
    return Process(f"{sys.executable} -m celery --quiet --app linnet.worker worker {options}")

import os
import socket

import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.environment import apply_defaults
from dev.provisioning import check_services, delete_namespace, migrate_database
from dev.smtp_sink import SmtpSink
from linnet.jobs import celery_app
from tests.api_user import ApiUser
from tests.factories import generate_email


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


SMTP_PORT = find_free_port()
os.environ["SMTP_URL"] = f"smtp+insecure://127.0.0.1:{SMTP_PORT}"
os.environ["PUBLIC_URL"] = "http://testserver"
apply_defaults(api_port=8000, namespace="pytest")


@pytest.fixture(scope="session", autouse=True)
def database():
    """One database for the run. Tests are isolated by each creating its own accounts."""
    check_services()
    delete_namespace()
    migrate_database()
    celery_app.conf.update(task_always_eager=True, task_eager_propagates=True)


@pytest.fixture(scope="session", autouse=True)
def smtp_sink():
    with SmtpSink(SMTP_PORT) as sink:
        yield sink


@pytest.fixture
def sent_mail(smtp_sink):
    smtp_sink.messages.clear()
    return smtp_sink.messages


@pytest.fixture(scope="session")
def client(database):
    with TestClient(create_dev_app()) as test_client:
        yield test_client


@pytest.fixture
def patient(client):
    return ApiUser(client, generate_email())


@pytest.fixture
def other_user(client):
    return ApiUser(client, generate_email())

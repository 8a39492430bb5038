"""Schemathesis sends valid and invalid requests to every operation, in process."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error

from dev.app import create_dev_app
from linnet.conditions.loading import load_conditions

schema = schemathesis.openapi.from_asgi("/openapi.json", create_dev_app())


@pytest.fixture(scope="module", autouse=True)
def condition_catalogue():
    load_conditions()


@pytest.fixture
def headers(patient):
    return {"Authorization": f"Bearer {patient.token}"}


@schema.parametrize()
@settings(max_examples=30, derandomize=True, suppress_health_check=list(HealthCheck))
def test_no_request_causes_a_server_error(case, headers):
    case.call_and_validate(headers=headers, checks=[not_a_server_error])

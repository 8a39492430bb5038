import re
from uuid import uuid4

import pytest

from linnet.main import create_app

PUBLIC_OPERATIONS = {
    ("get", "/fitbit/callback"),
    ("get", "/health"),
    ("get", "/s/{token}"),
    ("post", "/auth/request-code"),
    ("post", "/auth/verify"),
}
OPERATIONS = {
    (method, path) for path, item in create_app().openapi()["paths"].items() for method in item
}


@pytest.mark.parametrize(("method", "path"), sorted(OPERATIONS - PUBLIC_OPERATIONS))
def test_route_refuses_a_request_without_a_token(client, method, path):
    response = client.request(method, re.sub(r"{\w+}", str(uuid4()), path))

    assert response.status_code == 401


def test_every_public_operation_exists():
    assert PUBLIC_OPERATIONS <= OPERATIONS

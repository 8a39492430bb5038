import pytest

from linnet.conditions.loading import load_conditions
from tests.api_user import ApiUser
from tests.factories import generate_email


@pytest.fixture(scope="session", autouse=True)
def catalogue(database):
    load_conditions()


@pytest.fixture(scope="module")
def search_conditions(client):
    user = ApiUser(client, generate_email())

    def post_query(query, **options):
        response = user.post("/conditions/search", json={"query": query, **options})
        return response.raise_for_status().json()["items"]

    return post_query

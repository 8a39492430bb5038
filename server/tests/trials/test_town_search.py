import pytest

from linnet.database import open_session
from linnet.towns.loading import replace_towns


@pytest.fixture(scope="module", autouse=True)
def towns(database):
    with open_session() as session:
        replace_towns(session, minimum_population=15000)


@pytest.fixture
def search_towns(patient):
    def send_request(query, country="GB"):
        response = patient.post("/towns/search", json={"query": query, "country": country})
        return response.raise_for_status().json()["items"]

    return send_request


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        (" LEE", "Leeds"),
        ("Leeds, West Yorkshire", "Leeds"),
        ("Manchestr", "Manchester"),
        ("Saint Albans", "St Albans"),
        ("king’s lynn", "King's Lynn"),
        ("München", "Munich"),
        ("malaga", "Málaga"),
        ("tromso", "Tromsø"),
        ("Newcastle", "Newcastle upon Tyne"),
        ("Chester", "Chester"),
        ("Leamington", "Royal Leamington Spa"),
        ("edinborough", "Edinburgh"),
    ],
)
def test_finds_a_town_as_people_type_it(search_towns, query, expected):
    assert search_towns(query)[0]["name"] == expected


@pytest.mark.parametrize("country", ["GB", "US"])
def test_home_country_comes_first(search_towns, country):
    assert search_towns("Boston", country)[0]["countryCode"] == country


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("Perth, Australia", ("AU", None)),
        ("Portland, Maine", ("US", "Maine")),
        ("birmingham al", ("US", "Alabama")),
    ],
)
def test_area_after_the_name_selects_the_town(search_towns, query, expected):
    town = search_towns(query)[0]

    assert (town["countryCode"], town["region"]) == expected


def test_towns_of_one_name_can_be_told_apart(search_towns):
    first, second = search_towns("Newport")[:2]

    assert (first["region"], second["nearbyCity"]) == ("Wales", "Portsmouth")


@pytest.mark.parametrize("query", ["", "%%", "l_"])
def test_query_without_two_letters_finds_nothing(search_towns, query):
    assert search_towns(query) == []

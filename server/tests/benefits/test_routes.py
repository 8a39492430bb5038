import pytest


def test_check_lists_each_benefit_with_a_reason_and_a_link(patient):
    body = {"country": "IE", "age": 44, "workStatus": "employed_off_sick", "incomeBand": "low"}

    items = patient.post("/benefits/check", json=body).json()["items"]

    assert "ie_illness_benefit" in [item["id"] for item in items]
    assert all(item["reason"] and item["guidanceUrl"].startswith("https://") for item in items)


def test_check_requires_only_the_country(patient):
    assert patient.post("/benefits/check", json={"country": "GB"}).json()["items"]


def test_other_country_is_not_covered(patient):
    check = patient.post("/benefits/check", json={"country": "FR"}).json()

    assert (check["isCovered"], check["items"]) == (False, [])


@pytest.mark.parametrize(
    ("field", "value"),
    [("age", 121), ("workStatus", "busy"), ("followUps", dict.fromkeys(range(51), "yes"))],
)
def test_invalid_answer_is_refused_by_name(patient, field, value):
    response = patient.post("/benefits/check", json={"country": "GB", field: value})

    assert response.status_code == 422
    assert field in response.json()["message"]


def test_check_requires_a_session(client):
    assert client.post("/benefits/check", json={"country": "GB"}).status_code == 401


def test_countries_have_income_bands_in_local_currency(patient):
    countries = patient.get("/benefits/countries").json()["items"]

    assert {country["code"]: country["incomeBands"][0]["label"] for country in countries} == {
        "AU": "Under $40,000",
        "CA": "Under $35,000",
        "GB": "Under £20,000",
        "IE": "Under €25,000",
        "US": "Under $22,000",
    }

def test_pull_response_forbids_caching(patient):
    response = patient.get("/sync/pull", params={"since": 0}).raise_for_status()

    assert response.headers["Cache-Control"] == "no-store"

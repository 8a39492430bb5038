import pytest

from dev.studies import build_site, build_study
from linnet.clock import get_current_time

UNKNOWN_DETAILS = dict.fromkeys(
    ["diseaseSetting", "idhStatus", "mgmtStatus", "ecog", "hasHadBevacizumab"]
)


@pytest.fixture
def compare_trial(patient):
    def send_request(**body):
        response = patient.post("/trials/compare", json={"trialId": "A", **body})
        return response.raise_for_status().json()

    return send_request


def test_requirement_quotes_its_source_line(load_studies, patient):
    load_studies(build_study("A", inclusion=[r"Karnofsky score \>= 70"]))

    response = patient.get("/trials/A")

    assert response.json()["requirements"] == [
        {
            "kind": "minimum_kps",
            "value": "70",
            "sourceText": "Karnofsky score >= 70",
            "outcome": "unknown",
        }
    ]


def test_unknown_trial_returns_404(patient):
    assert patient.get("/trials/NCT00000000").status_code == 404


def test_unlisted_trial_still_opens(load_studies, patient):
    load_studies(build_study("A"))
    load_studies(build_study("B"), unlist_missing=True)

    assert patient.get("/trials/A").json()["status"] == "unlisted"


@pytest.mark.parametrize(
    ("trial_id", "expected"),
    [("NCT00000001", "https://clinicaltrials.gov/study/NCT00000001"), ("LOCAL-1", None)],
)
def test_only_a_registry_id_has_a_link(load_studies, patient, trial_id, expected):
    load_studies(build_study(trial_id))

    assert patient.get(f"/trials/{trial_id}").json()["registryUrl"] == expected


@pytest.mark.parametrize(
    ("criterion", "details", "expected"),
    [
        ("Recurrent glioblastoma", {"diseaseSetting": "recurrent"}, "match"),
        ("Recurrent glioblastoma", {"diseaseSetting": "newly_diagnosed"}, "mismatch"),
        ("Recurrent glioblastoma", {}, "unknown"),
        ("IDH-mutant glioma", {"idhStatus": "wildtype"}, "mismatch"),
        ("Methylated MGMT promoter", {"mgmtStatus": "methylated"}, "match"),
        ("ECOG 0-1", {"ecog": 0}, "match"),
        ("ECOG 0-1", {"ecog": 2}, "mismatch"),
        ("KPS at least 70", {"ecog": 1}, "match"),
        ("KPS at least 80", {"ecog": 1}, "unknown"),
        ("KPS at least 70", {"ecog": 2}, "mismatch"),
        ("No prior bevacizumab", {"hasHadBevacizumab": False}, "match"),
        ("No prior bevacizumab", {"hasHadBevacizumab": True}, "mismatch"),
    ],
)
def test_requirement_outcome(load_studies, compare_trial, criterion, details, expected):
    load_studies(build_study("A", inclusion=[criterion]))

    (requirement,) = compare_trial(details=UNKNOWN_DETAILS | details)["requirements"]

    assert requirement["outcome"] == expected


def test_birth_year_on_an_age_limit_is_unknown(load_studies, compare_trial):
    load_studies(build_study("A", minimum_age="18 Years"))

    trial = compare_trial(birthYear=get_current_time().year - 18)

    assert trial["ageRequirement"]["outcome"] == "unknown"


def test_details_rank_trials_without_hiding_any(load_studies, search_ids):
    load_studies(
        build_study("DIFFERS", inclusion=["Newly diagnosed glioblastoma"]),
        build_study("IGNORES"),
        build_study("MATCHES", inclusion=["Recurrent glioblastoma"]),
    )

    trial_ids = search_ids(details=UNKNOWN_DETAILS | {"diseaseSetting": "recurrent"})

    assert trial_ids == ["MATCHES", "IGNORES", "DIFFERS"]


def test_result_counts_each_outcome(load_studies, search_trials):
    inclusion = ["Recurrent glioblastoma", "ECOG 0-2", "Unmethylated MGMT promoter"]
    load_studies(build_study("A", minimum_age="18 Years", inclusion=inclusion))
    details = UNKNOWN_DETAILS | {"diseaseSetting": "newly_diagnosed", "ecog": 1}

    (item,) = search_trials(age=58, details=details)["items"]

    assert (item["matchCount"], item["mismatchCount"], item["unknownCount"]) == (2, 1, 1)


def test_sites_are_ordered_by_distance_with_closed_ones_last(load_studies, compare_trial):
    sites = [build_site("Leeds", "COMPLETED"), build_site("London"), build_site("Sheffield")]
    load_studies(build_study("A", sites=sites))

    trial = compare_trial(latitude=53.8, longitude=-1.55)

    assert [site["city"] for site in trial["sites"]] == ["Sheffield", "London", "Leeds"]

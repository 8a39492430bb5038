import pytest

from dev.studies import build_site, build_study
from linnet.clock import get_current_time

LEEDS = {"latitude": 53.796, "longitude": -1.548}


def test_requires_a_session(client):
    assert client.post("/trials/search", json={}).status_code == 401


def test_server_without_trials_has_no_source(search_trials):
    assert search_trials()["source"] is None


def test_search_without_matches_still_has_a_source(load_studies, search_trials):
    load_studies(build_study("A"))

    response = search_trials(keyword="meningioma")

    assert (response["totalCount"], response["source"]["name"]) == (0, "ClinicalTrials.gov")


def test_age_58_lists_adult_and_unbounded_trials(load_studies, search_ids):
    load_studies(
        build_study("ADULT", minimum_age="18 Years"),
        build_study("UNBOUNDED"),
        build_study("YOUNG", minimum_age="3 Years", maximum_age="21 Years"),
    )

    assert search_ids(age=58) == ["ADULT", "UNBOUNDED"]


@pytest.mark.parametrize(("age", "expected"), [(17, []), (18, ["A"]), (21, ["A"]), (22, [])])
def test_age_limits_are_inclusive(load_studies, search_ids, age, expected):
    load_studies(build_study("A", minimum_age="18 Years", maximum_age="21 Years"))

    assert search_ids(age=age) == expected


def test_age_0_may_meet_a_minimum_in_months(load_studies, search_ids):
    load_studies(build_study("A", minimum_age="6 Months"))

    assert search_ids(age=0) == ["A"]


def test_birth_year_lists_trials_for_both_possible_ages(load_studies, search_ids):
    load_studies(
        build_study("ADULT", minimum_age="18 Years"), build_study("CHILD", maximum_age="17 Years")
    )

    assert search_ids(birthYear=get_current_time().year - 18) == ["ADULT", "CHILD"]


def test_lists_only_open_trials_by_default(load_studies, search_ids):
    statuses = ["RECRUITING", "NOT_YET_RECRUITING", "ACTIVE_NOT_RECRUITING", "SUSPENDED", "UNKNOWN"]
    load_studies(*(build_study(str(index), status=name) for index, name in enumerate(statuses)))

    assert search_ids() == ["0", "1"]


def test_include_closed_lists_closed_trials_last(load_studies, search_ids):
    load_studies(build_study("CLOSED", status="COMPLETED"), build_study("OPEN"))

    assert search_ids(includeClosed=True) == ["OPEN", "CLOSED"]


def test_phase_filter_matches_a_combined_phase(load_studies, search_ids):
    load_studies(build_study("A", phases=[1, 2]), build_study("B", phases=[3]), build_study("C"))

    assert search_ids(phases=[2]) == ["A"]


def test_tumour_finds_its_own_trials_before_broader_ones(load_studies, search_ids):
    load_studies(
        build_study("ANY", conditions=["Brain Neoplasms"]),
        build_study("BROADER", conditions=["High Grade Glioma"]),
        build_study("EXACT", conditions=["Glioblastoma Multiforme"]),
        build_study("SIBLING", conditions=["Low-grade Glioma"]),
        build_study("OTHER", conditions=["Meningioma", "Brain Tumor"]),
    )

    assert search_ids(keyword="glioblastoma") == ["EXACT", "BROADER", "ANY"]


def test_gbm_does_not_find_kidney_disease(load_studies, search_ids):
    load_studies(
        build_study("BRAIN", title="Temozolomide in GBM", conditions=["GBM"]),
        build_study("KIDNEY", title="Plasma exchange", conditions=["Anti-GBM Disease"]),
    )

    assert search_ids(keyword="GBM") == ["BRAIN"]


@pytest.mark.parametrize(
    "keyword",
    [
        "  GLIOBLASTOMA ",
        "glioblastomas",
        "gleoblastoma",
        "gliobla",
        "Grade IV glioblastoma, IDH-wildtype, left frontal lobe",
        "trials for my GBM",
        "glioblastoma that",
        "glioblastoma that has come back",
        "Avastin",
        "radiotherapy",
        "G.B.M.",
        "GBM IV",
        "glio blastoma multiform",
        "grade four glioma",
        "glioblastoma grade4",
        "new treatments for my wife's inoperable GBM",
        "bevacizamab",
        "radio therapy",
        "vaccine or Avastin",
        "nct00000001",
        "NCT 00000001",
        "https://clinicaltrials.gov/study/NCT00000001?rank=1",
        "glioblastoma & (!:*'",
    ],
)
def test_keyword_as_people_type_it(load_studies, search_ids, keyword):
    load_studies(
        build_study("NCT00000001", title="Radiation at relapse", treatments=["Bevacizumab"]),
        build_study("OTHER", conditions=["Meningioma"]),
    )

    assert search_ids(keyword=keyword) == ["NCT00000001"]


@pytest.mark.parametrize(
    ("keyword", "title"),
    [
        ("brian tumer", "Brain neoplasms"),
        ("accoustic neuroma", "Vestibular schwannoma"),
        ("secondary breast cancer in the brain", "Brain metastases from breast cancer"),
        ("personalised vacine", "Personalized vaccination"),
        ("Optune", "Tumor treating fields"),
        ("gamma knife", "Radiosurgery"),
        ("ABC-123", "ABC123"),
        ("abc123", "ABC-123"),
    ],
)
def test_keyword_finds_the_registry_wording(load_studies, search_ids, keyword, title):
    load_studies(
        build_study("A", title=title, conditions=[title]), build_study("B", conditions=["Asthma"])
    )

    assert search_ids(keyword=keyword) == ["A"]


@pytest.mark.parametrize("keyword", ["olutasidenib", "ONC206"])
def test_medicine_is_not_corrected_to_a_similar_one(load_studies, search_ids, keyword):
    load_studies(build_study("A", treatments=["Vorasidenib", "ONC201"]))

    assert search_ids(keyword=keyword) == []


def test_registry_number_ignores_the_filters(load_studies, search_ids):
    load_studies(build_study("NCT00000001", status="COMPLETED", minimum_age="18 Years"))

    assert search_ids(keyword="NCT00000001", age=5, radiusKm=10, **LEEDS) == ["NCT00000001"]


def test_tumour_in_the_title_ranks_first(load_studies, search_ids):
    load_studies(
        build_study("LISTED", title="A tablet for solid tumours"),
        build_study("TITLED", title="A tablet for glioblastoma"),
    )

    assert search_ids(keyword="GBM") == ["TITLED", "LISTED"]


def test_trial_with_a_phase_ranks_before_one_without(load_studies, search_ids):
    load_studies(build_study("SURVEY"), build_study("TABLET", phases=[2]))

    assert search_ids() == ["TABLET", "SURVEY"]


def test_every_word_must_match(load_studies, search_ids):
    load_studies(build_study("A", treatments=["Peptide vaccine"]), build_study("B"))

    assert search_ids(keyword="GBM vaccines") == ["A"]


def test_short_word_is_not_a_prefix(load_studies, search_ids):
    load_studies(build_study("A", title="CAR T cells"), build_study("B", title="Carboplatin"))

    assert search_ids(keyword="CAR") == ["A"]


def test_radius_ignores_a_closed_site(load_studies, search_ids):
    load_studies(
        build_study("FAR", sites=[build_site("Leeds", "COMPLETED"), build_site("London")]),
        build_study("NEAR", sites=[build_site("Manchester", "RECRUITING")]),
        build_study("NO-SITES"),
    )

    assert search_ids(radiusKm=80, **LEEDS) == ["NEAR"]


def test_distance_is_to_the_nearest_open_site(load_studies, search_trials):
    sites = [build_site("Leeds", "WITHDRAWN"), build_site("London"), build_site("Manchester")]
    load_studies(build_study("A", sites=sites))

    (item,) = search_trials(**LEEDS)["items"]

    assert item["nearestSite"] == {"city": "Manchester", "distanceKm": pytest.approx(57, abs=1)}


def test_distance_order_puts_trials_without_sites_last(load_studies, search_ids):
    load_studies(
        build_study("ABSENT"),
        build_study("FAR", sites=[build_site("Boston")]),
        build_study("NEAR", sites=[build_site("Sheffield")]),
    )

    assert search_ids(sort="distance", **LEEDS) == ["NEAR", "FAR", "ABSENT"]


def test_distance_order_continues_past_the_nearby_trials(load_studies, search_trials):
    towns = ["Boston", "London", "Sheffield"]
    load_studies(*(build_study(town.upper(), sites=[build_site(town)]) for town in towns))

    pages = [search_trials(sort="distance", offset=offset, limit=1, **LEEDS) for offset in range(3)]

    assert [(page["items"][0]["trialId"], page["totalCount"]) for page in pages] == [
        ("SHEFFIELD", 3),
        ("LONDON", 3),
        ("BOSTON", 3),
    ]


def test_pages_cover_every_trial_once(load_studies, search_ids):
    load_studies(*(build_study(trial_id) for trial_id in "EDCBA"))

    pages = [search_ids(offset=offset, limit=2) for offset in (0, 2, 4)]

    assert pages == [["A", "B"], ["C", "D"], ["E"]]


@pytest.mark.parametrize(("offset", "expected_next_offset"), [(0, 2), (2, None), (10, None)])
def test_every_page_has_the_total(load_studies, search_trials, offset, expected_next_offset):
    load_studies(*(build_study(trial_id) for trial_id in "ABC"))

    response = search_trials(offset=offset, limit=2)

    assert (response["totalCount"], response["nextOffset"]) == (3, expected_next_offset)


@pytest.mark.parametrize(
    "body", [{"latitude": 53.8}, {"radiusKm": 0}, {"age": -1}, {"keyword": "a" * 201}]
)
def test_invalid_request_is_rejected(patient, body):
    assert patient.post("/trials/search", json=body).status_code == 422

import pytest

from linnet.records.areas import Area
from tests.grants.actions import update_profile
from tests.share_links.actions import parse_instant, read_summary, store_record

MID_RANGE = parse_instant("2026-03-15T12:00")


def store_every_area(patient, suffix=""):
    """Store text in every free-text field of the page. Return the texts by area."""
    texts = {area: [] for area in Area}

    def generate_text(area):
        texts[area].append(f"[{area}{len(texts[area])}]{suffix}")
        return texts[area][-1]

    def store_texts(area, table, text_fields, **content):
        text_content = {name: generate_text(area) for name in text_fields}
        return store_record(patient, table, **text_content, **content)

    phase = {"schedule": [], "startDate": "2026-01-01", "endDate": None, "weekdays": None}
    medication = {"phases": [phase | {"dose": generate_text("medications")}], "asNeeded": True}
    store_texts("medications", "medications", ["name", "instructions"], active=True, **medication)
    store_texts("treatments", "treatments", ["title", "notes"], startDate="2026-03-15")
    appointment_fields = ["title", "location", "clinician", "notes"]
    store_texts("appointments", "appointments", appointment_fields, startsAt=MID_RANGE)
    store_texts("conditions", "conditions", ["label", "code", "notes"])
    store_texts("questions", "questions", ["text"])
    for area, kind in [("symptoms", "symptom"), ("mood", "mood")]:
        tracker_id = store_texts(area, "trackers", ["name", "lowLabel", "highLabel"], builtIn=kind)
        store_record(patient, "entries", trackerId=tracker_id, recordedAt=MID_RANGE)
    tracker_id = store_texts("customTrackers", "trackers", ["name"], builtIn="none", type="choice")
    entry = {"trackerId": tracker_id, "recordedAt": MID_RANGE, "valueType": "choice", "value": None}
    store_texts("customTrackers", "entries", ["choice"], **entry)
    tracker_id = store_record(patient, "trackers", builtIn="seizure")
    store_texts("seizures", "entries", ["note"], trackerId=tracker_id, recordedAt=MID_RANGE)
    store_record(patient, "wearableSamples", date="2026-03-15", value=4321)
    return texts | {"wearables": ["4,321"]}


def list_present_texts(texts_by_area, page):
    return [text for texts in texts_by_area.values() for text in texts if text in page]


@pytest.mark.parametrize("area", Area)
def test_page_shows_only_the_chosen_area(patient, area):
    texts_by_area = store_every_area(patient)

    page = read_summary(patient, areas=[area])

    assert list_present_texts(texts_by_area, page) == texts_by_area[area]


def test_page_shows_nothing_of_another_patient(patient, other_user):
    texts_by_area = store_every_area(other_user)

    assert list_present_texts(texts_by_area, read_summary(patient)) == []


@pytest.mark.parametrize("suffix", ['"><b>bold</b> &amp; {{ 1 + 1 }}', "Σοφία 頭痛 صداع 🙂"])
def test_every_field_shows_as_typed(patient, suffix):
    texts_by_area = store_every_area(patient, suffix)
    profile = {name: name + suffix for name in ("displayName", "diagnosisText", "diagnosisCode")}
    update_profile(patient, **profile)

    page = read_summary(patient)

    expected = [*profile.values(), *(text for texts in texts_by_area.values() for text in texts)]
    assert [text for text in expected if text not in page] == []


def test_sections_are_in_clinical_order(patient):
    texts_by_area = store_every_area(patient)

    page = read_summary(patient)

    assert sorted(Area, key=lambda area: page.index(texts_by_area[area][0])) == [
        *("medications", "seizures", "symptoms", "mood", "customTrackers", "wearables"),
        *("treatments", "appointments", "conditions", "questions"),
    ]


def test_page_omits_private_profile_fields_and_the_label(patient):
    update_profile(patient, allergies="Private", seizurePlan="Private", careTeamName="Private")

    assert "Private" not in read_summary(patient, label="Private")


def test_unshared_area_reads_as_not_shared(patient):
    page = read_summary(patient, areas=[area for area in Area if area != "seizures"])

    assert "Not shared: seizures. This page" in page


def test_empty_area_reads_as_nothing_recorded(patient):
    assert "Seizures Nothing recorded for these dates." in read_summary(patient)


def test_last_update_ignores_unshared_areas(patient):
    store_record(patient, "conditions", label="Asthma")

    assert "Last updated Nothing recorded" in read_summary(patient, areas=["mood"])


def test_last_update_is_the_latest_change_to_a_shared_row(patient):
    store_record(patient, "conditions", label="Asthma")

    assert "Last updated 21 Sep 2026, 14:13" in read_summary(patient)


@pytest.mark.parametrize(
    ("table", "content", "is_expected"),
    [
        ("treatments", {"startDate": "2026-01-01", "endDate": "2026-02-28"}, False),
        ("treatments", {"startDate": "2026-01-01", "endDate": "2026-03-01"}, True),
        ("treatments", {"startDate": "2026-01-01", "kind": "chemotherapy"}, True),
        ("treatments", {"startDate": "2026-01-01", "kind": "surgery"}, False),
        ("treatments", {"startDate": "2026-03-31"}, True),
        ("treatments", {"startDate": "2026-04-01"}, False),
        ("appointments", {"startsAt": parse_instant("2026-02-28T23:59")}, False),
        ("appointments", {"startsAt": parse_instant("2026-03-31T23:59")}, True),
        ("appointments", {"startsAt": parse_instant("2026-04-01T00:00")}, False),
        ("conditions", {"since": "2001-01-01"}, True),
        ("conditions", {"since": "2026-04-01"}, False),
        ("questions", {"created_at": "2025-01-01T00:00"}, True),
        ("questions", {"created_at": "2026-04-01T00:00"}, False),
        ("questions", {"answered": True}, False),
    ],
)
def test_record_appears_only_if_it_overlaps_the_range(patient, table, content, is_expected):
    text_field = {"conditions": "label", "questions": "text"}.get(table, "title")
    store_record(patient, table, **{text_field: "Marker"}, **content)

    assert ("Marker" in read_summary(patient)) == is_expected


def test_range_follows_the_patients_time_zone(patient):
    update_profile(patient, timeZone="Pacific/Auckland")
    store_record(patient, "appointments", startsAt=parse_instant("2026-02-28T11:30"))

    assert "1 Mar 2026, 00:30 MRI results" in read_summary(patient)


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "Europe", "../UTC"])
def test_unknown_time_zone_is_replaced_by_utc(patient, time_zone):
    update_profile(patient, timeZone=time_zone)

    assert "Dates and times are for UTC." in read_summary(patient)


@pytest.mark.parametrize("link_field", ["parentId", "appointmentId"])
@pytest.mark.parametrize(
    ("selection", "expected_count"),
    [({}, 2), ({"areas": ["questions"]}, 0), ({"rangeFrom": "2026-03-16"}, 0)],
)
def test_question_cites_only_a_record_on_the_page(patient, link_field, selection, expected_count):
    appointment_id = store_record(patient, "appointments", startsAt=MID_RANGE)
    store_record(patient, "questions", parentType="appointment", **{link_field: appointment_id})

    page = read_summary(patient, **selection)

    assert "Can I drive?" in page
    assert page.count("MRI results") == expected_count


def test_repeated_appointments_share_one_row(patient):
    for day in (2, 3, 4):
        starts_at = parse_instant(f"2026-03-0{day}T09:00")
        store_record(patient, "appointments", startsAt=starts_at, seriesId=patient.id)

    assert "2 Mar 2026 to 4 Mar 2026 MRI results 3 appointments" in read_summary(patient)

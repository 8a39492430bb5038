import pytest

from tests.grants.actions import update_profile
from tests.share_links.actions import parse_instant, read_summary, store_record


def store_tracker(patient, tracker_type, values_by_time, **fields):
    """values_by_time has keys of the form MM-DDTHH:MM, in UTC in 2026."""
    tracker_id = store_record(patient, "trackers", type=tracker_type, builtIn="none", **fields)
    value_field = "choice" if tracker_type == "choice" else "value"
    for time, value in values_by_time.items():
        content = {"valueType": tracker_type, "value": None} | {value_field: value}
        store_entry(patient, tracker_id, time, **content)


def store_entry(patient, tracker_id, time, **content):
    recorded_at = parse_instant(f"2026-{time}")
    store_record(patient, "entries", trackerId=tracker_id, recordedAt=recorded_at, **content)


@pytest.mark.parametrize(
    ("higher_is_better", "expected"),
    [
        (True, "Worst 1 10 Mar"),
        (False, "Worst 9 10 Mar"),
        (None, "Lowest 1 10 Mar Highest 9 10 Mar"),
    ],
)
def test_scale_shows_first_latest_and_worst(patient, higher_is_better, expected):
    values = {"03-02T09:00": 4, "03-10T09:00": 1, "03-10T18:00": 9, "03-20T09:00": 6}
    values_outside_range = {"02-28T09:00": 0, "04-01T09:00": 10}
    store_tracker(patient, "scale", values | values_outside_range, higherIsBetter=higher_is_better)

    assert f"First 4 2 Mar Latest 6 20 Mar {expected}" in read_summary(patient)


def test_days_follow_the_patients_zone_across_a_clock_change(patient):
    update_profile(patient, timeZone="Europe/London")
    store_tracker(patient, "scale", {"03-27T23:30": 1, "03-29T23:30": 2})

    assert "First 1 27 Mar Latest 2 30 Mar" in read_summary(patient)


def test_dates_have_a_year_if_the_range_exceeds_one(patient):
    store_tracker(patient, "scale", {"03-02T09:00": 4})

    assert "First 4 2 Mar 2026" in read_summary(patient, rangeFrom="2025-03-01")


def test_sleep_is_shown_in_hours_and_minutes(patient):
    store_record(patient, "wearableSamples", metric="sleepMinutes", date="2026-03-02", value=403)

    assert "Average 6h 43m" in read_summary(patient)


def test_single_decimal_number_is_shown_exactly(patient):
    store_tracker(patient, "number", {"03-02T09:00": 37.85}, unit="°C")

    assert "°C · 1 day recorded First 37.85" in read_summary(patient)


def test_count_shows_daily_totals(patient):
    store_tracker(patient, "count", {"03-02T09:00": 2, "03-02T18:00": 3})

    assert "First 5 2 Mar" in read_summary(patient)


def test_boolean_counts_days_with_a_yes(patient):
    store_tracker(patient, "boolean", {"03-02T09:00": 1, "03-02T18:00": 0, "03-03T09:00": 0})

    assert "Yes on 1 of 2 days recorded" in read_summary(patient)


def test_choice_shows_frequencies(patient):
    values = {"03-02T09:00": "Poor", "03-03T09:00": "Good", "03-04T09:00": "Good"}
    store_tracker(patient, "choice", values)

    assert "First Poor 2 Mar Latest Good 4 Mar Good 2 Poor 1" in read_summary(patient)


def test_archived_tracker_without_entries_in_the_range_is_omitted(patient):
    store_tracker(patient, "scale", {"01-02T09:00": 1}, name="Nausea", archived=True)

    assert "Nausea" not in read_summary(patient)


def test_seizures_show_count_longest_latest_and_rescue_doses(patient):
    tracker_id = store_record(patient, "trackers", builtIn="seizure")
    for time, duration, is_rescued in [
        ("02-28T09:00", 900, True),
        ("03-02T09:00", 330, True),
        ("03-02T18:00", 45, False),
        ("03-20T09:00", None, None),
    ]:
        details = {"seizureDurationSec": duration, "rescueMedicationGiven": is_rescued}
        store_entry(patient, tracker_id, time, **details)

    assert "Count 3 Longest 5 min 30 s Latest 20 Mar Rescue doses 1" in read_summary(patient)


def test_wearable_sources_are_never_added_together(patient):
    store_record(patient, "wearableSamples", source="fitbit", date="2026-03-02", value=4100)
    store_record(patient, "wearableSamples", source="healthstore", date="2026-03-02", value=4200)

    assert "Average 4,200" in read_summary(patient)

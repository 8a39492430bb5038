import pytest

from tests.share_links.actions import parse_instant, read_summary, store_record


def build_phase(dose, start_date, end_date=None, **fields):
    phase = {"dose": dose, "schedule": ["08:00"], "startDate": start_date, "endDate": end_date}
    return phase | {"weekdays": None} | fields


def store_medication(patient, *phases, **fields):
    content = {"name": "Dexamethasone", "phases": phases, "asNeeded": False, "active": True}
    return store_record(patient, "medications", **content | fields)


def store_dose_log(patient, medication_id, day, status, time="08:00"):
    content = {"scheduledDate": day, "scheduledTime": time, "status": status, "dose": "2 mg"}
    store_record(patient, "doseLogs", medicationId=medication_id, **content)


def test_counts_cover_only_the_range(patient):
    medication_id = store_medication(patient, build_phase("2 mg", "2026-01-01"))
    for day in ("2026-02-28", "2026-03-01", "2026-03-02"):
        store_dose_log(patient, medication_id, day, "taken")
    store_dose_log(patient, medication_id, "2026-03-03", "skipped")

    assert "Taken 2 Skipped 1 Not recorded 28" in read_summary(patient)


def test_as_needed_medication_counts_only_taken_doses(patient):
    phase = build_phase("10 mg", "2026-01-01", schedule=[])
    medication_id = store_medication(patient, phase, asNeeded=True)
    store_dose_log(patient, medication_id, "2026-03-02", "taken", time=None)

    assert "10 mg as needed Taken as needed 1" in read_summary(patient)


def test_counts_say_when_a_medication_was_entered_late(patient):
    store_medication(patient, build_phase("2 mg", "2026-01-01"), created_at="2026-03-22T00:00")

    assert "Not recorded 10 Added to Linnet on 22 Mar 2026" in read_summary(patient)


def test_medication_entered_after_the_range_shows_no_zero_counts(patient):
    store_medication(patient, build_phase("2 mg", "2026-01-01"), created_at="2026-04-10T00:00")

    assert "08:00 No doses counted Added to Linnet after these dates" in read_summary(patient)


def test_latest_dose_change_is_shown(patient):
    store_medication(
        patient,
        build_phase("8 mg", "2026-03-01", "2026-03-09"),
        build_phase("4 mg", "2026-03-10", "2026-03-19"),
        build_phase("2 mg", "2026-03-20"),
    )

    page = read_summary(patient)

    assert "2 mg once a day · 08:00 Changed on 20 Mar 2026 from 4 mg once a day" in page


def test_doses_outside_the_range_do_not_appear(patient):
    store_medication(
        patient,
        build_phase("8 mg", "2026-02-01", "2026-02-28"),
        build_phase("4 mg", "2026-03-01", "2026-03-31"),
        build_phase("2 mg", "2026-04-01"),
    )

    page = read_summary(patient)

    assert [dose for dose in ("8 mg", "4 mg", "2 mg") if dose in page] == ["4 mg"]


def test_future_phase_is_not_the_current_dose(patient, time_machine):
    store_medication(
        patient, build_phase("4 mg", "2026-03-01", "2026-03-19"), build_phase("2 mg", "2026-03-20")
    )
    time_machine.move_to("2026-03-15T12:00Z")

    assert "Dexamethasone 4 mg once a day" in read_summary(patient)


def test_moving_a_dose_time_is_not_a_dose_change(patient):
    moved_phase = build_phase("2 mg", "2026-03-10", schedule=["09:00"])
    store_medication(patient, build_phase("2 mg", "2026-01-01", "2026-03-09"), moved_phase)

    assert "Changed on" not in read_summary(patient)


def test_weekdays_are_named(patient):
    store_medication(patient, build_phase("960 mg", "2026-01-01", weekdays=[5, 1, 3]))

    assert "960 mg once a day on Mon, Wed, Fri" in read_summary(patient)


def test_medication_between_cycles_is_listed_without_a_dose(patient):
    store_medication(
        patient,
        build_phase("280 mg", "2026-02-20", "2026-02-24"),
        build_phase("360 mg", "2026-04-02", "2026-04-06"),
        name="Temozolomide",
    )

    assert "Temozolomide Between courses Taken 0" in read_summary(patient)


def test_medication_stopped_within_the_range_is_marked(patient):
    stopped_at = parse_instant("2026-03-10T12:00")
    store_medication(patient, build_phase("2 mg", "2026-01-01"), active=False, stoppedAt=stopped_at)

    assert "Dexamethasone Ended 10 Mar 2026" in read_summary(patient)


@pytest.mark.parametrize(
    ("phase", "fields"),
    [
        (build_phase("2 mg", "0001-01-01", "2026-02-28"), {}),
        (build_phase("2 mg", "2026-04-01", "9999-12-31"), {}),
        (
            build_phase("2 mg", "2026-01-01"),
            {"active": False, "stoppedAt": parse_instant("2026-02-10T12:00")},
        ),
    ],
)
def test_medication_outside_the_range_does_not_appear(patient, phase, fields):
    store_medication(patient, phase, **fields)

    assert "Dexamethasone" not in read_summary(patient)

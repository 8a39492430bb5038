import pytest
from sqlalchemy import event

from linnet.clock import get_current_time, to_epoch_milliseconds
from linnet.database import get_engine
from tests.factories import build_row, delete_row, edit_row


@pytest.fixture
def tracker(patient):
    row = build_row(patient, "trackers")
    patient.push_rows(row)
    return row


def list_rejection_codes(response):
    return [rejection["code"] for rejection in response["rejections"]]


def count_statements(action):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(get_engine(), "before_cursor_execute", record_statement)
    action()
    event.remove(get_engine(), "before_cursor_execute", record_statement)
    return len(statements)


def test_pushed_row_is_pulled_unchanged(patient):
    row = build_row(patient, "treatments", notes='Ménière’s <b>"x"</b> \\ \'; -- 頭痛 🙂')

    patient.push_rows(row)

    assert patient.pull_rows("treatments") == [row]


def test_repeated_push_creates_no_revision(patient):
    row = build_row(patient, "treatments")
    patient.push_rows(row)
    cursor = patient.pull_page()["cursor"]

    patient.push_rows(row)

    assert patient.pull_page(cursor)["latestRevision"] == cursor


def test_invalid_row_is_rejected_with_the_field_name(patient):
    response = patient.push_rows(build_row(patient, "treatments", title=" "))

    [rejection] = response["rejections"]
    assert rejection["code"] == "invalid_row"
    assert "content.title" in rejection["message"]


@pytest.mark.parametrize("invalid_row", [None, "text", {}, {"table": "accounts"}])
def test_invalid_row_does_not_block_its_batch(patient, invalid_row):
    first, last = build_row(patient, "treatments"), build_row(patient, "treatments")

    response = patient.push_rows(first, invalid_row, last)

    assert [rejection["rowIndex"] for rejection in response["rejections"]] == [1]
    assert {row["id"] for row in patient.pull_rows("treatments")} == {first["id"], last["id"]}


def test_end_date_before_start_date_is_rejected(patient):
    response = patient.push_rows(build_row(patient, "treatments", endDate="2027-06-09"))

    assert list_rejection_codes(response) == ["invalid_row"]


def test_nul_characters_are_removed_from_text(patient):
    patient.push_rows(build_row(patient, "treatments", notes="a\x00b"))

    assert patient.pull_rows("treatments")[0]["content"]["notes"] == "ab"


@pytest.mark.parametrize(
    "content",
    [
        {"value": 11},
        {"value": 7.5},
        {"value": None},
        {"valueType": "count", "value": -1},
        {"valueType": "choice", "value": None},
        {"seizureDurationSec": 0},
        {"seizureDurationSec": 7201},
    ],
)
def test_entry_outside_its_limits_is_rejected(patient, tracker, content):
    response = patient.push_rows(build_row(patient, "entries", trackerId=tracker["id"], **content))

    assert list_rejection_codes(response) == ["invalid_row"]


@pytest.mark.parametrize(("minutes_ahead", "expected_codes"), [(4, []), (6, ["invalid_row"])])
def test_entry_may_be_at_most_5_minutes_ahead(patient, tracker, minutes_ahead, expected_codes):
    recorded_at = to_epoch_milliseconds(get_current_time()) + minutes_ahead * 60_000
    entry = build_row(patient, "entries", trackerId=tracker["id"], recordedAt=recorded_at)

    assert list_rejection_codes(patient.push_rows(entry)) == expected_codes


def test_entry_of_an_unknown_tracker_is_rejected(patient):
    entry = build_row(patient, "entries", trackerId=build_row(patient, "trackers")["id"])

    assert list_rejection_codes(patient.push_rows(entry)) == ["parent_missing"]


def test_parent_may_arrive_in_the_same_batch(patient):
    tracker = build_row(patient, "trackers")

    response = patient.push_rows(tracker, build_row(patient, "entries", trackerId=tracker["id"]))

    assert response["rejections"] == []


def test_row_cannot_move_to_another_area(patient, tracker):
    response = patient.push_rows(edit_row(tracker, builtIn="none"))

    assert list_rejection_codes(response) == ["area_changed"]


def test_deletion_is_pulled_without_content(patient):
    row = build_row(patient, "treatments")
    patient.push_rows(row)

    patient.push_rows(delete_row(row))

    assert patient.pull_rows("treatments") == [delete_row(row)]


def test_later_write_restores_a_deleted_row(patient):
    row = build_row(patient, "treatments")
    patient.push_rows(delete_row(row))
    restored = edit_row(delete_row(row), **row["content"])

    patient.push_rows(restored)

    assert patient.pull_rows("treatments") == [restored]


def test_batch_over_500_rows_is_refused(patient):
    response = patient.post("/sync/push", json={"rows": [{}] * 501})

    assert response.status_code == 422
    assert "at most 500" in response.json()["message"]


def test_body_over_4_megabytes_is_refused(patient):
    response = patient.post("/sync/push", json={"rows": ["x" * 4_200_000]})

    assert response.status_code == 413


def test_statement_count_does_not_grow_with_the_batch(patient):
    def push_treatments(row_count):
        patient.push_rows(*(build_row(patient, "treatments") for _ in range(row_count)))

    assert count_statements(lambda: push_treatments(500)) == count_statements(
        lambda: push_treatments(1)
    )

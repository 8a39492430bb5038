from concurrent.futures import ThreadPoolExecutor

from linnet.sync.restore import finish_restore
from linnet.sync.schemas import PullResponse
from tests.api_user import ApiUser
from tests.factories import build_row, create_grant


def test_page_matches_the_documented_schema(patient):
    tracker = build_row(patient, "trackers")
    patient.push_rows(tracker, build_row(patient, "entries", trackerId=tracker["id"]))

    page = patient.pull_page()

    assert PullResponse.model_validate(page).model_dump(mode="json") == page


def test_pull_returns_only_rows_after_the_cursor(patient):
    patient.push_rows(build_row(patient, "treatments"))
    cursor = patient.pull_page()["cursor"]
    new_row = build_row(patient, "treatments")
    patient.push_rows(new_row)

    assert patient.pull_page(cursor)["rows"] == [new_row]


def test_pages_are_bounded(patient, monkeypatch):
    monkeypatch.setattr("linnet.sync.pull.REVISIONS_PER_PAGE", 4)
    patient.push_rows(*(build_row(patient, "treatments") for _ in range(5)))

    first_page = patient.pull_page()
    second_page = patient.pull_page(first_page["cursor"])

    assert (len(first_page["rows"]), len(second_page["rows"])) == (4, 2)


def test_cursor_skips_no_row_under_concurrent_writers(patient):
    rows = [build_row(patient, "treatments") for _ in range(60)]
    cursor = patient.pull_page()["cursor"]
    pulled_ids = []

    with ThreadPoolExecutor(3) as executor:
        pushes = [executor.submit(patient.push_rows, row) for row in rows]
        is_finished = False
        while not is_finished:
            is_finished = all(push.done() for push in pushes)
            page = patient.pull_page(cursor)
            cursor = page["cursor"]
            pulled_ids += [row["id"] for row in page["rows"]]

    assert sorted(pulled_ids) == sorted(row["id"] for row in rows)


def test_entry_logged_before_a_pull_and_pushed_after_it_is_delivered_once(patient, other_user):
    tracker = build_row(patient, "trackers")
    patient.push_rows(tracker)
    create_grant(patient, other_user, ["mood"], "add")
    entry = build_row(other_user, "entries", trackerId=tracker["id"])
    cursor = patient.pull_page()["cursor"]

    other_user.push_rows(entry, patient=patient)

    page = patient.pull_page(cursor)
    assert page["rows"] == [entry]
    assert patient.pull_page(page["cursor"])["rows"] == []


def test_restore_changes_the_epoch(client, patient):
    previous_epoch = patient.pull_page()["epoch"]

    finish_restore()

    assert ApiUser(client, patient.email).pull_page()["epoch"] != previous_epoch


def test_restore_revokes_sessions(patient):
    finish_restore()

    assert patient.get("/sync/pull").status_code == 401


def test_restore_revokes_grants(client, patient, other_user):
    create_grant(patient, other_user, ["mood"])

    finish_restore()

    assert ApiUser(client, other_user.email).get("/sync/people").json()["patients"] == []

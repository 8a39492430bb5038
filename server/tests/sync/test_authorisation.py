import pytest

from tests.factories import build_row, create_grant, delete_row, edit_row


@pytest.fixture
def tracker(patient):
    row = build_row(patient, "trackers", builtIn="mood")
    patient.push_rows(row)
    return row


@pytest.fixture
def carer(patient, other_user):
    create_grant(patient, other_user, ["mood", "treatments"], "add")
    return other_user


def push_as_carer(carer, patient, row):
    return [rejection["code"] for rejection in carer.push_rows(row, patient=patient)["rejections"]]


def test_stranger_cannot_pull(patient, other_user):
    assert other_user.get("/sync/pull", params={"patientId": patient.id}).status_code == 403


def test_stranger_cannot_push(patient, other_user):
    body = {"patientId": patient.id, "rows": [build_row(patient, "treatments")]}

    assert other_user.post("/sync/push", json=body).status_code == 403


def test_reusing_another_accounts_row_id_does_not_overwrite_it(patient, other_user):
    row = build_row(patient, "treatments")
    patient.push_rows(row)

    other_user.push_rows(edit_row(row, title="Overwritten"))

    assert patient.pull_rows("treatments") == [row]


def test_carer_pulls_only_granted_areas(patient, carer, tracker):
    patient.push_rows(build_row(patient, "appointments"))

    assert carer.pull_page(patient=patient)["rows"] == [tracker]


def test_read_only_carer_cannot_add_an_entry(patient, other_user, tracker):
    create_grant(patient, other_user, ["mood"], "read")
    entry = build_row(other_user, "entries", trackerId=tracker["id"])

    assert push_as_carer(other_user, patient, entry) == ["forbidden"]


def test_server_sets_the_author_of_a_carers_entry(patient, carer, tracker):
    push_as_carer(carer, patient, build_row(patient, "entries", trackerId=tracker["id"]))

    assert patient.pull_rows("entries")[0]["authorId"] == carer.id


@pytest.mark.parametrize("table", ["treatments", "trackers"])
def test_carer_cannot_add_records_other_than_entries(patient, carer, table):
    assert push_as_carer(carer, patient, build_row(carer, table)) == ["forbidden"]


@pytest.mark.parametrize("change_row", [edit_row, delete_row])
def test_carer_cannot_change_the_patients_entry(patient, carer, tracker, change_row):
    entry = build_row(patient, "entries", trackerId=tracker["id"])
    patient.push_rows(entry)

    assert push_as_carer(carer, patient, change_row(entry)) == ["forbidden"]


def test_carer_cannot_attach_to_the_patients_entry(patient, carer, tracker):
    entry = build_row(patient, "entries", trackerId=tracker["id"])
    patient.push_rows(entry)
    attachment = build_row(carer, "attachments", parentType="entry", parentId=entry["id"])

    assert push_as_carer(carer, patient, attachment) == ["forbidden"]


def test_carer_pulls_back_the_deletion_of_an_entry_that_never_synced(patient, carer, tracker):
    tombstone = delete_row(build_row(carer, "entries", trackerId=tracker["id"]))

    push_as_carer(carer, patient, tombstone)

    assert carer.pull_rows("entries", patient=patient) == [tombstone]


def test_people_lists_the_grant_for_the_carer(patient, carer):
    assert carer.get("/sync/people").json()["patients"] == [
        {
            "id": patient.id,
            "displayName": None,
            "areas": ["mood", "treatments"],
            "permission": "add",
        }
    ]

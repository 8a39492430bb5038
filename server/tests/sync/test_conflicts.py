from uuid import UUID

import pytest

from linnet.sync.rows import derive_id
from tests.factories import build_row, delete_row, edit_row


@pytest.fixture
def treatment(patient):
    row = build_row(patient, "treatments")
    patient.push_rows(row)
    return row


@pytest.fixture
def attachment(patient, treatment):
    row = build_row(patient, "attachments", parentType="treatment", parentId=treatment["id"])
    patient.push_rows(row)
    return row


def list_copied_contents(user):
    return [row["content"]["recordContent"] for row in user.pull_rows("conflictCopies")]


@pytest.mark.parametrize("arrival_order", [(0, 1), (1, 0)])
def test_later_edit_wins_and_the_earlier_is_copied(patient, treatment, arrival_order):
    edits = [
        edit_row(treatment, "phone-a", delay_ms=1, title="Earlier"),
        edit_row(treatment, "phone-b", delay_ms=2, title="Later"),
    ]

    for index in arrival_order:
        patient.push_rows(edits[index])

    assert patient.pull_rows("treatments")[0]["content"] == edits[1]["content"]
    assert list_copied_contents(patient) == [edits[0]["content"]]


def test_push_returns_the_conflict_copy(patient, treatment):
    patient.push_rows(edit_row(treatment, "phone-a", title="A"))

    response = patient.push_rows(edit_row(treatment, "phone-b", title="B"))

    assert response["conflictCopies"] == patient.pull_rows("conflictCopies")
    assert len(response["conflictCopies"]) == 1


def test_sequential_edits_from_two_devices_do_not_conflict(patient, treatment):
    first_edit = edit_row(treatment, "phone-a", title="A")

    patient.push_rows(first_edit, edit_row(first_edit, "phone-b", title="B"))

    assert list_copied_contents(patient) == []


def test_identical_concurrent_edits_do_not_conflict(patient, treatment):
    patient.push_rows(edit_row(treatment, "phone-a", title="Same"))
    patient.push_rows(edit_row(treatment, "phone-b", title="Same"))

    assert list_copied_contents(patient) == []


def test_edit_that_loses_to_a_deletion_is_copied(patient, treatment):
    edit = edit_row(treatment, "phone-a", notes="Keep this")

    patient.push_rows(delete_row(treatment, "phone-b", delay_ms=2), edit)

    assert list_copied_contents(patient) == [edit["content"]]


def test_late_duplicate_does_not_restore_a_deleted_row(patient, treatment):
    patient.push_rows(delete_row(treatment))

    patient.push_rows(treatment)

    assert patient.pull_rows("treatments")[0]["content"] is None


def test_late_duplicate_does_not_reopen_a_reviewed_conflict(patient, treatment):
    loser = edit_row(treatment, "phone-a", title="A")
    [copy] = patient.push_rows(loser, edit_row(treatment, "phone-b", title="B"))["conflictCopies"]
    patient.push_rows(delete_row(copy))

    patient.push_rows(loser)

    assert patient.pull_rows("conflictCopies")[0]["content"] is None


def test_wearable_samples_have_no_conflict_copies(patient):
    sample = build_row(patient, "wearableSamples")

    patient.push_rows(edit_row(sample, "phone-a", value=2), edit_row(sample, "phone-b", value=3))

    assert list_copied_contents(patient) == []


def test_attachment_deletion_beats_a_later_rename(patient, attachment):
    patient.push_rows(delete_row(attachment, "phone-a"))

    patient.push_rows(edit_row(attachment, "phone-b", delay_ms=5, title="Renamed"))

    assert patient.pull_rows("attachments")[0]["content"] is None


def test_phone_cannot_mark_an_attachment_uploaded(patient, attachment):
    patient.push_rows(edit_row(attachment, uploadState="uploaded"))

    assert patient.pull_rows("attachments")[0]["content"]["uploadState"] == "pending"


def test_derived_id_matches_the_app():
    owner_id = UUID("11111111-1111-4111-8111-111111111111")

    assert str(derive_id(owner_id, "tracker", "mood")) == "37199403-d64d-550f-99be-e9aa039f8f51"

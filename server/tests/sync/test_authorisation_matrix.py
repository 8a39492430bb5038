"""Every table and every route that takes a patient's id, for each kind of caller."""

import pytest
from fastapi import WebSocketDisconnect

from linnet.records.areas import Area
from linnet.records.table_names import TableName
from tests.factories import build_row, delete_row, edit_row, generate_email
from tests.grants.actions import invite_carer
from tests.share_links.actions import create_link
from tests.sync.authorisation_cases import (
    ATTACHMENT_CASES,
    ENTRY_CASES,
    PDF_BYTES,
    ROLES,
    ROW_CASES,
    get_callers,
)

REFUSAL_STATUS_BY_ROLE = {"revoked_carer": 403, "stranger": 403, "no_token": 401}
READER_ROLES = {"owner", "read_carer", "add_carer"}

for_each_role = pytest.mark.parametrize("role", ROLES)
for_each_row_case = pytest.mark.parametrize("case", ROW_CASES, ids=str)
for_each_attachment_case = pytest.mark.parametrize("case", ATTACHMENT_CASES, ids=str)


def get_pull_outcome(caller, owner, row):
    """Return the status code of a refusal, or else whether the page contains row."""
    response = caller.get("/sync/pull", params={"patientId": owner.id})
    return response.status_code if response.is_error else row["id"] in response.text


def get_push_outcome(caller, owner, row):
    """Return the status code of a refusal, or else whether row was accepted."""
    response = caller.post("/sync/push", json={"patientId": owner.id, "rows": [row]})
    return response.status_code if response.is_error else response.json()["rejections"] == []


def start_upload(caller, owner, row):
    return caller.post("/attachments", json={"patientId": owner.id, "attachmentId": row["id"]})


def upload_file(caller, owner, row):
    url = f"/attachments/{row['id']}/content"
    return caller.put(url, params={"patientId": owner.id}, files={"file": PDF_BYTES})


def test_cases_cover_every_table():
    assert {case.table for case in ROW_CASES} == set(TableName)


def test_cases_cover_every_area():
    assert {case.area for case in ROW_CASES} == {*Area, None}


@for_each_role
@for_each_row_case
def test_pulling_a_row(client, case, role):
    callers = get_callers(client, case.area)
    row = case.store_row(callers["owner"])

    outcome = get_pull_outcome(callers[role], callers["owner"], row)

    is_allowed = role in READER_ROLES if case.area else role == "owner"
    assert outcome == REFUSAL_STATUS_BY_ROLE.get(role, is_allowed)


@for_each_role
@for_each_row_case
def test_adding_a_row(client, case, role):
    callers = get_callers(client, case.area)
    row = case.prepare_row(callers["owner"])

    outcome = get_push_outcome(callers[role], callers["owner"], row)

    is_allowed = role == "owner" or (role, case.table) == ("add_carer", "entries")
    assert outcome == REFUSAL_STATUS_BY_ROLE.get(role, is_allowed)


@for_each_role
@for_each_row_case
@pytest.mark.parametrize("change_row", [edit_row, delete_row])
def test_changing_the_owners_row(client, case, role, change_row):
    callers = get_callers(client, case.area)
    row = case.store_row(callers["owner"])

    outcome = get_push_outcome(callers[role], callers["owner"], change_row(row))

    assert outcome == REFUSAL_STATUS_BY_ROLE.get(role, role == "owner")


@for_each_role
@for_each_attachment_case
def test_downloading_a_file(client, case, role):
    callers = get_callers(client, case.area)
    owner = callers["owner"]
    row = case.store_row(owner)
    upload_file(owner, owner, row).raise_for_status()

    response = callers[role].get(f"/attachments/{row['id']}/content?patientId={owner.id}")

    refusals = REFUSAL_STATUS_BY_ROLE | {"other_area_carer": 404}
    assert response.status_code == refusals.get(role, 200)


@for_each_role
@for_each_attachment_case
@pytest.mark.parametrize("send_request", [start_upload, upload_file])
def test_uploading_the_owners_file(client, case, role, send_request):
    callers = get_callers(client, case.area)
    row = case.store_row(callers["owner"])

    response = send_request(callers[role], callers["owner"], row)

    carer_refusals = {"read_carer": 403, "add_carer": 403, "other_area_carer": 404}
    assert response.status_code == (REFUSAL_STATUS_BY_ROLE | carer_refusals).get(role, 200)


@pytest.mark.parametrize("role", [role for role in ROLES if role != "no_token"])
def test_receiving_a_live_notification(client, role):
    case = ENTRY_CASES[0]
    callers = get_callers(client, case.area)
    caller, owner = callers[role], callers["owner"]
    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"token": caller.token})
        websocket.receive_json()

        case.store_row(owner)
        # The caller's own change is the first notification if the owner's was withheld.
        caller.push_rows(build_row(caller, "treatments"))

        expected_id = owner.id if role in READER_ROLES else caller.id
        assert websocket.receive_json()["patientId"] == expected_id


def test_live_socket_closes_without_a_token(client):
    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({})

        with pytest.raises(WebSocketDisconnect):
            websocket.receive_json()


@for_each_role
def test_listing_the_patient_among_people(client, role):
    callers = get_callers(client, "mood")

    response = callers[role].get("/sync/people")

    assert (callers["owner"].id in response.text) == (
        role in {"read_carer", "add_carer", "other_area_carer"}
    )


@pytest.fixture
def resource_ids(client, monkeypatch):
    """The ids of a new grant and a new link, of a patient whose carers hold every area."""
    monkeypatch.setattr("linnet.grants.invitations.LIMIT_PER_PATIENT", "1000 per day")
    owner = get_callers(client, None)["owner"]
    ids = {"grant": invite_carer(owner, generate_email())["id"], "link": create_link(owner)["id"]}
    yield ids
    owner.delete(f"/grants/{ids['grant']}")
    owner.delete(f"/share-links/{ids['link']}")


@for_each_role
@pytest.mark.parametrize(("path", "resource"), [("/grants", "grant"), ("/share-links", "link")])
def test_listing_the_owners_sharing(client, resource_ids, role, path, resource):
    response = get_callers(client, None)[role].get(path)

    assert (resource_ids[resource] in response.text) == (role == "owner")


@for_each_role
@pytest.mark.parametrize(
    ("method", "path", "options"),
    [
        ("put", "/grants/{grant}", {"json": {"areas": ["mood"], "permission": "add"}}),
        ("post", "/grants/{grant}/resend", {}),
        ("delete", "/grants/{grant}", {}),
        ("delete", "/share-links/{link}", {}),
    ],
)
def test_changing_the_owners_sharing(client, resource_ids, role, method, path, options):
    send_request = getattr(get_callers(client, None)[role], method)

    response = send_request(path.format_map(resource_ids), **options)

    assert response.status_code == {"owner": 204, "no_token": 401}.get(role, 404)

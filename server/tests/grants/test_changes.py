import pytest

from tests.api_user import ApiUser
from tests.factories import generate_email
from tests.grants.actions import invite_carer


@pytest.fixture
def grant(patient, other_user):
    return invite_carer(patient, other_user.email, ["mood", "treatments"])


def put_grant(patient, grant, areas):
    return patient.put(f"/grants/{grant['id']}", json={"areas": areas, "permission": "read"})


def get_pull_status(carer, patient):
    return carer.get("/sync/pull", params={"patientId": patient.id}).status_code


def get_grant_version(carer, patient):
    return carer.pull_page(patient=patient)["grantVersion"]


def test_changing_areas_increments_the_grant_version(patient, other_user, grant):
    version = get_grant_version(other_user, patient)

    put_grant(patient, grant, ["mood"])

    assert get_grant_version(other_user, patient) > version


def test_saving_the_same_areas_keeps_the_grant_version(patient, other_user, grant):
    version = get_grant_version(other_user, patient)

    put_grant(patient, grant, ["mood", "treatments", "mood"]).raise_for_status()

    assert get_grant_version(other_user, patient) == version


def test_inviting_again_never_repeats_a_grant_version(patient, other_user, grant):
    version = get_grant_version(other_user, patient)
    patient.delete(f"/grants/{grant['id']}")

    invite_carer(patient, other_user.email)

    assert get_grant_version(other_user, patient) > version


def test_revoked_grant_is_not_listed(patient, grant):
    patient.delete(f"/grants/{grant['id']}")

    assert patient.get("/grants").json()["items"] == []


def test_repeated_revocation_succeeds(patient, grant):
    patient.delete(f"/grants/{grant['id']}")

    assert patient.delete(f"/grants/{grant['id']}").status_code == 204


def test_revoked_grant_cannot_be_changed(patient, grant):
    patient.delete(f"/grants/{grant['id']}")

    assert put_grant(patient, grant, ["mood"]).status_code == 404


def test_revoked_invitation_gives_no_access_at_sign_in(client, patient):
    grant = invite_carer(patient, generate_email())
    patient.delete(f"/grants/{grant['id']}")

    carer = ApiUser(client, grant["carerEmail"])

    assert get_pull_status(carer, patient) == 403


def test_revocation_notifies_the_carer(client, patient, other_user, grant):
    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"token": other_user.token})
        websocket.receive_json()

        patient.delete(f"/grants/{grant['id']}")

        assert websocket.receive_json() == {"type": "changed", "patientId": patient.id}


def test_carer_cannot_widen_their_own_grant(other_user, grant):
    assert put_grant(other_user, grant, ["medications"]).status_code == 404


def test_leaving_ends_the_carers_access(patient, other_user, grant):
    other_user.delete(f"/shared-patients/{patient.id}").raise_for_status()

    assert get_pull_status(other_user, patient) == 403


def test_stranger_cannot_end_a_carers_access_by_leaving(client, patient, other_user, grant):
    ApiUser(client, generate_email()).delete(f"/shared-patients/{patient.id}")

    assert get_pull_status(other_user, patient) == 200

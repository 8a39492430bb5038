import pytest

from linnet.grants.service import MAX_CARER_COUNT
from tests.api_user import ApiUser
from tests.factories import generate_email
from tests.grants.actions import invite_carer, post_invitation, update_profile


def test_grant_for_an_unknown_address_is_invited(patient):
    assert invite_carer(patient, generate_email())["status"] == "invited"


def test_grant_becomes_active_when_the_address_signs_in(client, patient):
    grant = invite_carer(patient, generate_email())

    ApiUser(client, grant["carerEmail"])

    assert patient.get("/grants").json()["items"] == [grant | {"status": "active"}]


def test_grant_for_an_existing_account_is_active_at_once(patient, other_user):
    update_profile(other_user, displayName="Alex")

    grant = invite_carer(patient, other_user.email)

    assert (grant["status"], grant["carerName"]) == ("active", "Alex")


def test_address_ignores_case_and_surrounding_spaces(patient, other_user):
    assert invite_carer(patient, f" {other_user.email.upper()} ")["status"] == "active"


def test_two_accounts_can_be_each_others_carer(patient, other_user):
    invite_carer(patient, other_user.email)

    assert invite_carer(other_user, patient.email)["status"] == "active"


def test_own_address_is_refused(patient):
    assert post_invitation(patient, patient.email).json()["code"] == "own_address"


def test_second_invitation_to_an_address_is_refused(patient, other_user):
    invite_carer(patient, other_user.email)

    assert post_invitation(patient, other_user.email).json()["code"] == "already_invited"


@pytest.mark.parametrize("areas", [[], ["profiles"]])
def test_invalid_areas_are_refused(patient, areas):
    assert post_invitation(patient, generate_email(), areas).status_code == 422


def test_carer_count_is_limited(patient):
    for _ in range(MAX_CARER_COUNT):
        invite_carer(patient, generate_email())

    assert post_invitation(patient, generate_email()).json()["code"] == "too_many_carers"


def test_revoking_does_not_reset_the_daily_invitation_limit(patient):
    for _ in range(20):
        patient.delete(f"/grants/{invite_carer(patient, generate_email())['id']}")

    response = post_invitation(patient, generate_email())

    assert response.status_code == 429
    assert patient.get("/grants").json()["items"] == []


def test_one_address_receives_at_most_five_invitations_a_day(patient, sent_mail):
    grant = invite_carer(patient, generate_email())

    responses = [patient.post(f"/grants/{grant['id']}/resend") for _ in range(5)]

    assert responses[-1].status_code == 429
    assert [message["To"] for message in sent_mail] == [grant["carerEmail"]] * 5


def test_mail_contains_no_health_data(patient, sent_mail):
    update_profile(patient, displayName="Sam", diagnosisText="Glioblastoma")

    invite_carer(patient, generate_email(), ["seizures"])

    text = (sent_mail[0]["Subject"] + sent_mail[0].get_content()).lower()
    assert [word for word in ("glioblastoma", "seizure", "tumour") if word in text] == []


@pytest.mark.parametrize("name", ['<a href="x">Sam</a> & {email}', "Σοφία 王 مريم 🙂"])
def test_mail_shows_the_name_as_plain_text(patient, sent_mail, name):
    update_profile(patient, displayName=name)

    invite_carer(patient, generate_email())

    assert sent_mail[0].get_content_type() == "text/plain"
    assert sent_mail[0].get_content().startswith(f"{name} would like")


def test_line_break_in_the_name_adds_no_header(patient, sent_mail):
    update_profile(patient, displayName="Sam\r\nCc: other@example.com")

    invite_carer(patient, generate_email())

    assert "other@example.com" not in str(sent_mail[0].items())
    assert sent_mail[0].get_content().startswith("Sam Cc: other@example.com would like")

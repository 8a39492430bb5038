from tests.factories import edit_row


def post_invitation(patient, email, areas=("mood",), permission="read"):
    body = {"carerEmail": email, "areas": areas, "permission": permission}
    return patient.post("/grants", json=body)


def invite_carer(*arguments):
    return post_invitation(*arguments).raise_for_status().json()


def update_profile(user, **content):
    [profile] = user.pull_rows("profiles")
    assert user.push_rows(edit_row(profile, **content))["rejections"] == []

import logging
from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from linnet.clock import get_current_time
from linnet.database import open_session
from linnet.share_links.models import ShareLink
from linnet.share_links.service import MAX_LINK_COUNT
from linnet.share_links.tasks import delete_unavailable_links
from linnet.sync.restore import finish_restore
from tests.share_links.actions import SELECTION, create_link, post_link


@pytest.fixture
def link(patient):
    return create_link(patient)


@pytest.fixture
def preview(patient):
    return patient.post("/share-link-previews", json=SELECTION).raise_for_status().json()


def list_links(patient):
    return patient.get("/share-links").json()["items"]


def load_stored_links(patient):
    with open_session() as session:
        statement = select(ShareLink.__table__).where(ShareLink.patient_id == patient.id)
        return session.execute(statement).all()


def test_link_opens_without_a_token(client, link):
    assert client.get(link["url"]).status_code == 200


def test_database_does_not_contain_the_token(patient, link):
    [stored_link] = load_stored_links(patient)

    assert link["url"].rpartition("/")[2] not in str(tuple(stored_link))


def test_default_lifetime_is_seven_days(link):
    lifetime = datetime.fromisoformat(link["expiresAt"]) - get_current_time()

    assert round(lifetime / timedelta(hours=1)) == 7 * 24


@pytest.mark.parametrize(
    "fields",
    [
        {"lifetimeDays": 0},
        {"lifetimeDays": 31},
        {"areas": []},
        {"rangeTo": "2026-02-28"},
        {"rangeFrom": "0001-01-01", "rangeTo": "0001-01-02"},
        {"rangeFrom": "9999-12-30", "rangeTo": "9999-12-31"},
    ],
)
def test_invalid_request_is_refused(patient, fields):
    assert post_link(patient, **fields).status_code == 422


def test_range_over_two_years_is_refused(patient):
    assert post_link(patient, rangeFrom="2024-03-01").json()["code"] == "range_too_long"


def test_link_count_is_limited(patient):
    for _ in range(MAX_LINK_COUNT):
        create_link(patient)

    assert post_link(patient).json()["code"] == "too_many_links"


def test_openings_are_counted(client, patient, link):
    client.get(link["url"])
    client.get(link["url"])

    assert list_links(patient)[0]["openedCount"] == 2


def test_preview_is_neither_listed_nor_counted(client, patient, link, preview):
    client.get(preview["url"]).raise_for_status()

    assert [(item["id"], item["openedCount"]) for item in list_links(patient)] == [(link["id"], 0)]


def test_preview_expires_after_ten_minutes(client, preview, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=10))

    assert client.get(preview["url"]).status_code == 410


def test_unknown_link_returns_410(client):
    response = client.get("/s/unknown")

    assert response.status_code == 410
    assert "This summary is no longer available" in response.text


def test_revoked_link_is_indistinguishable_from_an_unknown_one(client, patient, link):
    patient.delete(f"/share-links/{link['id']}")

    response = client.get(link["url"])

    assert (response.status_code, response.text) == (410, client.get("/s/unknown").text)


def test_expired_link_returns_410(client, link, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=7))

    assert client.get(link["url"]).status_code == 410


def test_revoked_link_is_not_listed(patient, link):
    patient.delete(f"/share-links/{link['id']}")

    assert list_links(patient) == []


def test_restore_revokes_links(client, link):
    finish_restore()

    assert client.get(link["url"]).status_code == 410


def test_task_deletes_only_expired_and_revoked_links(patient, link, time_machine):
    create_link(patient, lifetimeDays=1)
    patient.delete(f"/share-links/{create_link(patient)['id']}")
    time_machine.move_to(get_current_time() + timedelta(days=2))

    delete_unavailable_links()

    assert [str(row.id) for row in load_stored_links(patient)] == [link["id"]]


@pytest.mark.parametrize("is_available", [True, False])
def test_page_sends_privacy_headers(client, link, is_available):
    headers = client.get(link["url"] if is_available else "/s/unknown").headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["X-Robots-Tag"].startswith("noindex")
    assert headers["Content-Security-Policy"].startswith("default-src 'none'; style-src 'sha256-")


def test_access_log_redacts_the_token(client, caplog):
    with caplog.at_level(logging.INFO, "uvicorn.access"):
        logging.getLogger("uvicorn.access").info(
            '%s - "%s %s HTTP/%s" %d', "127.0.0.1:5000", "GET", "/s/secret?a=b", "1.1", 200
        )

    assert caplog.messages == ['127.0.0.1:5000 - "GET /s/[redacted] HTTP/1.1" 200']

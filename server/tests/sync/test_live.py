from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect

from tests.api_user import ApiUser
from tests.factories import build_row, create_grant


@contextmanager
def connect_live(user):
    with user.client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"token": user.token})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def test_push_notifies_the_owner(patient):
    with connect_live(patient) as websocket:
        patient.push_rows(build_row(patient, "treatments"))

        assert websocket.receive_json() == {"type": "changed", "patientId": patient.id}


def test_push_notifies_a_carer_of_that_area(patient, other_user):
    create_grant(patient, other_user, ["treatments"])
    with connect_live(other_user) as websocket:
        patient.push_rows(build_row(patient, "treatments"))

        assert websocket.receive_json()["patientId"] == patient.id


def test_push_does_not_notify_a_carer_of_another_area(patient, other_user):
    create_grant(patient, other_user, ["mood"])
    with connect_live(other_user) as websocket:
        patient.push_rows(build_row(patient, "treatments"))
        other_user.push_rows(build_row(other_user, "treatments"))

        assert websocket.receive_json()["patientId"] == other_user.id


def test_invalid_token_closes_the_socket(client):
    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"token": "invalid"})

        with pytest.raises(WebSocketDisconnect):
            websocket.receive_json()


def test_revoked_session_receives_no_notification(client, patient):
    second_session = ApiUser(client, patient.email)
    with connect_live(patient) as websocket:
        patient.post("/auth/signout")
        second_session.push_rows(build_row(patient, "treatments"))

        with pytest.raises(WebSocketDisconnect):
            websocket.receive_json()

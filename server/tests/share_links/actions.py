import re
from datetime import datetime

from markupsafe import Markup

from linnet.clock import to_epoch_milliseconds
from linnet.records.areas import Area
from tests.factories import build_row

SELECTION = {"areas": list(Area), "rangeFrom": "2026-03-01", "rangeTo": "2026-03-31"}


def parse_instant(utc_text):
    return to_epoch_milliseconds(datetime.fromisoformat(f"{utc_text}Z"))


def store_record(patient, table, created_at="2026-01-01T00:00", **content):
    """Return the new row's id."""
    row = build_row(patient, table, **content) | {"createdAt": parse_instant(created_at)}
    assert patient.push_rows(row)["rejections"] == []
    return row["id"]


def post_link(patient, **fields):
    return patient.post("/share-links", json=SELECTION | fields)


def create_link(patient, **fields):
    return post_link(patient, **fields).raise_for_status().json()


def read_summary(patient, **fields):
    """Return the text of a new link's page, with whitespace collapsed."""
    response = patient.client.get(create_link(patient, **fields)["url"]).raise_for_status()
    body = re.search("<body>.*", response.text, re.DOTALL)[0]
    return Markup(body).striptags()

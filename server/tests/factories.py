"""Builds sync rows as a phone would send them."""

from uuid import UUID, uuid4

from linnet.database import open_session
from linnet.grants.models import CarerGrant, GrantStatus
from linnet.sync.tables import SYNCED_TABLES

CREATED_AT = 1_790_000_000_000

# The fields that cannot be null.
REQUIRED_CONTENT = {
    "treatments": {"kind": "surgery", "title": "Craniotomy", "startDate": "2027-06-10"},
    "appointments": {"title": "MRI results", "startsAt": CREATED_AT, "status": "upcoming"},
    "questions": {"text": "Can I drive?", "answered": False, "sortOrder": 1},
    "trackers": {"name": "Mood", "type": "scale", "builtIn": "mood", "archived": False},
    "entries": {"recordedAt": CREATED_AT, "valueType": "scale", "value": 5},
    "wearableSamples": {"source": "fitbit", "metric": "steps", "date": "2027-01-07", "value": 1},
    "attachments": {
        "kind": "pdf",
        "title": "Letter",
        "fileName": "letter.pdf",
        "mimeType": "application/pdf",
        "sizeBytes": 100,
        "contentSha256": "0" * 64,
        "uploadState": "pending",
    },
}


def generate_email():
    return f"{uuid4().hex}@example.com"


def build_row(author, table, **content):
    fields = SYNCED_TABLES[table].content_schema.model_fields.values()
    null_content = {field.alias: None for field in fields}
    return {
        "table": table,
        "id": str(uuid4()),
        "authorId": author.id,
        "createdAt": CREATED_AT,
        "updatedAt": CREATED_AT,
        "deviceId": "phone-a",
        "versions": {"phone-a": CREATED_AT},
        "content": null_content | REQUIRED_CONTENT.get(table, {}) | content,
    }


def edit_row(row, device_id="phone-a", delay_ms=1, **content):
    updated_at = row["updatedAt"] + delay_ms
    return row | {
        "updatedAt": updated_at,
        "deviceId": device_id,
        "versions": row["versions"] | {device_id: updated_at},
        "content": (row["content"] or {}) | content,
    }


def delete_row(row, device_id="phone-a", delay_ms=1):
    return edit_row(row, device_id, delay_ms) | {"content": None}


def create_grant(patient, carer, areas, permission="read"):
    with open_session() as session:
        session.add(
            CarerGrant(
                patient_id=UUID(patient.id),
                carer_email=carer.email,
                carer_id=UUID(carer.id),
                areas=areas,
                permission=permission,
                status=GrantStatus.ACTIVE,
            )
        )

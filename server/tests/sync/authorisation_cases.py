"""The rows and callers that the authorisation tests combine."""

import hashlib
from dataclasses import dataclass, field
from functools import cache
from uuid import uuid4

from tests.api_user import ApiUser
from tests.factories import CREATED_AT, build_row, generate_email
from tests.grants.actions import invite_carer

ROLES = [
    "owner",
    "read_carer",
    "add_carer",
    "other_area_carer",
    "revoked_carer",
    "stranger",
    "no_token",
]
KIND_BY_TRACKER_AREA = {
    "symptoms": "symptom",
    "seizures": "seizure",
    "mood": "mood",
    "customTrackers": "none",
}
PDF_BYTES = b"%PDF-1.7\n"

_PHASE = {"dose": "2 mg", "schedule": [], "startDate": "2026-03-01", "endDate": None}
_CONTENT_BY_TABLE = {
    "profiles": {"role": "patient", "timeZone": "UTC"},
    "conditions": {"label": "Asthma"},
    "medications": {
        "name": "Dexamethasone",
        "phases": [_PHASE | {"weekdays": None}],
        "asNeeded": True,
        "active": True,
    },
    "doseLogs": {
        "medicationId": str(uuid4()),
        "scheduledDate": "2026-03-01",
        "status": "taken",
        "dose": "2 mg",
    },
    "savedTrials": {"trialId": "NCT00000000", "title": "Trial", "savedAt": CREATED_AT},
    "benefitAnswers": {
        "country": "GB",
        "age": 58,
        "workStatus": "retired",
        "careNeeds": "none",
        "isCarer": False,
        "followUps": {},
        "answeredAt": CREATED_AT,
    },
    "attachments": {
        "sizeBytes": len(PDF_BYTES),
        "contentSha256": hashlib.sha256(PDF_BYTES).hexdigest(),
    },
    "conflictCopies": {"recordUpdatedAt": CREATED_AT},
}
_PARENT_FIELD_BY_TABLE = {
    "entries": "trackerId",
    "attachments": "parentId",
    "conflictCopies": "recordId",
}


@dataclass
class RowCase:
    table: str
    # The area that the row is expected to have, or None if it is owner-only.
    area: str | None
    content: dict = field(default_factory=dict)
    parent: "RowCase | None" = None

    def __str__(self):
        return f"{self.table}({self.area})"

    def prepare_row(self, owner):
        """Store the row's ancestors, and return the row without storing it."""
        content = _CONTENT_BY_TABLE.get(self.table, {}) | self.content
        if self.parent:
            content[_PARENT_FIELD_BY_TABLE[self.table]] = self.parent.store_row(owner)["id"]
        return build_row(owner, self.table, **content)

    def store_row(self, owner):
        row = self.prepare_row(owner)
        assert owner.push_rows(row)["rejections"] == []
        return row


_TRACKER_CASES = [
    RowCase("trackers", area, {"builtIn": kind}) for area, kind in KIND_BY_TRACKER_AREA.items()
]
ENTRY_CASES = [RowCase("entries", case.area, parent=case) for case in _TRACKER_CASES]
_DIARY_CASES = [
    RowCase(name, name) for name in ("treatments", "appointments", "medications", "questions")
]
ATTACHMENT_CASES = [
    *(RowCase("attachments", c.area, {"parentType": c.table[:-1]}, c) for c in _DIARY_CASES),
    *(RowCase("attachments", c.area, {"parentType": "entry"}, c) for c in ENTRY_CASES),
]
_OWNER_ONLY_CASES = [RowCase(name, None) for name in ("profiles", "savedTrials", "benefitAnswers")]
ROW_CASES = [
    *_DIARY_CASES,
    RowCase("conditions", "conditions"),
    RowCase("doseLogs", "medications"),
    RowCase("wearableSamples", "wearables"),
    *_TRACKER_CASES,
    *ENTRY_CASES,
    *ATTACHMENT_CASES,
    *_OWNER_ONLY_CASES,
    *(
        RowCase("conflictCopies", case.area, {"recordTable": case.table}, case)
        for case in (_DIARY_CASES[0], ENTRY_CASES[0], _OWNER_ONLY_CASES[0])
    ),
]


@cache
def get_callers(client, area):
    """Return one patient's callers by role. For an area of None, the carers hold every area."""
    callers = {role: ApiUser(client, generate_email()) for role in ROLES if role != "no_token"}
    owner = callers["owner"]
    other_areas = list({case.area for case in ROW_CASES} - {area, None})
    areas = [area] if area else other_areas
    invite_carer(owner, callers["read_carer"].email, areas, "read")
    invite_carer(owner, callers["add_carer"].email, areas, "add")
    invite_carer(owner, callers["other_area_carer"].email, other_areas, "add")
    grant = invite_carer(owner, callers["revoked_carer"].email, areas, "add")
    owner.delete(f"/grants/{grant['id']}").raise_for_status()
    return callers | {"no_token": client}

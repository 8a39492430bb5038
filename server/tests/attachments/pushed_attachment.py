import hashlib

from dev.example_files import build_jpeg, build_pdf
from tests.factories import build_row

PDF = build_pdf("Clinic letter")
JPEG = build_jpeg(16, 16, lambda x, y: 200)

IMAGE_FIELDS = {"kind": "image", "mimeType": "image/jpeg"}
VOICE_FIELDS = {"kind": "voice", "mimeType": "audio/mp4", "durationSec": 1}


class PushedAttachment:
    """An attachment whose row the server has. By default its parent is a new treatment."""

    def __init__(self, patient, data=PDF, author=None, **content):
        if "parentId" not in content:
            treatment = build_row(patient, "treatments")
            patient.push_rows(treatment)
            content |= {"parentType": "treatment", "parentId": treatment["id"]}
        file_fields = {"sizeBytes": len(data), "contentSha256": hashlib.sha256(data).hexdigest()}
        self.patient = patient
        self.author = author or patient
        self.data = data
        self.row = build_row(self.author, "attachments", **file_fields | content)
        self.url = f"/attachments/{self.row['id']}/content?patientId={patient.id}"
        assert self.author.push_rows(self.row, patient=patient)["rejections"] == []

    def start_upload(self, caller=None):
        body = {"patientId": self.patient.id, "attachmentId": self.row["id"]}
        return (caller or self.author).post("/attachments", json=body)

    def upload_file(self, data=None, caller=None):
        files = {"file": self.data if data is None else data}
        return (caller or self.author).put(self.url, files=files)

    def download_file(self, caller=None):
        return (caller or self.patient).get(self.url)

    def pull_row(self):
        rows = self.patient.pull_rows("attachments")
        return next(row for row in rows if row["id"] == self.row["id"])

    def pull_upload_state(self):
        return self.pull_row()["content"]["uploadState"]


def get_error(response):
    return response.status_code, response.json()["code"]

from functools import partialmethod

from dev.app import TEST_LOGIN_CODE


class ApiUser:
    """An account signed in through the API."""

    def __init__(self, client, email):
        client.post("/auth/request-code", json={"email": email}).raise_for_status()
        response = client.post("/auth/verify", json={"email": email, "code": TEST_LOGIN_CODE})
        body = response.raise_for_status().json()
        self.client = client
        self.email = email
        self.id = body["profile"]["id"]
        self.token = body["token"]

    def send_request(self, method, url, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, url, headers=headers, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def push_rows(self, *rows, patient=None):
        body = {"patientId": (patient or self).id, "rows": rows}
        return self.post("/sync/push", json=body).raise_for_status().json()

    def pull_page(self, since=0, patient=None):
        parameters = {"patientId": (patient or self).id, "since": since}
        return self.get("/sync/pull", params=parameters).raise_for_status().json()

    def pull_rows(self, table, since=0, patient=None):
        return [row for row in self.pull_page(since, patient)["rows"] if row["table"] == table]

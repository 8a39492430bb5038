import httpx

from dev.fitbit.state import HealthApiError

STEPS_PATH = "/v4/users/me/dataTypes/steps/dataPoints:dailyRollUp"
SLEEP_PATH = "/v4/users/me/dataTypes/sleep/dataPoints:reconcile"


def start_authorisation(user):
    return httpx.URL(user.post("/fitbit/authorisations").raise_for_status().json()["url"])


def give_consent(user, scope_filter=""):
    """Allow the scopes that contain scope_filter. Return the parameters that reach the app."""
    url = start_authorisation(user)
    form = {
        "decision": "allow",
        "return_url": url.params["redirect_uri"],
        "scopes": [scope for scope in url.params["scope"].split() if scope_filter in scope],
    }
    callback_url = httpx.post(url, data=form).headers["location"]
    app_url = user.client.get(callback_url, follow_redirects=False).headers["location"]
    return dict(httpx.URL(app_url).params)


def connect_fitbit(user, scope_filter=""):
    user.post("/fitbit/connection", json=give_consent(user, scope_filter)).raise_for_status()


def get_connection(user):
    return user.get("/fitbit/connection").raise_for_status().json()["connection"]


def pull_values(user, metric):
    contents = [row["content"] for row in user.pull_rows("wearableSamples")]
    return {
        content["date"]: content["value"] for content in contents if content["metric"] == metric
    }


def queue_error(google, path, code, status, reason=None):
    response = HealthApiError(code, status, reason).response
    google.queued_responses[path].append(response)
    return response

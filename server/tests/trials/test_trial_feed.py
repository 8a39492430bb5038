import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import httpx
import pytest
from tenacity import wait_none

from dev.studies import build_study
from linnet.settings import get_settings
from linnet.trials.importing.feed import MAX_ATTEMPT_COUNT, fetch_page
from linnet.trials.importing.importer import TrialImportError
from linnet.trials.tasks import import_trial_feed
from linnet.worker import celery_app


class FeedHandler(BaseHTTPRequestHandler):
    """Answers each request with the next of the server's responses."""

    def do_GET(self):
        self.server.request_paths.append(self.path)
        status_code, body = self.server.responses.pop(0)
        self.send_response(status_code)
        self.end_headers()
        self.wfile.write(body.encode())


@pytest.fixture
def feed(monkeypatch):
    with HTTPServer(("127.0.0.1", 0), FeedHandler) as server:
        server.request_paths = []
        url = f"http://127.0.0.1:{server.server_port}/studies?pageSize=2"
        monkeypatch.setattr(get_settings(), "trial_feed_url", url)
        monkeypatch.setattr(fetch_page.retry, "wait", wait_none())
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


def build_page(*studies, next_token=None):
    return 200, json.dumps({"studies": studies, "nextPageToken": next_token})


def test_follows_page_tokens_past_an_empty_page(feed, search_ids):
    feed.responses = [
        build_page(build_study("A"), next_token="second"),
        build_page(next_token="third"),
        build_page(build_study("B")),
    ]

    import_trial_feed()

    assert search_ids() == ["A", "B"]


def test_page_token_is_added_to_the_configured_query(feed):
    feed.responses = [build_page(build_study("A"), next_token="second"), build_page()]

    import_trial_feed()

    assert feed.request_paths == ["/studies?pageSize=2", "/studies?pageSize=2&pageToken=second"]


@pytest.mark.parametrize("failure", [(503, ""), (429, ""), (200, '{"studies": [')])
def test_retries_a_transient_failure(feed, search_ids, failure):
    feed.responses = [failure, failure, build_page(build_study("A"))]

    import_trial_feed()

    assert search_ids() == ["A"]


def test_does_not_retry_a_client_error(feed):
    feed.responses = [(400, "")]

    with pytest.raises(httpx.HTTPStatusError):
        import_trial_feed()

    assert len(feed.request_paths) == 1


def test_failure_on_a_later_page_keeps_the_old_trials(feed, load_studies, search_ids):
    load_studies(build_study("OLD"))
    failures = [(503, "")] * MAX_ATTEMPT_COUNT
    feed.responses = [build_page(build_study("NEW"), next_token="second"), *failures]

    with pytest.raises(httpx.HTTPStatusError):
        import_trial_feed()

    assert search_ids() == ["OLD"]


def test_empty_feed_keeps_the_old_trials(feed, load_studies, search_ids):
    load_studies(build_study("OLD"))
    feed.responses = [build_page()]

    with pytest.raises(TrialImportError):
        import_trial_feed()

    assert search_ids() == ["OLD"]


def test_repeated_page_token_fails(feed):
    feed.responses = [build_page(build_study("A"), next_token="same")] * 2

    with pytest.raises(TrialImportError, match="nextPageToken=same"):
        import_trial_feed()


def test_trials_that_closed_or_left_the_feed_are_not_listed(feed, load_studies, search_ids):
    load_studies(build_study("OPEN"), build_study("CLOSED"), build_study("ABSENT"))
    feed.responses = [build_page(build_study("OPEN"), build_study("CLOSED", status="COMPLETED"))]

    import_trial_feed()

    assert search_ids() == ["OPEN"]


def test_imports_nothing_without_a_feed_url(monkeypatch, search_trials):
    monkeypatch.setattr(get_settings(), "trial_feed_url", None)

    import_trial_feed()

    assert search_trials()["source"] is None


def test_worker_schedules_the_import():
    task_names = [entry["task"] for entry in celery_app.conf.beat_schedule.values()]

    assert import_trial_feed.name in task_names

from collections.abc import Iterator

import httpx
from pydantic import ValidationError
from tenacity import retry, retry_if_exception, stop_after_attempt, wait_exponential

from linnet.schemas import ApiModel
from linnet.trials.importing.importer import TrialImportError

TIMEOUT_SECONDS = 60
MAX_ATTEMPT_COUNT = 5


class FeedPage(ApiModel):
    studies: list[object]
    next_page_token: str | None = None


def read_study_feed(feed_url: str) -> Iterator[object]:
    """Yield the studies of every page. A page can be empty and still have a successor."""
    url = httpx.URL(feed_url)
    seen_tokens: set[str] = set()
    with httpx.Client(timeout=TIMEOUT_SECONDS, follow_redirects=True) as client:
        while True:
            page = fetch_page(client, url)
            yield from page.studies
            if not page.next_page_token:
                return
            if page.next_page_token in seen_tokens:
                raise TrialImportError(f"Feed repeated nextPageToken={page.next_page_token}")
            seen_tokens.add(page.next_page_token)
            url = url.copy_set_param("pageToken", page.next_page_token)


def _is_transient(error: BaseException) -> bool:
    if isinstance(error, httpx.HTTPStatusError):
        response = error.response
        return response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS
    return isinstance(error, httpx.TransportError | ValidationError)


@retry(
    retry=retry_if_exception(_is_transient),
    stop=stop_after_attempt(MAX_ATTEMPT_COUNT),
    wait=wait_exponential(multiplier=4),
    reraise=True,
)
def fetch_page(client: httpx.Client, url: httpx.URL) -> FeedPage:
    return FeedPage.model_validate_json(client.get(url).raise_for_status().content)

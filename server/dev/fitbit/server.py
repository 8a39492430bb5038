import socket
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

import uvicorn
from fastapi import FastAPI, Request, Response
from starlette.middleware.base import RequestResponseEndpoint

from dev.fitbit import health_api, oauth
from dev.fitbit.state import CLIENT_ID, CLIENT_SECRET, HealthApiError, StandInState


def create_stand_in_app() -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.stand_in = StandInState()
    app.include_router(oauth.router)
    app.include_router(health_api.router)

    @app.exception_handler(HealthApiError)
    async def handle_api_error(_: Request, error: HealthApiError) -> Response:
        return error.response

    @app.middleware("http")
    async def send_queued_response(
        request: Request, call_next: RequestResponseEndpoint
    ) -> Response:
        responses: list[Response] = app.state.stand_in.queued_responses[request.url.path]
        return responses.pop(0) if responses else await call_next(request)

    return app


@contextmanager
def run_stand_in(
    app: FastAPI, host: str = "127.0.0.1", public_host: str = "127.0.0.1"
) -> Iterator[dict[str, str]]:
    """Serve app on a free port. Yield the environment variables that point Linnet at it."""
    with socket.create_server((host, 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        url = f"http://{public_host}:{listener.getsockname()[1]}"
        server = uvicorn.Server(uvicorn.Config(app, log_config=None))
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            yield {
                "FITBIT_CLIENT_ID": CLIENT_ID,
                "FITBIT_CLIENT_SECRET": CLIENT_SECRET,
                "FITBIT_CONSENT_URL": f"{url}/consent",
                "FITBIT_OAUTH_URL": url,
                "FITBIT_API_URL": url,
            }
        finally:
            server.should_exit = True
            thread.join()

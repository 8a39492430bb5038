"""ASGI entry point: `uvicorn --factory linnet.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from linnet.accounts.router import router as accounts_router
from linnet.attachments.router import router as attachments_router
from linnet.auth.router import router as auth_router
from linnet.benefits.router import router as benefits_router
from linnet.cache_control import NoStoreMiddleware
from linnet.conditions.router import router as conditions_router
from linnet.errors import ErrorBody, register_error_handlers
from linnet.fitbit.router import router as fitbit_router
from linnet.grants.router import router as grants_router
from linnet.health import router as health_router
from linnet.schemas import MEGABYTE
from linnet.settings import get_settings
from linnet.share_links.router import router as share_links_router
from linnet.sync.router import router as sync_router
from linnet.trials.router import router as trials_router

MAX_BODY_BYTES = 4 * MEGABYTE


@asynccontextmanager
async def _validate_settings(_: FastAPI) -> AsyncIterator[None]:
    """Fail at start-up, not on the first request, when a setting is missing."""
    get_settings()
    yield


def create_app() -> FastAPI:
    app = FastAPI(
        title="Linnet",
        version="1.0.0",
        docs_url=None,
        redoc_url=None,
        lifespan=_validate_settings,
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorBody}, 503: {"model": ErrorBody}},
    )
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    app.include_router(accounts_router)
    app.include_router(attachments_router)
    app.include_router(auth_router)
    app.include_router(benefits_router)
    app.include_router(conditions_router)
    app.include_router(fitbit_router)
    app.include_router(grants_router)
    app.include_router(health_router)
    app.include_router(share_links_router)
    app.include_router(sync_router)
    app.include_router(trials_router)
    return app

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import HTMLResponse

from linnet.access_log import redact_access_log
from linnet.auth.dependencies import CallerId
from linnet.database import SessionDep
from linnet.share_links import service
from linnet.share_links.page.rendering import render_page
from linnet.share_links.schemas import (
    IssuedShareLink,
    ShareLinkList,
    ShareLinkRequest,
    SummarySelection,
)
from linnet.share_links.summary.builder import build_summary

router = APIRouter(tags=["share links"], lifespan=redact_access_log)

LinkId = Annotated[UUID, Path(alias="linkId")]


@router.get("/share-links")
def list_share_links(caller_id: CallerId, session: SessionDep) -> ShareLinkList:
    """Return the caller's links that are neither expired nor revoked."""
    return ShareLinkList.model_validate({"items": service.list_share_links(session, caller_id)})


@router.post("/share-links", status_code=201)
def create_share_link(
    body: ShareLinkRequest, caller_id: CallerId, session: SessionDep
) -> IssuedShareLink:
    return service.create_share_link(session, caller_id, body)


@router.post("/share-link-previews", status_code=201)
def create_preview_link(
    body: SummarySelection, caller_id: CallerId, session: SessionDep
) -> IssuedShareLink:
    """Return an unlisted link that lasts 10 minutes, for the patient to check a summary."""
    return service.create_preview_link(session, caller_id, body)


@router.delete("/share-links/{linkId}", status_code=204)
def revoke_share_link(link_id: LinkId, caller_id: CallerId, session: SessionDep) -> None:
    service.revoke_share_link(session, caller_id, link_id)


@router.get(
    "/s/{token}",
    response_class=HTMLResponse,
    responses={410: {"description": "Expired, revoked or unknown", "content": {"text/html": {}}}},
)
def get_summary_page(token: str, session: SessionDep) -> HTMLResponse:
    """Render the read-only summary. token is the only credential."""
    link = service.open_share_link(session, token)
    if link is None:
        return render_page("unavailable.html", status_code=410)
    return render_page("summary.html", link=link, summary=build_summary(session, link))

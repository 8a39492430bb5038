from fastapi import APIRouter

from linnet.accounts.service import close_account
from linnet.auth.dependencies import CallerId
from linnet.database import SessionDep

router = APIRouter(tags=["accounts"])


@router.delete("/account", status_code=204)
def delete_account(caller_id: CallerId, session: SessionDep) -> None:
    """End all access and release the address. A job then removes the rows and files."""
    close_account(session, caller_id)

from sqlalchemy import update
from sqlalchemy.orm import Session

from linnet.auth.models import Account
from linnet.grants.models import CarerGrant, GrantStatus


def activate_invitations(session: Session, account: Account) -> None:
    """Bind every pending invitation for account.email to account."""
    session.execute(
        update(CarerGrant)
        .where(CarerGrant.carer_email == account.email, CarerGrant.status == GrantStatus.INVITED)
        .values(carer_id=account.id, status=GrantStatus.ACTIVE)
    )

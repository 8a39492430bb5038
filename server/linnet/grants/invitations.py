from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from linnet.auth.models import Account
from linnet.grants.activation import activate_invitations
from linnet.grants.models import CarerGrant
from linnet.mail import enqueue_mail
from linnet.rate_limits import enforce_rate_limit
from linnet.records.profiles import Profile

LIMIT_PER_PATIENT = "20 per day"
LIMIT_PER_GRANT = "5 per day"
DELIVERY_TIMEOUT = timedelta(days=1)

# The display name appears only in the plain-text body, so it cannot affect a header.
_MAIL_SUBJECT = "You have been invited to Linnet"
_MAIL_BODY = """\
{name} would like to share their Linnet diary with you.

To see it, install the Linnet app on your phone and sign in with this address:
{email}

We will e-mail you a code, so there is no password to remember.

If you were not expecting this, you can ignore it.
"""


def send_invitation(session: Session, grant: CarerGrant) -> None:
    """Mail the carer, and activate grant if their address already has an account."""
    enforce_rate_limit(LIMIT_PER_GRANT, "invitation_grant", str(grant.id))
    enforce_rate_limit(LIMIT_PER_PATIENT, "invitation_patient", str(grant.patient_id))

    profile = session.get_one(Profile, (grant.patient_id, grant.patient_id))
    single_line_name = " ".join((profile.display_name or "Someone").split())
    body = _MAIL_BODY.format(name=single_line_name, email=grant.carer_email)
    enqueue_mail(session, grant.carer_email, _MAIL_SUBJECT, body, DELIVERY_TIMEOUT)

    account = session.scalar(select(Account).where(Account.email == grant.carer_email))
    if account is not None:
        activate_invitations(session, account)

"""Invented data for the test logins, dated relative to today."""

from sqlalchemy import exists, select

from dev.seed.accounts import PATIENT_EMAIL, seed_accounts
from dev.seed.attachments import seed_attachments
from dev.seed.conditions import seed_conditions
from dev.seed.diary import seed_diary
from dev.seed.medications import seed_medications
from dev.seed.trackers import seed_trackers
from dev.seed.trials import seed_trials
from linnet.auth.models import Account
from linnet.database import open_session


def seed_database() -> None:
    """Do nothing if the seeded patient exists."""
    with open_session() as session:
        if session.scalar(select(exists().where(Account.email == PATIENT_EMAIL))):
            return
        accounts = seed_accounts(session)
        seed_medications(session, accounts)
        seed_trackers(session, accounts)
        seed_diary(session, accounts)
        seed_attachments(session, accounts)
        seed_conditions(session, accounts)
        seed_trials(session, accounts)

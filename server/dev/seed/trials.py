from sqlalchemy.orm import Session

from dev.seed.accounts import SeedAccounts


def seed_trials(session: Session, accounts: SeedAccounts) -> None:
    """Add the example trials."""

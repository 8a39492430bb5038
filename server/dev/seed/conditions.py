from sqlalchemy.orm import Session

from dev.seed.accounts import SeedAccounts


def seed_conditions(session: Session, accounts: SeedAccounts) -> None:
    """Add the example conditions."""

from uuid import uuid4

from sqlalchemy.orm import Session

from dev.seed.accounts import SeedAccounts
from dev.seed.dates import get_date
from linnet.records.conditions import ConditionContent
from linnet.sync.server_writes import save_records


def seed_conditions(session: Session, accounts: SeedAccounts) -> None:
    conditions = [
        ConditionContent(
            label="Epilepsy",
            code="G40.909",
            since=get_date(-160),
            notes="Caused by the tumour. Usually starts with tingling in my left hand.",
        ),
        ConditionContent(
            label="High blood pressure", code="I10", since=get_date(-2_400), notes=None
        ),
    ]
    save_records(session, accounts.patient_id, {uuid4(): condition for condition in conditions})

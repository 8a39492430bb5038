from pathlib import Path

import yaml
from pydantic import BaseModel, TypeAdapter
from sqlalchemy.orm import Session

from dev.seed.accounts import SeedAccounts
from dev.seed.dates import get_date
from dev.studies import Record, build_site, build_study
from linnet.towns.loading import replace_towns
from linnet.trials.importing.importer import import_studies

NOTICE = "This is an invented example, and not a real trial."
COMMON_INCLUSION = ["Able to give informed consent, or has a parent or guardian who can"]
COMMON_EXCLUSION = ["Pregnant or breastfeeding", "Unable to have an MRI scan"]


class ExampleTrial(BaseModel, extra="forbid"):
    title: str
    summary: str
    condition: str
    treatment: str
    towns: list[str]
    status: str = "RECRUITING"
    phases: list[int] = []
    minimum_age: str | None = "18 Years"
    maximum_age: str | None = None
    inclusion: list[str] = []
    exclusion: list[str] = []
    closed_towns: list[str] = []


def seed_trials(session: Session, accounts: SeedAccounts) -> None:
    """Add the example trials, and the shortest town list, which loads fastest."""
    text = Path(__file__).with_name("trials.yaml").read_text(encoding="utf-8")
    examples = TypeAdapter(list[ExampleTrial]).validate_python(yaml.safe_load(text))
    studies = [_build_example(number, example) for number, example in enumerate(examples, start=1)]
    import_studies(session, studies, source_name="Linnet’s invented examples")
    replace_towns(session, minimum_population=15000)


def _build_example(number: int, example: ExampleTrial) -> Record:
    return build_study(
        f"EXAMPLE-{number:02}",
        title=f"{example.title} (example)",
        status=example.status,
        summary=f"{example.summary}\n\n{NOTICE}",
        conditions=[example.condition],
        treatments=[example.treatment],
        phases=example.phases,
        minimum_age=example.minimum_age,
        maximum_age=example.maximum_age,
        inclusion=example.inclusion + COMMON_INCLUSION,
        exclusion=example.exclusion + COMMON_EXCLUSION,
        sites=[
            *(build_site(town) for town in example.towns),
            *(build_site(town, "COMPLETED") for town in example.closed_towns),
        ],
        updated_on=get_date(-number).isoformat(),
    )

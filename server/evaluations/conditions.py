"""Scores the condition search: `python -m evaluations.conditions FILE`."""

import csv
from collections import Counter
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated

import typer

from dev.environment import apply_defaults
from dev.provisioning import check_services, delete_namespace, migrate_database
from linnet.conditions.loading import load_conditions
from linnet.conditions.schemas import ConditionMatch
from linnet.conditions.search import find_conditions
from linnet.database import open_session

SAMPLE_PATH = Path(__file__).with_name("condition_sample.tsv")


@dataclass(frozen=True)
class Case:
    query: str
    expected_prefixes: tuple[str, ...]
    kind: str

    def accepts_match(self, match: ConditionMatch) -> bool:
        return match.code.startswith(self.expected_prefixes)


def read_cases(path: Path) -> list[Case]:
    with path.open(encoding="utf-8-sig", newline="") as file:
        reader = csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE)
        rows = list(reader)
    if not rows or not all(row.get("query") and row.get("expected_prefixes") for row in rows):
        raise typer.BadParameter(f"{path} must have rows with query and expected_prefixes")
    return [
        Case(
            query=row["query"],
            expected_prefixes=tuple(row["expected_prefixes"].replace(",", " ").split()),
            kind=row.get("kind") or "all",
        )
        for row in rows
    ]


def evaluate_file(path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Score a tab-separated file with the columns query, expected_prefixes and optionally kind."""
    cases = read_cases(path)
    apply_defaults(api_port=8000, namespace="evaluation")
    check_services()
    delete_namespace()
    migrate_database()
    load_conditions()
    _report_scores(cases)
    delete_namespace()


def _report_scores(cases: list[Case]) -> None:
    top_1_count = 0
    top_3_counts = Counter[str]()
    with open_session() as session:
        for case in cases:
            matches = find_conditions(session, case.query)[:3]
            hits = [case.accepts_match(match) for match in matches]
            top_1_count += any(hits[:1])
            top_3_counts[case.kind] += any(hits)
            if not any(hits):
                actual = [f"{match.code} {match.label}" for match in matches]
                print(f"Miss: {case.query!r}: expected {case.expected_prefixes}, got {actual}")

    for kind, case_count in Counter(case.kind for case in cases).items():
        print(f"{kind}: {top_3_counts[kind]}/{case_count}")
    for name, hit_count in (("Top 1", top_1_count), ("Top 3", top_3_counts.total())):
        print(f"{name}: {hit_count}/{len(cases)} = {hit_count / len(cases):.1%}")


if __name__ == "__main__":
    typer.run(evaluate_file)

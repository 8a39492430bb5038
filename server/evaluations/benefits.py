"""Scores the benefits check against labelled households: python -m evaluations.benefits FILE"""

import json
from datetime import date
from pathlib import Path

import typer

from evaluations.benefit_households import build_request
from linnet.benefits.service import run_check


def evaluate_cases(path: Path) -> None:
    """Print each missing or wrongly listed benefit. Exit with status 1 if there is one."""
    labelled = json.loads(path.read_text(encoding="utf-8"))
    today = date.fromisoformat(labelled["evaluationDate"])
    cases = labelled["cases"]
    pass_count = missing_count = wrong_count = 0
    for case in cases:
        request = build_request(case["answers"] | case["answers"].get("otherFacts", {}))
        listed_ids = {item.id for item in run_check(request, today).items}
        missing_ids = sorted(set(case["expected"]) - listed_ids)
        wrong_ids = sorted(set(case["excluded"]) & listed_ids)
        missing_count += len(missing_ids)
        wrong_count += len(wrong_ids)
        if missing_ids or wrong_ids:
            print(f"{case['id']}: missing {missing_ids}, wrongly listed {wrong_ids}")
        else:
            pass_count += 1

    expected_count = sum(len(case["expected"]) for case in cases)
    excluded_count = sum(len(case["excluded"]) for case in cases)
    print(f"Households correct: {pass_count}/{len(cases)}")
    print(f"Expected benefits listed: {expected_count - missing_count}/{expected_count}")
    print(f"Excluded benefits listed: {wrong_count}/{excluded_count}")
    if pass_count < len(cases):
        raise typer.Exit(1)


if __name__ == "__main__":
    typer.run(evaluate_cases)

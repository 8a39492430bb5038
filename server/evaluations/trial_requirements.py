"""Scores requirement extraction: `python -m evaluations.trial_requirements STUDIES LABELS`."""

import csv
import sys
from collections import Counter
from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError

from linnet.trials.eligibility.criteria import parse_criteria
from linnet.trials.eligibility.requirements import RequirementKind, extract_requirements
from linnet.trials.importing.files import read_study_file
from linnet.trials.importing.registry import Study

MIN_PRECISION = 0.97
MIN_RECALL = 0.80
NO_REQUIREMENT = "any"
NOT_SCORED = "unclear"

FilePath = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]


def evaluate_requirements(studies_file: FilePath, labels_file: FilePath) -> None:
    """Compare what is extracted from STUDIES_FILE with LABELS_FILE.

    LABELS_FILE is tab-separated, with the column nct_id and one column for each requirement kind.
    """
    with labels_file.open(encoding="utf-8-sig", newline="") as file:
        labels_by_id = {row["nct_id"]: row for row in csv.DictReader(file, delimiter="\t")}
    values_by_id = _extract_values(studies_file, set(labels_by_id))
    if missing_ids := sorted(labels_by_id.keys() - values_by_id.keys()):
        sys.exit(f"{studies_file} has no valid record for: {', '.join(missing_ids)}")

    counts_by_kind = {kind: Counter[str]() for kind in RequirementKind}
    for trial_id, labels in labels_by_id.items():
        for kind, counts in counts_by_kind.items():
            expected, actual = labels[kind], values_by_id[trial_id].get(kind, NO_REQUIREMENT)
            if expected == NOT_SCORED:
                continue
            counts["labelled"] += expected != NO_REQUIREMENT
            counts["extracted"] += actual != NO_REQUIREMENT
            counts["correct"] += actual == expected != NO_REQUIREMENT
            if actual != expected:
                print(f"{trial_id} {kind}: expected {expected}, extracted {actual}")

    print()
    for kind, counts in counts_by_kind.items():
        _report_scores(kind, counts)
    precision, recall = _report_scores("all", sum(counts_by_kind.values(), Counter()))
    if precision < MIN_PRECISION or recall < MIN_RECALL:
        sys.exit(f"Below the targets: {MIN_PRECISION:.0%} precision and {MIN_RECALL:.0%} recall")


def _extract_values(path: Path, trial_ids: set[str]) -> dict[str, dict[RequirementKind, str]]:
    values_by_id = {}
    for study in read_study_file(path):
        try:
            protocol = Study.model_validate(study).protocol_section
        except ValidationError:
            continue
        identification = protocol.identification_module
        if identification.nct_id in trial_ids:
            criteria = parse_criteria(protocol.eligibility_module.eligibility_criteria)
            requirements = extract_requirements(criteria, identification.titles)
            values_by_id[identification.nct_id] = {item.kind: item.value for item in requirements}
    return values_by_id


def _report_scores(name: str, counts: Counter[str]) -> tuple[float, float]:
    correct, extracted, labelled = counts["correct"], counts["extracted"], counts["labelled"]
    precision = correct / extracted if extracted else 1
    recall = correct / labelled if labelled else 1
    print(
        f"{name:<18} precision {precision:6.1%} ({correct}/{extracted})"
        f"  recall {recall:6.1%} ({correct}/{labelled})"
    )
    return precision, recall


if __name__ == "__main__":
    typer.run(evaluate_requirements)

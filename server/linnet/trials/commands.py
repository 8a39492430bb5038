import sys
from pathlib import Path
from typing import Annotated

import typer

from linnet.database import open_session
from linnet.trials.importing.files import read_study_file
from linnet.trials.importing.importer import TrialImportError, import_studies


def import_trials(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    replace: Annotated[
        bool, typer.Option("--replace", help="Stop listing the trials that are not in FILE.")
    ] = False,
) -> None:
    """Add or update trials from a ClinicalTrials.gov JSON file, plain or gzipped."""
    try:
        with open_session() as session:
            report = import_studies(session, read_study_file(file), unlist_missing=replace)
    except TrialImportError as error:
        sys.exit(f"Import failed, and nothing was changed. {error}")
    for record, reason in report.skip_reasons.items():
        print(f"Skipped {record}: {reason}", file=sys.stderr)
    print(f"Imported {len(report.imported_ids)} trials; skipped {len(report.skip_reasons)}.")

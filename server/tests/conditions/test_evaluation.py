import pytest
import typer

from evaluations.conditions import SAMPLE_PATH, Case, read_cases
from linnet.conditions.search import find_conditions
from linnet.database import open_session


def test_95_percent_of_the_sample_has_an_expected_code_in_the_top_3():
    cases = read_cases(SAMPLE_PATH)

    with open_session() as session:
        hit_count = sum(
            any(map(case.accepts_match, find_conditions(session, case.query)[:3])) for case in cases
        )

    assert hit_count / len(cases) >= 0.95


def test_file_saved_by_a_spreadsheet_is_read(tmp_path):
    path = tmp_path / "queries.tsv"
    path.write_text("query\texpected_prefixes\r\nfits\tR56, G40\r\n", encoding="utf-8-sig")

    assert read_cases(path) == [Case("fits", ("R56", "G40"), kind="all")]


def test_file_without_expected_prefixes_is_refused(tmp_path):
    path = tmp_path / "queries.tsv"
    path.write_text("query\nfits\n")

    with pytest.raises(typer.BadParameter, match="expected_prefixes"):
        read_cases(path)

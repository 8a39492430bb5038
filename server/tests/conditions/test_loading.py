import shutil
import subprocess
import sys
from unittest.mock import Mock

import pytest
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session
from typer.testing import CliRunner

from linnet import cli, preparation
from linnet.conditions import sources
from linnet.conditions.loading import load_conditions
from linnet.conditions.models import CatalogueVersion, ConditionCode
from linnet.conditions.search import find_conditions
from linnet.database import get_engine, open_session
from linnet.errors import ServiceUnavailableError


@pytest.fixture
def add_synonym_line(tmp_path, monkeypatch):
    data_directory = shutil.copytree(sources.DATA_DIRECTORY, tmp_path / "data")
    monkeypatch.setattr(sources, "DATA_DIRECTORY", data_directory)

    def append_line(*fields):
        with (data_directory / "synonyms.tsv").open("a") as file:
            print(*fields, sep="\t", file=file)

    return append_line


def test_whole_classification_is_loaded():
    with open_session() as session:
        assert session.scalar(select(func.count(ConditionCode.code))) > 98_000


def test_unchanged_data_is_not_loaded_again(monkeypatch):
    monkeypatch.setattr(sources, "read_official_entries", Mock())

    load_conditions()

    sources.read_official_entries.assert_not_called()


def test_new_synonym_is_found_after_loading_again(add_synonym_line, search_conditions):
    add_synonym_line("B26.9", "other", "Mumps", "branks")

    load_conditions()

    assert search_conditions("branks")[0]["code"] == "B26.9"


def test_synonym_with_an_unknown_code_is_refused(add_synonym_line):
    add_synonym_line("G40.7X", "other", "Invented")

    with pytest.raises(ValueError, match=r"not in ICD-10-CM: G40\.7X"):
        load_conditions()


def test_search_reports_a_catalogue_that_was_never_loaded():
    with Session(get_engine()) as uncommitted_session:
        uncommitted_session.execute(delete(CatalogueVersion))

        with pytest.raises(ServiceUnavailableError, match="prepare-database"):
            find_conditions(uncommitted_session, "qwerty")


def test_prepare_database_loads_a_missing_catalogue(monkeypatch, search_conditions):
    monkeypatch.setattr(preparation, "load_towns", Mock())
    with open_session() as session:
        session.execute(delete(CatalogueVersion))
        session.execute(delete(ConditionCode))

    CliRunner().invoke(cli.app, ["prepare-database"], catch_exceptions=False)

    assert search_conditions("asthma")[0]["code"] == "J45.909"


def test_application_does_not_import_the_classification():
    script = "import sys, linnet.cli, linnet.main; print('simple_icd_10_cm' in sys.modules)"

    assert subprocess.check_output([sys.executable, "-c", script], text=True) == "False\n"


def test_everyday_labels_are_unique():
    labels = [entry.label for entry in sources.read_everyday_entries()]

    assert sorted(labels) == sorted(set(labels))

import codecs
import gzip
import json

import pytest
from typer.testing import CliRunner

from dev.studies import build_site, build_study
from linnet.cli import app
from linnet.trials.importing.importer import BATCH_SIZE


def encode_page(*studies):
    return json.dumps({"studies": studies}).encode()


@pytest.fixture
def import_file(tmp_path):
    def run_command(content, *options):
        path = tmp_path / "studies"
        path.write_bytes(content)
        return CliRunner().invoke(app, ["import-trials", str(path), *options])

    return run_command


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(encode_page(build_study("A")), id="API page"),
        pytest.param(gzip.compress(encode_page(build_study("A"))), id="gzip"),
        pytest.param(json.dumps([build_study("A")]).encode(), id="array"),
        pytest.param(codecs.BOM_UTF8 + encode_page(build_study("A")), id="byte order mark"),
    ],
)
def test_imports_each_file_format(import_file, search_ids, content):
    import_file(content)

    assert search_ids() == ["A"]


def test_repeated_import_changes_nothing(import_file, search_trials):
    content = encode_page(build_study("A", sites=[build_site("Leeds")]), build_study("B"))
    import_file(content)
    expected = search_trials()

    result = import_file(content)

    assert result.exit_code == 0
    assert search_trials() == expected


def test_later_record_replaces_earlier_one(import_file, search_trials):
    import_file(encode_page(build_study("A", title="Old")))

    import_file(encode_page(build_study("A", title="Newer"), build_study("A", title="Newest")))

    assert [item["title"] for item in search_trials()["items"]] == ["Newest"]


@pytest.mark.parametrize(
    ("record", "expected_message"),
    [
        (build_study("B", minimum_age="eighteen"), "Skipped B: "),
        (build_study("B", title=""), "Skipped B: "),
        ({"protocolSection": {}}, "Skipped record 1: "),
        (None, "Skipped record 1: "),
    ],
)
def test_invalid_record_is_reported_and_skipped(import_file, search_ids, record, expected_message):
    result = import_file(encode_page(record, build_study("A")))

    assert expected_message in result.stderr
    assert search_ids() == ["A"]


LARGE_PAGE = encode_page(*(build_study(f"B{index}") for index in range(2 * BATCH_SIZE)))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(LARGE_PAGE[:-50], id="truncated after one batch"),
        pytest.param(gzip.compress(LARGE_PAGE)[:-50], id="truncated gzip"),
        pytest.param(b"", id="empty"),
        pytest.param(b"NCT Number,Study Title", id="CSV"),
        pytest.param(encode_page(), id="no studies"),
    ],
)
def test_failed_import_keeps_the_old_trials(import_file, search_ids, content):
    import_file(encode_page(build_study("A")))

    result = import_file(content, "--replace")

    assert result.exit_code == 1
    assert "nothing was changed" in result.output
    assert search_ids() == ["A"]


def test_second_file_adds_to_the_first(import_file, search_ids):
    import_file(encode_page(build_study("A")))

    import_file(encode_page(build_study("B")))

    assert search_ids() == ["A", "B"]


def test_replace_unlists_absent_trials(import_file, search_ids):
    import_file(encode_page(build_study("A")))

    import_file(encode_page(build_study("B")), "--replace")

    assert search_ids(includeClosed=True) == ["B"]


def test_replace_keeps_a_trial_whose_new_record_is_invalid(import_file, search_ids):
    import_file(encode_page(build_study("A")))

    import_file(encode_page(build_study("A", minimum_age="?"), build_study("B")), "--replace")

    assert search_ids() == ["A", "B"]


def test_source_is_dated_by_the_newest_record(import_file, search_trials):
    import_file(
        encode_page(build_study("A", updated_on="2025-03"), build_study("B", updated_on="2024"))
    )

    assert search_trials()["source"] == {"name": "ClinicalTrials.gov", "updatedOn": "2025-03-01"}

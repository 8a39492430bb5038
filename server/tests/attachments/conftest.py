import pytest

from linnet.settings import get_settings


@pytest.fixture(autouse=True)
def storage_directory(monkeypatch, tmp_path):
    monkeypatch.setattr(get_settings(), "attachment_storage_url", str(tmp_path))
    return tmp_path


@pytest.fixture
def list_stored_files(storage_directory):
    return lambda: [path for path in storage_directory.rglob("*") if path.is_file()]

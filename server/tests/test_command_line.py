import subprocess
import sys

import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from benchmarks.environment import SERVER_DIRECTORY, build_environment
from mauka.database import ALEMBIC_INI_PATH
from mauka.errors import CommandError
from mauka.settings import Settings, get_settings


def run_migrate(database_url):
    return subprocess.run(
        [sys.executable, "-m", "mauka", "migrate"],
        cwd=SERVER_DIRECTORY,
        env=build_environment(database_url),
        capture_output=True,
        text=True,
    )


@pytest.fixture
def env_file(tmp_path, monkeypatch):
    path = tmp_path / ".env"
    monkeypatch.delenv("DATABASE_URL", raising=False)
    monkeypatch.setitem(Settings.model_config, "env_file", path)
    get_settings.cache_clear()
    yield path
    get_settings.cache_clear()


def test_migrate_accepts_an_up_to_date_database(database_url):
    result = run_migrate(database_url)

    assert result.stdout == f"The database {make_url(database_url).database} is up to date.\n"


def test_unreachable_database_gives_one_line(tmp_path):
    result = run_migrate(f"postgresql:///mauka?host={tmp_path}")

    assert result.returncode == 1
    assert result.stderr.startswith("Error: Cannot use PostgreSQL.")
    assert len(result.stderr.splitlines()) == 1


def test_invalid_database_url_gives_one_line_without_the_password():
    result = run_migrate("mysql://user:secret@localhost/mauka")

    assert result.stderr.startswith("Error: DATABASE_URL is invalid")
    assert len(result.stderr.splitlines()) == 1
    assert "secret" not in result.stderr


def test_missing_database_url_is_named(env_file):
    with pytest.raises(CommandError, match="DATABASE_URL is not set"):
        get_settings()


def test_env_file_saved_on_windows_is_read(env_file):
    env_file.write_bytes(b"\xef\xbb\xbfDATABASE_URL=postgresql:///mauka\r\n")

    assert get_settings().database_url == "postgresql:///mauka"


def test_env_file_in_utf16_names_the_expected_encoding(env_file):
    env_file.write_text("DATABASE_URL=postgresql:///mauka", encoding="utf-16")

    with pytest.raises(CommandError, match="Save it as UTF-8"):
        get_settings()


def test_infinite_refresh_interval_is_named(env_file):
    env_file.write_text("DATABASE_URL=postgresql:///mauka\nLOAN_REFRESH_HOURS=inf")

    with pytest.raises(CommandError, match="LOAN_REFRESH_HOURS is invalid"):
        get_settings()


def test_migrations_match_the_tables(migrated_engine):
    config = Config(ALEMBIC_INI_PATH)
    with migrated_engine.connect() as connection:
        config.attributes["connection"] = connection
        command.check(config)

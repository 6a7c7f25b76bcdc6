import json
import queue

import pytest
from apscheduler.events import EVENT_JOB_EXECUTED
from apscheduler.schedulers.background import BackgroundScheduler
from sqlmodel import Session

from mauka.bundled_files import LOAN_TABLES_PATH
from mauka.cli import run_scheduler
from mauka.database import create_database_engine
from mauka.errors import CommandError
from mauka.loans.refresh import refresh_loan_tables, schedule_loan_refresh
from mauka.loans.repository import read_loan_tables, replace_loan_tables
from mauka.loans.table_file import read_loan_table_file
from mauka.settings import Settings

BUNDLED_TABLES = read_loan_table_file(LOAN_TABLES_PATH)
SCHEME = json.loads(LOAN_TABLES_PATH.read_bytes())["schemes"][0]
JOB_TIMEOUT_S = 30


def format_table(*changes):
    schemes = [SCHEME | change for change in changes]
    return json.dumps({"asOf": "2027-04-01", "schemes": schemes}, indent=2, ensure_ascii=False)


def seed_bundled_table(engine):
    with Session(engine) as session, session.begin():
        replace_loan_tables(session, BUNDLED_TABLES, is_bundled=True)


def read_stored_table(engine):
    with Session(engine) as session:
        return read_loan_tables(session)


@pytest.fixture
def table_path(engine, tmp_path):
    """A valid table with one scheme, beside a database that holds the bundled table."""
    seed_bundled_table(engine)
    table_path = tmp_path / "loans.json"
    table_path.write_text(format_table({"maxAmount": 75_000}), encoding="utf-8")
    return table_path


def test_file_replaces_the_table(engine, table_path):
    refresh_loan_tables(engine, str(table_path))
    tables = read_stored_table(engine)
    assert str(tables.as_of) == "2027-04-01"
    assert [scheme.max_amount for scheme in tables.schemes] == [75_000]


def test_url_replaces_the_table(engine, table_path, server_url):
    refresh_loan_tables(engine, f"{server_url}/{table_path.name}")
    assert read_stored_table(engine) == read_loan_table_file(table_path)


def test_seeding_keeps_the_operators_table(engine, table_path):
    refresh_loan_tables(engine, str(table_path))
    seed_bundled_table(engine)
    assert read_stored_table(engine) == read_loan_table_file(table_path)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_table_saved_on_windows_reads_the_same(tmp_path, encoding):
    table_path = tmp_path / "loans.json"
    table_path.write_text(LOAN_TABLES_PATH.read_text("utf-8"), encoding=encoding, newline="\r\n")
    assert read_loan_table_file(table_path) == BUNDLED_TABLES


def test_failed_download_keeps_the_table(engine, table_path, server_url, caplog):
    refresh_loan_tables(engine, f"{server_url}/missing.json")
    assert read_stored_table(engine) == BUNDLED_TABLES
    assert "HTTP 404" in caplog.text


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b"<html>Maintenance</html>", "as JSON"),
        (format_table({}).encode()[:200], "as JSON"),
        (b'{"name": "Caf\xe9"}', "Save it as UTF-8"),
        (format_table().encode(), "at least 1 item"),
        (format_table({}, {}).encode(), "repeated scheme ids: mudra-shishu"),
        (format_table({"minAmount": 60_000}).encode(), "minAmount 60000 exceeds maxAmount 50000"),
        (format_table({"maxAmount": 10**12}).encode(), "schemes.0.maxAmount"),
        (format_table({"stateCode": "IN-XX"}).encode(), "unknown state code 'IN-XX'"),
        (format_table({"officialSite": "javascript:go()"}).encode(), "schemes.0.officialSite"),
    ],
)
def test_invalid_table_keeps_the_current_one(engine, table_path, caplog, content, message):
    table_path.write_bytes(content)
    refresh_loan_tables(engine, str(table_path))
    assert read_stored_table(engine) == BUNDLED_TABLES
    assert message in caplog.text


def test_database_failure_is_logged(table_path, database_url, caplog):
    refresh_loan_tables(create_database_engine(f"{database_url}_absent"), str(table_path))
    assert "Kept the current loan table" in caplog.text


def test_scheduler_loads_at_start_and_repeats(engine, table_path):
    scheduler = BackgroundScheduler()
    events = queue.Queue()
    scheduler.add_listener(events.put, EVENT_JOB_EXECUTED)
    schedule_loan_refresh(scheduler, engine, str(table_path), interval_hours=6)
    scheduler.start()
    events.get(timeout=JOB_TIMEOUT_S)
    [job] = scheduler.get_jobs()
    scheduler.shutdown()
    assert read_stored_table(engine) == read_loan_table_file(table_path)
    assert job.trigger.interval.total_seconds() == 6 * 3600


def test_scheduler_without_a_source_names_the_setting(database_url, monkeypatch):
    settings = Settings(database_url=database_url, loan_table_source=None)
    monkeypatch.setattr("mauka.settings.get_settings", lambda: settings)
    with pytest.raises(CommandError, match="LOAN_TABLE_SOURCE is not set"):
        run_scheduler.run_scheduler()

"""Shared fixtures. The database is a throwaway on the DATABASE_URL server, emptied per test."""

import threading
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler

import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session, SQLModel
from typer.testing import CliRunner

from mauka.__main__ import app as cli_app
from mauka.api.application import create_app
from mauka.database import create_database_engine, create_temporary_database
from mauka.settings import Settings, get_settings

POLL_INTERVAL_S = 0.01


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(get_settings().database_url) as url:
        yield url


@pytest.fixture(scope="session")
def migrated_engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(migrated_engine):
    yield migrated_engine
    with migrated_engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def session(engine):
    with Session(engine) as session:
        yield session


@pytest.fixture
def client(engine, database_url):
    """An API client, which sees only committed rows."""
    with TestClient(create_app(Settings(database_url=database_url))) as client:
        yield client


@pytest.fixture
def run_command(engine, monkeypatch):
    """Run a command of `python -m mauka` in this process, and return its output."""
    monkeypatch.setattr("mauka.database.create_database_engine", lambda _url: engine)

    def invoke_command(*arguments):
        return CliRunner().invoke(cli_app, list(map(str, arguments)), catch_exceptions=False).output

    return invoke_command


@pytest.fixture
def server_url(tmp_path):
    """Serves `tmp_path` over HTTP."""
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        threading.Thread(target=server.serve_forever, args=[POLL_INTERVAL_S], daemon=True).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()

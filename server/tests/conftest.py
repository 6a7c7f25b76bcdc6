"""A throwaway database on the DATABASE_URL server, emptied after each test."""

import uuid

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url, text
from sqlmodel import Session, SQLModel

from mauka.api.application import create_app
from mauka.database import create_database_engine, upgrade_schema
from mauka.settings import Settings, get_settings


@pytest.fixture(scope="session")
def database_url():
    server_url = make_url(get_settings().database_url)
    name = f"mauka_test_{uuid.uuid4().hex}"
    admin_url = server_url.set(database="postgres").render_as_string(hide_password=False)
    admin_engine = create_database_engine(admin_url)
    with admin_engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        yield server_url.set(database=name).render_as_string(hide_password=False)
        connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


@pytest.fixture(scope="session")
def migrated_engine(database_url):
    engine = create_database_engine(database_url)
    upgrade_schema(engine)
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

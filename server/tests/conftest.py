"""A throwaway database on the DATABASE_URL server, emptied after each test."""

import uuid

import pytest
from sqlalchemy import make_url, text
from sqlmodel import Session, SQLModel

from mauka.database import create_database_engine, upgrade_schema
from mauka.settings import get_settings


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

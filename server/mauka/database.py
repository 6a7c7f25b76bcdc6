"""Creation of engines and databases, and schema migration."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any

from sqlalchemy import URL, Connection, Engine, NullPool, make_url, text
from sqlalchemy.exc import OperationalError
from sqlmodel import create_engine

from mauka.settings import get_settings

ALEMBIC_INI_PATH = Path(__file__).parents[1] / "alembic.ini"
MAINTENANCE_DATABASE = "postgres"
CONNECT_TIMEOUT_S = 3
TERMINATE_OWN_SESSIONS = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = :name AND usename = current_user
""")


def create_database_engine(database_url: str, **options: Any) -> Engine:
    """Return an engine for `database_url`; `options` are those of `create_engine`."""
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    if "connect_timeout" not in url.query:
        url = url.update_query_dict({"connect_timeout": str(CONNECT_TIMEOUT_S)})
    return create_engine(url, **{"pool_pre_ping": True, "hide_parameters": True, **options})


def create_configured_engine() -> Engine:
    """Return an engine for DATABASE_URL."""
    return create_database_engine(get_settings().database_url)


@contextmanager
def connect_to_maintenance_database(url: URL) -> Iterator[Connection]:
    maintenance_url = url.set(database=MAINTENANCE_DATABASE)
    engine = create_engine(maintenance_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        yield connection


def create_database_if_absent(engine: Engine) -> None:
    """Create the engine's database. Only then is access to the maintenance database needed."""
    try:
        engine.connect().close()
    except OperationalError:
        name = engine.url.database or ""
        with connect_to_maintenance_database(engine.url) as connection:
            query = text("SELECT 1 FROM pg_database WHERE datname = :name")
            if connection.scalar(query, {"name": name}):
                raise
            quoted_name = engine.dialect.identifier_preparer.quote_identifier(name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'"
            )


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of `server_url`, then drop it."""
    name = f"mauka_temporary_{uuid.uuid4().hex}"
    url = make_url(server_url).set(database=name).render_as_string(hide_password=False)
    engine = create_database_engine(url, poolclass=NullPool)
    create_database_if_absent(engine)
    try:
        upgrade_schema(engine)
        yield url
    finally:
        with connect_to_maintenance_database(engine.url) as connection:
            # WITH (FORCE) would also signal autovacuum, which only a superuser may do.
            connection.execute(TERMINATE_OWN_SESSIONS, {"name": name})
            connection.exec_driver_sql(f"DROP DATABASE {name}")


def upgrade_schema(engine: Engine) -> None:
    """Apply all pending migrations."""
    # Imported here so that the API and the imports start without Alembic.
    from alembic import command
    from alembic.config import Config

    config = Config(ALEMBIC_INI_PATH)
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")

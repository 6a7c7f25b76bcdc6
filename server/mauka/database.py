"""Engine creation and schema migration."""

from pathlib import Path
from typing import Any

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, make_url, text
from sqlalchemy.exc import OperationalError
from sqlmodel import create_engine

ALEMBIC_INI_PATH = Path(__file__).parents[1] / "alembic.ini"
MAINTENANCE_DATABASE = "postgres"
CONNECT_TIMEOUT_S = 3


def create_database_engine(database_url: str, **options: Any) -> Engine:
    """Return an engine for `database_url`; `options` are those of `create_engine`."""
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    url = url.update_query_dict({"connect_timeout": str(CONNECT_TIMEOUT_S), **url.query})
    return create_engine(url, pool_pre_ping=True, hide_parameters=True, **options)


def create_database_if_absent(engine: Engine) -> None:
    """Create the engine's database. Only then is access to the maintenance database needed."""
    try:
        engine.connect().close()
    except OperationalError:
        if not create_database(engine):
            raise


def create_database(engine: Engine) -> bool:
    """Return False if the engine's database exists already."""
    name = engine.url.database or ""
    maintenance_engine = create_engine(
        engine.url.set(database=MAINTENANCE_DATABASE), isolation_level="AUTOCOMMIT"
    )
    with maintenance_engine.connect() as connection:
        query = text("SELECT FROM pg_database WHERE datname = :name")
        is_absent = connection.execute(query, {"name": name}).first() is None
        if is_absent:
            quoted_name = engine.dialect.identifier_preparer.quote_identifier(name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'"
            )
    maintenance_engine.dispose()
    return is_absent


def upgrade_schema(engine: Engine) -> None:
    """Apply all pending migrations."""
    config = Config(ALEMBIC_INI_PATH)
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")

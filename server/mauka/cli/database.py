"""The `migrate` command, and the engine that every command uses."""

from sqlalchemy import Engine

from mauka.database import create_database_engine, create_database_if_absent, upgrade_schema
from mauka.settings import get_settings


def create_cli_engine() -> Engine:
    return create_database_engine(get_settings().database_url)


def migrate_database() -> None:
    """Create the DATABASE_URL database if it is absent, and bring its schema up to date."""
    engine = create_cli_engine()
    create_database_if_absent(engine)
    upgrade_schema(engine)
    print(f"The database {engine.url.database} is up to date.")

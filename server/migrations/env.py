"""Runs migrations on the caller's connection, or on DATABASE_URL from the command line."""

from alembic import context
from sqlalchemy import Connection
from sqlmodel import SQLModel

from mauka.database import create_configured_engine
from mauka.tables import brands, loans, localities, map_data, population  # noqa: F401


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_configured_engine().begin() as cli_connection:
        run_migrations(cli_connection)

"""Engine creation and schema migration."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, make_url
from sqlmodel import create_engine

ALEMBIC_INI_PATH = Path(__file__).parents[1] / "alembic.ini"


def create_database_engine(database_url: str) -> Engine:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return create_engine(url, pool_pre_ping=True, hide_parameters=True)


def upgrade_schema(engine: Engine) -> None:
    """Apply all pending migrations."""
    config = Config(ALEMBIC_INI_PATH)
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")

"""Reloads the loan table from the operator's file or URL on a schedule."""

import logging
from datetime import UTC, datetime

from apscheduler.schedulers.base import BaseScheduler
from rich.progress import Progress
from sqlalchemy import Engine
from sqlalchemy.exc import DBAPIError
from sqlmodel import Session

from mauka.errors import CommandError
from mauka.importer.sources import open_source
from mauka.loans.repository import replace_loan_tables
from mauka.loans.table_file import read_loan_table_file

logger = logging.getLogger(__name__)


def refresh_loan_tables(engine: Engine, source: str) -> None:
    """Load `source` in one transaction. A failure is logged and keeps the current table."""
    try:
        with open_source(source, Progress(disable=True)) as path:
            tables = read_loan_table_file(path)
        with Session(engine) as session, session.begin():
            replace_loan_tables(session, tables, is_bundled=False)
    except (CommandError, DBAPIError) as error:
        logger.error("Kept the current loan table. %s", str(error).partition("\n")[0])
    else:
        logger.info("Loaded %d loan schemes as of %s.", len(tables.schemes), tables.as_of)


def schedule_loan_refresh(
    scheduler: BaseScheduler, engine: Engine, source: str, interval_hours: float
) -> None:
    """Refresh when `scheduler` starts, then every `interval_hours`."""
    scheduler.add_job(
        refresh_loan_tables,
        "interval",
        args=(engine, source),
        hours=interval_hours,
        next_run_time=datetime.now(UTC),
        # A run that comes late, as after a suspended machine, still happens.
        misfire_grace_time=None,
    )

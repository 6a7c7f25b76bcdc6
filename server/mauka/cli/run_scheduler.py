"""The `run-scheduler` command."""

import logging
from contextlib import suppress
from datetime import UTC

from mauka.cli.database import create_cli_engine
from mauka.errors import CommandError
from mauka.settings import get_settings


def run_scheduler() -> None:
    """Reload the loan table from LOAN_TABLE_SOURCE now, then every LOAN_REFRESH_HOURS."""
    # Imported here so that the other commands start without APScheduler.
    from apscheduler.schedulers.blocking import BlockingScheduler

    from mauka.loans.refresh import schedule_loan_refresh

    settings = get_settings()
    if settings.loan_table_source is None:
        raise CommandError("LOAN_TABLE_SOURCE is not set. Set it to a loan table's path or URL.")
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("mauka").setLevel(logging.INFO)
    scheduler = BlockingScheduler(timezone=UTC)
    schedule_loan_refresh(
        scheduler, create_cli_engine(), settings.loan_table_source, settings.loan_refresh_hours
    )
    with suppress(KeyboardInterrupt):
        scheduler.start()

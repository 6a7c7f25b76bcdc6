"""The `run-scheduler` command."""

import logging
from contextlib import suppress
from datetime import UTC

from mauka.errors import CommandError


def run_scheduler() -> None:
    """Reload the loan table from LOAN_TABLE_SOURCE now, then every LOAN_REFRESH_HOURS."""
    from apscheduler.schedulers.blocking import BlockingScheduler

    from mauka.database import create_configured_engine
    from mauka.loans.refresh import schedule_loan_refresh
    from mauka.settings import get_settings

    settings = get_settings()
    if settings.loan_table_source is None:
        raise CommandError("LOAN_TABLE_SOURCE is not set. Set it to a loan table's path or URL.")
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("mauka").setLevel(logging.INFO)
    scheduler = BlockingScheduler(timezone=UTC)
    schedule_loan_refresh(
        scheduler,
        create_configured_engine(),
        settings.loan_table_source,
        settings.loan_refresh_hours,
    )
    with suppress(KeyboardInterrupt):
        scheduler.start()

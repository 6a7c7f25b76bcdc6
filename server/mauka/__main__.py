"""The command line: `python -m mauka COMMAND`."""

import sys

import typer
from psycopg import OperationalError
from psycopg.errors import InsufficientPrivilege, UndefinedTable
from sqlalchemy.exc import DBAPIError

from mauka.cli.database import migrate_database
from mauka.cli.import_osm import import_osm
from mauka.cli.import_population import import_population
from mauka.cli.run_scheduler import run_scheduler
from mauka.cli.seed_reference_data import seed_reference_data
from mauka.errors import CommandError

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.command("migrate")(migrate_database)
app.command("import-osm")(import_osm)
app.command("import-population")(import_population)
app.command("seed-reference-data")(seed_reference_data)
app.command("run-scheduler")(run_scheduler)


@app.callback()
def describe_cli() -> None:
    """Prepare and load Mauka's database, which DATABASE_URL names."""


def describe_error(error: BaseException | None) -> str | None:
    """Return the message for an error that the operator can correct, or None for a defect."""
    match error:
        case CommandError():
            return str(error)
        case DBAPIError():
            return describe_error(error.orig)
        case UndefinedTable():
            return "The database has no schema. Run `python -m mauka migrate` first."
        case OperationalError() | InsufficientPrivilege():
            cause = str(error).partition("\n")[0]
            return f"Cannot use PostgreSQL. Check that it is running, and DATABASE_URL ({cause})."
    return None


def run_cli() -> None:
    try:
        app()
    except Exception as error:
        message = describe_error(error)
        if message is None:
            raise
        sys.exit(f"Error: {' '.join(message.split())}")


if __name__ == "__main__":
    run_cli()

"""The command line: `python -m mauka COMMAND`."""

import gc
import sys

import typer

from mauka.cli.import_osm import import_osm
from mauka.cli.import_population import import_population
from mauka.cli.migrate import migrate_database
from mauka.cli.run_scheduler import run_scheduler
from mauka.cli.seed_reference_data import seed_reference_data

GC_ALLOCATION_THRESHOLD = 100_000

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.command("migrate")(migrate_database)
app.command("import-osm")(import_osm)
app.command("import-population")(import_population)
app.command("seed-reference-data")(seed_reference_data)
app.command("run-scheduler")(run_scheduler)


@app.callback()
def describe_cli() -> None:
    """Prepare and load Mauka's database, which DATABASE_URL names."""


def run_cli() -> None:
    # An import allocates millions of long-lived objects, which frequent collections would rescan.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    try:
        app()
    except Exception as error:
        from mauka.cli.errors import describe_error

        message = describe_error(error)
        if message is None:
            raise
        sys.exit(f"Error: {' '.join(message.split())}")


if __name__ == "__main__":
    run_cli()

"""The `seed-reference-data` command."""

from mauka.cli.database import create_cli_engine
from mauka.importer import reference_data


def seed_reference_data() -> None:
    """Load the bundled population grid, towns, franchise brands and loan schemes."""
    reference_data.seed_reference_data(create_cli_engine())
    print("The reference data is up to date.")

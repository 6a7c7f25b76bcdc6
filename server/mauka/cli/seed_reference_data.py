"""The `seed-reference-data` command."""


def seed_reference_data() -> None:
    """Load the bundled population grid, towns, franchise brands and loan schemes."""
    from mauka.database import create_configured_engine
    from mauka.importer import reference_data

    reference_data.seed_reference_data(create_configured_engine())
    print("The reference data is up to date.")

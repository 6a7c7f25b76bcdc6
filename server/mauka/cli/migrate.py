"""The `migrate` command."""


def migrate_database() -> None:
    """Create the DATABASE_URL database if it is absent, and bring its schema up to date."""
    from mauka.database import create_configured_engine, create_database_if_absent, upgrade_schema

    engine = create_configured_engine()
    create_database_if_absent(engine)
    upgrade_schema(engine)
    print(f"The database {engine.url.database} is up to date.")

"""The `import-population` command."""

from typing import Annotated

import typer

# The publishers' file names start with these.
LABELS_BY_PREFIX = {
    "ghs_pop": "GHS-POP, European Commission",
    "ind_pop": "WorldPop",
    "ind_ppp": "WorldPop",
}
DEFAULT_LABEL = "Imported population grid"


def import_population(
    sources: Annotated[
        list[str],
        typer.Argument(metavar="SOURCE...", help="Paths or URLs of GeoTIFFs, zipped or not."),
    ],
    label: Annotated[str | None, typer.Option(help="The source's name, as users see it.")] = None,
    should_skip_unchanged: Annotated[
        bool, typer.Option("--skip-unchanged", help="Do nothing if these sources are loaded.")
    ] = False,
) -> None:
    """Replace the population grid with rasters of people per cell, in EPSG:4326."""
    from sqlmodel import Session

    from mauka.database import create_configured_engine
    from mauka.importer.datasets import describe_dataset, is_dataset_loaded
    from mauka.importer.sources import create_progress, get_file_name
    from mauka.tables.population import DatasetName

    label = label or get_default_label(get_file_name(sources[0]))
    dataset = describe_dataset(DatasetName.IMPORTED_POPULATION, label, sources)
    with Session(create_configured_engine()) as session:
        # This also reports an unusable database before a long download.
        if is_dataset_loaded(session, dataset) and should_skip_unchanged:
            print("The population grid is already imported.")
            return
        session.rollback()
        # Imported here so that skipping does not wait for SciPy to load.
        from mauka.importer.population import read_sources, store_population_grid

        with create_progress() as progress:
            population = store_population_grid(session, dataset, read_sources(sources, progress))
        session.commit()
    print(f'Imported {population:,} people, credited as "{label}".')


def get_default_label(file_name: str) -> str:
    file_name = file_name.lower()
    labels = (label for prefix, label in LABELS_BY_PREFIX.items() if file_name.startswith(prefix))
    return next(labels, DEFAULT_LABEL)

"""The `import-osm` command."""

from typing import Annotated

import typer
from sqlalchemy import Engine
from sqlmodel import Session

from mauka.cli.database import create_cli_engine
from mauka.errors import CommandError
from mauka.importer.download import create_progress, get_source_fingerprint
from mauka.importer.osm.regions import has_real_import, is_imported


def import_osm(
    sources: Annotated[
        list[str],
        typer.Argument(metavar="SOURCE...", help="Paths or URLs of .osm.pbf or .osm files."),
    ],
    region: Annotated[
        str | None, typer.Option(help="The region's name. Default: taken from the file name.")
    ] = None,
    is_sample: Annotated[
        bool, typer.Option("--sample", help="Load as sample data, unless real data is present.")
    ] = False,
    should_skip_unchanged: Annotated[
        bool, typer.Option("--skip-unchanged", help="Skip a source that is already imported.")
    ] = False,
) -> None:
    """Import shops, points of interest and localities from OpenStreetMap extracts."""
    if len(sources) > 1 and (region or is_sample):
        raise CommandError(f"--region and --sample take one SOURCE, but got {len(sources)}.")
    engine = create_cli_engine()
    # This also reports an unusable database before a long download and read.
    with Session(engine) as session:
        has_real_data = has_real_import(session)
    for source in sources:
        if is_sample and has_real_data:
            print("The database holds real map data, so sample data is not loaded.")
        elif should_skip_unchanged and is_imported(engine, get_source_fingerprint(source)):
            print(f"{source} is already imported.")
        else:
            run_import(engine, source, region, is_sample)


def run_import(engine: Engine, source: str, region: str | None, is_sample: bool) -> None:
    # Imported here so that skipping a source does not wait for SciPy and Shapely to load.
    from mauka.importer.osm.run import format_summary, import_source

    with create_progress() as progress:
        result = import_source(engine, source, progress, region, is_sample)
    print(format_summary(result))

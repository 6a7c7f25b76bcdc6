"""The `import-osm` command."""

from typing import Annotated

import typer

from mauka.errors import CommandError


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
    from mauka.importer.osm.layers import preload_gdal

    # GDAL loads in another process while this one imports the modules below.
    preload_gdal()
    from mauka.database import create_configured_engine
    from mauka.importer.osm.regions import SAMPLE_REFUSED_MESSAGE, has_real_import, is_imported
    from mauka.importer.osm.run import format_summary, import_source
    from mauka.importer.sources import create_progress, get_source_fingerprint

    engine = create_configured_engine()
    # This also reports an unusable database before a long download and read.
    with engine.connect() as connection:
        has_real_data = has_real_import(connection)
    for source in sources:
        if is_sample and has_real_data:
            print(SAMPLE_REFUSED_MESSAGE)
        elif should_skip_unchanged and is_imported(engine, get_source_fingerprint(source)):
            print(f"{source} is already imported.")
        else:
            with create_progress() as progress:
                result = import_source(engine, source, progress, region, is_sample)
            print(format_summary(result))

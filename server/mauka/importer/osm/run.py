"""Imports one source, from download to commit."""

from dataclasses import dataclass
from datetime import date

from rich.progress import Progress
from sqlalchemy import Engine

from mauka.importer.osm.extract import READ_STEP_COUNT, Extract, read_extract
from mauka.importer.osm.regions import get_region_name
from mauka.importer.osm.store import store_extract
from mauka.importer.sources import get_source_fingerprint, open_source
from mauka.tables.map_data import MapImport


@dataclass(frozen=True)
class ImportResult:
    map_import: MapImport
    extract: Extract
    is_replacement: bool


def import_source(
    engine: Engine,
    source: str,
    progress: Progress,
    region: str | None = None,
    is_sample: bool = False,
) -> ImportResult:
    """Import the path or URL `source`. On any error the database keeps its earlier data."""
    source_fingerprint = get_source_fingerprint(source)
    with open_source(source, progress) as path:
        task_id = progress.add_task(path.name, total=READ_STEP_COUNT + 1, completed=-1)

        def report_step(step: str) -> None:
            progress.update(task_id, description=f"{path.name}: {step}", advance=1)

        extract = read_extract(path, report_step)
        map_import = MapImport(
            region=region or get_region_name(source),
            source_fingerprint=source_fingerprint,
            data_date=extract.data_date or date.fromtimestamp(path.stat().st_mtime),
            is_sample=is_sample,
        )
    report_step("Writing to the database")
    is_replacement = store_extract(engine, extract, map_import)
    return ImportResult(map_import, extract, is_replacement)


def format_summary(result: ImportResult) -> str:
    extract = result.extract
    closed_count = sum(shop.is_closed for shop in extract.shops)
    outlet_count = sum(shop.brand_id is not None for shop in extract.shops)
    supplier_count = sum(bool(poi.supplies) for poi in extract.pois)
    counts = {
        "operating shops": len(extract.shops) - closed_count,
        "of them outlets of catalogue brands": outlet_count,
        "closed shops": closed_count,
        "points of interest": len(extract.pois) - supplier_count,
        "suppliers": supplier_count,
        "localities": len(extract.localities),
        "duplicates and parts merged": extract.duplicate_count,
        "objects skipped outside India": extract.skip_counts.outside_india,
        "ways skipped for missing nodes": extract.skip_counts.missing_nodes,
    }
    verb = "Replaced" if result.is_replacement else "Imported"
    date_note = "" if extract.data_date else " (the file's date: its objects have no timestamps)"
    heading = (
        f"{verb} {result.map_import.region}, map data of {result.map_import.data_date}{date_note}:"
    )
    return "\n".join([heading, *(f"{count:>11,} {label}" for label, count in counts.items())])

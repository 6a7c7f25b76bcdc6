"""Loads population rasters into the database."""

import tempfile
import zipfile
import zlib
from collections.abc import Iterable, Iterator
from pathlib import Path

import numpy as np
from rich.progress import Progress
from sqlmodel import Session, col, delete

from mauka.area.population_tiles import encode_tiles
from mauka.errors import CommandError
from mauka.importer.datasets import record_dataset
from mauka.importer.population_raster import Raster, merge_rasters, read_raster
from mauka.importer.sources import open_source
from mauka.tables.population import Dataset, PopulationTile

COPY_TILES_SQL = "COPY population_tile (tile_index, dataset_name, cells) FROM STDIN (FORMAT BINARY)"
GEOTIFF_SUFFIXES = (".tif", ".tiff")


def read_sources(sources: list[str], progress: Progress) -> Iterator[Raster]:
    """Yield the rasters of paths or URLs, each a GeoTIFF or a ZIP archive of GeoTIFFs."""
    for source in progress.track(sources, description="Reading rasters"):
        with open_source(source, progress) as path:
            if path.suffix.lower() == ".zip":
                yield from read_archive(path)
            else:
                yield read_raster(path)


def read_archive(path: Path) -> Iterator[Raster]:
    try:
        with zipfile.ZipFile(path) as archive, tempfile.TemporaryDirectory() as directory:
            names = [name for name in archive.namelist() if name.lower().endswith(GEOTIFF_SUFFIXES)]
            if not names:
                raise CommandError(f"{path.name} holds no GeoTIFF.")
            for name in names:
                yield read_raster(Path(archive.extract(name, directory)))
    except (zipfile.BadZipFile, zlib.error) as error:
        raise CommandError(f"{path.name} is not a usable ZIP archive: {error}") from error


def store_population_grid(session: Session, dataset: Dataset, rasters: Iterable[Raster]) -> int:
    """Replace the tiles of `dataset` without committing, and return its population in India."""
    grid = merge_rasters(rasters)
    population = round(float(np.nansum(grid, dtype=np.float64)))
    if population == 0:
        raise CommandError("The rasters hold no people inside India.")
    record_dataset(session, dataset)
    session.exec(delete(PopulationTile).where(col(PopulationTile.dataset_name) == dataset.name))
    with session.connection().connection.cursor().copy(COPY_TILES_SQL) as copy:
        copy.set_types(["integer", "text", "bytea"])
        for tile_index, cells in encode_tiles(grid):
            copy.write_row((tile_index, dataset.name, cells))
    return population

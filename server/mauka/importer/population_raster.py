"""Reads GeoTIFF rasters of people per cell and resamples them onto the India grid."""

import struct
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import numpy as np
import tifffile
from numpy.typing import NDArray
from scipy import sparse

from mauka.area.grid import CELLS_PER_DEGREE, GRID_NORTH, GRID_SHAPE, GRID_WEST
from mauka.area.population_tiles import PopulationCells
from mauka.area.state_grid import OUTSIDE_INDIA, load_state_grid
from mauka.errors import CommandError
from mauka.geo import FloatArray

PROJECTED_MODEL_TYPE = 1
PIXEL_IS_POINT = 2
MAX_CELL_SIZE_DEG = 1
# Source rows resampled at a time, which bounds memory for a global or 100 m raster.
STRIP_ROW_COUNT = 256
# Cell edges closer than this, in grid cells, coincide: tags store rounded coordinates.
EDGE_DECIMALS = 3


@dataclass(frozen=True)
class Raster:
    """People per cell on a north-up latitude and longitude grid."""

    values: NDArray[Any]
    west: float
    north: float
    cell_width_deg: float
    cell_height_deg: float
    no_data: float | None = None


def read_raster(path: Path) -> Raster:
    """Decode the file's first image into a temporary memory map."""
    try:
        with tifffile.TiffFile(path) as file:
            return decode_page(file.pages.first)
    # The codecs raise RuntimeError, and tifffile raises the others, for a damaged file.
    except (ValueError, RuntimeError, IndexError, OSError, struct.error) as error:
        raise CommandError(f"{path.name} is not a usable population GeoTIFF: {error}") from error


def decode_page(page: tifffile.TiffPage) -> Raster:
    scale = page.tags.valueof("ModelPixelScaleTag")
    tiepoint = page.tags.valueof("ModelTiepointTag")
    if scale is None or tiepoint is None:
        raise ValueError("it has no pixel scale and tie point.")
    geo_keys = page.geotiff_tags or {}
    width, height = scale[:2]
    is_in_degrees = 0 < width <= MAX_CELL_SIZE_DEG and 0 < height <= MAX_CELL_SIZE_DEG
    if geo_keys.get("GTModelTypeGeoKey") == PROJECTED_MODEL_TYPE or not is_in_degrees:
        raise ValueError("it is not in latitude and longitude. Use the EPSG:4326 edition.")
    if page.samplesperpixel != 1:
        raise ValueError(f"it has {page.samplesperpixel} bands instead of 1.")
    column, row, _, lng, lat = tiepoint[:5]
    offset = 0.5 if geo_keys.get("GTRasterTypeGeoKey") == PIXEL_IS_POINT else 0
    return Raster(
        values=page.asarray(out="memmap").reshape(page.imagelength, page.imagewidth),
        west=lng - (column + offset) * width,
        north=lat + (row + offset) * height,
        cell_width_deg=width,
        cell_height_deg=height,
        no_data=page.nodata if "GDAL_NODATA" in page.tags else None,
    )


def merge_rasters(rasters: Iterable[Raster]) -> PopulationCells:
    """Return the whole grid, with NaN outside India and outside the rasters' extents.

    A source cell's people are divided among grid cells by overlap, so totals are preserved.
    Where rasters overlap, the result is their mean.
    """
    people = np.zeros(GRID_SHAPE, np.float32)
    valid_coverage = np.zeros(GRID_SHAPE, np.float32)
    is_covered = np.zeros(GRID_SHAPE, np.bool_)
    for raster in rasters:
        add_raster(raster, people, valid_coverage, is_covered)
    people /= np.maximum(valid_coverage, 1)
    people[~is_covered | (load_state_grid() == OUTSIDE_INDIA)] = np.nan
    return people


def add_raster(
    raster: Raster,
    people: PopulationCells,
    valid_coverage: NDArray[np.float32],
    is_covered: NDArray[np.bool_],
) -> None:
    """Add `raster` to the three grids. `valid_coverage` counts the area that has data."""
    row_count, column_count = raster.values.shape
    lats = raster.north - np.arange(row_count + 1) * raster.cell_height_deg
    lngs = raster.west + np.arange(column_count + 1) * raster.cell_width_deg
    row_shares = build_overlap_matrix((GRID_NORTH - lats) * CELLS_PER_DEGREE, GRID_SHAPE[0])
    column_shares = build_overlap_matrix((lngs - GRID_WEST) * CELLS_PER_DEGREE, GRID_SHAPE[1])
    cell_area = raster.cell_width_deg * raster.cell_height_deg * CELLS_PER_DEGREE**2
    for first_row in range(0, row_count, STRIP_ROW_COUNT):
        strip = slice(first_row, first_row + STRIP_ROW_COUNT)
        grid_rows = np.flatnonzero(row_shares[:, strip].sum(axis=1))
        if grid_rows.size == 0:
            continue
        strip_shares = row_shares[grid_rows][:, strip]
        values = raster.values[strip]
        is_valid = np.isfinite(values) & (values >= 0) & (values != raster.no_data)
        people[grid_rows] += strip_shares @ np.where(is_valid, values, 0) @ column_shares.T
        valid_coverage[grid_rows] += strip_shares @ is_valid @ column_shares.T * cell_area
        is_covered[grid_rows] |= column_shares.sum(axis=1) > 0


def build_overlap_matrix(source_edges: FloatArray, cell_count: int) -> sparse.csr_array:
    """Return the share of each source interval (column) that lies in each grid cell (row)."""
    source_edges = source_edges.round(EDGE_DECIMALS)
    edges = np.union1d(source_edges, np.arange(cell_count + 1))
    edges = edges[(edges >= max(source_edges[0], 0)) & (edges <= min(source_edges[-1], cell_count))]
    midpoints = (edges[:-1] + edges[1:]) / 2
    source_indexes = np.searchsorted(source_edges, midpoints) - 1
    shares = np.diff(edges) / np.diff(source_edges)[source_indexes]
    shape = (cell_count, len(source_edges) - 1)
    return sparse.csr_array((shares, (midpoints.astype(np.intp), source_indexes)), shape=shape)

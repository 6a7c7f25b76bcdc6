"""The 30-arc-second grid over India on which states and population are stored.

Row 0 is the northern edge and column 0 the western edge.
"""

import math
from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike, NDArray

from mauka.geo import FloatArray, Point

CELLS_PER_DEGREE = 120
CELL_SIZE_DEG = 1 / CELLS_PER_DEGREE
GRID_NORTH = 38
GRID_WEST = 67
GRID_SHAPE = (32 * CELLS_PER_DEGREE, 32 * CELLS_PER_DEGREE)

IndexArray = NDArray[np.intp]


def get_cell_indexes(lats: ArrayLike, lngs: ArrayLike) -> tuple[IndexArray, IndexArray]:
    """Return rows and columns. A point off the grid gets an edge cell, which is outside India."""
    rows = (GRID_NORTH - np.asarray(lats, dtype=np.float64)) * CELLS_PER_DEGREE
    columns = (np.asarray(lngs, dtype=np.float64) - GRID_WEST) * CELLS_PER_DEGREE
    # Unlike np.clip, fmin and fmax also replace NaN.
    return (
        np.fmin(np.fmax(rows, 0), GRID_SHAPE[0] - 1).astype(np.intp),
        np.fmin(np.fmax(columns, 0), GRID_SHAPE[1] - 1).astype(np.intp),
    )


@dataclass(frozen=True)
class Window:
    """A rectangle of cells."""

    rows: range
    columns: range

    @classmethod
    def from_circle(cls, origin: Point, radius_m: float) -> "Window":
        """Return the smallest window that holds the circle's part of the grid."""
        box = origin.get_bounding_box(radius_m)
        first_row = math.floor((GRID_NORTH - box.north) * CELLS_PER_DEGREE)
        end_row = math.ceil((GRID_NORTH - box.south) * CELLS_PER_DEGREE)
        first_column = math.floor((box.west - GRID_WEST) * CELLS_PER_DEGREE)
        end_column = math.ceil((box.east - GRID_WEST) * CELLS_PER_DEGREE)
        return cls(
            range(max(first_row, 0), min(end_row, GRID_SHAPE[0])),
            range(max(first_column, 0), min(end_column, GRID_SHAPE[1])),
        )

    @property
    def slices(self) -> tuple[slice, slice]:
        return slice(self.rows.start, self.rows.stop), slice(self.columns.start, self.columns.stop)

    def get_edges(self) -> tuple[FloatArray, FloatArray]:
        """Return the latitudes of the row edges and the longitudes of the column edges."""
        return (
            GRID_NORTH - np.arange(self.rows.start, self.rows.stop + 1) / CELLS_PER_DEGREE,
            GRID_WEST + np.arange(self.columns.start, self.columns.stop + 1) / CELLS_PER_DEGREE,
        )

    def get_centres(self) -> tuple[FloatArray, FloatArray]:
        """Return the latitude of each row's centre and the longitude of each column's."""
        lats, lngs = self.get_edges()
        return lats[:-1] - CELL_SIZE_DEG / 2, lngs[:-1] + CELL_SIZE_DEG / 2

    def get_distances_m(self, origin: Point) -> FloatArray:
        """Return each cell centre's distance from `origin`."""
        east_m, north_m = origin.to_offset(*self.get_centres())
        distances_m: FloatArray = np.hypot(east_m, north_m[:, np.newaxis])
        return distances_m

    def get_circle_overlaps(self, origin: Point, radius_m: float) -> FloatArray:
        """Return the exact share of each cell's area that lies inside the circle."""
        east_m, north_m = origin.to_offset(*self.get_edges())
        areas = get_corner_areas(east_m / radius_m, north_m[:, np.newaxis] / radius_m)
        overlap_areas = np.diff(np.diff(areas, axis=0), axis=1) * radius_m**2
        cell_area = (east_m[1] - east_m[0]) * (north_m[1] - north_m[0])
        overlaps: FloatArray = (overlap_areas / cell_area).round(9)
        return overlaps


def get_corner_areas(x: FloatArray, y: FloatArray) -> FloatArray:
    """Return the signed area of the unit disc inside the rectangle from (0, 0) to (x, y)."""
    width, height = np.minimum(np.abs(x), 1), np.minimum(np.abs(y), 1)
    # Up to this x the rectangle's top edge bounds the area; beyond it the arc does.
    arc_start = np.minimum(width, np.sqrt(1 - height**2))
    areas = arc_start * height + integrate_arc(width) - integrate_arc(arc_start)
    signed_areas: FloatArray = np.sign(x) * np.sign(y) * areas
    return signed_areas


def integrate_arc(x: FloatArray) -> FloatArray:
    """Return the area under the unit circle from 0 to `x`."""
    areas: FloatArray = (x * np.sqrt(1 - x**2) + np.arcsin(x)) / 2
    return areas

"""Which import, if any, covers a location."""

import math
from dataclasses import dataclass
from datetime import date

import numpy as np
from sqlmodel import Session, col, select

from mauka.area.state_grid import is_in_india
from mauka.geo import Point
from mauka.tables.map_data import MapCoverage, MapImport

COVERAGE_CELL_SIZE_DEG = 0.01


@dataclass(frozen=True)
class Coverage:
    data_date: date
    is_sample: bool


def get_cell_index(degrees: float) -> int:
    """Return the coverage grid's row index for a latitude, or column index for a longitude."""
    return math.floor(degrees / COVERAGE_CELL_SIZE_DEG)


def find_coverage(session: Session, pin: Point) -> Coverage | None:
    """Return the newest import that covers `pin`, or None when no import does."""
    column_index = get_cell_index(pin.lng)
    row = session.exec(
        select(col(MapImport.data_date), col(MapImport.is_sample))
        .join(MapCoverage)
        .where(
            MapCoverage.row_index == get_cell_index(pin.lat),
            MapCoverage.first_column_index <= column_index,
            MapCoverage.last_column_index >= column_index,
        )
        .order_by(col(MapImport.data_date).desc())
        .limit(1)
    ).first()
    return Coverage(*row) if row else None


def is_circle_covered(session: Session, centre: Point, radius_m: float) -> bool:
    """Return whether imports cover all of the circle that lies in India, so not the sea."""
    west, south, east, north = map(get_cell_index, centre.get_bounding_box(radius_m))
    runs = session.exec(
        select(
            MapCoverage.row_index, MapCoverage.first_column_index, MapCoverage.last_column_index
        ).where(
            col(MapCoverage.row_index).between(south, north),
            MapCoverage.first_column_index <= east,
            MapCoverage.last_column_index >= west,
        )
    )
    cell_indexes = np.mgrid[south : north + 1, west : east + 1]
    lats, lngs = (cell_indexes + 0.5) * COVERAGE_CELL_SIZE_DEG
    is_missing = (np.hypot(*centre.to_offset(lats, lngs)) <= radius_m) & is_in_india(lats, lngs)
    for row_index, first, last in runs:
        is_missing[row_index - south, max(first - west, 0) : last - west + 1] = False
    return not is_missing.any()

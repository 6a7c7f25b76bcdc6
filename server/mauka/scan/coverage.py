"""Which import, if any, covers a location."""

import math
from dataclasses import dataclass
from datetime import date

from sqlmodel import Session, col, select

from mauka.tables.map_data import MapCoverage, MapImport

COVERAGE_CELL_SIZE_DEG = 0.01


@dataclass(frozen=True)
class Coverage:
    data_date: date
    is_sample: bool


def get_cell_index(degrees: float) -> int:
    """Return the coverage grid's row index for a latitude, or column index for a longitude."""
    return math.floor(degrees / COVERAGE_CELL_SIZE_DEG)


def find_coverage(session: Session, lat: float, lng: float) -> Coverage | None:
    """Return the newest import that covers the point, or None when no import does."""
    column_index = get_cell_index(lng)
    row = session.exec(
        select(MapImport.data_date, MapImport.is_sample)
        .join(MapCoverage)
        .where(
            MapCoverage.row_index == get_cell_index(lat),
            MapCoverage.first_column_index <= column_index,
            MapCoverage.last_column_index >= column_index,
        )
        .order_by(col(MapImport.data_date).desc())
        .limit(1)
    ).first()
    return Coverage(*row) if row else None

"""The residents of a scan's circle, from the population grid in the database."""

from dataclasses import dataclass

import numpy as np
from sqlalchemy import ARRAY, Integer, any_, bindparam
from sqlmodel import Session, col, select

from mauka.api.errors import build_unseeded_error
from mauka.api.schemas.scan import AgeBand, Demographics, PopulationCell
from mauka.area.ages import get_age_shares
from mauka.area.grid import CELL_SIZE_DEG, Window, get_cell_indexes
from mauka.area.population_range import get_population_range
from mauka.area.population_tiles import PopulationCells, decode_window, get_tile_indexes
from mauka.area.profile import AreaProfile
from mauka.geo import COORDINATE_DECIMALS, Point, get_circle_area_km2
from mauka.tables.population import Dataset, DatasetName, PopulationTile

DATASETS_BY_PRIORITY = (DatasetName.IMPORTED_POPULATION, DatasetName.BUNDLED_POPULATION)
TILE_QUERY = (
    select(Dataset.name, Dataset.label, PopulationTile.tile_index, PopulationTile.cells)
    .join(Dataset, col(Dataset.name) == PopulationTile.dataset_name)
    .where(PopulationTile.tile_index == any_(bindparam("tile_indexes", type_=ARRAY(Integer))))
)


@dataclass(frozen=True)
class PopulationEstimate:
    demographics: Demographics
    cells: list[PopulationCell]
    cell_size_deg: float
    source: str


def estimate_population(
    session: Session, area: AreaProfile, pin: Point, radius_m: int, buffer_m: int
) -> PopulationEstimate:
    """Count the residents within `radius_m`, and list the cells up to `buffer_m` beyond it."""
    window = Window.from_circle(pin, radius_m + buffer_m)
    cells, source = read_window(session, window, pin)
    population = round(float(np.sum(cells * window.get_circle_overlaps(pin, radius_m))))
    is_listed = window.get_circle_overlaps(pin, radius_m + buffer_m) > 0
    return PopulationEstimate(
        demographics=build_demographics(area, population, radius_m),
        cells=list_populated_cells(window, cells * is_listed),
        cell_size_deg=CELL_SIZE_DEG,
        source=source,
    )


def get_population_source(session: Session) -> str | None:
    """Return the label of the preferred grid that is loaded."""
    datasets = (session.get(Dataset, name.value) for name in DATASETS_BY_PRIORITY)
    return next((dataset.label for dataset in datasets if dataset), None)


def read_window(session: Session, window: Window, pin: Point) -> tuple[PopulationCells, str]:
    """Return the cells and label of the preferred grid that covers `pin`."""
    parameters = {"tile_indexes": get_tile_indexes(window)}
    records = session.connection().execute(TILE_QUERY, parameters).all()
    labels = {record.name: record.label for record in records}
    row, column = get_cell_indexes(pin.lat, pin.lng)
    for name in DATASETS_BY_PRIORITY:
        tiles = {record.tile_index: record.cells for record in records if record.name == name}
        cells = decode_window(window, tiles)
        if not np.isnan(cells[row - window.rows.start, column - window.columns.start]):
            return np.nan_to_num(cells), labels[name]
    raise build_unseeded_error("population grid")


def build_demographics(area: AreaProfile, population: int, radius_m: int) -> Demographics:
    population_min, population_max = get_population_range(population, radius_m)
    return Demographics(
        population=population,
        population_min=population_min,
        population_max=population_max,
        density_per_km2=round(population / get_circle_area_km2(radius_m)),
        age_bands=[AgeBand(band=band, share=share) for band, share in get_age_shares(area).items()],
    )


def list_populated_cells(window: Window, cells: PopulationCells) -> list[PopulationCell]:
    lats, lngs = (centres.round(COORDINATE_DECIMALS).tolist() for centres in window.get_centres())
    return [
        PopulationCell(lat=lat, lng=lng, population=population)
        for lat, row in zip(lats, np.rint(cells).astype(int).tolist(), strict=True)
        for lng, population in zip(lngs, row, strict=True)
        if population > 0
    ]

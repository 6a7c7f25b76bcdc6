"""Spreads each town's people around its centre, with a Gaussian density."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import pandas as pd

from mauka.area.grid import CELL_SIZE_DEG, GRID_SHAPE, Window, get_cell_indexes
from mauka.area.states import load_states
from mauka.geo import METRES_PER_DEGREE, FloatArray, Point
from scripts.build_population_grid.territory import StateGrid

CITY_SECTORS_PATH = Path(__file__).with_name("city_sectors.csv")

# A town's central density, per km², is this for a million people and follows a power of its size.
CENTRAL_DENSITY = 25_000
DENSITY_EXPONENT = 0.15
# Density falls as exp(-(distance / scale) ** 2), which is negligible at this many scales.
PROFILE_CUTOFF = 3
# A profile narrower than a cell would depend on where the cell's centre happens to fall.
MIN_SCALE_M = CELL_SIZE_DEG * METRES_PER_DEGREE / 2
# A town confined by water or a border becomes denser (at 0), wider (at 0.5), or some of each.
CONFINEMENT_EXPONENT = 0.25
# Keeps the people of an islet that the land grid misses.
MIN_LAND_SHARE = 0.001


@dataclass(frozen=True)
class Settlement:
    """`area_km2` is the area that would hold `population` at the central density."""

    centre: Point
    state_number: int
    population: float
    area_km2: float


def list_settlements(towns: pd.DataFrame, state_grid: StateGrid) -> Iterator[Settlement]:
    """Yield each town at today's population, in sectors where one centre cannot describe it."""
    sectors_by_city = dict(list(pd.read_csv(CITY_SECTORS_PATH).groupby("city")))
    for town in towns[towns.population > 0].itertuples():
        state_number = int(state_grid[get_cell_indexes(town.lat, town.lng)])
        population = town.population * load_states()[state_number - 1].growth_since_2011
        if town.name not in sectors_by_city:
            density = CENTRAL_DENSITY * (population / 1e6) ** DENSITY_EXPONENT
            centre = Point(town.lat, town.lng)
            yield Settlement(centre, state_number, population, population / density)
            continue
        for sector in sectors_by_city[town.name].itertuples():
            centre = Point(sector.lat, sector.lng)
            yield Settlement(centre, state_number, population * sector.share, sector.area_km2)


def spread_settlements(
    settlements: list[Settlement], spread: float, state_grid: StateGrid, land_shares: FloatArray
) -> FloatArray:
    """Return a grid of the settlements' people, at `spread` times each one's own width."""
    people = np.zeros(GRID_SHAPE)
    for settlement in settlements:
        scale_m = 1000 * math.sqrt(settlement.area_km2 / math.pi)
        _, profile, habitable = build_profile(settlement, scale_m, state_grid, land_shares)
        scale_m *= spread / np.average(habitable, weights=profile) ** CONFINEMENT_EXPONENT
        window, profile, habitable = build_profile(settlement, scale_m, state_grid, land_shares)
        weights = profile * habitable
        people[window.slices] += settlement.population * weights / weights.sum()
    return people


def build_profile(
    settlement: Settlement, scale_m: float, state_grid: StateGrid, land_shares: FloatArray
) -> tuple[Window, FloatArray, FloatArray]:
    """Return a window, its relative densities, and its shares of dry land in the town's state."""
    scale_m = max(scale_m, MIN_SCALE_M)
    window = Window.from_circle(settlement.centre, PROFILE_CUTOFF * scale_m)
    profile = np.exp(-((window.get_distances_m(settlement.centre) / scale_m) ** 2))
    is_in_state = state_grid[window.slices] == settlement.state_number
    return window, profile, np.maximum(land_shares[window.slices], MIN_LAND_SHARE) * is_in_state

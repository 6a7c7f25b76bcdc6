"""Distributes each state's projected population over towns, villages and the countryside."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import pandas as pd
from scipy import ndimage

from mauka.area.grid import CELL_SIZE_DEG, GRID_SHAPE, Window, get_cell_indexes
from mauka.area.states import load_states
from mauka.geo import METRES_PER_DEGREE, FloatArray, Point
from scripts.build_population_grid.territory import StateGrid

CITY_SECTORS_PATH = Path(__file__).with_name("city_sectors.csv")

# A town's central density, per km², is this for a million people and follows a power of its size.
CENTRAL_DENSITY = 22_000
DENSITY_EXPONENT = 0.16
# Density falls as exp(-(distance / scale) ** shape): 1 is exponential and 2 is Gaussian.
PROFILE_SHAPE = 1.6
# Growth beyond the state's rate settles on the outskirts, spread this much wider than the town.
OUTSKIRTS_SHARE = 0.25
OUTSKIRTS_SCALE = 2.0
PROFILE_REACH = 3.5
MAX_URBAN_SHARE = 0.95

EXACT_ACCURACY = 4
VILLAGE_POPULATION = 2_000
MAX_VILLAGE_SHARE = 0.25
RURAL_SIGMA_CELLS = 11
# Thinly settled land has more post offices per person, so density rises faster than their count.
POST_OFFICE_EXPONENT = 1.25


@dataclass(frozen=True)
class Settlement:
    """`area_km2` is the area that would hold `population` at the central density."""

    centre: Point
    state_number: int
    population: float
    area_km2: float


def build_population_grid(
    towns: pd.DataFrame, post_offices: pd.DataFrame, state_grid: StateGrid, land_shares: FloatArray
) -> FloatArray:
    states = load_states()
    totals = np.array([0, *(state.population_2026 for state in states)], np.float64)
    urban = np.zeros(GRID_SHAPE)
    for settlement in list_settlements(towns, state_grid):
        spread_settlement(settlement, urban, state_grid, land_shares)
    people = limit_state_totals(urban, state_grid, totals * MAX_URBAN_SHARE)

    offices = select_plausible_offices(post_offices, state_grid)
    rural_totals = totals - sum_by_state(people, state_grid)
    villages = build_villages(offices) * land_shares
    people += limit_state_totals(villages, state_grid, rural_totals * MAX_VILLAGE_SHARE)
    countryside = build_countryside_weights(offices, land_shares)
    remainders = totals - sum_by_state(people, state_grid)
    return people + scale_state_totals(countryside, state_grid, remainders)


def list_settlements(towns: pd.DataFrame, state_grid: StateGrid) -> Iterator[Settlement]:
    """Yield each town at today's population, in sectors where a coast or river distorts it."""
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


def spread_settlement(
    settlement: Settlement, people: FloatArray, state_grid: StateGrid, land_shares: FloatArray
) -> None:
    """Add the settlement and its outskirts to `people`, on the dry land of its own state."""
    unit_area = math.pi * math.gamma(1 + 2 / PROFILE_SHAPE)
    town_scale_m = 1000 * math.sqrt(settlement.area_km2 / unit_area)
    half_cell_m = CELL_SIZE_DEG * METRES_PER_DEGREE / 2
    for share, scale_m in [(1, town_scale_m), (OUTSKIRTS_SHARE, town_scale_m * OUTSKIRTS_SCALE)]:
        # A profile narrower than a cell would depend on where the cell's centre happens to fall.
        scale_m = max(scale_m, half_cell_m)
        window = Window.around(settlement.centre, PROFILE_REACH * scale_m)
        profile = np.exp(-((window.get_distances_m(settlement.centre) / scale_m) ** PROFILE_SHAPE))
        # The floor keeps the people of an islet that the land grid misses.
        habitable = np.maximum(land_shares[window.slices], 1e-6)
        weights = profile * habitable * (state_grid[window.slices] == settlement.state_number)
        people[window.slices] += settlement.population * share * weights / weights.sum()


def select_plausible_offices(post_offices: pd.DataFrame, state_grid: StateGrid) -> pd.DataFrame:
    """Return one row per site, with its part of its district's offices as `office_count`.

    Offices without a known position share a guessed one, so a stack counts as one site.
    """
    district = ["admin1", "district"]
    offices = post_offices.assign(
        district_count=post_offices.groupby(district).lat.transform("size"),
        stack_count=post_offices.groupby(["lat", "lng"]).lat.transform("size"),
    )
    sites = offices.drop_duplicates([*district, "lat", "lng"])
    sites = sites[state_grid[get_cell_indexes(sites.lat, sites.lng)] == sites.state]
    site_counts = sites.groupby(district).lat.transform("size")
    return sites.assign(office_count=sites.district_count / site_counts)


def count_by_cell(places: pd.DataFrame, counts: pd.Series | int) -> FloatArray:
    grid = np.zeros(GRID_SHAPE)
    np.add.at(grid, get_cell_indexes(places.lat, places.lng), counts)
    return grid


def build_villages(offices: pd.DataFrame) -> FloatArray:
    villages = offices[(offices.accuracy == EXACT_ACCURACY) & (offices.stack_count == 1)]
    return np.minimum(count_by_cell(villages, VILLAGE_POPULATION), VILLAGE_POPULATION)


def build_countryside_weights(offices: pd.DataFrame, land_shares: FloatArray) -> FloatArray:
    counts = ndimage.gaussian_filter(
        count_by_cell(offices, offices.office_count), RURAL_SIGMA_CELLS
    )
    nearby_land = ndimage.gaussian_filter(land_shares, RURAL_SIGMA_CELLS)
    densities = counts / np.maximum(nearby_land, 0.25)
    weights: FloatArray = densities**POST_OFFICE_EXPONENT * land_shares
    return weights


def sum_by_state(grid: FloatArray, state_grid: StateGrid) -> FloatArray:
    return np.bincount(state_grid.ravel(), grid.ravel(), len(load_states()) + 1).astype(np.float64)


def scale_state_totals(grid: FloatArray, state_grid: StateGrid, totals: FloatArray) -> FloatArray:
    sums = sum_by_state(grid, state_grid)
    factors: FloatArray = np.divide(totals, sums, out=np.zeros_like(sums), where=sums > 0)
    return grid * factors[state_grid]


def limit_state_totals(grid: FloatArray, state_grid: StateGrid, limits: FloatArray) -> FloatArray:
    return scale_state_totals(grid, state_grid, np.minimum(sum_by_state(grid, state_grid), limits))

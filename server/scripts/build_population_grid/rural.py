"""Estimates where rural people live from the locations of post offices."""

import numpy as np
import pandas as pd
from scipy import ndimage

from mauka.area.grid import GRID_SHAPE, get_cell_indexes
from mauka.geo import FloatArray
from scripts.build_population_grid.territory import StateGrid

EXACT_ACCURACY = 4
VILLAGE_POPULATION = 2_000
# Weight by Gaussian sigma in cells. The wide one fills districts whose offices are all misplaced.
RURAL_KERNELS = {11: 0.55, 45: 0.45}
MIN_NEARBY_LAND_SHARE = 0.25
# Thinly settled land has more post offices per person, so density rises faster than their count.
POST_OFFICE_EXPONENT = 1.25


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
    counts = count_by_cell(offices, offices.office_count)
    densities = np.zeros(GRID_SHAPE)
    for sigma, weight in RURAL_KERNELS.items():
        nearby_land = np.maximum(ndimage.gaussian_filter(land_shares, sigma), MIN_NEARBY_LAND_SHARE)
        densities += weight * ndimage.gaussian_filter(counts, sigma) / nearby_land
    return densities**POST_OFFICE_EXPONENT * land_shares

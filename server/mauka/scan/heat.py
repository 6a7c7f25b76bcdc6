"""The heatmap: activity on a square grid centred on the pin."""

import math
from collections.abc import Sequence
from itertools import product

import numpy as np

from mauka.geo import FloatArray, Point

HEAT_CELL_SIZE_M = 100
KERNEL_RADIUS_M = 150
HEADCOUNT_PER_BUSINESS = 300
MAX_POI_ACTIVITY = 10
FULL_WEIGHT_PERCENTILE = 98
# The activity that a weight of 1 needs at least, so that three village shops are not a market.
MIN_FULL_WEIGHT_ACTIVITY = 10
WEIGHT_DECIMALS = 2
CELL_CENTRE_DECIMALS = 5

ActivitySource = tuple[float, float, float]
"""Latitude, longitude and activity; one business has an activity of 1."""


def get_poi_activity(headcount: int) -> float:
    return min(headcount / HEADCOUNT_PER_BUSINESS, MAX_POI_ACTIVITY)


def sum_activity(pin: Point, max_index: int, sources: Sequence[ActivitySource]) -> FloatArray:
    """Return the grid, indexed [north, east], of activity weighted by an Epanechnikov kernel."""
    lats, lngs, activities = np.array(sources).reshape(-1, 3).T
    east_m, north_m = pin.to_offset(lats, lngs)
    grid = np.zeros((2 * max_index + 1, 2 * max_index + 1))
    max_step = math.ceil(KERNEL_RADIUS_M / HEAT_CELL_SIZE_M - 0.5)
    for row_step, column_step in product(range(-max_step, max_step + 1), repeat=2):
        rows = np.rint(north_m / HEAT_CELL_SIZE_M).astype(int) + row_step
        columns = np.rint(east_m / HEAT_CELL_SIZE_M).astype(int) + column_step
        distances_m = np.hypot(
            rows * HEAT_CELL_SIZE_M - north_m, columns * HEAT_CELL_SIZE_M - east_m
        )
        weighted = activities * np.maximum(0, 1 - (distances_m / KERNEL_RADIUS_M) ** 2)
        is_on_grid = (np.abs(rows) <= max_index) & (np.abs(columns) <= max_index)
        indexes = (rows[is_on_grid] + max_index, columns[is_on_grid] + max_index)
        np.add.at(grid, indexes, weighted[is_on_grid])
    return grid


def compute_heat_cells(
    pin: Point, radius_m: int, sources: Sequence[ActivitySource]
) -> list[dict[str, float]]:
    """Return a `HeatCell` object for each cell with activity whose centre is within `radius_m`."""
    max_index = radius_m // HEAT_CELL_SIZE_M
    grid = sum_activity(pin, max_index, sources)
    north_m, east_m = (np.indices(grid.shape, dtype=float) - max_index) * HEAT_CELL_SIZE_M
    is_active = (grid > 0) & (np.hypot(east_m, north_m) <= radius_m)
    if not is_active.any():
        return []
    activities = grid[is_active]
    divisor = max(np.percentile(activities, FULL_WEIGHT_PERCENTILE), MIN_FULL_WEIGHT_ACTIVITY)
    weights = np.minimum(activities / divisor, 1).round(WEIGHT_DECIMALS)
    lats, lngs = np.round(
        pin.to_lat_lng(east_m[is_active], north_m[is_active]), CELL_CENTRE_DECIMALS
    )
    return [
        {"lat": lat, "lng": lng, "weight": weight}
        for lat, lng, weight in zip(lats.tolist(), lngs.tolist(), weights.tolist(), strict=True)
        if weight > 0
    ]

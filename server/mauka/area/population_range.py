"""The likely range around a population estimate. docs/accuracy.md gives its hit rate."""

import math

import numpy as np

from mauka.geo import get_circle_area_km2

# The factors from an estimate to the ends of its range at 1 km, at each density per km².
# They widen in the countryside, where the grid cannot tell a village from the fields around it.
LOG_DENSITIES = np.log([500, 8_000])
LOWER_FACTORS = (1 / 3, 1 / 1.85)
UPPER_FACTORS = (4, 2)
# Errors average out over a larger circle.
RADIUS_EXPONENT = -0.22
# An empty cell of the grid is no proof that nobody lives there.
MIN_UPPER_DENSITY = 25


def get_population_range(population: int, radius_m: int) -> tuple[int, int]:
    """Return the minimum and maximum for an estimate of `population` within `radius_m`."""
    area_km2 = get_circle_area_km2(radius_m)
    log_density = math.log1p(population / area_km2)
    power = (radius_m / 1000) ** RADIUS_EXPONENT
    lower_factor = float(np.interp(log_density, LOG_DENSITIES, LOWER_FACTORS)) ** power
    upper_factor = float(np.interp(log_density, LOG_DENSITIES, UPPER_FACTORS)) ** power
    maximum = max(population * upper_factor, MIN_UPPER_DENSITY * area_km2)
    return round(population * lower_factor), round(maximum)

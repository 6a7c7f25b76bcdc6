"""How urban a location is, from the size of the towns around it and its distance to them."""

import math
from dataclasses import dataclass
from functools import cache

import numpy as np

from mauka.area.towns import load_towns
from mauka.enums import AreaTier
from mauka.geo import FloatArray, Point

# A tier's index here is its urban level.
TIERS_BY_LEVEL = (AreaTier.RURAL, AreaTier.TIER3, AreaTier.TIER2, AreaTier.METRO)
# 2011 residents per km² of today's built-up area, outskirts included.
BUILT_UP_DENSITY = 5_000
MIN_TOWN_RADIUS_M = 1_500
# Multiples of a town's radius: its full level holds to the first and reaches zero at the second.
FADE_START, FADE_END = 0.85, 2.0
MILLION = 1_000_000


@dataclass(frozen=True)
class Settlements:
    """Parallel arrays with one element per town."""

    lats: FloatArray
    lngs: FloatArray
    populations: FloatArray
    radii_m: FloatArray
    levels: FloatArray

    def get_relative_distances(self, pin: Point) -> FloatArray:
        """Return each town's distance from `pin` as a multiple of the town's radius."""
        east_m, north_m = pin.to_offset(self.lats, self.lngs)
        return np.sqrt(east_m**2 + north_m**2) / self.radii_m


@cache
def load_settlements() -> Settlements:
    towns = [town for town in load_towns() if town.tier != AreaTier.RURAL]
    populations = np.array([town.population for town in towns], dtype=np.float64)
    radii_m = 1000 * np.sqrt(populations / BUILT_UP_DENSITY / math.pi)
    return Settlements(
        lats=np.array([town.lat for town in towns]),
        lngs=np.array([town.lng for town in towns]),
        populations=populations,
        radii_m=np.maximum(radii_m, MIN_TOWN_RADIUS_M),
        levels=np.array([TIERS_BY_LEVEL.index(town.tier) for town in towns], dtype=np.float64),
    )


def get_urban_level(pin: Point) -> float:
    """Return a value from 0 (rural) to 3 (metro) that changes continuously with `pin`."""
    settlements = load_settlements()
    fade = (FADE_END - settlements.get_relative_distances(pin)) / (FADE_END - FADE_START)
    return float(np.max(settlements.levels * fade.clip(0, 1)))


def is_in_million_city(pin: Point) -> bool:
    """Return whether the location is in the built-up area of a city of a million people."""
    settlements = load_settlements()
    is_inside = settlements.get_relative_distances(pin) <= 1
    return bool(np.any(is_inside & (settlements.populations >= MILLION)))

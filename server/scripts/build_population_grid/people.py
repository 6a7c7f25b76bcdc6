"""Distributes each state's projected population over towns, villages and the countryside."""

import numpy as np
import pandas as pd

from mauka.area.grid import GRID_SHAPE
from mauka.area.states import load_states
from mauka.geo import FloatArray
from scripts.build_population_grid import rural, urban
from scripts.build_population_grid.territory import StateGrid

# Towns grow faster than their state. The extra people settle this much wider than the town.
OUTSKIRTS_SHARE = 0.35
OUTSKIRTS_SPREAD = 1.8
# Limits on a layer's share of the people whom the earlier layers left in a state.
MAX_TOWN_SHARE = 0.97
MAX_OUTSKIRTS_SHARE = 0.7
MAX_VILLAGE_SHARE = 0.25


def build_population_grid(
    towns: pd.DataFrame, post_offices: pd.DataFrame, state_grid: StateGrid, land_shares: FloatArray
) -> FloatArray:
    settlements = list(urban.list_settlements(towns, state_grid))
    centres = urban.spread_settlements(settlements, 1, state_grid, land_shares)
    outskirts = urban.spread_settlements(settlements, OUTSKIRTS_SPREAD, state_grid, land_shares)
    offices = rural.select_plausible_offices(post_offices, state_grid)
    layers = [
        (centres, MAX_TOWN_SHARE),
        (outskirts * OUTSKIRTS_SHARE, MAX_OUTSKIRTS_SHARE),
        (rural.build_villages(offices) * land_shares, MAX_VILLAGE_SHARE),
    ]
    remainders = np.array([0, *(state.population_2026 for state in load_states())], np.float64)
    people = np.zeros(GRID_SHAPE)
    for layer, max_share in layers:
        totals = np.minimum(sum_by_state(layer, state_grid), remainders * max_share)
        people += scale_state_totals(layer, state_grid, totals)
        remainders -= totals
    countryside = rural.build_countryside_weights(offices, land_shares)
    return people + scale_state_totals(countryside, state_grid, remainders)


def sum_by_state(grid: FloatArray, state_grid: StateGrid) -> FloatArray:
    """Return totals indexed by the values of `state_grid`."""
    return np.bincount(state_grid.ravel(), grid.ravel(), len(load_states()) + 1).astype(np.float64)


def scale_state_totals(grid: FloatArray, state_grid: StateGrid, totals: FloatArray) -> FloatArray:
    sums = sum_by_state(grid, state_grid)
    factors: FloatArray = np.divide(totals, sums, out=np.zeros_like(sums), where=sums > 0)
    return grid * factors[state_grid]

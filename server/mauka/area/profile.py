"""The state, tier, cost index and spending index at a location."""

from dataclasses import dataclass
from functools import cache

import numpy as np

from mauka.area.grid import Window
from mauka.area.settlements import TIERS_BY_LEVEL, get_urban_level
from mauka.area.state_grid import find_state, load_state_grid
from mauka.area.states import State, load_states
from mauka.enums import AreaTier
from mauka.geo import FloatArray, Point

# Rupees per person per month (Household Consumption Expenditure Survey 2023-24).
NATIONAL_RURAL_SPENDING = 4_122
NATIONAL_URBAN_SPENDING = 6_996

# Each tuple has one value per urban level: rural, tier 3, tier 2, metro.
URBAN_SHARES = (0.0, 1.0, 1.0, 1.0)
# Spending per person over the average of the state's rural or urban sector.
SPENDING_FACTORS = (1.0, 0.88, 1.05, 1.25)
BASE_COST_INDEXES = (0.76, 0.9, 1.1, 1.42)

# Prices differ between states much less than spending does.
COST_ELASTICITY = 0.3
MIN_COST_INDEX, MAX_COST_INDEX = 0.7, 1.6
# State figures are averaged over this distance, so that a state border causes no jump.
BLEND_RADIUS_M = 15_000


@dataclass(frozen=True)
class AreaProfile:
    state: State
    tier: AreaTier
    cost_index: float
    spending_index: float
    urban_share: float


def get_area_profile(pin: Point) -> AreaProfile | None:
    """Return None outside India."""
    state = find_state(pin)
    if state is None:
        return None
    level = get_urban_level(pin)
    urban_share = interpolate_level(level, URBAN_SHARES)
    sector_weights = np.array([1 - urban_share, urban_share])
    spending = float(get_state_spending(pin) @ sector_weights)
    national_spending = float(sector_weights @ (NATIONAL_RURAL_SPENDING, NATIONAL_URBAN_SPENDING))
    state_factor = (spending / national_spending) ** COST_ELASTICITY
    cost_index = interpolate_level(level, BASE_COST_INDEXES) * state_factor
    local_spending = spending * interpolate_level(level, SPENDING_FACTORS)
    return AreaProfile(
        state=state,
        tier=TIERS_BY_LEVEL[round(level)],
        cost_index=round(min(max(cost_index, MIN_COST_INDEX), MAX_COST_INDEX), 2),
        spending_index=round(local_spending / NATIONAL_URBAN_SPENDING, 2),
        urban_share=urban_share,
    )


def interpolate_level(level: float, values: tuple[float, ...]) -> float:
    return float(np.interp(level, range(len(values)), values))


def get_state_spending(pin: Point) -> FloatArray:
    """Return rural and urban spending, averaged over the nearby states by distance."""
    window = Window.from_circle(pin, BLEND_RADIUS_M)
    cell_weights = np.maximum(BLEND_RADIUS_M - window.get_distances_m(pin), 0)
    state_numbers = load_state_grid()[window.slices]
    spending = load_spending_table()
    weights = np.bincount(state_numbers.ravel(), cell_weights.ravel(), len(spending) + 1)[1:]
    average: FloatArray = weights @ spending / weights.sum()
    return average


@cache
def load_spending_table() -> FloatArray:
    return np.array(
        [(state.rural_spending, state.urban_spending) for state in load_states()], np.float64
    )

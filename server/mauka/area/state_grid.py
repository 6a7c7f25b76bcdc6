"""Finds the state at a location from the bundled state grid, without the database."""

from functools import cache

import numpy as np
import tifffile
from numpy.typing import ArrayLike, NDArray

from mauka.area.grid import get_cell_indexes
from mauka.area.states import State, load_states
from mauka.bundled_files import STATE_GRID_PATH
from mauka.geo import Point

OUTSIDE_INDIA = 0


@cache
def load_state_grid() -> NDArray[np.uint8]:
    """Return each cell's index in `load_states()` plus one, or OUTSIDE_INDIA."""
    return tifffile.imread(STATE_GRID_PATH)


def is_in_india(lats: ArrayLike, lngs: ArrayLike) -> NDArray[np.bool_]:
    return np.not_equal(load_state_grid()[get_cell_indexes(lats, lngs)], OUTSIDE_INDIA)


def find_state(pin: Point) -> State | None:
    """Return None outside India."""
    state_number = int(load_state_grid()[get_cell_indexes(pin.lat, pin.lng)])
    return None if state_number == OUTSIDE_INDIA else load_states()[state_number - 1]


def get_state_names(lats: ArrayLike, lngs: ArrayLike) -> list[str]:
    """Return an empty name for a point outside India."""
    names = ["", *(state.name for state in load_states())]
    return [names[number] for number in load_state_grid()[get_cell_indexes(lats, lngs)]]

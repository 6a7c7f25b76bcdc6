"""Builds the grids of states and of habitable land."""

import numpy as np
import pandas as pd
import shapely
from numpy.typing import NDArray
from scipy import ndimage

from mauka.area.grid import CELL_SIZE_DEG, GRID_SHAPE, Window, get_cell_indexes
from mauka.area.state_grid import OUTSIDE_INDIA
from mauka.area.states import load_states
from mauka.geo import FloatArray, Point
from scripts.build_population_grid.packages import INDIA, NEIGHBOURS

Mask = NDArray[np.bool_]
StateGrid = NDArray[np.uint8]

# Beaches, jetties and reclaimed land lie beyond the mapped coastline.
SEA_MARGIN_CELLS = 2
# The state map is accurate to a few kilometres; narrower differences from the border are its error.
STATE_MAP_ERROR_CELLS = 6
# A town this near its own state, by the map, was cut off by the map's simplification.
MAX_TOWN_DISPLACEMENT_M = 8_000
TOWN_CLAIM_RADIUS_M = 2_000
LAND_SAMPLE_OFFSETS = (-1 / 3, 0, 1 / 3)
GEONAMES_ADMIN1_CODES = {
    "IN-AN": 1, "IN-AP": 2, "IN-AR": 30, "IN-AS": 3, "IN-BR": 34, "IN-CG": 37, "IN-CH": 5,
    "IN-DH": 52, "IN-DL": 7, "IN-GA": 33, "IN-GJ": 9, "IN-HP": 11, "IN-HR": 10, "IN-JH": 38,
    "IN-JK": 12, "IN-KA": 19, "IN-KL": 13, "IN-LA": 41, "IN-LD": 14, "IN-MH": 16, "IN-ML": 18,
    "IN-MN": 17, "IN-MP": 35, "IN-MZ": 31, "IN-NL": 20, "IN-OD": 21, "IN-PB": 23, "IN-PY": 22,
    "IN-RJ": 24, "IN-SK": 29, "IN-TN": 25, "IN-TR": 26, "IN-TS": 40, "IN-UK": 39, "IN-UP": 36,
    "IN-WB": 28,
}  # fmt: skip


def rasterise_geometry(geometry: shapely.Geometry, offset: tuple[float, float] = (0, 0)) -> Mask:
    """Mark the cells whose centre, moved by `offset` cells north and east, is in `geometry`."""
    west, south, east, north = geometry.bounds
    rows, columns = get_cell_indexes([north, south], [west, east])
    window = Window(range(rows[0], rows[1] + 1), range(columns[0], columns[1] + 1))
    lats, lngs = window.get_centres()
    shapely.prepare(geometry)
    mask = np.zeros(GRID_SHAPE, np.bool_)
    mask[window.slices] = shapely.contains_xy(
        geometry, lngs + offset[1] * CELL_SIZE_DEG, lats[:, np.newaxis] + offset[0] * CELL_SIZE_DEG
    )
    return mask


def build_land_shares(land: shapely.Geometry) -> FloatArray:
    """Return the share of each cell that is dry land."""
    offsets = [(north, east) for north in LAND_SAMPLE_OFFSETS for east in LAND_SAMPLE_OFFSETS]
    shares = np.zeros(GRID_SHAPE)
    for offset in offsets:
        shares += rasterise_geometry(land, offset) / len(offsets)
    return shares


def build_state_grid(
    outlines: dict[str, shapely.Geometry], countries: dict[str, shapely.Geometry]
) -> StateGrid:
    """Give each cell inside India's official borders its nearest state."""
    mapped_states = np.zeros(GRID_SHAPE, np.uint8)
    for number, state in enumerate(load_states(), start=1):
        mapped_states[rasterise_geometry(outlines[state.code])] = number
    nearest_indexes = ndimage.distance_transform_edt(
        mapped_states == OUTSIDE_INDIA, return_distances=False, return_indices=True
    )
    is_inside = build_territory(mapped_states != OUTSIDE_INDIA, countries)
    state_grid: StateGrid = mapped_states[tuple(nearest_indexes)] * is_inside
    return state_grid


def build_territory(is_on_state_map: Mask, countries: dict[str, shapely.Geometry]) -> Mask:
    """Join the precise administered border with the official territory beyond it."""
    border = countries[INDIA].boundary.segmentize(CELL_SIZE_DEG / 4)
    lngs, lats = shapely.get_coordinates(border).T
    is_administered = rasterise_geometry(countries[INDIA])
    is_administered[get_cell_indexes(lats, lngs)] = True
    is_foreign = np.logical_or.reduce([rasterise_geometry(countries[code]) for code in NEIGHBOURS])
    is_coastal = ndimage.binary_dilation(is_administered, iterations=SEA_MARGIN_CELLS) & ~is_foreign
    is_official = ndimage.binary_opening(
        is_on_state_map & ~is_administered, iterations=STATE_MAP_ERROR_CELLS
    )
    # Opening rounds corners off; dilating within the map restores them.
    is_official = ndimage.binary_dilation(
        is_official, iterations=2 * STATE_MAP_ERROR_CELLS, mask=is_on_state_map
    )
    territory: Mask = is_administered | is_coastal | is_official
    return territory


def get_state_numbers(admin1_codes: pd.Series) -> pd.Series:
    """Translate GeoNames state codes to the values of the state grid."""
    states = enumerate(load_states(), start=1)
    return admin1_codes.map({GEONAMES_ADMIN1_CODES[state.code]: number for number, state in states})


def correct_border_towns(
    state_grid: StateGrid, towns: pd.DataFrame, post_offices: pd.DataFrame
) -> None:
    """Move a town's cells to its `state` where the map puts them across a border.

    GeoNames files some towns under the wrong state too, so a post office of the town's name or a
    row of the corrections must confirm it.
    """
    office_keys = set(zip(post_offices.admin1, post_offices["name"].map(get_stem), strict=True))
    for town in towns.sort_values("population", kind="stable").itertuples():
        origin = Point(town.lat, town.lng)
        nearby_states = state_grid[Window.from_circle(origin, MAX_TOWN_DISPLACEMENT_M).slices]
        has_office = (town.admin1, get_stem(town.name)) in office_keys
        if not (town.is_corrected or (has_office and town.state in nearby_states)):
            continue
        window = Window.from_circle(origin, TOWN_CLAIM_RADIUS_M)
        cells = state_grid[window.slices]
        is_near = window.get_distances_m(origin) <= TOWN_CLAIM_RADIUS_M
        cells[is_near & (cells != OUTSIDE_INDIA)] = town.state


def get_stem(name: str) -> str:
    """Drop qualifiers: "Noida H.O" and "Noida Sector 12" both give "noida"."""
    return name.split()[0].casefold()

import math

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from mauka.api.errors import ApiError
from mauka.area.grid import CELL_SIZE_DEG, Window
from mauka.area.population_range import get_population_range
from mauka.area.population_tiles import TILE_SIZE
from mauka.geo import METRES_PER_DEGREE, Point
from tests.population.rasters import CORNER, offset_by_cells, write_raster

RADII_M = st.sampled_from([500, 1000, 2000, 3000])


@pytest.fixture
def even_grid(run_import, tmp_path):
    """Cells of 1 km² and 10,000 people, four of which meet at CORNER."""
    cell_size = (1000 / CORNER.metres_per_degree_lng, 1000 / METRES_PER_DEGREE)
    north_west = Point(*CORNER.to_lat_lng(-8000, 8000))
    run_import(
        write_raster(tmp_path / "even.tif", np.full((16, 16), 10_000), north_west, cell_size)
    )


def test_circle_on_a_cell_corner_takes_its_share_of_each_cell(even_grid, estimate_residents):
    demographics = estimate_residents(CORNER, 500).demographics
    assert demographics.population == 7854
    assert demographics.density_per_km2 == 10_000


def test_cells_cover_the_radius_and_the_buffer(even_grid, estimate_residents):
    cells = estimate_residents(CORNER, 1000, 600).cells
    assert len(cells) == 16
    assert max(cell.lat for cell in cells) == pytest.approx(CORNER.lat + 1.5 * CELL_SIZE_DEG)


def test_cells_keep_their_position_across_tile_edges(run_import, estimate_residents, tmp_path):
    # CORNER is 8 cells north and west of a tile corner.
    tile_corner = offset_by_cells(TILE_SIZE / 2, TILE_SIZE / 2)
    north_west = offset_by_cells(-1, -1, tile_corner)
    run_import(write_raster(tmp_path / "four.tif", [[1, 2], [3, 4]], north_west))
    cells = estimate_residents(tile_corner).cells
    quadrants = {(c.lat > tile_corner.lat, c.lng > tile_corner.lng): c.population for c in cells}
    assert quadrants == {(True, False): 1, (True, True): 2, (False, False): 3, (False, True): 4}


def test_empty_database_raises(estimate_residents):
    with pytest.raises(ApiError, match="no population grid"):
        estimate_residents(CORNER)


@settings(derandomize=True, deadline=None)
@given(st.floats(7, 37), st.floats(68, 97), RADII_M)
def test_overlaps_add_up_to_the_circle(lat, lng, radius_m):
    pin = Point(lat, lng)
    overlaps = Window.from_circle(pin, radius_m).get_circle_overlaps(pin, radius_m)
    cell_area = CELL_SIZE_DEG**2 * METRES_PER_DEGREE * pin.metres_per_degree_lng
    assert overlaps.sum() * cell_area == pytest.approx(math.pi * radius_m**2)
    assert overlaps.min() >= 0
    assert overlaps.max() <= 1


@settings(derandomize=True, deadline=None)
@given(st.integers(0, 3_000_000), RADII_M)
def test_range_holds_the_estimate(population, radius_m):
    minimum, maximum = get_population_range(population, radius_m)
    assert 0 <= minimum <= population < maximum


def test_range_is_relatively_wider_in_the_countryside():
    rural_minimum, rural_maximum = get_population_range(1000, 1000)
    urban_minimum, urban_maximum = get_population_range(60_000, 1000)
    assert rural_maximum / rural_minimum > 2 * urban_maximum / urban_minimum

import numpy as np
import pytest

from mauka.area.grid import Window
from mauka.area.population_tiles import CELL_DTYPE, TILE_SIZE, get_tile_indexes
from mauka.tables.population import Dataset, DatasetName, PopulationTile
from tests.builders import PIN, insert_rows


@pytest.fixture
def population_grid(session):
    """10,000 people in each cell around `PIN`."""
    name = DatasetName.BUNDLED_POPULATION
    cells = np.full(TILE_SIZE**2, 10_000, CELL_DTYPE).tobytes()
    tiles = (
        PopulationTile(tile_index=tile_index, dataset_name=name, cells=cells)
        for tile_index in get_tile_indexes(Window.from_circle(PIN, 4000))
    )
    insert_rows(session, Dataset(name=name, label="Test grid", fingerprint=""), *tiles)

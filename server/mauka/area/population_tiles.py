"""The storage format of population grids: square tiles of float32 cells in row-major order.

A cell is NaN where the data set does not cover it. A tile is 1 KB, so PostgreSQL stores it
inline, and a scan reads at most four per data set.
"""

from collections.abc import Iterator

import numpy as np
from numpy.typing import NDArray

from mauka.area.grid import GRID_SHAPE, Window

TILE_SIZE = 16
TILE_COLUMN_COUNT = GRID_SHAPE[1] // TILE_SIZE
CELL_DTYPE = np.dtype("<f4")

PopulationCells = NDArray[np.float32]


def encode_tiles(grid: PopulationCells) -> Iterator[tuple[int, bytes]]:
    """Yield the index and bytes of each tile of the whole grid that has a covered cell."""
    blocks = grid.reshape(-1, TILE_SIZE, TILE_COLUMN_COUNT, TILE_SIZE).swapaxes(1, 2)
    tiles = blocks.reshape(-1, TILE_SIZE**2).astype(CELL_DTYPE, copy=False)
    for tile_index in np.flatnonzero(~np.isnan(tiles).all(axis=1)).tolist():
        yield tile_index, tiles[tile_index].tobytes()


def get_tile_range(cell_range: range) -> range:
    return range(cell_range.start // TILE_SIZE, (cell_range.stop - 1) // TILE_SIZE + 1)


def get_tile_indexes(window: Window) -> list[int]:
    """Return the tiles that `window` touches, in row-major order."""
    return [
        tile_row * TILE_COLUMN_COUNT + tile_column
        for tile_row in get_tile_range(window.rows)
        for tile_column in get_tile_range(window.columns)
    ]


def decode_window(window: Window, tiles: dict[int, bytes]) -> PopulationCells:
    """Return the cells of `window` from `tiles`, which maps a tile's index to its bytes."""
    tile_rows, tile_columns = get_tile_range(window.rows), get_tile_range(window.columns)
    blocks = np.full((len(tile_rows) * len(tile_columns), TILE_SIZE**2), np.nan, np.float32)
    for block, tile_index in zip(blocks, get_tile_indexes(window), strict=True):
        if tile_index in tiles:
            block[:] = np.frombuffer(tiles[tile_index], CELL_DTYPE)
    cells = blocks.reshape(len(tile_rows), -1, TILE_SIZE, TILE_SIZE).swapaxes(1, 2)
    top, left = window.rows.start % TILE_SIZE, window.columns.start % TILE_SIZE
    return cells.reshape(len(tile_rows) * TILE_SIZE, -1)[
        top : top + len(window.rows), left : left + len(window.columns)
    ]

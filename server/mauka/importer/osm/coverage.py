"""Derives the area that an extract covers, as runs of coverage grid cells.

The header's bounding box cannot serve: it may be absent, and for a state it spans the neighbours.
Neither can the data's bounding box, since relations pull in nodes from far away.
"""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
import scipy
from numpy.typing import NDArray

from mauka.geo import BoundingBox
from mauka.importer.osm.features import Site
from mauka.scan.coverage import get_cell_index

# Gaps of up to twice this many cells (about 1.1 km each) between places count as covered.
GAP_RADIUS_CELLS = 8
MARGIN_CELLS = 1
# In an extract with a cluster of this size, a smaller one is taken for distant relation members.
MIN_CLUSTER_SITE_COUNT = 20
# An extract this small was cut to its header's box, so the box is covered even where it is empty.
MAX_WHOLE_BOX_SIZE_DEG = 0.25

CellMask = NDArray[np.bool_]


class CellRun(NamedTuple):
    row_index: int
    first_column_index: int
    last_column_index: int


def find_covered_runs(sites: Sequence[Site], header_box: BoundingBox | None) -> list[CellRun]:
    """Return the cells that an extract with these `sites`, at least one, covers."""
    if header_box and is_small_box(header_box):
        west, south, east, north = map(get_cell_index, header_box)
        return [CellRun(row_index, west, east) for row_index in range(south, north + 1)]
    cells = np.array([(get_cell_index(site.lat), get_cell_index(site.lng)) for site in sites])
    padding = GAP_RADIUS_CELLS + MARGIN_CELLS + 1
    origin = cells.min(axis=0) - padding
    runs = [
        CellRun(row_index + int(origin[0]), first + int(origin[1]), last + int(origin[1]))
        for row_index, first, last in find_runs(build_cell_mask(cells - origin, padding))
    ]
    return clip_runs(runs, header_box) if header_box else runs


def is_small_box(box: BoundingBox) -> bool:
    return max(box.east - box.west, box.north - box.south) <= MAX_WHOLE_BOX_SIZE_DEG


def build_cell_mask(cells: NDArray[np.int_], padding: int) -> CellMask:
    """Close the gaps between the (row, column) `cells`, add a margin and drop outliers."""
    rows, columns = cells.T
    mask: CellMask = np.zeros(cells.max(axis=0) + padding + 1, dtype=bool)
    mask[rows, columns] = True
    mask = scipy.ndimage.maximum_filter(mask, size=2 * GAP_RADIUS_CELLS + 1)
    mask = scipy.ndimage.minimum_filter(mask, size=2 * GAP_RADIUS_CELLS + 1)
    mask = scipy.ndimage.maximum_filter(mask, size=2 * MARGIN_CELLS + 1)
    cluster_labels, _ = scipy.ndimage.label(mask)
    site_counts = np.bincount(cluster_labels[rows, columns])
    large_labels = np.flatnonzero(site_counts >= MIN_CLUSTER_SITE_COUNT)
    return np.isin(cluster_labels, large_labels) if large_labels.size else mask


def find_runs(mask: CellMask) -> list[CellRun]:
    """Return the runs of true cells in `mask`, whose first and last columns are false."""
    steps = np.diff(mask.astype(np.int8), axis=1)
    rows, columns_before = np.nonzero(steps == 1)
    _, last_columns = np.nonzero(steps == -1)
    return list(map(CellRun, rows.tolist(), (columns_before + 1).tolist(), last_columns.tolist()))


def clip_runs(runs: list[CellRun], box: BoundingBox) -> list[CellRun]:
    west, south, east, north = map(get_cell_index, box)
    return [
        CellRun(row_index, max(first, west), min(last, east))
        for row_index, first, last in runs
        if south <= row_index <= north and first <= east and last >= west
    ]

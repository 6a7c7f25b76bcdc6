"""Finds the pairs of sites that are near or inside one another, with spatial indexes."""

from collections.abc import Hashable, Sequence

import numpy as np
import scipy
import shapely

from mauka.geo import EARTH_RADIUS_M
from mauka.importer.osm.features import Site

IndexPair = tuple[int, int]


def find_near_pairs(
    sites: Sequence[Site], labels: Sequence[Hashable], distance_m: float
) -> list[IndexPair]:
    """Return the pairs (i, j), with i < j, of sites with equal labels within `distance_m`."""
    if len(sites) < 2:
        return []
    lats = np.radians([site.lat for site in sites])
    lngs = np.radians([site.lng for site in sites])
    # A fourth axis puts sites with different labels more than `distance_m` apart.
    index_by_label: dict[Hashable, int] = {}
    label_indexes = [index_by_label.setdefault(label, len(index_by_label)) for label in labels]
    coordinates = np.column_stack(
        [
            EARTH_RADIUS_M * np.cos(lats) * np.cos(lngs),
            EARTH_RADIUS_M * np.cos(lats) * np.sin(lngs),
            EARTH_RADIUS_M * np.sin(lats),
            2 * distance_m * np.array(label_indexes),
        ]
    )
    pairs = scipy.spatial.KDTree(coordinates).query_pairs(distance_m, output_type="ndarray")
    return [(first, second) for first, second in pairs.tolist()]


def find_containing_pairs(sites: Sequence[Site]) -> list[IndexPair]:
    """Return the pairs (i, j), with i != j, where site i's outline holds site j's centre."""
    if len(sites) < 2:
        return []
    lats = np.array([site.lat for site in sites])
    lngs = np.array([site.lng for site in sites])
    outlines = np.array([site.outline for site in sites], dtype=object)
    outer, inner = shapely.STRtree(shapely.points(lngs, lats)).query(outlines)
    outer, inner = outer[outer != inner], inner[outer != inner]
    is_inside = shapely.intersects_xy(outlines[outer], lngs[inner], lats[inner])
    return list(zip(outer[is_inside].tolist(), inner[is_inside].tolist(), strict=True))

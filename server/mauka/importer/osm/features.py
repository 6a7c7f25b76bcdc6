"""Turns a layer into features: tagged objects with a position and, for outlines, an area."""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
import orjson
import shapely

from mauka.area.state_grid import is_in_india
from mauka.geo import COORDINATE_DECIMALS, METRES_PER_DEGREE
from mauka.importer.osm.layers import Layer

Tags = dict[str, str]

# Bounds the memory that the geometries of a whole country would take.
BATCH_SIZE = 20_000


@dataclass(slots=True)
class Site:
    """Where an OSM object is. `outline` is in degrees, and None unless `area_m2` is positive."""

    id: str
    lat: float
    lng: float
    area_m2: float
    outline: shapely.Geometry | None


@dataclass
class SkipCounts:
    outside_india: int = 0
    missing_nodes: int = 0


def iterate_features(layer: Layer, skip_counts: SkipCounts) -> Iterator[tuple[Site, Tags]]:
    """Yield the layer's objects that lie in India, and add the others to `skip_counts`."""
    for start_index in range(0, len(layer.ids), BATCH_SIZE):
        yield from iterate_batch(layer, start_index, skip_counts)


def iterate_batch(
    layer: Layer, start_index: int, skip_counts: SkipCounts
) -> Iterator[tuple[Site, Tags]]:
    batch_wkb = np.array(layer.geometries_wkb[start_index : start_index + BATCH_SIZE], dtype=object)
    geometries = shapely.from_wkb(batch_wkb, on_invalid="fix")
    indexes = np.flatnonzero(shapely.get_num_coordinates(geometries) > 0)
    skip_counts.missing_nodes += len(geometries) - len(indexes)
    geometries = geometries[indexes]
    centroids = shapely.centroid(geometries)
    lats = shapely.get_y(centroids).round(COORDINATE_DECIMALS)
    lngs = shapely.get_x(centroids).round(COORDINATE_DECIMALS)
    areas_m2 = shapely.area(geometries) * METRES_PER_DEGREE**2 * np.cos(np.radians(lats))
    is_inside = is_in_india(lats, lngs)
    skip_counts.outside_india += int(np.count_nonzero(~is_inside))
    indexes += start_index
    columns = (column[is_inside].tolist() for column in (indexes, lats, lngs, areas_m2, geometries))
    for index, lat, lng, area_m2, geometry in zip(*columns, strict=True):
        site = Site(layer.ids[index], lat, lng, area_m2, geometry if area_m2 > 0 else None)
        yield site, orjson.loads(layer.tags_json[index])

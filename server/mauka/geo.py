"""Distances and bounding boxes in the equirectangular projection, in Python and in SQL.

The projection is the app's (`src/domain/geo/distance.ts`), so both agree on what lies inside
a radius. Its error is below 0.1% within 10 km at Indian latitudes.
"""

import math
from dataclasses import dataclass
from typing import Any, NamedTuple, TypeVar

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import ColumnElement, Index, column, func

METRES_PER_DEGREE = 111_195

FloatArray = NDArray[np.float64]
Coordinate = TypeVar("Coordinate", float, FloatArray)


class BoundingBox(NamedTuple):
    west: float
    south: float
    east: float
    north: float


@dataclass(frozen=True)
class Point:
    """A location, and the origin of the projection that its methods use."""

    lat: float
    lng: float

    @property
    def metres_per_degree_lng(self) -> float:
        return METRES_PER_DEGREE * math.cos(math.radians(self.lat))

    def to_offset(self, lat: Coordinate, lng: Coordinate) -> tuple[Coordinate, Coordinate]:
        """Return the metres east and north of this point."""
        return (lng - self.lng) * self.metres_per_degree_lng, (lat - self.lat) * METRES_PER_DEGREE

    def to_lat_lng(self, east_m: Coordinate, north_m: Coordinate) -> tuple[Coordinate, Coordinate]:
        """Invert `to_offset`."""
        return (
            self.lat + north_m / METRES_PER_DEGREE,
            self.lng + east_m / self.metres_per_degree_lng,
        )

    def get_distance_m(self, lat: float, lng: float) -> float:
        return math.hypot(*self.to_offset(lat, lng))

    def get_bounding_box(self, radius_m: float) -> BoundingBox:
        """Return the smallest box that contains the circle of `radius_m` around this point."""
        south, west = self.to_lat_lng(-radius_m, -radius_m)
        north, east = self.to_lat_lng(radius_m, radius_m)
        return BoundingBox(west, south, east, north)


def create_location_index(name: str, **options: Any) -> Index:
    """Return the GiST index on a table's `lng` and `lat` that the filters below use."""
    location = func.point(column("lng"), column("lat"))
    return Index(name, location, postgresql_using="gist", **options)


def build_location(table: Any) -> ColumnElement[Any]:
    """Return the indexed expression of `table`, a model with `lat` and `lng` columns."""
    return func.point(table.lng, table.lat)


def build_box_filter(table: Any, box: BoundingBox) -> ColumnElement[bool]:
    """Match the rows of `table` that lie in `box`."""
    sql_box = func.box(func.point(box.west, box.south), func.point(box.east, box.north))
    return build_location(table).bool_op("<@")(sql_box)


def build_squared_distance(table: Any, origin: Point) -> ColumnElement[float]:
    """Return the SQL expression for a row's squared distance from `origin`, in square metres."""
    east_m: ColumnElement[float] = (table.lng - origin.lng) * origin.metres_per_degree_lng
    north_m: ColumnElement[float] = (table.lat - origin.lat) * METRES_PER_DEGREE
    return east_m * east_m + north_m * north_m


def build_radius_filter(table: Any, origin: Point, radius_m: float) -> ColumnElement[bool]:
    """Match the rows of `table` that lie within `radius_m` of `origin`."""
    is_in_box = build_box_filter(table, origin.get_bounding_box(radius_m))
    return is_in_box & (build_squared_distance(table, origin) <= radius_m**2)

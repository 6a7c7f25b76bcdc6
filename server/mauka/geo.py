"""Distances and bounding boxes in the equirectangular projection.

The projection is the app's (`src/domain/geo/distance.ts`), so both agree on what lies inside
a radius. Its error is below 0.1% within 10 km at Indian latitudes.
"""

import math
from dataclasses import dataclass
from typing import NamedTuple, TypeVar

import numpy as np
from numpy.typing import NDArray

METRES_PER_DEGREE = 111_195
EARTH_RADIUS_M = math.degrees(METRES_PER_DEGREE)
# About 0.1 m, which keeps scan responses short.
COORDINATE_DECIMALS = 6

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


def get_circle_area_km2(radius_m: int) -> float:
    return math.pi * (radius_m / 1000) ** 2

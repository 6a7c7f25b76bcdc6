"""The location index of a table, and the SQL expressions that use it."""

from typing import Any

from sqlalchemy import ColumnElement, Index, column, func

from mauka.geo import METRES_PER_DEGREE, BoundingBox, Point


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

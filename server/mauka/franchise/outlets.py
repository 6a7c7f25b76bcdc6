"""Finds the mapped outlets of catalogue brands around a pin."""

from typing import Any

from sqlalchemy import Integer, Select, cast, func, select
from sqlmodel import Session, col

from mauka.api.schemas.franchise import Outlet, OutletSweep
from mauka.geo import Point
from mauka.scan.coverage import find_coverage, is_circle_covered
from mauka.tables.map_data import Shop
from mauka.tables.spatial import build_radius_filter, build_squared_distance

SWEEP_RADIUS_M = 10_000


def find_outlets(session: Session, pin: Point, brand_id: str | None = None) -> list[Outlet]:
    """Return the outlets of `brand_id`, or of all brands, in the sweep radius, nearest first."""
    distance_m = cast(func.sqrt(build_squared_distance(Shop, pin)), Integer).label("distance_m")
    query: Select[Any] = (
        select(
            col(Shop.id).label("place_id"),
            col(Shop.brand_id),
            col(Shop.name),
            col(Shop.lat),
            col(Shop.lng),
            distance_m,
        )
        .where(col(Shop.brand_id).is_not(None), build_radius_filter(Shop, pin, SWEEP_RADIUS_M))
        .order_by(distance_m, col(Shop.id))
    )
    if brand_id is not None:
        query = query.where(col(Shop.brand_id) == brand_id)
    return [Outlet.model_validate(row._asdict()) for row in session.connection().execute(query)]


def sweep_outlets(session: Session, pin: Point, brand_id: str | None) -> OutletSweep:
    coverage = find_coverage(session, pin)
    return OutletSweep(
        outlets=find_outlets(session, pin, brand_id),
        radius_m=SWEEP_RADIUS_M,
        map_data_date=coverage.data_date if coverage else None,
        is_fully_covered=is_circle_covered(session, pin, SWEEP_RADIUS_M),
        is_sample=coverage is not None and coverage.is_sample,
    )

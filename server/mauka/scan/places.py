"""The shops and POIs of a scan, as the JSON objects of their response models.

A dense scan has thousands of them, and ORM objects and Pydantic models would take most of its
time. The tests validate these objects against `ScanResult`.
"""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any

from sqlalchemy import Row, select
from sqlmodel import Session, col

from mauka.geo import Point
from mauka.scan.heat import ActivitySource, get_poi_activity
from mauka.tables.map_data import PointOfInterest, Shop
from mauka.tables.spatial import build_radius_filter, build_squared_distance

BUFFER_M = 600

JsonObject = dict[str, Any]


@dataclass
class Places:
    """Each list of objects is ordered by distance from the pin."""

    competitors: list[JsonObject] = field(default_factory=list)
    buffer_competitors: list[JsonObject] = field(default_factory=list)
    closed_shops: list[JsonObject] = field(default_factory=list)
    pois: list[JsonObject] = field(default_factory=list)
    buffer_pois: list[JsonObject] = field(default_factory=list)
    activity_sources: list[ActivitySource] = field(default_factory=list)


def read_rows(
    session: Session, table: type[Shop | PointOfInterest], pin: Point, radius_m: int, *columns: Any
) -> Sequence[Row[Any]]:
    """Return id, name, lat, lng, whether the place is in the buffer, and then `columns`."""
    squared_distance = build_squared_distance(table, pin)
    place_columns = (col(table.id), col(table.name), col(table.lat), col(table.lng))
    statement = (
        select(*place_columns, squared_distance > radius_m**2, *columns)
        .where(build_radius_filter(table, pin, radius_m + BUFFER_M))
        .order_by(squared_distance, col(table.id))
    )
    return session.connection().execute(statement).all()


def add_shops(places: Places, session: Session, pin: Point, radius_m: int) -> None:
    columns = (Shop.category, Shop.is_closed, Shop.opens_at, Shop.closes_at)
    rows = read_rows(session, Shop, pin, radius_m, *columns, Shop.is_branded, Shop.is_surveyed)
    for id_, name, lat, lng, in_buffer, category, closed, opens, closes, branded, surveyed in rows:
        if closed:
            if not in_buffer:
                places.closed_shops.append(
                    {"placeId": id_, "category": category, "lat": lat, "lng": lng}
                )
            continue
        competitor = {
            "placeId": id_,
            "name": name,
            "category": category,
            "lat": lat,
            "lng": lng,
            "rating": None,
            "ratingCount": 0,
            "hours": None if opens is None else {"opensAt": opens, "closesAt": closes},
            "isBranded": branded,
            "isSurveyed": surveyed,
        }
        (places.buffer_competitors if in_buffer else places.competitors).append(competitor)
        places.activity_sources.append((lat, lng, 1.0))


def add_pois(places: Places, session: Session, pin: Point, radius_m: int) -> None:
    table = PointOfInterest
    columns = (table.kind, table.type, table.headcount, table.extent_m, table.supplies)
    rows = read_rows(session, table, pin, radius_m, *columns)
    for id_, name, lat, lng, in_buffer, kind, type_, headcount, extent_m, supplies in rows:
        poi = {
            "id": id_,
            "kind": kind,
            "type": type_,
            "name": name,
            "lat": lat,
            "lng": lng,
            "headcount": headcount,
            "extentM": extent_m,
            "supplies": supplies,
        }
        (places.buffer_pois if in_buffer else places.pois).append(poi)
        places.activity_sources.append((lat, lng, get_poi_activity(headcount)))


def read_places(session: Session, pin: Point, radius_m: int) -> Places:
    places = Places()
    add_shops(places, session, pin, radius_m)
    add_pois(places, session, pin, radius_m)
    return places

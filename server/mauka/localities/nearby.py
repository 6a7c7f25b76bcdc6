"""The localities around a pin, and the pin's address."""

from typing import Any

from sqlalchemy import Select, func, union_all
from sqlmodel import Session, col

from mauka.api.schemas.localities import AddressedLocality
from mauka.area.state_grid import is_in_india
from mauka.enums import LocalityKind
from mauka.geo import Point
from mauka.localities.hierarchy import ResolvedLocality, resolve_localities
from mauka.localities.rows import MIN_RADIUS_M, read_rows, select_rows
from mauka.tables.localities import IS_URBAN, LocalityRecord
from mauka.tables.spatial import build_box_filter, build_location

# Larger kinds have their own quota, so that a zoomed-out map has labels too.
NEIGHBOURHOOD_COUNT = 40
NEIGHBOURHOOD_DISTANCE_M = 5000
SUBURB_AND_VILLAGE_COUNT = 40
SUBURB_AND_VILLAGE_DISTANCE_M = 25_000
TOWN_COUNT = 12
TOWN_DISTANCE_M = 100_000
# Added to each distance, so that a suburb outranks a slightly nearer neighbourhood.
DISTANCE_OFFSET_M = 400
# A town inside a city competes as a suburb does, whatever its population.
MAX_AREA_RADIUS_M = MIN_RADIUS_M[LocalityKind.SUBURB]


def select_nearest(pin: Point, max_distance_m: int, count: int) -> Select[Any]:
    return (
        select_rows()
        .where(build_box_filter(LocalityRecord, pin.get_bounding_box(max_distance_m)))
        .order_by(build_location(LocalityRecord).op("<->")(func.point(pin.lng, pin.lat)))
        .limit(count)
    )


def read_nearby_localities(session: Session, pin: Point) -> list[ResolvedLocality]:
    kind = col(LocalityRecord.kind)
    statement = union_all(
        select_nearest(pin, NEIGHBOURHOOD_DISTANCE_M, NEIGHBOURHOOD_COUNT).where(
            kind == LocalityKind.NEIGHBOURHOOD
        ),
        select_nearest(pin, SUBURB_AND_VILLAGE_DISTANCE_M, SUBURB_AND_VILLAGE_COUNT).where(
            (kind == LocalityKind.SUBURB) | (kind == LocalityKind.VILLAGE)
        ),
        select_nearest(pin, TOWN_DISTANCE_M, TOWN_COUNT).where(IS_URBAN),
    )
    return resolve_localities(session, read_rows(session, statement))


def rank_for_address(locality: ResolvedLocality, distance_m: float) -> tuple[int, float]:
    """Return a sort key that is lowest for the name that a resident would give.

    That is a town's area that contains the pin, else a town or village that does, else the
    locality with the nearest boundary.
    """
    row = locality.row
    if distance_m > row.radius_m:
        return 2, distance_m - row.radius_m
    if locality.city_name:
        return 0, (distance_m + DISTANCE_OFFSET_M) / min(row.radius_m, MAX_AREA_RADIUS_M)
    return 1, (distance_m + DISTANCE_OFFSET_M) / row.radius_m


def find_nearby_localities(session: Session, pin: Point) -> list[AddressedLocality]:
    """Return the locality that gives `pin` its address, and then the others, nearest first.

    A pin outside India has none.
    """
    if not is_in_india(pin.lat, pin.lng):
        return []
    entries = [
        (locality, pin.get_distance_m(locality.row.lat, locality.row.lng))
        for locality in read_nearby_localities(session, pin)
    ]
    named = min(entries, key=lambda entry: rank_for_address(*entry), default=None)
    entries.sort(key=lambda entry: (entry is not named, entry[1]))
    return [
        locality.to_response("Near " if distance_m > locality.row.radius_m else "")
        for locality, distance_m in entries
    ]

"""Resolution of locality rows to distinct localities, each with its city or state."""

from collections.abc import Sequence
from functools import cache
from typing import Any, NamedTuple

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import ARRAY, ColumnElement, Float, Select, bindparam, func
from sqlmodel import Session, col

from mauka.api.schemas.localities import AddressedLocality
from mauka.area.state_grid import get_state_names
from mauka.enums import LocalityKind
from mauka.geo import Point
from mauka.localities.duplicates import MIN_CROSS_SOURCE_DISTANCE_M, merge_duplicates
from mauka.localities.rows import (
    MAX_RADIUS_M,
    RADIUS_M,
    URBAN_KINDS,
    LocalityRow,
    read_rows,
    select_rows,
)
from mauka.tables.localities import IS_URBAN, LocalityRecord
from mauka.tables.spatial import build_location

# A major city is never part of another (Thane), and absorbs smaller towns in its radius.
MAJOR_CITY_POPULATION = 1_000_000
# A suburb or neighbourhood implies a town, so it accepts one from beyond that town's radius.
URBAN_AREA_KINDS = frozenset({LocalityKind.SUBURB, LocalityKind.NEIGHBOURHOOD})
URBAN_AREA_RADIUS_FACTOR = 1.5
# Rows are snapped to this grid, so that neighbours share one index lookup for their towns.
QUERY_GRID_DEG = 0.1
# A degree of longitude at India's northern tip. Dividing by it overestimates, so misses no town.
MIN_METRES_PER_DEGREE = Point(37.5, 77).metres_per_degree_lng
COUNTRY_NAME = "India"


class ResolvedLocality(NamedTuple):
    row: LocalityRow
    state_name: str
    city_name: str | None

    def to_response(self, address_prefix: str = "") -> AddressedLocality:
        row = self.row
        parent_name = self.city_name or self.state_name
        if parent_name in ("", row.name):
            parent_name = COUNTRY_NAME
        return AddressedLocality(
            id=row.id,
            name=row.name,
            kind=row.kind,
            parent_name=parent_name,
            lat=row.lat,
            lng=row.lng,
            address=f"{address_prefix}{row.name}, {parent_name}",
        )


def get_row_states(rows: Sequence[LocalityRow]) -> list[str]:
    return get_state_names(np.array([row.lat for row in rows]), np.array([row.lng for row in rows]))


@cache
def build_surrounding_towns_query() -> Select[Any]:
    """Select the towns near the grid points in the array parameters `lats` and `lngs`."""
    arrays = (bindparam(name, type_=ARRAY(Float)) for name in ("lngs", "lats"))
    cells = func.unnest(*arrays).table_valued("cell_lng", "cell_lat").render_derived()
    centre = func.point(cells.c.cell_lng, cells.c.cell_lat)

    def is_within(distance_m: Any) -> ColumnElement[bool]:
        circle = func.circle(centre, distance_m / MIN_METRES_PER_DEGREE + QUERY_GRID_DEG)
        return build_location(LocalityRecord).bool_op("<@")(circle)

    distance_m = func.greatest(
        RADIUS_M * URBAN_AREA_RADIUS_FACTOR, MIN_CROSS_SOURCE_DISTANCE_M, type_=Float
    )
    # The index answers the constant bound; the other depends on each town's radius.
    is_nearby = is_within(MAX_RADIUS_M * URBAN_AREA_RADIUS_FACTOR) & is_within(distance_m)
    return select_rows().join(cells, is_nearby).where(IS_URBAN).distinct(col(LocalityRecord.id))


def read_surrounding_towns(session: Session, rows: Sequence[LocalityRow]) -> list[LocalityRow]:
    """Return every town and city that may contain or duplicate one of `rows`."""
    cells = {(round(row.lat / QUERY_GRID_DEG), round(row.lng / QUERY_GRID_DEG)) for row in rows}
    lats, lngs = (np.array(list(cells)) * QUERY_GRID_DEG).T.tolist()
    return read_rows(session, build_surrounding_towns_query(), lats=lats, lngs=lngs)


def find_city_names(rows: Sequence[LocalityRow], states: NDArray[np.str_]) -> list[str | None]:
    """Return, for each row, the larger town or city among `rows` that it belongs to.

    That town is in the row's state. Of several, a major city wins, and then the one whose
    distance is the smallest fraction of its radius.
    """
    lats, lngs, radii_m, populations = np.array(
        [(row.lat, row.lng, row.radius_m, row.population) for row in rows]
    ).T
    is_urban = np.array([row.kind in URBAN_KINDS for row in rows])
    is_major = is_urban & (populations >= MAJOR_CITY_POPULATION)
    max_ratios = np.where(
        [row.kind in URBAN_AREA_KINDS for row in rows], URBAN_AREA_RADIUS_FACTOR, 1
    )
    city_names = np.full(len(rows), None)
    best_costs = np.full(len(rows), np.inf)
    for index in np.flatnonzero(is_urban).tolist():
        town = rows[index]
        ratios = np.hypot(*Point(town.lat, town.lng).to_offset(lats, lngs)) / town.radius_m
        is_child = (ratios <= max_ratios) & (states == states[index])
        is_child &= ~is_major if is_major[index] else ~is_urban
        costs = np.where(is_major[index] & (ratios <= 1), ratios - 1, ratios)
        is_best = is_child & (costs < best_costs)
        city_names[is_best] = town.name
        best_costs[is_best] = costs[is_best]
    return list(city_names)


def resolve_localities(session: Session, rows: Sequence[LocalityRow]) -> list[ResolvedLocality]:
    """Return the distinct localities that `rows` describe, in the order of `rows`."""
    if not rows:
        return []
    merged_by_id = merge_duplicates([*rows, *read_surrounding_towns(session, rows)])
    distinct_rows = list({row.id: row for row in merged_by_id.values()}.values())
    state_names = get_row_states(distinct_rows)
    city_names = find_city_names(distinct_rows, np.array(state_names))
    resolved_by_id = {
        row.id: ResolvedLocality(row, state_name, city_name)
        for row, state_name, city_name in zip(distinct_rows, state_names, city_names, strict=True)
    }
    ordered_ids = dict.fromkeys(merged_by_id[row.id].id for row in rows)
    return [resolved_by_id[locality_id] for locality_id in ordered_ids]

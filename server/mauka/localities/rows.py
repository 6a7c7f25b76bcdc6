"""The locality columns that the search and the address read."""

from functools import cache
from typing import Any, NamedTuple

from sqlalchemy import Float, Select, func, literal_column, select
from sqlalchemy.sql import Executable
from sqlmodel import Session, col

from mauka.enums import LocalityKind
from mauka.tables.localities import LocalityRecord

# Both sources give a locality as a point, so its radius is modelled. It is the radius for its
# kind, or if larger, one that grows with population: 3 km at 100,000 and 19 km at 10 million.
MIN_RADIUS_M = {
    LocalityKind.CITY: 3000,
    LocalityKind.TOWN: 2000,
    LocalityKind.SUBURB: 1600,
    LocalityKind.VILLAGE: 1000,
    LocalityKind.NEIGHBOURHOOD: 800,
}
POPULATION_RADIUS_SQL = "30 * power(population::float, 0.4::float)"
MAX_RADIUS_M = 25_000
URBAN_KINDS = frozenset({LocalityKind.CITY, LocalityKind.TOWN})


def build_radius_sql(kind: LocalityKind) -> str:
    if kind not in URBAN_KINDS:
        return str(MIN_RADIUS_M[kind])
    return f"greatest({MIN_RADIUS_M[kind]}, {POPULATION_RADIUS_SQL})"


RADIUS_CASES = " ".join(f"WHEN '{kind}' THEN {build_radius_sql(kind)}" for kind in LocalityKind)
RADIUS_M = func.least(literal_column(f"CASE kind {RADIUS_CASES} END"), MAX_RADIUS_M, type_=Float)


class LocalityRow(NamedTuple):
    id: str
    name: str
    kind: LocalityKind
    lat: float
    lng: float
    population: int
    radius_m: float
    is_bundled: bool
    search_keys: list[str]


@cache
def select_rows() -> Select[Any]:
    """Select the fields of `LocalityRow`, in order."""
    return select(
        col(LocalityRecord.id),
        col(LocalityRecord.name),
        col(LocalityRecord.kind),
        col(LocalityRecord.lat),
        col(LocalityRecord.lng),
        col(LocalityRecord.population),
        RADIUS_M,
        func.cardinality(LocalityRecord.import_ids) == 0,
        col(LocalityRecord.search_keys),
    )


def read_rows(session: Session, statement: Executable, **parameters: Any) -> list[LocalityRow]:
    return [LocalityRow(*row) for row in session.connection().execute(statement, parameters).all()]

"""The bundled GeoNames towns."""

import csv
from dataclasses import dataclass
from functools import cache

from mauka.bundled_files import ALTERNATE_NAME_SEPARATOR, TOWNS_PATH
from mauka.enums import AreaTier, LocalityKind


@dataclass(frozen=True)
class Town:
    """`population` is at about the 2011 level, and 0 for a part of another listed town."""

    name: str
    kind: LocalityKind
    tier: AreaTier
    lat: float
    lng: float
    population: int
    alternate_names: list[str]


@cache
def load_towns() -> tuple[Town, ...]:
    with TOWNS_PATH.open(encoding="utf-8", newline="") as file:
        return tuple(parse_town(row) for row in csv.DictReader(file))


def parse_town(row: dict[str, str]) -> Town:
    return Town(
        name=row["name"],
        kind=LocalityKind(row["kind"]),
        tier=AreaTier(row["tier"]),
        lat=float(row["lat"]),
        lng=float(row["lng"]),
        population=int(row["population"]),
        alternate_names=row["alternate_names"].split(ALTERNATE_NAME_SEPARATOR),
    )

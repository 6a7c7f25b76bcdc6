"""Assumed daily users of a POI. These are planning values by type, not counts of any one site."""

from typing import NamedTuple

from mauka.enums import PoiType
from mauka.importer.osm.features import Site, Tags


class Headcount(NamedTuple):
    """`typical` applies to a point. An outline has `per_hectare`, within the bounds."""

    typical: int
    per_hectare: int = 0
    minimum: int = 0
    maximum: int = 0


HEADCOUNT_BY_TYPE = {
    PoiType.UNIVERSITY: Headcount(3000, per_hectare=200, minimum=2000, maximum=25_000),
    PoiType.COLLEGE: Headcount(800, per_hectare=600, minimum=500, maximum=6000),
    PoiType.SCHOOL: Headcount(400, per_hectare=1000, minimum=250, maximum=2000),
    PoiType.OFFICE: Headcount(25),
    PoiType.OFFICE_BUILDING: Headcount(200, per_hectare=1000, minimum=30, maximum=25_000),
    PoiType.GOVERNMENT_OFFICE: Headcount(80, per_hectare=500, minimum=80, maximum=2000),
    PoiType.HOSPITAL: Headcount(150, per_hectare=1000, minimum=150, maximum=8000),
    PoiType.CLINIC: Headcount(40),
    PoiType.APARTMENT: Headcount(0),
    PoiType.METRO_STATION: Headcount(6000),
    PoiType.RAIL_STATION: Headcount(4000, per_hectare=1000, minimum=4000, maximum=20_000),
    PoiType.BUS_STATION: Headcount(1500, per_hectare=5000, minimum=1500, maximum=10_000),
    PoiType.BUS_STOP: Headcount(200),
    PoiType.MARKETPLACE: Headcount(800, per_hectare=2000, minimum=500, maximum=5000),
    PoiType.MALL: Headcount(1000, per_hectare=5000, minimum=500, maximum=12_000),
    PoiType.SUPPLIER: Headcount(0),
}
RAIL_HALT_HEADCOUNT = 500

SQUARE_METRES_PER_HECTARE = 10_000
# Gross floor area, with room for parking floors and vacancies.
OFFICE_FLOOR_M2_PER_PERSON = 20
DEFAULT_OFFICE_LEVEL_COUNT = 3
MAX_OFFICE_BUILDING_HEADCOUNT = 4000


def estimate_headcount(poi_type: PoiType, site: Site, tags: Tags) -> int:
    headcount = HEADCOUNT_BY_TYPE[poi_type]
    if poi_type is PoiType.RAIL_STATION and tags.get("railway") == "halt":
        return RAIL_HALT_HEADCOUNT
    if not site.area_m2 or not headcount.per_hectare:
        return headcount.typical
    if poi_type is PoiType.OFFICE_BUILDING and "building" in tags:
        levels = tags.get("building:levels", "")
        level_count = int(levels) if levels.isdecimal() else DEFAULT_OFFICE_LEVEL_COUNT
        estimate = site.area_m2 * level_count / OFFICE_FLOOR_M2_PER_PERSON
        estimate = min(estimate, MAX_OFFICE_BUILDING_HEADCOUNT)
    else:
        estimate = site.area_m2 / SQUARE_METRES_PER_HECTARE * headcount.per_hectare
    return round(min(max(estimate, headcount.minimum), headcount.maximum))

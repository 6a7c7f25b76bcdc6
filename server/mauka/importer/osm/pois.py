"""Builds the points of interest (POIs) that a feature stands for."""

import math
from dataclasses import dataclass, replace

from mauka.enums import Category, PoiKind, PoiType
from mauka.importer.osm.features import Site, Tags
from mauka.importer.osm.headcounts import estimate_headcount
from mauka.importer.osm.poi_types import (
    find_building_type,
    find_poi_type,
    is_college_name,
)
from mauka.importer.osm.suppliers import find_supplied_categories
from mauka.importer.osm.tags import compile_words, get_name, is_marked_closed

MAX_EXTENT_M = 600
# A vegetable market is both a market and a supplier, and each row needs its own id.
SUPPLIER_ID_SUFFIX = "-supplier"

KIND_BY_TYPE = {
    PoiType.UNIVERSITY: PoiKind.COLLEGE,
    PoiType.COLLEGE: PoiKind.COLLEGE,
    PoiType.SCHOOL: PoiKind.SCHOOL,
    PoiType.OFFICE: PoiKind.OFFICE,
    PoiType.OFFICE_BUILDING: PoiKind.OFFICE,
    PoiType.GOVERNMENT_OFFICE: PoiKind.OFFICE,
    PoiType.HOSPITAL: PoiKind.HOSPITAL,
    PoiType.CLINIC: PoiKind.HOSPITAL,
    PoiType.APARTMENT: PoiKind.APARTMENT,
    PoiType.METRO_STATION: PoiKind.TRANSIT,
    PoiType.RAIL_STATION: PoiKind.TRANSIT,
    PoiType.BUS_STATION: PoiKind.TRANSIT,
    PoiType.BUS_STOP: PoiKind.TRANSIT,
    PoiType.MARKETPLACE: PoiKind.MARKET,
    PoiType.MALL: PoiKind.MARKET,
    PoiType.SUPPLIER: PoiKind.SUPPLIER,
}

BLOCK_NAME_PATTERN = compile_words(
    r"^(?:\w{1,3} )?(?:block|tower|wing|building|bldg|phase)(?: \w{1,3})?$|^\w{1,3}(?: \w{1,2})?$"
)


@dataclass(slots=True)
class PoiPlace:
    """`is_part` marks what may be one building or department of a larger site nearby."""

    site: Site
    name: str
    name_words: str
    type: PoiType
    headcount: int
    is_part: bool
    supplies: list[Category]

    @property
    def extent_m(self) -> int:
        """The radius of the circle with the outline's area."""
        return min(round(math.sqrt(self.site.area_m2 / math.pi)), MAX_EXTENT_M)


def build_poi(site: Site, tags: Tags, name_words: str) -> PoiPlace | None:
    use_type = find_poi_type(site, tags, name_words)
    poi_type = use_type or find_building_type(site, tags)
    if poi_type is None or is_marked_closed(tags):
        return None
    is_part = is_possible_part(poi_type, name_words, is_building_only=use_type is None)
    headcount = estimate_headcount(poi_type, site, tags)
    return PoiPlace(site, get_name(tags), name_words, poi_type, headcount, is_part, supplies=[])


def build_supplier(site: Site, tags: Tags, name_words: str) -> PoiPlace | None:
    supplies = find_supplied_categories(tags, name_words)
    if not supplies or is_marked_closed(tags):
        return None
    return PoiPlace(
        site=replace(site, id=site.id + SUPPLIER_ID_SUFFIX),
        name=get_name(tags),
        name_words=name_words,
        type=PoiType.SUPPLIER,
        headcount=0,
        is_part=False,
        supplies=supplies,
    )


def is_possible_part(poi_type: PoiType, name_words: str, is_building_only: bool) -> bool:
    match poi_type:
        case PoiType.COLLEGE:
            return not is_college_name(name_words)
        case PoiType.SCHOOL | PoiType.HOSPITAL:
            return is_building_only or not name_words
        case PoiType.APARTMENT:
            is_unnamed = not name_words or BLOCK_NAME_PATTERN.search(name_words) is not None
            return is_building_only and is_unnamed
        case PoiType.BUS_STOP | PoiType.MARKETPLACE:
            return not name_words
        case PoiType.METRO_STATION | PoiType.RAIL_STATION | PoiType.BUS_STATION:
            return True
    return False

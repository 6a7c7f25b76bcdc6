"""Counts each real place once, however many OSM objects describe it.

Places are sorted by precedence, and a place is dropped when a kept one before it is its duplicate.
"""

from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple

from mauka.enums import Category, PoiType
from mauka.importer.osm.localities import LocalityPlace
from mauka.importer.osm.neighbours import IndexPair, find_containing_pairs, find_near_pairs
from mauka.importer.osm.pois import PoiPlace
from mauka.importer.osm.shops import ShopPlace

SAME_SHOP_DISTANCE_M = 30
SAME_LOCALITY_DISTANCE_M = 1000


class MergeRule(NamedTuple):
    """POIs of `types` merge when nested, when equally named, or when one is a part nearby."""

    types: tuple[PoiType, ...]
    same_name_distance_m: int
    part_distance_m: int


POI_MERGE_RULES = (
    MergeRule((PoiType.UNIVERSITY, PoiType.COLLEGE), 500, 250),
    MergeRule((PoiType.SCHOOL,), 150, 100),
    MergeRule((PoiType.HOSPITAL, PoiType.CLINIC), 150, 100),
    MergeRule((PoiType.OFFICE, PoiType.OFFICE_BUILDING, PoiType.GOVERNMENT_OFFICE), 50, 0),
    MergeRule((PoiType.APARTMENT,), 200, 80),
    MergeRule((PoiType.METRO_STATION,), 500, 250),
    MergeRule((PoiType.RAIL_STATION,), 1000, 400),
    MergeRule((PoiType.BUS_STATION, PoiType.BUS_STOP), 150, 60),
    MergeRule((PoiType.MARKETPLACE, PoiType.MALL), 200, 100),
    MergeRule((PoiType.SUPPLIER,), 100, 0),
)


def find_duplicates(pairs: Iterable[IndexPair]) -> dict[int, int]:
    """Map each dropped index to the kept index that it duplicates; the lower index is kept."""
    kept_by_dropped: dict[int, int] = {}
    for first, second in sorted({(min(pair), max(pair)) for pair in pairs}):
        if first not in kept_by_dropped:
            kept_by_dropped.setdefault(second, first)
    return kept_by_dropped


def get_name_label(place: ShopPlace | PoiPlace | LocalityPlace) -> str:
    """Return a label that equal names share, and that an unnamed place shares with no other."""
    return place.name_words.replace(" ", "") or f"#{place.site.id}"


def merge_shops(shops: list[ShopPlace]) -> list[ShopPlace]:
    shops = sorted(
        shops,
        key=lambda shop: (
            shop.is_closed,
            not shop.name,
            shop.category is Category.OTHER,
            shop.site.id,
        ),
    )
    sites = [shop.site for shop in shops]
    labels = [get_name_label(shop) for shop in shops]
    pairs = find_near_pairs(sites, labels, SAME_SHOP_DISTANCE_M)
    for outer, inner in find_containing_pairs(sites):
        is_same_trade = shops[outer].category is shops[inner].category
        is_unnamed_building = is_same_trade and not shops[outer].name
        if labels[outer] == labels[inner] or (is_unnamed_building and not sites[inner].outline):
            pairs.append((outer, inner))
    kept_by_dropped = find_duplicates(pairs)
    for dropped_index, kept_index in kept_by_dropped.items():
        copy_missing_details(shops[dropped_index], shops[kept_index])
    return [shop for index, shop in enumerate(shops) if index not in kept_by_dropped]


def copy_missing_details(source: ShopPlace, target: ShopPlace) -> None:
    target.hours = target.hours or source.hours
    target.brand_id = target.brand_id or source.brand_id
    target.is_branded |= source.is_branded
    target.is_surveyed |= source.is_surveyed


def merge_pois(pois: list[PoiPlace]) -> list[PoiPlace]:
    pois_by_type = defaultdict(list)
    for poi in pois:
        pois_by_type[poi.type].append(poi)
    return [
        poi
        for rule in POI_MERGE_RULES
        for poi in merge_poi_group([poi for key in rule.types for poi in pois_by_type[key]], rule)
    ]


def merge_poi_group(pois: list[PoiPlace], rule: MergeRule) -> list[PoiPlace]:
    pois.sort(key=lambda poi: (-poi.headcount, -poi.site.area_m2, not poi.name, poi.site.id))
    pois = drop_nested_pois(pois)
    # A whole site now outranks a possible part, except that no bus stop outranks a bus station.
    pois.sort(key=lambda poi: poi.is_part and poi.type is not PoiType.BUS_STATION)
    sites = [poi.site for poi in pois]
    pairs = find_near_pairs(sites, [get_name_label(poi) for poi in pois], rule.same_name_distance_m)
    if rule.part_distance_m:
        near_pairs = find_near_pairs(sites, [None] * len(sites), rule.part_distance_m)
        pairs += [pair for pair in near_pairs if can_merge_part(pois[pair[0]], pois[pair[1]])]
    kept_by_dropped = find_duplicates(pairs)
    for dropped_index, kept_index in kept_by_dropped.items():
        kept = pois[kept_index]
        kept.headcount = max(kept.headcount, pois[dropped_index].headcount)
    return [poi for index, poi in enumerate(pois) if index not in kept_by_dropped]


def can_merge_part(poi: PoiPlace, neighbour: PoiPlace) -> bool:
    """An adjacent unnamed hospital building merges into a hospital, but not into a clinic."""
    is_comparable = poi.type is neighbour.type or poi.headcount >= neighbour.headcount
    return neighbour.is_part and is_comparable


def drop_nested_pois(pois: list[PoiPlace]) -> list[PoiPlace]:
    """Drop each POI that lies inside a larger one, which takes its name if it has none."""
    # The wholesalers inside a market stay, since each serves its own trades.
    if pois and pois[0].type is PoiType.SUPPLIER:
        return pois
    nested_indexes = set()
    for outer_index, inner_index in sorted(find_containing_pairs([poi.site for poi in pois])):
        outer, inner = pois[outer_index], pois[inner_index]
        if (outer.site.area_m2, inner_index) > (inner.site.area_m2, outer_index):
            nested_indexes.add(inner_index)
            outer.headcount = max(outer.headcount, inner.headcount)
            if not outer.name and inner.name and not inner.is_part:
                outer.name, outer.name_words, outer.is_part = inner.name, inner.name_words, False
    return [poi for index, poi in enumerate(pois) if index not in nested_indexes]


def merge_localities(localities: list[LocalityPlace]) -> list[LocalityPlace]:
    """Keep the node of a locality that is mapped as a node and an outline: it marks the centre."""
    localities = sorted(localities, key=lambda locality: (locality.site.area_m2, locality.site.id))
    sites = [locality.site for locality in localities]
    labels = [(get_name_label(locality), locality.kind) for locality in localities]
    pairs = find_near_pairs(sites, labels, SAME_LOCALITY_DISTANCE_M)
    pairs += [pair for pair in find_containing_pairs(sites) if labels[pair[0]] == labels[pair[1]]]
    kept_by_dropped = find_duplicates(pairs)
    return [locality for index, locality in enumerate(localities) if index not in kept_by_dropped]

"""Merging of the rows that describe one locality."""

from collections import defaultdict
from collections.abc import Iterable

from mauka.enums import LocalityKind
from mauka.geo import Point
from mauka.localities.rows import URBAN_KINDS, LocalityRow
from mauka.localities.search_keys import is_similar

# The two sources often place one town's centre a few kilometres apart.
MIN_CROSS_SOURCE_DISTANCE_M = 5000


def get_distance_m(first: LocalityRow, second: LocalityRow) -> float:
    return Point(first.lat, first.lng).get_distance_m(second.lat, second.lng)


def is_within_merge_distance(first: LocalityRow, second: LocalityRow) -> bool:
    limit_m = max(first.radius_m, second.radius_m)
    if first.is_bundled != second.is_bundled:
        limit_m = max(limit_m, MIN_CROSS_SOURCE_DISTANCE_M)
    return get_distance_m(first, second) <= limit_m


def is_respelling(town: LocalityRow, place: LocalityRow) -> bool:
    """Confirm that a bundled `town` is the OSM `place` with which it shares a search key."""
    if town.kind in URBAN_KINDS and place.kind in URBAN_KINDS:
        if get_distance_m(town, place) <= MIN_CROSS_SOURCE_DISTANCE_M:
            return True
    elif town.kind == LocalityKind.CITY:
        return False
    return is_within_merge_distance(town, place) and (
        is_similar(place.search_keys[0], town.search_keys)
        or is_similar(town.search_keys[0], place.search_keys)
    )


def group_by_name(rows: Iterable[LocalityRow]) -> list[list[LocalityRow]]:
    """Group nearby rows with the same normalised name. Each group's largest row is first."""
    groups_by_key: defaultdict[str, list[list[LocalityRow]]] = defaultdict(list)
    for row in sorted(rows, key=lambda row: (-row.radius_m, row.id)):
        groups = groups_by_key[row.search_keys[0] if row.search_keys else row.name]
        group = next((group for group in groups if is_within_merge_distance(group[0], row)), None)
        if group is None:
            groups.append([row])
        else:
            group.append(row)
    return [group for groups in groups_by_key.values() for group in groups]


def join_spellings(groups: list[list[LocalityRow]]) -> list[list[LocalityRow]]:
    """Join each bundled town to a nearby OSM place that shares any spelling with it.

    A group that has both sources already is left alone: GeoNames lists "New Delhi" as a
    spelling of Delhi.
    """
    bundled_groups = [group for group in groups if all(row.is_bundled for row in group)]
    joined_groups = [group for group in groups if not all(row.is_bundled for row in group)]
    osm_groups_by_key: defaultdict[str, list[list[LocalityRow]]] = defaultdict(list)
    for group in joined_groups:
        if not any(row.is_bundled for row in group):
            for key in group[0].search_keys:
                osm_groups_by_key[key].append(group)

    for group in bundled_groups:
        town = group[0]
        candidates = (osm for key in town.search_keys for osm in osm_groups_by_key.get(key, ()))
        match = next((osm for osm in candidates if is_respelling(town, osm[0])), None)
        if match is None:
            joined_groups.append(group)
        else:
            match.extend(group)
    return joined_groups


def merge_group(group: list[LocalityRow]) -> LocalityRow:
    """Take OSM's name, kind and position, which are newer, and the larger source's size."""
    if len(group) == 1:
        return group[0]
    largest = max(group, key=lambda row: row.radius_m)
    primary = next((row for row in group if not row.is_bundled), largest)
    if primary.kind not in URBAN_KINDS:
        # A regional extract may lack a city's node, and hold a neighbourhood of the same name.
        return largest if largest.kind == LocalityKind.CITY else primary
    return primary._replace(population=largest.population, radius_m=largest.radius_m)


def merge_duplicates(rows: Iterable[LocalityRow]) -> dict[str, LocalityRow]:
    """Map the id of each of `rows` to the one row that represents its locality."""
    merged_by_id = {}
    for group in join_spellings(group_by_name({row.id: row for row in rows}.values())):
        merged = merge_group(group)
        merged_by_id.update({row.id: merged for row in group})
    return merged_by_id

"""The OGR SQL filter that keeps GDAL from returning objects that no rule could match."""

from collections.abc import Iterable

from mauka.importer.osm.localities import KIND_BY_PLACE
from mauka.importer.osm.poi_types import TYPE_BY_BUILDING, TYPE_BY_TAG
from mauka.importer.osm.shops import FORMER_USE_KEYS

# Keys whose values may be lists or misspelt, which only the Python rules can read.
FREE_VALUE_KEYS = ("shop", "amenity", "craft", "office", "healthcare", *FORMER_USE_KEYS)
VALUES_BY_KEY: dict[str, Iterable[str]] = {
    "building": (*TYPE_BY_BUILDING, "commercial"),
    "leisure": ("fitness_centre", "sports_centre"),
    "place": KIND_BY_PLACE,
    "public_transport": ("station",),
    **{
        key: [value for tag_key, value in TYPE_BY_TAG if tag_key == key]
        for key in ("highway", "railway", "residential")
    },
}
NAMED_LANDUSE_VALUES = ("commercial", "education", "residential", "retail")


def build_value_filter(key: str, values: Iterable[str]) -> str:
    return f'"{key}" IN ({", ".join(map(repr, values))})'


def build_feature_filter() -> str:
    conditions = [
        *(f'"{key}" IS NOT NULL' for key in FREE_VALUE_KEYS),
        *(build_value_filter(key, values) for key, values in VALUES_BY_KEY.items()),
        f"(name IS NOT NULL AND {build_value_filter('landuse', NAMED_LANDUSE_VALUES)})",
    ]
    return " OR ".join(conditions)

"""The OGR SQL filter that keeps GDAL from returning objects that no rule could match.

GDAL evaluates every term for every building in the file, so the filter has as few as possible.
Each key in it must be among the `attributes` in osmconf.ini.
"""

from mauka.importer.osm.poi_types import TYPE_BY_BUILDING
from mauka.importer.osm.shops import FORMER_USE_KEYS

ANY_VALUE_KEYS = (
    "shop",
    "amenity",
    "craft",
    "office",
    "healthcare",
    "leisure",
    "place",
    "railway",
    "public_transport",
    "residential",
    *FORMER_USE_KEYS,
)


def build_feature_filter() -> str:
    has_no_key = " AND ".join(f'"{key}" IS NULL' for key in ANY_VALUE_KEYS)
    buildings = ", ".join(f"'{value}'" for value in (*TYPE_BY_BUILDING, "commercial"))
    return (
        f"NOT ({has_no_key} AND (landuse IS NULL OR name IS NULL))"
        f" OR building IN ({buildings}) OR highway = 'bus_stop'"
    )

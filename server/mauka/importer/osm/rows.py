"""Converts an extract's places to rows of the tables that hold them."""

from collections.abc import Iterable
from typing import NamedTuple

from mauka.importer.osm.extract import Extract
from mauka.importer.osm.localities import LocalityPlace
from mauka.importer.osm.pois import KIND_BY_TYPE, PoiPlace
from mauka.importer.osm.shops import ShopPlace

Row = tuple[object, ...]

PLACE_COLUMNS = ("id", "name", "lat", "lng")
SHOP_COLUMNS = (
    *PLACE_COLUMNS,
    "category",
    "is_closed",
    "opens_at",
    "closes_at",
    "is_branded",
    "is_surveyed",
    "brand_id",
)
POI_COLUMNS = (*PLACE_COLUMNS, "kind", "type", "headcount", "extent_m", "supplies")
LOCALITY_COLUMNS = (*PLACE_COLUMNS, "kind", "population", "search_keys")


class TableRows(NamedTuple):
    table_name: str
    column_names: tuple[str, ...]
    rows: Iterable[Row]


def build_table_rows(extract: Extract) -> list[TableRows]:
    return [
        TableRows("shop", SHOP_COLUMNS, map(build_shop_row, extract.shops)),
        TableRows("poi", POI_COLUMNS, map(build_poi_row, extract.pois)),
        TableRows("locality", LOCALITY_COLUMNS, map(build_locality_row, extract.localities)),
    ]


def build_place_values(place: ShopPlace | PoiPlace | LocalityPlace) -> Row:
    return place.site.id, place.name, place.site.lat, place.site.lng


def build_shop_row(shop: ShopPlace) -> Row:
    return (
        *build_place_values(shop),
        shop.category.value,
        shop.is_closed,
        *(shop.hours or (None, None)),
        shop.is_branded,
        shop.is_surveyed,
        shop.brand_id,
    )


def build_poi_row(poi: PoiPlace) -> Row:
    return (
        *build_place_values(poi),
        KIND_BY_TYPE[poi.type].value,
        poi.type.value,
        poi.headcount,
        poi.extent_m,
        [category.value for category in poi.supplies],
    )


def build_locality_row(locality: LocalityPlace) -> Row:
    return (
        *build_place_values(locality),
        locality.kind.value,
        locality.population,
        locality.search_keys,
    )

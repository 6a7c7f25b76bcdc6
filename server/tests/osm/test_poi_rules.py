import pytest

from mauka.enums import PoiType
from mauka.importer.osm.headcounts import HEADCOUNT_BY_TYPE
from mauka.importer.osm.merging import POI_MERGE_RULES
from mauka.importer.osm.pois import KIND_BY_TYPE
from tests.osm.tiny_map import build_node, build_outline


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("amenity=university|name=Delhi University", ["university"]),
        ("amenity=university|name=Delhi University Sports Council", ["college"]),
        ("amenity=school", ["school"]),
        ("amenity=school|name=Vedant Coaching Classes", []),
        ("amenity=doctors", ["clinic"]),
        ("amenity=hospital|name=Pandit Clinic", ["clinic"]),
        ("amenity=hospital;clinic", ["hospital"]),
        ("amenity=hospital|disused=yes", []),
        ("office=it", ["office"]),
        ("office=government", ["government_office"]),
        ("building=apartments", ["apartment"]),
        ("railway=station", ["rail_station"]),
        ("railway=station|station=subway", ["metro_station"]),
        ("railway=station|station=subway|name=Corner Stationery", []),
        ("highway=bus_stop", ["bus_stop"]),
        ("amenity=marketplace", ["marketplace"]),
        ("amenity=marketplace|name=Sabzi Mandi", ["marketplace", "supplier"]),
        ("shop=mall", ["mall"]),
    ],
)
def test_poi_has_its_type(read_node, tags, expected):
    assert [poi.type for poi in read_node(tags).pois] == expected


def test_every_type_has_a_kind_a_headcount_and_a_merge_rule():
    merged_types = {poi_type for rule in POI_MERGE_RULES for poi_type in rule.types}
    assert set(KIND_BY_TYPE) == set(HEADCOUNT_BY_TYPE) == merged_types == set(PoiType)


def test_extent_is_the_radius_of_the_equal_area_circle(read_map):
    assert read_map(build_outline("amenity=college", 200)).pois[0].extent_m == 113


def test_extent_and_headcount_of_a_huge_campus_are_bounded(read_map):
    (poi,) = read_map(build_outline("amenity=university|name=Hindu University", 3000)).pois
    assert (poi.extent_m, poi.headcount) == (600, 25_000)


def test_office_building_headcount_follows_its_floor_area(read_map):
    (poi,) = read_map(build_outline("building=office|building:levels=10", 40)).pois
    assert poi.headcount == pytest.approx(800, abs=2)


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("amenity=marketplace|name=Sabzi Mandi", "greengrocer"),
        ("shop=wholesale|wholesale=food", "grocery"),
        ("shop=trade|trade=timber", "furniture"),
        ("shop=clothes|name=Rishabh Wholesale", "clothes"),
        ("shop=fabric", "tailor"),
    ],
)
def test_supplier_serves_the_trade_that_buys_its_goods(read_node, tags, expected):
    assert expected in read_node(tags).pois[-1].supplies


@pytest.mark.parametrize(
    "tags", ["shop=clothes", "shop=wholesale", "amenity=restaurant|name=Chicken Mandi"]
)
def test_retailer_or_wholesaler_of_unknown_goods_is_no_supplier(read_node, tags):
    assert read_node(tags).pois == []


def test_locality_is_found_by_its_other_names(read_map):
    tags = "place=city|name=ಬೆಂಗಳೂರು|name:en=Bengalūru|old_name=Bangalore|population=84,43,675"
    (locality,) = read_map(build_node(tags)).localities
    assert (locality.name, locality.kind, locality.population) == ("Bengaluru", "city", 8_443_675)
    assert "bangalore" in locality.search_keys


@pytest.mark.parametrize("tags", ["place=suburb", "place=locality|name=Locality"])
def test_locality_without_a_real_name_is_left_out(read_node, tags):
    assert [locality.name for locality in read_node(tags).localities] == ["Halli"]

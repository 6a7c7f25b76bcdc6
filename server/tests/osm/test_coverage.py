from datetime import date

import pytest

from mauka.geo import Point
from mauka.importer.osm.coverage import MIN_CLUSTER_SITE_COUNT
from mauka.scan.coverage import Coverage, find_coverage, is_circle_covered
from tests.osm.tiny_map import ORIGIN, build_node

MYSURU = Point(12.3, 76.65)
SHOPS = [build_node("shop=bakery", index * 50) for index in range(MIN_CLUSTER_SITE_COUNT)]


def build_village_grid(radius_km, origin=ORIGIN):
    offsets_m = range(-radius_km * 1000, radius_km * 1000 + 1, 6000)
    return [
        build_node(f"place=village|name=Halli {east_m} {north_m}", east_m, north_m, origin=origin)
        for east_m in offsets_m
        for north_m in offsets_m
    ]


@pytest.fixture
def get_coverage(session):
    return lambda east_m, origin=ORIGIN: find_coverage(
        session, Point(*origin.to_lat_lng(east_m, 0))
    )


def test_pin_among_the_places_has_the_data_date(import_map, get_coverage):
    import_map(*SHOPS, date="2026-04-05", is_sample=True)
    assert get_coverage(500) == Coverage(date(2026, 4, 5), is_sample=True)


def test_pin_far_from_the_places_is_not_covered(import_map, get_coverage):
    import_map(*SHOPS)
    assert get_coverage(5000) is None


def test_fields_between_villages_are_covered(import_map, get_coverage):
    import_map(*build_village_grid(6))
    assert get_coverage(3000) is not None


@pytest.mark.parametrize("tags", ["shop=bakery", "railway=station", "place=city|name=Mysuru"])
def test_outlier_covers_neither_its_city_nor_the_land_between(import_map, get_coverage, tags):
    import_map(*SHOPS, build_node(tags, origin=MYSURU))
    assert (get_coverage(0, MYSURU), get_coverage(0, Point(12.64, 77.15))) == (None, None)


def test_every_place_of_a_tiny_file_is_covered(import_map, get_coverage):
    import_map(*SHOPS[:2], build_node("shop=bakery", origin=MYSURU))
    assert None not in (get_coverage(0), get_coverage(0, MYSURU))


def test_small_header_box_is_covered_where_it_has_no_places(import_map, get_coverage):
    import_map(*SHOPS, header='<bounds minlat="12.9" minlon="77.6" maxlat="13" maxlon="77.75"/>')
    assert get_coverage(9000) is not None


def test_state_sized_header_box_is_not_covered_as_a_whole(import_map, get_coverage):
    import_map(*SHOPS, header='<bounds minlat="11.5" minlon="74" maxlat="18.5" maxlon="78.6"/>')
    assert get_coverage(0, MYSURU) is None


def test_overlapping_regions_give_the_newer_date(import_map, get_coverage):
    import_map(*SHOPS, file_name="new.osm", date="2026-06-01")
    import_map(*SHOPS, file_name="old.osm", date="2025-01-01")
    assert get_coverage(0).data_date == date(2026, 6, 1)


@pytest.mark.parametrize(("radius_km", "expected"), [(12, True), (6, False)])
def test_circle_is_covered_only_when_data_reaches_its_rim(import_map, session, radius_km, expected):
    import_map(*build_village_grid(radius_km))
    assert is_circle_covered(session, ORIGIN, 10_000) is expected


def test_sea_needs_no_coverage(import_map, session):
    header = '<bounds minlat="12.94" minlon="80.15" maxlat="13.16" maxlon="80.36"/>'
    marina = Point(13.05, 80.28)
    import_map(build_node("shop=bakery", origin=marina), header=header)
    assert is_circle_covered(session, marina, 10_000)

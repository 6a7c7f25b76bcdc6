from tests.osm.tiny_map import build_node, build_outline

BAKERY = "shop=bakery|name=Iyengar Bakery"


def test_objects_of_different_types_with_one_id_are_different_places(read_map):
    extract = read_map(
        build_node("shop=bakery", id=1),
        build_outline("shop=shoes", 10, 100, id=1),
        build_outline("amenity=college", 100, 400, element="relation", id=1),
    )
    assert [place.site.id for place in extract.shops + extract.pois] == ["n1", "w1", "r1"]


def test_shop_as_a_node_and_as_its_large_building_is_one(read_map):
    assert len(read_map(build_node(BAKERY, 45), build_outline(BAKERY, 100)).shops) == 1


def test_named_shop_in_an_unnamed_building_of_its_trade_is_one(read_map):
    shops = read_map(build_node(BAKERY), build_outline("shop=bakery", 10)).shops
    assert [shop.name for shop in shops] == ["Iyengar Bakery"]


def test_equally_named_shops_within_30_m_are_one(read_map):
    other = build_node("shop=pastry|name=IYENGAR  bakery.", 29)
    assert len(read_map(build_node(BAKERY), other).shops) == 1


def test_equally_named_shops_beyond_30_m_are_two(read_map):
    assert len(read_map(build_node(BAKERY), build_node(BAKERY, 0, 31)).shops) == 2


def test_differently_named_pharmacies_10_m_apart_are_two(read_map):
    first, second = "amenity=pharmacy|name=राम", "amenity=pharmacy|name=रमा"
    assert len(read_map(build_node(first), build_node(second, 10)).shops) == 2


def test_unnamed_shops_side_by_side_are_two(read_map):
    assert len(read_map(build_node("shop=bakery"), build_node("shop=bakery", 3)).shops) == 2


def test_merged_shop_has_the_hours_of_either_object(read_map):
    (shop,) = read_map(build_node(BAKERY), build_outline(f"{BAKERY}|opening_hours=24/7", 10)).shops
    assert shop.hours == (0, 1440)


def test_shop_that_moved_next_door_is_operating(read_map):
    (shop,) = read_map(build_node(f"{BAKERY}|disused=yes"), build_node(BAKERY, 10)).shops
    assert not shop.is_closed


def test_campus_with_20_college_buildings_is_one_college(read_map):
    buildings = [
        build_outline(f"amenity=college|name=College of Subject {index}", 15, index * 25 - 250)
        for index in range(20)
    ]
    campus = build_outline("amenity=college|name=Hindu College", 600)
    assert [poi.name for poi in read_map(*buildings, campus).pois] == ["Hindu College"]


def test_departments_around_a_college_node_are_one_college(read_map):
    pois = read_map(
        build_node("amenity=university|name=Physics Lab", 80),
        build_outline("building=college", 30, -100),
        build_node("amenity=college|name=Hindu College"),
    ).pois
    assert [poi.name for poi in pois] == ["Hindu College"]


def test_neighbouring_colleges_are_two(read_map):
    first, second = "amenity=college|name=Hindu College", "amenity=college|name=Ramjas College"
    assert len(read_map(build_node(first), build_node(second, 100)).pois) == 2


def test_unnamed_campus_takes_the_name_of_its_node(read_map):
    node = build_node("amenity=college|name=Hindu College")
    (poi,) = read_map(node, build_outline("amenity=college", 200)).pois
    assert (poi.name, poi.extent_m) == ("Hindu College", 113)


def test_unnamed_hospital_beside_a_clinic_is_kept(read_map):
    clinic = build_node("amenity=clinic|name=Smile Clinic", 70)
    assert len(read_map(clinic, build_outline("amenity=hospital", 100)).pois) == 2


def test_station_with_entrances_and_platforms_is_one(read_map):
    pois = read_map(
        build_node("railway=station|station=subway|name=Majestic Green Line"),
        build_node("railway=station|station=subway|name=Majestic Purple Line", 90),
        build_node("railway=subway_entrance", 60),
        build_outline("railway=platform|public_transport=platform", 20),
    ).pois
    assert [poi.type for poi in pois] == ["metro_station"]


def test_bus_stops_on_both_sides_of_a_road_are_one(read_map):
    stop = "highway=bus_stop|name=Domlur"
    assert len(read_map(build_node(stop), build_node(stop, 40)).pois) == 1


def test_apartment_complex_with_its_towers_is_one(read_map):
    towers = [build_outline(f"building=apartments|name=Oak {x}", 20, x) for x in (-100, 0, 100)]
    outline = build_outline("landuse=residential|residential=apartments|name=Palm Grove", 300)
    assert [poi.name for poi in read_map(*towers, outline).pois] == ["Palm Grove"]


def test_locality_as_a_node_and_an_outline_is_its_node(read_map):
    tags = "place=suburb|name=Domlur"
    localities = read_map(build_node(tags, id=1), build_outline(tags, 800, 100)).localities
    assert [locality.site.id for locality in localities] == ["n1"]

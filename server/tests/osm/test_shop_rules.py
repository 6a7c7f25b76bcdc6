import pytest

from mauka.enums import Category
from mauka.importer.osm.category_tags import CATEGORY_BY_TAG
from tests.osm.tiny_map import build_node


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("shop=yes", "other"),
        ("shop=spaceships", "other"),
        ("shop=General store", "grocery"),
        ("shop=pastry;ice cream", "bakery"),
        ("shop=spaceships;bakery", "bakery"),
        ("amenity=bar;pub;restaurant", "bar"),
        ("shop=chemist", "pharmacy"),
        ("amenity=restaurant|name=Hotel Sagar", "restaurant"),
        ("shop=confectionery|amenity=restaurant", "sweets"),
        ("shop=yes|amenity=pharmacy", "pharmacy"),
        ("shop=jewelry|disused:shop=furniture", "jewellery"),
        ("amenity=cafe|cuisine=tea", "tea_stall"),
        ("amenity=cafe|name=रत्न अमृततुल्य", "tea_stall"),
        ("amenity=cafe|name=Steam Cafe", "cafe"),
        ("amenity=fast_food|name=Ganesh Juice Centre", "juice"),
        ("amenity=restaurant|name=Agarwal Sweets & Restaurant", "restaurant"),
        ("shop=yes|name=Sahu Atta Chakki", "flour_mill"),
        ("shop=kiosk|name=Balaji Xerox", "copyshop"),
        ("shop=clothes|name=Adarsh Tailors", "tailor"),
        ("shop=general|name=Om Medical & General Store", "pharmacy"),
        ("shop=car|name=Chai Motors", "other"),
        ("amenity=school|name=Vedant Coaching Classes", "tuition"),
        ("amenity=clinic|name=Vijay Diagnostics", "laboratory"),
        ("amenity=post_office|name=DTDC", "courier"),
        ("leisure=sports_centre|name=Body Zone Gym", "gym"),
        ("shop=gift|name=Closed Loop", "gifts"),
    ],
)
def test_operating_shop_has_its_category(read_node, tags, expected):
    shops = read_node(tags).shops
    assert [(shop.category, shop.is_closed) for shop in shops] == [(expected, False)]


def test_every_category_has_a_tag():
    assert set(CATEGORY_BY_TAG.values()) == set(Category)


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("shop=vacant", "other"),
        ("shop=Vacant", "other"),
        ("shop=disused", "other"),
        ("shop=gift|name=उपहार|name:en=Uphaar (Closed)", "gifts"),
        ("shop=vacant|disused:shop=bakery", "bakery"),
        ("disused:shop=clothes", "clothes"),
        ("disused:amenity=restaurant", "restaurant"),
        ("shop=bakery|disused=yes", "bakery"),
        ("amenity=fast_food|name=Old Canteen(closed)", "fast_food"),
        ("shop=shoes|name=Bata (Permanently Closed)", "footwear"),
        ("amenity=cafe|name=Bingo - Closed", "cafe"),
    ],
)
def test_closed_shop_keeps_its_former_category(read_node, tags, expected):
    shops = read_node(tags).shops
    assert [(shop.category, shop.is_closed) for shop in shops] == [(expected, True)]


@pytest.mark.parametrize(
    "tags",
    [
        "shop=no",
        "shop=mall",
        "amenity=bench",
        "amenity=clinic",
        "amenity=doctors",
        "disused:amenity=toilets",
        "amenity=post_office|name=India Post",
        "amenity=hospital|name=City Hospital and Diagnostics",
    ],
)
def test_object_is_not_a_shop(read_node, tags):
    assert read_node(tags).shops == []


@pytest.mark.parametrize("name", ["शर्मा किराना", "ಬೇಕ್ಸ್\u200cಮನೆ", '<b>A & "B"</b> \\ \t;'])
def test_name_is_stored_as_written(import_map, get_shop_names, name):
    import_map(build_node(f"shop=bakery|name={name}"))
    assert get_shop_names() == [name]


def test_english_name_is_preferred(read_node):
    assert read_node("shop=bakery|name=ಬೇಕರಿ|name:en=Bakery").shops[0].name == "Bakery"


@pytest.mark.parametrize("tags", ["name:kn=ಬೇಕರಿ", "name=ಬೇಕರಿ|name:en= "])
def test_local_name_is_used_without_an_english_one(read_node, tags):
    assert read_node(f"shop=bakery|{tags}").shops[0].name == "ಬೇಕರಿ"


def test_hours_brand_and_survey_are_recorded(read_node):
    tags = "shop=shoes|brand=Bata|check_date=2026-01-02|opening_hours=10:00-21:00"
    (shop,) = read_node(tags).shops
    assert (shop.hours, shop.is_branded, shop.is_surveyed) == ((600, 1260), True, True)


def test_unreadable_hours_leave_the_shop_with_unknown_hours(read_node):
    assert read_node("shop=shoes|opening_hours=NA").shops[0].hours is None

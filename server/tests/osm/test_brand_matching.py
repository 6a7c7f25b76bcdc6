import pytest


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("amenity=fast_food|name=Dominos", "dominos"),
        ("amenity=restaurant|name=Domino’s Pizza", "dominos"),
        ("amenity=fast_food|name=ಡೊಮಿನೋಸ್|brand:wikidata=Q839466", "dominos"),
        ("amenity=cafe|name=CCD", "cafe_coffee_day"),
        ("amenity=cafe|name=Café Coffee Day", "cafe_coffee_day"),
        ("shop=dairy|name=Amul Milk Booth", "amul"),
        ("shop=yes|name=AMUL PARLOUR", "amul"),
        ("office=courier|name=JMD Enterprises|brand=DTDC", "dtdc"),
        ("shop=beauty|name=Naturals", "naturals_salon"),
        ("amenity=ice_cream|name=Naturals", "naturals_ice_cream"),
        ("amenity=pharmacy|name=Pradhan Mantri Bharatiya Janaushadhi Kendra", "jan_aushadhi"),
        ("amenity=pharmacy|name=जन औषधि केंद्र", "jan_aushadhi"),
        ("shop=cosmetics|name=Lakmé Salon", "lakme_salon"),
        ("shop=yes|name=Dominos", "dominos"),
        ("shop=yes|name=Naturals", None),
        ("shop=yes|name=Subway Traders", None),
        ("shop=clothes|name=Amulya Textiles", None),
        ("shop=dairy|name=Amulya Dairy", None),
        ("shop=greengrocer|name=Naturals", None),
        ("shop=cosmetics|name=Lakmé|brand:wikidata=Q6479731", None),
        ("amenity=fast_food|name=Subway|brand:wikidata=Q1", None),
        ("amenity=fast_food|name=Samosa Party|brand:wikidata=Q65684234", None),
        ("amenity=fast_food|name=Dominos|disused=yes", None),
    ],
)
def test_shop_is_matched_to_its_brand(read_node, tags, expected):
    assert read_node(tags).shops[0].brand_id == expected


def test_outlet_matched_by_name_is_branded(read_node):
    assert read_node("shop=dairy|name=Amul").shops[0].is_branded

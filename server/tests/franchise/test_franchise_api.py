import pytest

from mauka.franchise.catalogue import seed_brands
from tests.builders import PIN, build_shop, get_error, insert_map_import, insert_rows

METRO = {"lat": PIN.lat, "lng": PIN.lng}
TOWN = {"lat": 21.938, "lng": 86.728}
LAHORE = {"lat": 31.55, "lng": 74.34}


@pytest.fixture(autouse=True)
def brands(session):
    seed_brands(session)
    session.commit()


def fetch_brand(client, brand_id, pin):
    brands = client.get("/franchise/brands", params=pin).json()
    return next(brand for brand in brands if brand["id"] == brand_id)


def fetch_sweep(client, **parameters):
    return client.get("/franchise/outlets", params=METRO | parameters).json()


@pytest.mark.parametrize(("pin", "expected"), [(METRO, 500), (TOWN, 1000), ({}, 1000)])
def test_jan_aushadhi_radius_depends_on_the_city(client, pin, expected):
    assert fetch_brand(client, "jan_aushadhi", pin)["protectedRadiusM"] == expected


def test_unpublished_radius_stays_null_in_a_metro(client):
    assert fetch_brand(client, "amul", METRO)["protectedRadiusM"] is None


def test_brand_lists_its_own_outlets_near_the_pin(client, session):
    insert_rows(session, build_shop(300, brand_id="amul"), build_shop(400, brand_id="kfc"))
    outlets = fetch_brand(client, "amul", METRO)["outlets"]
    assert [outlet["distanceM"] for outlet in outlets] == [300]


def test_outlets_are_those_within_10_km_nearest_first(client, session):
    offsets_m = [(9990, 0), (0, 300), (0, 10_010), (8000, 8000)]
    insert_rows(session, *(build_shop(*offset_m, brand_id="amul") for offset_m in offsets_m))
    outlets = fetch_sweep(client, brand="amul")["outlets"]
    assert [outlet["distanceM"] for outlet in outlets] == [300, 9990]


@pytest.mark.parametrize(
    ("parameters", "expected"), [({"brand": "kfc"}, ["kfc"]), ({}, ["amul", "kfc"])]
)
def test_outlets_are_of_the_brand_or_of_all_brands(client, session, parameters, expected):
    shops = [build_shop(100, brand_id="amul"), build_shop(200, brand_id="kfc"), build_shop(300)]
    insert_rows(session, *shops)
    outlets = fetch_sweep(client, **parameters)["outlets"]
    assert [outlet["brandId"] for outlet in outlets] == expected


def test_sweep_without_map_data_has_no_date(client):
    sweep = fetch_sweep(client)
    assert (sweep["mapDataDate"], sweep["isFullyCovered"]) == (None, False)


@pytest.mark.parametrize(("cell_radius", "expected"), [(2, False), (10, True)])
def test_sweep_says_whether_map_data_covers_all_10_km(client, session, cell_radius, expected):
    insert_map_import(session, cell_radius)
    sweep = fetch_sweep(client)
    assert (sweep["mapDataDate"], sweep["isFullyCovered"]) == ("2026-05-06", expected)


@pytest.mark.parametrize(
    ("path", "parameters", "expected"),
    [
        ("outlets", METRO | {"brand": "nobody"}, (404, "not_found")),
        ("outlets", METRO | {"brand": "\0"}, (404, "not_found")),
        ("outlets", {"brand": "amul"}, (422, "invalid_request")),
        ("outlets", METRO | {"lat": "nan"}, (422, "invalid_request")),
        ("outlets", LAHORE, (422, "outside_india")),
        ("brands", LAHORE, (422, "outside_india")),
        ("brands", {"lat": 12.9}, (422, "invalid_request")),
    ],
)
def test_bad_request_gets_an_error_code(client, path, parameters, expected):
    assert get_error(client.get(f"/franchise/{path}", params=parameters)) == expected

import pytest

from mauka.geo import Point
from tests.builders import (
    PIN,
    build_bengaluru,
    build_locality,
    fetch_addresses,
    fetch_scan,
    insert_rows,
)

pytestmark = pytest.mark.usefixtures("population_grid")

ADDRESS_CASES = {
    "Indiranagar, Bengaluru": lambda: [
        build_bengaluru(),
        build_locality("Indiranagar", "suburb", 300),
        build_locality("Motappanapalya", "neighbourhood", 100),
    ],
    "Defence Colony, Bengaluru": lambda: [
        build_bengaluru(),
        build_locality("Indiranagar", "suburb", 1400),
        build_locality("Defence Colony", "neighbourhood", 100),
    ],
    "Bengaluru, Karnataka": lambda: [
        build_bengaluru(),
        build_locality("Domlur", "suburb", 2500),
    ],
    "Yelahanka, Bengaluru": lambda: [
        build_bengaluru(),
        build_locality("Yelahanka", "city", 1500, population=116_000),
    ],
    "Hoskote, Karnataka": lambda: [build_locality("Hoskote", "town", 900)],
    "Near Kalus, Karnataka": lambda: [
        build_locality("Kalus", "village", 4000),
        build_locality("Hoskote", "town", 9000),
    ],
}


@pytest.mark.parametrize("expected", ADDRESS_CASES)
def test_address_and_first_nearby_locality_agree(client, session, expected):
    insert_rows(session, *ADDRESS_CASES[expected]())

    assert fetch_scan(client)["address"] == expected
    assert fetch_addresses(client, lat=PIN.lat, lng=PIN.lng)[0] == expected


def test_address_is_the_state_when_no_locality_is_near(client):
    assert fetch_scan(client)["address"] == "Karnataka"


def test_localities_after_the_first_are_nearest_first(client, session):
    insert_rows(
        session,
        build_locality("Far", "suburb", 0, 3000),
        build_locality("Middle", "town", 2500),
        build_locality("Near", "neighbourhood", -200),
        build_locality("Named", "suburb", 300),
    )

    names = [locality["name"] for locality in fetch_scan(client)["localities"]]

    assert names == ["Named", "Near", "Middle", "Far"]


def test_dense_neighbourhoods_do_not_exclude_larger_localities(client, session):
    neighbourhoods = (build_locality(f"Block {n}", "neighbourhood", n * 10) for n in range(200))
    insert_rows(session, *neighbourhoods, build_locality("Hoskote", "town", 20_000))

    assert fetch_addresses(client, lat=PIN.lat, lng=PIN.lng)[-1] == "Near Hoskote, Karnataka"


def test_major_city_is_not_part_of_a_larger_neighbour(client, session):
    thane = Point(19.197, 72.964)
    insert_rows(
        session,
        build_locality("Mumbai", "city", origin=Point(19.073, 72.883), population=12_400_000),
        build_locality("Thane", "city", origin=thane, population=1_800_000),
        build_locality("Naupada", "suburb", 0, -1000, origin=thane),
    )

    addresses = fetch_addresses(client, lat=thane.lat, lng=thane.lng)

    assert addresses == ["Naupada, Thane", "Thane, Maharashtra", "Mumbai, Maharashtra"]


def test_city_does_not_extend_into_another_state(client, session):
    noida = Point(28.57, 77.37)
    insert_rows(
        session,
        build_locality("Delhi", "city", origin=Point(28.652, 77.231), population=11_000_000),
        build_locality("Noida", "city", -2000, origin=noida, population=640_000),
        build_locality("Sector 50", "suburb", origin=noida),
    )

    assert fetch_addresses(client, lat=noida.lat, lng=noida.lng)[0] == "Sector 50, Noida"


def test_pin_outside_india_has_no_localities(client, session):
    insert_rows(session, build_locality("Raxaul", "town", origin=Point(26.98, 84.85)))

    assert fetch_addresses(client, lat=27.717, lng=85.324) == []

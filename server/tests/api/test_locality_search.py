import pytest

from mauka.geo import Point
from tests.builders import (
    build_bengaluru,
    build_locality,
    fetch_addresses,
    get_error,
    insert_rows,
)

LUCKNOW = Point(26.84, 80.92)
BUNDLED = {"import_ids": []}


@pytest.fixture
def two_cities(session):
    insert_rows(
        session,
        build_bengaluru(),
        build_locality("Indiranagar", "suburb", spellings=["इंदिरानगर"]),
        build_locality("Indiranagar 2nd Stage", "neighbourhood", 400),
        build_locality("HSR Layout", "suburb", 0, -6000),
        build_locality("Banaswadi", "suburb", 0, 4000),
        build_locality("Lucknow", "city", origin=LUCKNOW, population=2_800_000),
        build_locality("Indira Nagar", "suburb", 6000, origin=LUCKNOW),
    )


@pytest.mark.parametrize(
    "query", ["Bengaluru", "bangalore", "  BENGALURU ", "Bengalūru", "Banglore", "बेंगलुरु", "be"]
)
def test_finds_a_city_by_any_spelling(client, two_cities, query):
    assert fetch_addresses(client, query=query)[0] == "Bengaluru, Karnataka"


@pytest.mark.parametrize(
    "query",
    [
        "Indiranagar, Bengaluru",
        "indira  nagar , bangalore",
        "indira nagar bangalore",
        "Indiranagar, Bengaluru, Karnataka 560038, India",
        "Indiranagar, Karnataka",
        "Indiranagar, Ben",
        "Indiranagar KA",
        "Indiranagar, कर्नाटक",
        "Near Indiranagar, Bengaluru",
        "इन्दिरा नगर, बेंगलुरु",
    ],
)
def test_town_or_state_after_the_name_narrows_the_search(client, two_cities, query):
    addresses = fetch_addresses(client, query=query, lat=LUCKNOW.lat, lng=LUCKNOW.lng)

    assert addresses[0] == "Indiranagar, Bengaluru"
    assert "Indira Nagar, Lucknow" not in addresses


def test_ignores_punctuation_and_a_postal_code(client, two_cities):
    assert fetch_addresses(client, query="H.S.R. layout 560102,") == ["HSR Layout, Bengaluru"]


@pytest.mark.parametrize("query", ["MG Road, Bengaluru", "mg road bangalore"])
def test_unknown_name_falls_back_to_its_city(client, two_cities, query):
    assert fetch_addresses(client, query=query) == ["Bengaluru, Karnataka"]


def test_larger_locality_is_first(client, two_cities):
    assert fetch_addresses(client, query="ban") == ["Bengaluru, Karnataka", "Banaswadi, Bengaluru"]


def test_pin_orders_equal_matches(client, two_cities):
    assert fetch_addresses(client, query="indira nagar", lat=LUCKNOW.lat, lng=LUCKNOW.lng) == [
        "Indira Nagar, Lucknow",
        "Indiranagar, Bengaluru",
        "Indiranagar 2nd Stage, Bengaluru",
    ]


@pytest.mark.parametrize(
    "query", ["", " ", ",", "%", "_", "%nagar", "_ndiranagar", "' OR 1=1 --", "':* | !", "\\", "\0"]
)
def test_pattern_characters_are_not_wildcards(client, two_cities, query):
    assert fetch_addresses(client, query=query) == []


def test_finds_a_compound_name_by_its_second_part(client, session):
    insert_rows(session, build_locality("Hubballi-Dharwad", "city"))

    assert fetch_addresses(client, query="dharwad") == ["Hubballi-Dharwad, Karnataka"]


def test_town_in_both_sources_appears_once(client, session):
    insert_rows(session, build_bengaluru(), build_bengaluru(**BUNDLED))

    assert fetch_addresses(client, query="bangalore") == ["Bengaluru, Karnataka"]


def test_old_name_in_one_source_finds_the_current_name_in_the_other(client, session):
    insert_rows(
        session,
        build_locality("Mysore", "city", 2000, spellings=["Mahishur"], **BUNDLED),
        build_locality("Mysuru", "city"),
    )

    assert fetch_addresses(client, query="Mahishur") == ["Mysuru, Karnataka"]


def test_alternate_name_does_not_merge_two_towns_that_both_sources_list(client, session):
    insert_rows(
        session,
        build_locality("Kolar", "town", spellings=["New Kolar"], **BUNDLED),
        build_locality("Kolar", "town"),
        build_locality("New Kolar", "town", 1500),
    )

    assert fetch_addresses(client, query="new kolar") == [
        "Kolar, Karnataka",
        "New Kolar, Karnataka",
    ]


def test_distant_localities_with_one_name_stay_apart(client, session):
    insert_rows(session, *(build_locality("Hosahalli", "village", east_m) for east_m in (0, 8000)))

    assert len(fetch_addresses(client, query="hosahalli")) == 2


@pytest.mark.parametrize(
    "parameters",
    [{}, {"lat": 12}, {"query": "a", "lng": 77}, {"lat": "nan", "lng": 77}, {"query": "a" * 201}],
)
def test_invalid_parameters_are_refused(client, parameters):
    assert get_error(client.get("/localities", params=parameters)) == (422, "invalid_request")


def test_unlike_name_with_the_same_consonants_is_no_match(client, session):
    insert_rows(session, build_locality("Indore", "city"))

    assert fetch_addresses(client, query="Andheri") == []


def test_one_label_is_not_repeated_within_a_city(client, two_cities, session):
    insert_rows(session, build_locality("HSR Layout", "neighbourhood", 0, 9000))

    assert fetch_addresses(client, query="hsr") == ["HSR Layout, Bengaluru"]


def test_bundled_city_survives_an_osm_neighbourhood_of_the_same_name(client, session):
    insert_rows(session, build_bengaluru(**BUNDLED), build_locality("Bengaluru", "neighbourhood"))

    rows = client.get("/localities", params={"query": "bengaluru"}).json()

    assert [row["kind"] for row in rows] == ["city"]


def test_city_named_as_its_state_is_labelled_with_the_country(client, session):
    insert_rows(session, build_locality("Delhi", "city", origin=Point(28.652, 77.231)))

    assert fetch_addresses(client, query="delhi") == ["Delhi, India"]


def test_country_after_the_name_is_not_read_as_a_locality(client, two_cities, session):
    insert_rows(session, build_locality("India Colony", "neighbourhood", origin=LUCKNOW))

    assert "Indiranagar, Bengaluru" in fetch_addresses(client, query="Indiranagar, India")

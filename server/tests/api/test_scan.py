import pytest

from mauka.api.schemas.scan import ScanResult
from tests.builders import (
    PIN,
    SCAN_BODY,
    build_bengaluru,
    build_poi,
    build_shop,
    fetch_scan,
    get_error,
    insert_map_import,
    insert_rows,
)

pytestmark = pytest.mark.usefixtures("population_grid")


def get_names(places):
    return [place["name"] for place in places]


def test_json_is_exactly_what_the_response_model_produces(client, session):
    insert_rows(
        session,
        build_bengaluru(),
        build_shop(10, opens_at=540, closes_at=1500),
        build_shop(20, is_closed=True),
        build_shop(1200),
        build_poi(30, kind="supplier", type="supplier", headcount=0, supplies=["bakery"]),
        build_poi(1300, extent_m=200),
    )

    response = client.post("/scan", json=SCAN_BODY)

    result = ScanResult.model_validate_json(response.content, strict=True)
    assert result.model_dump(mode="json", by_alias=True) == response.json()
    assert [] not in response.json().values()


def test_competitor_carries_the_shop_fields(client, session):
    shop = build_shop(name='ಕಾಫಿ "<b>"', opens_at=0, closes_at=1440, is_branded=True)
    insert_rows(session, shop)

    assert fetch_scan(client)["competitors"] == [
        {
            "placeId": shop.id,
            "name": 'ಕಾಫಿ "<b>"',
            "category": "cafe",
            "lat": PIN.lat,
            "lng": PIN.lng,
            "rating": None,
            "ratingCount": 0,
            "hours": {"opensAt": 0, "closesAt": 1440},
            "isBranded": True,
            "isSurveyed": False,
        }
    ]


@pytest.mark.parametrize(
    ("build_place", "inside_key", "buffer_key"),
    [(build_shop, "competitors", "bufferCompetitors"), (build_poi, "pois", "bufferPois")],
)
def test_places_split_at_the_radius_and_end_at_the_buffer(
    client, session, build_place, inside_key, buffer_key
):
    insert_rows(
        session,
        build_place(999, 0, name="east rim"),
        build_place(0, -998, name="south rim"),
        build_place(800, 800, name="corner of the radius box"),
        build_place(-1001, 0, name="buffer start"),
        build_place(0, 1599, name="buffer end"),
        build_place(1601, 0, name="beyond the buffer"),
        build_place(1200, 1200, name="corner of the buffer box"),
    )

    scan = fetch_scan(client)

    assert get_names(scan[inside_key]) == ["south rim", "east rim"]
    assert get_names(scan[buffer_key]) == ["buffer start", "corner of the radius box", "buffer end"]


def test_closed_shop_is_listed_only_inside_the_radius_and_is_no_competitor(client, session):
    inside = build_shop(100, is_closed=True)
    insert_rows(session, inside, build_shop(1100, is_closed=True))

    scan = fetch_scan(client)

    assert [shop["placeId"] for shop in scan["closedShops"]] == [inside.id]
    assert scan["competitors"] == scan["bufferCompetitors"] == scan["heatCells"] == []


def test_buffer_shops_add_heat_at_the_rim(client, session):
    insert_rows(session, build_shop(1050))

    assert fetch_scan(client)["heatCells"] != []


def test_unmapped_location_has_people_and_no_map_date(client):
    scan = fetch_scan(client)

    assert scan["demographics"]["population"] > 0
    assert scan["stateCode"] == "IN-KA"
    assert scan["dataSources"]["mapDataDate"] is None


def test_data_sources_describe_the_import_that_covers_the_pin(client, session):
    insert_map_import(session, is_sample=True)

    sources = fetch_scan(client)["dataSources"]

    assert (sources["mapDataDate"], sources["isSample"]) == ("2026-05-06", True)


def test_response_is_gzipped(client):
    assert client.post("/scan", json=SCAN_BODY).headers["content-encoding"] == "gzip"


@pytest.mark.parametrize(
    ("lat", "lng"),
    [(31.55, 74.34), (27.71, 85.32), (23.81, 90.41), (15, 68), (0, 0), (90, 180), (-90, -180)],
    ids=["Lahore", "Kathmandu", "Dhaka", "open sea", "origin", "north pole", "south pole"],
)
def test_pin_outside_india_is_refused(client, lat, lng):
    response = client.post("/scan", json={**SCAN_BODY, "lat": lat, "lng": lng})

    assert get_error(response) == (422, "outside_india")

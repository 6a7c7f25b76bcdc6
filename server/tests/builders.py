"""Rows and requests for the tests, positioned in metres from a pin in Bengaluru."""

from datetime import date
from itertools import count

from mauka.geo import Point
from mauka.localities.search_keys import build_search_keys
from mauka.scan.coverage import get_cell_index
from mauka.tables.localities import LocalityRecord
from mauka.tables.map_data import MapCoverage, MapImport, PointOfInterest, Shop

PIN = Point(12.974, 77.64)
SCAN_BODY = {"lat": PIN.lat, "lng": PIN.lng, "radiusM": 1000}

_ids = count(1)


def build_place_fields(east_m, north_m, origin=PIN):
    lat, lng = origin.to_lat_lng(east_m, north_m)
    return {"id": f"n{next(_ids)}", "name": "", "lat": lat, "lng": lng, "import_ids": [1]}


def build_shop(east_m=0, north_m=0, **fields):
    return Shop(**{**build_place_fields(east_m, north_m), "category": "cafe", **fields})


def build_poi(east_m=0, north_m=0, **fields):
    defaults = {"kind": "college", "type": "college", "headcount": 1500}
    return PointOfInterest(**{**build_place_fields(east_m, north_m), **defaults, **fields})


def build_locality(name, kind, east_m=0, north_m=0, *, origin=PIN, spellings=(), **fields):
    return LocalityRecord(
        **{**build_place_fields(east_m, north_m, origin), "name": name, **fields},
        kind=kind,
        search_keys=build_search_keys(name, spellings),
    )


def build_bengaluru(**fields):
    spellings = ["Bangalore", "बेंगलुरु"]
    return build_locality(
        "Bengaluru", "city", -5000, population=8_400_000, spellings=spellings, **fields
    )


def insert_map_import(session, cell_radius=0, is_sample=False):
    """Insert an import of 2026-05-06 that covers `cell_radius` cells on each side of PIN's."""
    fields = {"region": "city", "source_fingerprint": "", "data_date": date(2026, 5, 6)}
    insert_rows(session, MapImport(id=1, is_sample=is_sample, **fields))
    runs = (
        MapCoverage(
            import_id=1,
            row_index=get_cell_index(PIN.lat) + row_offset,
            first_column_index=get_cell_index(PIN.lng) - cell_radius,
            last_column_index=get_cell_index(PIN.lng) + cell_radius,
        )
        for row_offset in range(-cell_radius, cell_radius + 1)
    )
    insert_rows(session, *runs)


def insert_rows(session, *rows):
    session.add_all(rows)
    session.commit()


def fetch_scan(client, **fields):
    return client.post("/scan", json={**SCAN_BODY, **fields}).raise_for_status().json()


def fetch_addresses(client, **parameters):
    rows = client.get("/localities", params=parameters).raise_for_status().json()
    return [row["address"] for row in rows]


def get_error(response):
    return response.status_code, response.json()["code"]

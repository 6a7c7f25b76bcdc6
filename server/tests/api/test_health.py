from datetime import date

from mauka.tables.map_data import MapImport
from tests.api.builders import insert_rows


def test_empty_database_is_healthy_and_has_no_dates(client):
    assert client.get("/health").json() == {
        "database": "ok",
        "mapRegions": [],
        "populationSource": None,
        "loanTablesAsOf": None,
    }


def test_lists_each_region_with_its_data_date(client, session):
    insert_rows(
        session,
        MapImport(
            region="pune", source_fingerprint="", data_date=date(2026, 6, 1), is_sample=False
        ),
    )

    assert client.get("/health").json()["mapRegions"] == [
        {"region": "pune", "dataDate": "2026-06-01", "isSample": False}
    ]


def test_answers_the_head_request_of_a_reachability_check(client):
    assert client.head("/health").status_code == 200

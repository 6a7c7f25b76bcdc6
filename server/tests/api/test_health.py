from tests.builders import insert_map_import


def test_empty_database_is_healthy_and_has_no_dates(client):
    assert client.get("/health").json() == {
        "database": "ok",
        "mapRegions": [],
        "populationSource": None,
        "loanTablesAsOf": None,
    }


def test_lists_each_region_with_its_data_date(client, session):
    insert_map_import(session)

    assert client.get("/health").json()["mapRegions"] == [
        {"region": "city", "dataDate": "2026-05-06", "isSample": False}
    ]


def test_answers_the_head_request_of_a_reachability_check(client):
    assert client.head("/health").status_code == 200

import asyncio
from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete, text

from mauka.api import engine as api_engine
from mauka.api import session_pool
from mauka.api.application import create_app
from mauka.scan import places
from mauka.settings import Settings
from mauka.tables.map_data import PointOfInterest, Shop
from tests.api.database_proxy import DatabaseProxy
from tests.builders import SCAN_BODY, build_poi, build_shop, fetch_scan, get_error, insert_rows

pytestmark = pytest.mark.usefixtures("population_grid")

UNAVAILABLE = (503, "database_unavailable")


@pytest.fixture
def proxy(engine):
    with DatabaseProxy(engine) as proxy:
        yield proxy
        proxy.state = "stopped"
        proxy.shutdown()


@pytest.fixture
def proxied_client(proxy):
    with TestClient(create_app(Settings(database_url=proxy.database_url))) as client:
        yield client


def run_before_poi_query(monkeypatch, action):
    """Run `action` once, midway through the next scan."""
    add_pois = places.add_pois

    def run_action_and_add_pois(*arguments):
        monkeypatch.setattr(places, "add_pois", add_pois)
        action()
        add_pois(*arguments)

    monkeypatch.setattr(places, "add_pois", run_action_and_add_pois)


def terminate_other_connections(session):
    session.exec(
        text("""
            SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
            WHERE datname = current_database() AND usename = current_user
                AND pid <> pg_backend_pid()
        """)
    )


def get_place_names(scan):
    return [place["name"] for place in scan["competitors"] + scan["pois"]]


@pytest.mark.parametrize("state", ["stopped", "frozen"])
def test_outage_gives_503_and_the_server_recovers(proxied_client, proxy, state):
    fetch_scan(proxied_client)

    proxy.state = state
    assert get_error(proxied_client.post("/scan", json=SCAN_BODY)) == UNAVAILABLE

    proxy.state = "running"
    assert fetch_scan(proxied_client)["stateCode"] == "IN-KA"


def test_freeze_midway_gives_503_at_the_deadline(proxied_client, proxy, monkeypatch):
    monkeypatch.setattr(api_engine, "CONNECTION_DEADLINE_S", 0.5)
    run_before_poi_query(monkeypatch, lambda: setattr(proxy, "state", "frozen"))

    assert get_error(proxied_client.post("/scan", json=SCAN_BODY)) == UNAVAILABLE


def test_queued_requests_share_one_failure_to_connect(proxied_client, proxy, caplog):
    request_count = 5 * api_engine.POOL_SIZE
    proxy.state = "frozen"

    with ThreadPoolExecutor(request_count) as executor:
        responses = executor.map(proxied_client.get, ["/health"] * request_count)

    assert {get_error(response) for response in responses} == {UNAVAILABLE}
    assert 0 < caplog.text.count("The database is unavailable") < request_count


def test_health_reports_an_outage(proxied_client, proxy):
    proxy.state = "stopped"

    assert get_error(proxied_client.get("/health")) == UNAVAILABLE


def test_connection_lost_midway_gives_503_and_no_partial_scan(client, session, monkeypatch):
    run_before_poi_query(monkeypatch, lambda: terminate_other_connections(session))

    assert get_error(client.post("/scan", json=SCAN_BODY)) == UNAVAILABLE


def test_restart_between_requests_fails_no_request(client, session):
    fetch_scan(client)

    terminate_other_connections(session)

    assert client.post("/scan", json=SCAN_BODY).status_code == 200


def test_import_that_commits_during_a_scan_is_invisible_to_it(client, session, monkeypatch):
    insert_rows(session, build_shop(name="old"), build_poi(name="old"))

    def replace_places():
        session.exec(delete(Shop))
        session.exec(delete(PointOfInterest))
        insert_rows(session, build_shop(name="new"), build_poi(name="new"))

    run_before_poi_query(monkeypatch, replace_places)

    assert get_place_names(fetch_scan(client)) == ["old", "old"]
    assert get_place_names(fetch_scan(client)) == ["new", "new"]


def test_more_requests_than_threads_and_connections_all_succeed(client):
    with ThreadPoolExecutor(60) as executor:
        responses = executor.map(lambda _: client.get("/health"), range(60))

    assert {response.status_code for response in responses} == {200}


def test_request_that_queues_too_long_gives_503(client, monkeypatch):
    monkeypatch.setattr(session_pool, "QUEUE_TIMEOUT_S", 0.01)
    client.app.state.session_pool.semaphore = asyncio.Semaphore(0)

    assert get_error(client.get("/health")) == UNAVAILABLE

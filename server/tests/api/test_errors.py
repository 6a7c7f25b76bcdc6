import pytest
from fastapi.testclient import TestClient

from mauka.api import limits
from mauka.api.application import create_app
from mauka.settings import Settings
from tests.builders import SCAN_BODY, get_error

JSON_HEADERS = {"content-type": "application/json"}
BROWSER_HEADERS = {"origin": "http://localhost:8081"}


@pytest.fixture
def limited_client(engine, database_url):
    settings = Settings(database_url=database_url, rate_limit_per_minute=2)
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"{",
        b"[]",
        b'{"lat": 12.9, "lng": 77.6}',
        b'{"lat": 12.9, "lng": 77.6, "radiusM": 750}',
        b'{"lat": 91, "lng": 77.6, "radiusM": 500}',
        b'{"lat": NaN, "lng": 77.6, "radiusM": 500}',
        b'{"lat": 12.9, "lng": 1e999, "radiusM": 500}',
        b'{"lat": "north", "lng": 77.6, "radiusM": 500}',
    ],
)
def test_invalid_scan_body_is_refused(client, body):
    response = client.post("/scan", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


def test_validation_message_names_the_field(client):
    response = client.post("/scan", json={**SCAN_BODY, "radiusM": 750})

    assert response.json()["message"].startswith("body.radiusM: ")


def test_unknown_path_has_an_error_code(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_wrong_method_has_an_error_code(client):
    assert get_error(client.get("/scan")) == (405, "invalid_request")


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused(client, is_chunked):
    body = b" " * (limits.MAX_BODY_BYTES + 1)

    response = client.post("/scan", content=iter([body]) if is_chunked else body)

    assert get_error(response) == (413, "body_too_large")


def test_scan_without_a_population_grid_names_the_command(client):
    response = client.post("/scan", json=SCAN_BODY)

    assert get_error(response) == (503, "database_unavailable")
    assert "seed-reference-data" in response.json()["message"]


def test_requests_over_the_rate_limit_are_refused(limited_client):
    *allowed, refused = (limited_client.get("/health") for _ in range(3))

    assert [response.status_code for response in allowed] == [200, 200]
    assert get_error(refused) == (429, "rate_limited")
    assert 1 <= int(refused.headers["retry-after"]) <= 60


def test_rate_limit_is_per_address(limited_client):
    for _ in range(3):
        limited_client.get("/health")

    other_client = TestClient(limited_client.app, client=("192.0.2.1", 1))

    assert other_client.get("/health").status_code == 200


def test_rate_limit_resets_with_each_window(limited_client, monkeypatch):
    monkeypatch.setattr(limits, "RATE_WINDOW_S", 0)

    assert {limited_client.get("/health").status_code for _ in range(3)} == {200}


def test_browser_may_post_json(client):
    request_headers = {
        "access-control-request-method": "POST",
        "access-control-request-headers": "content-type",
    }

    assert client.options("/scan", headers=BROWSER_HEADERS | request_headers).status_code == 200


def test_browser_may_read_errors(limited_client):
    responses = [limited_client.get("/unknown", headers=BROWSER_HEADERS) for _ in range(3)]

    assert {response.headers["access-control-allow-origin"] for response in responses} == {"*"}

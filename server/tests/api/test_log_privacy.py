import subprocess
import sys

import httpx

from benchmarks.environment import (
    HOST,
    SERVER_DIRECTORY,
    build_environment,
    find_free_port,
    wait_until_serving,
)
from mauka.api.routers import localities
from tests.builders import get_error

PARAMETERS = {"query": "Koramangala", "lat": "12.9361", "lng": "77.6223"}


def find_leaks(log):
    return [value for value in PARAMETERS.values() if value in log]


def test_uvicorn_logs_the_path_without_the_query(engine, database_url):
    port = find_free_port()
    with subprocess.Popen(
        [sys.executable, "-m", "uvicorn", "mauka.main:app", "--port", str(port)],
        cwd=SERVER_DIRECTORY,
        env=build_environment(database_url),
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            with httpx.Client(base_url=f"http://{HOST}:{port}", trust_env=False) as client:
                wait_until_serving(client, process)
                client.get("/localities", params=PARAMETERS)
                client.get("/unknown", params=PARAMETERS)
                client.post("/scan", json={**PARAMETERS, "radiusM": 500})
        finally:
            process.terminate()
        log = process.stdout.read()

    assert '"GET /localities HTTP/1.1" 200' in log
    assert find_leaks(log) == []


def test_unhandled_error_is_logged_without_its_message(client, monkeypatch, caplog):
    def raise_error(_session, query, pin):
        raise ValueError(f"{query} at {pin}")

    monkeypatch.setattr(localities, "search_localities", raise_error)

    response = client.get("/localities", params=PARAMETERS)

    assert get_error(response) == (500, "internal_error")
    assert "Unhandled ValueError at /localities" in caplog.text
    assert find_leaks(caplog.text + response.text) == []

"""An import whose process is killed in the middle of its transaction."""

import subprocess
import sys
import time

import pytest
from sqlalchemy import text

from benchmarks.environment import SERVER_DIRECTORY, build_environment
from tests.osm.tiny_map import build_node

POLL_INTERVAL_S = 0.05
IS_BLOCKED_SQL = """
    SELECT count(*) > 0 FROM pg_locks JOIN pg_database ON pg_database.oid = database
    WHERE datname = current_database() AND relation = 'poi'::regclass AND NOT granted
"""


def wait_until_blocked(connection, process):
    while not connection.scalar(text(IS_BLOCKED_SQL)):
        assert process.poll() is None, f"The import exited with status {process.returncode}."
        time.sleep(POLL_INTERVAL_S)


@pytest.fixture
def killed_import(engine, database_url, import_map, write_map):
    """Import "Earlier", then kill its replacement after the shops and before the POIs."""
    import_map(build_node("shop=bakery|name=Earlier"))
    path = write_map(build_node("shop=bakery|name=Killed"))
    command = [sys.executable, "-m", "mauka", "import-osm", path]
    with engine.begin() as connection:
        connection.execute(text("LOCK TABLE poi IN SHARE MODE"))
        environment = build_environment(database_url)
        with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as process:
            try:
                wait_until_blocked(connection, process)
            finally:
                process.kill()


def test_earlier_import_is_kept(killed_import, get_shop_names):
    assert get_shop_names() == ["Earlier"]


def test_next_import_succeeds(killed_import, import_map, get_shop_names):
    import_map(build_node("shop=bakery|name=Later"))
    assert get_shop_names() == ["Later"]

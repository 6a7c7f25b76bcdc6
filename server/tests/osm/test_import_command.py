from functools import partial

import pytest

from mauka.errors import CommandError
from tests.osm.tiny_map import build_node

BAKERY = build_node("shop=bakery|name=Iyengar")


@pytest.fixture
def run_import(run_command):
    return partial(run_command, "import-osm")


def test_summary_gives_the_date_and_the_counts(run_import, write_map):
    output = run_import(write_map(BAKERY, build_node("shop=vacant", 50)))
    assert "Imported city, map data of 2026-03-01" in output
    assert " 1 operating shops" in output
    assert " 1 closed shops" in output


def test_url_is_downloaded(run_import, write_map, server_url, get_shop_names):
    write_map(BAKERY)
    run_import(f"{server_url}/city.osm")
    assert get_shop_names() == ["Iyengar"]


def test_failed_download_names_the_status(run_import, server_url):
    with pytest.raises(CommandError, match="HTTP 404"):
        run_import(f"{server_url}/absent.osm")


def test_unchanged_file_is_skipped(run_import, write_map):
    path = write_map(BAKERY)
    run_import(path)
    assert "already imported" in run_import("--skip-unchanged", path)


def test_changed_file_is_not_skipped(run_import, write_map, get_shop_names):
    run_import(write_map(BAKERY))
    run_import("--skip-unchanged", write_map(build_node("shop=bakery|name=Renamed Shop")))
    assert get_shop_names() == ["Renamed Shop"]


def test_sample_beside_real_data_is_skipped_without_an_error(run_import, write_map):
    run_import(write_map(BAKERY))
    assert "not loaded" in run_import("--sample", write_map(BAKERY, file_name="sample.osm"))


def test_region_option_replaces_a_region_from_another_file(run_import, write_map):
    run_import(write_map(BAKERY))
    assert "Replaced city" in run_import("--region", "city", write_map(BAKERY, file_name="b.osm"))

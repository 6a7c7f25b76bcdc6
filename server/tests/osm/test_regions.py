"""Importing again, overlapping regions, sample data and interrupted imports."""

import pytest
from sqlmodel import select

from mauka.errors import CommandError
from mauka.geo import Point
from mauka.importer.osm import store
from mauka.importer.osm.regions import get_region_name
from mauka.tables.localities import LocalityRecord
from mauka.tables.map_data import MapImport
from tests.osm.tiny_map import build_node, build_outline

WEST = build_node("shop=bakery|name=West", -200, id=1)
SHARED = build_node("shop=bakery|name=Shared", id=2)
EAST = build_node("shop=bakery|name=East", 200, id=3)


@pytest.mark.parametrize(
    "source",
    [
        "data/India.osm",
        "india-latest.osm.pbf",
        "india-260131.osm.pbf",
        "india-latest.osm (1).pbf",
        "https://example.org/asia/india-latest.osm.pbf?mirror=1",
    ],
)
def test_region_name_omits_the_version_and_extension(source):
    assert get_region_name(source) == "india"


def test_importing_a_region_again_replaces_it(import_map, get_shop_names, session):
    import_map(WEST, SHARED)
    assert import_map(SHARED, EAST).is_replacement
    assert get_shop_names() == ["East", "Shared"]
    assert len(session.exec(select(MapImport)).all()) == 1


def test_distant_cities_with_one_file_name_are_both_kept(import_map, get_shop_names):
    import_map(WEST)
    import_map(build_node("shop=bakery|name=Pune", origin=Point(18.52, 73.85)))
    assert get_shop_names() == ["Pune", "West"]


def test_overlapping_regions_make_no_duplicates(import_map, get_shop_names):
    import_map(WEST, SHARED, file_name="west.osm")
    import_map(SHARED, EAST, file_name="east.osm")
    assert get_shop_names() == ["East", "Shared", "West"]


def test_shop_with_another_id_in_an_overlapping_region_is_one(import_map, get_shop_names):
    import_map(SHARED, file_name="west.osm")
    import_map(build_outline("shop=bakery|name=Shared", 10, 5), file_name="east.osm")
    assert get_shop_names() == ["Shared"]


@pytest.mark.parametrize(
    ("file_name", "remaining_shop"), [("west.osm", WEST), ("east.osm", EAST)], ids=["west", "east"]
)
def test_replacing_a_region_keeps_what_another_holds(
    import_map, get_shop_names, file_name, remaining_shop
):
    import_map(WEST, SHARED, file_name="west.osm", date="2026-06-01")
    import_map(SHARED, EAST, file_name="east.osm", date="2026-01-01")
    import_map(remaining_shop, file_name=file_name)
    assert get_shop_names() == ["East", "Shared", "West"]


def test_shop_is_deleted_when_no_region_holds_it(import_map, get_shop_names):
    import_map(WEST, SHARED, file_name="west.osm")
    import_map(SHARED, EAST, file_name="east.osm")
    import_map(WEST, file_name="west.osm")
    import_map(EAST, file_name="east.osm")
    assert get_shop_names() == ["East", "West"]


@pytest.mark.parametrize(("date", "expected"), [("2026-07-01", "Second"), ("2026-05-01", "First")])
def test_region_with_the_newer_data_gives_the_values(import_map, get_shop_names, date, expected):
    import_map(build_node("shop=bakery|name=First", id=1), file_name="a.osm", date="2026-06-01")
    import_map(build_node("shop=bakery|name=Second", id=1), file_name="b.osm", date=date)
    assert get_shop_names() == [expected]


def test_replacing_a_region_keeps_the_bundled_towns(import_map, session):
    town = LocalityRecord(id="g1", name="Tiptur", kind="town", lat=13.2, lng=76.4, search_keys=[])
    session.add(town)
    session.commit()
    import_map(build_node("place=suburb|name=Domlur"))
    import_map(WEST)
    assert session.exec(select(LocalityRecord.name)).all() == ["Tiptur"]


def test_real_import_anywhere_removes_the_sample(import_map, get_shop_names):
    import_map(WEST, SHARED, file_name="sample.osm", is_sample=True)
    import_map(build_node("shop=bakery|name=Pune", origin=Point(18.52, 73.85), id=1))
    assert get_shop_names() == ["Pune"]


def test_sample_is_refused_beside_real_data(import_map, get_shop_names):
    import_map(WEST)
    with pytest.raises(CommandError, match="real map data"):
        import_map(EAST, file_name="sample.osm", is_sample=True)
    assert get_shop_names() == ["West"]


@pytest.fixture
def add_table_write_hook(monkeypatch):
    """Run a function inside the import's transaction, after each table is written."""

    def install_hook(hook):
        write_table = store.write_table
        monkeypatch.setattr(store, "write_table", lambda *args: (write_table(*args), hook()))

    return install_hook


def test_interrupt_during_the_write_keeps_the_earlier_import(
    import_map, get_shop_names, add_table_write_hook
):
    def raise_interrupt():
        raise KeyboardInterrupt

    import_map(WEST)
    add_table_write_hook(raise_interrupt)
    with pytest.raises(KeyboardInterrupt):
        import_map(EAST)
    assert get_shop_names() == ["West"]


def test_readers_see_the_earlier_import_until_the_commit(
    import_map, get_shop_names, add_table_write_hook
):
    import_map(WEST)
    snapshots = []
    add_table_write_hook(lambda: snapshots.append(get_shop_names()))
    import_map(EAST)
    assert snapshots == [["West"]] * 3

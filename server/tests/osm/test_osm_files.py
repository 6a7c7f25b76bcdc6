"""Files as they are really saved, cut and broken."""

import os
from datetime import date, datetime

import pytest

from mauka.errors import CommandError
from mauka.geo import Point
from mauka.importer.osm import features
from mauka.importer.osm.extract import read_extract
from tests.osm.tiny_map import build_node, build_outline, format_map

BAKERY = build_node("shop=bakery|name=ಬೇಕರಿ")
VALID_XML = format_map([BAKERY, build_outline("shop=shoes|name=Bata", 10, 100)])


def format_way(node_ids):
    references = "".join(f'<nd ref="{node_id}"/>' for node_id in node_ids)
    return f'<way id="7">{references}<tag k="shop" v="shoes"/></way>'


def test_file_saved_on_windows_gives_the_same_extract(tmp_path):
    clean_path, windows_path = tmp_path / "clean.osm", tmp_path / "My Map (1).OSM"
    clean_path.write_text(VALID_XML, encoding="utf-8")
    windows_path.write_text(VALID_XML, encoding="utf-8-sig", newline="\r\n")
    assert read_extract(windows_path, print) == read_extract(clean_path, print)


@pytest.mark.parametrize("file_name", ["map", "map.txt", "new!map #1.osm", "map.zip"])
def test_file_name_does_not_affect_the_read(read_map, file_name):
    assert len(read_map(BAKERY, file_name=file_name).shops) == 1


def test_utf16_file_names_the_expected_encoding(tmp_path):
    path = tmp_path / "city.osm"
    path.write_text(VALID_XML, encoding="utf-16")
    with pytest.raises(CommandError, match="in UTF-8"):
        read_extract(path, print)


def test_editor_file_with_unsorted_and_negative_ids_is_read(read_map):
    shops = [build_node("shop=bakery", id=9), build_node("shop=gift", 50, id=-2)]
    assert len(read_map(*shops, build_outline("shop=shoes", 10, 100, id=-3)).shops) == 3


def test_nodes_in_other_countries_are_skipped_and_counted(read_map):
    lahore, seattle = Point(31.55, 74.34), Point(47.6, -122.3)
    foreign_shops = [build_node("shop=bakery", origin=origin) for origin in (lahore, seattle)]
    extract = read_map(BAKERY, *foreign_shops)
    assert (len(extract.shops), extract.skip_counts.outside_india) == (1, 2)


@pytest.mark.parametrize("node_ids", [(91, 92, 93, 91), (1, 92, 93, 1)])
def test_way_with_missing_nodes_is_skipped_and_counted(read_map, node_ids):
    extract = read_map(build_node("shop=bakery", id=1), footer=format_way(node_ids))
    assert (len(extract.shops), extract.skip_counts.missing_nodes) == (1, 1)


def test_shop_drawn_as_an_open_way_is_kept(read_map):
    gates = [build_node("barrier=gate", index * 10, id=index) for index in (1, 2)]
    assert [shop.site.id for shop in read_map(*gates, footer=format_way((1, 2))).shops] == ["w7"]


def test_data_date_is_the_last_edit(import_map):
    assert import_map(BAKERY, date="2024-10-05").map_import.data_date == date(2024, 10, 5)


def test_file_without_timestamps_is_dated_by_its_modification_time(write_map, import_file):
    path = write_map(BAKERY, date=None)
    os.utime(path, (0, datetime(2025, 2, 3, 12).timestamp()))
    assert import_file(path).map_import.data_date == date(2025, 2, 3)


@pytest.mark.parametrize(
    ("file_name", "content", "expected_message"),
    [
        ("city.osm", VALID_XML[: len(VALID_XML) // 2], "not a complete"),
        ("city.osm", VALID_XML.removesuffix("</osm>"), "not a complete"),
        ("city.osm", "", "not a complete"),
        ("city.osm.pbf", "<!DOCTYPE html><html><body>Not found</body></html>", "not a complete"),
        ("city.osm.pbf", "\0\0\0\r\n\tOSMHeader\x18\x7f\x10", "not a complete"),
        ("city.osm", '{"type": "FeatureCollection", "features": []}', "not a complete"),
        ("city.osm", format_map([build_node("amenity=bench")]), "holds no shop"),
    ],
    ids=["truncated", "unclosed", "empty", "html", "truncated-pbf", "geojson", "no-places"],
)
def test_bad_file_gives_one_line_and_keeps_the_earlier_import(
    tmp_path, import_map, import_file, get_shop_names, file_name, content, expected_message
):
    import_map(build_node("shop=bakery|name=Earlier"))
    (tmp_path / file_name).write_text(content, encoding="utf-8")
    with pytest.raises(CommandError, match=rf"\A[^\n]*{expected_message}[^\n]*\Z"):
        import_file(tmp_path / file_name)
    assert get_shop_names() == ["Earlier"]


def test_absent_file_is_named(tmp_path, import_file):
    with pytest.raises(CommandError, match="absent.osm is not a file"):
        import_file(tmp_path / "absent.osm")


@pytest.mark.parametrize(
    ("source", "expected_message"),
    [(".", "not a file"), ("~no-such-user/a.osm", "not a file"), ("http://[", "not a valid URL")],
)
def test_unusable_source_is_refused(import_file, source, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        import_file(source)


def test_objects_keep_their_tags_across_batches(read_map, monkeypatch):
    monkeypatch.setattr(features, "BATCH_SIZE", 2)
    nodes = [build_node(f"shop=gift|name=n{index}", index * 50, id=index) for index in range(1, 6)]
    shops = read_map(*nodes).shops
    assert [shop.name for shop in shops] == [shop.site.id for shop in shops]
    assert len(shops) == 5

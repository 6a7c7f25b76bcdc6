import pytest
from rich.progress import Progress
from sqlmodel import Session, select

from mauka.importer.osm.extract import read_extract
from mauka.importer.osm.run import import_source
from mauka.tables.map_data import Shop
from tests.osm.tiny_map import build_node, format_map


@pytest.fixture
def write_map(tmp_path):
    def write_file(*objects, file_name="city.osm", **options):
        path = tmp_path / file_name
        path.write_text(format_map(objects, **options), encoding="utf-8")
        return path

    return write_file


@pytest.fixture
def read_map(write_map):
    """Return the Extract of a map, without the database."""
    return lambda *objects, **options: read_extract(write_map(*objects, **options), print)


@pytest.fixture
def read_node(read_map):
    """Return the Extract of one node, beside a village that keeps the map from being empty."""
    return lambda tags: read_map(build_node(tags), build_node("place=village|name=Halli", 900))


@pytest.fixture
def import_file(engine):
    return lambda source, **options: import_source(
        engine, str(source), Progress(disable=True), **options
    )


@pytest.fixture
def import_map(write_map, import_file):
    def import_objects(*objects, is_sample=False, **options):
        return import_file(write_map(*objects, **options), is_sample=is_sample)

    return import_objects


@pytest.fixture
def get_shop_names(engine):
    def select_names():
        with Session(engine) as session:
            return sorted(session.exec(select(Shop.name)))

    return select_names

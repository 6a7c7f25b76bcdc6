from sqlalchemy import text
from sqlmodel import select

from mauka.area.towns import load_towns
from mauka.geo import Point
from mauka.importer.reference_data import BUNDLED_POPULATION_LABEL, seed_reference_data, seed_towns
from mauka.tables.localities import LocalityRecord
from tests.population.rasters import offset_by_cells, write_raster

# xmin is the transaction that wrote a row.
WRITERS_SQL = "SELECT xmin::text FROM population_tile UNION SELECT xmin::text FROM locality"


def test_second_seeding_rewrites_no_tile_or_town(engine, session):
    seed_reference_data(engine)
    writers = session.exec(text(WRITERS_SQL)).all()
    seed_reference_data(engine)
    assert session.exec(text(WRITERS_SQL)).all() == writers


def test_imported_grid_survives_seeding_and_applies_within_its_extent(
    engine, run_import, estimate_residents, tmp_path
):
    run_import(write_raster(tmp_path / "people.tif", [[100, 100]]))
    seed_reference_data(engine)
    assert estimate_residents(offset_by_cells(0.5, 0.5)).demographics.population == 200
    assert estimate_residents(Point(12.974, 77.64)).source == BUNDLED_POPULATION_LABEL


def test_seeding_replaces_bundled_towns_and_keeps_imported_ones(session):
    fields = {"name": "Halli", "kind": "village", "lat": 13, "lng": 77, "search_keys": ["halli"]}
    session.add(LocalityRecord(id="n1", import_ids=[1], **fields))
    session.add(LocalityRecord(id="g-obsolete", **fields))
    seed_towns(session)
    ids = session.exec(select(LocalityRecord.id)).all()
    assert "n1" in ids
    assert len(ids) == len(load_towns()) + 1

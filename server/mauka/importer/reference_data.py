"""Loads the bundled population grid, towns, brands and loan schemes."""

from sqlalchemy import Engine, insert, text
from sqlmodel import Session, col, delete

from mauka.area.towns import load_towns
from mauka.bundled_files import LOAN_TABLES_PATH, POPULATION_GRID_PATH, TOWNS_PATH
from mauka.franchise.catalogue import seed_brands
from mauka.importer.datasets import describe_dataset, is_dataset_loaded, record_dataset
from mauka.loans.repository import replace_loan_tables
from mauka.loans.table_file import read_loan_table_file
from mauka.localities.search_keys import build_search_keys
from mauka.tables.localities import LocalityRecord
from mauka.tables.population import DatasetName

BUNDLED_POPULATION_LABEL = "Modelled from GeoNames towns and official 2026 state projections"


def seed_reference_data(engine: Engine) -> None:
    """Load what has changed, in one transaction. The operator's own imports are kept."""
    with Session(engine) as session, session.begin():
        seed_population(session)
        seed_towns(session)
        seed_brands(session)
        replace_loan_tables(session, read_loan_table_file(LOAN_TABLES_PATH), is_bundled=True)


def seed_population(session: Session) -> None:
    sources = [str(POPULATION_GRID_PATH)]
    dataset = describe_dataset(DatasetName.BUNDLED_POPULATION, BUNDLED_POPULATION_LABEL, sources)
    if is_dataset_loaded(session, dataset):
        return
    # Imported here so that an already seeded database does not wait for SciPy to load.
    from mauka.importer.population import store_population_grid
    from mauka.importer.population_raster import read_raster

    store_population_grid(session, dataset, [read_raster(POPULATION_GRID_PATH)])


def seed_towns(session: Session) -> None:
    dataset = describe_dataset(DatasetName.TOWNS, "GeoNames", [str(TOWNS_PATH)])
    if is_dataset_loaded(session, dataset):
        return
    rows = [
        {
            "id": f"g{index}",
            "name": town.name,
            "kind": town.kind.value,
            "lat": town.lat,
            "lng": town.lng,
            "population": town.population,
            "search_keys": build_search_keys(town.name, town.alternate_names),
            "import_ids": [],
        }
        for index, town in enumerate(load_towns())
    ]
    record_dataset(session, dataset)
    session.exec(delete(LocalityRecord).where(col(LocalityRecord.import_ids) == []))
    session.exec(insert(LocalityRecord), params=rows)
    session.connection().execute(text("ANALYZE locality"))

"""Writes an extract to the database in one transaction, replacing its region's earlier import.

Rows are changed with DELETE and INSERT rather than TRUNCATE, so scans go on reading the earlier
data until the commit.
"""

from typing import Any, cast

import psycopg
from sqlalchemy import Engine
from sqlmodel import Session, select

from mauka.errors import CommandError
from mauka.importer.osm.coverage import CellRun
from mauka.importer.osm.extract import Extract
from mauka.importer.osm.regions import SAMPLE_REFUSED_MESSAGE, has_real_import
from mauka.importer.osm.rows import build_table_rows
from mauka.importer.osm.table_writer import ImportIds, write_table
from mauka.tables.map_data import MapImport

# This lock mode blocks other imports and no reader.
LOCK_SQL = "LOCK TABLE map_import IN SHARE ROW EXCLUSIVE MODE"
COPY_COVERAGE_SQL = """
    COPY map_coverage (import_id, row_index, first_column_index, last_column_index) FROM STDIN
"""
OVERLAPPING_IMPORTS_SQL = """
    SELECT DISTINCT other.import_id FROM map_coverage own
    JOIN map_coverage other ON other.row_index = own.row_index
        AND other.first_column_index <= own.last_column_index
        AND other.last_column_index >= own.first_column_index
    WHERE own.import_id = %(import_id)s AND other.import_id <> %(import_id)s
"""


def store_extract(engine: Engine, extract: Extract, map_import: MapImport) -> bool:
    """Store `extract` as `map_import`, and return whether it replaced an import of its region.

    An earlier import is the same region when it has the same name and overlaps the new one, so
    that two cities both saved as `map.osm` do not delete each other. Sample data is always removed.
    """
    with Session(engine, expire_on_commit=False) as session, session.begin():
        driver_connection = session.connection().connection.driver_connection
        cursor = cast(psycopg.Connection[Any], driver_connection).cursor()
        cursor.execute(LOCK_SQL)
        if map_import.is_sample and has_real_import(session.connection()):
            raise CommandError(SAMPLE_REFUSED_MESSAGE)
        earlier_imports = {cast(int, row.id): row for row in session.exec(select(MapImport))}
        session.add(map_import)
        session.flush()
        import_id = cast(int, map_import.id)
        overlapping_ids = store_coverage(cursor, import_id, extract.covered_runs)
        replaced_ids = {
            key for key in overlapping_ids if earlier_imports[key].region == map_import.region
        }
        removed_ids = replaced_ids | {key for key, row in earlier_imports.items() if row.is_sample}
        import_ids = ImportIds(
            current=import_id,
            removed=sorted(removed_ids),
            newer=[
                key for key, row in earlier_imports.items() if row.data_date > map_import.data_date
            ],
            has_overlap=bool(overlapping_ids - removed_ids),
        )
        for table_rows in build_table_rows(extract):
            write_table(cursor, table_rows, import_ids)
        for key in removed_ids:
            session.delete(earlier_imports[key])
    return bool(replaced_ids)


def store_coverage(cursor: psycopg.Cursor[Any], import_id: int, runs: list[CellRun]) -> set[int]:
    """Store an import's coverage, and return the ids of the other imports that it overlaps."""
    with cursor.copy(COPY_COVERAGE_SQL) as copy:
        for run in runs:
            copy.write_row((import_id, *run))
    return {row[0] for row in cursor.execute(OVERLAPPING_IMPORTS_SQL, {"import_id": import_id})}

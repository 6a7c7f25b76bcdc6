"""Merges one import's rows into a table whose rows list the imports that hold them."""

from typing import Any, LiteralString, NamedTuple

import psycopg
from psycopg import sql

from mauka.geo import METRES_PER_DEGREE
from mauka.importer.osm.merging import SAME_SHOP_DISTANCE_M
from mauka.importer.osm.rows import TableRows

CREATE_STAGED_SQL = "CREATE TEMPORARY TABLE staged AS SELECT {columns} FROM {table} WITH NO DATA"
DELETE_UNREFERENCED_ROWS_SQL = """
    DELETE FROM {table} WHERE import_ids <> '{{}}' AND import_ids <@ {removed}
"""
REMOVE_IMPORT_IDS_SQL = """
    UPDATE {table} SET import_ids = ARRAY(SELECT unnest(import_ids) EXCEPT SELECT unnest({removed}))
    WHERE import_ids && {removed}
"""
# Another region may hold the same place under another id, as when a node has become an outline.
REUSE_STORED_IDS_SQL = """
    WITH candidate AS (
        SELECT DISTINCT ON (staged.id) staged.id AS staged_id, stored.id AS stored_id
        FROM staged JOIN {table} stored ON point(stored.lng, stored.lat) <@ box(
            point(staged.lng - {distance_deg}, staged.lat - {distance_deg}),
            point(staged.lng + {distance_deg}, staged.lat + {distance_deg}))
        WHERE staged.name <> '' AND lower(stored.name) = lower(staged.name)
            AND stored.import_ids <> '{{}}'
            AND NOT EXISTS (SELECT FROM {table} WHERE id = staged.id)
            AND NOT EXISTS (SELECT FROM staged other WHERE other.id = stored.id)
    ), pair AS (SELECT DISTINCT ON (stored_id) * FROM candidate)
    UPDATE staged SET id = pair.stored_id FROM pair WHERE staged.id = pair.staged_id
"""
ADD_IMPORT_ID_TO_NEWER_ROWS_SQL = """
    UPDATE {table} SET import_ids = import_ids || {current}
    WHERE import_ids && {newer} AND id IN (SELECT id FROM staged)
"""
# The order puts neighbours on the same disk pages, which a scan then reads together.
UPSERT_ROWS_SQL = """
    INSERT INTO {table} ({columns}, import_ids)
    SELECT {columns}, {current} FROM staged ORDER BY floor(lat * 100), lng
    ON CONFLICT (id) DO UPDATE
    SET ({columns}) = ({excluded_columns}), import_ids = {table}.import_ids || {current}
    WHERE NOT {table}.import_ids && {newer}
"""


class ImportIds(NamedTuple):
    """The import being written, those that it removes, and those whose values it must keep."""

    current: int
    removed: list[int]
    newer: list[int]
    has_overlap: bool


def write_table(cursor: psycopg.Cursor[Any], table_rows: TableRows, import_ids: ImportIds) -> None:
    names = table_rows.column_names
    parts = {
        "table": sql.Identifier(table_rows.table_name),
        "columns": sql.SQL(", ").join(map(sql.Identifier, names)),
        "excluded_columns": sql.SQL(", ").join(sql.Identifier("excluded", name) for name in names),
        "current": build_id_array([import_ids.current]),
        "removed": build_id_array(import_ids.removed),
        "newer": build_id_array(import_ids.newer),
        "distance_deg": sql.Literal(SAME_SHOP_DISTANCE_M / METRES_PER_DEGREE),
    }

    def execute_template(template: LiteralString) -> None:
        cursor.execute(sql.SQL(template).format(**parts))

    execute_template(CREATE_STAGED_SQL)
    with cursor.copy("COPY staged FROM STDIN") as copy:
        for row in table_rows.rows:
            copy.write_row(row)
    if import_ids.removed:
        execute_template(DELETE_UNREFERENCED_ROWS_SQL)
        execute_template(REMOVE_IMPORT_IDS_SQL)
    if import_ids.has_overlap:
        execute_template("ANALYZE staged")
        execute_template(REUSE_STORED_IDS_SQL)
    if import_ids.newer:
        execute_template(ADD_IMPORT_ID_TO_NEWER_ROWS_SQL)
    execute_template(UPSERT_ROWS_SQL)
    execute_template("DROP TABLE staged")
    execute_template("ANALYZE {table}")


def build_id_array(ids: list[int]) -> sql.Composed:
    return sql.SQL("ARRAY[{}]::integer[]").format(sql.SQL(", ").join(map(sql.Literal, ids)))

"""What is known about imports without reading a source."""

import re

from sqlalchemy import Connection, Engine
from sqlmodel import col, select

from mauka.importer.sources import get_file_name
from mauka.tables.map_data import MapImport

SAMPLE_REFUSED_MESSAGE = "The database holds real map data, so sample data is not loaded."
# A version (Geofabrik's -latest and -260131, a date, a browser's " (1)") and the file extension.
FILE_NAME_SUFFIX_PATTERN = re.compile(
    r"(?:[-_](?:latest|\d{6}|\d{8}|\d{4}-\d\d-\d\d))?(?:\.osm)?(?: \(\d+\))?(?:\.(?:osm|pbf|xml))?$"
)


def get_region_name(source: str) -> str:
    """Return the region that a file name gives: `india-latest.osm.pbf` holds `india`."""
    return FILE_NAME_SUFFIX_PATTERN.sub("", get_file_name(source).lower(), count=1)


def is_imported(engine: Engine, source_fingerprint: str) -> bool:
    query = select(MapImport.id).where(MapImport.source_fingerprint == source_fingerprint)
    with engine.connect() as connection:
        return connection.execute(query).first() is not None


def has_real_import(connection: Connection) -> bool:
    query = select(MapImport.id).where(col(MapImport.is_sample).is_(False))
    return connection.execute(query).first() is not None

"""The table of named towns and neighbourhoods."""

from typing import Any

from sqlalchemy import ARRAY, Index, Text, column, func, text
from sqlmodel import Field

from mauka.enums import LocalityKind
from mauka.tables.map_data import ImportedPlace
from mauka.tables.spatial import create_location_index

# Literal SQL, since a prepared statement cannot match bound parameters to a partial index.
IS_URBAN = text("kind IN ('city', 'town')")


def create_search_index(name: str, **options: Any) -> Index:
    """Without `fastupdate`, searches are not slowed by a pending list after an import."""
    return Index(
        name,
        func.array_to_tsvector(column("search_keys")),
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
        **options,
    )


class LocalityRecord(ImportedPlace, table=True):
    """An OSM place, or a bundled GeoNames town, whose `import_ids` is empty.

    A locality that both sources hold has two rows, which the queries merge.
    """

    __tablename__ = "locality"
    __table_args__ = (
        create_location_index("ix_locality_location"),
        create_location_index("ix_locality_urban_location", postgresql_where=IS_URBAN),
        create_search_index("ix_locality_search_keys"),
        create_search_index("ix_locality_urban_search_keys", postgresql_where=IS_URBAN),
    )

    kind: LocalityKind = Field(sa_type=Text)
    population: int = Field(default=0, description="0 when unknown.")
    search_keys: list[str] = Field(sa_type=ARRAY(Text))

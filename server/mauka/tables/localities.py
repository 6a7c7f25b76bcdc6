"""The table of named towns and neighbourhoods."""

from sqlalchemy import ARRAY, Index, Text, column, func
from sqlmodel import Field

from mauka.enums import LocalityKind
from mauka.geo import create_location_index
from mauka.tables.map_data import ImportedPlace


class LocalityRecord(ImportedPlace, table=True):
    """An OSM place, or a bundled GeoNames town, whose `import_ids` is empty.

    A locality that both sources hold has two rows, which the queries merge.
    """

    __tablename__ = "locality"
    __table_args__ = (
        create_location_index("ix_locality_location"),
        Index(
            "ix_locality_search_keys",
            func.array_to_tsvector(column("search_keys")),
            postgresql_using="gin",
        ),
    )

    kind: LocalityKind = Field(sa_type=Text)
    population: int = Field(default=0, description="0 when unknown.")
    search_keys: list[str] = Field(sa_type=ARRAY(Text))

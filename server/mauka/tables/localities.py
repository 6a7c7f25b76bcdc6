"""The table of named towns and neighbourhoods."""

from sqlalchemy import ARRAY, Column, Enum, Index, Text, column, func
from sqlmodel import Field, SQLModel

from mauka.enums import LocalityKind
from mauka.geo import create_location_index


class LocalityRecord(SQLModel, table=True):
    """A bundled GeoNames town or an imported OSM place. Queries merge one that is in both."""

    __tablename__ = "locality"
    __table_args__ = (
        create_location_index("ix_locality_location"),
        Index(
            "ix_locality_search_keys",
            func.array_to_tsvector(column("search_keys")),
            postgresql_using="gin",
        ),
    )

    id: str = Field(primary_key=True)
    import_id: int | None = Field(default=None, index=True, description="None for GeoNames.")
    name: str
    kind: LocalityKind = Field(
        sa_column=Column(
            Enum(
                LocalityKind,
                native_enum=False,
                length=20,
                values_callable=lambda kinds: [kind.value for kind in kinds],
            ),
            nullable=False,
        )
    )
    lat: float
    lng: float
    population: int = Field(default=0, description="0 when unknown.")
    search_keys: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))

"""Tables that `import-osm` writes.

An OSM object has one row however many regions hold it. The row's `import_ids` lists those
regions' imports, and the row is deleted when the list becomes empty.
"""

from datetime import date

from sqlalchemy import ARRAY, Integer, Text, text
from sqlmodel import Field, SQLModel

from mauka.enums import Category, PoiKind, PoiType
from mauka.tables.spatial import create_location_index


class MapImport(SQLModel, table=True):
    """The current import of one region."""

    __tablename__ = "map_import"

    id: int | None = Field(default=None, primary_key=True)
    region: str = Field(sa_type=Text)
    source_fingerprint: str = Field(sa_type=Text)
    data_date: date
    is_sample: bool


class MapCoverage(SQLModel, table=True):
    """A west-to-east run of grid cells that an import covers; both ends are inclusive."""

    __tablename__ = "map_coverage"

    row_index: int = Field(primary_key=True)
    first_column_index: int = Field(primary_key=True)
    import_id: int = Field(primary_key=True, foreign_key="map_import.id", ondelete="CASCADE")
    last_column_index: int


class ImportedPlace(SQLModel):
    """The columns that shops and POIs share. `id` is the OSM type and id, such as `w42`."""

    id: str = Field(primary_key=True, sa_type=Text)
    name: str = Field(sa_type=Text)
    lat: float
    lng: float
    import_ids: list[int] = Field(default_factory=list, sa_type=ARRAY(Integer))


class Shop(ImportedPlace, table=True):
    """An operating or closed shop. `opens_at` and `closes_at` are minutes after midnight."""

    __tablename__ = "shop"
    __table_args__ = (
        create_location_index("ix_shop_location"),
        create_location_index(
            "ix_shop_outlet_location", postgresql_where=text("brand_id IS NOT NULL")
        ),
    )

    category: Category = Field(sa_type=Text)
    is_closed: bool = False
    opens_at: int | None = None
    closes_at: int | None = None
    is_branded: bool = False
    is_surveyed: bool = False
    brand_id: str | None = Field(default=None, sa_type=Text)


class PointOfInterest(ImportedPlace, table=True):
    """A place that draws people, or a supplier."""

    __tablename__ = "poi"
    __table_args__ = (create_location_index("ix_poi_location"),)

    kind: PoiKind = Field(sa_type=Text)
    type: PoiType = Field(sa_type=Text)
    headcount: int = 0
    extent_m: int = 0
    supplies: list[Category] = Field(default_factory=list, sa_type=ARRAY(Text))

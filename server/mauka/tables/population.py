"""Tables of the population grids, and of the data sets that are loaded."""

from enum import StrEnum

from sqlalchemy import LargeBinary, Text
from sqlmodel import Field, SQLModel


class DatasetName(StrEnum):
    BUNDLED_POPULATION = "bundled_population"
    IMPORTED_POPULATION = "imported_population"
    TOWNS = "towns"


class Dataset(SQLModel, table=True):
    """A loaded data set. Its fingerprint lets a later load skip unchanged files."""

    name: str = Field(primary_key=True, sa_type=Text, description="A DatasetName.")
    label: str = Field(sa_type=Text, description="The source as users see it.")
    fingerprint: str = Field(sa_type=Text)


class PopulationTile(SQLModel, table=True):
    """A square block of grid cells. `mauka.area.population_tiles` defines the encoding."""

    __tablename__ = "population_tile"

    tile_index: int = Field(primary_key=True)
    dataset_name: str = Field(primary_key=True, sa_type=Text)
    cells: bytes = Field(sa_type=LargeBinary)

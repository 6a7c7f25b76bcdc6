"""The response model of GET /health."""

from datetime import date
from typing import Literal

from pydantic import Field

from mauka.api.schemas.base import ApiModel


class MapRegion(ApiModel):
    region: str
    data_date: date
    is_sample: bool


class Health(ApiModel):
    database: Literal["ok"] = Field(description="An unavailable database gives status 503.")
    map_regions: list[MapRegion]
    population_source: str | None = Field(description="Null until the grid is loaded.")
    loan_tables_as_of: date | None = Field(description="Null until the tables are loaded.")

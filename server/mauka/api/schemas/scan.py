"""Request and response models of POST /scan."""

from datetime import date, datetime
from typing import Literal

from pydantic import Field

from mauka.api.schemas.base import ApiModel
from mauka.api.schemas.localities import Locality
from mauka.enums import AreaTier, Category, PoiKind, PoiType
from mauka.geo import Point

RadiusM = Literal[500, 1000, 2000, 3000]


class ScanRequest(ApiModel):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
    radius_m: RadiusM

    @property
    def pin(self) -> Point:
        return Point(self.lat, self.lng)


class OpeningHours(ApiModel):
    opens_at: int = Field(description="Minutes after midnight.")
    closes_at: int = Field(description="Minutes after midnight; above 1440 on the next day.")


class Competitor(ApiModel):
    place_id: str
    name: str = Field(description="Empty when the map gives no name.")
    category: Category
    lat: float
    lng: float
    rating: float | None
    rating_count: int
    hours: OpeningHours | None
    is_branded: bool
    is_surveyed: bool = Field(description="True when a mapper recorded a check date.")


class ClosedShop(ApiModel):
    place_id: str
    category: Category
    lat: float
    lng: float


class Poi(ApiModel):
    id: str
    kind: PoiKind
    type: PoiType
    name: str = Field(description="Empty when the map gives no name.")
    lat: float
    lng: float
    headcount: int = Field(description="Assumed daily users; 0 for apartments and suppliers.")
    extent_m: int = Field(description="Radius of the site's outline, at most 600; 0 for a point.")
    supplies: list[Category] = Field(description="The trades that a supplier serves.")


class AgeBand(ApiModel):
    band: str
    share: float = Field(description="Between 0 and 1.")


class Demographics(ApiModel):
    population: int
    population_min: int
    population_max: int
    density_per_km2: int
    age_bands: list[AgeBand]


class PopulationCell(ApiModel):
    """The centre and resident count of one grid cell."""

    lat: float
    lng: float
    population: int


class HeatCell(ApiModel):
    lat: float
    lng: float
    weight: float = Field(ge=0, le=1)


class DataSources(ApiModel):
    map_data_date: date | None = Field(description="Null where no import covers the pin.")
    population_source: str
    is_sample: bool


class ScanResult(ApiModel):
    id: str
    lat: float
    lng: float
    radius_m: RadiusM
    address: str = Field(description="The area, then its city or state: 'Indiranagar, Bengaluru'.")
    scanned_at: datetime
    state_code: str = Field(description="ISO 3166-2, such as IN-KA.")
    area_tier: AreaTier
    cost_index: float = Field(description="1.0 is the national average.")
    spending_index: float = Field(description="Spending per person; 1.0 is the urban average.")
    competitors: list[Competitor]
    buffer_competitors: list[Competitor] = Field(description="Up to 600 m beyond the radius.")
    closed_shops: list[ClosedShop]
    pois: list[Poi]
    buffer_pois: list[Poi] = Field(description="Up to 600 m beyond the radius.")
    demographics: Demographics
    population_cells: list[PopulationCell] = Field(description="Cover the radius and the buffer.")
    population_cell_size_deg: float
    heat_cells: list[HeatCell]
    heat_cell_size_m: int
    localities: list[Locality] = Field(description="Named areas near the pin, nearest first.")
    data_sources: DataSources

"""Response models of GET /franchise/brands and GET /franchise/outlets."""

from datetime import date

from pydantic import Field

from mauka.api.schemas.base import ApiModel


class BrandTerms(ApiModel):
    """A brand's indicative terms. A figure is null where unknown or closed to individuals."""

    id: str
    name: str
    aliases: list[str] = Field(description="Other names that a search should match.")
    idea_id: str = Field(description="The id of the closest idea in the app's catalogue.")
    individuals_allowed: bool
    is_doubtful: bool = Field(description="True when being closed to individuals is uncertain.")
    invest_min: int | None = Field(description="Rupees.")
    invest_max: int | None = Field(description="Rupees.")
    area_sq_ft: int | None = Field(description="A typical floor area within the quoted range.")
    avg_ticket: int | None = Field(description="Estimated rupees a bill, at tier 2 prices.")
    bills_per_day: int | None = Field(description="Estimated for a typical site of the brand.")
    staff_count: int | None = Field(description="Estimated.")
    margin: float | None = Field(description="Estimated gross share of sales, before royalty.")
    royalty: float | None = Field(description="Royalty and marketing fees, as a share of sales.")
    payback_months: int | None = Field(description="The middle of the claimed range.")
    payback_months_min: int | None
    payback_months_max: int | None
    protected_radius_m: int | None = Field(description="Null where the brand publishes none.")
    as_of: date = Field(description="When the figures were compiled.")
    is_verified: bool = Field(description="False when a term, the estimates aside, has no source.")
    note: str


class Outlet(ApiModel):
    place_id: str
    brand_id: str
    name: str = Field(description="Empty when the map gives no name.")
    lat: float
    lng: float
    distance_m: int


class FranchiseBrand(BrandTerms):
    outlets: list[Outlet] = Field(description="Within 10 km, nearest first; empty without a pin.")


class OutletSweep(ApiModel):
    outlets: list[Outlet] = Field(description="Nearest first.")
    radius_m: int
    map_data_date: date | None = Field(description="Null where no import covers the pin.")
    is_fully_covered: bool = Field(description="Whether map data covers the whole radius.")
    is_sample: bool

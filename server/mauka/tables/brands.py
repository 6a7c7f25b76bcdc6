"""The table of franchise brands, loaded from mauka/data/brands.json."""

from datetime import date

from sqlalchemy import ARRAY, Text
from sqlmodel import Field, SQLModel


class Brand(SQLModel, table=True):
    """The columns of `BrandTerms`, and the protected radius in cities of over a million people."""

    __tablename__ = "brand"

    id: str = Field(primary_key=True, sa_type=Text)
    name: str = Field(sa_type=Text)
    aliases: list[str] = Field(sa_type=ARRAY(Text))
    idea_id: str = Field(sa_type=Text)
    individuals_allowed: bool
    is_doubtful: bool
    invest_min: int | None
    invest_max: int | None
    area_sq_ft: int | None
    avg_ticket: int | None
    bills_per_day: int | None
    staff_count: int | None
    margin: float | None
    royalty: float | None
    payback_months: int | None
    payback_months_min: int | None
    payback_months_max: int | None
    protected_radius_m: int | None
    million_city_radius_m: int | None
    as_of: date
    is_verified: bool
    note: str = Field(sa_type=Text)

"""Response models of GET /loan-tables, which are also the format of a loan table file."""

from datetime import date
from enum import StrEnum
from typing import Annotated, Self

from pydantic import Field, StringConstraints, field_validator, model_validator

from mauka.api.schemas.base import ApiModel
from mauka.area.states import load_states
from mauka.enums import Category

# The largest value of a PostgreSQL integer column; above every scheme's limit.
MAX_AMOUNT = 2**31 - 1

Text = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, pattern=r"^[^\x00]*$")]


class LoanStatus(StrEnum):
    """Whether a scheme takes applications on the as-of date."""

    OPEN = "open"
    UNCONFIRMED = "unconfirmed"
    ENDED = "ended"


class LoanCondition(StrEnum):
    """A restriction that can make a scheme unlikely although its band covers the amount."""

    NO_PLAIN_RETAIL = "no_plain_retail"
    MANUFACTURING_ONLY = "manufacturing_only"
    STREET_VENDORS_ONLY = "street_vendors_only"
    NEEDS_EARLIER_LOAN = "needs_earlier_loan"
    RURAL_ONLY = "rural_only"
    WOMEN_ONLY = "women_only"
    LISTED_COMMUNITIES_ONLY = "listed_communities_only"
    LISTED_PROJECTS_ONLY = "listed_projects_only"


class LoanScheme(ApiModel):
    id: Text
    name: Text
    min_amount: int = Field(ge=0, le=MAX_AMOUNT, description="Rupees, inclusive.")
    max_amount: int = Field(gt=0, le=MAX_AMOUNT, description="Rupees, inclusive.")
    eligibility: list[Text] = Field(min_length=1)
    state_code: str | None = Field(description="ISO 3166-2; null for a national scheme.")
    status: LoanStatus
    status_note: Text | None = Field(description="Why the status is not open.")
    support: Text = Field(description="What the applicant gets.")
    as_of: date
    official_site: str = Field(pattern=r"^https://[\w.-]+(/[\w./-]*)?$")
    conditions: list[LoanCondition]
    retail_state_codes: list[str] = Field(description="States exempt from no_plain_retail.")
    excluded_categories: list[Category] = Field(description="Trades that the scheme bars.")

    @model_validator(mode="after")
    def check_band(self) -> Self:
        if self.min_amount > self.max_amount:
            raise ValueError(f"minAmount {self.min_amount} exceeds maxAmount {self.max_amount}")
        return self

    @model_validator(mode="after")
    def check_state_codes(self) -> Self:
        known_codes = {state.code for state in load_states()}
        for code in [self.state_code, *self.retail_state_codes]:
            if code is not None and code not in known_codes:
                raise ValueError(f"unknown state code {code!r}")
        return self


class LoanTables(ApiModel):
    as_of: date
    schemes: list[LoanScheme] = Field(min_length=1, description="In display order.")

    @field_validator("schemes")
    @classmethod
    def check_unique_ids(cls, schemes: list[LoanScheme]) -> list[LoanScheme]:
        ids = [scheme.id for scheme in schemes]
        repeated_ids = sorted({scheme_id for scheme_id in ids if ids.count(scheme_id) > 1})
        if repeated_ids:
            raise ValueError(f"repeated scheme ids: {', '.join(repeated_ids)}")
        return schemes

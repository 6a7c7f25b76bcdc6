"""Tables of government loan schemes."""

from datetime import date

from sqlalchemy import ARRAY, Text
from sqlmodel import Field, SQLModel


class LoanTableEdition(SQLModel, table=True):
    """The single row that describes the loaded schemes."""

    __tablename__ = "loan_table_edition"

    id: int = Field(default=1, primary_key=True)
    as_of: date
    is_bundled: bool = Field(description="False once the operator's own table is loaded.")


class LoanSchemeRecord(SQLModel, table=True):
    """The fields of `mauka.api.schemas.loans.LoanScheme`, and the scheme's display order."""

    __tablename__ = "loan_scheme"

    id: str = Field(primary_key=True, sa_type=Text)
    sort_index: int
    name: str = Field(sa_type=Text)
    min_amount: int
    max_amount: int
    eligibility: list[str] = Field(sa_type=ARRAY(Text))
    state_code: str | None = Field(sa_type=Text)
    status: str = Field(sa_type=Text)
    status_note: str | None = Field(sa_type=Text)
    support: str = Field(sa_type=Text)
    as_of: date
    official_site: str = Field(sa_type=Text)
    conditions: list[str] = Field(sa_type=ARRAY(Text))
    retail_state_codes: list[str] = Field(sa_type=ARRAY(Text))
    excluded_categories: list[str] = Field(sa_type=ARRAY(Text))

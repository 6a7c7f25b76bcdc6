"""GET /loan-tables."""

from fastapi import APIRouter

from mauka.api.dependencies import SessionDependency
from mauka.api.errors import build_unseeded_error
from mauka.api.schemas.loans import LoanTables
from mauka.loans.repository import read_loan_tables

router = APIRouter()


@router.get("/loan-tables")
def get_loan_tables(session: SessionDependency) -> LoanTables:
    """List the national and state loan schemes with their bands."""
    tables = read_loan_tables(session)
    if tables is None:
        raise build_unseeded_error("loan table")
    return tables

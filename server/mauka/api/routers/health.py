"""GET /health."""

from fastapi import APIRouter
from sqlmodel import select

from mauka.api.dependencies import SessionDependency
from mauka.api.schemas.health import Health, MapRegion
from mauka.loans.repository import read_loan_tables
from mauka.scan.demographics import get_population_source
from mauka.tables.map_data import MapImport

router = APIRouter()


@router.get("/health")
@router.head("/health", include_in_schema=False)
def get_health(session: SessionDependency) -> Health:
    """Check the database, and report the dates of its data."""
    imports = session.exec(select(MapImport).order_by(MapImport.region))
    loan_tables = read_loan_tables(session)
    return Health(
        database="ok",
        map_regions=[MapRegion.model_validate(item, from_attributes=True) for item in imports],
        population_source=get_population_source(session),
        loan_tables_as_of=loan_tables.as_of if loan_tables else None,
    )

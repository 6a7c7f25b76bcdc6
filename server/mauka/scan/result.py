"""Assembly of a scan's response."""

import uuid
from datetime import UTC, datetime

import orjson
from sqlmodel import Session

from mauka.api.schemas.scan import DataSources, ScanRequest, ScanResult
from mauka.area.profile import AreaProfile
from mauka.localities.nearby import find_nearby_localities
from mauka.scan.coverage import find_coverage
from mauka.scan.demographics import estimate_population
from mauka.scan.heat import HEAT_CELL_SIZE_M, compute_heat_cells
from mauka.scan.places import BUFFER_M, read_places


def describe_location(session: Session, request: ScanRequest, area: AreaProfile) -> ScanResult:
    """Return the scan with its lists of places and heat cells empty."""
    pin, radius_m = request.pin, request.radius_m
    population = estimate_population(session, area, pin, radius_m, BUFFER_M)
    localities = find_nearby_localities(session, pin)
    coverage = find_coverage(session, pin)
    return ScanResult(
        id=str(uuid.uuid4()),
        lat=pin.lat,
        lng=pin.lng,
        radius_m=radius_m,
        address=localities[0].address if localities else area.state.name,
        scanned_at=datetime.now(UTC).replace(microsecond=0),
        state_code=area.state.code,
        area_tier=area.tier,
        cost_index=area.cost_index,
        spending_index=area.spending_index,
        competitors=[],
        buffer_competitors=[],
        closed_shops=[],
        pois=[],
        buffer_pois=[],
        demographics=population.demographics,
        population_cells=population.cells,
        population_cell_size_deg=population.cell_size_deg,
        heat_cells=[],
        heat_cell_size_m=HEAT_CELL_SIZE_M,
        localities=list(localities),
        data_sources=DataSources(
            map_data_date=coverage.data_date if coverage else None,
            population_source=population.source,
            is_sample=coverage.is_sample if coverage else False,
        ),
    )


def build_scan_json(session: Session, request: ScanRequest, area: AreaProfile) -> bytes:
    """Return the whole `ScanResult` as JSON."""
    pin = request.pin
    result = describe_location(session, request, area).model_dump(mode="json", by_alias=True)
    places = read_places(session, pin, request.radius_m)
    result.update(
        competitors=places.competitors,
        bufferCompetitors=places.buffer_competitors,
        closedShops=places.closed_shops,
        pois=places.pois,
        bufferPois=places.buffer_pois,
        heatCells=compute_heat_cells(pin, request.radius_m, places.activity_sources),
    )
    return orjson.dumps(result)

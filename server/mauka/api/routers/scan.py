"""POST /scan."""

from fastapi import APIRouter, Response

from mauka.api.dependencies import SessionDependency, require_area_profile
from mauka.api.schemas.scan import ScanRequest, ScanResult
from mauka.scan.result import build_scan_json

router = APIRouter()


@router.post("/scan", response_model=ScanResult)
def create_scan(request: ScanRequest, session: SessionDependency) -> Response:
    """Report the shops, places and people around a pin. The server stores nothing."""
    area = require_area_profile(request.pin)
    return Response(build_scan_json(session, request, area), media_type="application/json")

"""GET /franchise/brands and GET /franchise/outlets."""

from typing import Annotated

from fastapi import APIRouter, Query

from mauka.api.dependencies import (
    Latitude,
    Longitude,
    OptionalPinDependency,
    SessionDependency,
    require_area_profile,
)
from mauka.api.errors import ApiError
from mauka.api.schemas.errors import ErrorCode
from mauka.api.schemas.franchise import FranchiseBrand, OutletSweep
from mauka.franchise.brands import has_brand, read_brands
from mauka.franchise.outlets import sweep_outlets
from mauka.geo import Point

router = APIRouter(prefix="/franchise")


@router.get("/brands")
def list_franchise_brands(
    session: SessionDependency, pin: OptionalPinDependency
) -> list[FranchiseBrand]:
    """List the catalogue. With `lat` and `lng`, give the radii and outlets that apply there."""
    if pin is not None:
        require_area_profile(pin)
    return read_brands(session, pin)


@router.get("/outlets")
def list_franchise_outlets(
    session: SessionDependency,
    lat: Latitude,
    lng: Longitude,
    brand: Annotated[str | None, Query(description="A brand's id. Default: all brands.")] = None,
) -> OutletSweep:
    """List the mapped outlets within 10 km, and say how far map data covers that circle."""
    pin = Point(lat, lng)
    require_area_profile(pin)
    if brand is not None and not has_brand(session, brand):
        raise ApiError(ErrorCode.NOT_FOUND, "brand is not an id from GET /franchise/brands.")
    return sweep_outlets(session, pin, brand)

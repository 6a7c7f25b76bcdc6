"""Parameters and checks that the routers share."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Query, Request
from sqlmodel import Session

from mauka.api.errors import ApiError
from mauka.api.schemas.errors import ErrorCode
from mauka.area.profile import AreaProfile, get_area_profile
from mauka.geo import Point

LATITUDE_QUERY = Query(ge=-90, le=90)
LONGITUDE_QUERY = Query(ge=-180, le=180)
Latitude = Annotated[float, LATITUDE_QUERY]
Longitude = Annotated[float, LONGITUDE_QUERY]


async def open_session(request: Request) -> AsyncIterator[Session]:
    async with request.app.state.session_pool.open_session() as session:
        yield session


async def parse_optional_pin(
    lat: Annotated[float | None, LATITUDE_QUERY] = None,
    lng: Annotated[float | None, LONGITUDE_QUERY] = None,
) -> Point | None:
    if lat is None and lng is None:
        return None
    if lat is None or lng is None:
        raise ApiError(ErrorCode.INVALID_REQUEST, "Expected both lat and lng, or neither.")
    return Point(lat, lng)


def require_area_profile(pin: Point) -> AreaProfile:
    area = get_area_profile(pin)
    if area is None:
        raise ApiError(ErrorCode.OUTSIDE_INDIA, "lat and lng lie outside India.")
    return area


# The "function" scope returns the connection before a slow client has read the response.
SessionDependency = Annotated[Session, Depends(open_session, scope="function")]
OptionalPinDependency = Annotated[Point | None, Depends(parse_optional_pin)]

"""GET /localities."""

from typing import Annotated

from fastapi import APIRouter, Query

from mauka.api.dependencies import OptionalPinDependency, SessionDependency
from mauka.api.errors import ApiError
from mauka.api.schemas.errors import ErrorCode
from mauka.api.schemas.localities import AddressedLocality
from mauka.localities.nearby import find_nearby_localities
from mauka.localities.search import search_localities

MAX_QUERY_LENGTH = 200

router = APIRouter()


@router.get("/localities")
def list_localities(
    session: SessionDependency,
    pin: OptionalPinDependency,
    query: Annotated[str | None, Query(max_length=MAX_QUERY_LENGTH)] = None,
) -> list[AddressedLocality]:
    """Search by name, favouring matches near `lat` and `lng` if given.

    Without `query`, list the localities around `lat` and `lng`: first the one that a scan's
    address names, then the rest, nearest first.
    """
    if query is not None:
        return search_localities(session, query, pin)
    if pin is None:
        raise ApiError(ErrorCode.INVALID_REQUEST, "Expected query, or lat and lng.")
    return find_nearby_localities(session, pin)

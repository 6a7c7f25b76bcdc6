"""Response models of GET /localities."""

from pydantic import Field

from mauka.api.schemas.base import ApiModel
from mauka.enums import LocalityKind


class Locality(ApiModel):
    id: str
    name: str
    kind: LocalityKind
    parent_name: str = Field(description="The city of a neighbourhood, or the state of a town.")
    lat: float
    lng: float


class AddressedLocality(Locality):
    address: str = Field(
        description="'Name, parent'. In a list around a pin that lies outside it, 'Near' is first."
    )

"""Reads the brand catalogue, with the terms that apply at a pin."""

from collections import defaultdict

from sqlmodel import Session, select

from mauka.api.schemas.franchise import FranchiseBrand, Outlet
from mauka.area.settlements import is_in_million_city
from mauka.franchise.outlets import find_outlets
from mauka.geo import Point
from mauka.tables.brands import Brand


def read_brands(session: Session, pin: Point | None) -> list[FranchiseBrand]:
    """Return all brands by name. Without `pin`, a radius is the one outside large cities."""
    outlets_by_brand_id: dict[str, list[Outlet]] = defaultdict(list)
    for outlet in find_outlets(session, pin) if pin else ():
        outlets_by_brand_id[outlet.brand_id].append(outlet)
    is_million_city = pin is not None and is_in_million_city(pin)
    brands = []
    for row in session.exec(select(Brand).order_by(Brand.id)):
        brand = FranchiseBrand(**row.model_dump(), outlets=outlets_by_brand_id[row.id])
        if is_million_city and row.million_city_radius_m is not None:
            brand.protected_radius_m = row.million_city_radius_m
        brands.append(brand)
    return brands


def has_brand(session: Session, brand_id: str) -> bool:
    # Compared here rather than in SQL, where a NUL in `brand_id` would be an error.
    return brand_id in session.exec(select(Brand.id)).all()

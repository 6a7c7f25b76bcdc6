"""The bundled brand catalogue, and loading it into the database."""

from functools import cache

from pydantic import Field, TypeAdapter
from sqlmodel import Session, delete

from mauka.api.schemas.base import ApiModel
from mauka.api.schemas.franchise import BrandTerms
from mauka.bundled_files import BRANDS_PATH
from mauka.enums import Category
from mauka.tables.brands import Brand


class OutletRule(ApiModel):
    """How the importer recognises a brand's outlets."""

    wikidata_id: str | None
    name_pattern: str = Field(description="Matches whole words of a lower-case, unaccented name.")
    categories: frozenset[Category] = Field(description="Where a name match counts.")


class CatalogueBrand(BrandTerms):
    million_city_radius_m: int | None
    outlet_rule: OutletRule


@cache
def load_catalogue() -> tuple[CatalogueBrand, ...]:
    return TypeAdapter(tuple[CatalogueBrand, ...]).validate_json(BRANDS_PATH.read_bytes())


def seed_brands(session: Session) -> None:
    """Replace the brand table's rows with the catalogue, without committing."""
    brands = [Brand.model_validate(brand) for brand in load_catalogue()]
    session.exec(delete(Brand))
    session.add_all(brands)
    session.flush()

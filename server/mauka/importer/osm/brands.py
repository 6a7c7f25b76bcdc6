"""Matches a shop to a catalogue brand: by Wikidata id, then by name and category."""

import re
from functools import cache

from mauka.enums import Category
from mauka.franchise.catalogue import CatalogueBrand, load_catalogue
from mauka.importer.osm.features import Tags
from mauka.importer.osm.tags import compile_words, normalise_words


@cache
def get_brand_ids_by_wikidata_id() -> dict[str | None, str]:
    return {brand.outlet_rule.wikidata_id: brand.id for brand in load_catalogue()}


@cache
def get_name_patterns(category: Category) -> list[tuple[CatalogueBrand, re.Pattern[str]]]:
    """Return the brands that trade in `category`, each with the pattern of its outlets' names."""
    return [
        (brand, compile_words(brand.outlet_rule.name_pattern))
        for brand in load_catalogue()
        if category in brand.outlet_rule.categories
    ]


def find_brand_id(tags: Tags, name_words: str, category: Category) -> str | None:
    wikidata_id = tags.get("brand:wikidata")
    if wikidata_id and wikidata_id in get_brand_ids_by_wikidata_id():
        return get_brand_ids_by_wikidata_id()[wikidata_id]
    brand_words = normalise_words(tags["brand"]) if "brand" in tags else ""
    for brand, pattern in get_name_patterns(category):
        if pattern.search(name_words) or (brand_words and pattern.search(brand_words)):
            # Another Wikidata id means another brand with a similar name.
            return None if wikidata_id and brand.outlet_rule.wikidata_id else brand.id
    return None

"""Matches a shop to a catalogue brand: by Wikidata id, then by name and category."""

from functools import cache

from mauka.enums import Category
from mauka.franchise.catalogue import CatalogueBrand, load_catalogue
from mauka.importer.osm.features import Tags
from mauka.importer.osm.tags import compile_words, normalise_words


@cache
def get_brands_by_wikidata_id() -> dict[str, CatalogueBrand]:
    brands = load_catalogue()
    return {key: brand for brand in brands if (key := brand.outlet_rule.wikidata_id)}


@cache
def get_brands_in_category(category: Category) -> list[CatalogueBrand]:
    return [brand for brand in load_catalogue() if category in brand.outlet_rule.categories]


def is_brand_name(brand: CatalogueBrand, name_words: str) -> bool:
    return compile_words(brand.outlet_rule.name_pattern).search(name_words) is not None


def find_brand_id_by_whole_name(name_words: str) -> str | None:
    """Match a shop of unknown trade. "Naturals" names two brands, so it matches neither."""
    brand_ids = [
        brand.id
        for brand in load_catalogue()
        if compile_words(brand.outlet_rule.name_pattern).fullmatch(name_words)
    ]
    return brand_ids[0] if len(brand_ids) == 1 else None


def find_brand_id(tags: Tags, name_words: str, category: Category) -> str | None:
    wikidata_id = tags.get("brand:wikidata", "")
    if brand := get_brands_by_wikidata_id().get(wikidata_id):
        # A mapper who renames an outlet to the next tenant often leaves the brand tags behind.
        is_plausible = category in brand.outlet_rule.categories or is_brand_name(brand, name_words)
        return brand.id if is_plausible else None
    names = [name_words, normalise_words(tags["brand"])] if "brand" in tags else [name_words]
    for brand in get_brands_in_category(category):
        for name in names:
            if is_brand_name(brand, name):
                # Another Wikidata id means another brand with a similar name.
                return None if wikidata_id and brand.outlet_rule.wikidata_id else brand.id
    has_no_trade = category is Category.OTHER and tags.get("shop") == "yes"
    return find_brand_id_by_whole_name(name_words) if has_no_trade and not wikidata_id else None

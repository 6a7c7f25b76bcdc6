"""Decides whether a feature is a shop, of which category, and whether it still operates."""

from dataclasses import dataclass

from mauka.enums import Category
from mauka.importer.osm.brands import find_brand_id
from mauka.importer.osm.category_names import (
    CATEGORIES_BY_INSTITUTION_TAG,
    INSTITUTION_PATTERN,
    PATTERN_BY_CATEGORY,
    REFINEMENTS,
    find_category_by_name,
)
from mauka.importer.osm.category_tags import (
    CATEGORY_BY_CUISINE,
    CATEGORY_BY_TAG,
    NON_SHOP_VALUES,
    VACANT_SHOP_VALUES,
    VAGUE_SHOP_VALUES,
    VALUES_BY_KEY,
)
from mauka.importer.osm.features import Site, Tags
from mauka.importer.osm.opening_hours import Hours, parse_opening_hours
from mauka.importer.osm.tags import get_name, get_values, is_marked_closed

FORMER_USE_KEYS = ("disused:shop", "abandoned:shop", "was:shop", "disused:amenity", "was:amenity")
SURVEY_KEYS = ("check_date", "survey:date", "check_date:opening_hours")
BRAND_KEYS = ("brand", "brand:wikidata")
NAMED_CATEGORIES = tuple(PATTERN_BY_CATEGORY)


@dataclass(slots=True)
class ShopPlace:
    site: Site
    name: str
    name_words: str
    category: Category
    is_closed: bool
    hours: Hours | None
    is_branded: bool
    is_surveyed: bool
    brand_id: str | None


def build_shop(site: Site, tags: Tags, name_words: str) -> ShopPlace | None:
    """Return the operating or closed shop that `tags` describe, or None."""
    if not VACANT_SHOP_VALUES.isdisjoint(get_values(tags, "shop")):
        category: Category | None = find_former_category(tags, name_words) or Category.OTHER
        is_closed = True
    elif category := find_category(tags, name_words):
        is_closed = is_marked_closed(tags)
    elif tags.keys().isdisjoint(VALUES_BY_KEY):
        category, is_closed = find_former_category(tags, name_words), True
    if category is None:
        return None
    brand_id = None if is_closed else find_brand_id(tags, name_words, category)
    return ShopPlace(
        site=site,
        name=get_name(tags),
        name_words=name_words,
        category=category,
        is_closed=is_closed,
        hours=parse_opening_hours(tags["opening_hours"]) if "opening_hours" in tags else None,
        is_branded=brand_id is not None or not tags.keys().isdisjoint(BRAND_KEYS),
        is_surveyed=not tags.keys().isdisjoint(SURVEY_KEYS),
        brand_id=brand_id,
    )


def find_category(tags: Tags, name_words: str) -> Category | None:
    """Return the category of the current use, or None when that use is not a shop."""
    trade_tags = [
        (key, value) for key in VALUES_BY_KEY if key in tags for value in get_values(tags, key)
    ]
    for tag in trade_tags:
        if tag in CATEGORY_BY_TAG:
            return refine_category(CATEGORY_BY_TAG[tag], tags, name_words)
    shop_values = get_values(tags, "shop")
    if shop_values and shop_values[0] not in NON_SHOP_VALUES:
        is_vague = shop_values[0] in VAGUE_SHOP_VALUES
        candidates = NAMED_CATEGORIES if is_vague else ()
        return find_category_by_name(name_words, candidates) or Category.OTHER
    for tag in trade_tags:
        if tag in CATEGORIES_BY_INSTITUTION_TAG and not INSTITUTION_PATTERN.search(name_words):
            return find_category_by_name(name_words, CATEGORIES_BY_INSTITUTION_TAG[tag])
    return None


def refine_category(category: Category, tags: Tags, name_words: str) -> Category:
    """Return the more exact category that the cuisine or the name gives, else `category`."""
    if category in (Category.CAFE, Category.FAST_FOOD):
        cuisines = get_values(tags, "cuisine")
        if cuisines and cuisines[0] in CATEGORY_BY_CUISINE:
            return CATEGORY_BY_CUISINE[cuisines[0]]
    return find_category_by_name(name_words, REFINEMENTS.get(category, ())) or category


def find_former_category(tags: Tags, name_words: str) -> Category | None:
    former_tags = {key.partition(":")[2]: tags[key] for key in FORMER_USE_KEYS if key in tags}
    return find_category(former_tags, name_words) if former_tags else None

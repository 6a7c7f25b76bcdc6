"""Builds the named town, village or neighbourhood that a feature stands for."""

import re
from dataclasses import dataclass

from mauka.enums import LocalityKind
from mauka.importer.osm.features import Site, Tags
from mauka.importer.osm.tags import INDIAN_LANGUAGE_CODES, get_name, remove_accents
from mauka.localities.search_keys import build_search_keys

KIND_BY_PLACE = {
    "city": LocalityKind.CITY,
    "town": LocalityKind.TOWN,
    "village": LocalityKind.VILLAGE,
    "hamlet": LocalityKind.VILLAGE,
    "suburb": LocalityKind.SUBURB,
    "borough": LocalityKind.SUBURB,
    "quarter": LocalityKind.NEIGHBOURHOOD,
    "neighbourhood": LocalityKind.NEIGHBOURHOOD,
    "locality": LocalityKind.NEIGHBOURHOOD,
}
# Names in English and the languages of India; a city has a hundred others.
ALTERNATE_NAME_KEY_PATTERN = re.compile(
    rf"(?:(?:alt|old|official|short|loc)_)?name(?::(?:en|{'|'.join(INDIAN_LANGUAGE_CODES)}))?"
)
# With or without digit grouping, and short enough for an integer column.
POPULATION_PATTERN = re.compile(r"[0-9]{1,9}")


@dataclass(slots=True)
class LocalityPlace:
    site: Site
    name: str
    name_words: str
    kind: LocalityKind
    population: int
    search_keys: list[str]


def build_locality(site: Site, tags: Tags, name_words: str) -> LocalityPlace | None:
    kind = KIND_BY_PLACE.get(tags.get("place", ""))
    name = remove_accents(get_name(tags))
    # Some imports name a place after its tag: `place=locality`, `name=Locality`.
    if kind is None or not name or name_words in KIND_BY_PLACE:
        return None
    alternate_names = (
        spelling
        for key, value in tags.items()
        if ALTERNATE_NAME_KEY_PATTERN.fullmatch(key)
        for spelling in value.split(";")
    )
    digits = tags.get("population", "").replace(",", "").replace(" ", "")
    population = int(digits) if POPULATION_PATTERN.fullmatch(digits) else 0
    search_keys = build_search_keys(name, alternate_names)
    return LocalityPlace(site, name, name_words, kind, population, search_keys)

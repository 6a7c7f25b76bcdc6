"""Readers for tag values as mappers really write them."""

import re
import unicodedata
from functools import cache, lru_cache

from mauka.importer.osm.features import Tags

INDIAN_LANGUAGE_CODES = ("hi", "as", "bn", "gu", "kn", "ml", "mr", "or", "pa", "ta", "te", "ur")
NAME_KEYS = ("name:en", "name", "brand", *(f"name:{code}" for code in INDIAN_LANGUAGE_CODES))
LIFECYCLE_FLAG_KEYS = ("disused", "abandoned", "closed")
CLOSED_NAME_SUFFIX = re.compile(
    r"[(\[,–-]\s*(?:permanently |now )?(?:closed|shut)(?: down| permanently| now)?\s*[)\]]?$",
    re.IGNORECASE,
)
LATIN_ACCENTS = re.compile("[\u0300-\u036f]")
APOSTROPHES = re.compile("['’`´]")
# Everything but letters, digits and the blocks of the Indian scripts, whose vowel signs are marks.
SEPARATORS = re.compile(r"(?:[^\w\u0900-\u0dff]|_)+")
ZERO_WIDTH_JOINERS = re.compile("[\u200c\u200d]")


@lru_cache(maxsize=4096)
def split_values(value: str) -> tuple[str, ...]:
    """Split a tag value into normalised items: "Pastry; ice cream" gives pastry, ice_cream."""
    items = (item.strip().lower().replace(" ", "_") for item in re.split("[;,]", value))
    return tuple(item for item in items if item)


def get_values(tags: Tags, key: str) -> tuple[str, ...]:
    return split_values(tags[key]) if key in tags else ()


def get_name(tags: Tags) -> str:
    """Return the English name, else the local one as written, or an empty string."""
    for key in NAME_KEYS:
        if key in tags and (name := tags[key].strip()):
            return name
    return ""


def remove_accents(text: str) -> str:
    if text.isascii():
        return text
    return unicodedata.normalize("NFC", LATIN_ACCENTS.sub("", unicodedata.normalize("NFD", text)))


def normalise_words(text: str) -> str:
    """Return lower-case words with single spaces: "Domino’s  Café" gives "dominos cafe"."""
    letters = ZERO_WIDTH_JOINERS.sub("", APOSTROPHES.sub("", remove_accents(text)))
    return SEPARATORS.sub(" ", letters).strip().lower()


def get_name_words(tags: Tags) -> str:
    """Return the normalised name, for the name rules to match."""
    name = get_name(tags)
    return normalise_words(name) if name else ""


@cache
def compile_words(alternatives: str) -> re.Pattern[str]:
    """Compile a pattern that matches any of the `|`-separated `alternatives` as whole words."""
    return re.compile(rf"(?<!\S)(?:{alternatives})(?!\S)")


def is_marked_closed(tags: Tags) -> bool:
    """Return whether a flag or the name says that the object is out of use."""
    for key in LIFECYCLE_FLAG_KEYS:
        if tags.get(key) == "yes":
            return True
    names = (tags[key].rstrip() for key in ("name", "name:en") if key in tags)
    return any(map(CLOSED_NAME_SUFFIX.search, names))

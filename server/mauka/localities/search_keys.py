"""Normalisation of locality names, applied to stored names and to queries alike."""

import re
import unicodedata
from collections.abc import Iterable

# PostgreSQL rejects a lexeme over 2,047 bytes.
MAX_KEY_LENGTH = 100
# Accents on Latin letters, and the Devanagari nukta, which typists mostly omit.
IGNORED_MARKS = re.compile("[\u0300-\u036f\u093c]")
# Letters, marks (the vowel signs of Indian scripts) and numbers.
KEY_CHARACTER_CLASSES = "LMN"
WORD_SEPARATORS = re.compile(r"[\s\-/()]+")


def normalise_name(name: str) -> str:
    """Drop case, accents, spaces and punctuation: "H.S.R. Layout" becomes "hsrlayout"."""
    decomposed = IGNORED_MARKS.sub("", unicodedata.normalize("NFKD", name)).casefold()
    characters = (c for c in decomposed if unicodedata.category(c)[0] in KEY_CHARACTER_CLASSES)
    return "".join(characters)[:MAX_KEY_LENGTH]


def build_search_keys(name: str, alternate_names: Iterable[str] = ()) -> list[str]:
    """Return the value of `LocalityRecord.search_keys` for a locality with these names."""
    keys = (normalise_name(spelling) for spelling in (name, *alternate_names))
    return list(dict.fromkeys(key for key in keys if key))

"""Normalisation of locality names, applied to stored names and to queries alike."""

import re
import unicodedata
from collections.abc import Iterable
from difflib import get_close_matches

# PostgreSQL rejects a lexeme over 2,047 bytes.
MAX_KEY_LENGTH = 100
# Accents on Latin letters, and the Devanagari nukta, which typists mostly omit.
IGNORED_MARKS = re.compile("[\u0300-\u036f\u093c]")
# Devanagari writes one sound as a half nasal consonant, a chandrabindu or an anusvara.
NASAL_VARIANTS = re.compile("[ङञणनम]\u094d|\u0901")
ANUSVARA = "\u0902"
# Letters, marks (the vowel signs of Indian scripts) and numbers.
KEY_CHARACTER_CLASSES = "LMN"
COMPOUND_NAME_SEPARATORS = re.compile(r"[-–/()]")

# No normalised name contains this character, so a prefix search never matches a phonetic key.
PHONETIC_KEY_PREFIX = "~"
MIN_PHONETIC_KEY_LENGTH = 3
PHONETIC_TRANSLATION = str.maketrans("wzqcf", "vjkkp", "aeiouyh")
REPEATED_LETTER = re.compile(r"([a-z])\1+")
# "banglore" and "bangalore" score 0.94; "andheri" and "indore", with one phonetic key, 0.62.
MIN_SIMILARITY = 0.75


def normalise_name(name: str) -> str:
    """Drop case, accents, spaces and punctuation: "H.S.R. Layout" becomes "hsrlayout"."""
    text = IGNORED_MARKS.sub("", unicodedata.normalize("NFKD", name)).casefold()
    text = NASAL_VARIANTS.sub(ANUSVARA, text)
    characters = (c for c in text if unicodedata.category(c)[0] in KEY_CHARACTER_CLASSES)
    return "".join(characters)[:MAX_KEY_LENGTH]


def build_phonetic_key(key: str) -> str:
    """Reduce a Latin key to the consonants that its transliterations share.

    "bangalore", "banglore" and "bengaluru" all give "~bnglr". The result is empty for another
    script, and for a key with too few consonants to identify a name.
    """
    initial_vowel = "a" if key.startswith(tuple("aeiou")) else ""
    consonants = initial_vowel + REPEATED_LETTER.sub(r"\1", key).translate(PHONETIC_TRANSLATION)
    is_usable = key.isascii() and len(consonants) >= MIN_PHONETIC_KEY_LENGTH
    return PHONETIC_KEY_PREFIX + consonants if is_usable else ""


def is_similar(key: str, search_keys: Iterable[str]) -> bool:
    """Return whether `key` is spelt nearly as one of `search_keys`, to confirm a phonetic match."""
    return bool(get_close_matches(key, search_keys, cutoff=MIN_SIMILARITY))


def build_search_keys(name: str, alternate_names: Iterable[str] = ()) -> list[str]:
    """Return the value of `LocalityRecord.search_keys`, whose first element is the key of `name`.

    Each part of a compound name such as "Pimpri-Chinchwad" is also a key.
    """
    spellings = (name, *COMPOUND_NAME_SEPARATORS.split(name), *alternate_names)
    keys = [normalise_name(spelling) for spelling in spellings]
    return list(filter(None, dict.fromkeys([*keys, *map(build_phonetic_key, keys)])))

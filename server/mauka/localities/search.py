"""Locality search by name, such as "indira nagar" or "Civil Lines, Prayagraj"."""

import re
from collections.abc import Iterator
from typing import Any

from sqlalchemy import ColumnElement, any_, case, cast, func, or_
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlmodel import Session, col

from mauka.api.schemas.localities import AddressedLocality
from mauka.enums import LocalityKind
from mauka.geo import Point
from mauka.localities.hierarchy import ResolvedLocality, get_row_states, resolve_localities
from mauka.localities.rows import RADIUS_M, LocalityRow, read_rows, select_rows
from mauka.localities.search_keys import build_phonetic_key, is_similar, normalise_name
from mauka.localities.state_search import (
    find_state_by_whole_name,
    find_state_names,
    list_town_names,
)
from mauka.tables.localities import IS_URBAN, LocalityRecord
from mauka.tables.spatial import build_radius_filter, build_squared_distance

MAX_RESULT_COUNT = 10
# A locality may have a row from each source.
MAX_ROW_COUNT = 2 * MAX_RESULT_COUNT
# A shorter prefix matches only towns and cities: it is shared by thousands of villages.
MIN_PREFIX_LENGTH = 3

# A row's score is its radius times these factors.
EXACT_MATCH_FACTOR = 8.0
ALTERNATE_PREFIX_FACTOR = 0.5
NEARBY_FACTOR = 2.5
NEARBY_RADIUS_M = 40_000

# A leading "near", a postal code and a trailing country.
IGNORED_WORDS = re.compile(r"^\s*near\s|\b\d{6}\b|,\s*india\s*$", re.IGNORECASE)
MAX_QUALIFIER_COUNT = 3
MAX_QUALIFIER_WORD_COUNT = 2
MAX_QUALIFIER_TOWN_COUNT = 3
# The table has no state column, so this many matches are read and then filtered by state.
MAX_STATE_CANDIDATE_COUNT = 500


def match_lexemes(tsquery: str) -> ColumnElement[bool]:
    """A key has only letters, marks and numbers, so it cannot add syntax to `tsquery`."""
    search_vector = func.array_to_tsvector(LocalityRecord.search_keys)
    return search_vector.bool_op("@@")(cast(tsquery, TSQUERY))


def match_prefix(key: str) -> ColumnElement[bool]:
    is_prefix = match_lexemes(f"'{key}':*")
    if len(key) >= MIN_PREFIX_LENGTH:
        return is_prefix
    return match_lexemes(f"'{key}'") | (is_prefix & IS_URBAN)


def build_order(key: str, pin: Point | None) -> list[ColumnElement[Any]]:
    """Order by size and closeness of match, and then by distance from `pin`."""
    keys = col(LocalityRecord.search_keys)
    score = RADIUS_M * case(
        (any_(keys) == key, EXACT_MATCH_FACTOR),
        (func.starts_with(keys[1], key), 1.0),
        else_=ALTERNATE_PREFIX_FACTOR,
    )
    tiebreakers: list[ColumnElement[Any]] = [func.length(LocalityRecord.name)]
    if pin:
        squared_distance = build_squared_distance(LocalityRecord, pin)
        score *= case((squared_distance <= NEARBY_RADIUS_M**2, NEARBY_FACTOR), else_=1.0)
        tiebreakers = [squared_distance]
    return [score.desc(), *tiebreakers, col(LocalityRecord.id).asc()]


def find_rows(
    session: Session, name: str, pin: Point | None, row_count: int, *filters: ColumnElement[bool]
) -> list[LocalityRow]:
    """Return the best rows with a spelling that starts with `name`, or else sounds like it."""
    key = normalise_name(name)
    if not key:
        return []
    statement = select_rows().where(*filters).order_by(*build_order(key, pin)).limit(row_count)
    rows = read_rows(session, statement.where(match_prefix(key)))
    if not rows and (phonetic_key := build_phonetic_key(key)):
        rows = read_rows(session, statement.where(match_lexemes(f"'{phonetic_key}'")))
        return [row for row in rows if is_similar(key, row.search_keys)]
    return rows


def filter_by_state(rows: list[LocalityRow], state_names: set[str]) -> list[LocalityRow]:
    row_states = get_row_states(rows)
    return [row for row, name in zip(rows, row_states, strict=True) if name in state_names]


def find_rows_in_state(
    session: Session, name: str, qualifier: str, pin: Point | None
) -> list[LocalityRow]:
    state_names = find_state_names(qualifier)
    rows = find_rows(session, name, pin, MAX_STATE_CANDIDATE_COUNT) if state_names else []
    return filter_by_state(rows, state_names)


def find_largest_towns(session: Session, state_name: str) -> list[LocalityRow]:
    keys = [normalise_name(name) for name in list_town_names(state_name)[:MAX_RESULT_COUNT]]
    is_match = match_lexemes(" | ".join(f"'{key}'" for key in keys))
    rows = filter_by_state(read_rows(session, select_rows().where(is_match)), {state_name})
    return [row for key in keys for row in rows if row.search_keys[0] == key]


def find_rows_near_town(
    session: Session, name: str, qualifier: str, pin: Point | None
) -> list[LocalityRow]:
    towns = find_rows(session, qualifier, pin, MAX_QUALIFIER_TOWN_COUNT)
    if not towns:
        return []
    centres = [Point(town.lat, town.lng) for town in towns]
    filters = (build_radius_filter(LocalityRecord, centre, NEARBY_RADIUS_M) for centre in centres)
    return find_rows(session, name, centres[0], MAX_ROW_COUNT, or_(*filters))


def find_qualified_rows(
    session: Session, name: str, qualifier: str, pin: Point | None
) -> list[LocalityRow]:
    """Return the matches for `name` in the state, or else near the town, named `qualifier`."""
    return find_rows_in_state(session, name, qualifier, pin) or find_rows_near_town(
        session, name, qualifier, pin
    )


def find_city_by_whole_name(session: Session, name: str) -> list[LocalityRow]:
    key = normalise_name(name)
    if not key:
        return []
    is_match = match_lexemes(f"'{key}'") & (col(LocalityRecord.kind) == LocalityKind.CITY)
    return read_rows(session, select_rows().where(is_match).order_by(RADIUS_M.desc()).limit(1))


def split_trailing_words(name: str) -> list[tuple[str, str]]:
    """Return each way to read the last words of `name` as a qualifier without its comma."""
    words = name.split()
    counts = range(1, min(len(words) - 1, MAX_QUALIFIER_WORD_COUNT) + 1)
    return [(" ".join(words[:-count]), " ".join(words[-count:])) for count in counts]


def find_candidate_rows(
    session: Session, query: str, pin: Point | None
) -> Iterator[list[LocalityRow]]:
    """Yield the matches for each reading of `query`, from the most literal to the loosest."""
    if state_name := find_state_by_whole_name(query):
        yield find_largest_towns(session, state_name)
    name, *qualifiers = (part for part in query.split(",") if normalise_name(part))
    qualifiers = qualifiers[:MAX_QUALIFIER_COUNT]
    for qualifier in qualifiers:
        yield find_qualified_rows(session, name, qualifier, pin)
    yield find_rows(session, name, pin, MAX_ROW_COUNT)
    splits = split_trailing_words(name)
    for head, tail in splits:
        yield find_qualified_rows(session, head, tail, pin)
    # For a street or an unmapped area ("MG Road, Bengaluru"), its city is the nearest answer.
    for qualifier in qualifiers:
        yield find_rows(session, qualifier, pin, MAX_ROW_COUNT)
    for _, tail in splits:
        yield find_city_by_whole_name(session, tail)


def remove_repeated_labels(localities: list[ResolvedLocality]) -> list[ResolvedLocality]:
    """Keep the first of a city's areas with one name, since a user cannot tell them apart."""
    first_by_label: dict[object, ResolvedLocality] = {}
    for item in localities:
        label = (normalise_name(item.row.name), item.city_name) if item.city_name else item.row.id
        first_by_label.setdefault(label, item)
    return list(first_by_label.values())


def search_localities(session: Session, query: str, pin: Point | None) -> list[AddressedLocality]:
    """Return the best matches for `query`, favouring large localities and those near `pin`."""
    query = IGNORED_WORDS.sub("", query)
    if not normalise_name(query):
        return []
    rows = next(filter(None, find_candidate_rows(session, query, pin)), [])
    localities = remove_repeated_labels(resolve_localities(session, rows[:MAX_ROW_COUNT]))
    return [locality.to_response() for locality in localities[:MAX_RESULT_COUNT]]

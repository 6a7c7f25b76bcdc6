"""Reduces an `opening_hours` value, in OSM syntax or plain English, to one typical day."""

import re
from collections import Counter
from functools import lru_cache
from typing import NamedTuple

MINUTES_PER_HOUR = 60
MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR
NOON = 12 * MINUTES_PER_HOUR
# Hours that run further into the next day are a typing error (10:00-08:00 for 8 pm), unless they
# are a night shift.
LATEST_CLOSING = MINUTES_PER_DAY + 4 * MINUTES_PER_HOUR
EARLIEST_NIGHT_OPENING = 17 * MINUTES_PER_HOUR
MAX_NIGHT_DURATION = 14 * MINUTES_PER_HOUR
EARLIEST_BARE_MORNING_HOUR = 6

DAY_CODES = ("mo", "tu", "we", "th", "fr", "sa", "su")
DAY = r"\b(mo|tu|we|th|fr|sa|su)(?:n|e|es|d|dnes|u|ur|urs|i|t|tur)?(?:day)?s?\b"
TIME = r"(\d{1,2})(?:[:.]?(\d\d))?\s*(?:([ap])\.?m\b\.?)?"
RANGE_SEPARATOR = r"\s*(?:[-–—]|to|till)\s*"
DAY_RANGE_PATTERN = re.compile(f"{DAY}(?:{RANGE_SEPARATOR}{DAY})?")
TIME_RANGE_PATTERN = re.compile(rf"(?<![\d:.]){TIME}{RANGE_SEPARATOR}{TIME}(?![\d:])")
# Comments, and other spellings of times.
REPLACEMENT_BY_PATTERN = {
    re.compile(r'"[^"]*"'): "",
    re.compile(r"24\s*[/x*]\s*7|(?<![\d:-])24\s*(?:hours|hrs)"): "00:00-24:00",
    re.compile(r"(?:12\s*)?noon"): "12 pm",
    re.compile(r"(?:12\s*)?midnight"): "12 am",
}
# A semicolon, or a comma between one rule's times and the next rule's days.
RULE_SEPARATOR_PATTERN = re.compile(r";|(?:(?<=\d)|(?<=[ap]m)|(?<=off))\s*,\s*(?=[a-z])")
# Holidays and nth weekdays (Sa[2]) are exceptions, which do not change the typical day.
EXCEPTION_PATTERN = re.compile(r"^\s*[ps]h\s+(?!,)|\[")
OFF_PATTERN = re.compile(r"\b(?:off|closed)\b")


class Hours(NamedTuple):
    """Minutes after midnight; `closes_at` exceeds 1440 when it is on the next day."""

    opens_at: int
    closes_at: int


@lru_cache(maxsize=4096)
def parse_opening_hours(value: str) -> Hours | None:
    """Return the first opening and last closing that most weekdays share, or None if unknown."""
    text = value.lower()
    for pattern, replacement in REPLACEMENT_BY_PATTERN.items():
        text = pattern.sub(replacement, text)
    ranges_by_day: dict[int, list[Hours]] = {}
    days = set(range(len(DAY_CODES)))
    for rule in RULE_SEPARATOR_PATTERN.split(text):
        if EXCEPTION_PATTERN.search(rule):
            continue
        ranges = parse_time_ranges(rule)
        if ranges is None:
            return None
        if not ranges and not OFF_PATTERN.search(rule):
            continue
        # A rule with days replaces their hours; one without adds a shift to the previous rule.
        rule_days = parse_days(rule)
        days = rule_days or days
        for day in days:
            ranges_by_day[day] = ranges + ([] if rule_days else ranges_by_day.get(day, []))
    spans = [get_span(ranges) for _, ranges in sorted(ranges_by_day.items()) if ranges]
    return Counter(spans).most_common(1)[0][0] if spans else None


def parse_days(rule: str) -> set[int]:
    days: set[int] = set()
    for first_code, last_code in DAY_RANGE_PATTERN.findall(rule):
        first_index = DAY_CODES.index(first_code)
        day_count = (DAY_CODES.index(last_code or first_code) - first_index) % len(DAY_CODES) + 1
        days.update((first_index + offset) % len(DAY_CODES) for offset in range(day_count))
    return days


def parse_time_ranges(rule: str) -> list[Hours] | None:
    """Return the rule's time ranges, or None when a number in it is not part of a valid one."""
    if re.search(r"\d", TIME_RANGE_PATTERN.sub("", rule)):
        return None
    ranges = [parse_time_range(groups) for groups in TIME_RANGE_PATTERN.findall(rule)]
    return None if None in ranges else [hours for hours in ranges if hours]


def parse_time_range(groups: tuple[str, ...]) -> Hours | None:
    open_hour, open_minute, open_meridiem, close_hour, close_minute, close_meridiem = groups
    if close_meridiem == "p" and not open_meridiem and int(open_hour) < EARLIEST_BARE_MORNING_HOUR:
        open_meridiem = "p"
    opens_at = parse_time(open_hour, open_minute, open_meridiem)
    closes_at = parse_time(close_hour, close_minute, close_meridiem)
    if opens_at is None or closes_at is None or opens_at >= MINUTES_PER_DAY:
        return None
    if closes_at <= opens_at:
        # In "10-2" the 2 is more likely to be in the afternoon than at night.
        if not close_minute and not close_meridiem:
            return None
        closes_at += MINUTES_PER_DAY
    duration = closes_at - opens_at
    is_night_shift = opens_at >= EARLIEST_NIGHT_OPENING and duration <= MAX_NIGHT_DURATION
    is_valid = duration <= MINUTES_PER_DAY and (closes_at <= LATEST_CLOSING or is_night_shift)
    return Hours(opens_at, closes_at) if is_valid else None


def parse_time(hour: str, minute: str, meridiem: str) -> int | None:
    minutes = int(minute or 0)
    if minutes >= MINUTES_PER_HOUR:
        return None
    time = int(hour) * MINUTES_PER_HOUR + minutes
    if meridiem and int(hour) <= 12:
        return time % NOON + (NOON if meridiem == "p" else 0)
    return time


def get_span(ranges: list[Hours]) -> Hours:
    """Return the hours from the first opening to the last closing of one day's `ranges`."""
    first, *others = sorted(ranges)
    closes_at = max(hours.closes_at for hours in ranges)
    # "00:00-01:00,11:00-24:00" is one shift that runs past midnight.
    is_split_at_midnight = first.opens_at == 0 and closes_at >= MINUTES_PER_DAY - 1
    next_day_closes_at = first.closes_at + MINUTES_PER_DAY
    if is_split_at_midnight and next_day_closes_at <= LATEST_CLOSING:
        first, closes_at = others[0], next_day_closes_at
    return Hours(first.opens_at, min(closes_at, first.opens_at + MINUTES_PER_DAY))

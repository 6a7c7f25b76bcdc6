import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from mauka.importer.osm.opening_hours import parse_opening_hours

SEEDED = settings(derandomize=True, max_examples=300, deadline=None, database=None)
OPENING_TIMES = st.integers(0, 12 * 60)
CLOSING_TIMES = st.integers(13 * 60, 24 * 60 - 1)


def format_24_hour(minutes):
    return f"{minutes // 60 % 24:02}:{minutes % 60:02}"


def format_12_hour(minutes):
    return f"{minutes // 60 % 12 or 12}.{minutes % 60:02} {'AM' if minutes < 720 else 'PM'}"


@pytest.mark.parametrize(
    ("value", "opens_at_hour", "closes_at_hour"),
    [
        ("Mo-Su 12:00-01:00", 12, 25),
        ("06:00-00:00", 6, 24),
        ("Mo 20:00-26:00", 20, 26),
        ("10:00-14:00,17:00-21:00", 10, 21),
        ("24/7", 0, 24),
        ("Open 24 hours", 0, 24),
        ("10 am to 9 pm", 10, 21),
        ("4-10 pm", 16, 22),
        ("12 Noon to 3:30 PM, 7 PM to midnight", 12, 24),
        ("Monday to Saturday 9:30\u202fa.m. – 8\u202fp.m.", 9.5, 20),
        ("1000-2200", 10, 22),
        ("22:00-06:00", 22, 30),
        ("12:00-14:30; 18:00-22:30", 12, 22.5),
        ("00:00-00:30,07:00-15:30,16:00-24:00", 7, 24.5),
        ("Su 09:00-14:00; Mo-Sa 09:00-21:00", 9, 21),
        ("Mo-Fr 10:00-18:00, Sa 08:00-16:00", 10, 18),
        ("We-Mo 10:00-19:00; Tu 07:00-23:00", 10, 19),
        ("Mo-Sa 10:00-20:00; Su, PH off", 10, 20),
        ("Mo-Su 10:30-21:30; PH 08:00-23:00", 10.5, 21.5),
        ("08:00-21:00; Mo[-1] off", 8, 21),
    ],
)
def test_hours_are_parsed(value, opens_at_hour, closes_at_hour):
    assert parse_opening_hours(value) == (opens_at_hour * 60, closes_at_hour * 60)


@pytest.mark.parametrize(
    "value",
    [
        "",
        "NA",
        "Su off",
        "Mo-Su 10:00-08:00",
        "10-2",
        "09:00+",
        "10:75-21:00",
        "080-41215656",
        "11:00 to 16:00, 180:30 to 23:30",
        "10:00-21:00; Mo-Su off",
    ],
)
def test_hours_are_unknown(value):
    assert parse_opening_hours(value) is None


@SEEDED
@given(OPENING_TIMES, CLOSING_TIMES, st.sampled_from(["", "Mo-Su ", "Tu-Sa,PH ", "Mon - Fri "]))
def test_24_hour_range_round_trips(opens_at, closes_at, days):
    value = f"{days}{format_24_hour(opens_at)}-{format_24_hour(closes_at)}"
    assert parse_opening_hours(value) == (opens_at, closes_at)


@SEEDED
@given(OPENING_TIMES, CLOSING_TIMES)
def test_12_hour_range_round_trips(opens_at, closes_at):
    value = f"{format_12_hour(opens_at)} to {format_12_hour(closes_at)}"
    assert parse_opening_hours(value) == (opens_at, closes_at)


@SEEDED
@given(st.integers(5 * 60, 23 * 60), st.integers(24 * 60, 28 * 60))
def test_closing_after_midnight_is_on_the_next_day(opens_at, closes_at):
    value = f"{format_24_hour(opens_at)}-{format_24_hour(closes_at)}"
    assert parse_opening_hours(value) == (opens_at, closes_at)


TOKENS = st.sampled_from(["Mo", "Su", "-", ",", ";", " ", "off", "am", "pm", "24/7", '"', "PH"])
TIMES = st.builds("{}:{:02}".format, st.integers(0, 50), st.sampled_from([0, 30, 59, 60]))
RANGES = st.builds("{}-{} ".format, TIMES, TIMES)


@SEEDED
@given(st.one_of(st.text(), st.lists(st.one_of(TOKENS, RANGES), max_size=6).map("".join)))
def test_any_text_gives_unknown_or_a_span_of_at_most_a_day(value):
    hours = parse_opening_hours(value)
    assert hours is None or (
        0 <= hours.opens_at < 1440 and 0 < hours.closes_at - hours.opens_at <= 1440
    )

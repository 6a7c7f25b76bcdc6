import numpy as np
import pytest

from mauka.area.ages import get_age_shares
from mauka.area.profile import get_area_profile
from mauka.area.settlements import is_in_million_city
from mauka.area.state_grid import get_state_names, is_in_india
from mauka.area.states import load_states
from mauka.area.towns import load_towns
from mauka.geo import Point

BENGALURU = (12.974, 77.640)
PRAYAGRAJ = (25.456, 81.836)
BARIPADA = (21.938, 86.728)
BUNDELKHAND_FIELDS = (25.6, 78.3)

INDIAN_PINS = {
    "Amritsar": (31.634, 74.872, "IN-PB"),
    "Wagah border post": (31.6047, 74.5745, "IN-PB"),
    "Raxaul": (26.98, 84.85, "IN-BR"),
    "Agartala": (23.83, 91.28, "IN-TR"),
    "Jaigaon": (26.848, 89.375, "IN-WB"),
    "Rameswaram": (9.288, 79.313, "IN-TN"),
    "Marine Drive": (18.944, 72.823, "IN-MH"),
    "Srinagar": (34.08, 74.80, "IN-JK"),
    "Tawang": (27.586, 91.859, "IN-AR"),
    "Leh": (34.164, 77.585, "IN-LA"),
    "Gilgit": (35.92, 74.31, "IN-LA"),
    "Aksai Chin": (35.2, 79.5, "IN-LA"),
    "Minicoy": (8.28, 73.05, "IN-LD"),
    "Thar desert": (27.2, 70.3, "IN-RJ"),
    "Rann of Kutch": (24.1, 70.6, "IN-GJ"),
    "Hyderabad": (17.385, 78.487, "IN-TS"),
    "Noida": (28.57, 77.32, "IN-UP"),
    "Mayur Vihar": (28.605, 77.295, "IN-DL"),
    "Gurugram": (28.495, 77.089, "IN-HR"),
    "Bahadurgarh": (28.69, 76.93, "IN-HR"),
    "Mohali": (30.705, 76.718, "IN-PB"),
    "Daman": (20.414, 72.832, "IN-DH"),
    "Diu": (20.714, 70.982, "IN-DH"),
    "Mahe": (11.70, 75.535, "IN-PY"),
}
FOREIGN_PINS = {
    "Lahore": (31.52, 74.36),
    "Sialkot": (32.5, 74.53),
    "Kathmandu": (27.717, 85.324),
    "Birgunj": (27.01, 84.877),
    "Thimphu": (27.47, 89.64),
    "Dhaka": (23.81, 90.41),
    "Akhaura": (23.87, 91.21),
    "Jaffna": (9.66, 80.02),
    "sea off Mumbai": (18.9, 72.7),
    "Bay of Bengal": (15, 88),
    "South Pole": (-90, -180),
    "North Pole": (90, 180),
}


@pytest.mark.parametrize("name", INDIAN_PINS)
def test_pin_in_india_has_its_state(name):
    lat, lng, state_code = INDIAN_PINS[name]
    assert get_area_profile(Point(lat, lng)).state.code == state_code


@pytest.mark.parametrize("name", FOREIGN_PINS)
def test_pin_outside_india_has_no_profile(name):
    assert get_area_profile(Point(*FOREIGN_PINS[name])) is None


def test_points_are_tested_in_bulk():
    is_inside = is_in_india(np.array([12.974, 31.52, np.nan]), np.array([77.64, 74.36, np.nan]))
    assert is_inside.tolist() == [True, False, False]


def test_every_state_has_a_town_and_every_town_a_state():
    towns = load_towns()
    names = get_state_names([town.lat for town in towns], [town.lng for town in towns])
    assert set(names) == {state.name for state in load_states()}


@pytest.mark.parametrize(
    ("pin", "tier"),
    [
        (BENGALURU, "metro"),
        ((28.46, 77.03), "metro"),
        (PRAYAGRAJ, "tier2"),
        (BARIPADA, "tier3"),
        ((18.762, 73.863), "tier3"),
        (BUNDELKHAND_FIELDS, "rural"),
    ],
)
def test_tier_follows_the_class_of_the_town(pin, tier):
    assert get_area_profile(Point(*pin)).tier == tier


@pytest.mark.parametrize("field", ["cost_index", "spending_index"])
def test_index_rises_with_the_tier(field):
    pins = (BUNDELKHAND_FIELDS, BARIPADA, PRAYAGRAJ, BENGALURU)
    indexes = [getattr(get_area_profile(Point(*pin)), field) for pin in pins]
    assert indexes == sorted(set(indexes))


def test_cost_index_is_continuous_from_delhi_into_rural_uttar_pradesh():
    step_deg = 0.001
    cost_indexes = [
        get_area_profile(Point(28.6, lng)).cost_index for lng in np.arange(77.2, 78, step_deg)
    ]
    assert max(cost_indexes) - min(cost_indexes) > 0.6
    assert np.abs(np.diff(cost_indexes)).max() < 0.025


def test_million_city_is_told_from_a_smaller_town():
    assert is_in_million_city(Point(*BENGALURU))
    assert not is_in_million_city(Point(*BARIPADA))


def test_age_shares_sum_to_one():
    for lat, lng, _ in INDIAN_PINS.values():
        assert sum(get_age_shares(get_area_profile(Point(lat, lng))).values()) == pytest.approx(1)


def test_age_shares_are_older_than_the_census():
    area = get_area_profile(Point(*BENGALURU))
    shares = get_age_shares(area)
    assert shares["0-14"] < area.state.urban_age_shares[0] / 100
    assert shares["60+"] > area.state.urban_age_shares[-1] / 100


def test_countryside_has_more_children_than_a_city_of_its_state():
    bhopal = get_age_shares(get_area_profile(Point(23.234, 77.404)))
    assert get_age_shares(get_area_profile(Point(*BUNDELKHAND_FIELDS)))["0-14"] > bhopal["0-14"]

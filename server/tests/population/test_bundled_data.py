"""Scans of the seeded reference data. Seeding takes seconds, so the tests share one database."""

import numpy as np
import pytest
import tifffile
from fastapi.testclient import TestClient

from mauka.api.application import create_app
from mauka.area.state_grid import load_state_grid
from mauka.area.states import load_states
from mauka.bundled_files import POPULATION_GRID_PATH
from mauka.database import create_database_engine, create_temporary_database
from mauka.importer.reference_data import seed_reference_data
from mauka.settings import Settings, get_settings
from tests.builders import fetch_addresses

TOWN_PINS = {
    "Leh": (34.164, 77.585),
    "Kavaratti": (10.566, 72.642),
    "Port Blair": (11.623, 92.726),
    "Kanyakumari": (8.078, 77.541),
    "Aizawl": (23.727, 92.718),
    "Tawang": (27.586, 91.859),
    "Baripada": (21.938, 86.728),
}
EMPTY_PINS = {
    "fields in Bundelkhand": (25.6, 78.3),
    "Thar desert": (27.2, 70.3),
    "Kanha forest": (22.25, 80.75),
}


@pytest.fixture(scope="module")
def seeded_client():
    with create_temporary_database(get_settings().database_url) as url:
        engine = create_database_engine(url)
        seed_reference_data(engine)
        engine.dispose()
        with TestClient(create_app(Settings(database_url=url))) as client:
            yield client


def fetch_population(client, lat, lng):
    response = client.post("/scan", json={"lat": lat, "lng": lng, "radiusM": 1000})
    return response.json()["demographics"]["population"]


@pytest.mark.parametrize("name", TOWN_PINS)
def test_remote_town_has_people(seeded_client, name):
    assert fetch_population(seeded_client, *TOWN_PINS[name]) > 3000


@pytest.mark.parametrize("name", EMPTY_PINS)
def test_open_country_has_few_people(seeded_client, name):
    assert fetch_population(seeded_client, *EMPTY_PINS[name]) < 1000


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("Allahabad", "Prayagraj"),
        ("Prayagraj", "Prayagraj"),
        ("Bombay", "Mumbai"),
        ("Gurgaon", "Gurugram"),
        ("दिल्ली", "Delhi"),
        ("Baripada", "Baripada"),
    ],
)
def test_town_is_found_by_old_and_new_names(seeded_client, query, expected_name):
    localities = seeded_client.get("/localities", params={"query": query}).json()
    assert localities[0]["name"] == expected_name


@pytest.mark.parametrize(
    ("query", "expected_address"),
    [
        ("karnataka", "Bengaluru, Karnataka"),
        ("Orissa", "Bhubaneswar, Odisha"),
        ("बिहार", "Patna, Bihar"),
        ("Punjab, India", "Ludhiana, Punjab"),
    ],
)
def test_state_name_lists_its_largest_city_first(seeded_client, query, expected_address):
    assert fetch_addresses(seeded_client, query=query)[0] == expected_address


def test_each_state_holds_its_projected_population():
    people = tifffile.imread(POPULATION_GRID_PATH)
    outside_total, *state_totals = np.bincount(load_state_grid().ravel(), people.ravel())
    assert outside_total == 0
    assert state_totals == pytest.approx([s.population_2026 for s in load_states()], rel=0.02)

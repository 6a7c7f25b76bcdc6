import json

import pytest

from mauka.bundled_files import LOAN_TABLES_PATH
from mauka.loans.repository import replace_loan_tables
from mauka.loans.table_file import read_loan_table_file

LAKH = 100_000
BUNDLED_TABLES = read_loan_table_file(LOAN_TABLES_PATH)
SCHEMES = {scheme.id: scheme for scheme in BUNDLED_TABLES.schemes}
EXPECTED_BANDS = {
    "mudra-shishu": (0, 50_000),
    "mudra-kishor": (50_001, 5 * LAKH),
    "mudra-tarun": (5 * LAKH + 1, 10 * LAKH),
    "mudra-tarun-plus": (10 * LAKH + 1, 20 * LAKH),
    "pmegp": (0, 20 * LAKH),
    "stand-up-india": (10 * LAKH, 100 * LAKH),
    "pm-svanidhi": (0, 15_000),
    "pm-svanidhi-repeat": (15_001, 50_000),
    "ap-self-employment": (0, 5 * LAKH),
    "br-udyami": (0, 10 * LAKH),
    "gj-vajpayee-bankable": (0, 25 * LAKH),
    "ka-cmegp": (0, 10 * LAKH),
    "ka-udyogini": (0, 3 * LAKH),
    "kl-nano-unit-grant": (0, 10 * LAKH),
    "mh-cmegp": (0, 20 * LAKH),
    "mp-udyam-kranti": (LAKH, 25 * LAKH),
    "rj-yuva-swarojgar": (0, 350_000),
    "rj-vishwakarma-yuva": (0, 200 * LAKH),
    "tn-uyegp": (0, 15 * LAKH),
    "tn-needs": (10 * LAKH, 500 * LAKH),
    "ts-rajiv-yuva-vikasam": (0, 4 * LAKH),
    "up-cm-yuva": (0, 5 * LAKH),
    "up-mysy": (0, 10 * LAKH),
    "wb-bhabishyat": (0, 5 * LAKH),
}


def test_endpoint_returns_the_stored_table_in_order(client, session):
    replace_loan_tables(session, BUNDLED_TABLES, is_bundled=True)
    session.commit()
    assert client.get("/loan-tables").json() == json.loads(LOAN_TABLES_PATH.read_bytes())


def test_endpoint_without_a_table_names_the_command(client):
    response = client.get("/loan-tables")
    assert response.status_code == 503
    assert "seed-reference-data" in response.json()["message"]


def test_each_band_has_its_published_edges():
    assert {s.id: (s.min_amount, s.max_amount) for s in SCHEMES.values()} == EXPECTED_BANDS


@pytest.mark.parametrize(
    ("amount", "expected_ids"),
    [
        (50_000, ["mudra-shishu"]),
        (50_001, ["mudra-kishor"]),
        (5 * LAKH, ["mudra-kishor"]),
        (5 * LAKH + 1, ["mudra-tarun"]),
        (10 * LAKH, ["mudra-tarun"]),
        (10 * LAKH + 1, ["mudra-tarun-plus"]),
        (20 * LAKH, ["mudra-tarun-plus"]),
        (20 * LAKH + 1, []),
    ],
)
def test_mudra_bands_neither_overlap_nor_leave_gaps(amount, expected_ids):
    mudra_schemes = [scheme for scheme in SCHEMES.values() if scheme.id.startswith("mudra")]
    assert [s.id for s in mudra_schemes if s.min_amount <= amount <= s.max_amount] == expected_ids


def test_at_least_ten_states_have_a_scheme():
    assert len({scheme.state_code for scheme in SCHEMES.values()} - {None}) >= 10


def test_stand_up_india_has_ended():
    assert SCHEMES["stand-up-india"].status == "ended"


def test_scheme_that_is_not_open_has_a_status_note():
    assert all(scheme.status_note for scheme in SCHEMES.values() if scheme.status != "open")

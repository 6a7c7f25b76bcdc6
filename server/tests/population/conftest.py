import pytest
from sqlmodel import Session
from typer.testing import CliRunner

from mauka.__main__ import app
from mauka.area.profile import get_area_profile
from mauka.cli import import_population
from mauka.scan.demographics import estimate_population


@pytest.fixture
def run_import(engine, monkeypatch):
    monkeypatch.setattr(import_population, "create_cli_engine", lambda: engine)
    return lambda *arguments: (
        CliRunner()
        .invoke(app, ["import-population", *map(str, arguments)], catch_exceptions=False)
        .output
    )


@pytest.fixture
def estimate_at(engine):
    def estimate_around(pin, radius_m=3000, buffer_m=600):
        area = get_area_profile(pin.lat, pin.lng)
        with Session(engine) as session:
            return estimate_population(session, area, pin.lat, pin.lng, radius_m, buffer_m)

    return estimate_around

from functools import partial

import pytest
from sqlmodel import Session

from mauka.area.profile import get_area_profile
from mauka.scan.demographics import estimate_population


@pytest.fixture
def run_import(run_command):
    return partial(run_command, "import-population")


@pytest.fixture
def estimate_residents(engine):
    def estimate_in_circle(pin, radius_m=3000, buffer_m=600):
        area = get_area_profile(pin)
        with Session(engine) as session:
            return estimate_population(session, area, pin, radius_m, buffer_m)

    return estimate_in_circle

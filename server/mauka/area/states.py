"""India's states and union territories, with their census and survey figures."""

import csv
from dataclasses import dataclass
from functools import cache

from mauka.bundled_files import ALTERNATE_NAME_SEPARATOR, STATES_PATH

AGE_BANDS = ("0-14", "15-24", "25-34", "35-44", "45-59", "60+")


@dataclass(frozen=True)
class State:
    """Spending is rupees per person per month. Age shares are 2011 percentages of AGE_BANDS."""

    code: str
    name: str
    alternate_names: tuple[str, ...]
    population_2011: int
    population_2026: int
    rural_spending: int
    urban_spending: int
    rural_age_shares: tuple[float, ...]
    urban_age_shares: tuple[float, ...]

    @property
    def growth_since_2011(self) -> float:
        return self.population_2026 / self.population_2011


@cache
def load_states() -> tuple[State, ...]:
    """Return the states in file order. The state grid stores a state's index here plus one."""
    with STATES_PATH.open(encoding="utf-8", newline="") as file:
        return tuple(parse_state(row) for row in csv.DictReader(file))


def parse_state(row: dict[str, str]) -> State:
    return State(
        code=row["code"],
        name=row["name"],
        alternate_names=tuple(row["alternate_names"].split(ALTERNATE_NAME_SEPARATOR)),
        population_2011=int(row["population_2011"]),
        population_2026=int(row["population_2026"]),
        rural_spending=int(row["rural_spending"]),
        urban_spending=int(row["urban_spending"]),
        rural_age_shares=tuple(float(row[f"rural_{band}"]) for band in AGE_BANDS),
        urban_age_shares=tuple(float(row[f"urban_{band}"]) for band in AGE_BANDS),
    )

"""Paths of the data files that ship with the server. docs/population.md gives their sources."""

from pathlib import Path

DATA_DIRECTORY = Path(__file__).parents[1] / "data"
STATES_PATH = DATA_DIRECTORY / "states.csv"
TOWNS_PATH = DATA_DIRECTORY / "towns.csv"
STATE_GRID_PATH = DATA_DIRECTORY / "state_grid.tif"
POPULATION_GRID_PATH = DATA_DIRECTORY / "population_grid.tif"
LOAN_TABLES_PATH = DATA_DIRECTORY / "loan_tables.json"

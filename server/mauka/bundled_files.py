"""Paths of the data files that ship with the server. docs/ gives their sources."""

from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"
STATES_PATH = DATA_DIRECTORY / "states.csv"
TOWNS_PATH = DATA_DIRECTORY / "towns.csv"
STATE_GRID_PATH = DATA_DIRECTORY / "state_grid.tif"
POPULATION_GRID_PATH = DATA_DIRECTORY / "population_grid.tif"
LOAN_TABLES_PATH = DATA_DIRECTORY / "loan_tables.json"
BRANDS_PATH = DATA_DIRECTORY / "brands.json"

# Separates the values of the `alternate_names` column in the CSV files.
ALTERNATE_NAME_SEPARATOR = "|"

"""Builds the bundled towns, state grid and population grid. See docs/population.md."""

from pathlib import Path
from typing import Any

import numpy as np
import tifffile
import typer
from numpy.typing import NDArray

from mauka.area.grid import CELL_SIZE_DEG, GRID_NORTH, GRID_WEST, get_cell_indexes
from mauka.area.state_grid import OUTSIDE_INDIA
from mauka.bundled_files import POPULATION_GRID_PATH, STATE_GRID_PATH, TOWNS_PATH
from mauka.geo import FloatArray
from scripts.build_population_grid import packages, territory
from scripts.build_population_grid.people import build_population_grid
from scripts.build_population_grid.state_outlines import parse_state_outlines
from scripts.build_population_grid.towns import build_towns, write_towns

# A version header, then: a geographic model, cells as areas, and EPSG:4326.
GEO_KEYS = (1, 1, 0, 3, 1024, 0, 1, 2, 1025, 0, 1, 1, 2048, 0, 1, 4326)

# Far finer than the model's error, and it halves the file.
QUANTISATION_STEP = 0.08


def quantise_counts(people: FloatArray) -> NDArray[np.uint32]:
    """Round to whole people on a logarithmic scale."""
    steps = np.rint(np.log1p(people) / QUANTISATION_STEP)
    counts: NDArray[np.uint32] = np.rint(np.expm1(steps * QUANTISATION_STEP)).astype(np.uint32)
    return counts


def write_geotiff(grid: NDArray[Any], output_path: Path) -> None:
    tags: list[Any] = [
        ("ModelPixelScaleTag", "d", 3, (CELL_SIZE_DEG, CELL_SIZE_DEG, 0)),
        ("ModelTiepointTag", "d", 6, (0, 0, 0, GRID_WEST, GRID_NORTH, 0)),
        ("GeoKeyDirectoryTag", "H", len(GEO_KEYS), GEO_KEYS),
    ]
    tifffile.imwrite(
        output_path,
        grid,
        compression="zlib",
        compressionargs={"level": 9},
        predictor=True,
        metadata=None,
        extratags=tags,
    )


def build_bundled_files(package_directory: Path) -> None:
    """Build the bundled files from the npm tarballs in PACKAGE_DIRECTORY."""
    outlines = parse_state_outlines(packages.read_state_map(package_directory))
    countries = packages.read_countries(package_directory, "coastline")
    state_grid = territory.build_state_grid(outlines, countries)
    land = packages.read_countries(package_directory, "land")[packages.INDIA]

    post_offices = packages.read_post_offices(package_directory)
    counted_towns = packages.read_counted_towns(package_directory)
    towns = build_towns(
        counted_towns, packages.read_uncounted_towns(package_directory), post_offices
    )
    towns = towns[state_grid[get_cell_indexes(towns.lat, towns.lng)] != OUTSIDE_INDIA]
    post_offices["state"] = territory.get_state_numbers(post_offices.admin1)
    towns["state"] = territory.get_state_numbers(towns.admin1)
    territory.correct_border_towns(state_grid, towns, post_offices)

    people = build_population_grid(
        towns, post_offices, state_grid, territory.build_land_shares(land)
    )
    write_towns(towns, TOWNS_PATH)
    write_geotiff(state_grid, STATE_GRID_PATH)
    write_geotiff(quantise_counts(people), POPULATION_GRID_PATH)
    print(f"Wrote {len(towns):,} towns and a grid of {people.sum():,.0f} people.")


if __name__ == "__main__":
    typer.run(build_bundled_files)

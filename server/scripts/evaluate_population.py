"""Measures the scan's population estimate against ward populations.

Usage: python -m scripts.evaluate_population DATA_DIRECTORY

DATA_DIRECTORY/wards holds one GeoJSON file per city, whose polygons have a `population` at
about the 2011 level. The estimates come from the grid in the DATABASE_URL database.
"""

import json
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import shapely
import typer
from numpy.typing import NDArray
from shapely.geometry import shape
from sqlmodel import Session

from mauka.area.profile import get_area_profile
from mauka.database import create_configured_engine
from mauka.geo import FloatArray, Point
from mauka.scan.demographics import estimate_population, get_population_source

RADII_M = (500, 1000, 2000, 3000)
PIN_COUNT = 500
RANDOM_SEED = 1
# The wards give no figure for a circle that lies partly outside them.
MIN_WARD_COVERAGE = 0.9


@dataclass(frozen=True)
class City:
    """Wards in metres east and north of `origin`."""

    origin: Point
    wards: NDArray[np.object_]
    populations: FloatArray


def read_city(path: Path) -> City:
    features = json.loads(path.read_bytes())["features"]
    features = [feature for feature in features if feature["properties"]["population"]]
    wards = np.array([shape(feature["geometry"]) for feature in features])
    west, south, east, north = shapely.total_bounds(wards)
    origin = Point((south + north) / 2, (west + east) / 2)
    projected = shapely.transform(wards, lambda xy: np.column_stack(origin.to_offset(*xy.T[::-1])))
    populations = np.array([feature["properties"]["population"] for feature in features], float)
    return City(origin, shapely.make_valid(projected), populations)


def sample_pins(city: City) -> list[shapely.Point]:
    """Draw pins where people live: a ward by its population, then evenly within it."""
    generator = np.random.default_rng(RANDOM_SEED)
    wards = generator.choice(city.wards, PIN_COUNT, p=city.populations / city.populations.sum())
    return [sample_point(ward, generator) for ward in wards]


def sample_point(ward: shapely.Geometry, generator: np.random.Generator) -> shapely.Point:
    while True:
        point = shapely.Point(generator.uniform(ward.bounds[:2], ward.bounds[2:]))
        if ward.contains(point):
            return point


def count_ward_residents(city: City, pin: shapely.Point, radius_m: int) -> float | None:
    """Spread people evenly within each ward. Return None if the wards miss part of the circle."""
    circle = pin.buffer(radius_m)
    is_near = shapely.intersects(circle, city.wards)
    areas = shapely.area(shapely.intersection(city.wards[is_near], circle))
    if areas.sum() < MIN_WARD_COVERAGE * circle.area:
        return None
    return float(np.sum(city.populations[is_near] * areas / shapely.area(city.wards[is_near])))


def compare_estimates(session: Session, city: City, radius_m: int) -> FloatArray:
    """Return a row per pin: the estimate, its minimum and its maximum over the ward figure."""
    ratios = []
    for offset in sample_pins(city):
        pin = Point(*city.origin.to_lat_lng(offset.x, offset.y))
        area = get_area_profile(pin)
        ward_residents = count_ward_residents(city, offset, radius_m)
        if area is None or ward_residents is None:
            continue
        people = estimate_population(session, area, pin, radius_m, 0).demographics
        estimates = [people.population, people.population_min, people.population_max]
        ratios.append(np.divide(estimates, ward_residents * area.state.growth_since_2011))
    return np.array(ratios).reshape(-1, 3)


def format_row(name: str, radius_m: int, ratios: FloatArray) -> str:
    estimates, minimums, maximums = ratios.T
    return (
        f"| {name} | {radius_m / 1000:g} km | {len(ratios)} "
        f"| {np.median(np.abs(estimates - 1)):.0%} | {np.median(estimates):.2f} "
        f"| {np.mean((minimums <= 1) & (maximums >= 1)):.0%} |"
    )


def evaluate_population(data_directory: Path) -> None:
    """Print the error of the loaded population grid against DATA_DIRECTORY/wards/*.geojson."""
    paths = sorted((data_directory / "wards").glob("*.geojson"))
    if not paths:
        raise SystemExit(f"{data_directory / 'wards'} holds no .geojson file.")
    cities = {path.stem: read_city(path) for path in paths}
    with Session(create_configured_engine()) as session:
        source = get_population_source(session)
        if source is None:
            raise SystemExit("No population grid is loaded. Run seed-reference-data.")
        print(f"Population source: {source}\n")
        print("| City | Radius | Pins | Median error | Median ratio | Range holds ward figure |")
        print("|---|---|---|---|---|---|")
        for radius_m in RADII_M:
            ratios = {
                name: compare_estimates(session, city, radius_m) for name, city in cities.items()
            }
            ratios["all"] = np.concatenate(list(ratios.values()))
            for name, city_ratios in ratios.items():
                print(format_row(name, radius_m, city_ratios))


if __name__ == "__main__":
    typer.run(evaluate_population)

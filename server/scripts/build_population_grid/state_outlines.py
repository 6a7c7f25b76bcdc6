"""Converts the SVG map of India's states to polygons in longitude and latitude."""

import re
from xml.etree import ElementTree

import numpy as np
import shapely

from mauka.geo import FloatArray

# The map is a Mercator projection of India's official extent.
MAP_WEST, MAP_NORTH, MAP_EAST, MAP_SOUTH = 68.18401, 37.084109, 97.418146, 6.753659
MAP_WIDTH, MAP_HEIGHT = 611.86, 695.70181
# The map has the codes and territories of 2014.
CURRENT_CODES = {"CT": "CG", "DN": "DH", "OR": "OD", "TG": "TS", "UT": "UK"}
# The map draws Daman and Diu on the wrong land; `correct_border_towns` restores them.
MISPLACED_CODE = "DD"
# Ladakh is the part of the former Jammu and Kashmir beyond the Great Himalayan range.
LADAKH_EXTENT = shapely.from_wkt(
    "POLYGON ((72 35.3, 74.1 35.1, 74.6 34.85, 75.3 34.6, 75.45 34.28, 75.85 33.95, 76.25 33.7, "
    "76.55 33.35, 76.8 33.1, 76.8 32, 81 32, 81 38, 72 38, 72 35.3))"
)


def parse_state_outlines(svg: str) -> dict[str, shapely.Geometry]:
    """Return each state's outline by ISO 3166-2 code."""
    outlines: dict[str, shapely.Geometry] = {}
    for path in ElementTree.fromstring(svg):
        map_code = path.attrib["id"].upper()
        if map_code == MISPLACED_CODE:
            continue
        code = f"IN-{CURRENT_CODES.get(map_code, map_code)}"
        rings = [unproject_points(ring) for ring in parse_rings(path.attrib["d"]) if len(ring) > 3]
        outlines[code] = shapely.union_all([shapely.Polygon(ring).buffer(0) for ring in rings])
    outlines["IN-LA"] = outlines["IN-JK"] & LADAKH_EXTENT
    outlines["IN-JK"] -= LADAKH_EXTENT
    return outlines


def parse_rings(path_data: str) -> list[FloatArray]:
    """Parse SVG path data that has only move, line and close commands."""
    rings: list[FloatArray] = []
    position = np.zeros(2)
    for command, arguments in re.findall(r"([MLmlz])([^MLmlz]*)", path_data):
        if command == "z":
            position = rings[-1][0]
            continue
        points = np.array([pair.split(",") for pair in arguments.split()], np.float64)
        if command.islower():
            points = position + points.cumsum(axis=0)
        position = points[-1]
        rings.append(points if command in "Mm" else np.vstack([rings.pop(), points]))
    return rings


def unproject_points(points: FloatArray) -> FloatArray:
    top, bottom = np.arcsinh(np.tan(np.radians([MAP_NORTH, MAP_SOUTH])))
    lngs = MAP_WEST + points[:, 0] / MAP_WIDTH * (MAP_EAST - MAP_WEST)
    lats = np.degrees(np.arctan(np.sinh(top + points[:, 1] / MAP_HEIGHT * (bottom - top))))
    return np.column_stack([lngs, lats])

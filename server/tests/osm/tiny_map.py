"""Builds tiny OSM XML maps. Positions are metres east and north of ORIGIN."""

import itertools
from dataclasses import dataclass
from xml.sax.saxutils import quoteattr

from mauka.geo import Point

ORIGIN = Point(12.974, 77.640)
DEFAULT_DATE = "2026-03-01"
FIRST_GENERATED_ID = 1000


@dataclass
class MapObject:
    element: str
    tags: dict
    east_m: float = 0
    north_m: float = 0
    side_m: float = 0
    id: int | None = None
    origin: Point = ORIGIN


def parse_tags(text):
    """Parse "shop=bakery|name=Iyengar"."""
    return dict(item.split("=", 1) for item in text.split("|"))


def build_node(tags, east_m=0, north_m=0, **fields):
    return MapObject("node", parse_tags(tags), east_m, north_m, **fields)


def build_outline(tags, side_m, east_m=0, north_m=0, element="way", **fields):
    """A square: a closed way, or with element="relation" a multipolygon."""
    return MapObject(element, parse_tags(tags), east_m, north_m, side_m, **fields)


def format_map(objects, date=DEFAULT_DATE, header="", footer=""):
    """`header` and `footer` are XML to put before and after the objects."""
    lines = {"node": [], "way": [], "relation": []}
    ids = itertools.count(FIRST_GENERATED_ID)
    timestamp = f' timestamp="{date}T10:00:00Z"' if date else ""

    def add_element(element, body="", attributes="", object_id=None):
        object_id = object_id or next(ids)
        start_tag = f'<{element} id="{object_id}"{timestamp}{attributes}>'
        lines[element].append(f"{start_tag}{body}</{element}>")
        return object_id

    def format_position(item, east_m=0, north_m=0):
        lat, lng = item.origin.to_lat_lng(item.east_m + east_m, item.north_m + north_m)
        return f' lat="{lat:.7f}" lon="{lng:.7f}"'

    for item in objects:
        tags = "".join(f"<tag k={quoteattr(k)} v={quoteattr(v)}/>" for k, v in item.tags.items())
        if item.element == "node":
            add_element("node", tags, format_position(item), item.id)
            continue
        half_m = item.side_m / 2
        corners = [(-half_m, -half_m), (half_m, -half_m), (half_m, half_m), (-half_m, half_m)]
        node_ids = [add_element("node", "", format_position(item, *corner)) for corner in corners]
        references = "".join(f'<nd ref="{node_id}"/>' for node_id in [*node_ids, node_ids[0]])
        if item.element == "way":
            add_element("way", references + tags, object_id=item.id)
        else:
            member = f'<member type="way" ref="{add_element("way", references)}" role="outer"/>'
            body = f'{member}<tag k="type" v="multipolygon"/>{tags}'
            add_element("relation", body, object_id=item.id)

    elements = itertools.chain.from_iterable(lines.values())
    prolog = ['<?xml version="1.0" encoding="UTF-8"?>', '<osm version="0.6">', header]
    return "\n".join([*prolog, *elements, footer, "</osm>"])

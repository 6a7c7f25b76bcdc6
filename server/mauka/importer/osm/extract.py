"""Reads an OSM file into the shops, POIs and localities that it holds."""

from collections.abc import Callable
from contextlib import ExitStack
from dataclasses import dataclass, field
from datetime import date
from pathlib import Path

from mauka.enums import LocalityKind, PoiKind
from mauka.errors import CommandError
from mauka.importer.osm.features import Site, SkipCounts, Tags, iterate_features
from mauka.importer.osm.footprint import CellRun, find_covered_runs
from mauka.importer.osm.layers import start_layer_read
from mauka.importer.osm.localities import LocalityPlace, build_locality
from mauka.importer.osm.merging import merge_localities, merge_pois, merge_shops
from mauka.importer.osm.pois import KIND_BY_TYPE, PoiPlace, build_poi, build_supplier
from mauka.importer.osm.selection import build_feature_filter
from mauka.importer.osm.shops import ShopPlace, build_shop
from mauka.importer.osm.tags import get_name_words

# In the order in which their reads finish.
STEP_BY_LAYER = {
    "points": "Reading nodes",
    "lines": "Reading open ways",
    "multipolygons": "Reading outlines",
}
MERGE_STEP = "Merging duplicates"
READ_STEP_COUNT = len(STEP_BY_LAYER) + 1


@dataclass
class Extract:
    """`data_date` is the last edit of any selected object; None in a file without timestamps."""

    shops: list[ShopPlace] = field(default_factory=list)
    pois: list[PoiPlace] = field(default_factory=list)
    localities: list[LocalityPlace] = field(default_factory=list)
    covered_runs: list[CellRun] = field(default_factory=list)
    data_date: date | None = None
    duplicate_count: int = 0
    skip_counts: SkipCounts = field(default_factory=SkipCounts)

    @property
    def place_count(self) -> int:
        return len(self.shops) + len(self.pois) + len(self.localities)


def read_extract(path: Path, report_step: Callable[[str], None]) -> Extract:
    """Read the file at `path`. Raises CommandError if it is unreadable or has no place in India."""
    extract = Extract()
    where = build_feature_filter()
    with ExitStack() as stack:
        receivers = [
            (step, stack.enter_context(start_layer_read(path, layer_name, where)))
            for layer_name, step in STEP_BY_LAYER.items()
        ]
        for step, receive_layer in receivers:
            report_step(step)
            layer = receive_layer()
            for site, tags in iterate_features(layer, extract.skip_counts):
                add_places(extract, site, tags)
            dates = filter(None, (extract.data_date, layer.last_edit_date))
            extract.data_date = max(dates, default=None)
    # The last read, of the outlines, visits every way.
    extract.skip_counts.missing_nodes += layer.discarded_way_count
    if not extract.place_count:
        raise CommandError(f"{path.name} holds no shop, point of interest or locality in India.")
    report_step(MERGE_STEP)
    extract.covered_runs = find_covered_runs(get_coverage_sites(extract), layer.header_box)
    merge_duplicates(extract)
    return extract


def add_places(extract: Extract, site: Site, tags: Tags) -> None:
    name_words = get_name_words(tags)
    shop = build_shop(site, tags, name_words)
    if shop:
        extract.shops.append(shop)
    # A tuition centre that is tagged as a school is a shop alone; a hospital's pharmacy is both.
    if (not shop or shop.is_closed or "building" in tags or "shop" in tags) and (
        poi := build_poi(site, tags, name_words)
    ):
        extract.pois.append(poi)
    if supplier := build_supplier(site, tags, name_words):
        extract.pois.append(supplier)
    if "place" in tags and (locality := build_locality(site, tags, name_words)):
        extract.localities.append(locality)


def get_coverage_sites(extract: Extract) -> list[Site]:
    """Return the sites that show where the extract has data.

    Stops and cities are the last resort, since routes and boundaries bring them in from outside.
    """
    large_kinds = (LocalityKind.CITY, LocalityKind.TOWN)
    local_sites = [
        *(shop.site for shop in extract.shops),
        *(poi.site for poi in extract.pois if KIND_BY_TYPE[poi.type] is not PoiKind.TRANSIT),
        *(locality.site for locality in extract.localities if locality.kind not in large_kinds),
    ]
    return local_sites or [poi.site for poi in extract.pois] + [
        locality.site for locality in extract.localities
    ]


def merge_duplicates(extract: Extract) -> None:
    object_count = extract.place_count
    extract.shops = merge_shops(extract.shops)
    extract.pois = merge_pois(extract.pois)
    extract.localities = merge_localities(extract.localities)
    extract.duplicate_count = object_count - extract.place_count

"""Reads an OSM file into the shops, POIs and localities that it holds."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date
from pathlib import Path

from mauka.enums import LocalityKind, PoiKind
from mauka.errors import CommandError
from mauka.importer.osm.coverage import CellRun, find_covered_runs
from mauka.importer.osm.features import Site, SkipCounts, Tags, iterate_features
from mauka.importer.osm.layers import Layer, start_layer_read
from mauka.importer.osm.localities import LocalityPlace, build_locality
from mauka.importer.osm.merging import merge_localities, merge_pois, merge_shops
from mauka.importer.osm.pois import KIND_BY_TYPE, PoiPlace, build_poi, build_supplier
from mauka.importer.osm.selection import build_feature_filter
from mauka.importer.osm.shops import ShopPlace, build_shop
from mauka.importer.osm.tags import get_name_words

READ_STEP_COUNT = 4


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
    with (
        start_layer_read(path, "multipolygons", where) as receive_outlines,
        start_layer_read(path, "points", where) as receive_nodes,
        start_layer_read(path, "lines", where) as receive_open_ways,
    ):
        report_step("Reading nodes")
        # SciPy would load these on first use, but this process is idle now.
        import scipy.ndimage
        import scipy.spatial  # noqa: F401

        add_layer(extract, receive_nodes())
        report_step("Reading open ways")
        add_layer(extract, receive_open_ways())
        report_step("Reading outlines")
        outlines = receive_outlines()
    add_layer(extract, outlines)
    # The read of the outlines visits every way, so its count includes the open ones.
    extract.skip_counts.missing_nodes += outlines.discarded_way_count
    if not extract.place_count:
        raise CommandError(f"{path.name} holds no shop, point of interest or locality in India.")
    report_step("Merging duplicates")
    extract.covered_runs = find_covered_runs(get_coverage_sites(extract), outlines.header_box)
    merge_duplicates(extract)
    return extract


def add_layer(extract: Extract, layer: Layer) -> None:
    for site, tags in iterate_features(layer, extract.skip_counts):
        add_places(extract, site, tags)
    extract.data_date = max(filter(None, (extract.data_date, layer.last_edit_date)), default=None)


def add_places(extract: Extract, site: Site, tags: Tags) -> None:
    name_words = get_name_words(tags)
    shop = build_shop(site, tags, name_words)
    if shop:
        extract.shops.append(shop)
    # A tuition centre tagged as a school is a shop alone. A shop in a block of flats is both.
    can_be_poi = (
        not shop or shop.is_closed or "shop" in tags or tags.get("building") == "apartments"
    )
    if can_be_poi and (poi := build_poi(site, tags, name_words)):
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
    all_sites = (*(poi.site for poi in extract.pois), *(item.site for item in extract.localities))
    return local_sites or list(all_sites)


def merge_duplicates(extract: Extract) -> None:
    object_count = extract.place_count
    extract.shops = merge_shops(extract.shops)
    extract.pois = merge_pois(extract.pois)
    extract.localities = merge_localities(extract.localities)
    extract.duplicate_count = object_count - extract.place_count

"""Merges and corrects the GeoNames town lists."""

import re
import unicodedata
from difflib import SequenceMatcher
from pathlib import Path

import numpy as np
import pandas as pd
from scipy.spatial import KDTree

from mauka.bundled_files import ALTERNATE_NAME_SEPARATOR
from mauka.enums import AreaTier, LocalityKind
from mauka.localities.search_keys import normalise_name

CORRECTIONS_PATH = Path(__file__).with_name("town_corrections.csv")
MISSING_TOWNS_PATH = Path(__file__).with_name("missing_towns.csv")
OUTPUT_COLUMNS = ["name", "kind", "tier", "lat", "lng", "population", "alternate_names"]

MIN_CITY_POPULATION = 100_000
MIN_TOWN_POPULATION = 10_000
# For a town without a count: about the medians of the counted towns of each sort.
HEAD_OFFICE_TOWN_POPULATION = 85_000
UNCOUNTED_TOWN_POPULATION = 9_000
# Post office coordinates are often a district's centre, so they only tell namesakes apart.
HEAD_OFFICE_SEARCH_DEG = 0.6
# Two entries are one town when they are this near, or within the second distance and named alike.
SAME_SITE_DEG, SAME_NAME_DEG = 0.012, 0.1
MIN_NAME_SIMILARITY = 0.8
# Capitalised English spellings and Indian scripts; not airport codes or machine transliterations.
USEFUL_NAME = re.compile(r"[A-Z][a-z][A-Za-z .-]+|[\u0900-\u0d7f][\u0900-\u0d7f\u200c\u200d ]+")
SUBURB_FEATURE_CODE = "PPLX"


def build_towns(
    counted: pd.DataFrame, uncounted: pd.DataFrame, post_offices: pd.DataFrame
) -> pd.DataFrame:
    """Return one row per town, with OUTPUT_COLUMNS and `admin1`."""
    missing = pd.read_csv(MISSING_TOWNS_PATH).assign(is_corrected=True)
    listed = pd.concat([apply_corrections(counted), missing])
    listed = listed.sort_values("population", ascending=False, kind="stable")
    towns = pd.concat([listed, uncounted], ignore_index=True)
    towns["is_corrected"] = towns.is_corrected.notna()
    towns["name"] = towns["name"].map(strip_accents)
    towns["alternate_names"] = towns.alternate_names.fillna("").map(select_useful_names)
    towns = merge_duplicates(towns)
    is_uncounted = towns.population.isna()
    towns.loc[is_uncounted, "population"] = estimate_populations(towns[is_uncounted], post_offices)
    return classify_towns(towns.astype({"population": int, "admin1": int}))


def apply_corrections(counted: pd.DataFrame) -> pd.DataFrame:
    towns = counted.set_index("geoname_id")
    towns["alternate_names"] = towns["name"] + "," + towns.alternate_names
    towns["population"] = towns.population.replace(0, np.nan)
    towns["kind"] = towns.feature_code.map({SUBURB_FEATURE_CODE: LocalityKind.SUBURB})
    corrections = pd.read_csv(CORRECTIONS_PATH, index_col="geoname_id").assign(is_corrected=True)
    return corrections.combine_first(towns)


def strip_accents(name: str) -> str:
    return unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()


def select_useful_names(alternate_names: str) -> list[str]:
    return [name for name in alternate_names.split(",") if USEFUL_NAME.fullmatch(name)]


def are_names_alike(first_name: str, second_name: str) -> bool:
    matcher = SequenceMatcher(None, normalise_name(first_name), normalise_name(second_name))
    return matcher.ratio() >= MIN_NAME_SIMILARITY


def merge_duplicates(towns: pd.DataFrame) -> pd.DataFrame:
    """Drop each uncorrected row that repeats an earlier one, which takes over its name."""
    rows = list(towns.itertuples())
    duplicate_indexes = set()
    for kept_index, index in sorted(KDTree(towns[["lat", "lng"]]).query_pairs(SAME_NAME_DEG)):
        kept, town = rows[kept_index], rows[index]
        if town.is_corrected or kept_index in duplicate_indexes:
            continue
        is_same_site = np.hypot(kept.lat - town.lat, kept.lng - town.lng) < SAME_SITE_DEG
        kept_names = [kept.name, *kept.alternate_names]
        if is_same_site or any(are_names_alike(town.name, name) for name in kept_names):
            kept.alternate_names.extend([town.name, *town.alternate_names])
            duplicate_indexes.add(index)
    return towns.drop(index=list(duplicate_indexes))


def estimate_populations(towns: pd.DataFrame, post_offices: pd.DataFrame) -> list[int]:
    """A head post office marks a district's main town."""
    head_offices = post_offices[post_offices["name"].str.endswith(" H.O")]
    head_names = head_offices["name"].str.removesuffix(" H.O").to_numpy()
    tree = KDTree(head_offices[["lat", "lng"]])
    nearby_indexes = tree.query_ball_point(towns[["lat", "lng"]], HEAD_OFFICE_SEARCH_DEG)
    return [
        HEAD_OFFICE_TOWN_POPULATION
        if normalise_name(name) in map(normalise_name, head_names[indexes])
        else UNCOUNTED_TOWN_POPULATION
        for name, indexes in zip(towns["name"], nearby_indexes, strict=True)
    ]


def classify_towns(towns: pd.DataFrame) -> pd.DataFrame:
    """Fill in the kinds and tiers that the corrections leave open."""
    is_city = towns.population >= MIN_CITY_POPULATION
    is_town = towns.population >= MIN_TOWN_POPULATION
    kinds = np.select(
        [is_city, is_town], [LocalityKind.CITY, LocalityKind.TOWN], LocalityKind.VILLAGE
    )
    tiers = np.where(is_town, AreaTier.TIER3, AreaTier.RURAL)
    return towns.assign(
        kind=towns.kind.where(towns.kind.notna(), kinds),
        tier=towns.tier.where(towns.tier.notna(), tiers),
    )


def write_towns(towns: pd.DataFrame, output_path: Path) -> None:
    alternate_names = [
        ALTERNATE_NAME_SEPARATOR.join(sorted(set(town.alternate_names) - {town.name}))
        for town in towns.itertuples()
    ]
    table = towns.assign(alternate_names=alternate_names)[OUTPUT_COLUMNS].round(4)
    table.to_csv(output_path, index=False, lineterminator="\n")

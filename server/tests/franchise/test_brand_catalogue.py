import re
from pathlib import Path

import pytest
from sqlmodel import select

from mauka.franchise.catalogue import load_catalogue, seed_brands
from mauka.importer.osm.brands import find_brand_id
from mauka.importer.osm.tags import normalise_words
from mauka.tables.brands import Brand

IDEA_DIRECTORY = Path(__file__).parents[3] / "src/domain/ideas/catalogue"
BRANDS = load_catalogue()
for_each_brand = pytest.mark.parametrize("brand", BRANDS, ids=lambda brand: brand.id)


def test_seeding_twice_leaves_one_row_for_each_of_at_least_30_brands(session):
    seed_brands(session)
    seed_brands(session)
    assert len(session.exec(select(Brand)).all()) == len(BRANDS) >= 30


@for_each_brand
def test_only_a_brand_open_to_individuals_has_a_price(brand):
    if brand.individuals_allowed:
        assert 0 < brand.invest_min <= brand.invest_max
    else:
        assert (brand.invest_min, brand.invest_max, brand.payback_months) == (None, None, None)


@for_each_brand
def test_brand_name_matches_its_own_outlet_rule(brand):
    name_words = normalise_words(brand.name)
    categories = brand.outlet_rule.categories
    assert {find_brand_id({}, name_words, category) for category in categories} == {brand.id}


def test_every_idea_id_is_in_the_apps_catalogue():
    source = "".join(path.read_text("utf-8") for path in IDEA_DIRECTORY.glob("*.ts"))
    idea_ids = set(re.findall(r"^  (\w+): ", source, re.MULTILINE))
    assert {brand.idea_id for brand in BRANDS} <= idea_ids


def test_only_jan_aushadhi_has_a_protected_radius():
    assert [brand.id for brand in BRANDS if brand.protected_radius_m] == ["jan_aushadhi"]

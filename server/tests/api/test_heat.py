import pytest

from mauka.scan.heat import compute_heat_cells, get_poi_activity
from tests.builders import PIN


def build_sources(east_m, north_m, business_count):
    return [(*PIN.to_lat_lng(east_m, north_m), 1.0)] * business_count


def get_weights_by_offset(cells):
    offsets = (PIN.to_offset(cell["lat"], cell["lng"]) for cell in cells)
    return {
        (round(east_m, -2), round(north_m, -2)): cell["weight"]
        for (east_m, north_m), cell in zip(offsets, cells, strict=True)
    }


def test_no_places_give_no_cells():
    assert compute_heat_cells(PIN, 1000, []) == []


def test_three_village_shops_are_not_a_market():
    weights = get_weights_by_offset(compute_heat_cells(PIN, 1000, build_sources(0, 0, 3)))

    assert max(weights.values()) == 0.3


def test_weight_peaks_at_the_shops_and_ends_within_150_m():
    weights = get_weights_by_offset(compute_heat_cells(PIN, 1000, build_sources(300, -200, 10)))

    assert [weights.get((east_m, -200)) for east_m in (300, 400, 500)] == [1, 0.56, None]


def test_one_outlier_does_not_flatten_the_other_cells():
    street = [source for east_m in range(-2500, 2500, 5) for source in build_sources(east_m, 0, 1)]

    cells = compute_heat_cells(PIN, 3000, street + build_sources(0, 2000, 45))

    assert get_weights_by_offset(cells)[(0, 0)] > 0.9
    assert max(cell["weight"] for cell in cells) == 1


def test_cells_lie_within_the_radius():
    cells = compute_heat_cells(PIN, 500, build_sources(350, 350, 20))

    assert set(get_weights_by_offset(cells)) == {(300, 300), (300, 400), (400, 300)}


@pytest.mark.parametrize(("headcount", "expected"), [(0, 0), (600, 2), (20_000, 10)])
def test_poi_activity_follows_headcount_up_to_a_cap(headcount, expected):
    assert get_poi_activity(headcount) == expected

import zipfile

import numpy as np
import pytest
import tifffile

from mauka.area.grid import CELL_SIZE_DEG
from mauka.errors import CommandError
from mauka.geo import Point
from tests.population.rasters import (
    PIXEL_IS_POINT,
    PROJECTED,
    offset_by_cells,
    write_raster,
)

PIN = offset_by_cells(0.5, 0.5)


@pytest.fixture
def path(tmp_path):
    return tmp_path / "people.tif"


@pytest.mark.parametrize(
    ("value", "options"),
    [
        (-99999, {"no_data": -99999, "compression": "lzw"}),
        (-200, {}),
        (np.nan, {"no_data": "nan"}),
        (65535, {"no_data": 65535, "dtype": np.uint16}),
    ],
)
def test_no_data_cell_holds_nobody(run_import, estimate_residents, path, value, options):
    run_import(write_raster(path, [[100, 100, value]], **options))
    assert estimate_residents(PIN).demographics.population == 200


def test_tiled_float64_bigtiff_off_the_grid_keeps_its_people(run_import, estimate_residents, path):
    values = np.zeros((32, 32))
    values[2, 2] = 1000
    options = {"dtype": np.float64, "bigtiff": True, "compression": "lzw", "tile": (16, 16)}
    run_import(write_raster(path, values, offset_by_cells(0.05, -0.95), **options))
    assert estimate_residents(offset_by_cells(2.5, 1.5)).demographics.population == 1000


def test_finer_raster_is_summed_into_grid_cells(run_import, estimate_residents, path):
    run_import(write_raster(path, np.full((10, 10), 7), cell_size=(CELL_SIZE_DEG / 10,) * 2))
    assert [cell.population for cell in estimate_residents(PIN).cells] == [700]


def test_coarser_raster_is_divided_among_grid_cells(run_import, estimate_residents, path):
    run_import(write_raster(path, [[400]], cell_size=(CELL_SIZE_DEG * 2,) * 2))
    assert [cell.population for cell in estimate_residents(PIN).cells] == [100] * 4


def test_point_raster_is_anchored_at_its_cell_centre(run_import, estimate_residents, path):
    run_import(write_raster(path, [[400]], PIN, raster_type=PIXEL_IS_POINT))
    assert [cell.population for cell in estimate_residents(PIN).cells] == [400]


def test_raster_of_many_strips_keeps_its_total(run_import, path):
    output = run_import(write_raster(path, np.ones((600, 10)), offset_by_cells(0.3, 0.3)))
    assert "Imported 6,000 people" in output


def test_adjacent_tiles_that_split_a_cell_add_up(run_import, estimate_residents, tmp_path):
    west = write_raster(tmp_path / "west.tif", [[100]], offset_by_cells(0, 0.5))
    east = write_raster(tmp_path / "east.tif", [[300]], offset_by_cells(0, 1.5))
    run_import(west, east)
    assert [cell.population for cell in estimate_residents(PIN).cells] == [50, 200, 150]


def test_overlapping_tiles_count_people_once(run_import, estimate_residents, tmp_path):
    first = write_raster(tmp_path / "first.tif", [[100, 100, -1]], no_data=-1)
    second = write_raster(tmp_path / "second.tif", [[-1, 100, 100]], no_data=-1)
    run_import(first, second)
    assert estimate_residents(PIN).demographics.population == 300


def test_people_across_the_border_are_left_out(run_import, path):
    lahore_to_amritsar = np.zeros((1, 70))
    lahore_to_amritsar[0, [0, -1]] = 9000, 500
    output = run_import(write_raster(path, lahore_to_amritsar, Point(31.6, 74.3)))
    assert "Imported 500 people" in output


def test_zipped_raster_is_downloaded(run_import, estimate_residents, path, server_url):
    with zipfile.ZipFile(path.with_name("GHS_POP_R7_C26.zip"), "w") as archive:
        archive.write(write_raster(path, [[250]]), path.name)
        archive.writestr("metadata.pdf", "")
    run_import(f"{server_url}/GHS_POP_R7_C26.zip")
    estimate = estimate_residents(PIN)
    assert estimate.demographics.population == 250
    assert estimate.source == "GHS-POP, European Commission"


def test_label_option_names_the_source(run_import, estimate_residents, path):
    run_import(write_raster(path, [[1]]), "--label", "Census 2027")
    assert estimate_residents(PIN).source == "Census 2027"


def test_second_import_replaces_the_first(run_import, estimate_residents, path):
    run_import(write_raster(path, [[100, 100]]))
    run_import(write_raster(path, [[30]]))
    assert estimate_residents(PIN).demographics.population == 30


def test_unchanged_source_is_skipped_on_request(run_import, path):
    run_import(write_raster(path, [[100]]))
    assert "already imported" in run_import(path, "--skip-unchanged")


def test_changed_source_is_not_skipped(run_import, path):
    run_import(write_raster(path, [[100]]))
    assert "Imported 70 people" in run_import(write_raster(path, [[30, 40]]), "--skip-unchanged")


def write_truncated_raster(path, **options):
    write_raster(path, np.random.default_rng(1).random((200, 200)), **options)
    path.write_bytes(path.read_bytes()[:50_000])


@pytest.mark.parametrize(
    ("write_file", "message"),
    [
        (lambda path: path.write_text("<html>Not found</html>"), "not a usable"),
        (lambda path: path.write_bytes(b""), "not a usable"),
        (lambda path: path.write_bytes(b"II*"), "not a usable"),
        (write_truncated_raster, "not a usable"),
        (lambda path: write_truncated_raster(path, compression="lzw"), "not a usable"),
        (lambda path: write_truncated_raster(path, compression="zlib"), "not a usable"),
        (lambda path: tifffile.imwrite(path, np.ones((2, 2))), "no pixel scale"),
        (lambda path: write_raster(path, [[1]], model_type=PROJECTED), "EPSG:4326"),
        (lambda path: write_raster(path, np.ones((2, 2, 3)), photometric="rgb"), "3 bands"),
        (lambda path: write_raster(path, [[100]], Point(48.8, 2.3)), "no people inside India"),
        (lambda path: None, "is not a file"),
    ],
)
def test_bad_file_keeps_the_earlier_grid(run_import, estimate_residents, path, write_file, message):
    run_import(write_raster(path, [[100]]))
    bad_path = path.with_name("bad.tif")
    write_file(bad_path)
    with pytest.raises(CommandError, match=message):
        run_import(bad_path)
    assert estimate_residents(PIN).demographics.population == 100


def test_damaged_archive_is_refused(run_import, tmp_path):
    path = tmp_path / "tiles.zip"
    path.write_text("<html>Not found</html>")
    with pytest.raises(CommandError, match="not a usable ZIP archive"):
        run_import(path)

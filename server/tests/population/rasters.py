"""Writes small GeoTIFFs in the formats that population publishers use."""

import numpy as np
import tifffile

from mauka.area.grid import CELL_SIZE_DEG
from mauka.geo import Point

# A corner of the India grid's cells, in Madhya Pradesh.
CORNER = Point(23.0, 78.0)
GEOGRAPHIC, PROJECTED = 2, 1
PIXEL_IS_AREA, PIXEL_IS_POINT = 1, 2


def write_raster(
    path,
    values,
    north_west=CORNER,
    cell_size=(CELL_SIZE_DEG, CELL_SIZE_DEG),
    no_data=None,
    dtype=np.float32,
    model_type=GEOGRAPHIC,
    raster_type=PIXEL_IS_AREA,
    **options,
):
    tags = [
        ("ModelPixelScaleTag", "d", 3, (*cell_size, 0)),
        ("ModelTiepointTag", "d", 6, (0, 0, 0, north_west.lng, north_west.lat, 0)),
        (
            "GeoKeyDirectoryTag",
            "H",
            12,
            (1, 1, 0, 2, 1024, 0, 1, model_type, 1025, 0, 1, raster_type),
        ),
    ]
    if no_data is not None:
        tags.append(("GDAL_NODATA", "s", 0, str(no_data)))
    tifffile.imwrite(path, np.array(values, dtype), extratags=tags, metadata=None, **options)
    return path


def offset_by_cells(south, east, origin=CORNER):
    return Point(origin.lat - south * CELL_SIZE_DEG, origin.lng + east * CELL_SIZE_DEG)

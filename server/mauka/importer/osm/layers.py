"""Reads one layer of an OSM file with GDAL, in a child process.

GDAL holds the GIL for a whole read, which takes minutes for a country. In child processes the
layers are read in parallel, while the parent shows progress and responds to an interrupt.
"""

import multiprocessing
import multiprocessing.forkserver
import signal
import sys
import tempfile
import warnings
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date
from multiprocessing.connection import Connection
from pathlib import Path

from mauka.errors import CommandError
from mauka.geo import BoundingBox

CONFIG_PATH = Path(__file__).with_name("osmconf.ini")
ID_PREFIXES = {"points": "n", "lines": "w", "multipolygons": "r"}
# GDAL drops a way that has fewer than two of its nodes, and reports that in its debug log alone.
DISCARDED_WAY_LOG_TEXT = "nodes that could be found. Discarding it"
# GDAL reports a missing timestamp as the Unix epoch.
MISSING_DATE = date(1970, 1, 1)
# GDAL's name for a local file. pyogrio parses a plain path as a URI, where "!" denotes an archive.
WHOLE_FILE_PREFIX = "/vsisubfile/0,"

if sys.platform == "win32":
    PROCESS_CONTEXT = multiprocessing.get_context("spawn")
else:
    PROCESS_CONTEXT = multiprocessing.get_context("forkserver")
    PROCESS_CONTEXT.set_forkserver_preload([__name__, "pyogrio"])


@dataclass(frozen=True)
class Layer:
    """The selected objects of a layer, as parallel lists, and what the read says of the file."""

    ids: list[str]
    tags_json: list[str]
    geometries_wkb: list[bytes | None]
    last_edit_date: date | None
    header_box: BoundingBox | None
    discarded_way_count: int


def preload_gdal() -> None:
    """Start loading GDAL in the fork server, which the first read would otherwise wait for."""
    if sys.platform != "win32":
        multiprocessing.forkserver.ensure_running()


@contextmanager
def start_layer_read(path: Path, layer_name: str, where: str) -> Iterator[Callable[[], Layer]]:
    """Start reading the objects that match the OGR SQL filter `where`.

    Yields a function that waits for the layer, and raises CommandError for an unreadable file.
    """
    receiver, sender = PROCESS_CONTEXT.Pipe(duplex=False)

    def receive_layer() -> Layer:
        try:
            result: Layer | CommandError = receiver.recv()
        except EOFError:
            raise CommandError(f"The process reading {path.name} stopped early.") from None
        if isinstance(result, CommandError):
            raise result
        return result

    with receiver, tempfile.TemporaryDirectory(prefix="mauka-") as work_directory:
        arguments = (sender, path.resolve(), layer_name, where, Path(work_directory))
        process = PROCESS_CONTEXT.Process(target=send_layer, args=arguments, daemon=True)
        with sender:
            process.start()
        try:
            yield receive_layer
        finally:
            process.kill()
            process.join()


def send_layer(
    sender: Connection, path: Path, layer_name: str, where: str, work_directory: Path
) -> None:
    """Run in the child process: send the Layer, or a CommandError."""
    # Imported here, since only the child needs GDAL and loading it takes half a second.
    from pyogrio.errors import DataLayerError, DataSourceError

    signal.signal(signal.SIGINT, signal.SIG_DFL)
    # GDAL warns once for each malformed outline; features.py repairs or counts those.
    warnings.simplefilter("ignore", RuntimeWarning)
    try:
        sender.send(read_layer(path, layer_name, where, work_directory))
    except BrokenPipeError:
        # The parent was killed, so nothing waits for the result.
        return
    except (DataSourceError, DataLayerError, UnicodeError) as error:
        cause = str(error).replace(WHOLE_FILE_PREFIX, "").partition(";")[0].rstrip(".")
        expected = "a complete .osm.pbf file, or uncompressed .osm file in UTF-8"
        sender.send(CommandError(f"{path.name} is not {expected}: {cause}."))


def read_layer(path: Path, layer_name: str, where: str, work_directory: Path) -> Layer:
    import pyogrio

    log_path = work_directory / "gdal.log"
    log_path.touch()
    pyogrio.set_gdal_config_options(
        {"CPL_DEBUG": "OSM", "CPL_LOG": str(log_path), "CPL_TMPDIR": str(work_directory)}
    )
    options = {
        "CONFIG_FILE": str(CONFIG_PATH),
        # The fast node index needs ascending ids, which editors do not keep in the XML they save.
        "USE_CUSTOM_INDEXING": path.suffix.lower() == ".pbf",
        # Keeps the node and way indexes on disk, which saves up to 200 MB for each process.
        "MAX_TMPFILE_SIZE": 0,
    }
    gdal_path = f"{WHOLE_FILE_PREFIX}{path}"
    bounds = None
    # Reading the header opens the file again, so only one layer does it.
    if layer_name == "multipolygons":
        bounds = pyogrio.read_info(gdal_path, layer=layer_name, **options)["total_bounds"]
    metadata, _, geometries, values = pyogrio.raw.read(
        gdal_path,
        layer=layer_name,
        where=where,
        columns=["osm_id", "osm_way_id", "osm_timestamp", "all_tags"],
        **options,
    )
    columns = dict(zip(metadata["fields"], values, strict=True))
    way_ids = columns.get("osm_way_id", [None] * len(geometries))
    edit_dates = columns["osm_timestamp"].astype("datetime64[D]").tolist()
    last_edit_date = max(filter(None, edit_dates), default=MISSING_DATE)
    # pyogrio reads the file twice, first to count the features, so each line is logged twice.
    log_lines = set(log_path.read_text(errors="replace").splitlines())
    return Layer(
        ids=[
            f"w{way_id}" if way_id else f"{ID_PREFIXES[layer_name]}{osm_id}"
            for osm_id, way_id in zip(columns["osm_id"], way_ids, strict=True)
        ],
        tags_json=columns["all_tags"].tolist(),
        geometries_wkb=geometries.tolist(),
        last_edit_date=None if last_edit_date == MISSING_DATE else last_edit_date,
        header_box=BoundingBox(*bounds) if bounds else None,
        discarded_way_count=sum(DISCARDED_WAY_LOG_TEXT in line for line in log_lines),
    )

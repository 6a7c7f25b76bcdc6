"""Resolves an import source, a path or an HTTP(S) URL, to a local file."""

import os
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path, PurePosixPath
from urllib.parse import urlsplit

from rich.progress import Progress, TimeElapsedColumn

from mauka.errors import CommandError

DOWNLOAD_TIMEOUT_S = 60


def create_progress() -> Progress:
    """Return the progress display of an import, which is erased when the import ends."""
    description, bar, percentage, _ = Progress.get_default_columns()
    return Progress(description, bar, percentage, TimeElapsedColumn(), transient=True)


def is_url(source: str) -> bool:
    return source.lower().startswith(("http://", "https://"))


def get_file_name(source: str) -> str:
    """Return the last path segment of `source`, without a URL's query string."""
    if not is_url(source):
        return Path(source).name
    try:
        return PurePosixPath(urlsplit(source).path).name
    except ValueError as error:
        raise CommandError(f"{source} is not a valid URL: {error}.") from error


def get_local_path(source: str) -> Path:
    # Unlike Path.expanduser, this does not raise for an unknown user.
    return Path(os.path.expanduser(source))  # noqa: PTH111


def get_source_fingerprint(source: str) -> str:
    """Return a URL itself, or a file's name, size and modification time."""
    path = get_local_path(source)
    if is_url(source) or not path.is_file():
        return source
    status = path.stat()
    return f"{path.name} {status.st_size} {status.st_mtime_ns}"


@contextmanager
def open_source(source: str, progress: Progress) -> Iterator[Path]:
    """Yield a local path for `source`. A downloaded file is deleted on exit."""
    if not is_url(source):
        path = get_local_path(source)
        if not path.is_file():
            raise CommandError(f"{source} is not a file.")
        yield path
        return
    with tempfile.TemporaryDirectory(prefix="mauka-") as directory:
        path = Path(directory) / (get_file_name(source) or "download")
        download_file(source, path, progress)
        yield path


def download_file(url: str, output_path: Path, progress: Progress) -> None:
    # Imported here so that importing a local file starts without it.
    import httpx

    try:
        with (
            httpx.stream("GET", url, follow_redirects=True, timeout=DOWNLOAD_TIMEOUT_S) as response,
            output_path.open("wb") as output_file,
        ):
            if not response.is_success:
                raise CommandError(f"Downloading {url} failed with HTTP {response.status_code}.")
            byte_count = int(response.headers.get("Content-Length", 0)) or None
            task_id = progress.add_task(f"Downloading {output_path.name}", total=byte_count)
            for chunk in response.iter_bytes():
                output_file.write(chunk)
                progress.update(task_id, completed=response.num_bytes_downloaded)
            progress.remove_task(task_id)
    except (httpx.HTTPError, httpx.InvalidURL, OSError) as error:
        raise CommandError(f"Downloading {url} failed: {error}") from error

"""Print the URL of a temporary database, and drop it when standard input closes."""

import sys

from mauka.database import create_temporary_database
from mauka.settings import get_settings

if __name__ == "__main__":
    with create_temporary_database(get_settings().database_url) as database_url:
        print(database_url, flush=True)
        sys.stdin.read()

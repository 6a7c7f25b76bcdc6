"""Writes `openapi.json`, from which the app's types are generated."""

import json
from pathlib import Path

from mauka.api.application import create_app
from mauka.settings import Settings

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"
# Building the schema opens no connection.
UNUSED_DATABASE_URL = "postgresql:///unused"


def export_openapi() -> None:
    schema = create_app(Settings(database_url=UNUSED_DATABASE_URL)).openapi()
    text = json.dumps(schema, indent=2, ensure_ascii=False) + "\n"
    OPENAPI_PATH.write_text(text, encoding="utf-8", newline="\n")


if __name__ == "__main__":
    export_openapi()

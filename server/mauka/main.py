"""The ASGI entry point: `uvicorn mauka.main:app`."""

import sys

from mauka.api.application import create_app
from mauka.errors import CommandError
from mauka.settings import get_settings

try:
    app = create_app(get_settings())
except CommandError as error:
    sys.exit(f"Error: {error}")

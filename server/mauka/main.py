"""The ASGI entry point: `uvicorn mauka.main:app`."""

import gc
import sys

from mauka.api.application import create_app
from mauka.errors import CommandError
from mauka.settings import get_settings

try:
    app = create_app(get_settings())
except CommandError as error:
    sys.exit(f"Error: {error}")

# A dense scan allocates enough to trigger full collections. Without this, each of them would
# traverse every imported module, which adds more than half to the scan's mean time.
gc.freeze()

"""Keeps users' coordinates and search text out of the logs."""

import logging
import re
import traceback

from starlette.types import ASGIApp, Receive, Scope, Send

from mauka.api.errors import build_error_response
from mauka.api.schemas.errors import ErrorCode

logger = logging.getLogger(__name__)

QUERY_STRING = re.compile(r"\?.*", re.DOTALL)
# uvicorn logs WebSocket handshakes, with their query strings, to its error log.
UVICORN_LOGGER_NAMES = ("uvicorn.access", "uvicorn.error")


def remove_query_string(record: logging.LogRecord) -> bool:
    """Truncate each URL path among the record's arguments at its question mark."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            QUERY_STRING.sub("", arg) if isinstance(arg, str) and arg.startswith("/") else arg
            for arg in record.args
        )
    return True


def filter_uvicorn_logs() -> None:
    for name in UVICORN_LOGGER_NAMES:
        logging.getLogger(name).addFilter(remove_query_string)


class UnhandledErrorMiddleware:
    """Logs an exception's type and stack but not its message, which may quote the request.

    A handler for `Exception` cannot do this: Starlette re-raises after it, and uvicorn logs that.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            await self.app(scope, receive, send)
        except Exception as error:
            if scope["type"] != "http":
                raise
            stack = "".join(traceback.format_tb(error.__traceback__))
            logger.error("Unhandled %s at %s\n%s", type(error).__name__, scope["path"], stack)
            response = build_error_response(ErrorCode.INTERNAL_ERROR, "The request failed.")
            await response(scope, receive, send)

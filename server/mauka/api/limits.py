"""Middleware that limits the request rate and the body size."""

import math
import time
from collections import Counter
from http import HTTPStatus

from fastapi import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from mauka.api.errors import build_error_response
from mauka.api.schemas.errors import ErrorCode

MAX_BODY_BYTES = 4096
RATE_WINDOW_S = 60


class RateLimitMiddleware:
    """Counts each client address's requests in fixed windows, in this process's memory."""

    def __init__(self, app: ASGIApp, requests_per_window: int) -> None:
        self.app = app
        self.requests_per_window = requests_per_window
        self.request_counts: Counter[str] = Counter()
        self.window_end_s = -math.inf

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = self.app
        if scope["type"] == "http" and (retry_after_s := self.count_request(scope)):
            app = build_error_response(
                ErrorCode.RATE_LIMITED,
                f"More than {self.requests_per_window} requests in {RATE_WINDOW_S} s.",
                headers={"Retry-After": str(retry_after_s)},
            )
        await app(scope, receive, send)

    def count_request(self, scope: Scope) -> int:
        """Return the seconds until the client may retry, or 0 if it is within the limit."""
        now_s = time.monotonic()
        if now_s >= self.window_end_s:
            self.request_counts.clear()
            self.window_end_s = now_s + RATE_WINDOW_S
        address = scope["client"][0] if scope.get("client") else ""
        self.request_counts[address] += 1
        is_limited = self.request_counts[address] > self.requests_per_window
        return math.ceil(self.window_end_s - now_s) if is_limited else 0


class BodyLimitMiddleware:
    """Stops reading a body at `MAX_BODY_BYTES`. Starlette's own limit answers in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                detail = f"The body exceeds {MAX_BODY_BYTES} bytes."
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, detail)
            return message

        await self.app(scope, receive_within_limit, send)

"""Provides database sessions to requests, which queue for them in the event loop.

Requests that queued in SQLAlchemy's pool would occupy every thread, while the requests that
hold the connections need a thread to finish.
"""

import asyncio
import math
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from mauka.api.engine import POOL_SIZE, create_api_engine
from mauka.api.errors import UNAVAILABLE_MESSAGE, ApiError
from mauka.api.schemas.errors import ErrorCode

# Below the app's timeout of 20 s, after which nobody reads the response.
QUEUE_TIMEOUT_S = 15


class SessionPool:
    def __init__(self, database_url: str) -> None:
        self.engine = create_api_engine(database_url)
        self.semaphore = asyncio.Semaphore(POOL_SIZE)
        self.connect_failed_at_s = -math.inf

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[Session]:
        async with self.acquire_slot():
            session = Session(self.engine)
            try:
                yield session
            except OperationalError as error:
                if error.statement is None:
                    self.connect_failed_at_s = time.monotonic()
                raise
            finally:
                await run_in_threadpool(session.close)

    @asynccontextmanager
    async def acquire_slot(self) -> AsyncIterator[None]:
        """One failure to connect fails the whole queue, so that the timeouts do not add up."""
        queued_at_s = time.monotonic()
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_S):
                await self.semaphore.acquire()
        except TimeoutError:
            message = f"No database connection became free in {QUEUE_TIMEOUT_S} s."
            raise ApiError(ErrorCode.DATABASE_UNAVAILABLE, message) from None
        try:
            if self.connect_failed_at_s > queued_at_s:
                raise ApiError(ErrorCode.DATABASE_UNAVAILABLE, UNAVAILABLE_MESSAGE)
            yield
        finally:
            self.semaphore.release()

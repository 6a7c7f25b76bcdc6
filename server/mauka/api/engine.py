"""The API's database engine: read-only, one snapshot per request, and never waiting long."""

import socket
from contextlib import suppress
from threading import Timer
from typing import Any

import psycopg
from sqlalchemy import Engine, event
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.pool import ConnectionPoolEntry

from mauka.database import create_database_engine

POOL_SIZE = 4
STATEMENT_TIMEOUT_MS = 4000
# The longest that a request holds a connection. Only this ends a wait on a frozen server.
CONNECTION_DEADLINE_S = 5.0
WATCHDOG_KEY = "watchdog"
SESSION_OPTIONS = (
    f"-c statement_timeout={STATEMENT_TIMEOUT_MS} -c default_transaction_read_only=on -c jit=off"
)


def shut_down_socket(connection: psycopg.Connection[Any]) -> None:
    """Make the call that is blocked on `connection` raise OperationalError."""
    with (
        suppress(OSError, psycopg.OperationalError),
        socket.socket(fileno=socket.dup(connection.fileno())) as duplicate,
    ):
        duplicate.shutdown(socket.SHUT_RDWR)


def start_watchdog(
    connection: psycopg.Connection[Any], entry: ConnectionPoolEntry, *_: Any
) -> None:
    """Start the deadline and ping. `pool_pre_ping` would ping before the deadline starts."""
    watchdog = Timer(CONNECTION_DEADLINE_S, shut_down_socket, [connection])
    watchdog.daemon = True
    watchdog.start()
    try:
        # This also begins the request's transaction.
        connection.execute("SELECT 1")
    except psycopg.OperationalError as error:
        watchdog.cancel()
        raise DisconnectionError from error
    entry.info[WATCHDOG_KEY] = watchdog


def stop_watchdog(_connection: object, entry: ConnectionPoolEntry) -> None:
    if watchdog := entry.info.pop(WATCHDOG_KEY, None):
        watchdog.cancel()


def create_api_engine(database_url: str) -> Engine:
    """Under REPEATABLE READ, a request sees all of a concurrent import or none of it."""
    engine = create_database_engine(
        database_url,
        isolation_level="REPEATABLE READ",
        pool_pre_ping=False,
        pool_size=POOL_SIZE,
        connect_args={"options": SESSION_OPTIONS},
    )
    event.listen(engine, "checkout", start_watchdog)
    event.listen(engine, "checkin", stop_watchdog)
    return engine

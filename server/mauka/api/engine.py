"""The API's database engine: read-only, one snapshot per request, and never waiting long."""

import socket
from contextlib import suppress
from threading import Timer
from typing import Any

import psycopg
from sqlalchemy import Engine, event
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.pool import ConnectionPoolEntry

from mauka.database import create_database_engine

# A scan's time is mostly Python's, so more connections per process would only share one core.
POOL_SIZE = 4
PING_TIMEOUT_S = 1.5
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


def start_watchdog(connection: psycopg.Connection[Any], timeout_s: float) -> Timer:
    watchdog = Timer(timeout_s, shut_down_socket, [connection])
    watchdog.daemon = True
    watchdog.start()
    return watchdog


def ping_connection(connection: psycopg.Connection[Any]) -> None:
    """Make the pool reconnect if `connection` is dead. Unlike `pool_pre_ping`, this times out."""
    watchdog = start_watchdog(connection, PING_TIMEOUT_S)
    try:
        connection.execute("SELECT 1")
    except psycopg.OperationalError as error:
        raise InvalidatePoolError from error
    finally:
        watchdog.cancel()


def handle_checkout(
    connection: psycopg.Connection[Any], entry: ConnectionPoolEntry, _proxy: object
) -> None:
    is_reused = WATCHDOG_KEY in entry.info
    if is_reused:
        ping_connection(connection)
    entry.info[WATCHDOG_KEY] = start_watchdog(connection, CONNECTION_DEADLINE_S)


def handle_checkin(_connection: object, entry: ConnectionPoolEntry) -> None:
    if watchdog := entry.info.get(WATCHDOG_KEY):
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
    event.listen(engine, "checkout", handle_checkout)
    event.listen(engine, "checkin", handle_checkin)
    return engine

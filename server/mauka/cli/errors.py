"""One-line messages for the failures that an operator can correct."""

from psycopg import OperationalError
from psycopg.errors import InsufficientPrivilege, UndefinedTable
from sqlalchemy.exc import DBAPIError

from mauka.errors import NO_SCHEMA_MESSAGE, CommandError


def describe_error(error: BaseException | None) -> str | None:
    """Return the message for an error that the operator can correct, or None for a defect."""
    match error:
        case CommandError():
            return str(error)
        case DBAPIError():
            return describe_error(error.orig)
        case UndefinedTable():
            return NO_SCHEMA_MESSAGE
        case OperationalError() | InsufficientPrivilege():
            cause = str(error).partition("\n")[0]
            return f"Cannot use PostgreSQL. Check that it is running, and DATABASE_URL ({cause})."
    return None

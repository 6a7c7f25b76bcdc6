"""The exception for failures that the operator can correct."""

NO_SCHEMA_MESSAGE = "The database has no schema. Run `python -m mauka migrate`."


class CommandError(Exception):
    """The command line prints this error's message as one line, without a traceback."""

"""The exception for failures that the operator can correct."""


class CommandError(Exception):
    """The command line prints this error's message as one line, without a traceback."""

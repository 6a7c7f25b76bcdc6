"""Conversion of exceptions to `ErrorResponse` bodies."""

from mauka.api.schemas.errors import ErrorCode


class ApiError(Exception):
    """A failure that the client receives as an `ErrorResponse`, with the status of its `code`."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message

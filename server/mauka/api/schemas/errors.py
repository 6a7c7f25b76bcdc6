"""The body of every 4xx and 5xx response."""

from enum import StrEnum

from mauka.api.schemas.base import ApiModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    OUTSIDE_INDIA = "outside_india"
    NOT_FOUND = "not_found"
    BODY_TOO_LARGE = "body_too_large"
    RATE_LIMITED = "rate_limited"
    DATABASE_UNAVAILABLE = "database_unavailable"
    INTERNAL_ERROR = "internal_error"


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str

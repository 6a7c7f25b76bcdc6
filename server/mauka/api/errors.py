"""Conversion of exceptions to `ErrorResponse` bodies."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import UndefinedTable
from sqlalchemy.exc import DBAPIError, OperationalError
from starlette.exceptions import HTTPException

from mauka.api.schemas.errors import ErrorCode, ErrorResponse
from mauka.errors import NO_SCHEMA_MESSAGE

logger = logging.getLogger(__name__)

UNAVAILABLE_MESSAGE = "The database is unavailable."
STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.OUTSIDE_INDIA: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.BODY_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.DATABASE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
}
CODE_BY_HTTP_EXCEPTION_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}
OPENAPI_ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request is refused."},
    "5XX": {"model": ErrorResponse, "description": "The request may succeed later."},
}


class ApiError(Exception):
    """A failure that the client receives as an `ErrorResponse`, with the status of its `code`."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


def build_unseeded_error(data_name: str) -> ApiError:
    message = f"The database has no {data_name}. Run `python -m mauka seed-reference-data`."
    return ApiError(ErrorCode.DATABASE_UNAVAILABLE, message)


def build_error_response(
    code: ErrorCode,
    message: str,
    status: int | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message).model_dump(mode="json")
    return JSONResponse(body, status or STATUS_BY_CODE[code], headers)


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error.code, error.message)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    problems = (f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors())
    return build_error_response(ErrorCode.INVALID_REQUEST, "; ".join(problems))


async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    code = CODE_BY_HTTP_EXCEPTION_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    return build_error_response(code, error.detail, error.status_code, error.headers)


async def handle_database_error(_request: Request, error: DBAPIError) -> JSONResponse:
    if isinstance(error.orig, UndefinedTable):
        return build_error_response(ErrorCode.DATABASE_UNAVAILABLE, NO_SCHEMA_MESSAGE)
    if not isinstance(error, OperationalError) and not error.connection_invalidated:
        raise error
    # An operational error describes the connection or the server, and quotes no parameter.
    logger.warning("The database is unavailable: %s", str(error.orig).partition("\n")[0])
    return build_error_response(ErrorCode.DATABASE_UNAVAILABLE, UNAVAILABLE_MESSAGE)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(DBAPIError)(handle_database_error)

"""Turns every exception into an ErrorResponse."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from asfound.errors import (
    ApiError,
    InternalError,
    NotFoundError,
    ServiceUnavailableError,
    ValidationFailedError,
)
from asfound.integrations.storage import StorageError
from asfound.schemas import ErrorResponse

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_ERRORS = 20


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, details=error.details)
    return JSONResponse(body.model_dump(mode="json"), status_code=error.status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # Pydantic's errors also hold the rejected input, which can be a password.
        field_errors = {
            ".".join(map(str, field_error["loc"])): field_error["msg"]
            for field_error in error.errors()[:MAX_REPORTED_FIELD_ERRORS]
        }
        message = "; ".join(f"{field}: {reason}" for field, reason in field_errors.items())
        return build_error_response(ValidationFailedError(message, fields=field_errors))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps whatever is raised while it reads the body, PayloadTooLargeError included.
        if isinstance(error.__cause__, ApiError):
            return build_error_response(error.__cause__)
        error_class = NotFoundError if error.status_code in (404, 405) else ValidationFailedError
        return build_error_response(error_class(error.detail))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(StorageError)
    async def handle_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("database or storage request failed", exc_info=error)
        return build_error_response(ServiceUnavailableError("database or storage is unavailable"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return build_error_response(InternalError("unexpected server error"))

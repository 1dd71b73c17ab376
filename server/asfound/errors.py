from enum import StrEnum, auto
from typing import ClassVar

from pydantic.alias_generators import to_camel


class ErrorCode(StrEnum):
    UNAUTHORIZED = auto()
    MANAGER_REQUIRED = auto()
    NOT_FOUND = auto()
    WORKSPACE_NOT_FOUND = auto()
    VALIDATION_FAILED = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()
    INVALID_CODE = auto()
    CODE_EXPIRED = auto()
    INVALID_CREDENTIALS = auto()
    TEAM_HAS_MEMBERS = auto()
    INVALID_IMAGE = auto()
    IMAGE_TOO_LARGE = auto()
    CLIENT_EXISTS = auto()
    REPORT_LOCKED = auto()
    PHOTOS_MISSING = auto()
    SIGNING_REQUIREMENTS_UNMET = auto()
    INSUFFICIENT_CREDITS = auto()
    CORRECTION_LIMIT_REACHED = auto()
    INVALID_TRANSACTION = auto()
    TRANSACTION_CONFLICT = auto()
    STORE_UNAVAILABLE = auto()
    SEAT_LIMIT_REACHED = auto()
    ALREADY_MEMBER = auto()
    TEAM_PLAN_REQUIRED = auto()
    INVALID_MEMBER = auto()


class ApiError(Exception):
    """Base class of the errors that the API returns as an ErrorResponse.

    Keyword arguments become the response's `details`, with camelCase keys.
    """

    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]

    def __init__(self, message: str, **details: object) -> None:
        super().__init__(message)
        self.message = message
        self.details = {to_camel(name): value for name, value in details.items()}


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.PAYLOAD_TOO_LARGE


class ValidationFailedError(ApiError):
    status_code = 422
    code = ErrorCode.VALIDATION_FAILED


class RateLimitedError(ApiError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED


class InternalError(ApiError):
    status_code = 500
    code = ErrorCode.INTERNAL_ERROR


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.SERVICE_UNAVAILABLE

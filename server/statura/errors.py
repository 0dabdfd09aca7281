"""Error codes of the API, and the exception that operations raise to return one."""

from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    # Any route.
    MALFORMED_REQUEST = auto()
    UNAUTHORIZED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    REQUEST_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    # Any field, in fieldErrors only.
    REQUIRED = auto()
    INVALID_VALUE = auto()
    OUT_OF_RANGE = auto()
    TOO_LONG = auto()

    # Accounts.
    INVALID_EMAIL = auto()
    EMAIL_TAKEN = auto()
    PASSWORD_TOO_SHORT = auto()
    UNDER_AGE = auto()
    INVALID_CREDENTIALS = auto()
    WRONG_PASSWORD = auto()
    INVALID_RESET_CODE = auto()

    # Scanners.
    INVALID_CLAIM_TOKEN = auto()
    SCANNER_NOT_PAIRED = auto()
    SCANNER_OFFLINE = auto()
    SCANNER_BUSY = auto()
    NO_WEIGHT = auto()
    CAPTURE_NOT_ACTIVE = auto()

    # Scans.
    NOTE_TOO_LONG = auto()
    TAG_TOO_LONG = auto()
    TOO_MANY_TAGS = auto()
    UNKNOWN_TIME_ZONE = auto()
    DATE_IN_FUTURE = auto()
    FILE_TOO_LARGE = auto()
    UNSUPPORTED_FORMAT = auto()
    SCAN_NOT_READY = auto()
    SCAN_NOT_IMPORTED = auto()
    SCAN_NOT_RETRYABLE = auto()
    STALE_EDIT = auto()


class RequestError(Exception):
    """A refusal of the request. `field` is the JSON name of the input that caused it."""

    status: HTTPStatus

    def __init__(self, code: ErrorCode, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.field = field


class MalformedRequestError(RequestError):
    status = HTTPStatus.BAD_REQUEST


class UnauthorizedError(RequestError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(RequestError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(RequestError):
    status = HTTPStatus.NOT_FOUND


class ConflictError(RequestError):
    status = HTTPStatus.CONFLICT


class TooLargeError(RequestError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(RequestError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class ServiceUnavailableError(Exception):
    """Object storage or the mail server failed; the same call can succeed later."""

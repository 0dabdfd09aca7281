"""Turn every exception into an ApiError response."""

import logging

from flask import Flask, Response
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import OperationalError as DatabaseError
from sqlalchemy.exc import TimeoutError as ConnectionPoolTimeoutError
from werkzeug.exceptions import HTTPException

from statura.errors import ErrorCode, RequestError, ServiceUnavailableError
from statura.extensions import db
from statura.web.schemas import ApiError

logger = logging.getLogger(__name__)

OUTAGE_ERRORS = (ServiceUnavailableError, DatabaseError, ConnectionPoolTimeoutError, BrokerError)
CODES_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.INTERNAL_ERROR,
}


def init_error_handlers(app: Flask) -> None:
    app.register_error_handler(RequestError, _handle_request_error)
    # Flask logs an unhandled exception, then passes it here as an InternalServerError.
    app.register_error_handler(HTTPException, _handle_http_exception)
    for error_class in OUTAGE_ERRORS:
        app.register_error_handler(error_class, _handle_outage)
    app.teardown_request(_end_transaction)


def _end_transaction(_error: BaseException | None) -> None:
    """Roll back before Flask-SQLAlchemy does, where an error would replace a finished response."""
    try:
        db.session.rollback()
    except DatabaseError as error:
        logger.warning("The connection was lost after the last query: %s", error)


def _handle_request_error(error: RequestError) -> Response:
    body = ApiError(code=error.code, message=str(error))
    if error.field:
        body.field_errors = {error.field: error.code}
    return body.to_response(error.status)


def _handle_http_exception(error: HTTPException) -> Response:
    status = error.code or 500
    code = CODES_BY_STATUS.get(status, ErrorCode.MALFORMED_REQUEST)
    response = ApiError(code=code, message=f"{error.name}: {error.description}").to_response(status)
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def _handle_outage(error: Exception) -> Response:
    logger.error("%s: %s", type(error).__name__, error)
    body = ApiError(code=ErrorCode.SERVICE_UNAVAILABLE, message="a backing service is unavailable")
    return body.to_response(503)

"""Read a request's body within its size limit, before the route's schema validates it."""

from flask import request
from werkzeug.exceptions import RequestEntityTooLarge

from statura.errors import ErrorCode, MalformedRequestError, TooLargeError
from statura.extensions import db
from statura.processing.loading import MAXIMUM_FILE_BYTES

UPLOAD_ENDPOINTS = {"scans.import_scan", "device.upload_capture"}
MAXIMUM_JSON_BYTES = 128_000
MAXIMUM_FORM_OVERHEAD_BYTES = 16_000
MAXIMUM_FORM_PART_COUNT = 16
MAXIMUM_FORM_VALUE_LENGTH = 100


def read_json_body() -> None:
    """Refuse a body that is not a JSON object, except on an upload route."""
    if request.endpoint is None or request.endpoint in UPLOAD_ENDPOINTS:
        return
    request.max_content_length = MAXIMUM_JSON_BYTES
    try:
        body = {} if request.get_data() in (b"", b"null") else request.get_json(silent=True)
    except RequestEntityTooLarge as error:
        message = f"body exceeds {MAXIMUM_JSON_BYTES} bytes"
        raise TooLargeError(ErrorCode.REQUEST_TOO_LARGE, message) from error
    except RecursionError as error:
        raise MalformedRequestError(ErrorCode.MALFORMED_REQUEST, "body is too nested") from error
    if not isinstance(body, dict):
        raise MalformedRequestError(
            ErrorCode.MALFORMED_REQUEST, "body is not an object of type application/json"
        )


def read_upload_body() -> None:
    """Spool the form of an upload route to disk. An excessive Content-Length is refused unread."""
    if request.endpoint not in UPLOAD_ENDPOINTS or request.method == "OPTIONS":
        return
    # Return the connection to the pool, so that slow uploads cannot exhaust it.
    db.session.commit()
    request.max_content_length = MAXIMUM_FILE_BYTES + MAXIMUM_FORM_OVERHEAD_BYTES
    request.max_form_parts = MAXIMUM_FORM_PART_COUNT
    try:
        form = request.form
    except RequestEntityTooLarge as error:
        message = f"upload exceeds {MAXIMUM_FILE_BYTES} bytes or {MAXIMUM_FORM_PART_COUNT} parts"
        raise TooLargeError(ErrorCode.FILE_TOO_LARGE, message, field="file") from error
    # Werkzeug parses a truncated body as an empty form.
    if not form and not request.files:
        raise MalformedRequestError(
            ErrorCode.MALFORMED_REQUEST, "body is not complete multipart/form-data"
        )
    # flask-openapi3 parses each value as JSON and does not catch the errors of a huge one.
    if any(len(value) > MAXIMUM_FORM_VALUE_LENGTH for value in form.values()):
        raise MalformedRequestError(
            ErrorCode.MALFORMED_REQUEST,
            f"a form value exceeds {MAXIMUM_FORM_VALUE_LENGTH} characters",
        )

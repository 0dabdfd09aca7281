"""Translate pydantic's errors into ApiError responses, which never echo a rejected value."""

from flask import Response, request
from pydantic import ValidationError
from pydantic_core import ErrorDetails

from statura.errors import ErrorCode
from statura.web.schemas import ApiError

# Keys are a field's JSON name and pydantic's error type.
CODES_BY_FIELD_AND_TYPE = {
    ("email", "value_error"): ErrorCode.INVALID_EMAIL,
    ("password", "string_too_short"): ErrorCode.PASSWORD_TOO_SHORT,
    ("newPassword", "string_too_short"): ErrorCode.PASSWORD_TOO_SHORT,
    ("code", "string_pattern_mismatch"): ErrorCode.INVALID_RESET_CODE,
    ("note", "string_too_long"): ErrorCode.NOTE_TOO_LONG,
    ("tags", "string_too_long"): ErrorCode.TAG_TOO_LONG,
    ("tags", "too_long"): ErrorCode.TOO_MANY_TAGS,
}
CODES_BY_TYPE: dict[str, ErrorCode] = {
    "missing": ErrorCode.REQUIRED,
    "string_too_short": ErrorCode.REQUIRED,
    "string_too_long": ErrorCode.TOO_LONG,
    "greater_than_equal": ErrorCode.OUT_OF_RANGE,
    "less_than_equal": ErrorCode.OUT_OF_RANGE,
    # The schemas' own validators raise an ErrorCode as the error type.
    **{code.value: code for code in ErrorCode},
}
GENERIC_FIELD_CODES = {
    ErrorCode.REQUIRED,
    ErrorCode.INVALID_VALUE,
    ErrorCode.OUT_OF_RANGE,
    ErrorCode.TOO_LONG,
}


def create_validation_response(error: ValidationError) -> Response:
    field_errors: dict[str, ErrorCode] = {}
    messages = []
    for details in error.errors():
        field = str(details["loc"][0]) if details["loc"] else "body"
        # A union reports one error per member; the first is that of the declared type.
        if field not in field_errors:
            field_errors[field] = _get_field_code(field, details["type"])
            messages.append(_describe_error(field, details))
    message = "; ".join(messages)

    if field_errors.keys() & (request.view_args or {}):
        return ApiError(code=ErrorCode.NOT_FOUND, message=message).to_response(404)
    specific_codes = (code for code in field_errors.values() if code not in GENERIC_FIELD_CODES)
    code = next(specific_codes, ErrorCode.VALIDATION_FAILED)
    return ApiError(code=code, message=message, field_errors=field_errors).to_response(422)


def _get_field_code(field: str, error_type: str) -> ErrorCode:
    generic_code = CODES_BY_TYPE.get(error_type, ErrorCode.INVALID_VALUE)
    return CODES_BY_FIELD_AND_TYPE.get((field, error_type), generic_code)


def _describe_error(field: str, details: ErrorDetails) -> str:
    if details["type"] == "string_too_long":
        length, maximum = len(details["input"]), details["ctx"]["max_length"]
        return f"{field} has {length} characters; maximum is {maximum}"
    return f"{field}: {details['msg']}"

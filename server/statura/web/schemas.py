"""Base classes and field types of request and response schemas."""

from datetime import UTC, datetime
from typing import Annotated
from zoneinfo import available_timezones

from flask import Response
from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel
from pydantic.config import JsonDict
from pydantic.json_schema import SkipJsonSchema
from pydantic_core import PydanticCustomError

from statura.errors import ErrorCode

# "localtime" is the host's own zone, which some systems list among the IANA names.
TIME_ZONES = available_timezones() - {"localtime", "Factory"}
EARLIEST_INSTANT = datetime(1990, 1, 1, tzinfo=UTC)
LATEST_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)


def _reject_nul(text: str) -> str:
    if "\x00" in text:
        raise PydanticCustomError(ErrorCode.INVALID_VALUE, "contains a NUL character")
    return text


def _validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise PydanticCustomError(ErrorCode.UNKNOWN_TIME_ZONE, "is not an IANA time zone name")
    return time_zone


def _remove_default(schema: JsonDict) -> None:
    del schema["default"]


WithoutNul = AfterValidator(_reject_nul)
TimeZone = Annotated[str, AfterValidator(_validate_time_zone), Field(examples=["Europe/Berlin"])]
Instant = Annotated[
    AwareDatetime,
    Field(ge=EARLIEST_INSTANT, le=LATEST_INSTANT),
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]

# `name: T | Omitted = OMITTED` declares a field that may be absent but is never null.
Omitted = SkipJsonSchema[None]
OMITTED = Field(default=None, json_schema_extra=_remove_default)


class RequestSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, allow_inf_nan=False, extra="forbid")


class PatchSchema(RequestSchema):
    """A partial update, in which an absent field keeps its stored value."""

    @field_validator("*")
    @classmethod
    def reject_null(cls, value: object) -> object:
        if value is None:
            raise PydanticCustomError(ErrorCode.INVALID_VALUE, "is null")
        return value


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=False,
        serialize_by_alias=True,
        from_attributes=True,
    )

    def to_response(self, status: int = 200) -> Response:
        return Response(
            self.model_dump_json(exclude_unset=True), status, mimetype="application/json"
        )


class ApiError(ResponseSchema):
    code: ErrorCode
    message: str = Field(description="For developers. Clients map `code` to their own text.")
    field_errors: dict[str, ErrorCode] | Omitted = OMITTED

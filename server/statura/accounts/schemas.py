from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    EmailStr,
    Field,
    StrictBool,
    StringConstraints,
)
from pydantic_core import PydanticCustomError

from statura.accounts.enums import Sex, Units
from statura.dates import ADULT_AGE_YEARS, compute_age_years, get_current_time
from statura.errors import ErrorCode
from statura.web.schemas import (
    OMITTED,
    Omitted,
    PatchSchema,
    RequestSchema,
    ResponseSchema,
    WithoutNul,
)

MAXIMUM_AGE_YEARS = 120
MAXIMUM_PASSWORD_LENGTH = 256
RESET_CODE_LENGTH = 6
CLIENT_ID_HEADER = "X-Client-Id"


def _normalize_email(email: str) -> str:
    """Return the lowercase ASCII form. Flask-Mail cannot send to a non-ASCII local part."""
    address = validate_email(email, allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


def _validate_birth_date(birth_date: date) -> date:
    age_years = compute_age_years(birth_date, get_current_time().date())
    if age_years < ADULT_AGE_YEARS:
        raise PydanticCustomError(
            ErrorCode.UNDER_AGE, "gives an age below {years}", {"years": ADULT_AGE_YEARS}
        )
    if age_years > MAXIMUM_AGE_YEARS:
        raise PydanticCustomError(
            ErrorCode.OUT_OF_RANGE, "gives an age above {years}", {"years": MAXIMUM_AGE_YEARS}
        )
    return birth_date


Email = Annotated[EmailStr, AfterValidator(_normalize_email)]
Password = Annotated[str, Field(min_length=1, max_length=MAXIMUM_PASSWORD_LENGTH), WithoutNul]
NewPassword = Annotated[str, Field(min_length=8, max_length=MAXIMUM_PASSWORD_LENGTH), WithoutNul]
Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100), WithoutNul
]
BirthDate = Annotated[
    date,
    # pydantic alone would read a number as a Unix time.
    BeforeValidator(lambda value: date.fromisoformat(str(value))),
    AfterValidator(_validate_birth_date),
    Field(examples=["1990-06-12"]),
]
HeightCm = Annotated[float, Field(strict=True, ge=120, le=230)]
ResetCode = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=f"^[0-9]{{{RESET_CODE_LENGTH}}}$")
]


class SignUpRequest(RequestSchema):
    email: Email
    password: NewPassword
    name: Name
    sex: Sex
    birth_date: BirthDate
    height_cm: HeightCm
    units: Units = Units.METRIC


class LogInRequest(RequestSchema):
    email: Email
    password: Password


class PasswordResetRequest(RequestSchema):
    email: Email


class PasswordResetConfirmation(RequestSchema):
    email: Email
    code: ResetCode
    new_password: NewPassword


class PasswordChange(RequestSchema):
    current_password: Password
    new_password: NewPassword


class AccountDeletion(RequestSchema):
    password: Password


class UserPatch(PatchSchema):
    name: Name | Omitted = OMITTED
    sex: Sex | Omitted = OMITTED
    birth_date: BirthDate | Omitted = OMITTED
    height_cm: HeightCm | Omitted = OMITTED
    units: Units | Omitted = OMITTED
    health_connected: StrictBool | Omitted = OMITTED


class User(ResponseSchema):
    id: UUID
    email: str
    name: str
    sex: Sex
    birth_date: date
    height_cm: float
    units: Units
    baseline_scan_id: UUID | None
    health_connected: bool
    created_at: datetime


class Session(ResponseSchema):
    access_token: str
    refresh_token: str
    user: User


class RefreshHeaders(BaseModel):
    client_id: str | None = Field(
        default=None,
        alias=CLIENT_ID_HEADER,
        pattern=r"^[A-Za-z0-9-]{16,64}$",
        description="A random id that the client keeps for the whole session",
    )

from typing import Annotated

from pydantic import StringConstraints

from statura.accounts.schemas import Email
from statura.web.schemas import RequestSchema, WithoutNul


class SupportMessage(RequestSchema):
    email: Email
    subject: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=150), WithoutNul
    ]
    message: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=5000), WithoutNul
    ]

"""Blueprints whose documented security scheme is also the one that is enforced."""

from collections.abc import Callable
from dataclasses import dataclass

from flask import current_app, request
from flask_openapi3 import APIBlueprint, Tag
from pydantic.alias_generators import to_camel

from statura.errors import ErrorCode, UnauthorizedError
from statura.web.schemas import ApiError


@dataclass(frozen=True)
class BearerScheme:
    """An OpenAPI security scheme, with the function that raises unless a token satisfies it."""

    name: str
    authenticate: Callable[[str], None]


class Blueprint(APIBlueprint):
    """A group of routes that share a security scheme. None makes them public."""

    def __init__(self, name: str, *, security: BearerScheme | None) -> None:
        super().__init__(
            name,
            __name__,
            abp_tags=[Tag(name=name)],
            abp_security=[{security.name: []}] if security else None,
            abp_responses={
                422: ApiError,
                "default": {
                    "description": "Error",
                    "content": {
                        "application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}
                    },
                },
            },
            operation_id_callback=lambda name, path, method: to_camel(name),
        )
        self.security = security


def authenticate_request() -> None:
    """Enforce the route's security scheme before its body is read or validated."""
    blueprint = current_app.blueprints.get(request.blueprint or "")
    if isinstance(blueprint, Blueprint) and blueprint.security and request.method != "OPTIONS":
        authorization = request.authorization
        if authorization is None or authorization.type != "bearer" or not authorization.token:
            raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "Authorization has no bearer token")
        blueprint.security.authenticate(authorization.token)


def describe_file_response(media_type: str) -> dict[str, object]:
    return {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}}

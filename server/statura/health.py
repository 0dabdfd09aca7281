"""The readiness check for a load balancer."""

import logging
from typing import Literal

from flask import Response
from redis import RedisError
from sqlalchemy import select

from statura.extensions import db, get_settings
from statura.redis_connection import ping_redis
from statura.web.blueprints import Blueprint
from statura.web.schemas import ResponseSchema

logger = logging.getLogger(__name__)
blueprint = Blueprint("health", security=None)


class Health(ResponseSchema):
    status: Literal["ok", "degraded"]


@blueprint.get("/health", responses={200: Health})
def get_health() -> Response:
    """Return 503 without PostgreSQL, and `degraded` without Redis, which only delays processing."""
    db.session.execute(select(1))
    try:
        ping_redis(get_settings().redis_url)
    except RedisError as error:
        logger.warning("Redis is unreachable: %s", error)
        return Health(status="degraded").to_response()
    return Health(status="ok").to_response()

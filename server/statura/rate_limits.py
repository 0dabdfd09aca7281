"""Rate limits. They apply before validation, so an invalid request counts too."""

from collections.abc import Callable
from dataclasses import dataclass

from flask import Flask, request
from flask_limiter import ApplicationLimit, Limiter
from flask_limiter.util import get_remote_address
from pydantic import TypeAdapter, ValidationError

from statura.accounts.authentication import get_current_user
from statura.accounts.schemas import Email
from statura.redis_connection import REDIS_OPTIONS

EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)


@dataclass(frozen=True)
class RateLimit:
    endpoint: str
    request_count: int
    period: str
    get_key: Callable[[], str]


def _get_user_key() -> str:
    return str(get_current_user().id)


def _get_email_key() -> str:
    try:
        return EMAIL_ADAPTER.validate_python((request.get_json(silent=True) or {}).get("email"))
    except ValidationError:
        return get_remote_address()


RATE_LIMITS = (
    RateLimit("auth.sign_up", 20, "hour", get_remote_address),
    RateLimit("auth.log_in", 30, "minute", get_remote_address),
    RateLimit("auth.log_in", 10, "5 minutes", _get_email_key),
    RateLimit("auth.request_password_reset", 20, "hour", get_remote_address),
    RateLimit("auth.request_password_reset", 3, "15 minutes", _get_email_key),
    RateLimit("auth.request_password_reset", 10, "day", _get_email_key),
    RateLimit("auth.confirm_password_reset", 30, "hour", get_remote_address),
    RateLimit("account.change_password", 10, "hour", _get_user_key),
    RateLimit("account.delete_user", 10, "hour", _get_user_key),
    RateLimit("scanner.pair_scanner", 10, "minute", _get_user_key),
    RateLimit("scans.import_scan", 60, "hour", _get_user_key),
    RateLimit("support.send_support_message", 5, "hour", get_remote_address),
)


def init_rate_limits(app: Flask, multiplier: int) -> None:
    limiter = Limiter(
        get_remote_address,
        app=app,
        application_limits=[_create_limit(rate_limit, multiplier) for rate_limit in RATE_LIMITS],
        storage_options={**REDIS_OPTIONS},
        # While Redis is unreachable, each process counts for itself.
        in_memory_fallback_enabled=True,
        headers_enabled=True,
    )
    # Heartbeats and polling skip the limiter, which parses every limit on each request it checks.
    limited_endpoints = {rate_limit.endpoint for rate_limit in RATE_LIMITS}
    limiter.request_filter(
        lambda: request.endpoint not in limited_endpoints or request.method == "OPTIONS"
    )


def _create_limit(rate_limit: RateLimit, multiplier: int) -> ApplicationLimit:
    return ApplicationLimit(
        f"{rate_limit.request_count * multiplier} per {rate_limit.period}",
        key_function=rate_limit.get_key,
        scope=rate_limit.endpoint,
        exempt_when=lambda: request.endpoint != rate_limit.endpoint,
    )

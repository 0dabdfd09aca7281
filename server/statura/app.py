"""The application factory."""

from collections.abc import Mapping

from flask import Flask, Response
from flask_jwt_extended import JWTManager

from statura.events import init_events
from statura.extensions import db
from statura.mail import mail
from statura.migrations.commands import commands as database_commands
from statura.openapi import create_api
from statura.rate_limits import init_rate_limits
from statura.samples.commands import commands as sample_commands
from statura.scanners.commands import commands as scanner_commands
from statura.settings import Settings
from statura.storage.commands import commands as storage_commands
from statura.storage.interface import Storage
from statura.task_queue import create_celery
from statura.web.blueprints import authenticate_request
from statura.web.error_handlers import init_error_handlers
from statura.web.request_bodies import read_json_body, read_upload_body
from statura.web.request_logging import init_request_logging


def create_app(
    settings: Settings, storage: Storage, config_overrides: Mapping[str, object] | None = None
) -> Flask:
    app = create_api()
    app.config.update(_create_config(settings), **(config_overrides or {}))
    app.extensions.update(settings=settings, storage=storage, celery=create_celery(app))
    db.init_app(app)
    mail.init_app(app)
    JWTManager(app)
    init_events(app, settings.redis_url)
    init_error_handlers(app)

    # These run in order before each view, so an upload is read only if it is authenticated and
    # within its rate limit.
    init_request_logging(app)
    app.before_request(authenticate_request)
    app.before_request(read_json_body)
    init_rate_limits(app, settings.rate_limit_multiplier)
    app.before_request(read_upload_body)
    app.after_request(_add_security_headers)

    for commands in (database_commands, sample_commands, scanner_commands, storage_commands):
        app.cli.add_command(commands)
    return app


def _create_config(settings: Settings) -> dict[str, object]:
    return {
        "SQLALCHEMY_DATABASE_URI": settings.database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": 10,
            "pool_timeout": 10,
            "pool_pre_ping": True,
            # Parameters hold emails, notes and measurements, which must stay out of the logs.
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 3, "options": "-c timezone=UTC"},
        },
        "JWT_SECRET_KEY": settings.secret_key.get_secret_value(),
        # The clock of the instance that issued a token can be slightly ahead.
        "JWT_DECODE_LEEWAY": 10,
        "CELERY_BROKER_URL": settings.redis_url,
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "MAIL_DEFAULT_SENDER": settings.mail_sender,
    }


def _add_security_headers(response: Response) -> Response:
    # The app has its own cache, which log-out erases. No other cache may keep a copy.
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response

"""One log line per request, with a request id and no header, query string or body."""

import logging
import re
import time
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request

logger = logging.getLogger("statura.requests")

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")
LOG_FORMAT = "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s"
# These succeed every few seconds per client, so only their failures are logged.
PERIODIC_ENDPOINTS = {"device.record_heartbeat", "health.get_health"}


def configure_logging() -> None:
    """Send every logger's records to standard error, with the current request's id."""
    handler = logging.StreamHandler()
    handler.addFilter(_add_request_id)
    logging.basicConfig(format=LOG_FORMAT, handlers=[handler])
    logging.getLogger("statura").setLevel(logging.INFO)


def init_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_response)


def _add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = g.get("request_id", "-") if has_app_context() else "-"
    return True


def _start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    is_valid = REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
    g.request_id = proxy_request_id if is_valid else uuid4().hex
    g.request_start_seconds = time.perf_counter()


def _log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    if request.endpoint not in PERIODIC_ENDPOINTS or response.status_code != 200:
        duration_ms = (time.perf_counter() - g.request_start_seconds) * 1000
        route = request.url_rule or "(no route)"
        logger.info("%s %s %d %.0f ms", request.method, route, response.status_code, duration_ms)
    return response

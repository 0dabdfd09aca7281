"""The routes of the API. `python -m statura.openapi` prints their OpenAPI document."""

import json
from importlib.metadata import version

from flask_openapi3 import Info, OpenAPI

from statura import health
from statura.accounts import routes as account_routes
from statura.samples import routes as sample_routes
from statura.scanners import routes as scanner_routes
from statura.scans import routes as scan_routes
from statura.support import routes as support_routes
from statura.web.schemas import ApiError
from statura.web.validation import create_validation_response

BLUEPRINTS = (
    account_routes.auth_blueprint,
    account_routes.session_blueprint,
    account_routes.account_blueprint,
    scanner_routes.scanner_blueprint,
    scanner_routes.device_blueprint,
    scan_routes.blueprint,
    sample_routes.blueprint,
    support_routes.blueprint,
    health.blueprint,
)


def create_api() -> OpenAPI:
    """Return a Flask application that has every route and no configuration."""
    api = OpenAPI(
        "statura",
        info=Info(title="Statura API", version=version("statura")),
        security_schemes={
            blueprint.security.name: {"type": "http", "scheme": "bearer"}
            for blueprint in BLUEPRINTS
            if blueprint.security
        },
        validation_error_model=ApiError,
        validation_error_callback=create_validation_response,
        doc_ui=False,
        static_folder=None,
    )
    for blueprint in BLUEPRINTS:
        api.register_api(blueprint)
    return api


if __name__ == "__main__":
    print(json.dumps(create_api().api_doc, indent=2))

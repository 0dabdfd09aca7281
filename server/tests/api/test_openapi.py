import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
)

from statura.openapi import create_api
from tests.api.clients import get_security_scheme

config = schemathesis.Config.from_dict({"seed": 1, "phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_dict(create_api().api_doc, config=config)


@schema.parametrize()
@settings(
    max_examples=15,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_generated_request_gets_a_documented_response(
    case, app, client, device, capture_id, ready_scan
):
    authorization_by_scheme = {
        "accessToken": client.environ_base["HTTP_AUTHORIZATION"],
        "refreshToken": f"Bearer {client.refresh_token}",
        "deviceSecret": device.environ_base["HTTP_AUTHORIZATION"],
    }
    scheme = get_security_scheme(case.operation.definition.raw) or "accessToken"
    # A generated id never exists, so the request would stop at the 404.
    if "/scans/{id}" in case.path:
        case.path_parameters["id"] = capture_id if scheme == "deviceSecret" else ready_scan["id"]

    response = case.call(app=app, headers={"Authorization": authorization_by_scheme[scheme]})

    case.validate_response(
        response, checks=[not_a_server_error, content_type_conformance, response_schema_conformance]
    )


@pytest.fixture
def ready_scan(create_scan):
    return create_scan()

"""A local HTTP API that replaces the scanners' Bluetooth radios and changes their settings."""

import logging
import secrets
from collections.abc import Callable, Sequence

import httpx
from flask import Flask, abort, request
from flask.typing import ResponseReturnValue
from flask_cors import CORS
from pydantic import BaseModel, Field, ValidationError

from dev.simulator.scanner import ScannerSettings, SimulatedScanner

logger = logging.getLogger(__name__)

REJECTED_WIFI_PASSWORD = "wrong-password"
RSSI_VALUES_DBM = (-48, -63, -77)


class WifiCredentials(BaseModel):
    ssid: str = Field(min_length=1)
    password: str


def create_control_app(
    start_scanner: Callable[[str], SimulatedScanner], serials: Sequence[str], preview_origin: str
) -> Flask:
    """Return the app. start_scanner runs for each of serials and for each added device."""
    app = Flask(__name__)
    CORS(app, origins=[preview_origin])
    scanners = {serial: start_scanner(serial) for serial in serials}

    def get_scanner(serial: str) -> SimulatedScanner:
        return scanners.get(serial) or abort(404, f"no simulated scanner has serial {serial}")

    @app.get("/devices")
    def list_devices() -> ResponseReturnValue:
        return [_serialize_device(scanner) for scanner in list(scanners.values())]

    @app.post("/devices")
    def add_device() -> ResponseReturnValue:
        # A random serial cannot inherit a pairing from an earlier run on the same database.
        serial = f"STA-{secrets.token_hex(3).upper()}"
        scanners[serial] = start_scanner(serial)
        return _serialize_device(scanners[serial]), 201

    @app.patch("/devices/<serial>")
    def update_device(serial: str) -> ResponseReturnValue:
        scanner = get_scanner(serial)
        changes = ScannerSettings.model_validate(request.get_json())
        for field_name in changes.model_fields_set:
            setattr(scanner.settings, field_name, getattr(changes, field_name))
        return _serialize_device(scanner)

    @app.delete("/devices/<serial>")
    def remove_device(serial: str) -> ResponseReturnValue:
        get_scanner(serial).is_running = False
        del scanners[serial]
        return "", 204

    @app.post("/devices/<serial>/wifi")
    def configure_wifi(serial: str) -> ResponseReturnValue:
        scanner = get_scanner(serial)
        credentials = WifiCredentials.model_validate(request.get_json())
        if not scanner.settings.is_button_pressed:
            return {"code": "not_authorized"}, 409
        if credentials.password == REJECTED_WIFI_PASSWORD:
            return {"code": "wifi_failed"}, 409
        try:
            claim_token = scanner.client.create_claim_token()
        except httpx.HTTPError as error:
            logger.warning("%s could not get a claim token: %s", serial, error)
            return {"code": "wifi_failed"}, 409
        scanner.settings.is_online = True
        return {"claimToken": claim_token}

    @app.errorhandler(ValidationError)
    def handle_validation_error(error: ValidationError) -> ResponseReturnValue:
        errors = error.errors(include_url=False, include_input=False)
        return {"code": "validation_failed", "errors": errors}, 422

    return app


def _serialize_device(scanner: SimulatedScanner) -> dict[str, object]:
    return {
        "serial": scanner.serial,
        "name": f"Statura {scanner.serial.removeprefix('STA-')}",
        "rssi": RSSI_VALUES_DBM[sum(scanner.serial.encode()) % len(RSSI_VALUES_DBM)],
        **scanner.settings.model_dump(),
    }

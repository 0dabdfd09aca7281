import httpx
import pytest
from flask import Flask, request

from dev.simulator.device_client import DeviceClient
from dev.simulator.scanner import SimulatedScanner
from statura.scanners.schemas import CaptureFailure, CaptureUpload, Heartbeat

SCAN_ID = "7b0c9a52-3c55-4a8e-9d55-0f6f0f1c2a11"


class FakeDeviceApi:
    """Records device requests after validating them with the server's own schemas."""

    def __init__(self):
        self.capture = None
        self.is_available = True
        self.upload_status = 204
        self.heartbeats = []
        self.uploads = []
        self.uploaded_files = []
        self.failure_reasons = []
        self.app = Flask(__name__)
        self.app.testing = True
        self.app.before_request(self._check_request)
        self.app.post("/device/claim-tokens")(self._create_claim_token)
        self.app.post("/device/heartbeat")(self._record_heartbeat)
        self.app.put(f"/device/scans/{SCAN_ID}/capture")(self._record_upload)
        self.app.put(f"/device/scans/{SCAN_ID}/failure")(self._record_failure)

    def start_capture(self, attempt_number=1, height_cm=170):
        self.capture = {
            "scanId": SCAN_ID,
            "attemptNumber": attempt_number,
            "heightCm": height_cm,
            "sex": "female",
        }

    def _check_request(self):
        assert request.headers["Authorization"] == "Bearer device-secret"
        return None if self.is_available else ("", 503)

    def _create_claim_token(self):
        return {"claimToken": "claim-token"}, 201

    def _record_heartbeat(self):
        self.heartbeats.append(Heartbeat.model_validate(request.json))
        return {"capture": self.capture}

    def _record_upload(self):
        fields = request.form.to_dict() | request.files.to_dict()
        self.uploads.append(CaptureUpload.model_validate(fields, strict=False))
        request.files["file"].seek(0)
        self.uploaded_files.append(request.files["file"].read())
        if self.upload_status == 204:
            self.capture = None
        return "", self.upload_status

    def _record_failure(self):
        self.failure_reasons.append(CaptureFailure.model_validate(request.json).reason)
        self.capture = None
        return "", 204


@pytest.fixture
def device_api():
    return FakeDeviceApi()


@pytest.fixture
def create_simulated_scanner(device_api):
    transport = httpx.WSGITransport(device_api.app)
    with httpx.Client(transport=transport, base_url="http://localhost") as http_client:
        yield lambda serial: SimulatedScanner(serial, DeviceClient(http_client, "device-secret"))

"""HTTP clients that act as an app and as a scanner."""

from contextvars import Context
from io import BytesIO
from uuid import uuid4

from flask.testing import FlaskClient

PASSWORD = "correct horse battery"
SIGN_UP_BODY = {
    "email": "ada@example.com",
    "password": PASSWORD,
    "name": "Ada",
    "sex": "female",
    "birthDate": "1990-06-12",
    "heightCm": 172.5,
}


def create_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


def get_security_scheme(operation):
    """Return the scheme name of an OpenAPI operation, or None for a public one."""
    if "security" not in operation:
        return None
    [requirement] = operation["security"]
    [scheme_name] = requirement.keys()
    return scheme_name


class Client(FlaskClient):
    def open(self, *arguments, **options):
        # A request made from inside another request or a task gets its own database session.
        return Context().run(super().open, *arguments, **options)

    def set_token(self, token):
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"


class AppClient(Client):
    def sign_up(self, **overrides):
        return self.post("/auth/signup", json=SIGN_UP_BODY | overrides)

    def log_in(self, email="ada@example.com", password=PASSWORD):
        return self.post("/auth/login", json={"email": email, "password": password})

    def use_session(self, session):
        self.access_token = session["accessToken"]
        self.refresh_token = session["refreshToken"]
        self.set_token(self.access_token)

    def refresh_session(self, refresh_token, client_id=None):
        headers = {"X-Client-Id": client_id} if client_id else {}
        return self.post("/auth/refresh", headers=headers | create_bearer_header(refresh_token))

    def log_out(self):
        return self.post("/auth/logout", headers=create_bearer_header(self.refresh_token))

    def pair_scanner(self, claim_token, ble_id="ble-1"):
        return self.put("/scanner", json={"claimToken": claim_token, "bleId": ble_id})

    def start_capture(self, **overrides):
        return self.post("/scans", json={"id": str(uuid4()), "timeZone": "UTC"} | overrides)

    def import_scan(self, **overrides):
        form = {
            "id": str(uuid4()),
            "file": (BytesIO(b"imported mesh"), "body.obj"),
            "weightKg": "70",
            "capturedAt": "2026-01-01T08:00:00Z",
            "timeZone": "UTC",
        }
        return self.post("/scans/import", data=form | overrides)

    def get_scan(self, scan_id):
        return self.get(f"/scans/{scan_id}").json


class DeviceClient(Client):
    def fetch_claim_token(self):
        return self.post("/device/claim-tokens").json["claimToken"]

    def send_heartbeat(self, **overrides):
        body = {"firmware": "1.0.0", "weightKg": 70.0} | overrides
        return self.post("/device/heartbeat", json=body)

    def report_phase(self, scan_id, phase, attempt_number=1):
        return self.send_heartbeat(scanId=scan_id, attemptNumber=attempt_number, capturePhase=phase)

    def report_failure(self, scan_id, attempt_number=1):
        body = {"attemptNumber": attempt_number, "reason": "capture_failed"}
        return self.put(f"/device/scans/{scan_id}/failure", json=body)

    def upload_capture(self, scan_id, **overrides):
        form = {
            "attemptNumber": "1",
            "weightKg": "70.25",
            "file": (BytesIO(b"captured mesh"), "capture.ply"),
        }
        return self.put(f"/device/scans/{scan_id}/capture", data=form | overrides)

"""The HTTP half of the scanner protocol."""

from enum import StrEnum, auto
from typing import Literal, Self
from uuid import UUID

import httpx
from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

FIRMWARE_VERSION = "1.4.2"
# The server answers a truncated upload with 400.
RETRYABLE_CLIENT_ERROR_STATUSES = {400, 408, 429}

FailureReason = Literal["unstable_weight", "capture_failed"]


class Phase(StrEnum):
    COUNTDOWN = auto()
    WEIGHING = auto()
    ROTATING = auto()
    UPLOADING = auto()


class CaptureRequest(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    scan_id: UUID
    attempt_number: int
    height_cm: float
    sex: Literal["female", "male"]

    def is_same_attempt(self, other: Self) -> bool:
        return (self.scan_id, self.attempt_number) == (other.scan_id, other.attempt_number)


class UploadRejectedError(Exception):
    """The server refused an upload with a status that a retry cannot change."""


class DeviceClient:
    """Each method raises httpx.HTTPError for a failure that the caller may retry."""

    def __init__(self, http_client: httpx.Client, secret: str) -> None:
        self._http_client = http_client
        self._headers = {"Authorization": f"Bearer {secret}"}

    def create_claim_token(self) -> str:
        response = self._http_client.post("/device/claim-tokens", headers=self._headers)
        return str(response.raise_for_status().json()["claimToken"])

    def send_heartbeat(
        self, weight_kg: float | None, progress: tuple[CaptureRequest, Phase] | None
    ) -> CaptureRequest | None:
        """Report the scanner's status and return the capture that the server expects, if any."""
        body: dict[str, object] = {"firmware": FIRMWARE_VERSION, "weightKg": weight_kg}
        if progress is not None:
            request, phase = progress
            body |= {
                "scanId": str(request.scan_id),
                "attemptNumber": request.attempt_number,
                "capturePhase": phase,
            }
        response = self._http_client.post("/device/heartbeat", json=body, headers=self._headers)
        capture = response.raise_for_status().json()["capture"]
        return None if capture is None else CaptureRequest.model_validate(capture)

    def upload_capture(self, request: CaptureRequest, weight_kg: float, ply_bytes: bytes) -> None:
        response = self._http_client.put(
            f"/device/scans/{request.scan_id}/capture",
            data={"attemptNumber": request.attempt_number, "weightKg": weight_kg},
            files={"file": ("capture.ply", ply_bytes)},
            headers=self._headers,
        )
        if response.is_client_error and response.status_code not in RETRYABLE_CLIENT_ERROR_STATUSES:
            raise UploadRejectedError(f"upload returned {response.status_code}: {response.text}")
        response.raise_for_status()

    def report_failure(self, request: CaptureRequest, reason: FailureReason) -> None:
        self._http_client.put(
            f"/device/scans/{request.scan_id}/failure",
            json={"attemptNumber": request.attempt_number, "reason": reason},
            headers=self._headers,
        ).raise_for_status()

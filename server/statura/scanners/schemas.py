from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from statura.accounts.enums import Sex
from statura.scanners.enums import ScannerStatus
from statura.scans.enums import CapturePhase, FailureReason
from statura.scans.schemas import NonNegativeInt32, WeightKg
from statura.web.schemas import RequestSchema, ResponseSchema, WithoutNul
from statura.web.uploads import MeshFile

Identifier = Annotated[str, Field(min_length=1, max_length=100), WithoutNul]


class PairingRequest(RequestSchema):
    claim_token: Identifier
    ble_id: Identifier


class Scanner(ResponseSchema):
    id: UUID
    user_id: UUID
    serial: str
    ble_id: str
    firmware: str | None
    wifi_configured: bool
    last_seen_at: datetime | None
    status: ScannerStatus
    weight_kg: float | None = Field(
        description="The live weight; null when the platform is empty or the scanner is offline."
    )


class DeviceRequestSchema(RequestSchema):
    # Firmware is updated independently of the server, so an unknown field is not an error.
    model_config = ConfigDict(extra="ignore")


class ClaimToken(ResponseSchema):
    claim_token: str
    expires_at: datetime


class Heartbeat(DeviceRequestSchema):
    """capturePhase counts only when scanId and attemptNumber name the active capture."""

    firmware: Identifier
    weight_kg: Annotated[float, Field(strict=True, ge=-1000, le=1000)] | None = None
    scan_id: UUID | None = None
    attempt_number: NonNegativeInt32 | None = None
    capture_phase: CapturePhase | None = None


class ActiveCapture(ResponseSchema):
    scan_id: UUID
    attempt_number: int
    height_cm: float
    sex: Sex


class HeartbeatResult(ResponseSchema):
    capture: ActiveCapture | None


class CaptureUpload(DeviceRequestSchema):
    attempt_number: NonNegativeInt32
    weight_kg: WeightKg
    file: MeshFile


class CaptureFailure(DeviceRequestSchema):
    attempt_number: NonNegativeInt32
    reason: Literal[FailureReason.UNSTABLE_WEIGHT, FailureReason.CAPTURE_FAILED]

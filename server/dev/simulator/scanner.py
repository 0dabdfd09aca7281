"""The firmware of one simulated scanner, as a state machine that its caller clocks."""

import logging
import random
from dataclasses import dataclass

import httpx
from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from dev.simulator.device_client import (
    CaptureRequest,
    DeviceClient,
    FailureReason,
    Phase,
    UploadRejectedError,
)
from dev.simulator.person import INITIAL_WEIGHT_KG, clamp_weight_kg, create_body_shape
from statura.bodies.capture import create_capture_file

logger = logging.getLogger(__name__)

ACTIVE_HEARTBEAT_INTERVAL_S = 1.0
IDLE_HEARTBEAT_INTERVAL_S = 5.0
MINIMUM_HEARTBEAT_INTERVAL_S = 0.25
COUNTDOWN_DURATION_S = 10.0
WEIGHING_DURATION_S = 2.0
WEIGHING_TIMEOUT_S = 30.0
ROTATION_DURATION_S = 20.0
UPLOAD_DURATION_S = 2.0
WEIGHT_CHANGES_KG = (-0.4, -0.3, -0.2, -0.1, 0.1, 0.2)


class ScannerSettings(BaseModel):
    """The values that the control API can change."""

    model_config = ConfigDict(
        alias_generator=to_camel, serialize_by_alias=True, extra="forbid", strict=True
    )

    is_online: bool = True
    has_weight: bool = True
    is_button_pressed: bool = True
    fail_next_capture: bool = False
    speed_factor: float = Field(default=1.0, gt=0, le=1000)


@dataclass
class Capture:
    request: CaptureRequest
    phase: Phase
    phase_started_at_s: float
    failure_reason: FailureReason | None = None

    def enter_phase(self, phase: Phase, now_s: float) -> None:
        self.phase = phase
        self.phase_started_at_s = now_s


class SimulatedScanner:
    def __init__(self, serial: str, client: DeviceClient) -> None:
        self.serial = serial
        self.client = client
        self.settings = ScannerSettings()
        self.is_running = True
        self._weight_kg = INITIAL_WEIGHT_KG
        self._random = random.Random(serial)
        self._capture: Capture | None = None

    @property
    def heartbeat_interval_s(self) -> float:
        """The time until the next run_step call is due."""
        if self._capture is not None:
            interval_s = ACTIVE_HEARTBEAT_INTERVAL_S / max(self.settings.speed_factor, 1)
            return max(interval_s, MINIMUM_HEARTBEAT_INTERVAL_S)
        if self.settings.has_weight:
            return ACTIVE_HEARTBEAT_INTERVAL_S
        return IDLE_HEARTBEAT_INTERVAL_S

    def run_step(self, now_s: float) -> None:
        """Advance by at most one phase, send a heartbeat and send a finished capture's result."""
        if self._capture is not None and self._capture.failure_reason is None:
            self._advance_capture(self._capture, now_s)
        if not self.settings.is_online:
            return
        try:
            self._exchange_heartbeat(now_s)
            if self._capture is not None:
                self._send_result(self._capture, now_s)
        except httpx.HTTPError as error:
            logger.warning("%s retries after a failed request: %s", self.serial, error)

    def _get_phase_elapsed_s(self, capture: Capture, now_s: float) -> float:
        return (now_s - capture.phase_started_at_s) * self.settings.speed_factor

    def _advance_capture(self, capture: Capture, now_s: float) -> None:
        elapsed_s = self._get_phase_elapsed_s(capture, now_s)
        match capture.phase:
            case Phase.COUNTDOWN if elapsed_s >= COUNTDOWN_DURATION_S:
                capture.enter_phase(Phase.WEIGHING, now_s)
            case Phase.WEIGHING if self.settings.has_weight and elapsed_s >= WEIGHING_DURATION_S:
                capture.enter_phase(Phase.ROTATING, now_s)
            case Phase.WEIGHING if elapsed_s >= WEIGHING_TIMEOUT_S:
                capture.failure_reason = "unstable_weight"
            case Phase.ROTATING if self.settings.fail_next_capture:
                self.settings.fail_next_capture = False
                capture.failure_reason = "capture_failed"
            case Phase.ROTATING if elapsed_s >= ROTATION_DURATION_S:
                capture.enter_phase(Phase.UPLOADING, now_s)

    def _exchange_heartbeat(self, now_s: float) -> None:
        capture = self._capture
        request = self.client.send_heartbeat(
            weight_kg=self._weight_kg if self.settings.has_weight else None,
            progress=None if capture is None else (capture.request, capture.phase),
        )
        if request is None:
            self._capture = None
        elif capture is None or not request.is_same_attempt(capture.request):
            self._capture = Capture(request, Phase.COUNTDOWN, now_s)
            self._weight_kg = clamp_weight_kg(self._weight_kg, request.height_cm)

    def _send_result(self, capture: Capture, now_s: float) -> None:
        elapsed_s = self._get_phase_elapsed_s(capture, now_s)
        if capture.failure_reason is not None:
            self.client.report_failure(capture.request, capture.failure_reason)
            self._capture = None
        elif capture.phase is Phase.UPLOADING and elapsed_s >= UPLOAD_DURATION_S:
            self._upload_mesh(capture)

    def _upload_mesh(self, capture: Capture) -> None:
        request = capture.request
        shape = create_body_shape(request.sex, request.height_cm, self._weight_kg)
        # The seed depends only on the attempt, so a repeated upload sends the same file.
        ply_bytes = create_capture_file(shape, seed=request.scan_id.int + request.attempt_number)
        try:
            self.client.upload_capture(request, self._weight_kg, ply_bytes)
        except UploadRejectedError as error:
            logger.warning("%s discards scan %s: %s", self.serial, request.scan_id, error)
            capture.failure_reason = "capture_failed"
            return
        self._capture = None
        self._weight_kg = round(self._weight_kg + self._random.choice(WEIGHT_CHANGES_KG), 1)

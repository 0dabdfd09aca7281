from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from statura.accounts.models import User
from statura.dates import format_local_time, get_current_time, get_local_date
from statura.extensions import Model
from statura.processing.loading import MeshFormat
from statura.processing.outputs.files import OutputFile
from statura.processing.sites import Site
from statura.scanners.models import Scanner
from statura.scans.enums import CapturePhase, FailureReason, ScanState
from statura.scans.schemas import Measurement

MESH_OBJECT_NAME = "mesh"
FOUR_UP_FILES = (OutputFile.FRONT, OutputFile.BACK, OutputFile.LEFT, OutputFile.RIGHT)


class Scan(Model):
    __tablename__ = "scans"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    scanner_id: Mapped[UUID | None] = mapped_column(ForeignKey(Scanner.id))
    is_sample: Mapped[bool] = mapped_column(default=False)
    captured_at: Mapped[datetime]
    time_zone: Mapped[str]
    note: Mapped[str] = mapped_column(default="")
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)

    state: Mapped[ScanState]
    attempt_number: Mapped[int] = mapped_column(default=1)
    # Set exactly while the state is capturing or uploading.
    capture_phase: Mapped[CapturePhase | None]
    # These two are set exactly while the state is neither ready nor failed.
    phase_started_at: Mapped[datetime | None]
    deadline_at: Mapped[datetime | None]
    capture_ended_at: Mapped[datetime | None]
    failure_reason: Mapped[FailureReason | None]

    # Set while the mesh waits to be processed: the time at which to enqueue the job again.
    job_due_at: Mapped[datetime | None]
    job_run_count: Mapped[int] = mapped_column(default=0)

    mesh_prefix: Mapped[str | None]
    mesh_format: Mapped[MeshFormat | None]
    files_prefix: Mapped[str | None]

    weight_kg: Mapped[float | None]
    # Keyed by Site.
    circumferences_cm: Mapped[dict[str, float]] = mapped_column(JSONB, default=dict)
    iliac_crest_cm: Mapped[float | None]
    body_fat_pct: Mapped[float | None]
    lean_mass_kg: Mapped[float | None]
    fat_mass_kg: Mapped[float | None]
    waist_to_hip: Mapped[float | None]
    waist_to_height: Mapped[float | None]
    metrics_version: Mapped[int] = mapped_column(default=0)
    health_synced_at: Mapped[datetime | None]

    @property
    def local_date(self) -> date:
        return get_local_date(self.captured_at, self.time_zone)

    @property
    def local_time(self) -> str:
        return format_local_time(self.captured_at, self.time_zone)

    @property
    def phase_elapsed_ms(self) -> int | None:
        if self.phase_started_at is None:
            return None
        # Another host's clock wrote phase_started_at, and it can be slightly ahead.
        return max(0, (get_current_time() - self.phase_started_at) // timedelta(milliseconds=1))

    @property
    def is_recomputing(self) -> bool:
        return self.state is ScanState.READY and self.job_due_at is not None

    @property
    def measurements(self) -> list[Measurement]:
        values_cm = self.circumferences_cm
        return [{"site": site, "valueCm": values_cm[site]} for site in Site if site in values_cm]

    @property
    def model_key(self) -> OutputFile | None:
        return OutputFile.MODEL if self.files_prefix else None

    @property
    def thumb_key(self) -> OutputFile | None:
        return OutputFile.THUMBNAIL if self.files_prefix else None

    @property
    def four_up_keys(self) -> tuple[OutputFile, ...]:
        return FOUR_UP_FILES if self.files_prefix else ()


# These conditions have no bound parameter, so prepared statements can use their partial indexes.
IS_ACTIVE_CAPTURE = Scan.capture_phase.is_not(None)
IS_UNFINISHED = Scan.deadline_at.is_not(None)
HAS_PENDING_JOB = Scan.job_due_at.is_not(None)

Index("ix_scans_history", Scan.user_id, Scan.captured_at, Scan.id)
Index("ix_scans_active_capture", Scan.scanner_id, unique=True, postgresql_where=IS_ACTIVE_CAPTURE)
Index("ix_scans_unfinished", Scan.deadline_at, postgresql_where=IS_UNFINISHED)
Index("ix_scans_pending_job", Scan.user_id, postgresql_where=HAS_PENDING_JOB)

import unicodedata
from datetime import date, datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, RootModel, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError
from typing_extensions import TypedDict

from statura.dates import get_current_time
from statura.errors import ErrorCode
from statura.processing.outputs.files import OutputFile
from statura.processing.sites import Site
from statura.scans.enums import CapturePhase, FailureReason, ScanState
from statura.web.schemas import (
    OMITTED,
    Instant,
    Omitted,
    PatchSchema,
    RequestSchema,
    ResponseSchema,
    TimeZone,
    WithoutNul,
)
from statura.web.uploads import MeshFile

MINIMUM_WEIGHT_KG = 25
MAXIMUM_WEIGHT_KG = 300
# Two hexadecimal digits divide a history into at most 256 parts, which all fit in one URL.
ID_PREFIX_LENGTH = 2
ID_PREFIX_PATTERN = f"[0-9a-f]{{{ID_PREFIX_LENGTH}}}"
# A clock that was set by hand in the wrong time zone is off by hours.
MAXIMUM_CLOCK_SKEW = timedelta(hours=12)


def _clamp_to_current_time(instant: datetime) -> datetime:
    """Replace the current time of a client's fast clock with the server's."""
    now = get_current_time()
    if instant > now + MAXIMUM_CLOCK_SKEW:
        raise PydanticCustomError(ErrorCode.DATE_IN_FUTURE, "is in the future")
    return min(instant, now)


def normalize_tag(label: str) -> str:
    """Return the form in which two labels that differ only by case are equal."""
    return unicodedata.normalize("NFC", label).lower()


def _remove_duplicate_tags(labels: list[str]) -> list[str]:
    first_labels: dict[str, str] = {}
    for label in labels:
        first_labels.setdefault(normalize_tag(label), label)
    return list(first_labels.values())


WeightKg = Annotated[float, Field(strict=True, ge=MINIMUM_WEIGHT_KG, le=MAXIMUM_WEIGHT_KG)]
CapturedAt = Annotated[
    Instant, AfterValidator(_clamp_to_current_time), Field(examples=["2026-06-12T07:30:00Z"])
]
NonNegativeInt32 = Annotated[int, Field(strict=True, ge=0, le=2**31 - 1)]
EditSequenceNumber = Annotated[
    int,
    Field(
        strict=True,
        ge=0,
        le=2**53 - 1,
        description="Orders one session's edits. A request with a lower number than an applied "
        "one is refused with stale_edit.",
    ),
]
IdPrefixes = Annotated[
    str,
    Field(
        pattern=f"^{ID_PREFIX_PATTERN}(,{ID_PREFIX_PATTERN})*$",
        description="Comma-separated. Only scans whose id starts with one of these are listed.",
    ),
]
Note = Annotated[str, Field(max_length=2000), WithoutNul]
TagLabel = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=30), WithoutNul
]
TagLabels = Annotated[list[TagLabel], Field(max_length=10), AfterValidator(_remove_duplicate_tags)]


class ScanPath(BaseModel):
    id: UUID


class ScanFilePath(ScanPath):
    name: OutputFile


class PageQuery(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    cursor: str | Omitted = OMITTED
    limit: int = Field(default=100, ge=1, le=500)
    id_prefixes: IdPrefixes | Omitted = OMITTED


class CaptureRequest(RequestSchema):
    id: UUID
    time_zone: TimeZone


class ScanImport(RequestSchema):
    id: UUID
    file: MeshFile
    weight_kg: WeightKg
    captured_at: CapturedAt
    time_zone: TimeZone


class ScanPatch(PatchSchema):
    """weightKg, capturedAt and timeZone apply only to an import. healthSyncedAt is ignored when
    metricsVersion, the version written to the health store, is no longer the scan's."""

    note: Note | Omitted = OMITTED
    tags: TagLabels | Omitted = OMITTED
    sequence_number: EditSequenceNumber | Omitted = OMITTED
    health_synced_at: Instant | Omitted = OMITTED
    metrics_version: NonNegativeInt32 | Omitted = OMITTED
    weight_kg: WeightKg | Omitted = OMITTED
    captured_at: CapturedAt | Omitted = OMITTED
    time_zone: TimeZone | Omitted = OMITTED


# Not a model, because a page holds thousands of these and a dict is several times cheaper.
class Measurement(TypedDict):
    site: Site
    valueCm: float


class Scan(ResponseSchema):
    id: UUID
    user_id: UUID
    scanner_id: UUID | None = Field(description="Null for an import.")
    captured_at: datetime
    time_zone: str
    local_date: date = Field(description="The date of capturedAt in timeZone.")
    local_time: str = Field(description="The time of capturedAt in timeZone, as HH:MM.")
    state: ScanState
    capture_phase: CapturePhase | None
    phase_elapsed_ms: int | None = Field(
        description="By the server's clock: time in capturePhase while capturing, time since "
        "captureEndedAt while uploading or processing, otherwise null."
    )
    attempt_number: int
    capture_ended_at: datetime | None
    failure_reason: FailureReason | None
    model_key: OutputFile | None
    thumb_key: OutputFile | None
    four_up_keys: list[OutputFile] = Field(
        description="Front, back, left and right; empty unless ready."
    )
    weight_kg: float | None
    body_fat_pct: float | None
    lean_mass_kg: float | None
    fat_mass_kg: float | None
    waist_to_hip: float | None
    waist_to_height: float | None
    measurements: list[Measurement]
    note: str
    tags: list[str]
    health_synced_at: datetime | None
    metrics_version: int = Field(
        description="Rises on each recomputation or correction. Files may change with it."
    )
    is_recomputing: bool = Field(
        description="True while a ready scan waits to be measured at a corrected height."
    )
    is_sample: bool


class ScanPage(ResponseSchema):
    items: list[Scan]
    next_cursor: str | None


class ScanRevision(ResponseSchema):
    revision: str
    revisions_by_id_prefix: dict[str, str] = Field(
        description=f"The revision of the scans whose ids share their first {ID_PREFIX_LENGTH} "
        "characters. A prefix with no scan is absent."
    )


class Tag(ResponseSchema):
    user_id: UUID
    label: str
    usage_count: int


class TagList(RootModel[list[Tag]]):
    pass

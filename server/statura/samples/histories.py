"""The three simulated people of sample mode: their builds, weights, notes and tags over time."""

from dataclasses import dataclass, replace
from datetime import date, datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from statura.bodies.generator import BodyShape
from statura.bodies.shape_model import BodySex
from statura.samples.enums import SampleGoal


@dataclass(frozen=True, kw_only=True)
class HistoryScan:
    """A scan whose mesh is create_capture_file(shape, seed) and whose weight is shape's."""

    captured_at: datetime
    time_zone: str
    shape: BodyShape
    seed: int
    note: str
    tags: tuple[str, ...]


@dataclass(frozen=True)
class SampleHistory:
    """A sample profile with its scans, oldest first."""

    id: str
    display_name: str
    birth_date: date
    goal: SampleGoal
    scans: tuple[HistoryScan, ...]

    @property
    def sex(self) -> BodySex:
        return self.scans[0].shape.sex

    @property
    def height_cm(self) -> float:
        return self.scans[0].shape.height_cm


class _Row(NamedTuple):
    local_time: str
    weight_kg: float
    muscle: float
    tags: tuple[str, ...] = ()
    note: str = ""


def _create_scans(shape: BodyShape, time_zone: str, rows: list[_Row]) -> tuple[HistoryScan, ...]:
    """Return one scan per row, with shape's weight and muscle replaced by the row's."""
    return tuple(
        HistoryScan(
            captured_at=datetime.fromisoformat(row.local_time).replace(tzinfo=ZoneInfo(time_zone)),
            time_zone=time_zone,
            shape=replace(shape, weight_kg=row.weight_kg, muscle=row.muscle),
            seed=index,
            note=row.note,
            tags=row.tags,
        )
        for index, row in enumerate(rows)
    )


_MAYA_SCANS = _create_scans(
    BodyShape(
        sex="female", height_cm=166, weight_kg=78.6, chest=0.3, abdomen=-0.4, limb_asymmetry=0.05
    ),
    "America/Chicago",
    [
        _Row("2026-03-14 07:42", 78.6, -0.3, ("morning", "fasted"), "Day one. Walking every day."),
        _Row("2026-04-04 07:55", 76.7, -0.26, ("morning", "fasted")),
        _Row("2026-04-26 08:20", 75.3, -0.18, ("morning",), "Started lifting twice a week."),
        _Row("2026-05-23 07:31", 73.6, -0.06, ("morning", "fasted")),
        _Row("2026-06-15 06:58", 72.4, 0.05, ("morning",), "Down a jeans size!"),
        _Row("2026-07-12 19:14", 73.3, 0.03, ("after holiday",), "Two weeks in Italy. Worth it."),
        _Row("2026-08-08 07:48", 71.6, 0.14, ("morning", "fasted")),
        _Row("2026-09-03 07:05", 71.5, 0.3, ("plateau",), "The scale is stuck but my waist isn't."),
        _Row("2026-09-27 08:36", 70.1, 0.38, ("morning",), "More protein, earlier nights."),
        _Row("2026-10-24 07:50", 68.4, 0.47, ("morning", "fasted"), "Ran my first 10K."),
        _Row("2026-11-21 08:09", 67.5, 0.54, ("morning",)),
        _Row("2026-12-15 07:12", 66.8, 0.6, ("morning", "fasted"), "Nine months in. Feel strong."),
    ],
)

_JONAS_SCANS = _create_scans(
    BodyShape(
        sex="male", height_cm=181, weight_kg=71.2, shoulders=0.3, abdomen=-0.2, limb_asymmetry=0.08
    ),
    "Europe/Berlin",
    [
        _Row("2025-12-13 09:10", 71.2, -0.2, ("morning",), "Starting out: full body, three days."),
        _Row("2026-01-17 09:24", 72.8, -0.04, ("bulk", "morning")),
        _Row("2026-02-18 07:15", 74.3, 0.12, ("bulk", "morning"), "Benched 60 kg for five."),
        _Row("2026-03-22 10:02", 75.9, 0.27, ("bulk", "rest day")),
        _Row("2026-04-25 09:31", 77.2, 0.39, ("bulk",), "Shirts are getting tight at the sleeves."),
        _Row("2026-05-28 18:47", 76.6, 0.37, ("deload", "evening"), "Flu, then a week off."),
        _Row("2026-07-02 07:08", 78.4, 0.53, ("bulk", "morning"), "Moved to a four-day split."),
        _Row("2026-08-05 07:20", 80.1, 0.62, ("bulk", "morning")),
        _Row("2026-09-06 09:45", 78.5, 0.75, ("cut", "fasted"), "Short cut. Kept all my lifts."),
        _Row("2026-10-10 09:18", 79.3, 0.85, ("bulk", "rest day")),
        _Row("2026-11-12 07:11", 80.5, 0.93, ("bulk", "morning"), "First 140 kg deadlift."),
        _Row("2026-12-14 07:26", 81.4, 1.0, ("morning", "fasted"), "One year, ten kilos."),
    ],
)

_VICTOR_SCANS = _create_scans(
    BodyShape(sex="male", height_cm=175, weight_kg=101.2, age=0.5, limb_asymmetry=-0.06),
    "Europe/London",
    [
        _Row("2026-01-11 08:50", 101.2, -0.4, ("morning",), "Doctor's orders. Time to start."),
        _Row("2026-02-08 09:05", 98.1, -0.36, ("morning", "walking"), "No beer on weekdays."),
        _Row("2026-03-10 06:44", 95.6, -0.28, ("morning", "walking")),
        _Row("2026-04-12 08:58", 93.4, -0.19, ("cycling",), "Got the old bike out of the shed."),
        _Row("2026-05-10 09:12", 91.0, -0.08, ("morning", "cycling"), "Two notches on the belt."),
        _Row("2026-06-11 20:35", 90.8, -0.06, ("plateau", "evening"), "Sore knee, an easy month."),
        _Row("2026-07-12 08:41", 90.5, 0.0, ("plateau", "swimming")),
        _Row("2026-08-16 09:20", 88.2, 0.1, ("morning", "swimming"), "The knee likes the pool."),
        _Row("2026-09-13 08:33", 86.3, 0.2, ("morning", "cycling"), "Rode 50 miles with Anna."),
        _Row("2026-10-13 06:52", 84.7, 0.29, ("morning", "cycling")),
        _Row("2026-11-15 09:02", 83.4, 0.36, ("morning",)),
        _Row("2026-12-13 08:47", 82.8, 0.4, ("morning",), "Check-up went well. Need a new suit."),
    ],
)

SAMPLE_HISTORIES = (
    SampleHistory("maya", "Maya", date(1993, 2, 9), SampleGoal.LOSING_FAT, _MAYA_SCANS),
    SampleHistory("jonas", "Jonas", date(1999, 11, 2), SampleGoal.BUILDING_MUSCLE, _JONAS_SCANS),
    SampleHistory(
        "victor", "Victor", date(1973, 12, 28), SampleGoal.GETTING_BACK_IN_SHAPE, _VICTOR_SCANS
    ),
)

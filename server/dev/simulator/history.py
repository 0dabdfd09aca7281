"""The dev account's past scans, which the simulator's next capture continues."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from dev.simulator.person import INITIAL_WEIGHT_KG, clamp_weight_kg, create_body_shape
from statura.bodies.shape_model import BodySex
from statura.samples.histories import HistoryScan

# (days before now, local time, kg above the platform's weight, tags, note)
HISTORY_ROWS = (
    (152, time(7, 35), 7.4, ("morning", "fasted"), "First scan. Aiming for three workouts a week."),
    (124, time(7, 50), 5.6, ("morning",), ""),
    (97, time(8, 12), 4.1, ("morning", "fasted"), "Sleeping better already."),
    (73, time(19, 5), 4.6, ("after holiday",), "A week away and no training."),
    (51, time(7, 28), 2.9, ("morning",), ""),
    (28, time(7, 41), 1.7, ("morning", "fasted"), "Added a long walk on Sundays."),
    (16, time(8, 3), 1.3, (), ""),
    (4, time(7, 19), 0.4, ("morning", "fasted"), ""),
)


def create_dev_history(
    sex: BodySex, height_cm: float, now: datetime, time_zone: str
) -> tuple[HistoryScan, ...]:
    """Return five months of scans, oldest first, that end a few days before now."""
    zone = ZoneInfo(time_zone)
    today = now.astimezone(zone).date()
    platform_weight_kg = clamp_weight_kg(INITIAL_WEIGHT_KG, height_cm)
    return tuple(
        HistoryScan(
            captured_at=datetime.combine(today - timedelta(days=day_count), local_time, zone),
            time_zone=time_zone,
            shape=create_body_shape(sex, height_cm, round(platform_weight_kg + offset_kg, 1)),
            seed=day_count,
            note=note,
            tags=tags,
        )
        for day_count, local_time, offset_kg, tags, note in HISTORY_ROWS
    )

from datetime import UTC, datetime

from dev.simulator.history import create_dev_history

NOW = datetime(2026, 6, 13, 3, 30, tzinfo=UTC)


def test_history_ends_four_local_days_before_now():
    scans = create_dev_history("female", 168, NOW, "America/Los_Angeles")

    assert scans[-1].captured_at.isoformat() == "2026-06-08T07:19:00-07:00"


def test_history_ends_just_above_the_platform_weight():
    scans = create_dev_history("female", 168, NOW, "UTC")

    assert (scans[0].shape.weight_kg, scans[-1].shape.weight_kg) == (79.4, 72.4)

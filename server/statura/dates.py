"""The server's clock and calendar arithmetic."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

ADULT_AGE_YEARS = 18


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def format_local_time(instant: datetime, time_zone: str) -> str:
    return f"{instant.astimezone(ZoneInfo(time_zone)):%H:%M}"


def compute_age_years(birth_date: date, on_date: date) -> int:
    """Return the number of whole years from birth_date to on_date."""
    is_before_birthday = (on_date.month, on_date.day) < (birth_date.month, birth_date.day)
    return on_date.year - birth_date.year - is_before_birthday

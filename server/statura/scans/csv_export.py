"""The CSV export. It is ASCII, with ISO dates and decimal points in every locale."""

import csv
from dataclasses import dataclass
from decimal import Decimal
from io import StringIO
from typing import Literal

from pydantic.alias_generators import to_snake
from sqlalchemy import select

from statura.accounts.enums import Units
from statura.accounts.models import User
from statura.dates import get_local_date
from statura.extensions import db
from statura.processing.sites import Site
from statura.scans.enums import ScanState
from statura.scans.models import Scan
from statura.scans.rounding import round_half_up, to_decimal

UnitKind = Literal["mass", "length", "percent", "ratio"]


@dataclass(frozen=True)
class DisplayUnit:
    header_suffix: str
    decimal_places: int
    size_in_stored_unit: Decimal = Decimal(1)


METRIC_UNITS: dict[UnitKind, DisplayUnit] = {
    "mass": DisplayUnit(" (kg)", 1),
    "length": DisplayUnit(" (cm)", 1),
    "percent": DisplayUnit(" (%)", 1),
    "ratio": DisplayUnit("", 2),
}
DISPLAY_UNITS: dict[Units, dict[UnitKind, DisplayUnit]] = {
    Units.METRIC: METRIC_UNITS,
    Units.IMPERIAL: {
        **METRIC_UNITS,
        "mass": DisplayUnit(" (lb)", 1, Decimal("0.45359237")),
        "length": DisplayUnit(" (in)", 1, Decimal("2.54")),
    },
}
VALUE_COLUMNS: dict[str, UnitKind] = {
    "Weight": "mass",
    "Body fat": "percent",
    "Lean mass": "mass",
    "Fat mass": "mass",
    "Waist-to-hip": "ratio",
    **{to_snake(site).replace("_", " ").capitalize(): "length" for site in Site},
}


def export_scans(user: User) -> str:
    units = [DISPLAY_UNITS[user.units][kind] for kind in VALUE_COLUMNS.values()]
    rows = db.session.execute(
        select(
            Scan.captured_at,
            Scan.time_zone,
            Scan.circumferences_cm,
            Scan.weight_kg,
            Scan.body_fat_pct,
            Scan.lean_mass_kg,
            Scan.fat_mass_kg,
            Scan.waist_to_hip,
        )
        .where(Scan.user_id == user.id, Scan.state == ScanState.READY)
        .order_by(Scan.captured_at, Scan.id)
    )
    csv_rows = []
    for captured_at, time_zone, circumferences_cm, *metrics in rows:
        values = [*metrics, *(circumferences_cm[site] for site in Site)]
        local_date = get_local_date(captured_at, time_zone).isoformat()
        csv_rows.append([local_date, *map(format_value, values, units)])

    output = StringIO()
    writer = csv.writer(output)
    headers = [name + unit.header_suffix for name, unit in zip(VALUE_COLUMNS, units, strict=True)]
    writer.writerow(["Date", *headers])
    # After travel across time zones, a later scan can have an earlier local date.
    writer.writerows(sorted(csv_rows, key=lambda row: row[0]))
    return output.getvalue()


def format_value(value: float | None, unit: DisplayUnit) -> str:
    """Convert a stored metric value to `unit`, then round half up."""
    if value is None:
        return ""
    return str(round_half_up(to_decimal(value) / unit.size_in_stored_unit, unit.decimal_places))

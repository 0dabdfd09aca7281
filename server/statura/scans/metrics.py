"""Values derived from a scan's weight and circumferences and from its owner's profile."""

from sqlalchemy import select

from statura.accounts.models import User
from statura.extensions import db
from statura.processing.body_fat import estimate_body_fat_pct
from statura.processing.sites import Site
from statura.scans.enums import ScanState
from statura.scans.models import Scan
from statura.scans.rounding import round_half_up, to_decimal

DAYS_PER_YEAR = 365.2425


def round_circumference(value_cm: float) -> float:
    return float(round_half_up(to_decimal(value_cm), 1))


def update_metrics(scan: Scan, user: User) -> None:
    """Recompute the derived values of a measured scan as its next metrics_version."""
    if scan.weight_kg is None or scan.iliac_crest_cm is None:
        raise ValueError(f"scan {scan.id} has not been measured")
    estimate_pct = estimate_body_fat_pct(
        sex=user.sex.value,
        # Fractional, so that a birthday does not show as a step in body fat.
        age_years=(scan.local_date - user.birth_date).days / DAYS_PER_YEAR,
        height_cm=user.height_cm,
        weight_kg=scan.weight_kg,
        iliac_crest_cm=scan.iliac_crest_cm,
        hips_cm=scan.circumferences_cm[Site.HIPS],
    )
    body_fat_pct = round_half_up(to_decimal(estimate_pct), 1)
    weight_kg = to_decimal(scan.weight_kg)
    fat_mass_kg = weight_kg * body_fat_pct / 100
    waist_cm = scan.circumferences_cm[Site.WAIST]

    scan.body_fat_pct = float(body_fat_pct)
    scan.fat_mass_kg = float(fat_mass_kg)
    scan.lean_mass_kg = float(weight_kg - fat_mass_kg)
    scan.waist_to_hip = _compute_ratio(waist_cm, scan.circumferences_cm[Site.HIPS])
    scan.waist_to_height = _compute_ratio(waist_cm, user.height_cm)
    scan.metrics_version += 1
    scan.health_synced_at = None


def update_all_metrics(user: User) -> None:
    """Recompute the derived values of the locked user's ready scans, without committing."""
    ready_scans = select(Scan).where(Scan.user_id == user.id, Scan.state == ScanState.READY)
    for scan in db.session.scalars(ready_scans):
        update_metrics(scan, user)


def _compute_ratio(numerator: float, denominator: float) -> float:
    return float(round_half_up(to_decimal(numerator) / to_decimal(denominator), 2))

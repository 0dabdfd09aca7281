"""Infer the length unit, which mesh files do not state, and check the resulting height."""

import math

from statura.processing.errors import MeshRejectedError, RejectionReason

METERS_PER_UNIT = {"meter": 1.0, "inch": 0.0254, "centimeter": 0.01, "millimeter": 0.001}
TYPICAL_HEIGHT_M = 1.7
ADULT_HEIGHT_RANGE_M = (1.2, 2.5)
HEIGHT_TOLERANCE_RATIO = 0.1


def infer_meters_per_unit(mesh_height: float, profile_height_m: float | None) -> float:
    """Return the scale of the unit that brings mesh_height closest to the expected height."""
    expected_height_m = profile_height_m or TYPICAL_HEIGHT_M
    return min(
        METERS_PER_UNIT.values(),
        key=lambda scale: abs(math.log(mesh_height * scale / expected_height_m)),
    )


def check_height(mesh_height_m: float, profile_height_m: float | None) -> None:
    """Refuse a height that differs from profile_height_m or, without one, is not an adult's."""
    if profile_height_m is None:
        minimum_m, maximum_m = ADULT_HEIGHT_RANGE_M
    else:
        minimum_m = profile_height_m * (1 - HEIGHT_TOLERANCE_RATIO)
        maximum_m = profile_height_m * (1 + HEIGHT_TOLERANCE_RATIO)
    if not minimum_m <= mesh_height_m <= maximum_m:
        raise MeshRejectedError(
            RejectionReason.HEIGHT_MISMATCH,
            f"mesh height is {mesh_height_m:.2f} m; expected {minimum_m:.2f} to {maximum_m:.2f} m",
        )

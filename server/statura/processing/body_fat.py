"""Estimates body fat on the DXA scale by per-sex linear regression. See docs/body-fat.md."""

import json
import math
from functools import cache
from pathlib import Path
from typing import Literal

COEFFICIENTS_PATH = Path(__file__).with_name("body_fat_coefficients.json")

# Inputs are clamped to ranges that the training data covers, the result to a physiological one.
AGE_RANGE_YEARS = (18.0, 85.0)
HEIGHT_RANGE_CM = (140.0, 195.0)
BMI_RANGE = (16.0, 55.0)
ILIAC_CREST_TO_HEIGHT_RANGE = (0.36, 0.98)
HEIGHT_TO_HIPS_RANGE = (1.0, 2.12)
BODY_FAT_RANGE_PCT = {"female": (12.0, 60.0), "male": (5.0, 55.0)}


def estimate_body_fat_pct(
    *,
    sex: Literal["female", "male"],
    age_years: float,
    height_cm: float,
    weight_kg: float,
    iliac_crest_cm: float,
    hips_cm: float,
) -> float:
    """Return the unrounded estimate, which is non-decreasing in iliac_crest_cm and hips_cm."""
    features = compute_features(
        age_years=age_years,
        height_cm=height_cm,
        weight_kg=weight_kg,
        iliac_crest_cm=iliac_crest_cm,
        hips_cm=hips_cm,
    )
    coefficients = _load_coefficients()[sex]
    estimate_pct = sum(coefficients[name] * value for name, value in features.items())
    return _clamp_value(estimate_pct, BODY_FAT_RANGE_PCT[sex])


def compute_features(
    *, age_years: float, height_cm: float, weight_kg: float, iliac_crest_cm: float, hips_cm: float
) -> dict[str, float]:
    """Return the regression's clamped inputs by name, for estimating and for fitting."""
    clamped_age_years = _clamp_value(age_years, AGE_RANGE_YEARS)
    bmi = _clamp_value(weight_kg / (height_cm / 100) ** 2, BMI_RANGE)
    iliac_crest_to_height = _clamp_value(iliac_crest_cm / height_cm, ILIAC_CREST_TO_HEIGHT_RANGE)
    return {
        "intercept": 1.0,
        "age": clamped_age_years,
        "age_above_50": max(clamped_age_years - 50, 0),
        "log_height": math.log(_clamp_value(height_cm, HEIGHT_RANGE_CM)),
        "log_bmi": math.log(bmi),
        "inverse_bmi": 1 / bmi,
        "log_iliac_crest_to_height": math.log(iliac_crest_to_height),
        "height_to_hips": _clamp_value(height_cm / hips_cm, HEIGHT_TO_HIPS_RANGE),
    }


@cache
def _load_coefficients() -> dict[str, dict[str, float]]:
    coefficients: dict[str, dict[str, float]] = json.loads(COEFFICIENTS_PATH.read_bytes())
    return coefficients


def _clamp_value(value: float, value_range: tuple[float, float]) -> float:
    minimum, maximum = value_range
    return min(max(value, minimum), maximum)

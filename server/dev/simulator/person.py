"""The simulated person on the platform."""

import numpy as np

from statura.bodies.generator import BodyShape
from statura.bodies.shape_model import BodySex

INITIAL_WEIGHT_KG = 72.0
PLAUSIBLE_BMI_RANGE = (20.0, 32.0)
# BodyShape.muscle at the two ends of PLAUSIBLE_BMI_RANGE: the person loses mostly fat.
MUSCLE_RANGE = (0.7, -0.3)


def create_body_shape(sex: BodySex, height_cm: float, weight_kg: float) -> BodyShape:
    bmi = weight_kg / (height_cm / 100) ** 2
    return BodyShape(
        sex=sex,
        height_cm=height_cm,
        weight_kg=weight_kg,
        muscle=float(np.interp(bmi, PLAUSIBLE_BMI_RANGE, MUSCLE_RANGE)),
        abdomen=-0.4,
        chest=0.3,
        limb_asymmetry=0.05,
    )


def clamp_weight_kg(weight_kg: float, height_cm: float) -> float:
    """Return the weight nearest to weight_kg that is plausible for height_cm, to 0.1 kg."""
    minimum_kg, maximum_kg = (bmi * (height_cm / 100) ** 2 for bmi in PLAUSIBLE_BMI_RANGE)
    return round(min(max(weight_kg, minimum_kg), maximum_kg), 1)

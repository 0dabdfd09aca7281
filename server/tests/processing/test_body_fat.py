import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from statura.processing.body_fat import estimate_body_fat_pct

MALE_INPUTS = {
    "sex": "male",
    "age_years": 40,
    "height_cm": 178,
    "weight_kg": 82,
    "iliac_crest_cm": 94,
    "hips_cm": 102,
}
FEMALE_INPUTS = {
    "sex": "female",
    "age_years": 35,
    "height_cm": 165,
    "weight_kg": 65,
    "iliac_crest_cm": 82,
    "hips_cm": 100,
}
ARBITRARY_INPUTS = st.fixed_dictionaries(
    {
        "sex": st.sampled_from(["female", "male"]),
        "age_years": st.floats(18, 120),
        "height_cm": st.floats(100, 250),
        "weight_kg": st.floats(25, 300),
        "iliac_crest_cm": st.floats(45, 220),
        "hips_cm": st.floats(60, 220),
    }
)
seeded_settings = settings(derandomize=True, deadline=None, database=None)


@pytest.mark.parametrize(("inputs", "expected_pct"), [(MALE_INPUTS, 26.1), (FEMALE_INPUTS, 35.9)])
def test_estimate_for_a_typical_adult(inputs, expected_pct):
    assert estimate_body_fat_pct(**inputs) == pytest.approx(expected_pct, abs=0.05)


@pytest.mark.parametrize("parameter", ["iliac_crest_cm", "hips_cm"])
@seeded_settings
@given(inputs=ARBITRARY_INPUTS, decrease_cm=st.floats(0, 30))
def test_estimate_never_rises_when_a_circumference_falls(parameter, inputs, decrease_cm):
    smaller_inputs = inputs | {parameter: inputs[parameter] - decrease_cm}

    assert estimate_body_fat_pct(**smaller_inputs) <= estimate_body_fat_pct(**inputs)


@seeded_settings
@given(inputs=ARBITRARY_INPUTS)
def test_estimate_stays_in_the_physiological_range(inputs):
    assert 5 <= estimate_body_fat_pct(**inputs) <= 60


@pytest.mark.parametrize(
    ("parameter", "limit", "value_beyond_limit"),
    [("age_years", 85, 110), ("weight_kg", 149.74, 250), ("hips_cm", 165, 200)],
)
def test_input_beyond_the_fitted_range_is_clamped(parameter, limit, value_beyond_limit):
    inputs = FEMALE_INPUTS | {"weight_kg": 140, "iliac_crest_cm": 135, "hips_cm": 150}

    estimate_at_limit = estimate_body_fat_pct(**inputs | {parameter: limit})
    estimate_beyond_limit = estimate_body_fat_pct(**inputs | {parameter: value_beyond_limit})

    assert estimate_beyond_limit == pytest.approx(estimate_at_limit)

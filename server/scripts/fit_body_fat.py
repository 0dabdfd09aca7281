"""Fit the body fat coefficients to the NHANES CSV at DATA_PATH and print cross-validated errors.

docs/body-fat.md describes the method and the table's columns.
"""

import csv
import json
from dataclasses import dataclass
from pathlib import Path

import click
import numpy as np

from statura.processing.arrays import BoolArray, FloatArray
from statura.processing.body_fat import COEFFICIENTS_PATH, compute_features

FOLD_COUNT = 10
FOLD_SEED = 0
HIP_FEATURE_NAME = "height_to_hips"
COEFFICIENT_DECIMAL_COUNT = 6


@dataclass(frozen=True)
class Dataset:
    """One sex's rows. hip_feature is meaningful only where has_hips is true."""

    base_feature_names: list[str]
    base_features: FloatArray
    hip_feature: FloatArray
    has_hips: BoolArray
    body_fat_pct: FloatArray


def load_dataset(data_path: Path, sex: str) -> Dataset:
    with data_path.open(newline="", encoding="utf-8") as stream:
        rows = [row for row in csv.DictReader(stream) if row["sex"] == sex]
    feature_rows = [
        compute_features(
            age_years=float(row["age_years"]),
            height_cm=float(row["height_cm"]),
            weight_kg=float(row["weight_kg"]),
            iliac_crest_cm=float(row["waist_iliac_crest_cm"]),
            hips_cm=float(row["hip_cm"] or "nan"),
        )
        for row in rows
    ]
    base_names = [name for name in feature_rows[0] if name != HIP_FEATURE_NAME]
    return Dataset(
        base_feature_names=base_names,
        base_features=np.array([[row[name] for name in base_names] for row in feature_rows]),
        hip_feature=np.array([row[HIP_FEATURE_NAME] for row in feature_rows]),
        has_hips=np.array([row["hip_cm"] != "" for row in rows]),
        body_fat_pct=np.array([float(row["body_fat_pct"]) for row in rows]),
    )


def solve_least_squares(features: FloatArray, targets: FloatArray) -> FloatArray:
    return np.linalg.lstsq(features, targets)[0].astype(np.float64)


def fit_coefficients(dataset: Dataset, is_training: BoolArray) -> tuple[FloatArray, FloatArray]:
    """Return the base model's coefficients and the full model's, whose last is the hip feature's.

    Few rows have hips. They contribute one slope: that of the base model's residual on the part
    of the hip feature that the base features do not predict.
    """
    features, targets = dataset.base_features, dataset.body_fat_pct
    base_coefficients = solve_least_squares(features[is_training], targets[is_training])

    hip_rows = is_training & dataset.has_hips
    hip_predictor = solve_least_squares(features[hip_rows], dataset.hip_feature[hip_rows])
    hip_residuals = dataset.hip_feature[hip_rows] - features[hip_rows] @ hip_predictor
    base_residuals = targets[hip_rows] - features[hip_rows] @ base_coefficients
    hip_slope = hip_residuals @ base_residuals / (hip_residuals @ hip_residuals)
    return base_coefficients, np.append(base_coefficients - hip_slope * hip_predictor, hip_slope)


def compute_held_out_errors(dataset: Dataset) -> FloatArray:
    """Return each row's out-of-fold error. A row without hips is predicted by the base model."""
    row_count = len(dataset.body_fat_pct)
    fold_indices = np.random.default_rng(FOLD_SEED).permutation(row_count) % FOLD_COUNT
    all_features = np.column_stack([dataset.base_features, dataset.hip_feature])
    errors = np.empty(row_count)
    for fold_index in range(FOLD_COUNT):
        is_held_out = fold_indices == fold_index
        base_coefficients, full_coefficients = fit_coefficients(dataset, ~is_held_out)
        predictions = np.where(
            dataset.has_hips,
            all_features @ full_coefficients,
            dataset.base_features @ base_coefficients,
        )
        errors[is_held_out] = (predictions - dataset.body_fat_pct)[is_held_out]
    return errors


def print_errors(sex: str, dataset: Dataset) -> None:
    errors = compute_held_out_errors(dataset)
    lowest_decile_pct, highest_decile_pct = np.percentile(dataset.body_fat_pct, [10, 90])
    for label, group_errors in (
        ("all rows", errors),
        ("rows with hips", errors[dataset.has_hips]),
        ("lowest DXA decile", errors[dataset.body_fat_pct <= lowest_decile_pct]),
        ("highest DXA decile", errors[dataset.body_fat_pct >= highest_decile_pct]),
    ):
        print(
            f"{sex}, {label}: n = {len(group_errors)},"
            f" RMSE {np.sqrt(np.mean(group_errors**2)):.2f},"
            f" bias {group_errors.mean():+.2f},"
            f" within 5 points {np.mean(np.abs(group_errors) <= 5):.0%}"
        )


@click.command(help=__doc__)
@click.argument("data_path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def fit_body_fat(data_path: Path) -> None:
    coefficients_by_sex = {}
    for sex in ("female", "male"):
        dataset = load_dataset(data_path, sex)
        print_errors(sex, dataset)
        _, coefficients = fit_coefficients(dataset, is_training=np.ones_like(dataset.has_hips))
        names = [*dataset.base_feature_names, HIP_FEATURE_NAME]
        values = coefficients.round(COEFFICIENT_DECIMAL_COUNT).tolist()
        coefficients_by_sex[sex] = dict(zip(names, values, strict=True))
    COEFFICIENTS_PATH.write_text(json.dumps(coefficients_by_sex, indent=4) + "\n")


if __name__ == "__main__":
    fit_body_fat()

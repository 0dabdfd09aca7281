import csv
import json

import pytest

from dev.settings import REPOSITORY_DIRECTORY
from statura.scans.csv_export import DISPLAY_UNITS, format_value

# The app's formatting is tested against the same file.
CONVERSIONS = json.loads((REPOSITORY_DIRECTORY / "test/fixtures/unit-conversions.json").read_text())


def read_rows(client, **options):
    return list(csv.DictReader(client.get("/export.csv", **options).text.splitlines()))


@pytest.mark.parametrize("conversion", CONVERSIONS, ids=lambda conversion: conversion["expected"])
def test_value_is_converted_then_rounded_half_up(conversion):
    unit = DISPLAY_UNITS[conversion["units"]][conversion["kind"]]

    assert format_value(conversion["value"], unit) == conversion["expected"]


def test_export_has_a_header_with_units_and_every_metric(client, create_scan, monkeypatch):
    monkeypatch.setattr("statura.scans.metrics.estimate_body_fat_pct", lambda **inputs: 30.0)
    create_scan()

    assert client.get("/export.csv").text == (
        "Date,Weight (kg),Body fat (%),Lean mass (kg),Fat mass (kg),Waist-to-hip,"
        "Neck (cm),Chest (cm),Waist (cm),Hips (cm),Left bicep (cm),Right bicep (cm),"
        "Left forearm (cm),Right forearm (cm),Left thigh (cm),Right thigh (cm),"
        "Left calf (cm),Right calf (cm)\r\n"
        "2026-01-01,70.0,30.0,49.0,21.0,0.80,"
        "50.0,50.0,80.0,100.0,50.0,50.0,50.0,50.0,50.0,50.0,50.0,50.0\r\n"
    )


def test_export_lists_only_ready_scans_oldest_first(client, create_scan):
    for month in (3, 1, 2):
        create_scan(capturedAt=f"2026-0{month}-01T08:00:00Z")
    client.import_scan()

    assert [row["Date"] for row in read_rows(client)] == ["2026-01-01", "2026-02-01", "2026-03-01"]


def test_scans_of_one_instant_are_in_the_reverse_order_of_the_list(client, create_scan):
    for digit in "213":
        create_scan(id=f"00000000-0000-4000-8000-00000000000{digit}", weightKg=f"7{digit}")

    assert [row["Weight (kg)"] for row in read_rows(client)] == ["71.0", "72.0", "73.0"]


def test_export_uses_the_users_units(client, create_scan):
    create_scan(weightKg="79.56")
    client.patch("/me", json={"units": "imperial"})

    [row] = read_rows(client)

    assert (row["Weight (lb)"], row["Waist (in)"]) == ("175.4", "31.5")


def test_export_has_the_local_date(client, create_scan):
    create_scan(capturedAt="2026-06-13T03:30:00Z", timeZone="America/Los_Angeles")

    assert read_rows(client)[0]["Date"] == "2026-06-12"


def test_export_for_a_german_phone_has_iso_dates_and_decimal_points(client, create_scan):
    create_scan(weightKg="70.5", timeZone="Europe/Berlin")

    [row] = read_rows(client, headers={"Accept-Language": "de-DE"})

    assert (row["Date"], row["Weight (kg)"]) == ("2026-01-01", "70.5")

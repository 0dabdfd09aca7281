from dataclasses import replace

import pytest

from statura.samples.histories import SAMPLE_HISTORIES


@pytest.fixture
def load_samples(app, monkeypatch):
    histories = [replace(history, scans=history.scans[:2]) for history in SAMPLE_HISTORIES]
    monkeypatch.setattr("statura.samples.commands.SAMPLE_HISTORIES", histories)
    monkeypatch.setattr("statura.samples.operations.create_capture_file", lambda *inputs: b"mesh")
    return lambda: app.test_cli_runner().invoke(args=["samples", "load"])


@pytest.fixture
def sample(anonymous_client, load_samples):
    load_samples()
    return anonymous_client.get("/samples").json[0]


def test_three_samples_are_public(anonymous_client, load_samples):
    load_samples()

    samples = anonymous_client.get("/samples").json

    assert [sample["displayName"] for sample in samples] == ["Maya", "Jonas", "Victor"]


def test_sample_scans_are_ready_and_marked(anonymous_client, sample):
    scans = anonymous_client.get("/samples/maya/scans").json["items"]

    assert [(scan["state"], scan["isSample"]) for scan in scans] == [("ready", True)] * 2
    assert [scan["id"] for scan in reversed(scans)] == sample["scanIds"]


def test_oldest_scan_is_the_baseline(sample):
    assert sample["baselineScanId"] == sample["scanIds"][0]


def test_sample_files_are_public(anonymous_client, sample):
    response = anonymous_client.get(f"/samples/maya/scans/{sample['scanIds'][0]}/files/front.webp")

    assert (response.status_code, response.mimetype) == (200, "image/webp")


def test_sample_route_does_not_serve_a_users_file(anonymous_client, sample, create_scan):
    path = f"/samples/maya/scans/{create_scan()['id']}/files/front.webp"

    assert anonymous_client.get(path).status_code == 404


def test_sample_scan_is_read_only(client, sample):
    path = f"/scans/{sample['scanIds'][0]}"

    responses = [
        client.patch(path, json={"note": "edited"}),
        client.post(f"{path}/baseline"),
        client.delete(path),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


def test_sample_account_cannot_be_reset(anonymous_client, sample):
    response = anonymous_client.post("/auth/password-reset", json={"email": "maya@samples.invalid"})

    assert response.json["code"] == "invalid_email"


def test_repeated_load_processes_nothing(load_samples, pipeline):
    load_samples()

    result = load_samples()

    assert (result.exit_code, len(pipeline.calls)) == (0, 6)


def test_interrupted_load_publishes_nothing_until_it_is_repeated(
    anonymous_client, load_samples, pipeline, storage
):
    storage.on_next_write = lambda: setattr(pipeline, "error", KeyboardInterrupt())
    load_samples()
    samples_after_interruption = anonymous_client.get("/samples").json
    pipeline.error = None

    load_samples()

    assert samples_after_interruption == []
    assert [len(sample["scanIds"]) for sample in anonymous_client.get("/samples").json] == [2, 2, 2]

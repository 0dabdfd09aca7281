"""A server outage does not count as a scanner's missed heartbeats."""

from datetime import timedelta

import pytest

from statura.app import create_app
from statura.dates import get_current_time
from statura.uptime import init_uptime_recording, record_uptime


@pytest.fixture
def run_server(app, clock, worker):
    """Return a function that advances the clock while the API and the periodic tasks run."""

    def advance_clock(duration_s):
        for _ in range(0, duration_s, 5):
            with app.app_context():
                record_uptime(get_current_time())
            clock.shift(timedelta(seconds=5))
            worker.run_periodic_tasks()

    return advance_clock


def test_capture_outlasts_an_outage_of_the_api(client, capture_id, clock, worker, run_server):
    run_server(5)
    clock.shift(timedelta(minutes=5))

    worker.run_periodic_tasks()

    assert client.get_scan(capture_id)["state"] == "capturing"


def test_upload_after_an_outage_becomes_ready(client, device, capture_id, clock, run_server):
    run_server(5)
    clock.shift(timedelta(minutes=5))
    run_server(40)

    device.upload_capture(capture_id)
    run_server(5)

    assert client.get_scan(capture_id)["state"] == "ready"


def test_missing_heartbeats_after_an_outage_fail_the_capture(client, capture_id, clock, run_server):
    run_server(5)
    clock.shift(timedelta(minutes=5))

    run_server(45)

    assert client.get_scan(capture_id)["failureReason"] == "scanner_offline"


@pytest.mark.parametrize(("path", "expected_count"), [("/health", 0), ("/samples", 1)])
def test_only_the_first_api_request_starts_a_recorder(
    app, settings, storage, monkeypatch, path, expected_count
):
    started_threads = []
    new_app = create_app(settings, storage)
    init_uptime_recording(new_app)
    monkeypatch.setattr("threading.Thread.start", lambda thread: started_threads.append(thread))

    new_app.test_client().get(path)
    new_app.test_client().get(path)

    assert len(started_threads) == expected_count

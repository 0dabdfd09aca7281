from collections import Counter
from io import BytesIO

import pytest
import trimesh


@pytest.fixture
def scanner(create_simulated_scanner):
    return create_simulated_scanner("STA-0001")


@pytest.fixture
def advance_clock(scanner):
    now_s = 0

    def run_steps(duration_s):
        nonlocal now_s
        end_s = now_s + duration_s
        while now_s < end_s:
            scanner.run_step(now_s)
            now_s += scanner.heartbeat_interval_s

    return run_steps


def test_occupied_platform_reports_its_weight_every_second(device_api, advance_clock):
    advance_clock(3)

    assert [heartbeat.weight_kg for heartbeat in device_api.heartbeats] == [72.0, 72.0, 72.0]


def test_empty_platform_reports_no_weight_every_five_seconds(scanner, device_api, advance_clock):
    scanner.settings.has_weight = False

    advance_clock(10)

    assert [heartbeat.weight_kg for heartbeat in device_api.heartbeats] == [None, None]


def test_offline_scanner_sends_no_heartbeat(scanner, device_api, advance_clock):
    scanner.settings.is_online = False

    advance_clock(10)

    assert device_api.heartbeats == []


def test_heartbeats_resume_after_a_server_outage(device_api, advance_clock):
    device_api.is_available = False
    advance_clock(5)

    device_api.is_available = True
    advance_clock(2)

    assert len(device_api.heartbeats) == 2


def test_phases_start_at_the_protocol_times(device_api, advance_clock):
    device_api.start_capture()

    advance_clock(40)

    phases_by_second = [heartbeat.capture_phase for heartbeat in device_api.heartbeats]
    phases = ["countdown", "weighing", "rotating", "uploading"]
    assert [phases_by_second.index(phase) for phase in phases] == [1, 10, 12, 32]


def test_upload_takes_two_seconds(device_api, advance_clock):
    device_api.start_capture()
    advance_clock(34)
    assert device_api.uploads == []

    advance_clock(1)

    assert len(device_api.uploads) == 1


def test_speed_factor_shortens_a_capture_and_skips_no_phase(scanner, device_api, advance_clock):
    scanner.settings.speed_factor = 20
    device_api.start_capture()

    advance_clock(2)

    phase_counts = Counter(heartbeat.capture_phase for heartbeat in device_api.heartbeats)
    assert phase_counts == {None: 1, "countdown": 1, "weighing": 1, "rotating": 4, "uploading": 1}


def test_uploaded_body_has_the_capture_height_and_platform_weight(device_api, advance_clock):
    device_api.start_capture(height_cm=175)

    advance_clock(40)

    mesh = trimesh.load_mesh(BytesIO(device_api.uploaded_files[0]), "ply")
    assert [upload.weight_kg for upload in device_api.uploads] == [72.0]
    assert (mesh.extents[1], mesh.volume) == pytest.approx((1.75, 0.072), rel=0.005)


def test_weight_is_plausible_for_a_tall_person(device_api, advance_clock):
    device_api.start_capture(height_cm=210)

    advance_clock(40)

    assert device_api.uploads[0].weight_kg == 88.2


def test_weight_changes_slightly_after_a_capture(device_api, advance_clock):
    device_api.start_capture()

    advance_clock(40)

    assert 0 < abs(device_api.heartbeats[-1].weight_kg - 72.0) < 0.5


def test_cancelled_capture_is_not_uploaded(device_api, advance_clock):
    device_api.start_capture()
    advance_clock(20)

    device_api.capture = None
    advance_clock(20)

    assert device_api.uploads == []


def test_new_attempt_restarts_the_countdown(device_api, advance_clock):
    device_api.start_capture()
    advance_clock(20)

    device_api.start_capture(attempt_number=2)
    advance_clock(2)

    heartbeat = device_api.heartbeats[-1]
    assert (heartbeat.attempt_number, heartbeat.capture_phase) == (2, "countdown")


def test_empty_platform_fails_with_unstable_weight(scanner, device_api, advance_clock):
    scanner.settings.has_weight = False
    device_api.start_capture()

    advance_clock(41)

    assert device_api.failure_reasons == ["unstable_weight"]


def test_fail_next_capture_fails_only_one_attempt(scanner, device_api, advance_clock):
    scanner.settings.fail_next_capture = True
    device_api.start_capture()
    advance_clock(40)

    device_api.start_capture(attempt_number=2)
    advance_clock(40)

    assert device_api.failure_reasons == ["capture_failed"]
    assert [upload.attempt_number for upload in device_api.uploads] == [2]


@pytest.mark.parametrize("status", [400, 429, 503])
def test_unacknowledged_upload_is_repeated_with_the_same_file(status, device_api, advance_clock):
    device_api.upload_status = status
    device_api.start_capture()
    advance_clock(35)

    device_api.upload_status = 204
    advance_clock(5)

    first_file, second_file = device_api.uploaded_files
    assert first_file == second_file


def test_rejected_upload_is_reported_and_not_repeated(device_api, advance_clock):
    device_api.upload_status = 422
    device_api.start_capture()

    advance_clock(80)

    assert len(device_api.uploads) == 1
    assert device_api.failure_reasons == ["capture_failed"]


def test_capture_that_ends_offline_is_uploaded_on_reconnect(scanner, device_api, advance_clock):
    device_api.start_capture()
    advance_clock(25)
    scanner.settings.is_online = False
    advance_clock(15)

    scanner.settings.is_online = True
    advance_clock(1)

    assert len(device_api.uploads) == 1

"""Runs each simulated scanner on a thread and serves the control API."""

import logging
import time
from collections.abc import Callable, Sequence
from threading import Thread

import httpx
from werkzeug.serving import run_simple

from dev.simulator.control_api import create_control_app
from dev.simulator.device_client import DeviceClient
from dev.simulator.scanner import SimulatedScanner

REQUEST_TIMEOUT_S = 10.0
POLL_INTERVAL_S = 0.1


def run_simulator(
    *,
    api_url: str,
    host: str,
    port: int,
    preview_origin: str,
    register_device: Callable[[str], str],
    serials: Sequence[str],
) -> None:
    """Serve until interrupted. register_device takes a serial and returns the device's secret."""
    http_client = httpx.Client(base_url=api_url, timeout=REQUEST_TIMEOUT_S, trust_env=False)

    def start_scanner(serial: str) -> SimulatedScanner:
        scanner = SimulatedScanner(serial, DeviceClient(http_client, register_device(serial)))
        Thread(target=_run_scanner, args=[scanner], name=serial, daemon=True).start()
        return scanner

    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    logging.getLogger("httpx").setLevel(logging.WARNING)
    app = create_control_app(start_scanner, serials, preview_origin)
    run_simple(host, port, app, threaded=True)


def _run_scanner(scanner: SimulatedScanner) -> None:
    while scanner.is_running:
        started_at_s = time.monotonic()
        scanner.run_step(started_at_s)
        # The control API can shorten the interval during the wait.
        while (remaining_s := started_at_s + scanner.heartbeat_interval_s - time.monotonic()) > 0:
            time.sleep(min(remaining_s, POLL_INTERVAL_S))

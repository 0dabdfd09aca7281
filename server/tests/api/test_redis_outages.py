"""Connections that were open when Redis failed, on a Redis server that each test starts."""

import signal
import socket
import subprocess

import pytest

from statura.app import create_app
from statura.redis_connection import REDIS_OPTIONS


@pytest.fixture
def redis_port():
    with socket.create_server(("127.0.0.1", 0)) as reserved_socket:
        return reserved_socket.getsockname()[1]


@pytest.fixture
def redis_process(redis_port, tmp_path):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""]
    with subprocess.Popen(command, cwd=tmp_path, stdout=subprocess.PIPE, text=True) as process:
        next(line for line in process.stdout if "Ready to accept connections" in line)
        yield process
        process.kill()


@pytest.fixture
def create_redis_app(settings, storage, redis_port, redis_process):
    redis_settings = settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{redis_port}"})
    return lambda: create_app(redis_settings, storage)


def test_message_acknowledged_during_an_outage_frees_its_slot(create_redis_app, redis_process):
    celery = create_redis_app().extensions["celery"]
    celery.send_task("statura.scans.tasks.requeue_due_jobs")
    channel = celery.connection_for_read().default_channel
    channel.basic_qos(prefetch_count=1)
    message = channel.basic_get("default")
    redis_process.kill()
    redis_process.wait()

    message.ack()

    assert channel.qos.can_consume()


def test_event_is_dropped_when_redis_does_not_answer(
    create_redis_app, redis_process, monkeypatch, caplog
):
    monkeypatch.setitem(REDIS_OPTIONS, "socket_timeout", 0.01)
    socketio = create_redis_app().extensions["socketio"]
    redis_process.send_signal(signal.SIGSTOP)

    socketio.emit("scanner_changed", {}, to="session")

    assert socketio.server.manager.redis.get_connection_kwargs()["socket_timeout"] == 0.01
    assert caplog.messages[-1] == "Cannot publish to redis... giving up"

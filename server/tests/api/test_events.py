import json
from threading import Thread

import pytest
from websocket import create_connection
from werkzeug.serving import make_server

# Packet types of the Socket.IO protocol.
CONNECT, EVENT, CONNECT_ERROR = "40", "42", "44"


@pytest.fixture
def socket(app):
    """A WebSocket to `app`, served on a free loopback port, that has not yet authenticated."""
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
    socket = create_connection(
        f"ws://127.0.0.1:{server.port}/socket.io/?EIO=4&transport=websocket",
        timeout=10,
        http_no_proxy=["127.0.0.1"],
    )
    socket.recv()
    yield socket
    socket.close()
    server.shutdown()


@pytest.fixture
def receive_events(app, socket):
    """Return a function that lists the events sent to `socket` so far."""

    def receive_until_sentinel():
        app.extensions["socketio"].emit("sentinel", ignore_queue=True)
        events = []
        while (event := json.loads(socket.recv().removeprefix(EVENT))) != ["sentinel"]:
            events.append(event)
        return events

    return receive_until_sentinel


def authenticate_socket(socket, token):
    """Send the connect packet and return the reply."""
    socket.send(CONNECT + json.dumps({"token": token}))
    return socket.recv()


def test_owner_is_notified_of_each_scan_state(client, create_scan, socket, receive_events):
    authenticate_socket(socket, client.access_token)

    scan = create_scan()

    assert receive_events() == [["scan_changed", {"scanId": scan["id"]}]] * 2


def test_only_a_changed_reading_notifies_the_owner(client, device, socket, receive_events):
    authenticate_socket(socket, client.access_token)

    device.send_heartbeat(weightKg=None)
    device.send_heartbeat(weightKg=None)

    assert receive_events() == [["scanner_changed", {}]]


def test_another_account_receives_nothing(
    other_client, device, create_scan, socket, receive_events
):
    authenticate_socket(socket, other_client.access_token)

    create_scan()
    device.send_heartbeat(weightKg=80)

    assert receive_events() == []


def test_socket_of_an_ended_session_receives_nothing(client, device, socket, receive_events):
    authenticate_socket(socket, client.access_token)
    client.log_out()

    device.send_heartbeat(weightKg=80)

    assert receive_events() == []


@pytest.mark.parametrize("token", [None, 1, "a.b.c", "\ud83d"], ids=ascii)
def test_socket_needs_a_valid_access_token(socket, token):
    assert authenticate_socket(socket, token).startswith(CONNECT_ERROR)

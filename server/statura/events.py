"""Socket.IO events. An event carries no data of a scan; it tells the app to refetch."""

from urllib.parse import urlencode
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from sqlalchemy import select

from statura.accounts.authentication import authenticate_token, get_current_session
from statura.accounts.models import UserSession
from statura.errors import UnauthorizedError
from statura.extensions import db
from statura.redis_connection import REDIS_OPTIONS

MAXIMUM_PACKET_BYTES = 4096


def init_events(app: Flask, redis_url: str) -> None:
    # Flask-SocketIO accepts Redis options only in the URL.
    separator = "&" if "?" in redis_url else "?"
    socketio = SocketIO(
        app,
        message_queue=f"{redis_url}{separator}{urlencode(REDIS_OPTIONS)}",
        async_mode="threading",
        # Sockets authenticate with a token and no cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAXIMUM_PACKET_BYTES,
    )
    socketio.on_event("connect", _accept_connection)


def emit_scan_changed(user_id: UUID, scan_id: UUID) -> None:
    _emit_to_user(user_id, "scan_changed", {"scanId": str(scan_id)})


def emit_scanner_changed(user_id: UUID) -> None:
    _emit_to_user(user_id, "scanner_changed", {})


def _accept_connection(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        return False
    try:
        authenticate_token(token, "access")
    except UnauthorizedError:
        return False
    join_room(str(get_current_session().id))
    return True


def _emit_to_user(user_id: UUID, event: str, payload: dict[str, str]) -> None:
    # Rooms are sessions, so a socket that outlives its session receives nothing more.
    session_ids = db.session.scalars(select(UserSession.id).where(UserSession.user_id == user_id))
    rooms = [str(session_id) for session_id in session_ids]
    # Return the connection to the pool, so that a slow Redis cannot exhaust it.
    db.session.commit()
    if rooms:
        current_app.extensions["socketio"].emit(event, payload, to=rooms)

"""The security scheme of the device routes."""

import hashlib

from flask import g
from sqlalchemy import bindparam, select

from statura.errors import ErrorCode, UnauthorizedError
from statura.extensions import db
from statura.scanners.models import Scanner
from statura.web.blueprints import BearerScheme

SCANNER_QUERY = select(Scanner).where(Scanner.secret_hash == bindparam("secret_hash"))


def hash_secret(secret: str) -> str:
    # Device secrets and claim tokens are long and random, so they need no slow or salted hash.
    return hashlib.sha256(secret.encode()).hexdigest()


def get_current_scanner() -> Scanner:
    scanner: Scanner = g.scanner
    return scanner


def _authenticate_device(secret: str) -> None:
    scanner = db.session.scalar(SCANNER_QUERY, {"secret_hash": hash_secret(secret)})
    if scanner is None:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "device secret is not registered")
    g.scanner = scanner


DEVICE_SECRET = BearerScheme("deviceSecret", _authenticate_device)

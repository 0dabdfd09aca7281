import secrets
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from statura.accounts.locking import lock_user
from statura.dates import get_current_time
from statura.errors import ErrorCode, InvalidInputError, NotFoundError
from statura.events import emit_scanner_changed
from statura.extensions import db
from statura.scanners.authentication import hash_secret
from statura.scanners.models import Scanner
from statura.scanners.schemas import ClaimToken
from statura.scans import states
from statura.scans.enums import FailureReason
from statura.scans.models import IS_ACTIVE_CAPTURE, Scan

CLAIM_TOKEN_LIFETIME = timedelta(minutes=5)


def find_scanner(serial: str) -> Scanner | None:
    return db.session.scalar(select(Scanner).where(Scanner.serial == serial))


def issue_scanner_secret(serial: str) -> str:
    """Register `serial`, or replace its secret and keep its pairing, and return the secret."""
    secret = secrets.token_urlsafe(32)
    secret_hash = hash_secret(secret)
    db.session.execute(
        insert(Scanner)
        .values(serial=serial, secret_hash=secret_hash)
        .on_conflict_do_update(index_elements=[Scanner.serial], set_={"secret_hash": secret_hash})
    )
    db.session.commit()
    return secret


def create_claim_token(scanner: Scanner) -> ClaimToken:
    claim = ClaimToken(
        claim_token=secrets.token_urlsafe(24), expires_at=get_current_time() + CLAIM_TOKEN_LIFETIME
    )
    scanner.claim_token_hash = hash_secret(claim.claim_token)
    scanner.claim_expires_at = claim.expires_at
    db.session.commit()
    return claim


def get_paired_scanner(user_id: UUID) -> Scanner:
    scanner = db.session.scalar(select(Scanner).where(Scanner.user_id == user_id))
    if scanner is None:
        raise NotFoundError(ErrorCode.SCANNER_NOT_PAIRED, "the account has no paired scanner")
    return scanner


def pair_scanner(user_id: UUID, claim_token: str, ble_id: str) -> Scanner:
    lock_user(user_id)
    scanner = db.session.scalar(
        update(Scanner)
        .where(
            Scanner.claim_token_hash == hash_secret(claim_token),
            Scanner.claim_expires_at > get_current_time(),
        )
        .values(claim_token_hash=None, claim_expires_at=None)
        .returning(Scanner)
    )
    if scanner is None:
        raise InvalidInputError(
            ErrorCode.INVALID_CLAIM_TOKEN,
            "claimToken is unknown, used or expired",
            field="claimToken",
        )

    previous_user_id = scanner.user_id
    failed_scans: list[Scan] = []
    # The owner claims again after a change of Wi-Fi, which must not fail a pending upload.
    if previous_user_id != user_id:
        failed_scans += unpair_user_scanner(user_id)
        failed_scans += _fail_active_capture(scanner.id)
        scanner.user_id = user_id
        scanner.last_weight_kg = None
    scanner.ble_id = ble_id
    states.commit_scans(*failed_scans)

    for affected_user_id in filter(None, {user_id, previous_user_id}):
        emit_scanner_changed(affected_user_id)
    return scanner


def forget_scanner(user_id: UUID) -> None:
    lock_user(user_id)
    states.commit_scans(*unpair_user_scanner(user_id))
    emit_scanner_changed(user_id)


def unpair_user_scanner(user_id: UUID) -> Sequence[Scan]:
    """Unpair the user's scanner, if any, without committing. Return the scans that this fails."""
    scanner_id = db.session.scalar(
        update(Scanner)
        .where(Scanner.user_id == user_id)
        .values(user_id=None, ble_id=None, last_weight_kg=None)
        .returning(Scanner.id)
    )
    return _fail_active_capture(scanner_id) if scanner_id else []


def _fail_active_capture(scanner_id: UUID) -> Sequence[Scan]:
    return states.fail_scans(
        FailureReason.SCANNER_UNPAIRED, Scan.scanner_id == scanner_id, IS_ACTIVE_CAPTURE
    )

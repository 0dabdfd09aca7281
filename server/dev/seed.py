"""Load the dev accounts and the samples. Safe to repeat and to interrupt."""

import secrets
from pathlib import Path

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dev.settings import REPOSITORY_DIRECTORY, SIMULATOR_SERIALS
from dev.simulator.history import create_dev_history
from statura.accounts.models import User
from statura.accounts.operations import create_user, find_user
from statura.accounts.schemas import SignUpRequest
from statura.extensions import db
from statura.samples.histories import SAMPLE_HISTORIES
from statura.samples.operations import load_history, load_samples
from statura.scanners.models import Scanner
from statura.scanners.operations import create_claim_token, pair_scanner

ACCOUNTS_FILE = REPOSITORY_DIRECTORY / "dev" / "accounts.json"


def seed_database(data_directory: Path) -> None:
    accounts = TypeAdapter(list[SignUpRequest]).validate_json(ACCOUNTS_FILE.read_bytes())
    owner, *_ = [find_user(account.email) or create_user(account) for account in accounts]

    # Once it is complete, a developer's changes to the account, such as deleted scans, stay.
    completion_marker = data_directory / f"seeded-{owner.id}"
    if not completion_marker.exists():
        scanner = _pair_simulator(owner)
        history = create_dev_history(owner.sex.value, owner.height_cm, owner.created_at, "UTC")
        load_history(owner, history, {"scanner_id": scanner.id})
        completion_marker.touch()
    print(f"The scans of {owner.email} are loaded.", flush=True)

    load_samples(SAMPLE_HISTORIES)
    print("The samples are loaded.")


def _pair_simulator(user: User) -> Scanner:
    serial = SIMULATOR_SERIALS[0]
    # The simulator starts concurrently and issues the secret, so an existing one must stay.
    db.session.execute(
        insert(Scanner)
        .values(serial=serial, secret_hash=secrets.token_hex())
        .on_conflict_do_nothing()
    )
    scanner = db.session.scalars(select(Scanner).where(Scanner.serial == serial)).one()
    return pair_scanner(user.id, create_claim_token(scanner).claim_token, ble_id=serial)

"""The API's availability record, which distinguishes an offline scanner from a server outage."""

import logging
import time
from datetime import datetime, timedelta
from threading import Lock, Thread

from flask import Flask, request
from sqlalchemy import case, exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Mapped, mapped_column

from statura import health
from statura.dates import get_current_time
from statura.extensions import Model, db

logger = logging.getLogger(__name__)

RECORDING_INTERVAL = timedelta(seconds=5)
MINIMUM_OUTAGE_DURATION = 3 * RECORDING_INTERVAL


class ApiUptime(Model):
    """One row: the latest period in which some API process could write to the database."""

    __tablename__ = "api_uptime"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    started_at: Mapped[datetime]
    confirmed_at: Mapped[datetime]


def init_uptime_recording(app: Flask) -> None:
    """Record uptime from the first API request on, which no worker or socket server receives."""
    start_lock = Lock()

    @app.before_request
    def start_recording() -> None:
        if request.blueprint != health.blueprint.name and start_lock.acquire(blocking=False):
            Thread(target=_record_uptime_periodically, args=[app], daemon=True).start()


def record_uptime(now: datetime) -> None:
    """Extend the recorded period to `now`, or start a new one after an outage."""
    started_at = case(
        (ApiUptime.confirmed_at <= now - MINIMUM_OUTAGE_DURATION, now), else_=ApiUptime.started_at
    )
    db.session.execute(
        insert(ApiUptime)
        .values(id=1, started_at=now, confirmed_at=now)
        .on_conflict_do_update(
            index_elements=[ApiUptime.id], set_={"started_at": started_at, "confirmed_at": now}
        )
    )
    db.session.commit()


def has_outage_since(start: datetime, now: datetime) -> bool:
    """Return whether an outage ended after `start` or lasts until `now`."""
    is_outage = or_(
        ApiUptime.started_at > start, ApiUptime.confirmed_at <= now - MINIMUM_OUTAGE_DURATION
    )
    return db.session.scalars(select(exists().where(is_outage))).one()


def _record_uptime_periodically(app: Flask) -> None:
    while True:
        try:
            with app.app_context():
                record_uptime(get_current_time())
        except SQLAlchemyError as error:
            logger.warning("Uptime was not recorded: %s", error)
        time.sleep(RECORDING_INTERVAL.total_seconds())

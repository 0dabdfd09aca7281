from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from statura.accounts.models import User
from statura.dates import get_current_time
from statura.extensions import Model
from statura.scanners.enums import ScannerStatus

OFFLINE_TIMEOUT = timedelta(seconds=15)


class Scanner(Model):
    """A registered device. user_id and ble_id are set while it is paired."""

    __tablename__ = "scanners"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    serial: Mapped[str] = mapped_column(unique=True)
    secret_hash: Mapped[str] = mapped_column(unique=True)
    claim_token_hash: Mapped[str | None] = mapped_column(unique=True)
    claim_expires_at: Mapped[datetime | None]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id), unique=True)
    ble_id: Mapped[str | None]

    # Heartbeats write these columns. With no index on them, each write is a heap-only update.
    firmware: Mapped[str | None]
    last_seen_at: Mapped[datetime | None]
    last_weight_kg: Mapped[float | None]

    @property
    def status(self) -> ScannerStatus:
        if self.last_seen_at is None:
            return ScannerStatus.PAIRED
        is_online = get_current_time() - self.last_seen_at < OFFLINE_TIMEOUT
        return ScannerStatus.ONLINE if is_online else ScannerStatus.OFFLINE

    @property
    def weight_kg(self) -> float | None:
        return self.last_weight_kg if self.status is ScannerStatus.ONLINE else None

    @property
    def wifi_configured(self) -> bool:
        # Pairing needs a claim token, which the scanner can fetch only over Wi-Fi.
        return self.user_id is not None

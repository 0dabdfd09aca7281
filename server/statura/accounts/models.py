from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from statura.accounts.enums import Sex, Units
from statura.dates import get_current_time
from statura.extensions import Model


class User(Model):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    name: Mapped[str]
    sex: Mapped[Sex]
    birth_date: Mapped[date]
    height_cm: Mapped[float]
    units: Mapped[Units]
    baseline_scan_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("scans.id", ondelete="SET NULL", use_alter=True), index=True
    )
    health_connected: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class UserSession(Model):
    """One log-in. `generation` is that of the newest token pair that has been used."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    generation: Mapped[int] = mapped_column(default=0)
    refreshed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The X-Client-Id of the latest refresh.
    client_id: Mapped[str | None]
    # The highest sequenceNumber of this session's applied scan edits.
    edit_sequence_number: Mapped[int] = mapped_column(BigInteger, server_default="0")

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class PasswordReset(Model):
    __tablename__ = "password_resets"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]

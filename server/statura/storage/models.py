from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from statura.extensions import Model


class PendingPurge(Model):
    """A key prefix whose objects are deleted from due_at on."""

    __tablename__ = "pending_purges"

    prefix: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime]
    is_second_pass: Mapped[bool] = mapped_column(server_default="false")

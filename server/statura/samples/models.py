from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from statura.accounts.models import User
from statura.extensions import Model
from statura.samples.enums import SampleGoal


class SampleProfile(Model):
    """Publishes the scans of a user that nobody can log in as."""

    __tablename__ = "sample_profiles"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), unique=True)
    goal: Mapped[SampleGoal]
    sort_index: Mapped[int]

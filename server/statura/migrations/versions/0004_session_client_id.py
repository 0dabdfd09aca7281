"""Record which client last refreshed each session."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("sessions", sa.Column("client_id", sa.Text(), nullable=True))

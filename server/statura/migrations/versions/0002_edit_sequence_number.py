"""Record the sequence number of each session's latest scan edit."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "sessions",
        sa.Column("edit_sequence_number", sa.BigInteger(), nullable=False, server_default="0"),
    )

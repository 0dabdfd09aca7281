"""Record that a purge has had its first pass."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column(
        "pending_purges",
        sa.Column("is_second_pass", sa.Boolean(), nullable=False, server_default="false"),
    )

"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "pending_purges",
        sa.Column("prefix", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("prefix", name=op.f("pk_pending_purges")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sex", sa.String(32), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("height_cm", sa.Double(), nullable=False),
        sa.Column("units", sa.String(32), nullable=False),
        sa.Column("baseline_scan_id", sa.Uuid(), nullable=True),
        sa.Column("health_connected", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_baseline_scan_id"), "users", ["baseline_scan_id"])
    op.create_table(
        "password_resets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_resets")),
    )
    op.create_table(
        "sample_profiles",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("goal", sa.String(32), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sample_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sample_profiles")),
        sa.UniqueConstraint("user_id", name=op.f("uq_sample_profiles_user_id")),
    )
    op.create_table(
        "scanners",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("serial", sa.Text(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("claim_token_hash", sa.Text(), nullable=True),
        sa.Column("claim_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("ble_id", sa.Text(), nullable=True),
        sa.Column("firmware", sa.Text(), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_weight_kg", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_scanners_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scanners")),
        sa.UniqueConstraint("claim_token_hash", name=op.f("uq_scanners_claim_token_hash")),
        sa.UniqueConstraint("secret_hash", name=op.f("uq_scanners_secret_hash")),
        sa.UniqueConstraint("serial", name=op.f("uq_scanners_serial")),
        sa.UniqueConstraint("user_id", name=op.f("uq_scanners_user_id")),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"])
    op.create_table(
        "scans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("scanner_id", sa.Uuid(), nullable=True),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("attempt_number", sa.Integer(), nullable=False),
        sa.Column("capture_phase", sa.String(32), nullable=True),
        sa.Column("phase_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("capture_ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_reason", sa.String(32), nullable=True),
        sa.Column("job_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("job_run_count", sa.Integer(), nullable=False),
        sa.Column("mesh_prefix", sa.Text(), nullable=True),
        sa.Column("mesh_format", sa.String(32), nullable=True),
        sa.Column("files_prefix", sa.Text(), nullable=True),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.Column("circumferences_cm", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("iliac_crest_cm", sa.Double(), nullable=True),
        sa.Column("body_fat_pct", sa.Double(), nullable=True),
        sa.Column("lean_mass_kg", sa.Double(), nullable=True),
        sa.Column("fat_mass_kg", sa.Double(), nullable=True),
        sa.Column("waist_to_hip", sa.Double(), nullable=True),
        sa.Column("waist_to_height", sa.Double(), nullable=True),
        sa.Column("metrics_version", sa.Integer(), nullable=False),
        sa.Column("health_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["scanner_id"], ["scanners.id"], name=op.f("fk_scans_scanner_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_scans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scans")),
    )
    op.create_index(
        "ix_scans_active_capture",
        "scans",
        ["scanner_id"],
        unique=True,
        postgresql_where=sa.text("capture_phase IS NOT NULL"),
    )
    op.create_index("ix_scans_history", "scans", ["user_id", "captured_at", "id"])
    op.create_index(
        "ix_scans_pending_job",
        "scans",
        ["user_id"],
        postgresql_where=sa.text("job_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_scans_unfinished",
        "scans",
        ["deadline_at"],
        postgresql_where=sa.text("deadline_at IS NOT NULL"),
    )
    op.create_foreign_key(
        op.f("fk_users_baseline_scan_id"),
        "users",
        "scans",
        ["baseline_scan_id"],
        ["id"],
        ondelete="SET NULL",
    )

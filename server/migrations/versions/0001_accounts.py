"""Create users, sessions, sign-in codes, rate limits, workspaces and memberships."""

import sqlalchemy as sa
from alembic import op

from migrations.columns import DATETIME, EMAIL, ENUM, NAME, UUID, create_table

revision = "0001"
down_revision = None


def upgrade() -> None:
    create_table(
        "users",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("email", EMAIL, nullable=False, unique=True),
        sa.Column("display_name", NAME, nullable=False),
        sa.Column("password_hash", sa.String(255)),
        sa.Column("created_at", DATETIME, nullable=False),
        sa.Column("deleted_at", DATETIME, index=True),
    )
    create_table(
        "auth_sessions",
        sa.Column("token_hash", sa.String(64), primary_key=True),
        sa.Column("user_id", UUID, nullable=False, index=True),
        sa.Column("created_at", DATETIME, nullable=False),
        sa.Column("last_used_at", DATETIME, nullable=False, index=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    create_table(
        "sign_in_codes",
        sa.Column("email", EMAIL, primary_key=True),
        sa.Column("request_id", UUID, nullable=False, index=True),
        sa.Column("language", ENUM, nullable=False),
        sa.Column("code_hash", sa.String(255)),
        sa.Column("guess_count", sa.Integer, nullable=False),
        sa.Column("expires_at", DATETIME, nullable=False, index=True),
        sa.Column("sent_at", DATETIME),
    )
    create_table(
        "rate_limit_windows",
        sa.Column("key_hash", sa.String(64), primary_key=True),
        sa.Column("event_timestamps", sa.JSON, nullable=False),
        sa.Column("expires_at", DATETIME, nullable=False, index=True),
    )
    create_table(
        "workspaces",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("name", NAME, nullable=False),
        sa.Column("address", sa.String(300), nullable=False),
        sa.Column("logo_key", sa.String(128)),
        sa.Column("extra_addresses", sa.JSON, nullable=False),
        sa.Column("created_at", DATETIME, nullable=False),
    )
    create_table(
        "memberships",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("workspace_id", UUID, nullable=False),
        sa.Column("user_id", UUID, index=True),
        sa.Column("role", ENUM, nullable=False),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("invited_email", EMAIL, index=True),
        sa.Column("inviter_name", NAME),
        sa.Column("invitation_language", ENUM),
        sa.Column("invitation_expires_at", DATETIME),
        sa.Column("created_at", DATETIME, nullable=False),
        sa.Column("joined_at", DATETIME),
        sa.UniqueConstraint("workspace_id", "user_id"),
        sa.ForeignKeyConstraint(["workspace_id"], ["workspaces.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )


def downgrade() -> None:
    op.drop_table("memberships")
    op.drop_table("workspaces")
    op.drop_table("rate_limit_windows")
    op.drop_table("sign_in_codes")
    op.drop_table("auth_sessions")
    op.drop_table("users")

"""Create entitlements, subscription periods, redeemed transactions and credits."""

import sqlalchemy as sa
from alembic import op

from migrations.columns import DATETIME, ENUM, UUID, create_table

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    create_table(
        "entitlements",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("workspace_id", UUID, nullable=False, index=True),
        sa.Column("store", ENUM, nullable=False),
        sa.Column("product_id", sa.String(32), nullable=False),
        sa.Column("transaction_id", sa.Text, nullable=False),
        sa.Column("transaction_hash", sa.String(64), nullable=False, unique=True),
        sa.Column("purchased_at", DATETIME, nullable=False),
        sa.Column("is_revoked", sa.Boolean, nullable=False),
        sa.Column("is_replaced", sa.Boolean, nullable=False),
        sa.Column("is_acknowledged", sa.Boolean, nullable=False),
        sa.Column("will_renew", sa.Boolean, nullable=False),
        sa.Column("next_refresh_at", DATETIME, index=True),
        sa.ForeignKeyConstraint(["workspace_id"], ["workspaces.id"], ondelete="CASCADE"),
    )
    create_table(
        "subscription_periods",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("entitlement_id", UUID, nullable=False, index=True),
        sa.Column("product_id", sa.String(32), nullable=False),
        sa.Column("starts_at", DATETIME, nullable=False),
        sa.Column("ends_at", DATETIME, nullable=False),
        sa.ForeignKeyConstraint(["entitlement_id"], ["entitlements.id"], ondelete="CASCADE"),
    )
    create_table(
        "redeemed_transactions",
        sa.Column("transaction_hash", sa.String(64), primary_key=True),
    )
    create_table(
        "credits",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("workspace_id", UUID, nullable=False),
        sa.Column("source", ENUM, nullable=False),
        sa.Column("entitlement_id", UUID, index=True),
        sa.Column("period_id", UUID, index=True),
        sa.Column("consumed_by_report_id", UUID, unique=True),
        sa.Column("consumed_at", DATETIME),
        sa.Column("created_at", DATETIME, nullable=False),
        sa.Index(None, "workspace_id", "consumed_at"),
        sa.ForeignKeyConstraint(["workspace_id"], ["workspaces.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["entitlement_id"], ["entitlements.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["period_id"], ["subscription_periods.id"], ondelete="SET NULL"),
    )


def downgrade() -> None:
    op.drop_table("credits")
    op.drop_table("redeemed_transactions")
    op.drop_table("subscription_periods")
    op.drop_table("entitlements")

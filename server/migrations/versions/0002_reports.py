"""Create clients, photo uploads, reports, zones, photos and deliveries."""

import sqlalchemy as sa
from alembic import op

from migrations.columns import DATETIME, EMAIL, ENUM, NAME, UUID, create_table

revision = "0002"
down_revision = "0001"

# The first index backs the workspace_id foreign key. Its columns never change, so updating a
# report takes no lock on its workspace.
HISTORY_INDEXES = {
    "ix_reports_history_by_type": ["workspace_id", "type", "signed_at", "id"],
    "ix_reports_history_by_author": ["workspace_id", "author_id", "signed_at", "id"],
    "ix_reports_history_by_client": ["workspace_id", "client_id", "signed_at", "id"],
    "ix_reports_history_by_status": ["workspace_id", "history_status", "signed_at", "id"],
    "ix_reports_history": [
        "workspace_id",
        "signed_at",
        "id",
        "search_text",
        "type",
        "history_status",
        "author_id",
        "client_id",
    ],
}


def upgrade() -> None:
    create_table(
        "clients",
        sa.Column("workspace_id", UUID, primary_key=True),
        sa.Column("id", UUID, primary_key=True),
        sa.Column("name", NAME, nullable=False),
        sa.Column("email", EMAIL, nullable=False),
        sa.Column("phone", sa.String(40)),
        sa.Column("notes", sa.Text),
        sa.Column("updated_at", DATETIME, nullable=False),
        sa.UniqueConstraint("workspace_id", "email"),
        sa.ForeignKeyConstraint(["workspace_id"], ["workspaces.id"], ondelete="CASCADE"),
    )
    create_table(
        "deleted_clients",
        sa.Column("workspace_id", UUID, primary_key=True),
        sa.Column("id", UUID, primary_key=True),
        sa.ForeignKeyConstraint(["workspace_id"], ["workspaces.id"], ondelete="CASCADE"),
    )
    create_table(
        "photo_uploads",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("uploader_id", UUID),
        sa.Column("photo_id", UUID, nullable=False),
        sa.Column("is_attached", sa.Boolean, nullable=False),
        sa.Column("width", sa.Integer, nullable=False),
        sa.Column("height", sa.Integer, nullable=False),
        sa.Column("rendition_byte_sizes", sa.JSON, nullable=False),
        sa.Column("created_at", DATETIME, nullable=False),
        sa.UniqueConstraint("uploader_id", "photo_id"),
        sa.Index(None, "is_attached", "uploader_id", "created_at"),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], ondelete="SET NULL"),
    )
    create_table(
        "reports",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("workspace_id", UUID, nullable=False),
        sa.Column("author_id", UUID, index=True),
        sa.Column("client_id", UUID),
        sa.Column("linked_report_id", UUID, index=True),
        sa.Column("content_sha256", sa.String(64), nullable=False),
        sa.Column("type", ENUM, nullable=False),
        sa.Column("direction", ENUM),
        sa.Column("subject", sa.String(200), nullable=False),
        sa.Column("language", ENUM, nullable=False),
        sa.Column("time_zone", sa.String(64), nullable=False),
        sa.Column("company_name", NAME, nullable=False),
        sa.Column("company_address", sa.String(300), nullable=False),
        sa.Column("logo_key", sa.String(128)),
        sa.Column("client_name", NAME, nullable=False),
        sa.Column("client_email", EMAIL, nullable=False),
        sa.Column("client_phone", sa.String(40)),
        sa.Column("author_name", NAME, nullable=False),
        sa.Column("author_email", EMAIL, nullable=False),
        sa.Column("signer_name", NAME, nullable=False),
        sa.Column("general_comment", sa.Text, nullable=False),
        sa.Column("report_fields", sa.JSON, nullable=False),
        sa.Column("signature", sa.JSON, nullable=False),
        sa.Column("author_signature", sa.JSON),
        sa.Column("created_at", DATETIME, nullable=False),
        sa.Column("signed_at", DATETIME, nullable=False),
        sa.Column("received_at", DATETIME, nullable=False),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("failure_reason", ENUM),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("next_attempt_at", DATETIME, index=True),
        sa.Column("claim_id", UUID),
        sa.Column("pdf_sha256", sa.String(64)),
        sa.Column("page_count", sa.Integer),
        sa.Column("preview_page_count", sa.Integer, nullable=False),
        sa.Column("previews_due_at", DATETIME, index=True),
        sa.Column("search_text", sa.String(500), nullable=False),
        sa.Column("thumbnail_key", sa.String(128)),
        sa.Column(
            "history_status",
            ENUM,
            sa.Computed("IF(status = 'signed', 'sending', status)", persisted=True),
        ),
        sa.ForeignKeyConstraint(["workspace_id"], ["workspaces.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], ondelete="SET NULL"),
    )
    for index_name, column_names in HISTORY_INDEXES.items():
        op.create_index(index_name, "reports", column_names)
    create_table(
        "zones",
        sa.Column("report_id", UUID, primary_key=True),
        sa.Column("id", UUID, primary_key=True),
        sa.Column("position", sa.Integer, nullable=False),
        sa.Column("name", sa.String(60), nullable=False),
        sa.Column("note", sa.Text, nullable=False),
        sa.Column("condition", ENUM),
        sa.Column("linked_zone_id", UUID),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], ondelete="CASCADE"),
    )
    create_table(
        "photos",
        sa.Column("report_id", UUID, primary_key=True),
        sa.Column("zone_id", UUID, primary_key=True),
        sa.Column("id", UUID, primary_key=True),
        sa.Column("upload_id", UUID, nullable=False, unique=True),
        sa.Column("position", sa.Integer, nullable=False),
        sa.Column("taken_at", DATETIME, nullable=False),
        sa.Column("capture_source", ENUM, nullable=False),
        sa.Column("damage_markers", sa.JSON, nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id", "zone_id"], ["zones.report_id", "zones.id"], ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["upload_id"], ["photo_uploads.id"], ondelete="CASCADE"),
    )
    create_table(
        "deliveries",
        sa.Column("report_id", UUID, primary_key=True),
        sa.Column("email", EMAIL, primary_key=True),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("state", ENUM, nullable=False),
        sa.Column("message_id", sa.String(320), nullable=False, unique=True),
        sa.Column("attempt_at", DATETIME),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], ondelete="CASCADE"),
    )
    create_table(
        "send_requests",
        sa.Column("report_id", UUID, primary_key=True),
        sa.Column("idempotency_key", sa.String(128), primary_key=True),
        sa.Column("corrected_client_email", EMAIL),
        sa.Column("created_at", DATETIME, nullable=False),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], ondelete="CASCADE"),
    )


def downgrade() -> None:
    op.drop_table("send_requests")
    op.drop_table("deliveries")
    op.drop_table("photos")
    op.drop_table("zones")
    op.drop_table("reports")
    op.drop_table("photo_uploads")
    op.drop_table("deleted_clients")
    op.drop_table("clients")

from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import JSON, ColumnElement, Computed, ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from asfound.limits import MAX_COMPANY_ADDRESS_LENGTH, MAX_PHONE_LENGTH, MAX_SUBJECT_LENGTH
from asfound.models.base import Base, CreatedAtColumn, EmailColumn, NameColumn
from asfound.models.delivery import Delivery
from asfound.models.membership import Membership
from asfound.models.photo import StoredPoint
from asfound.models.report_enums import Direction, FailureReason, ReportStatus, ReportType
from asfound.models.zone import Zone
from asfound.schemas import Language

SEARCH_TEXT_LENGTH = 500


class StoredSignature(TypedDict):
    width: float
    height: float
    strokes: list[list[StoredPoint]]


class StoredReportField(TypedDict):
    label: str
    value: str


class Report(Base):
    """A signed report. It holds its own copy of the client, the author and the company."""

    __tablename__ = "reports"
    __table_args__ = (
        # In page order: one index that covers the search with all filters, then one per filter.
        Index(
            "ix_reports_history",
            "workspace_id",
            "signed_at",
            "id",
            "search_text",
            "type",
            "history_status",
            "author_id",
            "client_id",
        ),
        Index("ix_reports_history_by_author", "workspace_id", "author_id", "signed_at", "id"),
        Index("ix_reports_history_by_client", "workspace_id", "client_id", "signed_at", "id"),
        Index("ix_reports_history_by_status", "workspace_id", "history_status", "signed_at", "id"),
        Index("ix_reports_history_by_type", "workspace_id", "type", "signed_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"))
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    client_id: Mapped[UUID | None]
    linked_report_id: Mapped[UUID | None] = mapped_column(index=True)

    # Signed content, written once.
    content_sha256: Mapped[str] = mapped_column(String(64))
    type: Mapped[ReportType]
    direction: Mapped[Direction | None]
    subject: Mapped[str] = mapped_column(String(MAX_SUBJECT_LENGTH))
    language: Mapped[Language]
    time_zone: Mapped[str] = mapped_column(String(64))
    company_name: Mapped[NameColumn]
    company_address: Mapped[str] = mapped_column(String(MAX_COMPANY_ADDRESS_LENGTH))
    logo_key: Mapped[str | None] = mapped_column(String(128))
    client_name: Mapped[NameColumn]
    client_email: Mapped[EmailColumn]
    client_phone: Mapped[str | None] = mapped_column(String(MAX_PHONE_LENGTH))
    author_name: Mapped[NameColumn]
    author_email: Mapped[EmailColumn]
    signer_name: Mapped[NameColumn]
    general_comment: Mapped[str] = mapped_column(Text)
    report_fields: Mapped[list[StoredReportField]] = mapped_column(JSON)
    # Up to 10,000 points each, which only the PDF needs.
    signature: Mapped[StoredSignature] = mapped_column(JSON, deferred_group="signatures")
    author_signature: Mapped[StoredSignature | None] = mapped_column(
        JSON(none_as_null=True), deferred_group="signatures"
    )
    created_at: Mapped[datetime]
    signed_at: Mapped[datetime]
    received_at: Mapped[CreatedAtColumn]

    # Delivery progress. While a worker holds `claim_id`, `next_attempt_at` is the claim's expiry.
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.SIGNED)
    failure_reason: Mapped[FailureReason | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    claim_id: Mapped[UUID | None]

    # Rendered output.
    pdf_sha256: Mapped[str | None] = mapped_column(String(64))
    page_count: Mapped[int | None]
    preview_page_count: Mapped[int] = mapped_column(default=0)
    previews_due_at: Mapped[datetime | None] = mapped_column(index=True)

    # Derived for History.
    search_text: Mapped[str] = mapped_column(String(SEARCH_TEXT_LENGTH))
    thumbnail_key: Mapped[str | None] = mapped_column(String(128))
    # History lists `signed` under `sending`. An index serves page order for one value only.
    history_status: Mapped[ReportStatus | None] = mapped_column(
        Computed("IF(status = 'signed', 'sending', status)", persisted=True)
    )

    zones: Mapped[list[Zone]] = relationship(order_by=Zone.position)
    deliveries: Mapped[list[Delivery]] = relationship(
        order_by=(Delivery.kind, Delivery.email), cascade="all, delete-orphan"
    )

    @classmethod
    def is_visible_to(cls, membership: Membership) -> ColumnElement[bool]:
        """The one visibility rule: a manager sees the workspace's reports, a member their own."""
        is_in_workspace = cls.workspace_id == membership.workspace_id
        if membership.is_manager:
            return is_in_workspace
        return is_in_workspace & (cls.author_id == membership.user_id)

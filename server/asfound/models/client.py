from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, query_expression

from asfound.clock import get_current_time
from asfound.limits import MAX_PHONE_LENGTH
from asfound.models.base import Base, EmailColumn, NameColumn


class Client(Base):
    """`id` comes from the phone, so it is unique only within a workspace."""

    __tablename__ = "clients"
    __table_args__ = (UniqueConstraint("workspace_id", "email"),)

    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[NameColumn]
    email: Mapped[EmailColumn]
    phone: Mapped[str | None] = mapped_column(String(MAX_PHONE_LENGTH))
    notes: Mapped[str | None] = mapped_column(Text)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    # Depends on which reports the caller may see, so each query supplies the expression.
    last_report_at: Mapped[datetime | None] = query_expression()


class DeletedClient(Base):
    """A tombstone, so that a report signed offline does not restore a deleted client."""

    __tablename__ = "deleted_clients"

    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)

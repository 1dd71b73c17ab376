from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from asfound.limits import MAX_IDEMPOTENCY_KEY_LENGTH
from asfound.models.base import Base, CreatedAtColumn, EmailColumn


class DeliveryKind(StrEnum):
    AUTHOR = auto()
    CLIENT = auto()
    EXTRA = auto()


class DeliveryState(StrEnum):
    QUEUED = auto()
    SENT = auto()
    BOUNCED = auto()


class Delivery(Base):
    __tablename__ = "deliveries"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True
    )
    email: Mapped[EmailColumn] = mapped_column(primary_key=True)
    kind: Mapped[DeliveryKind]
    state: Mapped[DeliveryState]
    # Kept across retries, so that a mailbox can discard a duplicate. Resend replaces it.
    message_id: Mapped[str] = mapped_column(String(320), unique=True)
    attempt_at: Mapped[datetime | None]


class SendRequest(Base):
    """An accepted call of the send route."""

    __tablename__ = "send_requests"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True
    )
    idempotency_key: Mapped[str] = mapped_column(
        String(MAX_IDEMPOTENCY_KEY_LENGTH), primary_key=True
    )
    corrected_client_email: Mapped[EmailColumn | None]
    created_at: Mapped[CreatedAtColumn]

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from asfound.models.base import Base, CreatedAtColumn, UuidPrimaryKey


class Plan(StrEnum):
    DISCOVERY = auto()
    SINGLE = auto()
    ESSENTIAL = auto()
    PRO = auto()
    TEAM = auto()


class Credit(Base):
    """The right to sign one report.

    Discovery and Single credits exist before they are consumed. A subscription's credit is
    created already consumed, as the record that its report is paid for.
    """

    __tablename__ = "credits"
    __table_args__ = (Index(None, "workspace_id", "consumed_at"),)

    id: Mapped[UuidPrimaryKey]
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"))
    source: Mapped[Plan]
    entitlement_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("entitlements.id", ondelete="CASCADE"), index=True
    )
    period_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("subscription_periods.id", ondelete="SET NULL"), index=True
    )
    consumed_by_report_id: Mapped[UUID | None] = mapped_column(unique=True)
    consumed_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAtColumn]

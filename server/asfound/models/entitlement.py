from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from asfound.integrations.transaction_verifier import Store
from asfound.models.base import Base, UuidPrimaryKey


class Entitlement(Base):
    """A store purchase: one Single, or a subscription with all its renewals."""

    __tablename__ = "entitlements"

    id: Mapped[UuidPrimaryKey]
    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), index=True
    )
    store: Mapped[Store]
    product_id: Mapped[str] = mapped_column(String(32))
    transaction_id: Mapped[str] = mapped_column(Text)
    # A Play purchase token can be too long for a unique index.
    transaction_hash: Mapped[str] = mapped_column(String(64), unique=True)
    purchased_at: Mapped[datetime]
    is_revoked: Mapped[bool] = mapped_column(default=False)
    is_replaced: Mapped[bool] = mapped_column(default=False)
    is_acknowledged: Mapped[bool] = mapped_column(default=False)
    will_renew: Mapped[bool] = mapped_column(default=False)
    next_refresh_at: Mapped[datetime | None] = mapped_column(index=True)

    periods: Mapped[list["SubscriptionPeriod"]] = relationship(back_populates="entitlement")


class SubscriptionPeriod(Base):
    """A billing period. Ended ones are kept, because they cover reports that arrive late."""

    __tablename__ = "subscription_periods"

    id: Mapped[UuidPrimaryKey]
    entitlement_id: Mapped[UUID] = mapped_column(
        ForeignKey("entitlements.id", ondelete="CASCADE"), index=True
    )
    product_id: Mapped[str] = mapped_column(String(32))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]

    entitlement: Mapped[Entitlement] = relationship(back_populates="periods")


class RedeemedTransaction(Base):
    """The hash of a Single purchase. It outlives the workspace, so the purchase counts once."""

    __tablename__ = "redeemed_transactions"

    transaction_hash: Mapped[str] = mapped_column(String(64), primary_key=True)

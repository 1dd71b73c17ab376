"""The interface through which the server asks an app store about a purchase."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol


class Store(StrEnum):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"


@dataclass(frozen=True)
class TransactionReference:
    """An unverified pointer to a purchase: an App Store transaction id or a Play purchase token."""

    store: Store
    product_id: str
    transaction_id: str
    is_subscription: bool


@dataclass(frozen=True)
class BillingPeriod:
    starts_at: datetime
    # Includes the store's grace period.
    ends_at: datetime


@dataclass(frozen=True)
class VerifiedTransaction:
    """The store's current view of a purchase."""

    store: Store
    product_id: str
    # Stable across renewals, so it can differ from the id that was looked up.
    transaction_id: str
    purchased_at: datetime
    # None for a one-time purchase.
    period: BillingPeriod | None = None
    will_renew: bool = False
    is_revoked: bool = False
    is_acknowledged: bool = True
    replaced_transaction_id: str | None = None


class TransactionRejectedError(Exception):
    """The store does not know the transaction as a paid purchase of this app."""


class StoreRequestError(Exception):
    """The store gave no usable answer; the same request can succeed later."""


class TransactionVerifier(Protocol):
    def verify_transaction(self, reference: TransactionReference) -> VerifiedTransaction:
        """Ask the store, or raise TransactionRejectedError or StoreRequestError."""

    def acknowledge_transaction(self, reference: TransactionReference) -> None:
        """Tell the store that the purchase was granted, or raise StoreRequestError."""

"""Copies the store's view of a purchase onto its entitlement."""

from datetime import datetime, timedelta
from itertools import pairwise

from asfound.billing.periods import RENEWAL_LEEWAY
from asfound.clock import get_current_time
from asfound.integrations.transaction_verifier import BillingPeriod, VerifiedTransaction
from asfound.models.entitlement import Entitlement, SubscriptionPeriod

REFRESH_RETRY_DELAY = timedelta(minutes=5)
REFRESH_INTERVAL = timedelta(hours=12)
# Covers the stores' billing retries (60 days), Google's pauses and ordinary refund requests.
REFRESH_WINDOW = timedelta(days=95)


def apply_transaction(entitlement: Entitlement, transaction: VerifiedTransaction) -> None:
    if entitlement.is_replaced:
        return
    entitlement.product_id = transaction.product_id
    entitlement.is_revoked = transaction.is_revoked
    entitlement.is_acknowledged = transaction.is_acknowledged
    entitlement.will_renew = transaction.will_renew
    if transaction.period is not None:
        _upsert_period(entitlement, transaction.period)
    entitlement.next_refresh_at = compute_next_refresh_time(entitlement)


def mark_replaced(entitlement: Entitlement, *, replaced_at: datetime) -> None:
    entitlement.is_replaced = True
    entitlement.will_renew = False
    entitlement.next_refresh_at = None
    for period in entitlement.periods:
        period.ends_at = min(period.ends_at, replaced_at)


def needs_acknowledgement(entitlement: Entitlement) -> bool:
    return not (entitlement.is_acknowledged or entitlement.is_revoked or entitlement.is_replaced)


def compute_next_refresh_time(entitlement: Entitlement) -> datetime | None:
    """Return when to ask the store again, or None once no change is expected."""
    now = get_current_time()
    ends_at = max(
        (period.ends_at for period in entitlement.periods), default=entitlement.purchased_at
    )
    if now >= ends_at + REFRESH_WINDOW:
        return None
    is_renewal_due = entitlement.will_renew and ends_at <= now < ends_at + RENEWAL_LEEWAY
    if is_renewal_due or needs_acknowledgement(entitlement):
        return now + REFRESH_RETRY_DELAY
    if now < ends_at:
        return min(ends_at, now + REFRESH_INTERVAL)
    return now + REFRESH_INTERVAL


def _upsert_period(entitlement: Entitlement, billing_period: BillingPeriod) -> None:
    for period in entitlement.periods:
        if period.starts_at == billing_period.starts_at:
            break
    else:
        period = SubscriptionPeriod(starts_at=billing_period.starts_at)
        entitlement.periods.append(period)
    period.product_id = entitlement.product_id
    period.ends_at = billing_period.ends_at
    # An upgrade starts before the previous period's original end.
    for earlier, later in pairwise(sorted(entitlement.periods, key=lambda item: item.starts_at)):
        earlier.ends_at = min(earlier.ends_at, later.starts_at)

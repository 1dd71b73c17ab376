"""Accepts the transactions of the app's dev/billing.fake.ts, without any store."""

import re
from datetime import UTC, datetime, timedelta

from asfound.clock import get_current_time
from asfound.integrations.transaction_verifier import (
    BillingPeriod,
    TransactionReference,
    TransactionRejectedError,
    VerifiedTransaction,
)

PERIOD_DURATION = timedelta(days=30)
# The id carries the whole purchase, so the API and the worker need no shared state.
TRANSACTION_ID_PATTERN = re.compile(r"fake\.(?P<product_id>\w+)\.(?P<timestamp_ms>\d{13})\.[\w-]+")


class FakeTransactionVerifier:
    """A fake subscription renews every PERIOD_DURATION, forever."""

    def verify_transaction(self, reference: TransactionReference) -> VerifiedTransaction:
        match = TRANSACTION_ID_PATTERN.fullmatch(reference.transaction_id)
        if match is None:
            raise TransactionRejectedError("transaction_id is not fake.PRODUCT.TIMESTAMP_MS.NONCE")
        purchased_at = datetime.fromtimestamp(int(match["timestamp_ms"]) / 1000, UTC)
        renewal_count = max((get_current_time() - purchased_at) // PERIOD_DURATION, 0)
        starts_at = purchased_at + renewal_count * PERIOD_DURATION
        period = BillingPeriod(starts_at=starts_at, ends_at=starts_at + PERIOD_DURATION)
        return VerifiedTransaction(
            store=reference.store,
            product_id=match["product_id"],
            transaction_id=reference.transaction_id,
            purchased_at=purchased_at,
            period=period if reference.is_subscription else None,
            will_renew=reference.is_subscription,
        )

    def acknowledge_transaction(self, reference: TransactionReference) -> None:
        """Fake transactions are acknowledged from the start."""

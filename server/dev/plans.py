"""Changes a workspace's plan without a store, for demo data and tests. The caller commits."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from asfound.billing.credits import build_period_credit, list_held_credits
from asfound.billing.entitlement_state import mark_replaced
from asfound.billing.entitlements import record_entitlement
from asfound.billing.periods import get_current_period
from asfound.billing.schemas import EntitlementRequest
from asfound.billing.verification import verify_purchase
from asfound.clock import get_current_time
from asfound.errors import NotFoundError
from asfound.integrations.transaction_verifier import Store
from asfound.models.entitlement import Entitlement
from dev.fake_verifier import FakeTransactionVerifier


def grant_product(
    db_session: Session, workspace_id: UUID, product_id: str, purchased_at: datetime | None = None
) -> None:
    """Record a fake purchase: one Single credit, or a subscription that renews every 30 days."""
    timestamp_ms = int((purchased_at or get_current_time()).timestamp() * 1000)
    purchase = EntitlementRequest(
        store=Store.APP_STORE,
        product_id=product_id,
        transaction_id=f"fake.{product_id}.{timestamp_ms}.{uuid4()}",
    )
    transaction = verify_purchase(FakeTransactionVerifier(), purchase)
    if transaction.period is not None:
        expire_subscriptions(db_session, workspace_id, transaction.purchased_at)
    record_entitlement(db_session, workspace_id=workspace_id, transaction=transaction)


def mark_credits_used(db_session: Session, workspace_id: UUID, period_used_count: int) -> None:
    """Consume every held credit, and then `period_used_count` credits of the current period."""
    credits = list_held_credits(db_session, workspace_id)
    if period := get_current_period(db_session, workspace_id):
        credits += [build_period_credit(period) for _ in range(period_used_count)]
    for credit in credits:
        credit.consumed_at = get_current_time()
    db_session.add_all(credits)


def renew_subscription(db_session: Session, workspace_id: UUID) -> None:
    """End the current period and start the next one now."""
    period = get_current_period(db_session, workspace_id)
    if period is None:
        raise NotFoundError(f"workspace_id={workspace_id} has no subscription")
    grant_product(db_session, workspace_id, period.product_id)


def expire_subscriptions(db_session: Session, workspace_id: UUID, expired_at: datetime) -> None:
    query = select(Entitlement).filter_by(workspace_id=workspace_id)
    for entitlement in db_session.scalars(query.where(Entitlement.periods.any())):
        mark_replaced(entitlement, replaced_at=expired_at)

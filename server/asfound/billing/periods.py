"""Which subscription period applies to a workspace or to a report."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, contains_eager

from asfound.clock import get_current_time
from asfound.limits import EXPIRED_PLAN_RECEIPT_WINDOW
from asfound.models.entitlement import Entitlement, SubscriptionPeriod

# A renewal is polled, so it becomes known some minutes after the period has ended.
RENEWAL_LEEWAY = timedelta(hours=1)


def get_current_period(db_session: Session, workspace_id: UUID) -> SubscriptionPeriod | None:
    """Return the running period of the most recently purchased subscription."""
    now = get_current_time()
    is_running = SubscriptionPeriod.ends_at > now
    is_renewing = Entitlement.will_renew & (SubscriptionPeriod.ends_at > now - RENEWAL_LEEWAY)
    return db_session.scalar(
        _select_periods(workspace_id)
        .where(is_running | is_renewing)
        # The App Store reports the next period up to a day early; the earliest end is current.
        .order_by(is_running.desc(), Entitlement.purchased_at.desc(), SubscriptionPeriod.ends_at)
        .limit(1)
    )


def get_latest_period(db_session: Session, workspace_id: UUID) -> SubscriptionPeriod | None:
    query = _select_periods(workspace_id).order_by(SubscriptionPeriod.ends_at.desc())
    return db_session.scalar(query.limit(1))


def list_covering_periods(
    db_session: Session, workspace_id: UUID, *, signed_at: datetime, received_at: datetime
) -> list[SubscriptionPeriod]:
    """Return the periods that can pay for a report: ended ones first, then the current one."""
    ended_periods = db_session.scalars(
        _select_periods(workspace_id)
        .where(
            SubscriptionPeriod.ends_at <= get_current_time(),
            SubscriptionPeriod.ends_at > signed_at,
            SubscriptionPeriod.ends_at >= received_at - EXPIRED_PLAN_RECEIPT_WINDOW,
        )
        .order_by(SubscriptionPeriod.ends_at)
    ).all()
    current_period = get_current_period(db_session, workspace_id)
    return [*ended_periods, current_period] if current_period else list(ended_periods)


def _select_periods(workspace_id: UUID) -> Select[SubscriptionPeriod]:
    return (
        select(SubscriptionPeriod)
        .join(SubscriptionPeriod.entitlement)
        .options(contains_eager(SubscriptionPeriod.entitlement))
        .where(Entitlement.workspace_id == workspace_id, ~Entitlement.is_revoked)
    )

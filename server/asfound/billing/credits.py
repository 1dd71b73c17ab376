from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from asfound.billing.errors import InsufficientCreditsError
from asfound.billing.periods import list_covering_periods
from asfound.billing.products import PRODUCTS_BY_ID
from asfound.billing.seats import has_seat
from asfound.clock import get_current_time
from asfound.models.credit import Credit, Plan
from asfound.models.entitlement import Entitlement, SubscriptionPeriod
from asfound.models.workspace import Workspace


def grant_discovery_credit(db_session: Session, workspace_id: UUID) -> None:
    db_session.add(Credit(workspace_id=workspace_id, source=Plan.DISCOVERY))


def list_held_credits(db_session: Session, workspace_id: UUID) -> list[Credit]:
    """Return the unconsumed, unrefunded credits in consumption order: Discovery, then Single."""
    return list(
        db_session.scalars(
            select(Credit)
            .outerjoin(Entitlement, Entitlement.id == Credit.entitlement_id)
            .where(
                Credit.workspace_id == workspace_id,
                Credit.consumed_at.is_(None),
                Entitlement.is_revoked.is_not(True),
            )
            .order_by(Credit.source != Plan.DISCOVERY, Credit.created_at)
        )
    )


def count_period_credits(db_session: Session, period: SubscriptionPeriod) -> int:
    return db_session.execute(
        select(func.count()).where(Credit.period_id == period.id)
    ).scalar_one()


def consume_credit(
    db_session: Session,
    *,
    workspace: Workspace,
    author_id: UUID,
    report_id: UUID,
    signed_at: datetime,
    received_at: datetime,
) -> None:
    """Charge `report_id` once, or raise InsufficientCreditsError. `workspace` must be locked."""
    if db_session.scalar(select(exists().where(Credit.consumed_by_report_id == report_id))):
        return
    covering_periods = list_covering_periods(
        db_session, workspace.id, signed_at=signed_at, received_at=received_at
    )
    author_periods = [
        period
        for period in covering_periods
        if has_seat(
            db_session,
            PRODUCTS_BY_ID[period.product_id],
            workspace_id=workspace.id,
            user_id=author_id,
        )
    ]
    credit = _select_credit(db_session, workspace.id, author_periods)
    credit.consumed_by_report_id = report_id
    credit.consumed_at = get_current_time()
    db_session.add(credit)
    db_session.flush()


def build_period_credit(period: SubscriptionPeriod) -> Credit:
    return Credit(
        workspace_id=period.entitlement.workspace_id,
        source=PRODUCTS_BY_ID[period.product_id].plan,
        period_id=period.id,
    )


def _select_credit(
    db_session: Session, workspace_id: UUID, periods: list[SubscriptionPeriod]
) -> Credit:
    for period in periods:
        if PRODUCTS_BY_ID[period.product_id].is_unlimited:
            return build_period_credit(period)
    if held_credits := list_held_credits(db_session, workspace_id):
        return held_credits[0]
    for period in periods:
        period_allowance = PRODUCTS_BY_ID[period.product_id].period_allowance
        if count_period_credits(db_session, period) < period_allowance:
            return build_period_credit(period)
    raise InsufficientCreditsError(f"no credit is left in workspace_id={workspace_id}")

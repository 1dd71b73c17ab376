"""A workspace's plan, derived from its entitlements and credits."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from asfound.billing.credits import count_period_credits, list_held_credits
from asfound.billing.periods import get_current_period, get_latest_period
from asfound.billing.products import PRODUCTS_BY_ID, SINGLE_PRODUCT_ID, Product
from asfound.billing.schemas import ExpiredPlan, PlanStatus
from asfound.billing.seats import has_seat
from asfound.models.credit import Credit, Plan
from asfound.models.entitlement import Entitlement
from asfound.models.report import Report
from asfound.models.workspace import Workspace

MAX_CHARGED_REPORT_IDS = 50


def get_current_product(db_session: Session, workspace_id: UUID) -> Product:
    """Return the current subscription; without one, Single once bought, else Discovery."""
    if period := get_current_period(db_session, workspace_id):
        return PRODUCTS_BY_ID[period.product_id]
    has_single_purchase = exists().where(
        Entitlement.workspace_id == workspace_id,
        Entitlement.product_id == SINGLE_PRODUCT_ID,
        ~Entitlement.is_revoked,
    )
    return Product(
        Plan.SINGLE if db_session.scalar(select(has_single_purchase)) else Plan.DISCOVERY
    )


def get_current_plan(db_session: Session, workspace: Workspace) -> Plan:
    return get_current_product(db_session, workspace.id).plan


def get_plan_status(db_session: Session, *, workspace_id: UUID, user_id: UUID) -> PlanStatus:
    product = get_current_product(db_session, workspace_id)
    period = get_current_period(db_session, workspace_id)
    is_seated = product.is_subscription and has_seat(
        db_session, product, workspace_id=workspace_id, user_id=user_id
    )
    held_sources = [credit.source for credit in list_held_credits(db_session, workspace_id)]
    used_count = count_period_credits(db_session, period) if period else 0
    unused_allowance = max(product.period_allowance - used_count, 0) if is_seated else 0
    return PlanStatus(
        plan=product.plan,
        product_id=period.product_id if period else None,
        store=period.entitlement.store if period else None,
        has_seat=is_seated,
        is_unlimited=is_seated and product.is_unlimited,
        remaining_credit_count=len(held_sources) + unused_allowance,
        discovery_credit_count=held_sources.count(Plan.DISCOVERY),
        single_credit_count=held_sources.count(Plan.SINGLE),
        period_allowance=product.period_allowance or None,
        period_used_count=used_count,
        period_start=period.starts_at if period else None,
        period_end=period.ends_at if period else None,
        will_renew=period is not None and period.entitlement.will_renew,
        seat_limit=product.seat_count,
        expired_plan=None if period else _get_expired_plan(db_session, workspace_id),
        charged_report_ids=_list_charged_report_ids(db_session, workspace_id, user_id),
    )


def _get_expired_plan(db_session: Session, workspace_id: UUID) -> ExpiredPlan | None:
    period = get_latest_period(db_session, workspace_id)
    if period is None:
        return None
    return ExpiredPlan(plan=PRODUCTS_BY_ID[period.product_id].plan, expired_at=period.ends_at)


def _list_charged_report_ids(
    db_session: Session, workspace_id: UUID, author_id: UUID
) -> list[UUID]:
    latest_credits = (
        select(Credit.consumed_by_report_id)
        .where(Credit.workspace_id == workspace_id)
        .order_by(Credit.consumed_at.desc())
        .limit(MAX_CHARGED_REPORT_IDS)
        .subquery()
    )
    return list(
        db_session.scalars(
            select(Report.id)
            .join(latest_credits, latest_credits.c.consumed_by_report_id == Report.id)
            .where(Report.author_id == author_id)
        )
    )

from typing import Literal
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from asfound.billing.schemas import ProductId
from asfound.clock import get_current_time
from asfound.dependencies import DbSession
from asfound.schemas import ApiModel
from dev.plans import expire_subscriptions, grant_product, mark_credits_used, renew_subscription

router = APIRouter(prefix="/dev/workspaces/{workspace_id}")


class PlanUpdate(ApiModel):
    """With `used_credit_count`, held credits are consumed too. Alone, 0 leaves no credit."""

    product_id: ProductId | None = None
    used_credit_count: int | None = Field(default=None, ge=0, le=1000)


class PeriodUpdate(ApiModel):
    action: Literal["renew", "expire"]


@router.put("/plan", status_code=204)
def update_plan(workspace_id: UUID, update: PlanUpdate, db_session: DbSession) -> None:
    if update.product_id is not None:
        grant_product(db_session, workspace_id, update.product_id)
    if update.used_credit_count is not None:
        mark_credits_used(db_session, workspace_id, update.used_credit_count)
    db_session.commit()


@router.post("/period", status_code=204)
def update_period(workspace_id: UUID, update: PeriodUpdate, db_session: DbSession) -> None:
    if update.action == "renew":
        renew_subscription(db_session, workspace_id)
    else:
        expire_subscriptions(db_session, workspace_id, get_current_time())
    db_session.commit()

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from asfound.billing.products import PRODUCTS_BY_ID
from asfound.integrations.transaction_verifier import Store
from asfound.models.credit import Plan
from asfound.schemas import ApiModel

MAX_TRANSACTION_ID_LENGTH = 4096


def validate_product_id(product_id: str) -> str:
    if product_id not in PRODUCTS_BY_ID:
        raise ValueError("product_id is not one of single, essential, pro, team_5 to team_25")
    return product_id


ProductId = Annotated[str, AfterValidator(validate_product_id)]


class EntitlementRequest(ApiModel):
    store: Store
    product_id: ProductId
    transaction_id: str = Field(
        max_length=MAX_TRANSACTION_ID_LENGTH, pattern=r"^[A-Za-z0-9][A-Za-z0-9._-]*$"
    )


class ExpiredPlan(ApiModel):
    plan: Plan
    expired_at: datetime


class PlanStatus(ApiModel):
    plan: Plan
    product_id: str | None = Field(description="The current subscription's product.")
    store: Store | None = Field(description="The store that bills the current subscription.")
    has_seat: bool = Field(description="Whether a current subscription covers the caller.")
    is_unlimited: bool = Field(description="Whether the caller signs without a limit.")
    remaining_credit_count: int = Field(
        description="Held credits, plus what is left of the period's allowance for the caller."
    )
    discovery_credit_count: int
    single_credit_count: int
    period_allowance: int | None
    period_used_count: int
    period_start: datetime | None
    period_end: datetime | None
    will_renew: bool
    seat_limit: int
    expired_plan: ExpiredPlan | None = Field(
        description="The last subscription, while no other has followed it."
    )
    charged_report_ids: list[UUID] = Field(
        description="The caller's latest charged reports, which the app no longer subtracts."
    )

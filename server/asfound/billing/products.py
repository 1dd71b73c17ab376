"""The products sold in the stores. Prices exist only in the stores."""

from dataclasses import dataclass

from asfound.models.credit import Plan

SINGLE_PRODUCT_ID = "single"
ESSENTIAL_REPORTS_PER_PERIOD = 20
MIN_TEAM_SEAT_COUNT = 5
MAX_TEAM_SEAT_COUNT = 25


@dataclass(frozen=True)
class Product:
    plan: Plan
    seat_count: int = 1
    period_allowance: int = 0

    @property
    def is_subscription(self) -> bool:
        return self.plan not in (Plan.DISCOVERY, Plan.SINGLE)

    @property
    def is_unlimited(self) -> bool:
        return self.plan in (Plan.PRO, Plan.TEAM)


PRODUCTS_BY_ID = {
    SINGLE_PRODUCT_ID: Product(Plan.SINGLE),
    "essential": Product(Plan.ESSENTIAL, period_allowance=ESSENTIAL_REPORTS_PER_PERIOD),
    "pro": Product(Plan.PRO),
    **{
        f"team_{seat_count}": Product(Plan.TEAM, seat_count=seat_count)
        for seat_count in range(MIN_TEAM_SEAT_COUNT, MAX_TEAM_SEAT_COUNT + 1)
    },
}

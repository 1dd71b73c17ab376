from datetime import timedelta
from uuid import uuid4

import pytest

from asfound.billing.errors import InsufficientCreditsError
from asfound.billing.tasks import refresh_entitlements
from tests.billing.mock_stores import PERIOD_END, START_TIME
from tests.support.plans import get_plan_status, redeem_purchase


def get_credit_counts(account):
    status = get_plan_status(account)
    return {
        "discovery": status["discoveryCreditCount"],
        "single": status["singleCreditCount"],
        "period_used": status["periodUsedCount"],
    }


def test_new_account_is_on_discovery_with_one_credit(account):
    status = get_plan_status(account)

    assert (status["plan"], status["remainingCreditCount"]) == ("discovery", 1)


def test_second_report_is_refused_on_discovery(account, charge_reports):
    charge_reports(account)

    with pytest.raises(InsufficientCreditsError):
        charge_reports(account)


@pytest.mark.parametrize(
    ("report_count", "expected_counts"),
    [
        (1, {"discovery": 0, "single": 1, "period_used": 0}),
        (2, {"discovery": 0, "single": 0, "period_used": 0}),
        (3, {"discovery": 0, "single": 0, "period_used": 1}),
    ],
)
def test_credit_order_is_discovery_then_single_then_allowance(
    account, app_store, charge_reports, report_count, expected_counts
):
    redeem_purchase(account, app_store.set_subscription("essential"))
    redeem_purchase(account, app_store.set_single())

    charge_reports(account, report_count)

    assert get_credit_counts(account) == expected_counts


def test_report_is_charged_once(account, app_store, charge_reports):
    redeem_purchase(account, app_store.set_single())

    charge_reports(account, 2, report_id=uuid4())

    assert get_plan_status(account)["remainingCreditCount"] == 1


def test_essential_refuses_report_past_allowance_of_20(account, app_store, charge_reports):
    charge_reports(account)
    redeem_purchase(account, app_store.set_subscription("essential"))
    charge_reports(account, 20)

    with pytest.raises(InsufficientCreditsError):
        charge_reports(account)


@pytest.mark.parametrize("used_count", [3, 20])
def test_renewal_resets_allowance_without_carry_over(
    account, store, charge_reports, clock, services, used_count
):
    charge_reports(account)
    redeem_purchase(account, store.set_subscription("essential"))
    charge_reports(account, used_count)
    store.set_subscription("essential", starts_at=PERIOD_END)
    clock.move_to(PERIOD_END)

    refresh_entitlements(services)

    assert get_plan_status(account)["remainingCreditCount"] == 20


@pytest.mark.parametrize("product_id", ["pro", "team_5"])
def test_unlimited_plan_consumes_no_held_credit(account, app_store, charge_reports, product_id):
    redeem_purchase(account, app_store.set_single())
    redeem_purchase(account, app_store.set_subscription(product_id))

    charge_reports(account, 25)

    assert get_credit_counts(account) == {"discovery": 1, "single": 1, "period_used": 25}


def test_single_credit_does_not_expire(account, create_account, app_store, clock, services):
    redeem_purchase(account, app_store.set_single())
    clock.move_to(START_TIME + timedelta(days=3650))

    refresh_entitlements(services)

    assert get_plan_status(create_account(account.user.email))["singleCreditCount"] == 1


@pytest.mark.parametrize("clock_offset", [timedelta(days=-400), timedelta(days=400)])
def test_current_plan_covers_report_from_phone_with_wrong_clock(
    account, app_store, charge_reports, clock_offset
):
    redeem_purchase(account, app_store.set_subscription("pro"))

    charge_reports(account, signed_at=START_TIME + clock_offset)

    assert get_plan_status(account)["periodUsedCount"] == 1

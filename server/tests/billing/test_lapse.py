from datetime import timedelta

import pytest

from asfound.billing.errors import InsufficientCreditsError
from tests.billing.mock_stores import PERIOD_END
from tests.support.plans import get_plan_status, redeem_purchase

BEFORE_EXPIRY = PERIOD_END - timedelta(minutes=1)


def test_expired_plan_falls_back_to_held_credits(account, store, clock):
    redeem_purchase(account, store.set_single())
    redeem_purchase(account, store.set_subscription("pro", will_renew=False))

    clock.move_to(PERIOD_END)

    status = get_plan_status(account)
    assert (status["plan"], status["isUnlimited"]) == ("single", False)
    assert status["remainingCreditCount"] == 2


def test_plan_status_names_expired_plan(account, app_store, clock):
    redeem_purchase(account, app_store.set_subscription("pro", will_renew=False))

    clock.move_to(PERIOD_END)

    expected_plan = {"plan": "pro", "expiredAt": "2027-03-31T09:00:00Z"}
    assert get_plan_status(account)["expiredPlan"] == expected_plan


@pytest.mark.parametrize(("minute_count", "expected_plan"), [(59, "pro"), (60, "discovery")])
def test_renewing_plan_lasts_one_hour_past_period_end(
    account, app_store, clock, minute_count, expected_plan
):
    redeem_purchase(account, app_store.set_subscription("pro"))

    clock.move_to(PERIOD_END + timedelta(minutes=minute_count))

    assert get_plan_status(account)["plan"] == expected_plan


def test_expired_plan_covers_report_received_within_72_hours(
    account, app_store, clock, charge_reports
):
    redeem_purchase(account, app_store.set_subscription("pro", will_renew=False))
    clock.move_to(PERIOD_END + timedelta(hours=72))

    charge_reports(account, signed_at=BEFORE_EXPIRY)

    assert get_plan_status(account)["discoveryCreditCount"] == 1


@pytest.mark.parametrize(
    ("signed_at", "received_at"),
    [
        pytest.param(BEFORE_EXPIRY, PERIOD_END + timedelta(hours=72, seconds=1), id="received"),
        pytest.param(PERIOD_END, PERIOD_END + timedelta(minutes=1), id="signed"),
    ],
)
def test_expired_plan_does_not_cover_late_report(
    account, app_store, clock, charge_reports, signed_at, received_at
):
    charge_reports(account)
    redeem_purchase(account, app_store.set_subscription("pro", will_renew=False))
    clock.move_to(received_at)

    with pytest.raises(InsufficientCreditsError):
        charge_reports(account, signed_at=signed_at)


def test_expired_essential_covers_only_its_unused_allowance(
    account, app_store, clock, charge_reports
):
    charge_reports(account)
    redeem_purchase(account, app_store.set_subscription("essential", will_renew=False))
    charge_reports(account, 19)
    clock.move_to(PERIOD_END + timedelta(hours=2))
    charge_reports(account, signed_at=BEFORE_EXPIRY)

    with pytest.raises(InsufficientCreditsError):
        charge_reports(account, signed_at=BEFORE_EXPIRY)


@pytest.mark.parametrize("previous_product_id", ["essential", "pro"])
def test_report_signed_in_previous_period_leaves_new_allowance_unchanged(
    account, app_store, clock, charge_reports, previous_product_id
):
    charge_reports(account)
    redeem_purchase(account, app_store.set_subscription(previous_product_id))
    clock.move_to(PERIOD_END + timedelta(hours=2))
    redeem_purchase(account, app_store.set_subscription("essential", starts_at=PERIOD_END))

    charge_reports(account, signed_at=BEFORE_EXPIRY)

    assert get_plan_status(account)["remainingCreditCount"] == 20

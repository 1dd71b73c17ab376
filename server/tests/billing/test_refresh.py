from datetime import timedelta

import pytest

from asfound.billing.entitlement_state import REFRESH_INTERVAL, REFRESH_RETRY_DELAY, REFRESH_WINDOW
from asfound.billing.tasks import refresh_entitlements
from tests.billing.mock_stores import PERIOD_END, START_TIME
from tests.support.plans import get_plan_status, redeem_purchase

FIRST_REFRESH_TIME = START_TIME + REFRESH_INTERVAL


@pytest.fixture
def run_refresh(services, clock):
    def run_refresh_at(time):
        clock.move_to(time)
        refresh_entitlements(services)

    return run_refresh_at


def test_refresh_picks_up_renewal(account, store, run_refresh):
    redeem_purchase(account, store.set_subscription("pro"))
    store.set_subscription("pro", starts_at=PERIOD_END)

    run_refresh(PERIOD_END)

    assert get_plan_status(account)["periodEnd"] == "2027-04-30T09:00:00Z"


def test_refresh_polls_again_when_renewal_is_late(account, app_store, run_refresh):
    redeem_purchase(account, app_store.set_subscription("pro"))
    run_refresh(PERIOD_END)
    app_store.set_subscription("pro", starts_at=PERIOD_END)

    run_refresh(PERIOD_END + REFRESH_RETRY_DELAY)

    assert get_plan_status(account)["periodEnd"] == "2027-04-30T09:00:00Z"


def test_early_renewal_does_not_end_current_period(account, app_store, run_refresh):
    redeem_purchase(account, app_store.set_subscription("essential"))
    app_store.set_subscription("essential", starts_at=PERIOD_END)

    run_refresh(PERIOD_END - timedelta(hours=8))

    assert get_plan_status(account)["periodEnd"] == "2027-03-31T09:00:00Z"


def test_refresh_picks_up_cancellation(account, store, run_refresh):
    redeem_purchase(account, store.set_subscription("pro"))
    store.set_subscription("pro", will_renew=False)

    run_refresh(FIRST_REFRESH_TIME)

    status = get_plan_status(account)
    assert (status["plan"], status["willRenew"]) == ("pro", False)


def test_grace_period_extends_period_without_new_allowance(
    account, store, run_refresh, charge_reports
):
    charge_reports(account)
    redeem_purchase(account, store.set_subscription("essential"))
    charge_reports(account, 15)
    store.set_subscription("essential", grace_period_end=PERIOD_END + timedelta(days=16))

    run_refresh(PERIOD_END + timedelta(days=1))

    status = get_plan_status(account)
    assert (status["plan"], status["remainingCreditCount"]) == ("essential", 5)


def test_refund_ends_subscription(account, store, run_refresh):
    redeem_purchase(account, store.set_subscription("pro"))
    store.set_subscription("pro", is_refunded=True)

    run_refresh(FIRST_REFRESH_TIME)

    assert get_plan_status(account)["plan"] == "discovery"


def test_refund_removes_unused_single_credit(account, store, run_refresh):
    redeem_purchase(account, store.set_single())
    store.set_single(is_refunded=True)

    run_refresh(FIRST_REFRESH_TIME)

    assert get_plan_status(account)["singleCreditCount"] == 0


def test_refresh_is_retried_after_store_outage(account, store, store_server, run_refresh):
    redeem_purchase(account, store.set_subscription("pro"))
    store.set_subscription("pro", starts_at=PERIOD_END)
    outage_time = PERIOD_END + timedelta(hours=2)
    store_server.is_available = False
    run_refresh(outage_time)
    store_server.is_available = True

    run_refresh(outage_time + REFRESH_RETRY_DELAY)

    assert get_plan_status(account)["plan"] == "pro"


def test_credit_stays_when_store_no_longer_knows_transaction(account, play_store, run_refresh):
    redeem_purchase(account, play_store.set_single())
    play_store.set_error(410)

    run_refresh(FIRST_REFRESH_TIME)

    assert get_plan_status(account)["singleCreditCount"] == 1


def test_refresh_skips_entitlement_that_is_not_due(account, app_store, store_server, run_refresh):
    redeem_purchase(account, app_store.set_subscription("pro"))
    store_server.requests.clear()

    run_refresh(FIRST_REFRESH_TIME - timedelta(seconds=1))

    assert store_server.requests == []


def test_refresh_stops_after_refresh_window(account, app_store, store_server, run_refresh):
    redeem_purchase(account, app_store.set_subscription("pro", will_renew=False))
    run_refresh(PERIOD_END + REFRESH_WINDOW)
    store_server.requests.clear()

    run_refresh(PERIOD_END + REFRESH_WINDOW + REFRESH_INTERVAL)

    assert store_server.requests == []

from datetime import timedelta

import pytest

from tests.billing.mock_stores import START_TIME
from tests.support.concurrency import run_concurrently
from tests.support.plans import get_plan_status, redeem_purchase, submit_purchase


def test_single_purchase_adds_one_credit(account, store):
    status = redeem_purchase(account, store.set_single())

    assert (status["plan"], status["singleCreditCount"]) == ("single", 1)


def test_single_purchases_accumulate(account, store):
    redeem_purchase(account, store.set_single("1001"))

    status = redeem_purchase(account, store.set_single("1002"))

    assert status["singleCreditCount"] == 2


def test_subscription_period_follows_store_timestamps(account, store, clock):
    clock.shift(timedelta(days=3))

    status = redeem_purchase(account, store.set_subscription("essential"))

    assert status["periodStart"] == "2027-03-01T09:00:00Z"
    assert status["periodEnd"] == "2027-03-31T09:00:00Z"


def test_replayed_single_counts_once(account, store):
    purchase = store.set_single()

    run_concurrently(lambda _: redeem_purchase(account, purchase), range(5))

    assert get_plan_status(account)["singleCreditCount"] == 1


def test_replayed_subscription_keeps_used_count(account, store, charge_reports):
    purchase = store.set_subscription("essential")
    charge_reports(account)
    redeem_purchase(account, purchase)
    charge_reports(account, 7)

    assert redeem_purchase(account, purchase)["periodUsedCount"] == 7


def test_refunded_single_returns_422_and_adds_no_credit(account, store):
    response = submit_purchase(account, store.set_single(is_refunded=True))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_transaction")
    assert get_plan_status(account)["singleCreditCount"] == 0


def test_refunded_subscription_returns_422_and_leaves_plan_unchanged(account, store):
    response = submit_purchase(account, store.set_subscription("pro", is_refunded=True))

    assert response.status_code == 422
    assert get_plan_status(account)["plan"] == "discovery"


def test_store_product_id_overrides_claimed_product_id(account, store):
    purchase = store.set_subscription("essential") | {"productId": "team_25"}

    assert redeem_purchase(account, purchase)["plan"] == "essential"


def test_subscription_from_other_store_replaces_current_one(account, app_store, play_store, clock):
    redeem_purchase(account, app_store.set_subscription("essential"))
    purchased_at = START_TIME + timedelta(days=5)
    clock.move_to(purchased_at)

    status = redeem_purchase(account, play_store.set_subscription("pro", starts_at=purchased_at))

    assert (status["plan"], status["store"]) == ("pro", "play_store")


def test_unreachable_store_returns_503(account, store, store_server):
    store_server.is_available = False

    response = submit_purchase(account, store.set_single())

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


def test_member_cannot_submit_purchase(account, create_member, app_store):
    member = create_member(account.workspace, "lea@example.com")

    response = submit_purchase(member, app_store.set_single())

    assert (response.status_code, response.json()["code"]) == (403, "manager_required")


@pytest.mark.parametrize(
    "invalid_fields",
    [{"productId": "team_26"}, {"transactionId": ""}, {"transactionId": "1000/1"}, {"store": "x"}],
)
def test_malformed_purchase_returns_422_without_store_request(
    account, app_store, store_server, invalid_fields
):
    response = submit_purchase(account, app_store.set_single() | invalid_fields)

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")
    assert store_server.requests == []

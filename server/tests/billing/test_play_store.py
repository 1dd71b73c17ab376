import logging
from datetime import timedelta
from urllib.parse import parse_qsl

import jwt
import pytest

from asfound.billing.entitlement_state import REFRESH_RETRY_DELAY
from asfound.billing.tasks import refresh_entitlements
from tests.billing.mock_stores import PLAY_STORE_PATH, START_TIME
from tests.support.plans import get_plan_status, redeem_purchase, submit_purchase

CONSUME_PATH = f"{PLAY_STORE_PATH}/purchases/products/single/tokens/single-token:consume"


def test_token_request_carries_service_account_assertion(
    account, play_store, store_server, play_store_key
):
    redeem_purchase(account, play_store.set_single())

    form_fields = dict(parse_qsl(store_server.list_requests("/token")[0].body))
    claims = jwt.decode(
        form_fields["assertion"],
        jwt.Key.load(play_store_key.public_key(), "RS256"),
        ["RS256"],
        audience=f"{store_server.url}/token",
    )
    assert form_fields["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    assert claims["iss"] == "billing@example.com"
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"


@pytest.mark.parametrize(("minute_count", "expected_request_count"), [(30, 1), (60, 2)])
def test_access_token_is_cached_until_expiry(
    account, play_store, store_server, clock, minute_count, expected_request_count
):
    redeem_purchase(account, play_store.set_single())
    clock.shift(timedelta(minutes=minute_count))

    redeem_purchase(account, play_store.set_single())

    assert len(store_server.list_requests("/token")) == expected_request_count
    assert store_server.requests[-1].authorization == "Bearer access"


@pytest.mark.parametrize(
    ("store_status_code", "expected_status_code"),
    [(400, 422), (404, 422), (410, 422), (401, 503), (403, 503), (500, 503)],
)
def test_only_unknown_token_is_permanent_error(
    account, play_store, store_status_code, expected_status_code
):
    response = submit_purchase(account, play_store.set_error(store_status_code))

    assert response.status_code == expected_status_code


def test_canceled_purchase_returns_422(account, play_store):
    assert submit_purchase(account, play_store.set_single(purchaseState=1)).status_code == 422


def test_single_with_pending_payment_returns_503(account, play_store):
    assert submit_purchase(account, play_store.set_single(purchaseState=2)).status_code == 503


def test_subscription_with_pending_payment_returns_503(account, play_store):
    purchase = play_store.set_subscription("pro", subscriptionState="SUBSCRIPTION_STATE_PENDING")

    assert submit_purchase(account, purchase).status_code == 503


def test_license_tester_single_returns_422_by_default(account, play_store):
    assert submit_purchase(account, play_store.set_single(purchaseType=0)).status_code == 422


def test_license_tester_subscription_returns_422_by_default(account, play_store):
    purchase = play_store.set_subscription("pro", testPurchase={})

    assert submit_purchase(account, purchase).status_code == 422


def test_license_tester_purchase_succeeds_with_accept_test_purchases(
    account, play_store, store_settings
):
    store_settings.accept_test_purchases = True
    purchase = play_store.set_subscription("pro", testPurchase={})

    assert redeem_purchase(account, purchase)["plan"] == "pro"


def test_promo_code_without_order_adds_credit(account, play_store):
    purchase = play_store.set_single(purchaseType=1, orderId=None)

    assert redeem_purchase(account, purchase)["singleCreditCount"] == 1


def test_subscription_is_acknowledged(account, play_store, store_server):
    redeem_purchase(account, play_store.set_subscription("pro"))

    assert len(store_server.list_requests("/pro/tokens/subscription-token:acknowledge")) == 1


@pytest.mark.parametrize(("consumption_state", "expected_request_count"), [(0, 1), (1, 0)])
def test_single_is_consumed_once(
    account, play_store, store_server, consumption_state, expected_request_count
):
    redeem_purchase(account, play_store.set_single(consumptionState=consumption_state))

    assert len(store_server.list_requests(CONSUME_PATH)) == expected_request_count


def test_credit_is_committed_before_acknowledgement(account, play_store, transaction_verifier):
    credit_counts = []
    transaction_verifier.acknowledge_transaction = lambda reference: credit_counts.append(
        get_plan_status(account)["singleCreditCount"]
    )

    redeem_purchase(account, play_store.set_single())

    assert credit_counts == [1]


def test_refresh_retries_failed_acknowledgement(account, play_store, store_server, clock, services):
    purchase = play_store.set_single()
    store_server.responses["POST", CONSUME_PATH] = (503, {})
    redeem_purchase(account, purchase)
    clock.shift(REFRESH_RETRY_DELAY)

    refresh_entitlements(services)

    assert len(store_server.list_requests(CONSUME_PATH)) == 2


def test_linked_purchase_token_no_longer_grants_plan(account, create_account, play_store, clock):
    replaced_purchase = play_store.set_subscription("pro", "old-token")
    redeem_purchase(account, replaced_purchase)
    replaced_at = START_TIME + timedelta(days=5)
    clock.move_to(replaced_at)
    new_purchase = play_store.set_subscription(
        "team_5", "new-token", starts_at=replaced_at, linkedPurchaseToken="old-token"
    )
    redeem_purchase(create_account("other@example.com"), new_purchase)

    assert redeem_purchase(account, replaced_purchase)["plan"] == "discovery"


def test_deferred_downgrade_keeps_paid_product(account, play_store):
    purchase = play_store.set_subscription("pro", deferred_product_ids=["essential"])

    assert redeem_purchase(account, purchase | {"productId": "essential"})["plan"] == "pro"


def test_logs_contain_no_purchase_token(account, play_store, caplog):
    caplog.set_level(logging.INFO)

    submit_purchase(account, play_store.set_error(500))

    assert "gave no answer" in caplog.text
    assert "single-token" not in caplog.text

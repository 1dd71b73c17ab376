from datetime import timedelta

import jwt
import pytest

from tests.billing.mock_stores import APP_ID, START_TIME
from tests.support.plans import redeem_purchase, submit_purchase


def test_request_carries_token_signed_with_api_key(account, app_store, store_server, app_store_key):
    redeem_purchase(account, app_store.set_single())

    token = store_server.requests[0].authorization.removeprefix("Bearer ")
    public_key = jwt.Key.load(app_store_key.public_key(), "ES256")
    claims = jwt.decode(token, public_key, ["ES256"], audience="appstoreconnect-v1")
    assert (claims["iss"], claims["bid"]) == ("issuer-id", APP_ID)
    assert jwt.get_unverified_header(token)["kid"] == "key-id"


@pytest.mark.parametrize(
    ("status_code", "error_code", "expected_code"),
    [
        pytest.param(400, 4000006, "invalid_transaction", id="invalid id"),
        pytest.param(404, 4040010, "invalid_transaction", id="unknown id"),
        pytest.param(404, 4040006, "store_unavailable", id="retryable"),
        pytest.param(401, None, "store_unavailable", id="wrong API key"),
        pytest.param(429, 4290000, "store_unavailable", id="rate limit"),
        pytest.param(500, 5000001, "store_unavailable", id="internal error"),
    ],
)
def test_only_unknown_transaction_is_permanent_error(
    account, app_store, status_code, error_code, expected_code
):
    response = submit_purchase(account, app_store.set_error(status_code, error_code))

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize("fields", [{"bundleId": "com.example.other"}, {"productId": "coins"}])
def test_transaction_of_another_app_or_product_returns_422(account, app_store, fields):
    assert submit_purchase(account, app_store.set_single(**fields)).status_code == 422


def test_subscription_claimed_as_single_returns_422(account, app_store):
    purchase = app_store.set_subscription("pro") | {"productId": "single"}

    assert submit_purchase(account, purchase).status_code == 422


def test_sandbox_purchase_returns_422_by_default(account, app_store, app_store_sandbox):
    app_store.set_error(404, 4040010)

    assert submit_purchase(account, app_store_sandbox.set_single()).status_code == 422


@pytest.mark.parametrize("production_error", [(404, 4040010), (401, None)])
def test_sandbox_purchase_succeeds_with_accept_test_purchases(
    account, app_store, app_store_sandbox, store_settings, production_error
):
    store_settings.accept_test_purchases = True
    app_store.set_error(*production_error, "2000")

    assert redeem_purchase(account, app_store_sandbox.set_subscription("pro"))["plan"] == "pro"


def test_production_error_stays_temporary_when_sandbox_lacks_transaction(
    account, app_store, app_store_sandbox, store_settings
):
    store_settings.accept_test_purchases = True
    app_store_sandbox.set_error(404, 4040010)

    assert submit_purchase(account, app_store.set_error(401, None)).status_code == 503


def test_upgrade_takes_effect_immediately(account, app_store, clock):
    redeem_purchase(account, app_store.set_subscription("team_5"))
    upgraded_at = START_TIME + timedelta(days=5)
    clock.move_to(upgraded_at)
    upgrade = app_store.set_subscription("team_6", "2001", starts_at=upgraded_at)

    assert redeem_purchase(account, upgrade)["seatLimit"] == 6

"""The stores' documented responses. Each `set_` method returns a body for POST /entitlements."""

from datetime import UTC, datetime, timedelta

import jwt
from cryptography.hazmat.primitives.asymmetric import ec

START_TIME = datetime(2027, 3, 1, 9, tzinfo=UTC)
PERIOD_DURATION = timedelta(days=30)
PERIOD_END = START_TIME + PERIOD_DURATION
APP_ID = "com.example.asfound"
PLAY_STORE_PATH = f"/androidpublisher/v3/applications/{APP_ID}"


def convert_to_milliseconds(time):
    return int(time.timestamp() * 1000)


def sign_payload(payload):
    return jwt.encode(payload, jwt.Key.load(ec.generate_private_key(ec.SECP256R1()), "ES256"))


class MockAppStore:
    def __init__(self, server, environment):
        self._responses = server.responses
        self._path = f"/{environment}/inApps/v1"

    def set_error(self, status_code, error_code, transaction_id="1000"):
        path = f"{self._path}/transactions/{transaction_id}"
        self._responses["GET", path] = (status_code, {"errorCode": error_code})
        return {"store": "app_store", "productId": "single", "transactionId": transaction_id}

    def set_single(self, transaction_id="1000", *, is_refunded=False, **fields):
        self._set_transaction(transaction_id, is_refunded, {"productId": "single", **fields})
        return {"store": "app_store", "productId": "single", "transactionId": transaction_id}

    def set_subscription(
        self,
        product_id,
        transaction_id="2000",
        *,
        starts_at=START_TIME,
        will_renew=True,
        is_refunded=False,
        grace_period_end=None,
    ):
        """Every subscription transaction belongs to the original transaction "2000"."""
        fields = {
            "originalTransactionId": "2000",
            "productId": product_id,
            "purchaseDate": convert_to_milliseconds(starts_at),
            "expiresDate": convert_to_milliseconds(starts_at + PERIOD_DURATION),
        }
        renewal = {"autoRenewStatus": int(will_renew)}
        if grace_period_end:
            renewal["gracePeriodExpiresDate"] = convert_to_milliseconds(grace_period_end)
        last_transaction = {
            "originalTransactionId": "2000",
            "status": 4 if grace_period_end else 1,
            "signedTransactionInfo": self._set_transaction(transaction_id, is_refunded, fields),
            "signedRenewalInfo": sign_payload(renewal),
        }
        statuses = {"data": [{"lastTransactions": [last_transaction]}]}
        self._responses["GET", f"{self._path}/subscriptions/2000"] = (200, statuses)
        return {"store": "app_store", "productId": product_id, "transactionId": transaction_id}

    def _set_transaction(self, transaction_id, is_refunded, fields):
        transaction = {
            "transactionId": transaction_id,
            "originalTransactionId": transaction_id,
            "bundleId": APP_ID,
            "purchaseDate": convert_to_milliseconds(START_TIME),
            "originalPurchaseDate": convert_to_milliseconds(START_TIME),
            **fields,
        }
        if is_refunded:
            transaction["revocationDate"] = convert_to_milliseconds(START_TIME)
        signed_transaction = sign_payload(transaction)
        path = f"{self._path}/transactions/{transaction_id}"
        self._responses["GET", path] = (200, {"signedTransactionInfo": signed_transaction})
        return signed_transaction


class MockPlayStore:
    def __init__(self, server):
        self._responses = server.responses
        self._responses["POST", "/token"] = (200, {"access_token": "access", "expires_in": 3599})

    def set_error(self, status_code):
        path = f"{PLAY_STORE_PATH}/purchases/products/single/tokens/single-token"
        self._responses["GET", path] = (status_code, {"error": {"code": status_code}})
        return {"store": "play_store", "productId": "single", "transactionId": "single-token"}

    def set_single(self, token="single-token", *, is_refunded=False, **fields):
        purchase = {
            "purchaseTimeMillis": str(convert_to_milliseconds(START_TIME)),
            "purchaseState": 0,
            "consumptionState": 0,
            "orderId": self._set_order(token, is_refunded, {"oneTimePurchaseDetails": {}}),
            **fields,
        }
        path = f"{PLAY_STORE_PATH}/purchases/products/single/tokens/{token}"
        self._responses["GET", path] = (200, purchase)
        self._responses["POST", f"{path}:consume"] = (200, {})
        return {"store": "play_store", "productId": "single", "transactionId": token}

    def set_subscription(
        self,
        product_id,
        token="subscription-token",
        *,
        starts_at=START_TIME,
        will_renew=True,
        is_refunded=False,
        grace_period_end=None,
        deferred_product_ids=(),
        **fields,
    ):
        order_item = {"subscriptionDetails": {"servicePeriodStartTime": starts_at.isoformat()}}
        line_item = {
            "productId": product_id,
            "expiryTime": (grace_period_end or starts_at + PERIOD_DURATION).isoformat(),
            "latestSuccessfulOrderId": self._set_order(token, is_refunded, order_item),
            "autoRenewingPlan": {"autoRenewEnabled": True} if will_renew else {},
        }
        purchase = {
            "startTime": starts_at.isoformat(),
            "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [*({"productId": next_id} for next_id in deferred_product_ids), line_item],
            **fields,
        }
        path = f"{PLAY_STORE_PATH}/purchases/subscriptions"
        self._responses["GET", f"{path}v2/tokens/{token}"] = (200, purchase)
        self._responses["POST", f"{path}/{product_id}/tokens/{token}:acknowledge"] = (200, {})
        return {"store": "play_store", "productId": product_id, "transactionId": token}

    def _set_order(self, token, is_refunded, line_item):
        order_id = f"GPA.{token}"
        order = {"state": "REFUNDED" if is_refunded else "PROCESSED", "lineItems": [line_item]}
        self._responses["GET", f"{PLAY_STORE_PATH}/orders/{order_id}"] = (200, order)
        return order_id

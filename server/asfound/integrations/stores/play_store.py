"""Verifies and acknowledges purchases with the Google Play Developer API."""

from datetime import datetime
from urllib.parse import quote

import httpx

from asfound.integrations.stores.google_access_token import GoogleAccessTokenProvider
from asfound.integrations.stores.http import (
    PayloadT,
    StorePayload,
    parse_response,
    require_success,
    send_store_request,
)
from asfound.integrations.stores.settings import StoreSettings
from asfound.integrations.transaction_verifier import (
    BillingPeriod,
    Store,
    StoreRequestError,
    TransactionReference,
    TransactionRejectedError,
    VerifiedTransaction,
)

UNKNOWN_TOKEN_STATUS_CODES = (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND, httpx.codes.GONE)
PURCHASE_STATE_CANCELED = 1
PURCHASE_STATE_PENDING = 2
PURCHASE_TYPE_TEST = 0
ORDER_STATE_REFUNDED = "REFUNDED"


class ProductPurchase(StorePayload):
    purchase_time_millis: datetime
    purchase_state: int
    consumption_state: bool
    purchase_type: int | None = None
    # Absent for a promo code.
    order_id: str | None = None


class AutoRenewingPlan(StorePayload):
    auto_renew_enabled: bool = False


class SubscriptionLineItem(StorePayload):
    product_id: str
    expiry_time: datetime | None = None
    latest_successful_order_id: str | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class SubscriptionPurchase(StorePayload):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[SubscriptionLineItem]
    start_time: datetime | None = None
    linked_purchase_token: str | None = None
    test_purchase: StorePayload | None = None


class Order(StorePayload):
    state: str


class SubscriptionDetails(StorePayload):
    service_period_start_time: datetime


class SubscriptionOrderLineItem(StorePayload):
    subscription_details: SubscriptionDetails


class SubscriptionOrder(Order):
    line_items: tuple[SubscriptionOrderLineItem]


def build_token_path(collection_path: str, reference: TransactionReference) -> str:
    return f"purchases/{collection_path}/tokens/{quote(reference.transaction_id, safe='')}"


class PlayStoreVerifier:
    def __init__(self, settings: StoreSettings, http_client: httpx.Client) -> None:
        self._settings = settings
        self._http_client = http_client
        self._token_provider = GoogleAccessTokenProvider(settings, http_client)

    def verify_transaction(self, reference: TransactionReference) -> VerifiedTransaction:
        if reference.is_subscription:
            return self._verify_subscription(reference)
        return self._verify_product(reference)

    def acknowledge_transaction(self, reference: TransactionReference) -> None:
        # Consuming a product acknowledges it and lets the user buy it again.
        collection, action = (
            ("subscriptions", "acknowledge")
            if reference.is_subscription
            else ("products", "consume")
        )
        token_path = build_token_path(f"{collection}/{reference.product_id}", reference)
        require_success(self._send_request("POST", f"{token_path}:{action}"))

    def _verify_product(self, reference: TransactionReference) -> VerifiedTransaction:
        token_path = build_token_path(f"products/{reference.product_id}", reference)
        purchase = self._fetch_purchase(token_path, ProductPurchase)
        self._require_payment(
            is_test=purchase.purchase_type == PURCHASE_TYPE_TEST,
            is_pending=purchase.purchase_state == PURCHASE_STATE_PENDING,
        )
        is_revoked = purchase.purchase_state == PURCHASE_STATE_CANCELED
        if purchase.order_id and not is_revoked:
            is_revoked = self._fetch_order(purchase.order_id, Order).state == ORDER_STATE_REFUNDED
        return VerifiedTransaction(
            store=Store.PLAY_STORE,
            product_id=reference.product_id,
            transaction_id=reference.transaction_id,
            purchased_at=purchase.purchase_time_millis,
            is_revoked=is_revoked,
            is_acknowledged=purchase.consumption_state,
        )

    def _verify_subscription(self, reference: TransactionReference) -> VerifiedTransaction:
        token_path = build_token_path("subscriptionsv2", reference)
        purchase = self._fetch_purchase(token_path, SubscriptionPurchase)
        self._require_payment(
            is_test=purchase.test_purchase is not None,
            is_pending=purchase.subscription_state == "SUBSCRIPTION_STATE_PENDING",
        )
        # A deferred plan change lists both products; the next one has no order until it starts.
        paid_items = [
            (item.expiry_time, item.product_id, item.latest_successful_order_id)
            for item in purchase.line_items
            if item.expiry_time and item.latest_successful_order_id
        ]
        if not paid_items or purchase.start_time is None:
            raise TransactionRejectedError(f"no paid order in state={purchase.subscription_state}")
        ends_at, product_id, order_id = max(paid_items)
        # Only the order has the start of the current period.
        order = self._fetch_order(order_id, SubscriptionOrder)
        starts_at = order.line_items[0].subscription_details.service_period_start_time
        return VerifiedTransaction(
            store=Store.PLAY_STORE,
            product_id=product_id,
            transaction_id=reference.transaction_id,
            purchased_at=purchase.start_time,
            period=BillingPeriod(starts_at=starts_at, ends_at=ends_at),
            will_renew=any(
                item.auto_renewing_plan.auto_renew_enabled for item in purchase.line_items
            ),
            is_revoked=order.state == ORDER_STATE_REFUNDED,
            is_acknowledged=purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            replaced_transaction_id=purchase.linked_purchase_token,
        )

    def _require_payment(self, *, is_test: bool, is_pending: bool) -> None:
        if is_test and not self._settings.accept_test_purchases:
            raise TransactionRejectedError("test purchase while ACCEPT_TEST_PURCHASES is false")
        if is_pending:
            raise StoreRequestError("the purchase's payment is pending")

    def _fetch_purchase(self, token_path: str, payload_type: type[PayloadT]) -> PayloadT:
        response = self._send_request("GET", token_path)
        if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
            raise TransactionRejectedError(f"status_code={response.status_code} for the token")
        return parse_response(response, payload_type)

    def _fetch_order(self, order_id: str, payload_type: type[PayloadT]) -> PayloadT:
        return parse_response(self._send_request("GET", f"orders/{order_id}"), payload_type)

    def _send_request(self, method: str, path: str) -> httpx.Response:
        url = (
            f"{self._settings.play_store_api_url}/androidpublisher/v3"
            f"/applications/{self._settings.play_store_package_name}/{path}"
        )
        headers = {"Authorization": f"Bearer {self._token_provider.get_access_token()}"}
        request = self._http_client.build_request(method, url, headers=headers)
        return send_store_request(self._http_client, request)

"""Verifies purchases with the App Store Server API."""

from datetime import datetime, timedelta
from urllib.parse import quote

import httpx
import jwt

from asfound.clock import get_current_time
from asfound.integrations.stores.http import (
    PayloadT,
    StorePayload,
    parse_payload,
    parse_response,
    send_store_request,
)
from asfound.integrations.stores.settings import StoreSettings
from asfound.integrations.transaction_verifier import (
    BillingPeriod,
    Store,
    TransactionReference,
    TransactionRejectedError,
    VerifiedTransaction,
)

API_TOKEN_LIFETIME = timedelta(minutes=5)
INVALID_TRANSACTION_ID_CODE = 4000006
TRANSACTION_ID_NOT_FOUND_CODE = 4040010
BILLING_GRACE_PERIOD_STATUS = 4


class ErrorPayload(StorePayload):
    error_code: int


class TransactionInfoResponse(StorePayload):
    signed_transaction_info: str


class LastTransaction(StorePayload):
    original_transaction_id: str
    status: int
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StorePayload):
    last_transactions: list[LastTransaction]


class StatusResponse(StorePayload):
    data: list[SubscriptionGroup]


class TransactionInfo(StorePayload):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    purchase_date: datetime
    original_purchase_date: datetime
    revocation_date: datetime | None = None


class SubscriptionTransactionInfo(TransactionInfo):
    expires_date: datetime


class RenewalInfo(StorePayload):
    auto_renew_status: bool
    grace_period_expires_date: datetime | None = None


def decode_signed_payload(signed_payload: str, payload_type: type[PayloadT]) -> PayloadT:
    # The JWS comes from Apple's API over TLS and never from the app, so TLS authenticates it.
    json_bytes = jwt.api_jws.decode(signed_payload, options={"verify_signature": False})
    return parse_payload(json_bytes, payload_type)


def is_unknown_transaction(response: httpx.Response) -> bool:
    if response.status_code not in (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND):
        return False
    error_code = parse_payload(response.content, ErrorPayload).error_code
    return error_code in (INVALID_TRANSACTION_ID_CODE, TRANSACTION_ID_NOT_FOUND_CODE)


class AppStoreVerifier:
    def __init__(self, settings: StoreSettings, http_client: httpx.Client) -> None:
        self._settings = settings
        self._http_client = http_client

    def verify_transaction(self, reference: TransactionReference) -> VerifiedTransaction:
        api_url, transaction = self._fetch_transaction(reference.transaction_id)
        if transaction.bundle_id != self._settings.app_store_bundle_id:
            raise TransactionRejectedError(f"transaction has bundle_id={transaction.bundle_id}")
        if reference.is_subscription:
            return self._verify_subscription(api_url, transaction.original_transaction_id)
        return VerifiedTransaction(
            store=Store.APP_STORE,
            product_id=transaction.product_id,
            transaction_id=transaction.original_transaction_id,
            purchased_at=transaction.purchase_date,
            is_revoked=transaction.revocation_date is not None,
        )

    def acknowledge_transaction(self, reference: TransactionReference) -> None:
        """The App Store requires no acknowledgement from the server."""

    def _fetch_transaction(self, transaction_id: str) -> tuple[str, TransactionInfo]:
        """Returns the base URL of the environment that knows transaction_id, and its payload."""
        path = f"/inApps/v1/transactions/{quote(transaction_id, safe='')}"
        api_url = self._settings.app_store_api_url
        response = self._send_request(api_url + path)
        # Production answers 404 for a sandbox purchase, and 401 until the app's first release.
        if response.is_client_error and self._settings.accept_test_purchases:
            sandbox_url = self._settings.app_store_sandbox_api_url
            sandbox_response = self._send_request(sandbox_url + path)
            if not is_unknown_transaction(sandbox_response):
                api_url, response = sandbox_url, sandbox_response
        if is_unknown_transaction(response):
            raise TransactionRejectedError("the App Store does not know transaction_id")
        payload = parse_response(response, TransactionInfoResponse)
        return api_url, decode_signed_payload(payload.signed_transaction_info, TransactionInfo)

    def _verify_subscription(
        self, api_url: str, original_transaction_id: str
    ) -> VerifiedTransaction:
        latest = self._fetch_last_transaction(api_url, original_transaction_id)
        transaction = decode_signed_payload(
            latest.signed_transaction_info, SubscriptionTransactionInfo
        )
        renewal = decode_signed_payload(latest.signed_renewal_info, RenewalInfo)
        ends_at = transaction.expires_date
        if latest.status == BILLING_GRACE_PERIOD_STATUS and renewal.grace_period_expires_date:
            ends_at = renewal.grace_period_expires_date
        return VerifiedTransaction(
            store=Store.APP_STORE,
            product_id=transaction.product_id,
            transaction_id=original_transaction_id,
            purchased_at=transaction.original_purchase_date,
            period=BillingPeriod(starts_at=transaction.purchase_date, ends_at=ends_at),
            will_renew=renewal.auto_renew_status,
            is_revoked=transaction.revocation_date is not None,
        )

    def _fetch_last_transaction(
        self, api_url: str, original_transaction_id: str
    ) -> LastTransaction:
        url = f"{api_url}/inApps/v1/subscriptions/{original_transaction_id}"
        for group in parse_response(self._send_request(url), StatusResponse).data:
            for last_transaction in group.last_transactions:
                if last_transaction.original_transaction_id == original_transaction_id:
                    return last_transaction
        raise TransactionRejectedError("transaction_id belongs to no subscription")

    def _send_request(self, url: str) -> httpx.Response:
        headers = {"Authorization": f"Bearer {self._create_api_token()}"}
        request = self._http_client.build_request("GET", url, headers=headers)
        return send_store_request(self._http_client, request)

    def _create_api_token(self) -> str:
        issued_at = get_current_time()
        claims = {
            "iss": self._settings.app_store_issuer_id,
            "iat": issued_at,
            "exp": issued_at + API_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.app_store_bundle_id,
        }
        signing_key = jwt.Key.load(self._settings.app_store_private_key.get_secret_value(), "ES256")
        return jwt.encode(claims, signing_key, headers={"kid": self._settings.app_store_key_id})

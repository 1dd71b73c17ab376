import logging

import httpx

from asfound.integrations.stores.app_store import AppStoreVerifier
from asfound.integrations.stores.play_store import PlayStoreVerifier
from asfound.integrations.stores.settings import StoreSettings
from asfound.integrations.transaction_verifier import (
    Store,
    TransactionReference,
    TransactionVerifier,
    VerifiedTransaction,
)

# One verification makes up to three requests, and the app waits 15 s for it.
STORE_TIMEOUT_SECONDS = 4


class StoreVerifier:
    """Passes each call to the verifier of the reference's store."""

    def __init__(self, settings: StoreSettings) -> None:
        # At INFO httpx logs each URL, and Google's URLs contain purchase tokens.
        logging.getLogger("httpx").setLevel(logging.WARNING)
        http_client = httpx.Client(timeout=STORE_TIMEOUT_SECONDS)
        self._verifiers_by_store: dict[Store, TransactionVerifier] = {
            Store.APP_STORE: AppStoreVerifier(settings, http_client),
            Store.PLAY_STORE: PlayStoreVerifier(settings, http_client),
        }

    def verify_transaction(self, reference: TransactionReference) -> VerifiedTransaction:
        return self._verifiers_by_store[reference.store].verify_transaction(reference)

    def acknowledge_transaction(self, reference: TransactionReference) -> None:
        self._verifiers_by_store[reference.store].acknowledge_transaction(reference)

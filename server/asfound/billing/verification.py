"""The calls that billing makes to the stores."""

import logging

from asfound.billing.entitlement_state import (
    REFRESH_RETRY_DELAY,
    apply_transaction,
    compute_next_refresh_time,
    needs_acknowledgement,
)
from asfound.billing.errors import InvalidTransactionError, StoreUnavailableError
from asfound.billing.products import PRODUCTS_BY_ID
from asfound.billing.schemas import EntitlementRequest
from asfound.clock import get_current_time
from asfound.integrations.transaction_verifier import (
    StoreRequestError,
    TransactionReference,
    TransactionRejectedError,
    TransactionVerifier,
    VerifiedTransaction,
)
from asfound.models.entitlement import Entitlement

logger = logging.getLogger(__name__)


def verify_purchase(
    verifier: TransactionVerifier, purchase: EntitlementRequest | Entitlement
) -> VerifiedTransaction:
    """Return the store's view of `purchase`. The store's product id overrides the claimed one."""
    try:
        transaction = verifier.verify_transaction(_build_reference(purchase))
    except TransactionRejectedError as error:
        raise InvalidTransactionError(str(error)) from error
    except StoreRequestError as error:
        logger.warning("store=%s gave no answer: %s", purchase.store, error)
        raise StoreUnavailableError(f"store={purchase.store} gave no answer") from error
    product = PRODUCTS_BY_ID.get(transaction.product_id)
    if product is None or product.is_subscription != (transaction.period is not None):
        raise InvalidTransactionError(f"the store reports product_id={transaction.product_id}")
    return transaction


def refresh_entitlement(verifier: TransactionVerifier, entitlement: Entitlement) -> None:
    """Pick up a renewal, a grace period or a refund. An error never takes a plan away."""
    try:
        apply_transaction(entitlement, verify_purchase(verifier, entitlement))
    except StoreUnavailableError:
        entitlement.next_refresh_at = get_current_time() + REFRESH_RETRY_DELAY
    except InvalidTransactionError as error:
        logger.warning("entitlement_id=%s was not refreshed: %s", entitlement.id, error)
        entitlement.next_refresh_at = compute_next_refresh_time(entitlement)


def acknowledge_entitlement(verifier: TransactionVerifier, entitlement: Entitlement) -> None:
    """Call only after `entitlement` is committed. The next refresh confirms it or retries."""
    if not needs_acknowledgement(entitlement):
        return
    try:
        verifier.acknowledge_transaction(_build_reference(entitlement))
    except StoreRequestError as error:
        logger.warning("entitlement_id=%s was not acknowledged: %s", entitlement.id, error)


def _build_reference(purchase: EntitlementRequest | Entitlement) -> TransactionReference:
    return TransactionReference(
        store=purchase.store,
        product_id=purchase.product_id,
        transaction_id=purchase.transaction_id,
        is_subscription=PRODUCTS_BY_ID[purchase.product_id].is_subscription,
    )

"""Binds a verified store transaction to one workspace."""

from hashlib import sha256
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from asfound.billing.entitlement_state import apply_transaction, mark_replaced
from asfound.billing.errors import TransactionConflictError
from asfound.clock import get_current_time
from asfound.integrations.transaction_verifier import Store, VerifiedTransaction
from asfound.models.credit import Credit, Plan
from asfound.models.entitlement import Entitlement, RedeemedTransaction
from asfound.models.membership import Membership, Role
from asfound.models.user import User
from asfound.workspaces.service import lock_workspace


def record_entitlement(
    db_session: Session, *, workspace_id: UUID, transaction: VerifiedTransaction
) -> Entitlement:
    """Create or update the entitlement of `transaction`. Safe to repeat."""
    lock_workspace(db_session, workspace_id)
    entitlement = _lock_entitlement(db_session, transaction.store, transaction.transaction_id)
    if entitlement is None:
        entitlement = _create_entitlement(db_session, workspace_id, transaction)
    elif entitlement.workspace_id != workspace_id:
        if not _can_move_entitlement(db_session, entitlement, transaction):
            raise TransactionConflictError
        entitlement.workspace_id = workspace_id
    apply_transaction(entitlement, transaction)
    if transaction.replaced_transaction_id and (
        replaced_entitlement := _lock_entitlement(
            db_session, transaction.store, transaction.replaced_transaction_id
        )
    ):
        mark_replaced(replaced_entitlement, replaced_at=transaction.purchased_at)
    return entitlement


def _hash_transaction(store: Store, transaction_id: str) -> str:
    return sha256(f"{store}:{transaction_id}".encode()).hexdigest()


def _lock_entitlement(db_session: Session, store: Store, transaction_id: str) -> Entitlement | None:
    return db_session.scalar(
        select(Entitlement)
        .where(Entitlement.transaction_hash == _hash_transaction(store, transaction_id))
        .with_for_update()
    )


def _create_entitlement(
    db_session: Session, workspace_id: UUID, transaction: VerifiedTransaction
) -> Entitlement:
    entitlement = Entitlement(
        workspace_id=workspace_id,
        store=transaction.store,
        product_id=transaction.product_id,
        transaction_id=transaction.transaction_id,
        transaction_hash=_hash_transaction(transaction.store, transaction.transaction_id),
        purchased_at=transaction.purchased_at,
    )
    is_single = transaction.period is None
    db_session.add(entitlement)
    if is_single:
        db_session.add(RedeemedTransaction(transaction_hash=entitlement.transaction_hash))
    try:
        db_session.flush()
    except IntegrityError as error:
        # A purged workspace has redeemed it, or another workspace has just won the race.
        raise TransactionConflictError from error
    if is_single:
        db_session.add(
            Credit(workspace_id=workspace_id, source=Plan.SINGLE, entitlement_id=entitlement.id)
        )
    return entitlement


def _can_move_entitlement(
    db_session: Session, entitlement: Entitlement, transaction: VerifiedTransaction
) -> bool:
    if transaction.period is None:
        return False
    # The App Store keeps the transaction id when a user subscribes again after a cancellation.
    ended_at = max(period.ends_at for period in entitlement.periods)
    has_ended = not entitlement.will_renew and ended_at <= get_current_time()
    is_new_subscription = has_ended and transaction.period.starts_at > ended_at
    return is_new_subscription or _is_workspace_deleted(db_session, entitlement.workspace_id)


def _is_workspace_deleted(db_session: Session, workspace_id: UUID) -> bool:
    has_owner = exists().where(
        Membership.workspace_id == workspace_id,
        Membership.role == Role.OWNER,
        Membership.user_id == User.id,
        User.deleted_at.is_(None),
    )
    return not db_session.scalar(select(has_owner))

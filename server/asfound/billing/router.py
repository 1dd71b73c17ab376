from fastapi import APIRouter

from asfound.auth.dependencies import CurrentUser
from asfound.billing.entitlements import record_entitlement
from asfound.billing.errors import InvalidTransactionError
from asfound.billing.plans import get_plan_status
from asfound.billing.schemas import EntitlementRequest, PlanStatus
from asfound.billing.verification import acknowledge_entitlement, verify_purchase
from asfound.dependencies import DbSession, Services
from asfound.workspaces.dependencies import CurrentMembership, ManagerMembership

router = APIRouter(tags=["billing"])


@router.get("/plan")
def get_plan(membership: CurrentMembership, user: CurrentUser, db_session: DbSession) -> PlanStatus:
    return get_plan_status(db_session, workspace_id=membership.workspace_id, user_id=user.id)


@router.post("/entitlements")
def create_entitlement(
    purchase: EntitlementRequest,
    membership: ManagerMembership,
    user: CurrentUser,
    db_session: DbSession,
    services: Services,
) -> PlanStatus:
    """Record a purchase or a restored one. Safe to repeat."""
    transaction = verify_purchase(services.transaction_verifier, purchase)
    entitlement = record_entitlement(
        db_session, workspace_id=membership.workspace_id, transaction=transaction
    )
    # Commit first: after a crash, an unacknowledged purchase is refunded, an ungranted one is not.
    db_session.commit()
    if entitlement.is_revoked:
        raise InvalidTransactionError("the store has refunded or revoked transaction_id")
    acknowledge_entitlement(services.transaction_verifier, entitlement)
    return get_plan_status(db_session, workspace_id=membership.workspace_id, user_id=user.id)

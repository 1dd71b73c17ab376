from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from asfound.billing.verification import acknowledge_entitlement, refresh_entitlement
from asfound.clock import get_current_time
from asfound.models.entitlement import Entitlement
from asfound.services import ServerServices

# A slow store must not block the maintenance queue; the next run continues where this one stops.
REFRESH_TIME_LIMIT = timedelta(minutes=2)


def refresh_entitlements(services: ServerServices) -> None:
    deadline = get_current_time() + REFRESH_TIME_LIMIT
    with services.session_factory() as db_session:
        while get_current_time() < deadline and (entitlement := _lock_due_entitlement(db_session)):
            refresh_entitlement(services.transaction_verifier, entitlement)
            db_session.commit()
            acknowledge_entitlement(services.transaction_verifier, entitlement)


def _lock_due_entitlement(db_session: Session) -> Entitlement | None:
    """The lock lasts through the store's answer, which then cannot overwrite a newer one."""
    return db_session.scalar(
        select(Entitlement)
        .where(Entitlement.next_refresh_at <= get_current_time())
        .order_by(Entitlement.next_refresh_at)
        .limit(1)
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )

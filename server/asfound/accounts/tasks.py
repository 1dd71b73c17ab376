from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from asfound.clock import get_current_time
from asfound.integrations.storage import Storage
from asfound.media.service import purge_user_photos
from asfound.models.membership import Role
from asfound.models.user import User
from asfound.models.workspace import Workspace
from asfound.reports.purge import purge_workspace_reports
from asfound.services import ServerServices
from asfound.workspaces.service import list_user_memberships

# Longer than a report's 24 hours of delivery attempts, so that the client still gets a report
# that was signed just before the deletion.
ACCOUNT_PURGE_DELAY = timedelta(days=2)


def purge_deleted_accounts(services: ServerServices) -> None:
    next_user_query = (
        select(User)
        .where(User.deleted_at <= get_current_time() - ACCOUNT_PURGE_DELAY)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    with services.session_factory() as db_session:
        while user := db_session.scalar(next_user_query):
            _purge_user(db_session, services.storage, user)
            db_session.commit()


def _purge_user(db_session: Session, storage: Storage, user: User) -> None:
    """Memberships, credits and entitlements follow through ON DELETE CASCADE."""
    for membership in list_user_memberships(db_session, user.id):
        if membership.role is Role.OWNER:
            purge_workspace_reports(db_session, storage, membership.workspace_id)
            db_session.execute(delete(Workspace).where(Workspace.id == membership.workspace_id))
    purge_user_photos(db_session, storage, user.id)
    db_session.delete(user)

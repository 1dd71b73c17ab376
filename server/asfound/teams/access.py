from sqlalchemy.orm import Session

from asfound.models.membership import Membership
from asfound.workspaces.service import lock_workspace, require_manager


def lock_managed_workspace(db_session: Session, manager: Membership) -> None:
    """Lock the workspace and check the role again: a transfer may have committed meanwhile."""
    lock_workspace(db_session, manager.workspace_id)
    db_session.refresh(manager)
    require_manager(manager)

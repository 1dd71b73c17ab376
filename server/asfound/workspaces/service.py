from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from asfound.clock import get_current_time
from asfound.errors import ApiError, ErrorCode
from asfound.models.membership import Membership, MembershipStatus, Role
from asfound.models.user import User
from asfound.models.workspace import Workspace

ACTIVE_MEMBERSHIPS_QUERY = (
    select(Membership)
    .where(Membership.status == MembershipStatus.ACTIVE)
    .options(joinedload(Membership.workspace, innerjoin=True))
)


class WorkspaceNotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.WORKSPACE_NOT_FOUND

    def __init__(self, workspace_id: UUID) -> None:
        super().__init__(f"no active membership in workspace_id={workspace_id}")


class ManagerRequiredError(ApiError):
    status_code = 403
    code = ErrorCode.MANAGER_REQUIRED


def create_workspace(db_session: Session, *, owner: User) -> Workspace:
    """Create a workspace that has `owner` as its only member, and no credit."""
    workspace = Workspace()
    db_session.add(
        Membership(
            workspace=workspace,
            user_id=owner.id,
            role=Role.OWNER,
            status=MembershipStatus.ACTIVE,
            joined_at=get_current_time(),
        )
    )
    db_session.flush()
    return workspace


def lock_workspace(db_session: Session, workspace_id: UUID) -> Workspace:
    """Lock the row until the transaction ends. Serializes changes to credits and seats."""
    workspace = db_session.get(
        Workspace, workspace_id, with_for_update=True, populate_existing=True
    )
    if workspace is None:
        raise WorkspaceNotFoundError(workspace_id)
    return workspace


def get_active_membership(db_session: Session, *, workspace_id: UUID, user_id: UUID) -> Membership:
    membership = db_session.scalar(
        ACTIVE_MEMBERSHIPS_QUERY.where(
            Membership.workspace_id == workspace_id, Membership.user_id == user_id
        ).execution_options(populate_existing=True)
    )
    if membership is None:
        raise WorkspaceNotFoundError(workspace_id)
    return membership


def list_user_memberships(db_session: Session, user_id: UUID) -> list[Membership]:
    """Return the active memberships of `user_id`, in the order in which they were joined."""
    query = ACTIVE_MEMBERSHIPS_QUERY.where(Membership.user_id == user_id)
    return list(db_session.scalars(query.order_by(Membership.joined_at)))


def require_manager(membership: Membership) -> None:
    if not membership.is_manager:
        raise ManagerRequiredError(f"role={membership.role} may not manage the workspace")

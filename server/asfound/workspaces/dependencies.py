from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header

from asfound.auth.dependencies import CurrentUser
from asfound.dependencies import DbSession
from asfound.models.membership import Membership
from asfound.workspaces.service import get_active_membership, require_manager


def get_current_membership(
    db_session: DbSession,
    user: CurrentUser,
    workspace_id: Annotated[UUID, Header(alias="X-Workspace-Id")],
) -> Membership:
    return get_active_membership(db_session, workspace_id=workspace_id, user_id=user.id)


CurrentMembership = Annotated[Membership, Depends(get_current_membership)]


async def get_manager_membership(membership: CurrentMembership) -> Membership:
    require_manager(membership)
    return membership


ManagerMembership = Annotated[Membership, Depends(get_manager_membership)]

from fastapi import APIRouter

from asfound.dependencies import DbSession
from asfound.models.membership import Membership
from asfound.workspaces.dependencies import CurrentMembership, ManagerMembership
from asfound.workspaces.schemas import WorkspaceResponse, WorkspaceUpdate

router = APIRouter(tags=["workspaces"])


@router.get("/workspace")
def get_workspace(membership: CurrentMembership) -> WorkspaceResponse:
    return _build_workspace_response(membership)


@router.patch("/workspace")
def update_workspace(
    update: WorkspaceUpdate, membership: ManagerMembership, db_session: DbSession
) -> WorkspaceResponse:
    workspace = membership.workspace
    if update.name is not None:
        workspace.name = update.name
    if update.address is not None:
        workspace.address = update.address
    if update.extra_addresses is not None:
        workspace.extra_addresses = update.extra_addresses
    db_session.commit()
    return _build_workspace_response(membership)


def _build_workspace_response(membership: Membership) -> WorkspaceResponse:
    workspace = membership.workspace
    return WorkspaceResponse(
        id=workspace.id,
        name=workspace.name,
        address=workspace.address,
        logo_key=workspace.logo_key,
        extra_addresses=workspace.extra_addresses,
        role=membership.role,
    )

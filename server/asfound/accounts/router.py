from fastapi import APIRouter
from sqlalchemy.orm import Session

from asfound.accounts.deletion import mark_user_deleted
from asfound.accounts.schemas import (
    AccountResponse,
    AccountUpdate,
    PasswordUpdate,
    WorkspaceSummary,
)
from asfound.accounts.service import close_revoked_websockets
from asfound.auth.dependencies import BearerToken, CurrentUser
from asfound.auth.passwords import set_password
from asfound.auth.service import delete_other_auth_sessions
from asfound.billing.plans import get_current_plan
from asfound.dependencies import DbSession, Services
from asfound.models.user import User
from asfound.teams.invitations import list_received_invitations
from asfound.workspaces.service import list_user_memberships

router = APIRouter(tags=["accounts"])


@router.get("/account")
def get_account(user: CurrentUser, db_session: DbSession) -> AccountResponse:
    return _build_account_response(db_session, user)


@router.patch("/account")
def update_account(
    update: AccountUpdate, user: CurrentUser, db_session: DbSession
) -> AccountResponse:
    user.display_name = update.display_name
    db_session.commit()
    return _build_account_response(db_session, user)


@router.put("/account/password", status_code=204)
def update_password(
    update: PasswordUpdate,
    user: CurrentUser,
    token: BearerToken,
    db_session: DbSession,
    services: Services,
) -> None:
    """Replacing a password ends the user's other sessions, which may have been opened with it."""
    if user.password_hash is not None:
        delete_other_auth_sessions(db_session, user.id, current_token=token)
    set_password(user, update.password)
    db_session.commit()
    close_revoked_websockets(services.event_publisher, list_user_memberships(db_session, user.id))


@router.delete("/account", status_code=204)
def delete_account(user: CurrentUser, db_session: DbSession, services: Services) -> None:
    memberships = list_user_memberships(db_session, user.id)
    mark_user_deleted(db_session, user)
    db_session.commit()
    close_revoked_websockets(services.event_publisher, memberships)


def _build_account_response(db_session: Session, user: User) -> AccountResponse:
    return AccountResponse(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        has_password=user.password_hash is not None,
        workspaces=[
            WorkspaceSummary(
                id=membership.workspace_id,
                name=membership.workspace.name,
                role=membership.role,
                plan=get_current_plan(db_session, membership.workspace),
            )
            for membership in list_user_memberships(db_session, user.id)
        ],
        invitations=list_received_invitations(db_session, user),
    )

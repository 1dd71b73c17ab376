from dataclasses import dataclass, replace

from fastapi.testclient import TestClient

from asfound.accounts.service import get_or_create_user
from asfound.auth.service import create_auth_session
from asfound.clock import get_current_time
from asfound.models.membership import Membership, MembershipStatus, Role
from asfound.models.user import User
from asfound.models.workspace import Workspace
from asfound.workspaces.service import list_user_memberships


@dataclass(frozen=True)
class SignedInAccount:
    """`http_client` sends the user's token and the id of `workspace`."""

    user: User
    workspace: Workspace
    token: str
    http_client: TestClient


def create_http_client(app, token, workspace_id):
    headers = {"Authorization": f"Bearer {token}", "X-Workspace-Id": str(workspace_id)}
    return TestClient(app, headers=headers)


def create_signed_in_account(app, db_session, email):
    user = get_or_create_user(db_session, email)
    token = create_auth_session(db_session, user)
    workspace = list_user_memberships(db_session, user.id)[0].workspace
    db_session.commit()
    return SignedInAccount(user, workspace, token, create_http_client(app, token, workspace.id))


def create_signed_in_member(app, db_session, workspace, email):
    account = create_signed_in_account(app, db_session, email)
    db_session.add(
        Membership(
            workspace_id=workspace.id,
            user_id=account.user.id,
            role=Role.MEMBER,
            status=MembershipStatus.ACTIVE,
            joined_at=get_current_time(),
        )
    )
    db_session.commit()
    http_client = create_http_client(app, account.token, workspace.id)
    return replace(account, workspace=workspace, http_client=http_client)

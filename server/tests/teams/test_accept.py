from datetime import timedelta

import pytest

from asfound.clock import get_current_time
from tests.support.concurrency import run_concurrently
from tests.support.errors import get_error
from tests.teams.requests import (
    create_invitation,
    get_account,
    get_member_path,
    get_team,
)


@pytest.fixture
def invitation_path(manager):
    return create_invitation(manager, "hugo@example.com")


@pytest.fixture
def invited_account(invitation_path, create_account):
    """Signs up after the invitation was sent."""
    return create_account("hugo@example.com")


def list_workspace_roles(account):
    return [workspace["role"] for workspace in get_account(account)["workspaces"]]


def test_account_lists_received_invitation(invited_account):
    [invitation] = get_account(invited_account)["invitations"]

    assert invitation["workspaceName"] == "Rhône Location"
    assert invitation["inviterName"] == "Marc Petit"


def test_pending_invitation_gives_no_access(manager, invited_account):
    headers = {"X-Workspace-Id": str(manager.workspace.id)}

    response = invited_account.http_client.get("/plan", headers=headers)

    assert get_error(response) == (404, "workspace_not_found")


def test_accept_adds_team_beside_own_workspace(manager, invited_account, invitation_path):
    response = invited_account.http_client.post(f"{invitation_path}/accept")

    assert response.json() == {"workspaceId": str(manager.workspace.id)}
    assert list_workspace_roles(invited_account) == ["owner", "member"]


def test_accept_succeeds_on_last_seat(invited_account, invitation_path, create_members):
    create_members(3)

    assert invited_account.http_client.post(f"{invitation_path}/accept").status_code == 200


def test_concurrent_accepts_create_one_membership(invited_account, invitation_path):
    paths = [f"{invitation_path}/accept"] * 4

    responses = run_concurrently(invited_account.http_client.post, paths)

    assert sorted(response.status_code for response in responses) == [200, 404, 404, 404]


def test_decline_deletes_invitation_without_membership(manager, invited_account, invitation_path):
    invited_account.http_client.post(f"{invitation_path}/decline")

    assert get_team(manager)["invitations"] == []
    assert list_workspace_roles(invited_account) == ["owner"]


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_invitation_of_another_user_returns_404(create_account, invitation_path, action):
    response = create_account("other@example.com").http_client.post(f"{invitation_path}/{action}")

    assert response.status_code == 404


def test_accept_returns_404_after_14_days(invited_account, invitation_path, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=14))

    assert invited_account.http_client.post(f"{invitation_path}/accept").status_code == 404


def test_accept_returns_409_after_team_plan_ends(invited_account, invitation_path, set_product):
    set_product("pro")

    response = invited_account.http_client.post(f"{invitation_path}/accept")

    assert get_error(response) == (409, "team_plan_required")


def test_accept_returns_409_after_team_shrinks(
    manager, create_account, create_members, set_product
):
    set_product("team_6")
    create_members(4)
    invitation_path = create_invitation(manager, "sixth@example.com")
    set_product("team_5")

    response = create_account("sixth@example.com").http_client.post(f"{invitation_path}/accept")

    assert get_error(response) == (409, "seat_limit_reached")


def test_removed_member_can_rejoin(manager, member):
    manager.http_client.delete(get_member_path(manager, member))
    invitation_path = create_invitation(manager, member.user.email)

    member.http_client.post(f"{invitation_path}/accept")

    assert list_workspace_roles(member) == ["owner", "member"]


def test_manager_deletion_cancels_sent_invitations(manager, invited_account):
    manager.http_client.delete("/account")

    assert get_account(invited_account)["invitations"] == []


def test_invitee_deletion_cancels_received_invitations(manager, invited_account):
    invited_account.http_client.delete("/account")

    assert get_team(manager)["invitations"] == []

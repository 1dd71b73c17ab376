from datetime import timedelta
from uuid import uuid4

import pytest

from asfound.clock import get_current_time
from tests.support.concurrency import run_concurrently
from tests.support.errors import get_error
from tests.teams.requests import get_account, get_member_path, get_team


def list_member_roles(manager):
    return [(member["email"], member["role"]) for member in get_team(manager)["members"]]


def transfer_management(manager, account):
    return manager.http_client.post(f"{get_member_path(manager, account)}/transfer")


def test_team_lists_owner_before_members(manager, member):
    assert list_member_roles(manager) == [
        ("marc@example.com", "owner"),
        ("lea@example.com", "member"),
    ]


def test_members_stay_without_seat_after_team_lapses(manager, member, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=31))

    team = get_team(manager)

    assert not team["hasTeamPlan"]
    assert [member["hasSeat"] for member in team["members"]] == [True, False]


@pytest.mark.parametrize(
    ("method", "path_template"),
    [
        ("GET", "/team"),
        ("POST", "/invitations"),
        ("DELETE", "/invitations/{}"),
        ("DELETE", "/members/{}"),
        ("POST", "/members/{}/transfer"),
    ],
)
def test_team_route_returns_403_for_member(member, method, path_template):
    response = member.http_client.request(
        method, path_template.format(uuid4()), json={"email": "hugo@example.com"}
    )

    assert get_error(response) == (403, "manager_required")


def test_removed_member_loses_access(manager, member):
    manager.http_client.delete(get_member_path(manager, member))

    assert get_error(member.http_client.get("/plan")) == (404, "workspace_not_found")


def test_removed_member_holds_no_seat(manager, member):
    manager.http_client.delete(get_member_path(manager, member))

    assert list_member_roles(manager) == [("marc@example.com", "owner")]


def test_owner_cannot_be_removed(manager):
    response = manager.http_client.delete(get_member_path(manager, manager))

    assert get_error(response) == (409, "invalid_member")


def test_transfer_swaps_owner_and_member_roles(manager, member):
    transfer_management(manager, member)

    assert list_member_roles(member) == [
        ("lea@example.com", "owner"),
        ("marc@example.com", "member"),
    ]


def test_transfer_gives_former_owner_workspace_without_credit(manager, member):
    transfer_management(manager, member)

    new_workspace = get_account(manager)["workspaces"][-1]
    response = manager.http_client.get("/plan", headers={"X-Workspace-Id": new_workspace["id"]})
    assert new_workspace["role"] == "owner"
    assert response.json()["remainingCreditCount"] == 0


def test_transfer_adds_no_workspace_for_former_owner_who_owns_one(manager, member):
    transfer_management(manager, member)

    transfer_management(member, manager)

    assert len(get_account(member)["workspaces"]) == 2


def test_transfer_to_owner_returns_409(manager):
    assert get_error(transfer_management(manager, manager)) == (409, "invalid_member")


def test_transfer_to_removed_member_returns_404(manager, member):
    member_path = get_member_path(manager, member)
    manager.http_client.delete(member_path)

    assert manager.http_client.post(f"{member_path}/transfer").status_code == 404


def test_one_of_several_concurrent_transfers_succeeds(manager, create_members):
    create_members(3)
    paths = [f"/members/{member['id']}/transfer" for member in get_team(manager)["members"][1:]]

    responses = run_concurrently(manager.http_client.post, paths)

    assert sorted(response.status_code for response in responses) == [204, 403, 403]


def test_manager_with_members_cannot_delete_account(manager, member):
    assert get_error(manager.http_client.delete("/account")) == (409, "team_has_members")


def test_former_manager_can_delete_account(manager, member):
    transfer_management(manager, member)

    manager.http_client.delete("/account")

    assert list_member_roles(member) == [("lea@example.com", "owner")]

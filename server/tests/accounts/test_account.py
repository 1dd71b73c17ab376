import pytest

from tests.support.auth import build_auth_headers
from tests.support.errors import get_error


def test_first_sign_in_creates_an_owned_workspace_on_discovery(
    anonymous_http_client, request_code, verify_credentials
):
    email = "lea@example.com"
    token = verify_credentials(email=email, code=request_code(email)).json()["token"]

    response = anonymous_http_client.get("/account", headers=build_auth_headers(token))

    [workspace] = response.json()["workspaces"]
    assert (workspace["role"], workspace["plan"]) == ("owner", "discovery")


def test_second_sign_in_grants_no_second_credit(account, request_code, verify_credentials):
    verify_credentials(email=account.user.email, code=request_code(account.user.email))

    assert account.http_client.get("/plan").json()["remainingCreditCount"] == 1


def test_addresses_that_differ_by_an_accent_are_two_accounts(create_account):
    assert create_account("josé@example.com").user.id != create_account("jose@example.com").user.id


def test_account_lists_workspaces_in_the_order_joined(account, create_member):
    member = create_member(account.workspace, "member@example.com")

    workspaces = member.http_client.get("/account").json()["workspaces"]

    assert [workspace["role"] for workspace in workspaces] == ["owner", "member"]


def test_update_stores_the_trimmed_display_name(http_client):
    http_client.patch("/account", json={"displayName": "  Marc Petit "})

    assert http_client.get("/account").json()["displayName"] == "Marc Petit"


@pytest.mark.parametrize("display_name", ["   ", "x" * 121])
def test_blank_or_overlong_display_name_returns_422(http_client, display_name):
    response = http_client.patch("/account", json={"displayName": display_name})

    assert get_error(response) == (422, "validation_failed")


def test_new_account_has_no_password(http_client):
    assert http_client.get("/account").json()["hasPassword"] is False


def test_account_has_a_password_once_it_is_set(http_client):
    http_client.put("/account/password", json={"password": "correct horse battery"})

    assert http_client.get("/account").json()["hasPassword"] is True

from uuid import uuid4

import pytest


def test_new_workspace_has_empty_company_details(account):
    response = account.http_client.get("/workspace")

    assert response.json() == {
        "id": str(account.workspace.id),
        "name": "",
        "address": "",
        "logoKey": None,
        "extraAddresses": [],
        "role": "owner",
    }


def test_update_stores_trimmed_company_details(http_client):
    http_client.patch("/workspace", json={"name": " Łódź 🚐 ", "address": "1 rue Neuve\nLyon\n"})

    workspace = http_client.get("/workspace").json()
    assert (workspace["name"], workspace["address"]) == ("Łódź 🚐", "1 rue Neuve\nLyon")


def test_update_keeps_absent_fields(http_client):
    http_client.patch("/workspace", json={"name": "Petit Location"})

    response = http_client.patch("/workspace", json={"address": "Lyon"})

    assert response.json()["name"] == "Petit Location"


def test_update_normalizes_and_deduplicates_extra_addresses(http_client):
    addresses = [" Office@Example.com ", "office@example.com", "fleet@example.com"]

    response = http_client.patch("/workspace", json={"extraAddresses": addresses})

    assert response.json()["extraAddresses"] == ["office@example.com", "fleet@example.com"]


def test_name_length_is_counted_in_code_points(http_client):
    http_client.patch("/workspace", json={"name": "🚐" * 120})

    assert http_client.get("/workspace").json()["name"] == "🚐" * 120


def test_lone_surrogate_is_stored_as_replacement_character(http_client):
    response = http_client.patch(
        "/workspace",
        content=rb'{"name": "Van \ud83d"}',
        headers={"Content-Type": "application/json"},
    )

    assert response.json()["name"] == "Van \ufffd"


@pytest.mark.parametrize(
    ("update", "expected_text"),
    [
        ({"name": "x" * 121}, "120"),
        ({"address": "x" * 301}, "300"),
        ({"extraAddresses": [f"copy{index}@example.com" for index in range(6)]}, "at most 5"),
        ({"extraAddresses": ["office"]}, "extraAddresses.0"),
    ],
)
def test_invalid_update_returns_422_with_the_cause(http_client, update, expected_text):
    response = http_client.patch("/workspace", json=update)

    assert response.status_code == 422
    assert expected_text in response.json()["message"]


def test_update_returns_403_for_a_member(account, create_member):
    member = create_member(account.workspace, "member@example.com")

    response = member.http_client.patch("/workspace", json={"name": "Renamed"})

    assert (response.status_code, response.json()["code"]) == (403, "manager_required")


def test_unknown_workspace_id_returns_404(http_client):
    response = http_client.get("/workspace", headers={"X-Workspace-Id": str(uuid4())})

    assert (response.status_code, response.json()["code"]) == (404, "workspace_not_found")

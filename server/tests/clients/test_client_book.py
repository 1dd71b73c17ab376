import pytest

from tests.clients.requests import create_client, list_client_values
from tests.support.concurrency import run_concurrently
from tests.support.errors import get_error
from tests.support.reports import CLIENT_EMAIL, build_client, create_id


def test_create_normalizes_the_fields(http_client):
    fields = build_client(name=" Camille ", email=" Camille@Example.COM ", phone=" ", notes="VIP")

    response = http_client.post("/clients", json=fields)

    expected_fields = {"name": "Camille", "email": CLIENT_EMAIL, "phone": None, "notes": "VIP"}
    assert response.status_code == 201
    assert response.json().items() >= expected_fields.items()


def test_list_is_sorted_by_name_ignoring_case_and_accents(http_client):
    create_client(http_client, name="Zoé", email="zoe@example.com")
    create_client(http_client, name="Émile", email="emile@example.com")
    create_client(http_client, name="adam", email="adam@example.com")

    assert list_client_values(http_client, "name") == ["adam", "Émile", "Zoé"]


def test_repeated_create_returns_the_same_client(http_client):
    client = create_client(http_client)

    assert create_client(http_client, id=client["id"]) == client


def test_create_with_a_known_address_names_the_existing_client(http_client):
    client = create_client(http_client)

    response = http_client.post("/clients", json=build_client(email=CLIENT_EMAIL.upper()))

    assert get_error(response) == (409, "client_exists")
    assert response.json()["details"] == {"clientId": client["id"]}


def test_addresses_that_differ_by_an_accent_are_two_clients(http_client):
    create_client(http_client, email="jose@example.com")

    create_client(http_client, email="josé@example.com")

    assert len(list_client_values(http_client, "id")) == 2


def test_concurrent_creates_with_one_address_add_one_client(http_client):
    responses = run_concurrently(
        lambda _: http_client.post("/clients", json=build_client()), range(6)
    )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": " "},
        {"name": "x" * 121},
        {"email": "camille"},
        {"phone": "1" * 41},
        {"notes": "x" * 2_001},
    ],
)
def test_create_with_an_invalid_field_returns_422(http_client, overrides):
    response = http_client.post("/clients", json=build_client(**overrides))

    assert get_error(response) == (422, "validation_failed")


def test_update_replaces_all_fields(http_client):
    client = create_client(http_client, phone="06 12 34 56 78")

    http_client.put(f"/clients/{client['id']}", json={"name": "C. Roux", "email": CLIENT_EMAIL})

    assert list_client_values(http_client, "name") == ["C. Roux"]
    assert list_client_values(http_client, "phone") == [None]


def test_update_to_the_address_of_another_client_returns_409(http_client):
    create_client(http_client)
    client = create_client(http_client, email="hugo@example.com")

    response = http_client.put(f"/clients/{client['id']}", json={**client, "email": CLIENT_EMAIL})

    assert get_error(response) == (409, "client_exists")


def test_update_of_an_unknown_client_returns_404(http_client):
    response = http_client.put(f"/clients/{create_id()}", json=build_client())

    assert get_error(response) == (404, "not_found")


def test_delete_frees_the_address(http_client):
    http_client.delete(f"/clients/{create_client(http_client)['id']}")

    client = create_client(http_client)

    assert list_client_values(http_client, "id") == [client["id"]]


def test_create_repeated_after_delete_does_not_restore_the_client(http_client):
    client = create_client(http_client)
    http_client.delete(f"/clients/{client['id']}")

    assert get_error(http_client.post("/clients", json=client)) == (404, "not_found")


def test_book_is_shared_with_members(account, create_member):
    client = create_client(account.http_client)

    member = create_member(account.workspace, "lea@example.com")

    assert list_client_values(member.http_client, "id") == [client["id"]]

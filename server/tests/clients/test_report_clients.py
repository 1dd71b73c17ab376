from tests.clients.requests import create_client, list_client_values
from tests.support.concurrency import run_concurrently
from tests.support.reports import CLIENT_EMAIL, build_client, create_signed_report, get_report


def test_report_adds_a_client_made_offline(http_client):
    client = build_client(phone="06 12 34 56 78")

    create_signed_report(http_client, client=client)

    assert http_client.get("/clients").json()[0].items() >= client.items()


def test_concurrent_reports_add_their_client_once(http_client):
    client = build_client()

    run_concurrently(lambda _: create_signed_report(http_client, client=client), range(6))

    assert list_client_values(http_client, "id") == [client["id"]]


def test_report_with_a_known_address_uses_the_existing_client(http_client):
    client = create_client(http_client)

    report_id = create_signed_report(http_client, client=build_client(email=" CAMILLE@example.com"))

    assert get_report(http_client, report_id)["client"]["id"] == client["id"]


def test_report_does_not_overwrite_the_book(http_client):
    client = create_client(http_client, name="Camille Roux")

    create_signed_report(http_client, client=build_client(id=client["id"], name="Camille Laurent"))

    assert list_client_values(http_client, "name") == ["Camille Roux"]


def test_report_does_not_restore_a_deleted_client(http_client):
    client = create_client(http_client)
    http_client.delete(f"/clients/{client['id']}")

    create_signed_report(http_client, client=client)

    assert list_client_values(http_client, "id") == []


def test_client_id_of_another_workspace_names_a_separate_client(http_client, create_account):
    other_http_client = create_account("other@example.com").http_client
    client = create_client(other_http_client, name="Private name")

    create_signed_report(http_client, client=build_client(id=client["id"]))

    assert list_client_values(http_client, "name") == ["Camille Laurent"]
    assert list_client_values(other_http_client, "lastReportAt") == [None]


def test_editing_a_client_does_not_change_the_report(http_client):
    client = build_client(phone=None)
    report_id = create_signed_report(http_client, client=client)

    http_client.put(f"/clients/{client['id']}", json={"name": "New", "email": "new@example.com"})

    assert get_report(http_client, report_id)["client"] == client


def test_deleting_a_client_keeps_the_report(http_client):
    client = build_client()
    report_id = create_signed_report(http_client, client=client)

    http_client.delete(f"/clients/{client['id']}")

    expected_client = {"id": None, "name": "Camille Laurent", "email": CLIENT_EMAIL, "phone": None}
    assert get_report(http_client, report_id)["client"] == expected_client


def test_last_report_at_is_the_latest_signing_time(http_client):
    create_signed_report(http_client, signedAt="2026-05-01T10:00:00Z")
    create_signed_report(http_client, signedAt="2026-03-01T10:00:00Z")

    assert list_client_values(http_client, "lastReportAt") == ["2026-05-01T10:00:00Z"]


def test_last_report_at_ignores_reports_that_a_member_cannot_see(account, create_member):
    member = create_member(account.workspace, "lea@example.com")

    create_signed_report(account.http_client)

    assert list_client_values(member.http_client, "lastReportAt") == [None]

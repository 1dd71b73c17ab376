from tests.support.auth import build_auth_headers
from tests.support.errors import get_error
from tests.support.reports import (
    CLIENT_EMAIL,
    create_sending_report,
    create_signed_report,
    list_report_ids,
)


def test_deletion_ends_the_sessions_of_every_phone(account, create_account):
    second_session = create_account(account.user.email)

    account.http_client.delete("/account")

    assert second_session.http_client.get("/account").status_code == 401


def test_signing_in_again_creates_a_new_account(
    account, anonymous_http_client, request_code, verify_credentials
):
    email = account.user.email
    account.http_client.delete("/account")

    token = verify_credentials(email=email, code=request_code(email)).json()["token"]

    response = anonymous_http_client.get("/account", headers=build_auth_headers(token))
    assert response.json()["id"] != str(account.user.id)


def test_new_account_of_the_same_address_has_no_report(account, create_account):
    create_signed_report(account.http_client)
    account.http_client.delete("/account")

    assert list_report_ids(create_account(account.user.email).http_client) == []


def test_password_of_a_deleted_account_is_rejected(account, verify_credentials):
    account.http_client.put("/account/password", json={"password": "correct horse battery"})
    account.http_client.delete("/account")

    response = verify_credentials(email=account.user.email, password="correct horse battery")

    assert get_error(response) == (400, "invalid_credentials")


def test_report_signed_before_the_deletion_is_still_delivered(
    http_client, run_pending_tasks, smtp_server
):
    create_sending_report(http_client)
    http_client.delete("/account")

    run_pending_tasks()

    assert CLIENT_EMAIL in smtp_server.recipients


def test_manager_with_members_gets_409_and_stays_signed_in(account, create_member):
    create_member(account.workspace, "member@example.com")

    response = account.http_client.delete("/account")

    assert get_error(response) == (409, "team_has_members")
    assert account.http_client.get("/account").status_code == 200

from dataclasses import replace
from unittest.mock import Mock

import pytest
import time_machine

from asfound.accounts.tasks import ACCOUNT_PURGE_DELAY, purge_deleted_accounts
from asfound.auth.tasks import purge_expired_auth_records
from asfound.clock import get_current_time
from asfound.integrations.storage import StorageError
from asfound.workspaces.service import create_workspace
from dev.plans import grant_product
from tests.support.accounts import create_http_client
from tests.support.database import dump_rows
from tests.support.reports import (
    build_client,
    create_sending_report,
    create_signed_report,
    create_uploaded_photo,
    download_media,
    get_first_photo,
    get_report,
    list_report_ids,
    put_logo,
    send_report,
)
from tests.teams.requests import get_member_path


def create_account_data(account, db_session):
    """Create every kind of row and file that an account can own."""
    http_client = account.http_client
    grant_product(db_session, account.workspace.id, "team_5")
    db_session.commit()
    http_client.post("/invitations", json={"email": "invitee@example.com"}).raise_for_status()
    deleted_client = http_client.post("/clients", json=build_client()).json()
    http_client.delete(f"/clients/{deleted_client['id']}").raise_for_status()
    put_logo(http_client).raise_for_status()
    report_id = create_sending_report(http_client)
    send_report(http_client, report_id).raise_for_status()
    create_signed_report(http_client, linkedReportId=report_id)
    put_logo(http_client).raise_for_status()
    create_uploaded_photo(http_client)


def run_purge_after_delay(services):
    with time_machine.travel(get_current_time() + ACCOUNT_PURGE_DELAY):
        purge_deleted_accounts(services)
        purge_expired_auth_records(services)


def test_purge_leaves_no_row_and_no_file(account, services, db_session, storage, run_pending_tasks):
    create_account_data(account, db_session)
    run_pending_tasks()
    account.http_client.delete("/account")

    run_purge_after_delay(services)

    assert (dump_rows(db_session), storage.list_keys()) == (set(), [])


def test_purge_covers_every_owned_workspace(account, app, services, db_session, storage):
    second_workspace = create_workspace(db_session, owner=account.user)
    db_session.commit()
    create_signed_report(account.http_client)
    create_signed_report(create_http_client(app, account.token, second_workspace.id))
    account.http_client.delete("/account")

    run_purge_after_delay(services)

    assert (dump_rows(db_session), storage.list_keys()) == (set(), [])


def test_purge_of_a_former_owner_keeps_the_team(account, create_member, services):
    member = create_member(account.workspace, "member@example.com")
    report_id = create_signed_report(account.http_client)
    account.http_client.post(f"{get_member_path(account, member)}/transfer")
    account.http_client.delete("/account").raise_for_status()

    run_purge_after_delay(services)

    assert list_report_ids(member.http_client) == [report_id]


def test_purge_keeps_the_data_of_other_accounts(
    account, create_account, services, db_session, storage
):
    create_account_data(account, db_session)
    run_purge_after_delay(services)
    expected_data = (dump_rows(db_session), storage.list_keys())
    deleted_account = create_account("deleted@example.com")
    create_account_data(deleted_account, db_session)
    deleted_account.http_client.delete("/account")

    run_purge_after_delay(services)

    assert (dump_rows(db_session), storage.list_keys()) == expected_data


def test_purge_does_nothing_before_the_delay(http_client, services, db_session):
    create_sending_report(http_client)
    http_client.delete("/account")
    expected_rows = dump_rows(db_session)

    purge_deleted_accounts(services)

    assert dump_rows(db_session) == expected_rows


def test_purge_completes_after_a_storage_outage(account, services, db_session, storage):
    create_account_data(account, db_session)
    account.http_client.delete("/account")
    unavailable_storage = Mock(delete_files=Mock(side_effect=StorageError))
    with pytest.raises(StorageError):
        run_purge_after_delay(replace(services, storage=unavailable_storage))

    run_purge_after_delay(services)

    assert (dump_rows(db_session), storage.list_keys()) == (set(), [])


def test_report_of_a_purged_member_stays_with_the_team(account, create_member, services):
    member = create_member(account.workspace, "member@example.com")
    report_id = create_signed_report(member.http_client, authorName="Léa Martin")
    photo_key = get_first_photo(member.http_client, report_id)["remoteKey"]
    expected_photo_bytes = download_media(member.http_client, photo_key)
    member.http_client.delete("/account")

    run_purge_after_delay(services)

    report = get_report(account.http_client, report_id)
    assert (report["authorId"], report["authorName"]) == (None, "Léa Martin")
    assert download_media(account.http_client, photo_key) == expected_photo_bytes

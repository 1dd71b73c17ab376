import pytest
from sqlalchemy import func, select, table

from asfound.reports.purge import purge_workspace_reports
from tests.support.reports import (
    build_client,
    create_sending_report,
    create_signed_report,
    list_report_ids,
    put_logo,
)

TABLE_NAMES = [
    "clients",
    "deleted_clients",
    "deliveries",
    "photo_uploads",
    "photos",
    "reports",
    "send_requests",
    "zones",
]


@pytest.fixture
def run_purge(account, db_session, storage):
    def purge_account_workspace():
        purge_workspace_reports(db_session, storage, account.workspace.id)
        db_session.commit()

    return purge_account_workspace


def test_purge_leaves_no_row_and_no_file(
    http_client, db_session, storage, run_pending_tasks, run_purge
):
    client = build_client()
    put_logo(http_client)
    earlier_id = create_sending_report(http_client, client=client)
    run_pending_tasks()
    http_client.delete(f"/clients/{client['id']}")
    create_signed_report(http_client, linkedReportId=earlier_id)
    put_logo(http_client)

    run_purge()

    count_query = select(func.count())
    row_counts = {db_session.scalar(count_query.select_from(table(name))) for name in TABLE_NAMES}
    assert row_counts == {0}
    assert storage.list_keys() == []


def test_purge_keeps_other_workspaces(http_client, other_http_client, storage, run_purge):
    other_report_id = create_signed_report(other_http_client)
    other_keys = storage.list_keys()
    create_signed_report(http_client)

    run_purge()

    assert list_report_ids(other_http_client) == [other_report_id]
    assert storage.list_keys() == other_keys


def test_task_of_a_purged_report_sends_nothing(
    http_client, smtp_server, run_pending_tasks, run_purge
):
    create_sending_report(http_client)
    run_purge()

    run_pending_tasks()

    assert smtp_server.recipients == []

from datetime import timedelta

import pytest
from starlette.websockets import WebSocketDisconnect

from asfound.clock import get_current_time
from tests.support.reports import create_sending_report, download_pdf, list_report_ids
from tests.teams.requests import get_member_path


def test_member_lists_only_own_reports(manager, member):
    create_sending_report(manager.http_client)
    member_report_id = create_sending_report(member.http_client)

    assert list_report_ids(member.http_client) == [member_report_id]


def test_reports_of_removed_member_stay(manager, member):
    report_id = create_sending_report(member.http_client)

    manager.http_client.delete(get_member_path(manager, member))

    assert list_report_ids(manager.http_client) == [report_id]


def test_removal_closes_websocket_of_member(manager, member):
    with member.http_client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": member.token, "workspaceId": str(member.workspace.id)})
        websocket.receive_json()

        manager.http_client.delete(get_member_path(manager, member))

        with pytest.raises(WebSocketDisconnect):
            websocket.receive_json()


def test_former_manager_lists_only_own_reports(manager, member):
    own_report_id = create_sending_report(manager.http_client)
    create_sending_report(member.http_client)

    manager.http_client.post(f"{get_member_path(manager, member)}/transfer")

    assert list_report_ids(manager.http_client) == [own_report_id]


def test_report_stays_readable_after_team_lapses(member, run_pending_tasks, time_machine):
    report_id = create_sending_report(member.http_client)
    run_pending_tasks()

    time_machine.move_to(get_current_time() + timedelta(days=40))

    assert download_pdf(member.http_client, report_id).startswith(b"%PDF")

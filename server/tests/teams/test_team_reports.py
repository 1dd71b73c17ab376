from datetime import timedelta

from asfound.clock import get_current_time
from tests.support.plans import get_plan_status
from tests.support.reports import (
    create_sending_report,
    create_signed_report,
    download_pdf,
    list_report_ids,
    send_report,
)
from tests.teams.requests import get_member_path


def test_member_lists_only_own_reports(manager, member):
    create_sending_report(manager.http_client)
    member_report_id = create_sending_report(member.http_client)

    assert list_report_ids(member.http_client) == [member_report_id]


def test_reports_of_removed_member_stay(manager, member):
    report_id = create_sending_report(member.http_client)

    manager.http_client.delete(get_member_path(manager, member))

    assert list_report_ids(manager.http_client) == [report_id]


def test_team_plan_covers_unsent_report_of_removed_member(manager, member):
    report_id = create_signed_report(member.http_client)
    manager.http_client.delete(get_member_path(manager, member))

    send_report(manager.http_client, report_id).raise_for_status()

    assert get_plan_status(manager)["discoveryCreditCount"] == 1


def test_plan_status_names_no_report_of_another_author_to_member(manager, member):
    create_sending_report(manager.http_client)
    member_report_id = create_sending_report(member.http_client)

    assert get_plan_status(member)["chargedReportIds"] == [member_report_id]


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

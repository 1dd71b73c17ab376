from datetime import datetime, timedelta

import pytest

from asfound.clock import get_current_time
from tests.support.errors import get_error
from tests.support.reports import (
    create_id,
    create_sending_report,
    create_signed_report,
    get_report,
    list_report_ids,
    post_photo,
    put_logo,
    send_report,
)


@pytest.fixture
def create_report_paths(run_pending_tasks):
    """Deliver a report, and return every GET path that leads to its content."""

    def create_delivered_report_paths(author_http_client):
        report_id = create_sending_report(author_http_client)
        run_pending_tasks()
        report = get_report(author_http_client, report_id)
        photo = report["zones"][0]["photos"][0]
        links = [report["previewPages"][0], photo["thumbnail"], photo["preview"], photo["original"]]
        keys = [report["pdfKey"], *(link["key"] for link in links)]
        media_paths = [f"/media/{key}/link" for key in keys]
        return [f"/reports/{report_id}", f"/reports/{report_id}/deliveries", *media_paths]

    return create_delivered_report_paths


def get_status_codes(http_client, paths):
    return {http_client.get(path).status_code for path in paths}


def test_member_reads_their_own_report(member, create_report_paths):
    paths = create_report_paths(member.http_client)

    assert get_status_codes(member.http_client, paths) == {200}


def test_manager_reads_the_report_of_a_member(http_client, member, create_report_paths):
    paths = create_report_paths(member.http_client)

    assert get_status_codes(http_client, paths) == {200}


def test_member_cannot_read_the_report_of_another_author(http_client, member, create_report_paths):
    paths = create_report_paths(http_client)

    assert get_status_codes(member.http_client, paths) == {404}


def test_another_workspace_cannot_read_a_report(
    http_client, other_http_client, create_report_paths
):
    paths = create_report_paths(http_client)

    assert get_status_codes(other_http_client, paths) == {404}


def test_member_cannot_send_the_report_of_another_author(http_client, member):
    report_id = create_signed_report(http_client)

    assert get_error(send_report(member.http_client, report_id)) == (404, "not_found")


def test_member_lists_only_their_own_reports(http_client, member):
    create_signed_report(http_client)
    report_id = create_signed_report(member.http_client)

    assert list_report_ids(member.http_client) == [report_id]


def test_author_filter_does_not_widen_what_a_member_sees(account, member):
    create_signed_report(account.http_client)

    assert list_report_ids(member.http_client, authorId=str(account.user.id)) == []


def test_manager_lists_every_author(account, member):
    account.http_client.patch("/account", json={"displayName": "Marc Petit"})
    member.http_client.patch("/account", json={"displayName": "Léa Martin"})
    create_signed_report(account.http_client)
    create_signed_report(member.http_client)

    assert account.http_client.get("/report-authors").json() == [
        {"id": str(member.user.id), "name": "Léa Martin"},
        {"id": str(account.user.id), "name": "Marc Petit"},
    ]


def test_member_lists_no_other_author(http_client, member):
    create_signed_report(http_client)

    assert member.http_client.get("/report-authors").json() == []


def test_manager_cannot_link_a_photo_of_a_draft(http_client, member):
    remote_key = post_photo(member.http_client, create_id()).json()["remoteKey"]

    assert get_error(http_client.get(f"/media/{remote_key}/link")) == (404, "not_found")


def test_another_workspace_cannot_link_a_logo(http_client, other_http_client):
    logo_key = put_logo(http_client).json()["logoKey"]

    assert get_error(other_http_client.get(f"/media/{logo_key}/link")) == (404, "not_found")


@pytest.mark.parametrize("key", ["unknown", "é%00", f"photo-{'0' * 32}.jpg"])
def test_unknown_media_key_returns_404(http_client, key):
    assert get_error(http_client.get(f"/media/{key}/link")) == (404, "not_found")


def test_media_link_expires_after_10_minutes(http_client):
    remote_key = post_photo(http_client, create_id()).json()["remoteKey"]

    link = http_client.get(f"/media/{remote_key}/link").json()

    lifetime = datetime.fromisoformat(link["expiresAt"]) - get_current_time()
    assert timedelta(minutes=9) < lifetime <= timedelta(minutes=10)

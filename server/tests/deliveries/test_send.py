from hashlib import sha256
from uuid import UUID

import pytest

from asfound.deliveries.tasks import deliver_report
from asfound.workspaces.service import lock_workspace
from tests.deliveries.outcomes import get_attached_pdf, get_attached_text, get_outcome
from tests.support.concurrency import run_concurrently
from tests.support.reports import (
    AUTHOR_EMAIL,
    CLIENT_EMAIL,
    build_client,
    build_signature,
    create_sending_report,
    create_signed_report,
    download_pdf,
    get_delivery_states,
    get_report,
    send_report,
)


def test_send_returns_202_and_queues_the_deliveries(http_client):
    report_id = create_signed_report(http_client)

    response = send_report(http_client, report_id)

    assert response.status_code == 202
    assert get_outcome(http_client, report_id) == ("sending", None)
    assert list(get_delivery_states(http_client, report_id).values()) == ["queued", "queued"]


def test_worker_mails_the_client_first_then_the_author(http_client, sent_report_id, smtp_server):
    assert smtp_server.recipients == [CLIENT_EMAIL, AUTHOR_EMAIL]
    assert get_outcome(http_client, sent_report_id) == ("sent", None)


def test_every_message_carries_the_stored_pdf(http_client, sent_report_id, smtp_server):
    stored_pdf = download_pdf(http_client, sent_report_id)

    assert [get_attached_pdf(message) for message in smtp_server.messages] == [stored_pdf] * 2


def test_detail_has_the_sha256_of_the_pdf(http_client, sent_report_id):
    expected_sha256 = sha256(download_pdf(http_client, sent_report_id)).hexdigest()

    assert get_report(http_client, sent_report_id)["pdfSha256"] == expected_sha256


def test_pdf_link_downloads_under_the_file_name(http_client, sent_report_id):
    pdf_key = get_report(http_client, sent_report_id)["pdfKey"]

    response = http_client.get(http_client.get(f"/media/{pdf_key}/link").json()["url"])

    assert (
        "Condition-report_GH-482-KL_2027-01-09_09h41.pdf" in response.headers["Content-Disposition"]
    )


def test_detail_has_a_preview_of_each_page(http_client, sent_report_id):
    report = get_report(http_client, sent_report_id)

    responses = [http_client.get(page["url"]) for page in report["previewPages"]]

    content_types = [response.headers["Content-Type"] for response in responses]
    assert content_types == ["image/jpeg"] * report["pageCount"]


def test_recipients_are_deduplicated(http_client, smtp_server, run_pending_tasks):
    extra_addresses = ["office@example.com", AUTHOR_EMAIL, CLIENT_EMAIL]
    http_client.patch("/workspace", json={"extraAddresses": extra_addresses})
    client = build_client(email=" Camille@EXAMPLE.com ")
    report_id = create_sending_report(http_client, client=client)

    run_pending_tasks()

    assert len(smtp_server.recipients) == 3
    assert http_client.get(f"/reports/{report_id}/deliveries").json() == [
        {"email": AUTHOR_EMAIL, "kind": "author", "state": "sent"},
        {"email": CLIENT_EMAIL, "kind": "client", "state": "sent"},
        {"email": "office@example.com", "kind": "extra", "state": "sent"},
    ]


def test_author_who_is_also_the_client_gets_one_message(
    http_client, smtp_server, run_pending_tasks
):
    create_sending_report(http_client, client=build_client(email=AUTHOR_EMAIL))

    run_pending_tasks()

    assert smtp_server.recipients == [AUTHOR_EMAIL]


def test_repeated_idempotency_key_sends_nothing_more(http_client, smtp_server, run_pending_tasks):
    report_id = create_signed_report(http_client)
    send_report(http_client, report_id, idempotencyKey="key")
    run_pending_tasks()

    response = send_report(http_client, report_id, idempotencyKey="key")
    run_pending_tasks()

    assert response.status_code == 202
    assert smtp_server.recipients == [CLIENT_EMAIL, AUTHOR_EMAIL]


def test_concurrent_workers_send_one_message_per_recipient(
    services, sending_report_id, smtp_server
):
    report_id = UUID(sending_report_id)

    run_concurrently(lambda _: deliver_report(services, report_id=report_id), range(8))

    assert smtp_server.recipients == [CLIENT_EMAIL, AUTHOR_EMAIL]


def test_worker_does_not_wait_for_the_workspace_lock(
    account, db_session, sending_report_id, run_pending_tasks
):
    """Send locks the workspace and then the report, so the opposite order would deadlock."""
    lock_workspace(db_session, account.workspace.id)

    run_pending_tasks()

    assert get_outcome(account.http_client, sending_report_id) == ("sent", None)


def test_pdf_names_the_company_as_it_was_at_signing(http_client, smtp_server, run_pending_tasks):
    http_client.patch("/workspace", json={"name": "Rhône Location", "address": "4 quai Perrache"})
    create_sending_report(http_client)
    http_client.patch("/workspace", json={"name": "Renamed", "address": "Elsewhere"})

    run_pending_tasks()

    pdf_text = get_attached_text(smtp_server.messages[0])
    assert "Rhône Location" in pdf_text
    assert "4 quai Perrache" in pdf_text


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"signedAt": "1970-01-01T00:00:00Z"}, id="clock reset"),
        pytest.param({"signedAt": "0001-01-01T00:00:00+14:00"}, id="earliest time"),
        pytest.param({"signedAt": "9999-12-31T23:59:59-12:00"}, id="latest time"),
        pytest.param({"timeZone": "GMT+01:00"}, id="unknown time zone"),
        pytest.param({"type": "housing"}, id="housing without direction"),
        pytest.param({"authorSignature": build_signature(strokes=[])}, id="empty author signature"),
        pytest.param(
            {"signature": build_signature(strokes=[[], [{"x": -40, "y": 9}, {"x": 900, "y": 9}]])},
            id="stroke outside the pad",
        ),
    ],
)
def test_unusual_report_is_sent(http_client, run_pending_tasks, overrides):
    report_id = create_sending_report(http_client, **overrides)

    run_pending_tasks()

    assert get_outcome(http_client, report_id) == ("sent", None)

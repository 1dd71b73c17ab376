import re
import socket
from hashlib import sha256

import httpx
from sqlalchemy import update

from asfound.clock import get_current_time
from asfound.integrations.task_queue import CeleryTaskQueue, TaskName
from asfound.models.report import Report
from dev.redis_keys import delete_redis_keys
from tests.support.auth import extract_code
from tests.support.concurrency import wait_until
from tests.support.reports import AUTHOR_EMAIL, CLIENT_EMAIL, create_sending_report, get_report

# Covers the processes' start and the scheduler's first run of requeue_stalled_reports.
TIMEOUT_SECONDS = 120


def wait_until_sent(http_client, report_id):
    wait_until(lambda: get_report(http_client, report_id)["status"] == "sent", TIMEOUT_SECONDS)
    return get_report(http_client, report_id)


def list_mailed_pdf_hashes(smtp_server):
    return sorted(
        (message["To"], sha256(attachment.get_content()).hexdigest())
        for message in smtp_server.messages
        for attachment in message.iter_attachments()
    )


def list_expected_pdf_hashes(report):
    return [(CLIENT_EMAIL, report["pdfSha256"]), (AUTHOR_EMAIL, report["pdfSha256"])]


def test_report_reaches_the_author_and_the_client(deployment, release_http_client, smtp_server):
    deployment.start_worker("reports")

    report = wait_until_sent(release_http_client, create_sending_report(release_http_client))

    assert list_mailed_pdf_hashes(smtp_server) == list_expected_pdf_hashes(report)


def test_report_is_delivered_once_after_its_worker_is_killed(
    deployment, release_http_client, smtp_server, db_session, redis_settings
):
    report_id = create_sending_report(release_http_client)
    # This worker claims the report, stores its PDF, and blocks on a server that sends no greeting.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.settimeout(TIMEOUT_SECONDS)
        worker = deployment.start_worker("reports", SMTP_PORT=str(listener.getsockname()[1]))
        with listener.accept()[0]:
            deployment.kill_process(worker)
    # Expires the claim, in place of waiting for CLAIM_LIFETIME.
    db_session.execute(update(Report).values(next_attempt_at=get_current_time()))
    db_session.commit()

    deployment.start_worker("reports")
    deployment.start_worker("maintenance")
    CeleryTaskQueue(redis_settings).enqueue_task(TaskName.REQUEUE_STALLED_REPORTS)

    report = wait_until_sent(release_http_client, report_id)
    assert list_mailed_pdf_hashes(smtp_server) == list_expected_pdf_hashes(report)


def test_scheduler_delivers_a_report_whose_task_redis_lost(
    deployment, release_http_client, smtp_server, redis_settings
):
    report_id = create_sending_report(release_http_client)
    deployment.start_scheduler()
    deployment.start_worker("maintenance")
    wait_until(lambda: re.search(r"maintenance@\S+ ready", deployment.read_log()))

    delete_redis_keys(redis_settings)
    deployment.start_worker("reports")

    report = wait_until_sent(release_http_client, report_id)
    assert list_mailed_pdf_hashes(smtp_server) == list_expected_pdf_hashes(report)


def test_logs_hold_no_code_token_link_or_query_string(deployment, release_http_client, smtp_server):
    deployment.start_worker("reports")
    report = wait_until_sent(release_http_client, create_sending_report(release_http_client))
    link = release_http_client.get(f"/media/{report['pdfKey']}/link").json()
    release_http_client.get("/reports", params={"search": "Laurent"})
    secrets = [
        extract_code(smtp_server.messages[0]),
        release_http_client.headers["Authorization"].removeprefix("Bearer "),
        httpx.URL(link["url"]).params["X-Amz-Signature"],
        "Laurent",
    ]

    logged_words = set(re.findall(r"[\w-]+", deployment.read_log()))

    assert {"send_sign_in_code", "verify", "link"} <= logged_words
    assert logged_words.isdisjoint(secrets)

import sys
from unittest.mock import Mock

import pytest

from asfound.deliveries.tasks import requeue_stalled_reports
from asfound.integrations.storage import StorageError
from tests.deliveries.outcomes import get_attached_pdf, get_outcome, list_message_ids
from tests.support.reports import (
    AUTHOR_EMAIL,
    CLIENT_EMAIL,
    create_sending_report,
    download_pdf,
    get_first_photo,
    get_report,
    send_report,
)


@pytest.fixture
def kill_worker_after(intercept_next_call, run_recovery):
    """Run the worker, and end it without cleanup when `target.method_name` returns."""

    def run_until_killed(target, method_name):
        intercept_next_call(target, method_name, sys.exit)
        with pytest.raises(SystemExit):
            run_recovery(minutes=3)

    return run_until_killed


def test_report_is_sent_after_the_broker_loses_its_task(
    http_client, sending_report_id, task_queue, run_recovery
):
    task_queue.pending_tasks.clear()

    run_recovery(seconds=30)

    assert get_outcome(http_client, sending_report_id) == ("sent", None)


def test_report_accepted_during_a_broker_outage_is_sent(http_client, task_queue, run_recovery):
    task_queue.is_available = False
    report_id = create_sending_report(http_client)
    task_queue.is_available = True

    run_recovery(seconds=30)

    assert get_outcome(http_client, report_id) == ("sent", None)


def test_finished_report_is_not_enqueued_again(services, sent_report_id, task_queue):
    requeue_stalled_reports(services)

    assert task_queue.pending_tasks == []


@pytest.mark.parametrize("method_name", ["get_file", "put_file"])
def test_report_is_sent_after_its_worker_is_killed(
    sending_report_id, storage, smtp_server, kill_worker_after, run_recovery, method_name
):
    kill_worker_after(storage, method_name)

    run_recovery(minutes=3)

    assert smtp_server.recipients == [CLIENT_EMAIL, AUTHOR_EMAIL]


def test_unexpired_claim_is_not_taken_over(
    sending_report_id, storage, smtp_server, kill_worker_after, run_recovery
):
    kill_worker_after(storage, "get_file")

    run_recovery(minutes=1)

    assert smtp_server.recipients == []


def test_crash_after_acceptance_repeats_one_message_with_its_message_id(
    services, sending_report_id, smtp_server, kill_worker_after, run_recovery
):
    kill_worker_after(services.mailer, "send_message")

    run_recovery(minutes=3)

    assert smtp_server.recipients == [CLIENT_EMAIL, CLIENT_EMAIL, AUTHOR_EMAIL]
    assert len(set(list_message_ids(smtp_server, CLIENT_EMAIL))) == 1


def test_report_that_kills_8_workers_fails(
    http_client, sending_report_id, storage, kill_worker_after, run_recovery
):
    for _ in range(8):
        kill_worker_after(storage, "get_file")

    run_recovery(minutes=3)

    assert get_outcome(http_client, sending_report_id) == ("failed", "delivery_failed")


def test_worker_that_lost_its_claim_neither_stores_nor_sends(
    http_client, sending_report_id, storage, smtp_server, intercept_next_call, run_recovery
):
    intercept_next_call(storage, "get_file", lambda: run_recovery(minutes=3))

    run_recovery()

    stored_pdf = download_pdf(http_client, sending_report_id)
    assert [get_attached_pdf(message) for message in smtp_server.messages] == [stored_pdf] * 2


@pytest.mark.parametrize("method_name", ["get_file", "put_file"])
def test_report_is_sent_after_a_storage_outage(
    http_client, sending_report_id, storage, monkeypatch, run_recovery, method_name
):
    with monkeypatch.context() as patch:
        patch.setattr(storage, method_name, Mock(side_effect=StorageError))
        run_recovery()

    run_recovery(seconds=5)

    assert get_outcome(http_client, sending_report_id) == ("sent", None)


def test_unreadable_photo_fails_the_attempt(
    http_client, sending_report_id, storage, smtp_server, run_pending_tasks
):
    key = get_first_photo(http_client, sending_report_id)["preview"]["key"]
    storage.put_file(key, b"corrupt", content_type="image/jpeg")

    run_pending_tasks()

    assert get_report(http_client, sending_report_id)["pdfKey"] is None
    assert smtp_server.recipients == []


def test_altered_pdf_is_not_mailed(
    http_client, sent_report_id, storage, smtp_server, run_pending_tasks
):
    key = get_report(http_client, sent_report_id)["pdfKey"]
    storage.put_file(key, b"%PDF altered", content_type="application/pdf")
    smtp_server.reset_state()

    send_report(http_client, sent_report_id)
    run_pending_tasks()

    assert smtp_server.recipients == []


def test_previews_are_rendered_after_their_task_is_lost(
    http_client, sending_report_id, task_queue, run_pending_tasks, run_recovery
):
    task_queue.is_available = False
    run_pending_tasks()
    task_queue.is_available = True

    run_recovery(seconds=30)

    assert get_report(http_client, sending_report_id)["previewPages"] != []


def test_previews_are_rendered_after_their_worker_is_killed(
    http_client, sending_report_id, storage, task_queue, kill_worker_after, run_recovery
):
    task_queue.is_available = False
    run_recovery()
    task_queue.is_available = True
    kill_worker_after(storage, "put_file")

    run_recovery(minutes=3)

    assert get_report(http_client, sending_report_id)["previewPages"] != []


def test_preview_retry_delay_grows_with_the_age_of_the_report(
    http_client, sending_report_id, storage, task_queue, kill_worker_after, run_recovery
):
    task_queue.is_available = False
    run_recovery(hours=2)
    task_queue.is_available = True
    kill_worker_after(storage, "put_file")

    run_recovery(minutes=30)

    assert get_report(http_client, sending_report_id)["previewPages"] == []

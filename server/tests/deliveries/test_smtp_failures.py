import pytest
from pydantic import SecretStr

from asfound.deliveries.attempts import RETRY_DELAYS
from asfound.integrations.task_queue import TaskName
from tests.deliveries.outcomes import get_outcome
from tests.support.network import find_free_port
from tests.support.reports import (
    AUTHOR_EMAIL,
    CLIENT_EMAIL,
    build_client,
    create_sending_report,
    get_delivery_states,
    send_report,
)


@pytest.fixture
def deferred_report_id(sending_report_id, smtp_server, run_pending_tasks):
    """A report after its first attempt, in which the server deferred the client's message."""
    smtp_server.recipient_replies[CLIENT_EMAIL] = "451 Try again later"
    run_pending_tasks()
    return sending_report_id


@pytest.fixture
def run_retries(run_recovery):
    def run_scheduled_retries(retry_count):
        for retry_delay in RETRY_DELAYS[:retry_count]:
            run_recovery(seconds=retry_delay.total_seconds())

    return run_scheduled_retries


def test_5xx_bounces_one_recipient_and_the_others_go_on(
    http_client, sending_report_id, smtp_server, run_pending_tasks
):
    smtp_server.recipient_replies[CLIENT_EMAIL] = "550 No such user"

    run_pending_tasks()

    expected_states = {AUTHOR_EMAIL: "sent", CLIENT_EMAIL: "bounced"}
    assert get_delivery_states(http_client, sending_report_id) == expected_states
    assert get_outcome(http_client, sending_report_id) == ("sent", None)


def test_report_fails_when_all_recipients_bounce(
    http_client, sending_report_id, smtp_server, run_pending_tasks
):
    smtp_server.data_reply = "554 Rejected"

    run_pending_tasks()

    assert get_outcome(http_client, sending_report_id) == ("failed", "all_bounced")


@pytest.mark.parametrize(
    "email", ["camille@example", "camille..l@example.com", "a,b@example.com", "a@example.test"]
)
def test_undeliverable_client_address_is_accepted_and_bounces(
    http_client, run_pending_tasks, email
):
    report_id = create_sending_report(http_client, client=build_client(email=email))

    run_pending_tasks()

    assert get_delivery_states(http_client, report_id) == {AUTHOR_EMAIL: "sent", email: "bounced"}


def test_4xx_leaves_the_delivery_queued(http_client, deferred_report_id):
    expected_states = {AUTHOR_EMAIL: "sent", CLIENT_EMAIL: "queued"}
    assert get_delivery_states(http_client, deferred_report_id) == expected_states
    assert get_outcome(http_client, deferred_report_id) == ("sending", None)


def test_first_retry_is_enqueued_with_a_delay_of_5_seconds(deferred_report_id, task_queue):
    assert task_queue.delayed_tasks == [(TaskName.DELIVER_REPORT, 5)]


def test_retry_mails_only_the_queued_recipient(deferred_report_id, smtp_server, run_retries):
    smtp_server.recipient_replies.clear()

    run_retries(1)

    assert smtp_server.recipients == [AUTHOR_EMAIL, CLIENT_EMAIL]


@pytest.mark.parametrize(
    ("setting_name", "create_value"),
    [
        pytest.param("smtp_port", find_free_port, id="connection"),
        pytest.param("smtp_password", lambda: SecretStr("wrong"), id="authentication"),
    ],
)
def test_session_error_is_never_a_bounce(
    http_client, smtp_server, run_pending_tasks, monkeypatch, setting_name, create_value
):
    monkeypatch.setattr(smtp_server.settings, setting_name, create_value())
    report_id = create_sending_report(http_client)

    run_pending_tasks()

    assert set(get_delivery_states(http_client, report_id).values()) == {"queued"}


def test_retries_span_24_hours():
    assert sum(retry_delay.total_seconds() for retry_delay in RETRY_DELAYS) == 24 * 3600


def test_report_is_still_sending_before_the_eighth_attempt(
    http_client, deferred_report_id, run_retries, run_recovery
):
    run_retries(6)

    run_recovery(hours=15)

    assert get_outcome(http_client, deferred_report_id) == ("sending", None)


def test_report_fails_after_8_attempts(http_client, deferred_report_id, run_retries):
    run_retries(7)

    assert get_outcome(http_client, deferred_report_id) == ("failed", "delivery_failed")


@pytest.mark.parametrize("retry_count", [5, 7])
def test_resend_resumes_an_unfinished_send_at_once(
    http_client, deferred_report_id, smtp_server, run_retries, run_pending_tasks, retry_count
):
    run_retries(retry_count)
    smtp_server.recipient_replies.clear()

    send_report(http_client, deferred_report_id)
    run_pending_tasks()

    assert smtp_server.recipients == [AUTHOR_EMAIL, CLIENT_EMAIL]
    assert get_outcome(http_client, deferred_report_id) == ("sent", None)


@pytest.mark.parametrize("client_email", [None, "camille.laurent@example.com"])
def test_resend_during_the_last_attempt_restarts_the_retry_schedule(
    http_client,
    deferred_report_id,
    storage,
    smtp_server,
    run_retries,
    run_recovery,
    intercept_next_call,
    client_email,
):
    run_retries(6)
    smtp_server.data_reply = "451 Try again later"
    intercept_next_call(
        storage,
        "get_file",
        lambda: send_report(http_client, deferred_report_id, clientEmail=client_email),
    )
    run_recovery(hours=16)
    smtp_server.reset_state()

    run_recovery(seconds=5)

    assert get_outcome(http_client, deferred_report_id) == ("sent", None)

from dataclasses import replace
from datetime import timedelta
from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient

from asfound.auth.tasks import send_sign_in_code
from asfound.celery_app import create_celery_app
from asfound.clock import get_current_time
from asfound.integrations.mail import TemporaryMailError
from tests.support.auth import extract_code
from tests.support.concurrency import run_concurrently
from tests.support.errors import get_error

EMAIL = "lea@example.com"


def post_code_request(http_client, email=EMAIL, **fields):
    return http_client.post("/auth/code", json={"email": email, **fields})


def post_code_requests(http_client, emails):
    return [post_code_request(http_client, email).status_code for email in emails]


def test_response_does_not_reveal_whether_the_account_exists(anonymous_http_client, account):
    assert post_code_requests(anonymous_http_client, [account.user.email, EMAIL]) == [204, 204]


def test_code_is_mailed_to_the_normalized_address(request_code, smtp_server):
    request_code("  Lea@Example.COM ")

    assert smtp_server.recipients == [EMAIL]


def test_null_language_is_accepted(anonymous_http_client):
    assert post_code_request(anonymous_http_client, language=None).status_code == 204


def test_code_mail_uses_the_requested_language(
    anonymous_http_client, run_pending_tasks, smtp_server
):
    post_code_request(anonymous_http_client, language="fr")
    run_pending_tasks()

    assert 'lang="fr"' in smtp_server.messages[0].get_body(("html",)).get_content()


@pytest.mark.parametrize(
    "email",
    [
        "",
        "lea",
        "lea@",
        "=?utf-8?q?a=0A?=@example.com",
        "lea@example.com\r\nBcc: x@example.com",
        "x" * 250 + "@example.com",
    ],
)
def test_invalid_address_returns_422(anonymous_http_client, email):
    assert get_error(post_code_request(anonymous_http_client, email)) == (422, "validation_failed")


def test_sixth_request_in_an_hour_returns_429_with_the_limit(anonymous_http_client, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    post_code_requests(anonymous_http_client, [EMAIL] * 5)
    time_machine.shift(timedelta(minutes=20))

    response = post_code_request(anonymous_http_client)

    assert get_error(response) == (429, "rate_limited")
    assert response.json()["details"] == {"limit": 5, "retryAfterSeconds": 40 * 60}


def test_request_succeeds_after_the_rate_limit_window(anonymous_http_client, time_machine):
    post_code_requests(anonymous_http_client, [EMAIL] * 6)
    time_machine.move_to(get_current_time() + timedelta(hours=1))

    assert post_code_request(anonymous_http_client).status_code == 204


def test_concurrent_requests_cannot_pass_the_address_limit(anonymous_http_client):
    responses = run_concurrently(post_code_request, [anonymous_http_client] * 12)

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 7


def test_ip_address_limit_applies_to_that_ip_address_alone(app):
    first_http_client = TestClient(app, client=("192.0.2.1", 50000))
    second_http_client = TestClient(app, client=("192.0.2.2", 50000))
    emails = [f"user{index}@example.com" for index in range(101)]

    assert post_code_requests(first_http_client, emails) == [204] * 100 + [429]
    assert post_code_request(second_http_client).status_code == 204


def test_request_returns_503_when_the_task_queue_is_down(anonymous_http_client, task_queue):
    task_queue.is_available = False

    assert get_error(post_code_request(anonymous_http_client)) == (503, "service_unavailable")


def test_requests_during_an_outage_do_not_count(anonymous_http_client, task_queue):
    task_queue.is_available = False
    post_code_requests(anonymous_http_client, [EMAIL] * 5)
    task_queue.is_available = True

    assert post_code_request(anonymous_http_client).status_code == 204


def test_redelivered_task_mails_no_second_code(
    anonymous_http_client, task_queue, run_pending_tasks, smtp_server
):
    post_code_request(anonymous_http_client)
    task_queue.pending_tasks *= 2

    run_pending_tasks()

    assert smtp_server.recipients == [EMAIL]


def test_retry_after_a_temporary_smtp_error_mails_a_valid_code(
    anonymous_http_client, services, task_queue, smtp_server, verify_credentials
):
    post_code_request(anonymous_http_client)
    [(_, ids)] = task_queue.pending_tasks
    smtp_server.data_reply = "451 try again later"
    with pytest.raises(TemporaryMailError):
        send_sign_in_code(services, **ids)
    smtp_server.data_reply = None

    send_sign_in_code(services, **ids)

    code = extract_code(smtp_server.messages[0])
    assert verify_credentials(email=EMAIL, code=code).status_code == 200


def test_worker_retries_the_task_after_a_temporary_mail_error(
    anonymous_http_client, services, task_queue, redis_settings
):
    post_code_request(anonymous_http_client)
    [(task_name, ids)] = task_queue.pending_tasks
    mailer = Mock(send_message=Mock(side_effect=[TemporaryMailError, None]))
    celery_app = create_celery_app(replace(services, mailer=mailer), redis_settings)

    celery_app.tasks[task_name].apply(kwargs=ids)

    assert mailer.send_message.call_count == 2

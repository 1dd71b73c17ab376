from contextlib import contextmanager
from unittest.mock import patch

import pytest

from tests.support.network import find_free_port
from tests.support.reports import (
    build_submission,
    create_sending_report,
    create_signed_report,
    put_report,
    send_report,
)
from tests.teams.requests import get_member_path

REPORTS_CHANGED = {"type": "reports_changed"}


@contextmanager
def open_socket(account, **overrides):
    with account.http_client.websocket_connect("/events") as websocket:
        websocket.send_json(
            {"token": account.token, "workspaceId": str(account.workspace.id), **overrides}
        )
        yield websocket


@contextmanager
def open_subscribed_socket(account):
    with open_socket(account) as websocket:
        websocket.receive_json()
        yield websocket


def receive_close(websocket):
    message = websocket.receive()
    return message["code"], message["reason"]


def test_first_event_confirms_the_subscription(account):
    with open_socket(account) as websocket:
        assert websocket.receive_json() == REPORTS_CHANGED


def test_put_publishes_an_event(account):
    with open_subscribed_socket(account) as websocket:
        put_report(account.http_client, build_submission())

        assert websocket.receive_json() == REPORTS_CHANGED


def test_send_publishes_an_event(account):
    report_id = create_signed_report(account.http_client)
    with open_subscribed_socket(account) as websocket:
        send_report(account.http_client, report_id)

        assert websocket.receive_json() == REPORTS_CHANGED


def test_worker_publishes_after_the_mail_and_after_the_previews(account, run_pending_tasks):
    create_sending_report(account.http_client)
    with open_subscribed_socket(account) as websocket:
        run_pending_tasks()

        assert [websocket.receive_json(), websocket.receive_json()] == [REPORTS_CHANGED] * 2


def test_unknown_token_closes_the_socket(account):
    with open_socket(account, token="unknown") as websocket:
        assert receive_close(websocket) == (1008, "unauthorized")


def test_another_workspace_closes_the_socket(account, create_account):
    workspace_id = str(create_account("other@example.com").workspace.id)

    with open_socket(account, workspaceId=workspace_id) as websocket:
        assert receive_close(websocket) == (1008, "workspace_not_found")


@pytest.mark.parametrize("payload", [{"text": "not JSON"}, {"text": "{}"}, {"bytes": b"\xff"}])
def test_malformed_first_message_closes_the_socket(http_client, payload):
    with http_client.websocket_connect("/events") as websocket:
        websocket.send({"type": "websocket.receive", **payload})

        assert receive_close(websocket) == (1008, "validation_failed")


def test_socket_without_a_first_message_times_out(http_client, monkeypatch):
    monkeypatch.setattr("asfound.events.router.FIRST_MESSAGE_TIMEOUT_SECONDS", 0.01)

    with http_client.websocket_connect("/events") as websocket:
        assert receive_close(websocket) == (1008, "validation_failed")


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/signout"), ("DELETE", "/account")])
def test_ended_session_closes_the_socket(account, method, path):
    with open_subscribed_socket(account) as websocket:
        account.http_client.request(method, path).raise_for_status()

        assert receive_close(websocket) == (1008, "unauthorized")


def test_removal_closes_the_socket_of_the_member(account, create_member):
    member = create_member(account.workspace, "lea@example.com")
    with open_subscribed_socket(member) as websocket:
        account.http_client.delete(get_member_path(account, member)).raise_for_status()

        assert receive_close(websocket) == (1008, "workspace_not_found")


def test_redis_outage_closes_the_socket_for_a_retry(account, redis_settings):
    redis_outage = patch.object(
        redis_settings, "redis_url", f"redis://127.0.0.1:{find_free_port()}"
    )

    with redis_outage, open_socket(account) as websocket:
        assert receive_close(websocket) == (1013, "service_unavailable")


def test_idle_socket_holds_no_database_connection(account, db_session):
    with open_subscribed_socket(account):
        assert db_session.get_bind().pool.checkedout() == 0

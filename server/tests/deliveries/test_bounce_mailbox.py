from dataclasses import replace
from imaplib import IMAP4
from unittest.mock import Mock

import pytest

from asfound.deliveries.tasks import process_bounces
from asfound.integrations.bounce_mailbox import ImapBounceMailbox
from tests.deliveries.outcomes import get_outcome, list_message_ids
from tests.support.imap import ImapServer
from tests.support.reports import AUTHOR_EMAIL, CLIENT_EMAIL, get_delivery_states, send_report

FAILURE_REPORT = """\
From: MAILER-DAEMON@example.com
Subject: Undelivered Mail Returned to Sender
Message-ID: <status-report@example.com>
MIME-Version: 1.0
Content-Type: multipart/report; report-type=delivery-status; boundary="part"

--part
Content-Type: text/plain

Your message could not be delivered.

--part
Content-Type: message/delivery-status

Reporting-MTA: dns; relay.example.com

Final-Recipient: rfc822; {recipient}
Action: failed
Status: 5.1.1

--part
Content-Type: message/rfc822

To: {recipient}
Message-ID:
 {message_id}

--part--
"""
AUTO_REPLY = """\
From: {recipient}
Auto-Submitted: auto-replied
In-Reply-To: {message_id}

Out of office. Action: failed
"""


@pytest.fixture
def imap_server():
    with ImapServer() as imap_server:
        yield imap_server


@pytest.fixture
def imap_services(services, imap_server):
    return replace(services, bounce_mailbox=ImapBounceMailbox(imap_server.url))


@pytest.fixture
def receive_reply(imap_services, imap_server, smtp_server):
    """Put a reply to the first message of `recipient` in the mailbox, and run the bounce task."""

    def receive_and_process(template=FAILURE_REPORT, recipient=CLIENT_EMAIL):
        message_id = list_message_ids(smtp_server, recipient)[0]
        reply = template.format(recipient=recipient, message_id=message_id)
        imap_server.messages.append(reply.replace("\n", "\r\n").encode())
        process_bounces(imap_services)

    return receive_and_process


@pytest.mark.parametrize("returned_type", ["message/rfc822", "text/rfc822-headers"])
def test_failure_report_bounces_its_delivery(
    http_client, sent_report_id, receive_reply, returned_type
):
    receive_reply(FAILURE_REPORT.replace("message/rfc822", returned_type))

    expected_states = {AUTHOR_EMAIL: "sent", CLIENT_EMAIL: "bounced"}
    assert get_delivery_states(http_client, sent_report_id) == expected_states
    assert get_outcome(http_client, sent_report_id) == ("sent", None)


def test_report_fails_once_every_delivery_has_bounced(http_client, sent_report_id, receive_reply):
    receive_reply(recipient=CLIENT_EMAIL)

    receive_reply(recipient=AUTHOR_EMAIL)

    assert get_outcome(http_client, sent_report_id) == ("failed", "all_bounced")


@pytest.mark.parametrize(
    "template",
    [
        pytest.param(FAILURE_REPORT.replace("failed", "delayed"), id="delay notice"),
        pytest.param(FAILURE_REPORT.replace("{message_id}", "<a@example.com>"), id="unknown id"),
        pytest.param(FAILURE_REPORT.replace("message/rfc822", "text/plain"), id="no original"),
        pytest.param(AUTO_REPLY, id="auto-reply"),
        pytest.param("\0é\nContent-Type: multipart/report", id="malformed"),
    ],
)
def test_other_message_is_read_and_bounces_nothing(
    http_client, sent_report_id, imap_server, receive_reply, template
):
    receive_reply(template)

    assert set(get_delivery_states(http_client, sent_report_id).values()) == {"sent"}
    assert imap_server.seen_uids == {1}


def test_bounce_of_an_earlier_message_does_not_affect_a_resend(
    http_client, sent_report_id, receive_reply, run_pending_tasks
):
    send_report(http_client, sent_report_id)
    run_pending_tasks()

    receive_reply()

    assert get_delivery_states(http_client, sent_report_id)[CLIENT_EMAIL] == "sent"


def test_bounce_that_precedes_the_commit_of_the_worker_is_kept(
    http_client, sending_report_id, services, receive_reply, intercept_next_call, run_pending_tasks
):
    intercept_next_call(services.mailer, "send_message", receive_reply)

    run_pending_tasks()

    expected_states = {AUTHOR_EMAIL: "sent", CLIENT_EMAIL: "bounced"}
    assert get_delivery_states(http_client, sending_report_id) == expected_states


def test_message_stays_unseen_when_the_database_is_unavailable(imap_services, imap_server):
    reply = FAILURE_REPORT.format(recipient=CLIENT_EMAIL, message_id="<a@example.com>")
    imap_server.messages.append(reply.encode())

    with pytest.raises(ConnectionError):
        process_bounces(replace(imap_services, session_factory=Mock(side_effect=ConnectionError)))

    assert imap_server.seen_uids == set()


def test_unknown_mailbox_name_raises(imap_server):
    mailbox = ImapBounceMailbox(f"{imap_server.url}/Unknown")

    with pytest.raises(IMAP4.error):
        list(mailbox.read_new_messages())


def test_url_with_another_scheme_is_refused():
    with pytest.raises(ValueError, match="BOUNCE_IMAP_URL"):
        ImapBounceMailbox("pop3://user:password@127.0.0.1")

from email.message import EmailMessage

import pytest
from pydantic import SecretStr

from asfound.integrations.mail import PermanentMailError, SmtpMailer, TemporaryMailError
from tests.support.smtp import SmtpServer

RECIPIENT = "camille@example.com"


def build_message(recipient=RECIPIENT):
    message = EmailMessage()
    message["To"] = recipient
    message["Subject"] = "État des lieux"
    message.set_content("Voilà")
    return message


def send_message(smtp_server, message, **setting_overrides):
    mailer = SmtpMailer(smtp_server.settings.model_copy(update=setting_overrides))
    mailer.send_message(message, str(message["To"]))


def test_envelope_sender_is_the_bounce_address(smtp_server):
    send_message(smtp_server, build_message())

    assert smtp_server.envelopes[0].mail_from == "bounces@example.com"


def test_missing_headers_are_added(smtp_server):
    send_message(smtp_server, build_message())

    [message] = smtp_server.messages
    assert message["From"] == "Asfound <reports@example.com>"
    assert message["Message-ID"].endswith("@example.com>")
    assert message["Date"].datetime is not None


def test_existing_message_id_is_kept(smtp_server):
    message = build_message()
    message["Message-ID"] = "<delivery@example.org>"

    send_message(smtp_server, message)

    assert smtp_server.messages[0].get_all("Message-ID") == ["<delivery@example.org>"]


def test_message_is_not_modified(smtp_server):
    message = build_message()

    send_message(smtp_server, message)

    assert message.as_bytes() == build_message().as_bytes()


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ("550 no such mailbox", PermanentMailError),
        ("451 try again later", TemporaryMailError),
        ("530 authentication required", TemporaryMailError),
    ],
)
def test_rcpt_reply_code_selects_the_error(smtp_server, reply, expected_error):
    smtp_server.recipient_replies[RECIPIENT] = reply

    with pytest.raises(expected_error):
        send_message(smtp_server, build_message())


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("554 rejected", PermanentMailError), ("452 insufficient storage", TemporaryMailError)],
)
def test_data_reply_code_selects_the_error(smtp_server, reply, expected_error):
    smtp_server.data_reply = reply

    with pytest.raises(expected_error):
        send_message(smtp_server, build_message())


def test_wrong_password_is_temporary(smtp_server):
    with pytest.raises(TemporaryMailError):
        send_message(smtp_server, build_message(), smtp_password=SecretStr("wrong"))


def test_refused_connection_is_temporary(smtp_server, closed_port):
    with pytest.raises(TemporaryMailError):
        send_message(smtp_server, build_message(), smtp_port=closed_port)


def test_server_without_starttls_is_temporary_and_gets_no_message(smtp_server):
    with pytest.raises(TemporaryMailError):
        send_message(smtp_server, build_message(), smtp_security="starttls")

    assert smtp_server.envelopes == []


def test_malformed_recipient_is_permanent(smtp_server):
    with pytest.raises(PermanentMailError):
        SmtpMailer(smtp_server.settings).send_message(build_message(), "camille@example..com")


def test_non_ascii_local_part_is_permanent_without_smtputf8():
    with SmtpServer(enable_SMTPUTF8=False) as smtp_server, pytest.raises(PermanentMailError):
        send_message(smtp_server, build_message("josé@example.com"))


def test_non_ascii_domain_is_delivered_without_smtputf8():
    with SmtpServer(enable_SMTPUTF8=False) as smtp_server:
        send_message(smtp_server, build_message("camille@café.example.com"))

    assert smtp_server.recipients == ["camille@xn--caf-dma.example.com"]
    assert smtp_server.messages[0]["To"] == "camille@xn--caf-dma.example.com"


@pytest.mark.parametrize(
    ("reply_to", "expected_reply_to"),
    [
        ("Léa <lea@example.com>", "Léa <lea@example.com>"),
        ("lea@café.example.com", "lea@xn--caf-dma.example.com"),
        ("léa@example.com", None),
    ],
)
def test_non_ascii_reply_to_does_not_block_delivery_without_smtputf8(reply_to, expected_reply_to):
    message = build_message()
    message["Reply-To"] = reply_to

    with SmtpServer(enable_SMTPUTF8=False) as smtp_server:
        send_message(smtp_server, message)

    assert smtp_server.messages[0]["Reply-To"] == expected_reply_to

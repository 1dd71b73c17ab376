import asyncio
from copy import copy
from email.message import EmailMessage
from email.utils import format_datetime, parseaddr
from typing import Protocol
from uuid import uuid4

import aiosmtplib
from email_validator import EmailNotValidError, validate_email

from asfound.clock import get_current_time
from asfound.settings import SmtpSettings

# For a whole session, so that it ends before a worker's claim on a report expires.
SMTP_TIMEOUT_SECONDS = 120
# RFC 4954 replies. They concern our own login, even when they answer RCPT or DATA.
AUTHENTICATION_REPLY_CODES = {530, 534, 535, 538}


class PermanentMailError(Exception):
    """The message cannot be delivered to this recipient: a bounce."""


class TemporaryMailError(Exception):
    """A 4xx reply, or a connection or authentication error: a later attempt can succeed."""


class Mailer(Protocol):
    def create_message_id(self) -> str:
        """Return a new Message-ID, for a caller that must store it before sending."""

    def send_message(self, message: EmailMessage, recipient: str) -> None:
        """Send `message` to one address, or raise PermanentMailError or TemporaryMailError.

        The headers of add_transport_headers are added; `message` is not modified.
        """


def create_sender_message_id(sender: str) -> str:
    _, sender_address = parseaddr(sender)
    return f"<{uuid4().hex}@{sender_address.split('@')[-1]}>"


def add_transport_headers(message: EmailMessage, *, sender: str, recipient: str) -> EmailMessage:
    """Return a copy of `message` with From, To, Date and, unless it has one, a Message-ID."""
    headers = {
        "From": sender,
        "To": recipient,
        "Date": format_datetime(get_current_time()),
        "Message-ID": message["Message-ID"] or create_sender_message_id(sender),
    }
    complete_message = copy(message)
    for name, value in headers.items():
        # `del` rebinds the header list, which the shallow copy shares with `message`.
        del complete_message[name]
        complete_message[name] = value
    return complete_message


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def create_message_id(self) -> str:
        return create_sender_message_id(self._settings.mail_from)

    def send_message(self, message: EmailMessage, recipient: str) -> None:
        try:
            submission = self._submit_message(message, _encode_address(recipient))
            asyncio.run(asyncio.wait_for(submission, SMTP_TIMEOUT_SECONDS))
        except aiosmtplib.SMTPRecipientsRefused as error:
            raise _classify_reply(error.recipients[0]) from error
        except aiosmtplib.SMTPDataError as error:
            raise _classify_reply(error) from error
        except (EmailNotValidError, aiosmtplib.SMTPNotSupported) as error:
            raise PermanentMailError(f"recipient cannot be addressed: {error}") from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise TemporaryMailError(f"SMTP session failed: {error}") from error

    async def _submit_message(self, message: EmailMessage, recipient: str) -> None:
        settings = self._settings
        message = add_transport_headers(message, sender=settings.mail_from, recipient=recipient)
        _make_reply_to_ascii(message)
        await aiosmtplib.send(
            message,
            sender=settings.bounce_address,
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value(),
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
        )


def _encode_address(address: str) -> str:
    """Punycode the domain, so that only a non-ASCII local part needs SMTPUTF8."""
    validated_address = validate_email(address, check_deliverability=False)
    return validated_address.ascii_email or validated_address.normalized


def _make_reply_to_ascii(message: EmailMessage) -> None:
    """An author's address that needs SMTPUTF8 must not make the client's copy bounce."""
    reply_to = message["Reply-To"]
    if reply_to is None or reply_to.addresses[0].addr_spec.isascii():
        return
    del message["Reply-To"]
    encoded_address = _encode_address(reply_to.addresses[0].addr_spec)
    if encoded_address.isascii():
        message["Reply-To"] = encoded_address


def _classify_reply(reply: aiosmtplib.SMTPResponseException) -> Exception:
    is_permanent = reply.code >= 500 and reply.code not in AUTHENTICATION_REPLY_CODES
    error_class = PermanentMailError if is_permanent else TemporaryMailError
    return error_class(f"SMTP reply {reply.code}: {reply.message}")

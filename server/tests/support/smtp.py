from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from asfound.settings import SmtpSettings
from tests.support.network import find_free_port

SMTP_PASSWORD = "smtp-password"


class SmtpServer:
    """A real SMTP server on a loopback port that keeps what it accepts.

    `recipient_replies[address]` and `data_reply` replace the replies to RCPT and DATA.
    """

    def __init__(self, **smtp_options):
        self.reset_state()
        self.settings = SmtpSettings(
            smtp_host="127.0.0.1",
            smtp_port=find_free_port(),
            smtp_security="none",
            smtp_username="asfound",
            smtp_password=SMTP_PASSWORD,
            mail_from="Asfound <reports@example.com>",
            bounce_address="bounces@example.com",
        )
        self._controller = Controller(
            self,
            hostname=self.settings.smtp_host,
            port=self.settings.smtp_port,
            server_hostname="localhost",
            authenticator=check_login,
            auth_require_tls=False,
            **smtp_options,
        )

    def __enter__(self):
        self._controller.start()
        return self

    def __exit__(self, *exception_info):
        self._controller.stop()

    def reset_state(self):
        self.envelopes = []
        self.recipient_replies = {}
        self.data_reply = None

    @property
    def recipients(self):
        return [recipient for envelope in self.envelopes for recipient in envelope.rcpt_tos]

    @property
    def messages(self):
        return [parse_message(envelope) for envelope in self.envelopes]

    def get_messages_to(self, recipient):
        return [
            parse_message(envelope) for envelope in self.envelopes if recipient in envelope.rcpt_tos
        ]

    async def handle_RCPT(self, server, session, envelope, address, options):
        if address in self.recipient_replies:
            return self.recipient_replies[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):
        if self.data_reply is not None:
            return self.data_reply
        self.envelopes.append(envelope)
        return "250 OK"


def check_login(server, session, envelope, mechanism, login):
    return AuthResult(success=login.password == SMTP_PASSWORD.encode(), handled=False)


def parse_message(envelope):
    return message_from_bytes(envelope.content, policy=policy.default)

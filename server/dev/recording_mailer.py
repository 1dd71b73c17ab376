"""A stand-in for SMTP: messages are files that the worker writes and the API reads."""

import time
from datetime import datetime
from email.message import EmailMessage
from pathlib import Path
from uuid import uuid4

from asfound.clock import get_current_time
from asfound.errors import NotFoundError
from asfound.integrations.mail import (
    PermanentMailError,
    add_transport_headers,
    create_sender_message_id,
)
from asfound.schemas import ApiModel

SENDER = "Asfound <reports@example.com>"
BOUNCING_ADDRESS_PREFIX = "bounce"


class MailSummary(ApiModel):
    id: str
    to: str
    subject: str
    text: str
    received_at: datetime
    attachment_names: list[str]


class RecordingMailer:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        directory.mkdir(parents=True, exist_ok=True)

    def create_message_id(self) -> str:
        return create_sender_message_id(SENDER)

    def send_message(self, message: EmailMessage, recipient: str) -> None:
        if recipient.startswith(BOUNCING_ADDRESS_PREFIX):
            raise PermanentMailError("SMTP reply 550: no such mailbox")
        text_part = message.get_body(("plain",))
        summary = MailSummary(
            id=f"{time.time_ns()}-{uuid4().hex[:8]}",
            to=recipient,
            subject=str(message["Subject"]),
            text=text_part.get_content() if text_part else "",
            received_at=get_current_time(),
            attachment_names=[part.get_filename("") for part in message.iter_attachments()],
        )
        path = self._directory / summary.id
        complete_message = add_transport_headers(message, sender=SENDER, recipient=recipient)
        path.with_suffix(".eml").write_bytes(complete_message.as_bytes())
        # The rename is atomic, so list_mails never reads a partial summary.
        path.write_text(summary.model_dump_json(), encoding="utf-8")
        path.rename(path.with_suffix(".json"))

    def list_mails(self, recipient: str = "") -> list[MailSummary]:
        """Return the mail to `recipient`, or all mail if it is empty, newest first."""
        paths = sorted(self._directory.glob("*.json"), reverse=True)
        summaries = [MailSummary.model_validate_json(path.read_bytes()) for path in paths]
        return [summary for summary in summaries if recipient in ("", summary.to)]

    def read_raw_message(self, mail_id: str) -> bytes:
        try:
            return (self._directory / f"{mail_id}.eml").read_bytes()
        except FileNotFoundError as error:
            raise NotFoundError(f"no message with mail_id={mail_id}") from error

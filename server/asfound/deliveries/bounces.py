"""Bounces that arrive after the relay accepted a message, as RFC 3464 delivery status reports."""

import re
from email import message_from_bytes
from email.message import Message

from sqlalchemy import select
from sqlalchemy.orm import Session

from asfound.deliveries.status import derive_final_status, has_queued_delivery
from asfound.models.delivery import Delivery, DeliveryState
from asfound.models.report import Report

MESSAGE_ID_PATTERN = re.compile(r"<[!-~]+?>")


def parse_bounced_message_id(raw_message: bytes) -> str | None:
    """Return the Message-ID that `raw_message` reports as failed; None for any other message."""
    parts = list(message_from_bytes(raw_message).walk())
    if not any(_is_failure_status(part) for part in parts):
        return None
    for part in parts:
        if match := MESSAGE_ID_PATTERN.search(str(_parse_returned_headers(part)["Message-ID"])):
            return match[0]
    return None


def record_bounce(db_session: Session, message_id: str) -> Report | None:
    """Mark the delivery of `message_id` as bounced. Return its report, if there is one."""
    report_id = db_session.scalar(select(Delivery.report_id).filter_by(message_id=message_id))
    if report_id is None:
        return None
    report = db_session.get_one(Report, report_id, with_for_update=True)
    for delivery in report.deliveries:
        if delivery.message_id == message_id:
            delivery.state = DeliveryState.BOUNCED
    if not has_queued_delivery(report):
        derive_final_status(report)
    return report


def _is_failure_status(part: Message) -> bool:
    # The parser exposes each block of a delivery status as a nested message.
    return part.get_content_type() == "message/delivery-status" and any(
        str(block["Action"]).strip().lower().startswith("failed") for block in part.walk()
    )


def _parse_returned_headers(part: Message) -> Message:
    """A report returns the original message whole, or only its headers."""
    payload = part.get_payload() if part.is_multipart() else part.get_payload(decode=True)
    match part.get_content_type(), payload:
        case "message/rfc822", [Message() as original_message]:
            return original_message
        case "text/rfc822-headers", bytes(header_bytes):
            return message_from_bytes(header_bytes)
    return Message()

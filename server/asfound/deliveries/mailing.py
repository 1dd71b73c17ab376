"""The steps of one delivery attempt. Each commits, so the next attempt resumes after it."""

import logging
from hashlib import sha256

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from asfound.clock import get_current_time
from asfound.deliveries.attempts import Claim, renew_claim
from asfound.emails.report import build_report_message
from asfound.integrations.mail import Mailer, PermanentMailError, TemporaryMailError
from asfound.integrations.storage import Storage, StorageError
from asfound.media.keys import get_pdf_key
from asfound.models.delivery import Delivery, DeliveryKind, DeliveryState
from asfound.models.report import Report
from asfound.pdf.document import ReportDocument
from asfound.pdf.render import render_report_pdf
from asfound.reports.document import load_report_document
from asfound.schemas import normalize_email
from asfound.services import ServerServices

logger = logging.getLogger(__name__)


def mail_report(
    services: ServerServices, db_session: Session, report: Report, claim: Claim
) -> None:
    document = load_report_document(db_session, report)
    if report.pdf_sha256:
        pdf_bytes = _load_pdf(services.storage, report)
    else:
        pdf_bytes = render_report_pdf(document, services.storage.get_file)
        # A worker that lost its claim while rendering must not replace the PDF that was mailed.
        renew_claim(db_session, claim)
        db_session.commit()
        _store_pdf(services.storage, report, pdf_bytes)
        db_session.commit()

    queued_messages = db_session.execute(
        select(Delivery.email, Delivery.message_id)
        .where(Delivery.report_id == report.id, Delivery.state == DeliveryState.QUEUED)
        .order_by(Delivery.kind != DeliveryKind.CLIENT, Delivery.kind)
    ).all()
    for email, message_id in queued_messages:
        renew_claim(db_session, claim)
        db_session.commit()
        state = _send_message(services.mailer, document, pdf_bytes, email, message_id)
        # Matches no row if an address correction or a bounce report was committed meanwhile.
        db_session.execute(
            update(Delivery)
            .filter_by(message_id=message_id, state=DeliveryState.QUEUED)
            .values(state=state, attempt_at=get_current_time())
        )
        db_session.commit()


def _store_pdf(storage: Storage, report: Report, pdf_bytes: bytes) -> None:
    storage.put_file(get_pdf_key(report.id), pdf_bytes, content_type="application/pdf")
    report.pdf_sha256 = sha256(pdf_bytes).hexdigest()
    report.previews_due_at = get_current_time()


def _load_pdf(storage: Storage, report: Report) -> bytes:
    pdf_bytes = storage.get_file(get_pdf_key(report.id))
    if sha256(pdf_bytes).hexdigest() != report.pdf_sha256:
        raise StorageError(f"stored PDF of report_id={report.id} does not match pdf_sha256")
    return pdf_bytes


def _send_message(
    mailer: Mailer, document: ReportDocument, pdf_bytes: bytes, email: str, message_id: str
) -> DeliveryState:
    try:
        recipient = normalize_email(email)
    except ValueError:
        return DeliveryState.BOUNCED
    message = build_report_message(
        document, pdf_bytes=pdf_bytes, recipient=recipient, message_id=message_id
    )
    try:
        mailer.send_message(message, recipient)
    except PermanentMailError as error:
        logger.info("message_id=%s bounced: %s", message_id, error)
        return DeliveryState.BOUNCED
    except TemporaryMailError as error:
        logger.warning("message_id=%s stays queued: %s", message_id, error)
        return DeliveryState.QUEUED
    return DeliveryState.SENT

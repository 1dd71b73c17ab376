"""The first send of a report, and Resend."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from asfound.billing.credits import consume_credit
from asfound.billing.errors import InsufficientCreditsError
from asfound.clock import get_current_time
from asfound.deliveries.recipients import (
    is_author_active,
    queue_all_recipients,
    replace_client_delivery,
)
from asfound.deliveries.schemas import SendReportRequest
from asfound.deliveries.status import has_queued_delivery, mark_failed, mark_sending
from asfound.errors import ApiError, ErrorCode
from asfound.integrations.mail import Mailer
from asfound.limits import MAX_ADDRESS_CORRECTIONS_PER_REPORT, RESENDS_PER_REPORT
from asfound.models.delivery import SendRequest
from asfound.models.report import Report
from asfound.models.report_enums import FailureReason
from asfound.models.workspace import Workspace
from asfound.rate_limiting import consume_rate_limit
from asfound.workspaces.service import lock_workspace


class CorrectionLimitError(ApiError):
    status_code = 429
    code = ErrorCode.CORRECTION_LIMIT_REACHED

    def __init__(self) -> None:
        super().__init__(
            f"MAX_ADDRESS_CORRECTIONS_PER_REPORT ({MAX_ADDRESS_CORRECTIONS_PER_REPORT}) exceeded",
            limit=MAX_ADDRESS_CORRECTIONS_PER_REPORT,
        )


def queue_report(
    db_session: Session,
    mailer: Mailer,
    report: Report,
    request: SendReportRequest,
    *,
    sender_id: UUID,
) -> None:
    """Charge `report` once and queue its deliveries. A repeated idempotency key does nothing.

    Without a credit, marks the report failed and raises InsufficientCreditsError.
    """
    workspace = lock_workspace(db_session, report.workspace_id)
    db_session.refresh(report, with_for_update=True)
    if db_session.get(SendRequest, (report.id, request.idempotency_key)):
        return
    _charge_report(db_session, workspace, report, sender_id)

    earlier_corrections = _list_corrections(db_session, report.id)
    client_email = earlier_corrections[-1] if earlier_corrections else report.client_email
    correction = request.client_email if request.client_email != client_email else None
    if correction and len(earlier_corrections) >= MAX_ADDRESS_CORRECTIONS_PER_REPORT:
        raise CorrectionLimitError
    db_session.add(
        SendRequest(
            report_id=report.id,
            idempotency_key=request.idempotency_key,
            corrected_client_email=correction,
        )
    )
    if _is_attempt_pending(report) and not correction:
        # The pending attempt serves this request, so only the retry schedule restarts.
        mark_sending(report)
        return

    is_resend = bool(report.deliveries)
    if is_resend:
        consume_rate_limit(db_session, RESENDS_PER_REPORT, subject=report.id)
    if is_resend and correction:
        replace_client_delivery(mailer, report, workspace=workspace, client_email=correction)
    # An unfinished send is resumed instead, so that nobody who has the report gets it again.
    elif not has_queued_delivery(report):
        queue_all_recipients(
            db_session, mailer, report, workspace=workspace, client_email=correction or client_email
        )
    mark_sending(report)


def _charge_report(
    db_session: Session, workspace: Workspace, report: Report, sender_id: UUID
) -> None:
    # An author who has left holds no seat, so the seat of the manager who sends applies.
    active_author_id = report.author_id if is_author_active(db_session, report) else None
    try:
        consume_credit(
            db_session,
            workspace=workspace,
            author_id=active_author_id or sender_id,
            report_id=report.id,
            signed_at=report.signed_at,
            received_at=report.received_at,
        )
    except InsufficientCreditsError:
        mark_failed(report, FailureReason.INSUFFICIENT_CREDITS)
        raise


def _list_corrections(db_session: Session, report_id: UUID) -> list[str]:
    emails = db_session.scalars(
        select(SendRequest.corrected_client_email)
        .where(SendRequest.report_id == report_id)
        .order_by(SendRequest.created_at)
    )
    return [email for email in emails if email]


def _is_attempt_pending(report: Report) -> bool:
    """Whether an attempt is running or due, as opposed to finished or waiting for a retry."""
    is_due = report.next_attempt_at is not None and report.next_attempt_at <= get_current_time()
    return is_due or report.claim_id is not None

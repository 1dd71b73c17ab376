from uuid import UUID

from fastapi import APIRouter

from asfound.auth.dependencies import CurrentUser
from asfound.billing.errors import InsufficientCreditsError
from asfound.deliveries.schemas import DeliveryResponse, SendReportRequest
from asfound.deliveries.service import queue_report
from asfound.dependencies import DbSession, Services
from asfound.integrations.task_queue import TaskName
from asfound.reports.visibility import get_visible_report
from asfound.workspaces.dependencies import CurrentMembership

router = APIRouter(tags=["deliveries"])


@router.post("/reports/{report_id}/send", status_code=202)
def send_report(
    report_id: UUID,
    request: SendReportRequest,
    user: CurrentUser,
    membership: CurrentMembership,
    db_session: DbSession,
    services: Services,
) -> None:
    """Queue the PDF and the e-mails. A new `idempotencyKey` is a Resend, which costs no credit."""
    report = get_visible_report(db_session, membership, report_id)
    try:
        queue_report(db_session, services.mailer, report, request, sender_id=user.id)
    except InsufficientCreditsError:
        # Stores the report's `failed` status.
        db_session.commit()
        services.event_publisher.publish_reports_changed(report.workspace_id)
        raise
    db_session.commit()
    services.task_queue.enqueue_task(TaskName.DELIVER_REPORT, report_id=report.id)
    services.event_publisher.publish_reports_changed(report.workspace_id)


@router.get("/reports/{report_id}/deliveries")
def list_deliveries(
    report_id: UUID, membership: CurrentMembership, db_session: DbSession
) -> list[DeliveryResponse]:
    report = get_visible_report(db_session, membership, report_id)
    return [DeliveryResponse.model_validate(delivery) for delivery in report.deliveries]

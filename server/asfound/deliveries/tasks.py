import logging
from datetime import timedelta
from uuid import UUID

from asfound.deliveries.attempts import (
    claim_report,
    list_due_report_ids,
    release_abandoned_last_claims,
    release_claim,
)
from asfound.deliveries.bounces import parse_bounced_message_id, record_bounce
from asfound.deliveries.mailing import mail_report
from asfound.integrations.task_queue import TaskName
from asfound.models.report import Report
from asfound.reports.previews import claim_previews, list_due_preview_ids, store_previews
from asfound.services import ServerServices

logger = logging.getLogger(__name__)

# Celery keeps a delayed task in a worker's memory. requeue_stalled_reports starts later retries.
MAX_ENQUEUE_DELAY = timedelta(minutes=1)


def deliver_report(services: ServerServices, *, report_id: UUID) -> None:
    """Make one attempt if one is due, so enqueuing this task twice is harmless."""
    with services.session_factory() as db_session:
        claim = claim_report(db_session, report_id)
        if claim is None:
            return
        report = db_session.get_one(Report, report_id)
        workspace_id = report.workspace_id
        db_session.commit()
        try:
            mail_report(services, db_session, report, claim)
        except Exception:
            logger.exception("delivery attempt failed for report_id=%s", report_id)
            db_session.rollback()
        retry_delay = release_claim(db_session, claim)
        db_session.commit()

    services.event_publisher.publish_reports_changed(workspace_id)
    if retry_delay and retry_delay <= MAX_ENQUEUE_DELAY:
        services.task_queue.enqueue_task(
            TaskName.DELIVER_REPORT, delay_seconds=retry_delay.total_seconds(), report_id=report_id
        )
    services.task_queue.enqueue_task(TaskName.RENDER_REPORT_PREVIEWS, report_id=report_id)


def render_report_previews(services: ServerServices, *, report_id: UUID) -> None:
    with services.session_factory() as db_session:
        report = claim_previews(db_session, report_id)
        if report is None:
            return
        db_session.commit()
        store_previews(services.storage, report)
        db_session.commit()
    services.event_publisher.publish_reports_changed(report.workspace_id)


def requeue_stalled_reports(services: ServerServices) -> None:
    """Enqueue the work that MySQL lists as due: later retries, and tasks that were lost."""
    with services.session_factory() as db_session:
        ended_reports = release_abandoned_last_claims(db_session)
        db_session.commit()
        due_report_ids = list_due_report_ids(db_session)
        due_preview_ids = list_due_preview_ids(db_session)

    for report in ended_reports:
        services.event_publisher.publish_reports_changed(report.workspace_id)
    for report_id in due_report_ids:
        services.task_queue.enqueue_task(TaskName.DELIVER_REPORT, report_id=report_id)
    for report_id in due_preview_ids:
        services.task_queue.enqueue_task(TaskName.RENDER_REPORT_PREVIEWS, report_id=report_id)


def process_bounces(services: ServerServices) -> None:
    for raw_message in services.bounce_mailbox.read_new_messages():
        message_id = parse_bounced_message_id(raw_message)
        if message_id is None:
            continue
        with services.session_factory() as db_session:
            report = record_bounce(db_session, message_id)
            db_session.commit()
        if report is not None:
            services.event_publisher.publish_reports_changed(report.workspace_id)

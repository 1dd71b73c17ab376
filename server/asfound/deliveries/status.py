"""Status transitions of a report. The caller holds the report's row lock."""

from asfound.clock import get_current_time
from asfound.models.delivery import DeliveryState
from asfound.models.report import Report
from asfound.models.report_enums import FailureReason, ReportStatus


def has_queued_delivery(report: Report) -> bool:
    return any(delivery.state == DeliveryState.QUEUED for delivery in report.deliveries)


def mark_sending(report: Report) -> None:
    report.status = ReportStatus.SENDING
    report.failure_reason = None
    if report.claim_id is None:
        report.attempt_count = 0
        report.next_attempt_at = get_current_time()
    else:
        # The running attempt becomes the first one, and its worker schedules the second.
        report.attempt_count = 1


def mark_failed(report: Report, failure_reason: FailureReason) -> None:
    _end_sending(report, ReportStatus.FAILED, failure_reason)


def derive_final_status(report: Report) -> None:
    """Set the status of a report that has no queued delivery."""
    if any(delivery.state == DeliveryState.SENT for delivery in report.deliveries):
        _end_sending(report, ReportStatus.SENT, None)
    else:
        mark_failed(report, FailureReason.ALL_BOUNCED)


def _end_sending(
    report: Report, status: ReportStatus, failure_reason: FailureReason | None
) -> None:
    report.status = status
    report.failure_reason = failure_reason
    report.next_attempt_at = None
    report.claim_id = None

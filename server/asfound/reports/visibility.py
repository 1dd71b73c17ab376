from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from asfound.errors import NotFoundError
from asfound.models.membership import Membership
from asfound.models.report import Report


class ReportNotFoundError(NotFoundError):
    def __init__(self, report_id: UUID) -> None:
        super().__init__(f"report_id={report_id} not found", report_id=report_id)


def select_visible_reports(membership: Membership) -> Select[Report]:
    return select(Report).where(Report.is_visible_to(membership))


def find_visible_report(
    db_session: Session, membership: Membership, report_id: UUID
) -> Report | None:
    return db_session.scalar(select_visible_reports(membership).where(Report.id == report_id))


def get_visible_report(db_session: Session, membership: Membership, report_id: UUID) -> Report:
    report = find_visible_report(db_session, membership, report_id)
    if report is None:
        raise ReportNotFoundError(report_id)
    return report

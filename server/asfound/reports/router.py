from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from asfound.auth.dependencies import CurrentUser
from asfound.dependencies import DbSession, Services
from asfound.media.schemas import MediaLink
from asfound.reports.detail import get_report_detail
from asfound.reports.history import get_report_page, list_report_authors
from asfound.reports.history_schemas import ReportPageQuery
from asfound.reports.media_access import create_authorized_link
from asfound.reports.schemas import ReportAuthor, ReportDetail, ReportPage, ReportReceipt
from asfound.reports.service import store_report
from asfound.reports.submission_schemas import ReportSubmission
from asfound.workspaces.dependencies import CurrentMembership

router = APIRouter(tags=["reports"])


@router.put("/reports/{report_id}")
def submit_report(
    report_id: UUID,
    submission: ReportSubmission,
    user: CurrentUser,
    membership: CurrentMembership,
    db_session: DbSession,
    services: Services,
) -> ReportReceipt:
    """Store a signed report. The same content again succeeds; other content is refused."""
    report = store_report(
        db_session, membership=membership, author=user, report_id=report_id, submission=submission
    )
    db_session.commit()
    services.event_publisher.publish_reports_changed(membership.workspace_id)
    return ReportReceipt.model_validate(report)


@router.get("/reports")
def list_reports(
    query: Annotated[ReportPageQuery, Query()],
    membership: CurrentMembership,
    db_session: DbSession,
    services: Services,
) -> ReportPage:
    """Return a page of reports, newest first. `status=sending` includes `signed` reports."""
    return get_report_page(db_session, services.storage, membership, query)


@router.get("/report-authors")
def list_authors(membership: CurrentMembership, db_session: DbSession) -> list[ReportAuthor]:
    """Return the authors of the reports that the caller may see, removed members included."""
    return list_report_authors(db_session, membership)


@router.get("/reports/{report_id}")
def get_report(
    report_id: UUID, membership: CurrentMembership, db_session: DbSession, services: Services
) -> ReportDetail:
    return get_report_detail(db_session, services.storage, membership, report_id)


@router.get("/media/{key}/link")
def get_media_link(
    key: str, membership: CurrentMembership, db_session: DbSession, services: Services
) -> MediaLink:
    return create_authorized_link(db_session, services.storage, membership, key)

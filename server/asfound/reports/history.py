"""History pages. Each is one query that reads an index in page order from the cursor on."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, select
from sqlalchemy.orm import Session

from asfound.integrations.storage import Storage
from asfound.media.links import create_media_link
from asfound.models.delivery import Delivery, DeliveryState
from asfound.models.membership import Membership
from asfound.models.report import Report
from asfound.models.report_enums import ReportStatus
from asfound.models.user import User
from asfound.reports.history_schemas import (
    PageCursor,
    ReportPageQuery,
    decode_cursor,
    encode_cursor,
)
from asfound.reports.schemas import ReportAuthor, ReportPage, ReportSummary
from asfound.reports.search import split_search_terms

HAS_BOUNCED_DELIVERY = exists().where(
    Delivery.report_id == Report.id, Delivery.state == DeliveryState.BOUNCED
)


def get_report_page(
    db_session: Session, storage: Storage, membership: Membership, query: ReportPageQuery
) -> ReportPage:
    page_ids = _select_page_ids(membership, query).subquery()
    rows = db_session.execute(
        select(Report, HAS_BOUNCED_DELIVERY)
        .join(page_ids, page_ids.c.id == Report.id)
        .order_by(page_ids.c.signed_at.desc(), page_ids.c.id.desc())
    ).all()
    items = [
        _build_summary(storage, report, has_bounced_delivery=has_bounced_delivery)
        for report, has_bounced_delivery in rows[: query.limit]
    ]
    has_next_page = len(rows) > query.limit
    next_cursor = encode_cursor(PageCursor.model_validate(items[-1])) if has_next_page else None
    return ReportPage(items=items, next_cursor=next_cursor)


def list_report_authors(db_session: Session, membership: Membership) -> list[ReportAuthor]:
    # As a query of its own, this reads one index entry per author instead of one per report.
    author_ids = db_session.scalars(
        select(Report.author_id)
        .where(Report.is_visible_to(membership))
        .group_by(Report.workspace_id, Report.author_id)
    ).all()
    users = db_session.scalars(
        select(User)
        .where(User.id.in_(author_ids), User.deleted_at.is_(None))
        .order_by(User.display_name, User.email)
    )
    return [ReportAuthor(id=user.id, name=user.display_name or user.email) for user in users]


def _select_page_ids(membership: Membership, query: ReportPageQuery) -> Select[datetime, UUID]:
    """Selects only indexed columns, so that no row is read for a report that does not match."""
    page_ids_query = (
        select(Report.signed_at, Report.id)
        .where(Report.is_visible_to(membership), *_build_conditions(query))
        .order_by(Report.signed_at.desc(), Report.id.desc())
        .limit(query.limit + 1)
    )
    if query.search:
        # The optimizer expects early matches, and picks a filter's index that lacks search_text.
        return page_ids_query.with_hint(Report, "FORCE INDEX (ix_reports_history)")
    return page_ids_query


def _build_conditions(query: ReportPageQuery) -> list[ColumnElement[bool]]:
    conditions = [
        Report.search_text.contains(term, autoescape=True)
        for term in split_search_terms(query.search)
    ]
    if query.type:
        conditions.append(Report.type == query.type)
    if query.status == ReportStatus.SIGNED:
        conditions += [Report.history_status == ReportStatus.SENDING, Report.status == query.status]
    elif query.status:
        conditions.append(Report.history_status == query.status)
    if query.author_id:
        conditions.append(Report.author_id == query.author_id)
    if query.client_id:
        conditions.append(Report.client_id == query.client_id)
    if query.cursor:
        cursor = decode_cursor(query.cursor)
        # MySQL does not turn the row comparison (signed_at, id) < (a, b) into an index range.
        conditions.append(
            (Report.signed_at < cursor.signed_at)
            | ((Report.signed_at == cursor.signed_at) & (Report.id < cursor.id))
        )
    return conditions


def _build_summary(
    storage: Storage, report: Report, *, has_bounced_delivery: bool
) -> ReportSummary:
    thumbnail_key = report.thumbnail_key
    return ReportSummary(
        id=report.id,
        type=report.type,
        direction=report.direction,
        subject=report.subject,
        signed_at=report.signed_at,
        status=report.status,
        failure_reason=report.failure_reason,
        client_id=report.client_id,
        client_name=report.client_name,
        author_id=report.author_id,
        author_name=report.author_name,
        linked_report_id=report.linked_report_id,
        has_bounced_delivery=has_bounced_delivery,
        thumbnail=create_media_link(storage, thumbnail_key) if thumbnail_key else None,
    )

"""Page images of a report's PDF. `previews_due_at` is set for as long as they are missing."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from asfound.clock import get_current_time
from asfound.integrations.storage import Storage
from asfound.media.keys import get_pdf_key, list_preview_keys
from asfound.models.report import Report
from asfound.pdf.previews import render_preview_pages

MIN_PREVIEW_RETRY_DELAY = timedelta(minutes=3)
MAX_PREVIEW_RETRY_DELAY = timedelta(days=1)


def list_due_preview_ids(db_session: Session) -> list[UUID]:
    query = select(Report.id).where(Report.previews_due_at <= get_current_time())
    return list(db_session.scalars(query))


def claim_previews(db_session: Session, report_id: UUID) -> Report | None:
    """Return the report if its previews are due, and postpone them for other workers."""
    current_time = get_current_time()
    report = db_session.scalar(
        select(Report)
        .where(Report.id == report_id, Report.previews_due_at <= current_time)
        .with_for_update()
    )
    if report is not None:
        # A delay proportional to the report's age is an exponential backoff without a counter.
        retry_delay = max((current_time - report.received_at) / 2, MIN_PREVIEW_RETRY_DELAY)
        report.previews_due_at = current_time + min(retry_delay, MAX_PREVIEW_RETRY_DELAY)
    return report


def store_previews(storage: Storage, report: Report) -> None:
    preview = render_preview_pages(storage.get_file(get_pdf_key(report.id)))
    keys = list_preview_keys(report.id, len(preview.pages))
    for key, jpeg_bytes in zip(keys, preview.pages, strict=True):
        storage.put_file(key, jpeg_bytes, content_type="image/jpeg")
    report.page_count = preview.page_count
    report.preview_page_count = len(preview.pages)
    report.previews_due_at = None

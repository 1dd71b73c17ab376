from sqlalchemy.orm import Session

from asfound.errors import NotFoundError
from asfound.integrations.storage import Storage
from asfound.media.keys import (
    MediaKind,
    MediaOwner,
    get_pdf_key,
    list_preview_keys,
    list_upload_keys,
    parse_media_key,
)
from asfound.media.links import create_media_link
from asfound.media.schemas import MediaLink
from asfound.models.membership import Membership
from asfound.models.photo import Photo, PhotoUpload
from asfound.models.report import Report
from asfound.pdf.naming import build_pdf_file_name
from asfound.reports.visibility import find_visible_report, select_visible_reports


def create_authorized_link(
    db_session: Session, storage: Storage, membership: Membership, key: str
) -> MediaLink:
    """Sign a link to the workspace's logo, a visible photo, or a visible report's PDF or page."""
    match parse_media_key(key):
        case MediaOwner(MediaKind.LOGO) if key == membership.workspace.logo_key:
            return create_media_link(storage, key)
        case MediaOwner(MediaKind.PHOTO, upload_id) if key in list_upload_keys(upload_id):
            upload = db_session.get(PhotoUpload, upload_id)
            if upload and _is_upload_visible(db_session, membership, upload):
                return create_media_link(storage, key)
        case MediaOwner(MediaKind.REPORT, report_id):
            report = find_visible_report(db_session, membership, report_id)
            if report and key == find_pdf_key(report):
                return create_media_link(storage, key, download_file_name=get_pdf_file_name(report))
            if report and key in list_preview_keys(report.id, report.preview_page_count):
                return create_media_link(storage, key)
    raise NotFoundError("media key not found")


def find_pdf_key(report: Report) -> str | None:
    return get_pdf_key(report.id) if report.pdf_sha256 else None


def get_pdf_file_name(report: Report) -> str:
    return build_pdf_file_name(
        subject=report.subject,
        signed_at=report.signed_at,
        time_zone=report.time_zone,
        language=report.language,
    )


def _is_upload_visible(db_session: Session, membership: Membership, upload: PhotoUpload) -> bool:
    """A photo belongs to its uploader until a report attaches it."""
    if not upload.is_attached:
        return upload.uploader_id == membership.user_id
    report = db_session.scalar(
        select_visible_reports(membership)
        .join(Photo, Photo.report_id == Report.id)
        .where(Photo.upload_id == upload.id)
    )
    return report is not None

from uuid import UUID

from sqlalchemy.orm import Session

from asfound.integrations.storage import Storage
from asfound.media.keys import get_original_key, get_rendition_key, list_preview_keys
from asfound.media.links import create_media_link
from asfound.media.renditions import RenditionSize
from asfound.models.membership import Membership
from asfound.models.photo import Photo
from asfound.models.report import Report
from asfound.models.zone import Zone
from asfound.pdf.naming import format_report_reference
from asfound.reports.media_access import find_pdf_key, get_pdf_file_name
from asfound.reports.schemas import PhotoDetail, ReportClient, ReportDetail, ReportLink, ZoneDetail
from asfound.reports.submission_schemas import DamageMarker, ReportField
from asfound.reports.visibility import (
    find_visible_report,
    get_visible_report,
    select_visible_reports,
)


def get_report_detail(
    db_session: Session, storage: Storage, membership: Membership, report_id: UUID
) -> ReportDetail:
    report = get_visible_report(db_session, membership, report_id)
    linked_report = report.linked_report_id and find_visible_report(
        db_session, membership, report.linked_report_id
    )
    follow_up_reports = db_session.scalars(
        select_visible_reports(membership)
        .where(Report.linked_report_id == report.id)
        .order_by(Report.received_at)
    ).all()
    preview_keys = list_preview_keys(report.id, report.preview_page_count)
    return ReportDetail(
        id=report.id,
        reference=format_report_reference(report.id),
        type=report.type,
        direction=report.direction,
        status=report.status,
        failure_reason=report.failure_reason,
        subject=report.subject,
        language=report.language,
        time_zone=report.time_zone,
        client=ReportClient(
            id=report.client_id,
            name=report.client_name,
            email=report.client_email,
            phone=report.client_phone,
        ),
        author_id=report.author_id,
        author_name=report.author_name,
        signer_name=report.signer_name,
        general_comment=report.general_comment,
        report_fields=[ReportField(**field) for field in report.report_fields],
        created_at=report.created_at,
        signed_at=report.signed_at,
        received_at=report.received_at,
        pdf_key=find_pdf_key(report),
        pdf_file_name=get_pdf_file_name(report),
        pdf_sha256=report.pdf_sha256,
        page_count=report.page_count,
        preview_pages=[create_media_link(storage, key) for key in preview_keys],
        linked_report_id=report.linked_report_id,
        linked_report=ReportLink.model_validate(linked_report) if linked_report else None,
        follow_up_reports=[ReportLink.model_validate(follow_up) for follow_up in follow_up_reports],
        zones=[_build_zone_detail(storage, zone) for zone in report.zones],
    )


def _build_zone_detail(storage: Storage, zone: Zone) -> ZoneDetail:
    return ZoneDetail(
        id=zone.id,
        name=zone.name,
        note=zone.note,
        condition=zone.condition,
        linked_zone_id=zone.linked_zone_id,
        photos=[_build_photo_detail(storage, photo) for photo in zone.photos],
    )


def _build_photo_detail(storage: Storage, photo: Photo) -> PhotoDetail:
    upload = photo.upload
    original_key = get_original_key(upload.id)
    return PhotoDetail(
        id=photo.id,
        taken_at=photo.taken_at,
        capture_source=photo.capture_source,
        width=upload.width,
        height=upload.height,
        damage_markers=[DamageMarker(**marker) for marker in photo.damage_markers],
        remote_key=original_key,
        thumbnail=create_media_link(storage, get_rendition_key(upload.id, RenditionSize.SMALL)),
        preview=create_media_link(storage, get_rendition_key(upload.id, RenditionSize.LARGE)),
        original=create_media_link(storage, original_key),
    )

"""Converts a stored report to the input of the PDF renderer."""

from sqlalchemy.orm import Session

from asfound.media.keys import get_rendition_key
from asfound.media.renditions import RenditionSize
from asfound.models.photo import Photo
from asfound.models.report import Report, StoredSignature
from asfound.pdf.document import (
    DocumentField,
    DocumentPhoto,
    DocumentSignature,
    DocumentZone,
    LinkedReport,
    Point,
    ReportDocument,
    StoredRendition,
)


def load_report_document(db_session: Session, report: Report) -> ReportDocument:
    author_signature = report.author_signature
    return ReportDocument(
        id=report.id,
        type=report.type,
        direction=report.direction,
        subject=report.subject,
        language=report.language,
        time_zone=report.time_zone,
        company_name=report.company_name,
        company_address=report.company_address,
        logo_key=report.logo_key,
        client_name=report.client_name,
        client_email=report.client_email,
        client_phone=report.client_phone or "",
        author_name=report.author_name,
        author_email=report.author_email,
        report_fields=_build_fields(report),
        zones=_build_zones(report),
        general_comment=report.general_comment,
        signer_name=report.signer_name,
        signature=_build_signature(report.signature),
        author_signature=_build_signature(author_signature) if author_signature else None,
        signed_at=report.signed_at,
        received_at=report.received_at,
        linked_report=_load_linked_report(db_session, report),
    )


def _load_linked_report(db_session: Session, report: Report) -> LinkedReport | None:
    if report.linked_report_id is None:
        return None
    linked_report = db_session.get_one(Report, report.linked_report_id)
    return LinkedReport(
        id=linked_report.id,
        signed_at=linked_report.signed_at,
        report_fields=_build_fields(linked_report),
        zones=_build_zones(linked_report),
    )


def _build_fields(report: Report) -> tuple[DocumentField, ...]:
    return tuple(DocumentField(**field) for field in report.report_fields)


def _build_zones(report: Report) -> tuple[DocumentZone, ...]:
    return tuple(
        DocumentZone(
            id=zone.id,
            name=zone.name,
            note=zone.note,
            condition=zone.condition,
            linked_zone_id=zone.linked_zone_id,
            photos=tuple(_build_photo(photo) for photo in zone.photos),
        )
        for zone in report.zones
    )


def _build_photo(photo: Photo) -> DocumentPhoto:
    upload = photo.upload
    return DocumentPhoto(
        width=upload.width,
        height=upload.height,
        taken_at=photo.taken_at,
        capture_source=photo.capture_source,
        damage_markers=tuple(Point(**marker) for marker in photo.damage_markers),
        renditions={
            size: StoredRendition(
                key=get_rendition_key(upload.id, size),
                byte_size=upload.rendition_byte_sizes[size.name],
            )
            for size in RenditionSize
        },
    )


def _build_signature(signature: StoredSignature) -> DocumentSignature:
    return DocumentSignature(
        width=signature["width"],
        height=signature["height"],
        strokes=tuple(tuple(Point(**point) for point in stroke) for stroke in signature["strokes"]),
    )

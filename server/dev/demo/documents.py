"""Turns a demo report into the PDF renderer's input, without a database."""

from collections.abc import Callable
from datetime import datetime, timedelta

from asfound.media.renditions import create_renditions, normalize_logo
from asfound.models.report_enums import CaptureSource
from asfound.pdf.document import (
    DocumentField,
    DocumentPhoto,
    DocumentZone,
    LinkedReport,
    ReportDocument,
    StoredRendition,
)
from dev.demo.definitions import LOGO_PATH, TIME_ZONE, DemoReport, DemoWorkspace
from dev.demo.signatures import draw_signature
from dev.demo.zones import MARKERS_BY_PHOTO_NAME

LOGO_KEY = "logo"


class DemoDocumentBuilder:
    """`images` holds, by key, every image that a built document refers to."""

    def __init__(self, read_photo: Callable[[str], bytes]) -> None:
        self._read_photo = read_photo
        self.images = {LOGO_KEY: normalize_logo(LOGO_PATH.read_bytes())}

    def build_document(self, workspace: DemoWorkspace, report: DemoReport) -> ReportDocument:
        linked_report = report.linked_report
        author_signature = draw_signature(report.author.name)
        return ReportDocument(
            id=report.id,
            type=report.type,
            direction=report.direction,
            subject=report.subject,
            language=report.language,
            time_zone=TIME_ZONE,
            company_name=workspace.name,
            company_address=workspace.address,
            logo_key=LOGO_KEY if workspace.has_logo else None,
            client_name=report.client.name,
            client_email=report.client.email,
            client_phone=report.client.phone or "",
            author_name=report.author.name,
            author_email=report.author.email,
            report_fields=_build_fields(report),
            zones=self._build_zones(report),
            general_comment=report.general_comment,
            signer_name=report.client.name,
            signature=draw_signature(report.client.name),
            author_signature=author_signature if report.has_author_signature else None,
            signed_at=report.signed_at,
            received_at=report.signed_at + timedelta(seconds=1),
            linked_report=self._build_linked_report(linked_report) if linked_report else None,
        )

    def _build_linked_report(self, report: DemoReport) -> LinkedReport:
        return LinkedReport(
            id=report.id,
            signed_at=report.signed_at,
            report_fields=_build_fields(report),
            zones=self._build_zones(report),
        )

    def _build_zones(self, report: DemoReport) -> tuple[DocumentZone, ...]:
        return tuple(
            DocumentZone(
                id=report.get_zone_id(zone),
                name=zone.name,
                note=zone.note,
                condition=zone.condition,
                linked_zone_id=report.get_linked_zone_id(zone),
                photos=tuple(
                    self._build_photo(photo_name, report.get_capture_time(zone))
                    for photo_name in zone.photo_names
                ),
            )
            for zone in report.zones
        )

    def _build_photo(self, photo_name: str, taken_at: datetime) -> DocumentPhoto:
        photo = create_renditions(self._read_photo(photo_name))
        renditions = {}
        for size, jpeg_bytes in photo.renditions.items():
            key = f"{photo_name}-{size}"
            self.images[key] = jpeg_bytes
            renditions[size] = StoredRendition(key=key, byte_size=len(jpeg_bytes))
        return DocumentPhoto(
            width=photo.width,
            height=photo.height,
            taken_at=taken_at,
            capture_source=CaptureSource.CAMERA,
            damage_markers=MARKERS_BY_PHOTO_NAME.get(photo_name, ()),
            renditions=renditions,
        )


def _build_fields(report: DemoReport) -> tuple[DocumentField, ...]:
    return tuple(
        DocumentField(label=label, value=value) for label, value in report.report_fields.items()
    )

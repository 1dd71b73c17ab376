"""Submits a demo report through the API, as the app's upload queue does."""

from datetime import datetime
from uuid import uuid4

from fastapi.testclient import TestClient

from asfound.models.report_enums import CaptureSource
from asfound.reports.submission_schemas import (
    ClientSubmission,
    DamageMarker,
    PhotoSubmission,
    ReportField,
    ReportSubmission,
    Signature,
    ZoneSubmission,
)
from dev.demo.definitions import TIME_ZONE, DemoReport, DemoZone, read_photo
from dev.demo.signatures import draw_signature
from dev.demo.zones import MARKERS_BY_PHOTO_NAME


def submit_report(http_client: TestClient, report: DemoReport) -> None:
    author_signature = Signature.model_validate(draw_signature(report.author.name))
    submission = ReportSubmission(
        type=report.type,
        direction=report.direction,
        linked_report_id=report.linked_report.id if report.linked_report else None,
        subject=report.subject,
        language=report.language,
        time_zone=TIME_ZONE,
        client=ClientSubmission.model_validate(report.client),
        author_name=report.author.name,
        signer_name=report.client.name,
        general_comment=report.general_comment,
        report_fields=[
            ReportField(label=label, value=value) for label, value in report.report_fields.items()
        ],
        created_at=report.get_capture_time(report.zones[0]),
        signed_at=report.signed_at,
        signature=Signature.model_validate(draw_signature(report.client.name)),
        author_signature=author_signature if report.has_author_signature else None,
        zones=[_upload_zone(http_client, report, zone) for zone in report.zones],
    )
    path = f"/reports/{report.id}"
    http_client.put(path, json=submission.model_dump(mode="json")).raise_for_status()
    http_client.post(f"{path}/send", json={"idempotencyKey": str(uuid4())}).raise_for_status()


def _upload_zone(http_client: TestClient, report: DemoReport, zone: DemoZone) -> ZoneSubmission:
    taken_at = report.get_capture_time(zone)
    return ZoneSubmission(
        id=report.get_zone_id(zone),
        name=zone.name,
        note=zone.note,
        condition=zone.condition,
        linked_zone_id=report.get_linked_zone_id(zone),
        photos=[_upload_photo(http_client, name, taken_at) for name in zone.photo_names],
    )


def _upload_photo(http_client: TestClient, photo_name: str, taken_at: datetime) -> PhotoSubmission:
    photo_id = uuid4()
    files = {"file": ("photo.jpg", read_photo(photo_name), "image/jpeg")}
    http_client.post("/photos", data={"id": str(photo_id)}, files=files).raise_for_status()
    markers = MARKERS_BY_PHOTO_NAME.get(photo_name, ())
    return PhotoSubmission(
        id=photo_id,
        taken_at=taken_at,
        capture_source=CaptureSource.CAMERA,
        damage_markers=[DamageMarker.model_validate(marker) for marker in markers],
    )

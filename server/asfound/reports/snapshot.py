"""Turns a submission into rows that depend on nothing that can be edited later."""

from collections.abc import Mapping
from uuid import UUID
from zoneinfo import available_timezones

from asfound.media.keys import get_rendition_key
from asfound.media.renditions import RenditionSize
from asfound.models.photo import Photo
from asfound.models.report import Report
from asfound.models.user import User
from asfound.models.workspace import Workspace
from asfound.models.zone import Zone
from asfound.reports.search import build_search_text
from asfound.reports.signing import has_signature_line
from asfound.reports.submission_schemas import ReportSubmission, Signature, ZoneSubmission

KNOWN_TIME_ZONES = available_timezones()


def build_report(
    submission: ReportSubmission,
    *,
    report_id: UUID,
    content_sha256: str,
    workspace: Workspace,
    author: User,
    client_id: UUID | None,
    upload_ids: Mapping[UUID, UUID],
) -> Report:
    """`upload_ids` maps each photo id of `submission` to the id of its PhotoUpload."""
    client = submission.client
    thumbnail_keys = (
        get_rendition_key(upload_ids[photo_id], RenditionSize.SMALL)
        for photo_id in submission.photo_ids
    )
    return Report(
        id=report_id,
        workspace_id=workspace.id,
        author_id=author.id,
        client_id=client_id,
        linked_report_id=submission.linked_report_id,
        content_sha256=content_sha256,
        type=submission.type,
        direction=submission.direction,
        subject=submission.subject,
        language=submission.language,
        time_zone=submission.time_zone if submission.time_zone in KNOWN_TIME_ZONES else "UTC",
        company_name=workspace.name,
        company_address=workspace.address,
        logo_key=workspace.logo_key,
        client_name=client.name,
        client_email=client.email,
        client_phone=client.phone,
        author_name=submission.author_name,
        author_email=author.email,
        signer_name=submission.signer_name,
        general_comment=submission.general_comment or "",
        report_fields=[field.model_dump() for field in submission.report_fields],
        signature=_dump_signature(submission.signature),
        author_signature=_dump_signature(submission.author_signature),
        created_at=submission.created_at,
        signed_at=submission.signed_at,
        search_text=build_search_text(client_name=client.name, subject=submission.subject),
        thumbnail_key=next(thumbnail_keys, None),
        zones=[
            _build_zone(zone, position, upload_ids)
            for position, zone in enumerate(submission.zones)
        ],
    )


def _dump_signature(signature: Signature | None) -> dict[str, object] | None:
    return signature.model_dump() if signature and has_signature_line(signature) else None


def _build_zone(zone: ZoneSubmission, position: int, upload_ids: Mapping[UUID, UUID]) -> Zone:
    return Zone(
        id=zone.id,
        position=position,
        name=zone.name,
        note=zone.note,
        condition=zone.condition,
        linked_zone_id=zone.linked_zone_id,
        photos=[
            Photo(
                id=photo.id,
                upload_id=upload_ids[photo.id],
                position=photo_position,
                taken_at=photo.taken_at,
                capture_source=photo.capture_source,
                damage_markers=[marker.model_dump() for marker in photo.damage_markers],
            )
            for photo_position, photo in enumerate(zone.photos)
        ],
    )

from datetime import datetime
from uuid import UUID

from asfound.media.schemas import MediaLink
from asfound.models.report_enums import (
    CaptureSource,
    Condition,
    Direction,
    FailureReason,
    ReportStatus,
    ReportType,
)
from asfound.reports.submission_schemas import DamageMarker, ReportField
from asfound.schemas import ApiModel, Language


class ReportReceipt(ApiModel):
    id: UUID
    status: ReportStatus
    received_at: datetime


class ReportLink(ApiModel):
    id: UUID
    type: ReportType
    direction: Direction | None
    subject: str
    signed_at: datetime


class ReportSummary(ReportLink):
    status: ReportStatus
    failure_reason: FailureReason | None
    client_id: UUID | None
    client_name: str
    author_id: UUID | None
    author_name: str
    linked_report_id: UUID | None
    has_bounced_delivery: bool
    thumbnail: MediaLink | None


class ReportPage(ApiModel):
    items: list[ReportSummary]
    next_cursor: str | None


class ReportAuthor(ApiModel):
    id: UUID
    name: str


class ReportClient(ApiModel):
    id: UUID | None
    name: str
    email: str
    phone: str | None


class PhotoDetail(ApiModel):
    id: UUID
    taken_at: datetime
    capture_source: CaptureSource
    width: int
    height: int
    damage_markers: list[DamageMarker]
    remote_key: str
    thumbnail: MediaLink
    preview: MediaLink
    original: MediaLink


class ZoneDetail(ApiModel):
    id: UUID
    name: str
    note: str
    condition: Condition | None
    linked_zone_id: UUID | None
    photos: list[PhotoDetail]


class ReportDetail(ReportLink):
    reference: str
    status: ReportStatus
    failure_reason: FailureReason | None
    language: Language
    time_zone: str
    client: ReportClient
    author_id: UUID | None
    author_name: str
    signer_name: str
    general_comment: str
    report_fields: list[ReportField]
    created_at: datetime
    received_at: datetime
    pdf_key: str | None
    pdf_file_name: str
    pdf_sha256: str | None
    page_count: int | None
    preview_pages: list[MediaLink]
    linked_report_id: UUID | None
    linked_report: ReportLink | None
    follow_up_reports: list[ReportLink]
    zones: list[ZoneDetail]

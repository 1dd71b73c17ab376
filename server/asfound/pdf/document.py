"""The input of the PDF renderer: a signed report, detached from the database."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from asfound.media.renditions import RenditionSize
from asfound.models.report_enums import CaptureSource, Condition, Direction, ReportType
from asfound.schemas import Language


@dataclass(frozen=True)
class Point:
    x: float
    y: float


@dataclass(frozen=True, kw_only=True)
class DocumentSignature:
    """Strokes in the signature pad's coordinates."""

    width: float
    height: float
    strokes: tuple[tuple[Point, ...], ...]


@dataclass(frozen=True, kw_only=True)
class StoredRendition:
    key: str
    byte_size: int


@dataclass(frozen=True, kw_only=True)
class DocumentPhoto:
    """`damage_markers` are ring centers, as fractions of the upright `width` and `height`."""

    width: int
    height: int
    taken_at: datetime
    capture_source: CaptureSource
    damage_markers: tuple[Point, ...]
    renditions: Mapping[RenditionSize, StoredRendition]


@dataclass(frozen=True, kw_only=True)
class DocumentZone:
    id: UUID
    name: str
    note: str
    condition: Condition | None
    linked_zone_id: UUID | None
    photos: tuple[DocumentPhoto, ...]

    @property
    def is_inspected(self) -> bool:
        return bool(self.photos or self.note or self.condition)


@dataclass(frozen=True, kw_only=True)
class DocumentField:
    label: str
    value: str


@dataclass(frozen=True, kw_only=True)
class LinkedReport:
    """The earlier report that a move-out or return report is compared with."""

    id: UUID
    signed_at: datetime
    report_fields: tuple[DocumentField, ...]
    zones: tuple[DocumentZone, ...]


@dataclass(frozen=True, kw_only=True)
class ReportDocument:
    """Datetimes are timezone-aware. Absent text is an empty string."""

    id: UUID
    type: ReportType
    direction: Direction | None
    subject: str
    language: Language
    time_zone: str
    company_name: str
    company_address: str
    logo_key: str | None
    client_name: str
    client_email: str
    client_phone: str
    author_name: str
    author_email: str
    report_fields: tuple[DocumentField, ...]
    zones: tuple[DocumentZone, ...]
    general_comment: str
    signer_name: str
    signature: DocumentSignature
    author_signature: DocumentSignature | None
    signed_at: datetime
    received_at: datetime
    linked_report: LinkedReport | None

    @property
    def issuer_name(self) -> str:
        return self.company_name or self.author_name

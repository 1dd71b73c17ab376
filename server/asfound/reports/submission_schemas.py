"""The body of PUT /reports/{id}.

The client has left when it arrives, so it accepts everything that the app can lock.
"""

from datetime import UTC, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from asfound import limits
from asfound.clients.schemas import Note, OptionalPhone
from asfound.models.report_enums import CaptureSource, Condition, Direction, ReportType
from asfound.schemas import (
    NULL_AS_DEFAULT,
    ApiModel,
    Language,
    Name,
    RequiredText,
    TrimmedText,
    normalize_email,
)

# The range that MySQL stores and that converts to every time zone.
MIN_DEVICE_TIME = datetime(1001, 1, 1, tzinfo=UTC)
MAX_DEVICE_TIME = datetime(9999, 1, 1, tzinfo=UTC)
# Far beyond any screen. A stroke may leave the pad, so points are not held to its size.
MAX_COORDINATE = 100_000


def clamp_device_time(device_time: datetime) -> datetime:
    return min(max(device_time, MIN_DEVICE_TIME), MAX_DEVICE_TIME).astimezone(UTC)


def normalize_client_email(email: str) -> str:
    """Keep an undeliverable address: its delivery bounces, and Resend can correct it."""
    try:
        return normalize_email(email)
    except ValueError:
        return email.lower()[: limits.MAX_EMAIL_LENGTH]


DeviceTime = Annotated[AwareDatetime, AfterValidator(clamp_device_time)]
Coordinate = Annotated[float, Field(ge=-MAX_COORDINATE, le=MAX_COORDINATE)]
PadDimension = Annotated[float, Field(ge=1, le=MAX_COORDINATE)]
Fraction = Annotated[float, Field(ge=0, le=1)]
GeneralComment = Annotated[TrimmedText, Field(max_length=limits.MAX_GENERAL_COMMENT_LENGTH)]


class SignaturePoint(ApiModel):
    x: Coordinate
    y: Coordinate


class Signature(ApiModel):
    width: PadDimension
    height: PadDimension
    strokes: list[list[SignaturePoint]] = Field(max_length=limits.MAX_SIGNATURE_POINTS)

    @model_validator(mode="after")
    def check_point_count(self) -> Self:
        point_count = sum(map(len, self.strokes))
        if point_count > limits.MAX_SIGNATURE_POINTS:
            raise ValueError(
                f"point_count {point_count} exceeds "
                f"MAX_SIGNATURE_POINTS ({limits.MAX_SIGNATURE_POINTS})"
            )
        return self


class DamageMarker(ApiModel):
    """The center of a ring, as fractions of the upright photo's width and height."""

    x: Fraction
    y: Fraction


class ReportField(ApiModel):
    label: Annotated[TrimmedText, Field(max_length=limits.MAX_FIELD_LABEL_LENGTH)]
    value: Annotated[TrimmedText, Field(max_length=limits.MAX_FIELD_VALUE_LENGTH)]


class PhotoSubmission(ApiModel):
    id: UUID
    taken_at: DeviceTime
    capture_source: CaptureSource
    damage_markers: Annotated[
        list[DamageMarker], Field(max_length=limits.MAX_MARKERS_PER_PHOTO), NULL_AS_DEFAULT
    ] = Field(default=[])


class ZoneSubmission(ApiModel):
    id: UUID
    name: Annotated[RequiredText, Field(max_length=limits.MAX_ZONE_NAME_LENGTH)]
    note: Annotated[Note, NULL_AS_DEFAULT] = ""
    condition: Condition | None = None
    linked_zone_id: UUID | None = None
    photos: list[PhotoSubmission] = Field(max_length=limits.MAX_PHOTOS_PER_ZONE)


class ClientSubmission(ApiModel):
    id: UUID
    name: Name
    email: Annotated[
        TrimmedText,
        Field(max_length=limits.MAX_EMAIL_LENGTH),
        AfterValidator(normalize_client_email),
    ]
    phone: OptionalPhone = None


class ReportSubmission(ApiModel):
    type: ReportType
    direction: Direction | None = None
    linked_report_id: UUID | None = None
    subject: Annotated[TrimmedText, Field(max_length=limits.MAX_SUBJECT_LENGTH)]
    language: Language
    time_zone: TrimmedText
    client: ClientSubmission
    author_name: Name
    signer_name: Annotated[TrimmedText, Field(max_length=limits.MAX_NAME_LENGTH)]
    general_comment: GeneralComment | None = None
    report_fields: Annotated[
        list[ReportField], Field(max_length=limits.MAX_FIELDS_PER_REPORT), NULL_AS_DEFAULT
    ] = Field(default=[])
    created_at: DeviceTime
    signed_at: DeviceTime
    signature: Signature
    author_signature: Signature | None = None
    zones: list[ZoneSubmission] = Field(max_length=limits.MAX_ZONES_PER_REPORT)

    @property
    def photo_ids(self) -> list[UUID]:
        return [photo.id for zone in self.zones for photo in zone.photos]

    @model_validator(mode="after")
    def check_photo_count(self) -> Self:
        if len(self.photo_ids) > limits.MAX_PHOTOS_PER_REPORT:
            raise ValueError(
                f"photo_count {len(self.photo_ids)} exceeds "
                f"MAX_PHOTOS_PER_REPORT ({limits.MAX_PHOTOS_PER_REPORT})"
            )
        return self

    @model_validator(mode="after")
    def check_unique_ids(self) -> Self:
        if len({zone.id for zone in self.zones}) < len(self.zones):
            raise ValueError("zone ids are not unique")
        if len(set(self.photo_ids)) < len(self.photo_ids):
            raise ValueError("photo ids are not unique")
        return self
